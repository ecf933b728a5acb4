import { isLiveRequest } from "@homestamp/domain/proRequests";

import { CancellationButton } from "../../../components/common";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useCancelRequestMutation } from "../../../store/requests/requestsApi";

export function CancelRequestButton({ request }) {
  const cancellation = useConfirmedMutation(useCancelRequestMutation);
  if (!isLiveRequest(request)) return null;

  const textKey = request.job ? "requests.cancelJob" : "requests.cancelRequest";
  return <CancellationButton id={request.id} mutation={cancellation} textKey={textKey} />;
}
