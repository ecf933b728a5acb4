import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/common";
import { getIssueIcon } from "../../../components/diagnosis/issueIcon";
import { formatDate, formatMoneyRange, joinDetails } from "../../../utils/format";

const UNFINISHED_STYLES = {
  pending: { icon: "chat-question-outline", tone: "warning" },
  failed: { icon: "magnify-close", tone: "neutral" },
};

export function DiagnosisRow({ diagnosis, onPress }) {
  const { t } = useTranslation();
  const { status, urgency, priceLowCents, priceHighCents } = diagnosis;
  const date = formatDate(diagnosis.createdAt);

  if (status !== "done") {
    return (
      <ListRow
        {...UNFINISHED_STYLES[status]}
        title={diagnosis.text || t("diagnosis.history.untitled")}
        titleLines={2}
        subtitle={joinDetails([date, t(`diagnosis.history.${status}`)])}
        onPress={onPress}
      />
    );
  }
  const isHazard = urgency === "hazard";
  return (
    <ListRow
      icon={getIssueIcon(diagnosis.issueCode)}
      tone={isHazard ? "error" : "primary"}
      overline={isHazard && t("diagnosis.urgency.hazard")}
      title={diagnosis.issue}
      subtitle={joinDetails([date, formatMoneyRange(priceLowCents, priceHighCents)])}
      onPress={onPress}
    />
  );
}
