import { findIssue } from "@homestamp/domain/catalog/issues";
import { applianceQuestions } from "./questions/appliances.js";
import { AREAS } from "./questions/areas.js";
import { buildingQuestions } from "./questions/building.js";
import { climateAndPowerQuestions } from "./questions/climateAndPower.js";
import { plumbingQuestions } from "./questions/plumbing.js";
import { safetyQuestions } from "./questions/safety.js";

/**
 * @typedef {{id: string, label: string, issueCodes: string[]}} Option
 *   `issueCodes` are the issues for which the option is a true answer.
 * @typedef {{id: string, text: string, options: Option[]}} Question
 * @typedef {{questionId: string, optionId: string}} Answer
 */

export const NONE_OPTION = { id: "none", label: "None of these", issueCodes: [] };
export const NOT_SURE_OPTION = { id: "not_sure", label: "I'm not sure", issueCodes: [] };

const TOPICS = {
  ...plumbingQuestions,
  ...climateAndPowerQuestions,
  ...applianceQuestions,
  ...buildingQuestions,
};

export function listTopicIssueCodes(topicIds) {
  return [...new Set(topicIds.flatMap((topicId) => Object.keys(TOPICS[topicId].labels)))];
}

/** @returns {string[]} The issues that a symptom question offers beside `issueCode`. */
export function listRelatedIssueCodes(issueCode) {
  return listTopicIssueCodes(Object.keys(TOPICS).filter((id) => issueCode in TOPICS[id].labels));
}

function createQuestion(id, text, options) {
  return { id, text, options: [...options, NONE_OPTION, NOT_SURE_OPTION] };
}

function createSymptomQuestion([id, { text, labels }]) {
  const options = Object.entries(labels).map(([issueCode, label]) => ({
    id: issueCode,
    label,
    issueCodes: [issueCode],
  }));
  return createQuestion(id, text, options);
}

function createAreaQuestion([areaId, { text, topics }]) {
  const options = Object.entries(topics).map(([topicId, label]) => ({
    id: topicId,
    label,
    issueCodes: listTopicIssueCodes([topicId]),
  }));
  return createQuestion(`${areaId}_area`, text, options);
}

export const LOCATION_QUESTION = createQuestion(
  "location",
  "Where is the problem?",
  Object.entries(AREAS).map(([areaId, { label, topics }]) => ({
    id: areaId,
    label,
    issueCodes: listTopicIssueCodes(Object.keys(topics)),
  })),
);

export const SAFETY_QUESTIONS = Object.entries(safetyQuestions).map(createSymptomQuestion);

/** @type {Question[]} The questions that tell issues apart. */
export const DIAGNOSTIC_QUESTIONS = [
  ...Object.entries(TOPICS).map(createSymptomQuestion),
  ...Object.entries(AREAS).map(createAreaQuestion),
  LOCATION_QUESTION,
];

const QUESTIONS_BY_ID = new Map(
  [...DIAGNOSTIC_QUESTIONS, ...SAFETY_QUESTIONS].map((question) => [question.id, question]),
);

/** Removes `issueCodes`, which no client needs. */
export function toPublicQuestion({ id, text, options }) {
  return { id, text, options: options.map((option) => ({ id: option.id, label: option.label })) };
}

/**
 * @param {Answer} answer
 * @returns {{question: Question, option: Option}}
 */
export function resolveAnswer({ questionId, optionId }) {
  const question = QUESTIONS_BY_ID.get(questionId);
  const option = question?.options.find(({ id }) => id === optionId);
  if (!option) {
    throw new RangeError(
      `answer must name an option of a question; received questionId "${questionId}" and optionId "${optionId}"`,
    );
  }
  return { question, option };
}

export function isHazardCode(issueCode) {
  return findIssue(issueCode)?.urgency === "hazard";
}

/** Whether `question` has an option for the sign of that one issue. */
export function offersIssue(question, issueCode) {
  return question.options.some((option) => option.id === issueCode);
}

/** @returns The safety question for the first hazard among `issueCodes`, if there is one. */
export function findSafetyQuestion(issueCodes) {
  const hazardCode = issueCodes.find(isHazardCode);
  const question = SAFETY_QUESTIONS.find((candidate) => offersIssue(candidate, hazardCode));
  return question && toPublicQuestion(question);
}

/** @param {Answer[]} answers */
export function findConfirmedHazardCodes(answers) {
  return answers.map((answer) => resolveAnswer(answer).option.id).filter(isHazardCode);
}
