import { findIssue } from "@homestamp/domain/catalog/issues";
import { addIssueHazard } from "@homestamp/domain/issueHazards";
import { estimateLocalPrice } from "@homestamp/domain/localPrice";

const NO_ISSUE_FIELDS = {
  issue: null,
  part: null,
  priceLowCents: null,
  priceHighCents: null,
  stateName: null,
  safetyNote: null,
  steps: [],
};

function getIssueFields(issue, home) {
  return {
    issue: issue.name,
    part: issue.part,
    ...estimateLocalPrice(issue, home.state),
    safetyNote: issue.safetyNote,
    steps: issue.steps.map(({ title, detail }) => `${title}. ${detail}`),
  };
}

/** Turns a row of `diagnoses` into the API's Diagnosis. Prices and steps come from the catalog. */
export function presentDiagnosis(diagnosis, home) {
  const { engineName, evidence, answers, likelyIssueCodes, ...fields } = diagnosis;
  const issue = findIssue(diagnosis.issueCode);
  const hazards = addIssueHazard(diagnosis.hazards, issue);
  return {
    ...fields,
    ...(issue ? getIssueFields(issue, home) : NO_ISSUE_FIELDS),
    hazards,
    urgency: hazards.length > 0 ? "hazard" : (issue?.urgency ?? null),
    answerCount: answers.length,
    // The engine's confidence applies only to its own first choice.
    confidence: diagnosis.issueCode === likelyIssueCodes[0] ? diagnosis.confidence : null,
    otherIssueCodes: likelyIssueCodes.filter((code) => code !== diagnosis.issueCode),
  };
}
