import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../common";
import { QuotaBadge } from "./QuotaBadge";

export function PlanRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="star-four-points"
      tone="accent"
      title={t("billing.plan.row")}
      right={<QuotaBadge />}
      onPress={() => navigation.navigate("Plan")}
    />
  );
}
