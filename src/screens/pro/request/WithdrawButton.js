import { CancellationButton } from "../../../components/common";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import {
  useCancelRequestMutation,
  useDeclineRequestMutation,
} from "../../../store/requests/requestsApi";

export function WithdrawButton({ request }) {
  const decline = useConfirmedMutation(useDeclineRequestMutation);
  const cancellation = useConfirmedMutation(useCancelRequestMutation);
  const mutation = { new: decline, quoted: decline, scheduled: cancellation }[request.stage];
  if (!mutation) return null;

  const textKey = `pros.withdraw.${request.stage}`;
  return <CancellationButton id={request.id} mutation={mutation} textKey={textKey} />;
}
