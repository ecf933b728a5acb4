import { createPhraseMatcher } from "@homestamp/domain/text/createPhraseMatcher";
import { UNRELATED_PHRASES } from "./phrases/unrelated.js";
import { BUILDING } from "./vocabulary/building.js";
import { EQUIPMENT } from "./vocabulary/equipment.js";
import { UNRELATED_SUBJECTS } from "./vocabulary/unrelated.js";

// Below this score, a text shares no more with an issue than any sentence does.
const MIN_SCORE = 0.14;

// Each is added to the threshold when its condition in getScopeThreshold holds.
const MARGINS = {
  unrelatedSubjectFirst: 0.11,
  unrelatedSubject: 0.06,
  unknownSubject: 0.06,
  adviceWithoutSymptom: 0.14,
  noSymptom: 0.03,
};

// One matcher for both kinds, so that "hair dryer" does not also name the dryer.
const matchSubjects = createPhraseMatcher({ ...EQUIPMENT, ...BUILDING, ...UNRELATED_SUBJECTS });

function isUnrelatedSubject({ concepts }) {
  return concepts.every((concept) => concept in UNRELATED_SUBJECTS);
}

/**
 * @returns {number} The score that the best issue must exceed for the text to describe a home
 *   fault. It is Infinity when the text names subjects and none is part of a home.
 */
export function getScopeThreshold({ tokens, parsedText, similarities, hasUnknownWord }) {
  const subjects = matchSubjects(tokens);
  if (subjects.length > 0 && subjects.every(isUnrelatedSubject)) {
    return Infinity;
  }
  const hasSymptom = parsedText.symptoms.length > 0;
  const conditions = {
    unrelatedSubjectFirst: subjects.slice(0, 1).some(isUnrelatedSubject),
    unrelatedSubject: subjects.some(isUnrelatedSubject),
    unknownSubject: subjects.length === 0 && hasUnknownWord,
    adviceWithoutSymptom: !hasSymptom && parsedText.circumstances.includes("advice"),
    noSymptom: !hasSymptom,
  };
  const margin = Object.keys(MARGINS)
    .filter((name) => conditions[name])
    .reduce((sum, name) => sum + MARGINS[name], 0);
  const unrelatedScores = Object.keys(UNRELATED_PHRASES).map((topic) => similarities.get(topic));
  return Math.max(MIN_SCORE, ...unrelatedScores) + margin;
}
