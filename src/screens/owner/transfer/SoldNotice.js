import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/common";
import { splitAddress } from "../../../utils/format";

/** @param props.transfer a completed transfer in which this account was the seller */
export function SoldNotice({ transfer: { address, buyerEmail } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t("transfers.done.seller")}
      message={t("transfers.handedOver", {
        street: splitAddress(address).street,
        email: buyerEmail,
      })}
      actionLabel={t("common.done")}
      onAction={() => navigation.goBack()}
    />
  );
}
