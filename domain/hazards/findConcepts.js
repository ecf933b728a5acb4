import { createPhraseMatcher } from "../text/createPhraseMatcher.js";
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
    `a an any or nor of like is be been get got to seem look feel see hear notice detect sign
    visible obvious noticeable strong weird odd unusual even really actually gas`.replace(
      /\s+/g,
      " ",
    ),
  ),
);

const matchSigns = createPhraseMatcher({
  ...SIGNS,
  harmless: `${SUBJECTS.harmless}, ${SUBJECTS.smokeAlarm}, ${SUBJECTS.burner}, hot water, warm water, hot tap, hot side`,
});
const matchSubjects = createPhraseMatcher(SUBJECTS);
const matchQualifiers = createPhraseMatcher(QUALIFIERS);

/** @returns {Set<number>} The indexes of the tokens that the text denies, as in "no gas smell". */
export function findNegatedIndexes(tokens, signs = matchSigns(tokens)) {
  const signsByStartIndex = new Map(
    signs
      .filter((sign) => !sign.concepts.includes("harmless"))
      .map((sign) => [sign.startIndex, sign]),
  );
  const negatedIndexes = new Set();
  let isNegating = false;
  let signEndIndex = 0;
  tokens.forEach((token, index) => {
    signEndIndex = signsByStartIndex.get(index)?.endIndex ?? signEndIndex;
    isNegating &&= index < signEndIndex || NEGATION_FILLERS.has(token);
    if (isNegating) {
      negatedIndexes.add(index);
    }
    isNegating ||= NEGATIONS.has(token) && index >= signEndIndex;
  });
  return negatedIndexes;
}

/** @returns {Map<string, number[]>} The token indexes at which the text affirms each concept. */
export function findConcepts(text) {
  const tokens = tokenize(text);
  const signs = matchSigns(tokens);
  const negatedIndexes = findNegatedIndexes(tokens, signs);
  const indexesByConcept = new Map();
  for (const match of [...signs, ...matchSubjects(tokens), ...matchQualifiers(tokens)]) {
    if (negatedIndexes.has(match.startIndex)) {
      continue;
    }
    for (const concept of match.concepts) {
      const indexes = indexesByConcept.get(concept) ?? [];
      indexes.push(match.startIndex);
      indexesByConcept.set(concept, indexes);
    }
  }
  return indexesByConcept;
}
