import { useTranslation } from "react-i18next";

import { Badge } from "../common";

const URGENCY_STYLES = {
  low: { tone: "success", icon: "calendar-check-outline" },
  medium: { tone: "warning", icon: "clock-outline" },
  high: { tone: "error", icon: "clock-alert-outline" },
  hazard: { tone: "error", icon: "alert" },
};

export function UrgencyBadge({ urgency }) {
  const { t } = useTranslation();
  return <Badge label={t(`diagnosis.urgency.${urgency}`)} {...URGENCY_STYLES[urgency]} />;
}
