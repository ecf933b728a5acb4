import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectHomes } from "../../store/record/recordSelectors";
import { selectUser } from "../../store/session/sessionSlice";
import { formatDate, splitAddress } from "../../utils/format";
import { Banner, ListCard, ListRow, RouteRow } from "../common";
import { isCompletedSale, isTransferLive, useTransfers } from "./useTransfers";

export function TransferRow({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, homeId, side, status, address, closingDate } = transfer;
  const route = side === "buyer" ? ["TransferOffer", { transferId: id }] : ["Transfer", { homeId }];
  return (
    <ListRow
      icon="key-variant"
      tone="accent"
      overline={t(`transfers.row.${side}`)}
      title={splitAddress(address).street}
      subtitle={t(`transfers.row.${status}.${side}`, { date: formatDate(closingDate) })}
      onPress={() => navigation.navigate(...route)}
    />
  );
}

/** An offer is listed only for a verified e-mail address, so a buyer needs to be told that. */
export function VerifyForOfferRow() {
  const { t } = useTranslation();
  return (
    <RouteRow
      routeName="VerifyEmail"
      icon="email-check-outline"
      title={t("transfers.verifyHint.title")}
      subtitle={t("transfers.verifyHint.message")}
    />
  );
}

/** A signed-in owner's open transfers. An owner with no home also learns why, or how to get one. */
export function TransferCards() {
  const { t } = useTranslation();
  const { data: transfers = [] } = useTransfers();
  const hasHome = useSelector(selectHomes).length > 0;
  const isEmailVerified = useSelector((state) => selectUser(state)?.isEmailVerified);
  const liveTransfers = transfers.filter(isTransferLive);
  const [latest] = transfers;
  const hasSoldLastHome = !hasHome && isCompletedSale(latest);
  const needsVerifyHint = !hasHome && !isEmailVerified && !hasSoldLastHome;

  return (
    <>
      {hasSoldLastHome && (
        <Banner
          tone="success"
          message={t("transfers.handedOver", {
            street: splitAddress(latest.address).street,
            email: latest.buyerEmail,
          })}
        />
      )}
      {(liveTransfers.length > 0 || needsVerifyHint) && (
        <ListCard>
          {liveTransfers.map((transfer) => (
            <TransferRow key={transfer.id} transfer={transfer} />
          ))}
          {needsVerifyHint && <VerifyForOfferRow />}
        </ListCard>
      )}
    </>
  );
}
