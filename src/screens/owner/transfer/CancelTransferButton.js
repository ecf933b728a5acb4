import { CancellationButton } from "../../../components/common";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useCancelTransferMutation } from "../../../store/transfers/transfersApi";

export function CancelTransferButton({ transfer }) {
  const cancellation = useConfirmedMutation(useCancelTransferMutation);
  const { id, side, status } = transfer;
  const isOpenOffer = side === "buyer" && status === "pending";
  const textKey = isOpenOffer ? "transfers.decline" : `transfers.cancel.${side}`;
  return <CancellationButton id={id} mutation={cancellation} textKey={textKey} />;
}
