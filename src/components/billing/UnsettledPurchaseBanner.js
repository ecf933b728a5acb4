import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectUnsettledPurchases } from "../../store/billing/billingSlice";
import { Banner } from "../common";

export function UnsettledPurchaseBanner() {
  const { t } = useTranslation();
  const [purchase] = useSelector(selectUnsettledPurchases);
  if (!purchase) return null;
  return (
    <Banner tone="warning" icon="timer-sand" message={t(`billing.unsettled.${purchase.status}`)} />
  );
}
