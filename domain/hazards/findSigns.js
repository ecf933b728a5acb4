import {
  createOverlappingPhraseMatcher,
  createPhraseMatcher,
} from "../text/createPhraseMatcher.js";
import { tokenize } from "../text/tokenize.js";
import { SIGNS } from "./signs.js";
import { SUBJECTS } from "./subjects.js";

// "won't" and "never" are absent: "won't stop sparking" and "never sparked before" report a sign.
const NEGATIONS = new Set(
  tokenize("no not dont doesnt didnt isnt arent wasnt hasnt havent cant without nothing neither"),
);

// The only words that a negation passes over. Any other word ends it, so "no heat smell gas" alerts.
const NEGATION_FILLERS = new Set(
  tokenize(
    "a an any or nor of like is be been get got to seem look feel see hear notice detect sign mark " +
      "visible obvious noticeable strong weird odd unusual even really actually gas had static dust dusty chirp",
  ),
);

// Each starts a new statement in unpunctuated text such as "no smoke smells like gas".
const STATEMENT_STARTS = new Set(
  ["smell like", "smell gas", "smell burnt", "smell burning", "is hot", "feel hot"].map((phrase) =>
    tokenize(phrase).join(" "),
  ),
);

// "smoke alarm" does not report smoke, nor "hot water" heat.
const matchLookalikes = createPhraseMatcher({
  harmless: SUBJECTS.harmless,
  smokeAlarm: SUBJECTS.smokeAlarm,
  hotWater: SUBJECTS.hotWater,
});
const matchSigns = createOverlappingPhraseMatcher(SIGNS);

function listCoveredIndexes(matches) {
  const indexLists = matches.map(({ startIndex, endIndex }) =>
    Array.from({ length: endIndex - startIndex }, (_, offset) => startIndex + offset),
  );
  return new Set(indexLists.flat());
}

function startsStatement(tokens, index, signIndexes) {
  return (
    signIndexes.has(index - 1) && STATEMENT_STARTS.has(`${tokens[index]} ${tokens[index + 1]}`)
  );
}

function findNegatedIndexes(tokens, signIndexes) {
  const negatedIndexes = new Set();
  let isNegating = false;
  tokens.forEach((token, index) => {
    const isNegatable = signIndexes.has(index) || NEGATION_FILLERS.has(token);
    if (isNegating && isNegatable && !startsStatement(tokens, index, signIndexes)) {
      negatedIndexes.add(index);
    } else {
      isNegating = NEGATIONS.has(token) && !signIndexes.has(index);
    }
  });
  return negatedIndexes;
}

/**
 * @param {string[]} tokens
 * @returns {{signs: import("../text/createPhraseMatcher.js").PhraseMatch[], negatedIndexes: Set<number>}}
 *   Every sign that the text names, and the indexes of the tokens that it denies: "no gas smell".
 */
export function findSigns(tokens) {
  const lookalikeIndexes = listCoveredIndexes(matchLookalikes(tokens));
  const signs = matchSigns(tokens).filter((sign) => !lookalikeIndexes.has(sign.startIndex));
  return { signs, negatedIndexes: findNegatedIndexes(tokens, listCoveredIndexes(signs)) };
}
