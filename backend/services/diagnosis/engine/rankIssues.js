import { ISSUES } from "@homestamp/domain/catalog/issues";
import { NONE_OPTION, NOT_SURE_OPTION } from "./questions.js";

// The share of probability spread over all issues, so that answers can overturn a misread text.
const SMOOTHING = 0.02;

const RULE_MATCH_FACTOR = 25;
const PHOTO_MATCH_FACTOR = 4;
const CONTRADICTED_FACTOR = 0.00001;

/** @typedef {{code: string, probability: number}[]} Ranking Most probable first. */

function applyFactors(ranking, getFactor) {
  const weights = ranking.map(({ code, probability }) => probability * getFactor(code));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return ranking.map(({ code }, index) => ({ code, probability: weights[index] / totalWeight }));
}

function isConsistent({ question, option }, issueCode) {
  if (option === NONE_OPTION) {
    return !question.options.some(({ issueCodes }) => issueCodes.includes(issueCode));
  }
  return option === NOT_SURE_OPTION || option.issueCodes.includes(issueCode);
}

/**
 * Multiplies the probabilities from the text by the likelihood of each other kind of evidence.
 * @returns {Ranking}
 */
export function rankIssues({
  probabilitiesByCode,
  ruleIssueCodes,
  photoIssueCodes,
  systemFactors,
  resolvedAnswers,
}) {
  const prior = ISSUES.map(({ code }) => ({ code, probability: probabilitiesByCode.get(code) }));
  const textRanking = applyFactors(prior, (code) =>
    ruleIssueCodes.includes(code) ? RULE_MATCH_FACTOR : 1,
  ).map(({ code, probability }) => ({
    code,
    probability: probability + SMOOTHING / ISSUES.length,
  }));

  const ranking = applyFactors(textRanking, (code) => {
    const contradictionCount = resolvedAnswers.filter(
      (answer) => !isConsistent(answer, code),
    ).length;
    return (
      (photoIssueCodes.includes(code) ? PHOTO_MATCH_FACTOR : 1) *
      (systemFactors.get(code) ?? 1) *
      CONTRADICTED_FACTOR ** contradictionCount
    );
  });
  return ranking.sort((first, second) => second.probability - first.probability);
}
