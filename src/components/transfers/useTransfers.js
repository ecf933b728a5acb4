import { useIsFocused } from "@react-navigation/native";
import { useRefetchOnScreenFocus } from "../../hooks/useRefetchOnScreenFocus";
import { useListTransfersQuery } from "../../store/transfers/transfersApi";

const POLLING_INTERVAL_MS = 30_000;

/** The account's transfers, newest first. It polls while in view, since the other side acts too. */
export function useTransfers() {
  const pollingInterval = useIsFocused() ? POLLING_INTERVAL_MS : 0;
  return useRefetchOnScreenFocus(
    useListTransfersQuery(undefined, { pollingInterval, skipPollingIfUnfocused: true }),
  );
}

export function isTransferLive({ status }) {
  return status === "pending" || status === "accepted";
}
