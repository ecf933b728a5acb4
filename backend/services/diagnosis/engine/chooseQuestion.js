import { LIMITS } from "@homestamp/domain/limits";
import { DIAGNOSTIC_QUESTIONS, isHazardCode, offersIssue, SAFETY_QUESTIONS } from "./questions.js";

// An issue at least this probable is shown without a diagnostic question.
const DECISIVE_PROBABILITY = 0.8;

// In bits. A question that yields less is not worth the owner's tap.
const MIN_INFORMATION_GAIN = 0.2;

// For each question, the indexes of the true options by issue code. The issues absent from a
// question share the answer "None of these".
const OPTION_INDEXES = new Map(
  DIAGNOSTIC_QUESTIONS.map((question) => [question, indexOptions(question)]),
);

function indexOptions(question) {
  const indexesByCode = new Map();
  question.options.forEach((option, index) => {
    for (const code of option.issueCodes) {
      indexesByCode.set(code, [...(indexesByCode.get(code) ?? []), index]);
    }
  });
  return indexesByCode;
}

function calculateEntropy(probabilities) {
  return probabilities
    .filter((probability) => probability > 0)
    .reduce((entropy, probability) => entropy - probability * Math.log2(probability), 0);
}

/**
 * The mutual information of the answer and the issue, discounted by the chance that the question
 * does not apply: "What is the toilet doing?" is a poor question for an owner with a dryer fault.
 */
function calculateInformationGain(question, probabilitiesByCode) {
  const optionProbabilities = question.options.map(() => 0);
  let noneProbability = 1;
  let ambiguity = 0;
  for (const [code, optionIndexes] of OPTION_INDEXES.get(question)) {
    const probability = probabilitiesByCode.get(code);
    noneProbability -= probability;
    ambiguity += probability * Math.log2(optionIndexes.length);
    for (const index of optionIndexes) {
      optionProbabilities[index] += probability / optionIndexes.length;
    }
  }
  const information = calculateEntropy([...optionProbabilities, noneProbability]) - ambiguity;
  return information * (1 - noneProbability) ** 2;
}

function chooseDiagnosticQuestion(ranking, askedQuestions) {
  if (ranking[0].probability >= DECISIVE_PROBABILITY) {
    return undefined;
  }
  const probabilitiesByCode = new Map(ranking.map(({ code, probability }) => [code, probability]));
  const [best] = DIAGNOSTIC_QUESTIONS.filter((question) => !askedQuestions.includes(question))
    .map((question) => ({
      question,
      gain: calculateInformationGain(question, probabilitiesByCode),
    }))
    .sort((first, second) => second.gain - first.gain);
  return best.gain >= MIN_INFORMATION_GAIN ? best.question : undefined;
}

/**
 * A hazard among the likely issues is asked about before anything else.
 * @returns {import("./questions.js").Question | undefined} Undefined when no question is needed.
 */
export function chooseQuestion({ ranking, issueCodes, askedQuestions }) {
  if (askedQuestions.length >= LIMITS.questionsPerDiagnosis) {
    return undefined;
  }
  const diagnosticQuestion = chooseDiagnosticQuestion(ranking, askedQuestions);
  const unaskedHazardCode = issueCodes.find(
    (code) => isHazardCode(code) && !askedQuestions.some((question) => offersIssue(question, code)),
  );
  if (!unaskedHazardCode) {
    return diagnosticQuestion;
  }
  // The last question has to do both jobs where it can.
  const isLastQuestion = askedQuestions.length === LIMITS.questionsPerDiagnosis - 1;
  if (isLastQuestion && diagnosticQuestion && offersIssue(diagnosticQuestion, unaskedHazardCode)) {
    return diagnosticQuestion;
  }
  return SAFETY_QUESTIONS.find((question) => offersIssue(question, unaskedHazardCode));
}
