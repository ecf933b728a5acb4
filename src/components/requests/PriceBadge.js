import { compareToFairRange } from "@homestamp/domain/proRequests";
import { useTranslation } from "react-i18next";

import { Badge } from "../common";

const TONES = { below: "primary", fair: "success", above: "warning" };

export function PriceBadge({ amountCents, snapshot }) {
  const { t } = useTranslation();
  const comparison = compareToFairRange(amountCents, snapshot);
  return comparison && <Badge tone={TONES[comparison]} label={t(`requests.price.${comparison}`)} />;
}
