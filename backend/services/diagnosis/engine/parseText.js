import { findSigns } from "@homestamp/domain/hazards/findSigns";
import { createPhraseMatcher } from "@homestamp/domain/text/createPhraseMatcher";
import { CLAUSE_BOUNDARY, tokenize } from "@homestamp/domain/text/tokenize";
import { BUILDING, CIRCUMSTANCES } from "./vocabulary/building.js";
import { EQUIPMENT } from "./vocabulary/equipment.js";
import { SYMPTOMS } from "./vocabulary/symptoms.js";
import { UNRELATED_SUBJECTS } from "./vocabulary/unrelated.js";

export const NEGATION = "not";

const STOP_WORDS = new Set(
  tokenize(`a about also am an and any are as at be been but by can could did do does for from get got
    had has have he her his i if im is it its ive just like me my now of or our really seem she so some
    that the their them there theres these they this to us very was we were what when which while will
    with would you`),
);

const NEGATIONS = new Set(
  tokenize(
    "no not never wont dont doesnt didnt isnt arent cant hasnt wouldnt without quit refuses barely",
  ),
);

// In tokens: "won't drain" and "doesn't get hot" are negated, "won't close and squeaks" is not.
const NEGATION_DISTANCE = 2;

// Owners deny these to rule a cause out ("no smell"), whereas "no heat" is itself the symptom.
const RULED_OUT_SYMPTOMS = new Set([
  "smell",
  "burnt",
  "leak",
  "sag",
  "shock",
  "illness",
  "crack",
  "spark",
  "soot",
  "sulfur",
]);

// One matcher for all three, so that "hair dryer" does not also name the dryer.
const matchSubjects = createPhraseMatcher({ ...EQUIPMENT, ...BUILDING, ...UNRELATED_SUBJECTS });
const matchSymptoms = createPhraseMatcher(SYMPTOMS);
const matchCircumstances = createPhraseMatcher(CIRCUMSTANCES);

function isNegated(tokens, index) {
  const precedingTokens = tokens.slice(Math.max(0, index - NEGATION_DISTANCE), index);
  const clauseTokens = precedingTokens.slice(precedingTokens.lastIndexOf(CLAUSE_BOUNDARY) + 1);
  // "won't stop leaking" reports a leak.
  return clauseTokens.some((token) => NEGATIONS.has(token)) && !clauseTokens.includes("stop");
}

function removeRuledOutSymptoms(tokens) {
  const { negatedIndexes } = findSigns(tokens);
  const ruledOutIndexes = matchSymptoms(tokens)
    .filter(({ concepts }) => concepts.some((concept) => RULED_OUT_SYMPTOMS.has(concept)))
    .map(({ startIndex }) => startIndex)
    .filter((index) => negatedIndexes.has(index) || isNegated(tokens, index));
  return tokens.map((token, index) => (ruledOutIndexes.includes(index) ? CLAUSE_BOUNDARY : token));
}

function listConcepts(matches) {
  return [...new Set(matches.flatMap((match) => match.concepts))];
}

function listSymptoms(tokens) {
  const matches = matchSymptoms(tokens);
  const affirmed = listConcepts(matches.filter((match) => !isNegated(tokens, match.startIndex)));
  const negated = listConcepts(matches.filter((match) => isNegated(tokens, match.startIndex)));
  return [...affirmed, ...negated.map((concept) => `not_${concept}`)];
}

/** Drops stop words and punctuation, and replaces every negation with NEGATION. */
export function listContentWords(tokens) {
  return tokens
    .filter((token) => token !== CLAUSE_BOUNDARY && !STOP_WORDS.has(token))
    .map((token) => (NEGATIONS.has(token) ? NEGATION : token));
}

/**
 * @typedef {object} ParsedText
 * @property {string[]} tokens
 * @property {string[]} words The content words, without the symptoms that the text rules out.
 * @property {string[]} subjects Vocabulary concepts, as are `symptoms` and `circumstances`.
 * @property {string[]} symptoms
 * @property {string[]} circumstances
 */

/**
 * @param {string[]} textTokens
 * @returns {ParsedText}
 */
export function parseText(textTokens) {
  const tokens = removeRuledOutSymptoms(textTokens);
  return {
    tokens: textTokens,
    words: listContentWords(tokens),
    subjects: listConcepts(matchSubjects(tokens)),
    symptoms: listSymptoms(tokens),
    circumstances: listConcepts(matchCircumstances(tokens)),
  };
}
