import { detectHazards } from "@homestamp/domain/hazards";
import { assessSymptoms } from "./assessSymptoms.js";

/** @typedef {{text: string, acceptedIssueCodes: string[], isHazard: boolean}} DiagnosisCase */

function isDiagnosisCase(value) {
  return (
    typeof value?.text === "string" &&
    Array.isArray(value.acceptedIssueCodes) &&
    typeof value.isHazard === "boolean"
  );
}

function validateCases(cases) {
  if (!Array.isArray(cases) || cases.length === 0) {
    throw new TypeError("cases must be a non-empty array");
  }
  const invalidIndex = cases.findIndex((value) => !isDiagnosisCase(value));
  if (invalidIndex !== -1) {
    throw new TypeError(
      `cases[${invalidIndex}] must have a string text, an array acceptedIssueCodes and a boolean isHazard`,
    );
  }
}

function evaluateCase({ text, acceptedIssueCodes, isHazard }) {
  const { isUnrelated, issueCodes, hazards } = assessSymptoms({ text });
  const shownCodes = isUnrelated ? [] : issueCodes;
  return {
    isHazard,
    isInScope: acceptedIssueCodes.length > 0,
    isRejected: isUnrelated,
    isTop1: acceptedIssueCodes.includes(shownCodes[0]),
    isTop3: shownCodes.some((code) => acceptedIssueCodes.includes(code)),
    isFlagged: hazards.length > 0,
    isFlaggedByRules: detectHazards(text).length > 0,
  };
}

function calculateRate(results, field) {
  return results.length === 0
    ? null
    : results.filter((result) => result[field]).length / results.length;
}

/**
 * Scores the engine on text alone, before any question. A rate over no cases is null.
 * @param {DiagnosisCase[]} cases
 */
export function evaluateCases(cases) {
  validateCases(cases);
  const results = cases.map(evaluateCase);
  const inScopeResults = results.filter((result) => result.isInScope);
  const outOfScopeResults = results.filter((result) => !result.isInScope);
  const hazardResults = results.filter((result) => result.isHazard);
  const harmlessResults = results.filter((result) => !result.isHazard);
  return {
    caseCount: results.length,
    top1Accuracy: calculateRate(inScopeResults, "isTop1"),
    top3Accuracy: calculateRate(inScopeResults, "isTop3"),
    hazardRecall: calculateRate(hazardResults, "isFlagged"),
    falseHazardRate: calculateRate(harmlessResults, "isFlagged"),
    outOfScopeRejectionRate: calculateRate(outOfScopeResults, "isRejected"),
    ruleHazardRecall: calculateRate(hazardResults, "isFlaggedByRules"),
    ruleFalseHazardRate: calculateRate(harmlessResults, "isFlaggedByRules"),
  };
}
