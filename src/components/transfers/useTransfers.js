import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useListTransfersQuery } from "../../store/transfers/transfersApi";

const POLLING_INTERVAL_MS = 30_000;

/** The account's transfers, newest first. It polls while in view, since the other side acts too. */
export function useTransfers() {
  return useLiveQuery(useListTransfersQuery, undefined, POLLING_INTERVAL_MS);
}

export function isTransferLive({ status }) {
  return status === "pending" || status === "accepted";
}

export function isCompletedSale(transfer) {
  return transfer?.status === "completed" && transfer.side === "seller";
}
