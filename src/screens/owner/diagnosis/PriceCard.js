import { findIssue } from "@homestamp/domain/catalog/issues";
import { formatWholeDollars } from "@homestamp/domain/money";
import { useTranslation } from "react-i18next";

import { Card, Column, ProgressBar, Text } from "../../../components/common";
import { formatMoneyRange } from "../../../utils/format";

// The bar runs from $0 to this multiple of the high price.
const SCALE_FACTOR = 1.5;

function describeDiyCost(t, { issueCode, urgency }) {
  const issue = findIssue(issueCode);
  if (!issue?.isDiySafe || urgency === "hazard") return "";
  if (issue.diyCostCents === 0) return t("diagnosis.result.diyFree");
  return t("diagnosis.result.diyPrice", { cost: formatWholeDollars(issue.diyCostCents) });
}

export function PriceCard({ diagnosis }) {
  const { t } = useTranslation();
  const { priceLowCents, priceHighCents, stateName } = diagnosis;
  const scaleCents = priceHighCents * SCALE_FACTOR;
  return (
    <Card>
      <Column gap={0}>
        <Text variant="overline">
          {stateName
            ? t("diagnosis.result.localPrice", { stateName })
            : t("diagnosis.result.nationalPrice")}
        </Text>
        <Text variant="headline">{formatMoneyRange(priceLowCents, priceHighCents)}</Text>
      </Column>
      <ProgressBar start={priceLowCents / scaleCents} value={priceHighCents / scaleCents} />
      <Text variant="secondary">
        {t("diagnosis.result.proPrice")} {describeDiyCost(t, diagnosis)}
      </Text>
    </Card>
  );
}
