import { useTranslation } from "react-i18next";

import { RouteRow } from "../common";
import { QuotaBadge } from "./QuotaBadge";

export function PlanRow() {
  const { t } = useTranslation();
  return (
    <RouteRow
      routeName="Plan"
      icon="star-four-points"
      tone="accent"
      title={t("billing.plan.row")}
      right={<QuotaBadge />}
    />
  );
}
