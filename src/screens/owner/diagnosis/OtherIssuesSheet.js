import { findIssue } from "@homestamp/domain/catalog/issues";
import { useTranslation } from "react-i18next";

import { BottomSheet, ErrorBanner, ListCard, Text } from "../../../components/common";
import { IssueRow } from "../../../components/diagnosis/IssueRow";
import { useSwitchIssueMutation } from "../../../store/diagnosis/diagnosisApi";

export function OtherIssuesSheet({ diagnosis, visible, onClose }) {
  const { t } = useTranslation();
  const [switchIssue, { isLoading, error }] = useSwitchIssueMutation();
  // The server's catalog can be newer than this app's.
  const issues = diagnosis.otherIssueCodes.map(findIssue).filter(Boolean);

  async function chooseIssue(issueCode) {
    const { data } = await switchIssue({ id: diagnosis.id, issueCode });
    if (data) onClose();
  }

  return (
    <BottomSheet title={t("diagnosis.result.otherIssuesTitle")} visible={visible} onClose={onClose}>
      <Text color="textSecondary">{t("diagnosis.result.switchHint")}</Text>
      <ListCard>
        {issues.map((issue) => (
          <IssueRow
            key={issue.code}
            issue={issue}
            disabled={isLoading}
            onPress={() => chooseIssue(issue.code)}
          />
        ))}
      </ListCard>
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
