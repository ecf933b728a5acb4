import { findIssue, ISSUES } from "@homestamp/domain/catalog/issues";
import { tokenize } from "@homestamp/domain/text/tokenize";
import { correctSpelling } from "./correctSpelling.js";
import { extractFeatures } from "./extractFeatures.js";
import { calculateLogits, calculateSoftmax } from "./linearModel.js";
import { parseText } from "./parseText.js";
import { scoreCues } from "./scoreCues.js";
import { TEXT_MODEL } from "./textModel.js";
import { hasOnlyUnrelatedSubjects, isUnrelatedSubject } from "./vocabulary/unrelated.js";

// Dropout leaves the model underconfident. This scale gives the lowest held-out log loss.
const LOGIT_SCALE = 1.6;

// Unrelated texts are more varied than the training texts can show.
const UNRELATED_BIAS = 2.2;

// In logits for each unit of cue score. A cue raises its issue, and lowers every unrelated topic
// unless the first subject of the text is unrelated.
const ISSUE_CUE_WEIGHT = 0.8;
const UNRELATED_CUE_WEIGHT = 1.5;

const MIN_ISSUE_PROBABILITY = 0.55;

// In content words. The model cannot classify "it's broken", but the questions can.
const MAX_VAGUE_WORD_COUNT = 3;

// Hazards are rarer than routine faults, so one ranks first only on evidence.
const HAZARD_PRIOR = 0.8;

/** Replaces the result of `scoreText` when there is no text. */
export const EMPTY_TEXT_SCORE = {
  probabilitiesByCode: new Map(
    ISSUES.map(({ code, urgency }) => [
      code,
      (urgency === "hazard" ? HAZARD_PRIOR : 1) / ISSUES.length,
    ]),
  ),
  isAboutHome: true,
  isSpecific: false,
};

function isVagueReport({ words, subjects, symptoms, circumstances }) {
  return (
    words.length <= MAX_VAGUE_WORD_COUNT &&
    subjects.length + symptoms.length > 0 &&
    !subjects.some(isUnrelatedSubject) &&
    !circumstances.includes("advice")
  );
}

/** @returns {number[]} By label index. */
function calculateProbabilities(parsedText) {
  const logits = calculateLogits(TEXT_MODEL, extractFeatures(parsedText));
  const cueScores = scoreCues(parsedText);
  const unrelatedBias = isUnrelatedSubject(parsedText.subjects[0])
    ? UNRELATED_BIAS
    : UNRELATED_BIAS - UNRELATED_CUE_WEIGHT * Math.max(...cueScores.values());
  return calculateSoftmax(
    TEXT_MODEL.labels.map((label, index) => {
      const bias = findIssue(label) ? ISSUE_CUE_WEIGHT * cueScores.get(label) : unrelatedBias;
      return LOGIT_SCALE * logits[index] + bias;
    }),
  );
}

/**
 * @returns {{probabilitiesByCode: Map<string, number>, isAboutHome: boolean, isSpecific: boolean}}
 *   The probabilities sum to less than 1: the remainder is the chance that `text` describes no
 *   issue. A text such as "outlet" or "strange noise" is about the home but not specific.
 */
export function scoreText(text) {
  const parsedText = parseText(tokenize(text).map(correctSpelling));
  const probabilities = calculateProbabilities(parsedText);
  const probabilitiesByCode = new Map(
    TEXT_MODEL.labels
      .map((label, index) => [label, probabilities[index]])
      .filter(([label]) => findIssue(label)),
  );
  const issueProbability = [...probabilitiesByCode.values()].reduce((sum, value) => sum + value);
  const isLikelyIssue = issueProbability >= MIN_ISSUE_PROBABILITY;
  const isReport = isLikelyIssue || isVagueReport(parsedText);
  return {
    probabilitiesByCode,
    isAboutHome: isReport && !hasOnlyUnrelatedSubjects(parsedText.subjects),
    isSpecific: isLikelyIssue && parsedText.words.length > 1,
  };
}
