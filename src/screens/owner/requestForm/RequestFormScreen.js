import { findIssue } from "@homestamp/domain/catalog/issues";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { LoadingGate } from "../../../components/common";
import { useGetDiagnosisQuery } from "../../../store/diagnosis/diagnosisApi";
import { selectCurrentHome } from "../../../store/record/recordSelectors";
import { useGetRequestQuery } from "../../../store/requests/requestsApi";
import { RequestForm } from "./RequestForm";

function DiagnosisForm({ diagnosisId, replacedRequest }) {
  const { t } = useTranslation();
  return (
    <LoadingGate title={t("requests.form.title")} query={useGetDiagnosisQuery(diagnosisId)}>
      {(diagnosis) => (
        <RequestForm
          source={{ diagnosis, issue: findIssue(diagnosis.issueCode), replacedRequest }}
        />
      )}
    </LoadingGate>
  );
}

function SourceForm({ diagnosisId, issueCode, replacedRequest }) {
  if (diagnosisId) {
    return <DiagnosisForm diagnosisId={diagnosisId} replacedRequest={replacedRequest} />;
  }
  return <RequestForm source={{ issue: findIssue(issueCode), replacedRequest }} />;
}

function ReplacementForm({ requestId }) {
  const { t } = useTranslation();
  return (
    <LoadingGate title={t("requests.form.title")} query={useGetRequestQuery(requestId)}>
      {(request) => (
        <SourceForm
          diagnosisId={request.diagnosisId}
          issueCode={request.snapshot.issueCode}
          replacedRequest={request}
        />
      )}
    </LoadingGate>
  );
}

/** Params: `diagnosisId`, `issueCode` or `replacesRequestId`. With none, the owner describes a job. */
export function RequestFormScreen({ route }) {
  const { diagnosisId, issueCode, replacesRequestId } = route.params ?? {};
  // The home disappears just before this screen closes when it is transferred or erased.
  if (!useSelector(selectCurrentHome)) return null;
  if (replacesRequestId) return <ReplacementForm requestId={replacesRequestId} />;
  return <SourceForm diagnosisId={diagnosisId} issueCode={issueCode} />;
}
