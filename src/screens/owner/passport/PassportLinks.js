import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { ListCard, ListRow, RouteRow } from "../../../components/common";
import { TransferRow, VerifyForOfferRow } from "../../../components/transfers/TransferCards";
import { isTransferLive, useTransfers } from "../../../components/transfers/useTransfers";
import { selectUser } from "../../../store/session/sessionSlice";

export function PassportLinks({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmailVerified = useSelector((state) => selectUser(state)?.isEmailVerified);
  const liveTransfers = useTransfers().data?.filter(isTransferLive) ?? [];
  const isSelling = liveTransfers.some(({ homeId }) => homeId === home.id);

  return (
    <ListCard>
      {liveTransfers.map((transfer) => (
        <TransferRow key={transfer.id} transfer={transfer} />
      ))}
      {!isSelling && (
        <ListRow
          icon="key-variant"
          title={t("transfers.start.title")}
          subtitle={t("transfers.start.message")}
          onPress={() => navigation.navigate("Transfer", { homeId: home.id })}
        />
      )}
      {!isEmailVerified && <VerifyForOfferRow />}
      <RouteRow
        routeName="Verify"
        icon="shield-search"
        title={t("verify.title")}
        subtitle={t("verify.rowDetail")}
      />
    </ListCard>
  );
}
