import { useTranslation } from "react-i18next";

import { QuotaBadge } from "../../../components/billing/QuotaBadge";
import { Button, FieldRow, QueryState, Screen } from "../../../components/common";
import { EmergencyLink } from "../../../components/diagnosis/EmergencyLink";
import { HazardBanner } from "../../../components/diagnosis/HazardBanner";
import { useGetDiagnosisQuery } from "../../../store/diagnosis/diagnosisApi";
import { DiagnosisFailure } from "./DiagnosisFailure";
import { DiagnosisQuestion } from "./DiagnosisQuestion";
import { DiagnosisResult } from "./DiagnosisResult";

const VIEWS_BY_STATUS = {
  pending: DiagnosisQuestion,
  done: DiagnosisResult,
  failed: DiagnosisFailure,
};

export function DiagnosisScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { diagnosisId } = route.params;
  const query = useGetDiagnosisQuery(diagnosisId);
  const { status, issueCode, urgency } = query.currentData ?? {};
  const StatusView = VIEWS_BY_STATUS[status];

  const resultActions = status === "done" && (
    <FieldRow>
      <Button
        variant="tonal"
        icon={urgency === "hazard" ? "shield-check-outline" : "hammer-wrench"}
        label={t("diagnosis.result.guide")}
        onPress={() => navigation.navigate("Guide", { issueCode, diagnosisId })}
      />
      <Button
        icon="account-hard-hat"
        label={t("diagnosis.getPro")}
        onPress={() => navigation.navigate("RequestForm", { diagnosisId })}
      />
    </FieldRow>
  );

  return (
    // The key scrolls each new question and the result to the top.
    <Screen
      key={query.currentData?.answerCount}
      title={t("diagnosis.title")}
      right={<QuotaBadge />}
      footer={
        <>
          <EmergencyLink />
          {resultActions}
        </>
      }
    >
      <QueryState query={query}>
        {(diagnosis) => (
          <>
            <HazardBanner hazards={diagnosis.hazards} screenHeading={diagnosis.issue} />
            <StatusView diagnosis={diagnosis} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
