import { findConcepts } from "@homestamp/domain/hazards/findConcepts";
import { CLAUSE_BOUNDARY } from "@homestamp/domain/text/tokenize";
import { hasOnlyUnrelatedSubjects, isUnrelatedSubject } from "./vocabulary/unrelated.js";

// Chosen by cross-validation. A feature of a type with a lower value has less influence.
const VALUES_BY_FEATURE_TYPE = {
  word: 1,
  wordPair: 0.5,
  token: 0.5,
  tokenPair: 0.5,
  subject: 1,
  symptom: 1,
  circumstance: 1,
  subjectSymptom: 0.5,
  hazardConcept: 0.7,
  scope: 1,
};

export function isSingleWordFeature(feature) {
  return feature.startsWith("word:") || feature.startsWith("token:");
}

function listAdjacentPairs(values) {
  return values.slice(1).map((value, index) => `${values[index]} ${value}`);
}

/** @returns {string[]} The names of the conditions that suggest a text about no home fault. */
function listScopeConditions(subjects, symptoms) {
  const conditions = {
    noSymptom: symptoms.length === 0,
    noSubject: subjects.length === 0,
    someUnrelated: subjects.some(isUnrelatedSubject),
    firstUnrelated: subjects.slice(0, 1).some(isUnrelatedSubject),
    allUnrelated: hasOnlyUnrelatedSubjects(subjects),
  };
  return Object.keys(conditions).filter((name) => conditions[name]);
}

/**
 * Tokens keep the stop words, which tell a question ("how do I") from a report.
 * @param {import("./parseText.js").ParsedText} parsedText
 * @returns {import("./linearModel.js").Features}
 */
export function extractFeatures({ tokens, words, subjects, symptoms, circumstances }) {
  const namesByType = {
    word: words,
    wordPair: listAdjacentPairs(words),
    token: tokens,
    tokenPair: listAdjacentPairs([CLAUSE_BOUNDARY, ...tokens]),
    subject: subjects,
    symptom: symptoms,
    circumstance: circumstances,
    subjectSymptom: subjects.flatMap((subject) =>
      symptoms.map((symptom) => `${subject} ${symptom}`),
    ),
    hazardConcept: [...findConcepts(tokens).keys()],
    scope: listScopeConditions(subjects, symptoms),
  };
  return new Map(
    Object.entries(namesByType).flatMap(([type, names]) =>
      names.map((name) => [`${type}:${name}`, VALUES_BY_FEATURE_TYPE[type]]),
    ),
  );
}
