import { createPhraseMatcher } from "@homestamp/domain/text/createPhraseMatcher";
import { CLAUSE_BOUNDARY, tokenize } from "@homestamp/domain/text/tokenize";
import { BUILDING, CIRCUMSTANCES } from "./vocabulary/building.js";
import { EQUIPMENT } from "./vocabulary/equipment.js";
import { SYMPTOMS } from "./vocabulary/symptoms.js";

const FEATURE_WEIGHTS = {
  word: 1,
  bigram: 0.5,
  subject: 2,
  symptom: 2,
  circumstance: 1.5,
  pair: 0.7,
};

const STOP_WORDS = new Set(
  tokenize(`a about also am an and any are as at be been but by can could did do does for from get got
    had has have he her his i if im in is it its ive just like me my now of on or our really seem she
    so some that the their them then there theres these they this to us very was we were what when
    which while will with would you`),
);

const NEGATIONS = new Set(
  tokenize("no not never wont dont doesnt didnt isnt arent cant hasnt without stopped barely"),
);

// In tokens: "won't drain" and "doesn't get hot" are negated, "won't close and squeaks" is not.
const NEGATION_DISTANCE = 2;

// Owners deny these to rule a cause out ("no smell"), whereas "no heat" is itself the symptom.
const RULED_OUT_SYMPTOMS = new Set(["smell", "burnt", "leak", "sag", "shock", "illness", "crack"]);

const matchSubjects = createPhraseMatcher({ ...EQUIPMENT, ...BUILDING });
const matchSymptoms = createPhraseMatcher(SYMPTOMS);
const matchCircumstances = createPhraseMatcher(CIRCUMSTANCES);

function isNegated(tokens, index) {
  const precedingTokens = tokens.slice(Math.max(0, index - NEGATION_DISTANCE), index);
  const clauseTokens = precedingTokens.slice(precedingTokens.lastIndexOf(CLAUSE_BOUNDARY) + 1);
  return clauseTokens.some((token) => NEGATIONS.has(token));
}

function removeRuledOutSymptoms(tokens) {
  const ruledOutIndexes = matchSymptoms(tokens)
    .filter(({ concepts }) => concepts.some((concept) => RULED_OUT_SYMPTOMS.has(concept)))
    .map(({ startIndex }) => startIndex)
    .filter((index) => isNegated(tokens, index));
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

/**
 * @param {string[]} textTokens
 * @returns {Map<string, number>} The weight of each feature that the text has.
 */
export function extractFeatures(textTokens) {
  const tokens = removeRuledOutSymptoms(textTokens);
  const words = tokens.filter((token) => token !== CLAUSE_BOUNDARY && !STOP_WORDS.has(token));
  const subjects = listConcepts(matchSubjects(tokens));
  const symptoms = listSymptoms(tokens);
  const valuesByType = {
    word: words,
    bigram: words.slice(1).map((word, index) => `${words[index]} ${word}`),
    subject: subjects,
    symptom: symptoms,
    circumstance: listConcepts(matchCircumstances(tokens)),
    pair: subjects.flatMap((subject) => symptoms.map((symptom) => `${subject} ${symptom}`)),
  };
  return new Map(
    Object.entries(valuesByType).flatMap(([type, values]) =>
      values.map((value) => [`${type}:${value}`, FEATURE_WEIGHTS[type]]),
    ),
  );
}
