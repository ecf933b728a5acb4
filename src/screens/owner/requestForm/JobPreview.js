import { useTranslation } from "react-i18next";

import { IconTile, SectionHeader, Text } from "../../../components/common";
import { getIssueIcon } from "../../../components/diagnosis/issueIcon";
import { UrgencyBadge } from "../../../components/diagnosis/UrgencyBadge";
import { CardHeading } from "../../../components/requests/CardHeading";
import { JobDetails } from "../../../components/requests/JobDetails";

/** What the pros get, apart from the text and photos that the form's own fields show. */
export function JobPreview({ values, snapshot, source }) {
  const { t } = useTranslation();
  const shownSnapshot = source.diagnosis
    ? snapshot
    : { ...snapshot, description: "", photoIds: [] };
  return (
    <>
      <SectionHeader title={t("requests.form.shared")} />
      <JobDetails request={{ snapshot: shownSnapshot, window: values.window }}>
        {source.issue && (
          <>
            <CardHeading
              left={<IconTile icon={getIssueIcon(source.issue.code)} />}
              title={values.title}
            />
            <UrgencyBadge urgency={snapshot.urgency} />
          </>
        )}
      </JobDetails>
      <Text variant="secondary">{t("requests.form.privacy")}</Text>
    </>
  );
}
