import { formatWholeDollars } from "@homestamp/domain/money";
import { useTranslation } from "react-i18next";

import { Badge, Button, Card, Column, Row, Text } from "../../../components/common";
import { HazardBanner } from "../../../components/diagnosis/HazardBanner";
import { SafetyNotes } from "../../../components/diagnosis/SafetyNotes";
import { spacing } from "../../../styles/tokens";
import { joinDetails } from "../../../utils/format";
import { getGuideKind } from "./guideKind";
import { StepChecklist } from "./StepChecklist";

const MINUTES_PER_HOUR = 60;

function formatDuration(t, minutes) {
  if (minutes < MINUTES_PER_HOUR) return t("guides.minutes", { count: minutes });
  const halfHourCount = Math.round((2 * minutes) / MINUTES_PER_HOUR);
  return t("guides.hours", { count: halfHourCount / 2 });
}

function SuppliesCard({ issue }) {
  const { t } = useTranslation();
  const part = issue.isDiySafe && issue.part;
  if (!part && issue.tools.length === 0) return null;
  return (
    <Card>
      <Text variant="overline">{t("guides.supplies")}</Text>
      <Row wrap gap={spacing.sm}>
        {Boolean(part) && <Badge icon="puzzle-outline" label={part} />}
        {issue.tools.map((tool) => (
          <Badge key={tool} tone="neutral" label={tool} />
        ))}
      </Row>
    </Card>
  );
}

export function GuideContent({ issue, hazards, onGetPro }) {
  const { t } = useTranslation();
  const details = [
    t(`guides.kind.${getGuideKind(issue)}`),
    formatDuration(t, issue.durationMinutes),
    issue.diyCostCents > 0 &&
      t("guides.partsCost", { cost: formatWholeDollars(issue.diyCostCents) }),
  ];
  return (
    <>
      <HazardBanner hazards={hazards} screenHeading={issue.name} onGetPro={onGetPro} />
      <Column gap={spacing.xs}>
        <Text role="heading" variant="headline">
          {issue.name}
        </Text>
        <Text variant="secondary">{joinDetails(details)}</Text>
      </Column>
      <SafetyNotes issueCode={issue.code} safetyNote={issue.safetyNote} hazards={hazards} />
      <SuppliesCard issue={issue} />
      <StepChecklist steps={issue.steps} />
      <Text variant="secondary" align="center">
        {t("guides.disclaimer")}
      </Text>
      {onGetPro && hazards.length === 0 && (
        <Button
          variant="text"
          icon="account-hard-hat"
          label={t("diagnosis.getPro")}
          onPress={onGetPro}
        />
      )}
    </>
  );
}
