import { useTranslation } from "react-i18next";
import { EmptyState, QueryState, Screen } from "../../../components/common";
import { isTransferLive, useTransfers } from "../../../components/transfers/useTransfers";
import { splitAddress } from "../../../utils/format";
import { SellerProgress } from "./SellerProgress";
import { TransferForm } from "./TransferForm";

/** The seller's side of a transfer. Params: `homeId`. */
export function TransferScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { homeId } = route.params;
  const query = useTransfers();
  const latest = query.data?.find((transfer) => transfer.homeId === homeId);
  const isLive = latest && isTransferLive(latest);
  const isSold = latest?.status === "completed" && latest.side === "seller";

  if (query.data && !isLive && !isSold) {
    return (
      <TransferForm homeId={homeId} cancelledTransfer={latest?.status === "cancelled" && latest} />
    );
  }
  return (
    <Screen title={t("transfers.title")}>
      <QueryState query={query}>
        {() =>
          isLive ? (
            <SellerProgress transfer={latest} />
          ) : (
            <EmptyState
              title={t("transfers.done.seller")}
              message={t("transfers.handedOver", {
                street: splitAddress(latest.address).street,
                email: latest.buyerEmail,
              })}
              actionLabel={t("common.done")}
              onAction={() => navigation.goBack()}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
