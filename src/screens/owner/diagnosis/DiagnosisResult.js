import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Column, ListCard, ListRow, Row, Text } from "../../../components/common";
import { SafetyNotes } from "../../../components/diagnosis/SafetyNotes";
import { UrgencyBadge } from "../../../components/diagnosis/UrgencyBadge";
import { spacing } from "../../../styles/tokens";
import { BasisCard } from "./BasisCard";
import { DiagnosisPhotos } from "./DiagnosisPhotos";
import { OtherIssuesSheet } from "./OtherIssuesSheet";
import { PriceCard } from "./PriceCard";

export function DiagnosisResult({ diagnosis }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { issue, issueCode, part, confidence, safetyNote, hazards, otherIssueCodes } = diagnosis;

  return (
    <>
      <DiagnosisPhotos photoIds={diagnosis.photoIds} />
      <Column gap={spacing.sm}>
        <Text role="heading" variant="headline">
          {issue}
        </Text>
        <Row wrap gap={spacing.sm}>
          <UrgencyBadge urgency={diagnosis.urgency} />
          <Badge
            label={t(
              confidence ? `diagnosis.confidence.${confidence}` : "diagnosis.result.chosenByOwner",
            )}
          />
        </Row>
      </Column>
      <SafetyNotes issueCode={issueCode} safetyNote={safetyNote} hazards={hazards} />
      <PriceCard diagnosis={diagnosis} />
      <ListCard>
        <ListRow
          icon="puzzle-outline"
          title={part ?? t("diagnosis.result.noPart")}
          subtitle={t(part ? "diagnosis.result.part" : "diagnosis.result.noPartDetail")}
        />
        {otherIssueCodes.length > 0 && (
          <ListRow
            icon="help-circle-outline"
            tone="neutral"
            title={t("diagnosis.result.otherIssues")}
            subtitle={t("diagnosis.result.otherIssuesDetail", { count: otherIssueCodes.length })}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListCard>
      <BasisCard diagnosis={diagnosis} />
      <OtherIssuesSheet
        diagnosis={diagnosis}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
