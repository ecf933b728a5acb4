import {
  createOverlappingPhraseMatcher,
  createPhraseMatcher,
} from "../text/createPhraseMatcher.js";
import { tokenize } from "../text/tokenize.js";
import { QUALIFIERS, SIGNS } from "./signs.js";
import { SUBJECTS } from "./subjects.js";

// "won't" and "never" are absent: "won't stop sparking" and "never sparked before" report a sign.
const NEGATIONS = new Set(
  tokenize("no not dont doesnt didnt isnt arent wasnt hasnt havent cant without nothing neither"),
);

// The only words that a negation passes over. Any other word ends it, so "no heat smell gas" alerts.
const NEGATION_FILLERS = new Set(
  tokenize(
    "a an any or nor of like is be been get got to seem look feel see hear notice detect sign mark " +
      "visible obvious noticeable strong weird odd unusual even really actually gas",
  ),
);

// "smoke alarm" does not report smoke, nor "hot water" heat.
const matchLookalikes = createPhraseMatcher({
  harmless: SUBJECTS.harmless,
  smokeAlarm: SUBJECTS.smokeAlarm,
  hotWater: SUBJECTS.hotWater,
});
const matchSigns = createOverlappingPhraseMatcher(SIGNS);
const matchSubjects = createPhraseMatcher(SUBJECTS);
const matchQualifiers = createOverlappingPhraseMatcher(QUALIFIERS);

function listCoveredIndexes(matches) {
  const indexLists = matches.map(({ startIndex, endIndex }) =>
    Array.from({ length: endIndex - startIndex }, (_, offset) => startIndex + offset),
  );
  return new Set(indexLists.flat());
}

function findSigns(tokens) {
  const lookalikeIndexes = listCoveredIndexes(matchLookalikes(tokens));
  return matchSigns(tokens).filter((sign) => !lookalikeIndexes.has(sign.startIndex));
}

/** @returns {Set<number>} The indexes of the tokens that the text denies, as in "no gas smell". */
function findNegatedIndexes(tokens, signs) {
  const signIndexes = listCoveredIndexes(signs);
  const negatedIndexes = new Set();
  let isNegating = false;
  tokens.forEach((token, index) => {
    if (isNegating && (signIndexes.has(index) || NEGATION_FILLERS.has(token))) {
      negatedIndexes.add(index);
    } else {
      isNegating = NEGATIONS.has(token) && !signIndexes.has(index);
    }
  });
  return negatedIndexes;
}

/** @returns {Map<string, number[]>} The token indexes at which the text affirms each concept. */
export function findConcepts(text) {
  const tokens = tokenize(text);
  const signs = findSigns(tokens);
  const negatedIndexes = findNegatedIndexes(tokens, signs);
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
