import {
  createOverlappingPhraseMatcher,
  createPhraseMatcher,
} from "../text/createPhraseMatcher.js";
import { createSpellingCorrector } from "../text/createSpellingCorrector.js";
import { tokenize } from "../text/tokenize.js";
import { findSigns } from "./findSigns.js";
import { QUALIFIERS } from "./qualifiers.js";
import { SUBJECTS } from "./subjects.js";

// Only words with no common word one edit away, because every such word is rewritten to them.
const CORRECTED_WORDS = `appliance balcony basement breaker chimney circuit crackle detector
  dishwasher electric electrical electricity electrocute exchanger exhaust fireplace flicker
  foundation furnace generator headache horizontal microwave monoxide nauseous outlet propane
  receptacle refrigerator scorch separate sizzle sulfur sulphur voltage`;

const correctSpelling = createSpellingCorrector(tokenize(CORRECTED_WORDS));
const matchSubjects = createPhraseMatcher(SUBJECTS);
const matchQualifiers = createOverlappingPhraseMatcher(QUALIFIERS);

/**
 * @param {string[]} textTokens
 * @returns {Map<string, number[]>} The token indexes at which the text affirms each concept.
 */
export function findConcepts(textTokens) {
  const tokens = textTokens.map(correctSpelling);
  const { signs, negatedIndexes } = findSigns(tokens);
  const affirmedMatches = [...signs, ...matchSubjects(tokens), ...matchQualifiers(tokens)].filter(
    (match) => !negatedIndexes.has(match.startIndex),
  );
  const indexesByConcept = new Map();
  for (const { concepts, startIndex } of affirmedMatches) {
    for (const concept of concepts) {
      const indexes = indexesByConcept.get(concept) ?? [];
      indexes.push(startIndex);
      indexesByConcept.set(concept, indexes);
    }
  }
  return indexesByConcept;
}
