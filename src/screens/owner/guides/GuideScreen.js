import { findIssue } from "@homestamp/domain/catalog/issues";
import { addIssueHazard } from "@homestamp/domain/issueHazards";
import { skipToken } from "@reduxjs/toolkit/query";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Badge, EmptyState, Screen } from "../../../components/common";
import { useGetDiagnosisQuery } from "../../../store/diagnosis/diagnosisApi";
import { selectCurrentHomeId } from "../../../store/record/recordSelectors";
import { GuideContent } from "./GuideContent";
import { MarkDoneButton } from "./MarkDoneButton";

/** Reads the bundled catalog only. A diagnosis, when given, adds its hazards and photos. */
export function GuideScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { issueCode, diagnosisId } = route.params;
  const issue = findIssue(issueCode);
  const { data: diagnosis } = useGetDiagnosisQuery(diagnosisId ?? skipToken);
  const hasHome = useSelector(selectCurrentHomeId) !== null;

  function openRequestForm() {
    navigation.navigate("RequestForm", diagnosisId ? { diagnosisId } : { issueCode });
  }

  if (!issue) {
    return (
      <Screen title={t("guides.title")} offlineMessage={null}>
        <EmptyState
          icon="book-search-outline"
          title={t("guides.missingTitle")}
          message={t("guides.missingMessage")}
          actionLabel={t("guides.browse")}
          onAction={() => navigation.replace("GuideLibrary")}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("guides.title")}
      right={<Badge tone="success" label={t("guides.alwaysFree")} />}
      offlineMessage={null}
      footer={hasHome && <MarkDoneButton issue={issue} photoIds={diagnosis?.photoIds ?? []} />}
    >
      <GuideContent
        issue={issue}
        hazards={addIssueHazard(diagnosis?.hazards ?? [], issue)}
        onGetPro={hasHome ? openRequestForm : undefined}
      />
    </Screen>
  );
}
