import { findIssue, needsLeadCaution } from "@homestamp/domain/catalog/issues";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectCurrentHome } from "../../store/record/recordSelectors";
import { Banner } from "../common";

/** The issue's `safetyNote`, unless one of `hazards` already shows it, and the lead caution. */
export function SafetyNotes({ issueCode, safetyNote, hazards }) {
  const { t } = useTranslation();
  const yearBuilt = useSelector(selectCurrentHome)?.yearBuilt;
  const issue = findIssue(issueCode);
  const isNoteShown = hazards.some((hazard) => hazard.advice === safetyNote);
  return (
    <>
      {!isNoteShown && <Banner tone="warning" message={safetyNote} />}
      {issue && needsLeadCaution(issue, yearBuilt) && (
        <Banner tone="warning" icon="face-mask-outline" message={t("guides.leadCaution")} />
      )}
    </>
  );
}
