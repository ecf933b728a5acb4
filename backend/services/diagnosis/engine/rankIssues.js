import { ISSUES } from "@homestamp/domain/catalog/issues";
import { NONE_OPTION, NOT_SURE_OPTION } from "./questions.js";

// Softmax scale: a text score that is higher by 0.1 makes an issue e^2.5 times as likely.
const SCORE_SCALE = 25;

// The share of probability spread over all issues, so that answers can overturn a misread text.
const SMOOTHING = 0.02;

const RULE_MATCH_FACTOR = 150;
const PHOTO_MATCH_FACTOR = 4;
const CONTRADICTED_FACTOR = 0.00001;

// Hazards are rarer than routine faults, so one ranks first only on evidence.
const HAZARD_PRIOR = 0.8;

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
 * Multiplies a prior by the likelihood of each kind of evidence.
 * @returns {Ranking}
 */
export function rankIssues({
  scores,
  ruleIssueCodes,
  photoIssueCodes,
  systemFactors,
  resolvedAnswers,
}) {
  const prior = ISSUES.map(({ code, urgency }) => ({
    code,
    probability: urgency === "hazard" ? HAZARD_PRIOR : 1,
  }));
  const textRanking = applyFactors(
    prior,
    (code) =>
      Math.exp(SCORE_SCALE * scores.get(code)) *
      (ruleIssueCodes.includes(code) ? RULE_MATCH_FACTOR : 1),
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
