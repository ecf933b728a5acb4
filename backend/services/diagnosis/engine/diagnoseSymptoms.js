import { assessSymptoms } from "./assessSymptoms.js";
import { chooseQuestion } from "./chooseQuestion.js";
import { LOCATION_QUESTION, toPublicQuestion } from "./questions.js";

const HIGH_CONFIDENCE_PROBABILITY = 0.8;
const MEDIUM_CONFIDENCE_PROBABILITY = 0.5;

// Below this, the best issue is a guess, and the owner is not charged for a guess.
const MIN_PROBABILITY = 0.2;

function getConfidence(probability) {
  if (probability >= HIGH_CONFIDENCE_PROBABILITY) {
    return "high";
  }
  return probability >= MEDIUM_CONFIDENCE_PROBABILITY ? "medium" : "low";
}

/**
 * The built-in engine. It keeps no state: call it again with each further answer.
 * @param {object} input
 * @param {string} input.text The owner's description; may be empty.
 * @param {string} [input.photoText] OCR output of the photos.
 * @param {{kind: string, label: string, health?: string | null}[]} [input.systems]
 * @param {import("./questions.js").Answer[]} [input.answers]
 * @returns {{hazards: object[]} & (
 *   | {status: "done", issueCodes: string[], confidence: "high" | "medium" | "low", basedOn: string[]}
 *   | {status: "question", question: {id: string, text: string, options: {id: string, label: string}[]}}
 *   | {status: "undecided"}
 * )} `issueCodes` holds the best issue, then two alternatives.
 */
export function diagnoseSymptoms(input) {
  const assessment = assessSymptoms(input);
  const { ranking, issueCodes, hazards, basedOn, isHazardReported } = assessment;

  // A fire or a fallen power line needs its advice, and no repair in the catalog fits it.
  const isEmergencyOnly =
    hazards.some((hazard) => hazard.issueCode === null) &&
    ranking[0].probability < MEDIUM_CONFIDENCE_PROBABILITY;
  if (assessment.isUnrelated || (isEmergencyOnly && !isHazardReported)) {
    return { status: "undecided", hazards };
  }
  if (!basedOn.includes("text") && !basedOn.includes("answers")) {
    return assessment.askedQuestions.length === 0
      ? { status: "question", question: toPublicQuestion(LOCATION_QUESTION), hazards }
      : { status: "undecided", hazards };
  }

  // No question delays the advice for a danger that the owner has already reported.
  const question = isHazardReported ? undefined : chooseQuestion(assessment);
  if (question) {
    return { status: "question", question: toPublicQuestion(question), hazards };
  }

  const { probability } = ranking.find(({ code }) => code === issueCodes[0]);
  if (probability < MIN_PROBABILITY && !isHazardReported) {
    return { status: "undecided", hazards };
  }
  return { status: "done", issueCodes, confidence: getConfidence(probability), basedOn, hazards };
}
