import { useTranslation } from "react-i18next";

import { ListRow } from "../common";
import { getIssueIcon } from "./issueIcon";

export function IssueRow({ issue, ...rowProps }) {
  const { t } = useTranslation();
  const isHazard = issue.urgency === "hazard";
  return (
    <ListRow
      icon={getIssueIcon(issue.code)}
      tone={isHazard ? "error" : "primary"}
      overline={isHazard && t("diagnosis.urgency.hazard")}
      title={issue.name}
      subtitle={issue.summary}
      {...rowProps}
    />
  );
}
