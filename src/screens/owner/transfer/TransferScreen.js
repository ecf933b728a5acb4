import { useTranslation } from "react-i18next";
import { QueryState, Screen } from "../../../components/common";
import {
  isCompletedSale,
  isTransferLive,
  useTransfers,
} from "../../../components/transfers/useTransfers";
import { SellerProgress } from "./SellerProgress";
import { SoldNotice } from "./SoldNotice";
import { TransferForm } from "./TransferForm";

/** The seller's side of a transfer. Params: `homeId`. */
export function TransferScreen({ route }) {
  const { t } = useTranslation();
  const { homeId } = route.params;
  const query = useTransfers();
  const latest = query.data?.find((transfer) => transfer.homeId === homeId);
  const isLive = latest && isTransferLive(latest);

  if (query.data && !isLive && !isCompletedSale(latest)) {
    return (
      <TransferForm homeId={homeId} cancelledTransfer={latest?.status === "cancelled" && latest} />
    );
  }
  return (
    <Screen title={t("transfers.title")}>
      <QueryState query={query}>
        {() => (isLive ? <SellerProgress transfer={latest} /> : <SoldNotice transfer={latest} />)}
      </QueryState>
    </Screen>
  );
}
