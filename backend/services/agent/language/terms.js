// A term is a word's stem, or "#" and a key of the vocabulary. Subjects and rows are both reduced
// to terms, and a row matches a subject when it has all of the subject's terms.

import { createPhraseMatcher } from "@homestamp/domain/text/createPhraseMatcher";
import { CLAUSE_BOUNDARY, tokenize } from "@homestamp/domain/text/tokenize";
import { ACTIONS, SYNONYMS, TOPICS, TOPICS_BY_SUBTYPE } from "./vocabulary.js";

function pickPhrases(definitions, field) {
  const pairs = Object.entries(definitions).map(([key, definition]) => [key, definition[field]]);
  return Object.fromEntries(pairs.filter(([, phrases]) => phrases));
}

export const matchNames = createPhraseMatcher({
  ...pickPhrases(TOPICS, "names"),
  ...pickPhrases(ACTIONS, "names"),
  ...SYNONYMS,
});
const matchParts = createPhraseMatcher(pickPhrases(TOPICS, "parts"));
const HVAC_UNITS = ["furnace", "central_air"];

export const toTerm = (key) => `#${key}`;

export const isVocabularyTerm = (term) => term.startsWith("#");

/** Makes the stems of "insulation" and "insulated" equal. */
export function toWordTerm(stem) {
  return stem.length > 7 && stem.endsWith("tion") ? stem.slice(0, -3) : stem;
}

export function listStems(text) {
  const unaccented = text.normalize("NFKD").replace(/\p{M}/gu, "");
  return tokenize(unaccented).filter((token) => token !== CLAUSE_BOUNDARY);
}

// A loop, because this runs for every entry and `flatMap` is several times slower.
export function listKeys(matches) {
  const keys = [];
  for (const { concepts } of matches) keys.push(...concepts);
  return keys;
}

const isTopic = (key) => key in TOPICS;

export function listAncestry(key) {
  const parent = TOPICS[key]?.parent;
  return parent ? [key, ...listAncestry(parent)] : [key];
}

/** The terms that a subject requires. A known phrase counts as its key, not as its words. */
export function listRequiredTerms(stems) {
  const terms = stems.map(toWordTerm);
  for (const { concepts, startIndex, endIndex } of matchNames(stems).reverse()) {
    terms.splice(startIndex, endIndex - startIndex, ...new Set(concepts.map(toTerm)));
  }
  return terms;
}

/** The topics that a text names, or else those that its parts suggest. */
export function findTopics(stems, namedKeys = listKeys(matchNames(stems))) {
  const named = namedKeys.filter(isTopic);
  return named.length > 0 ? named : listKeys(matchParts(stems));
}

/** True for a heating and cooling system whose unit is unknown. */
export function isGeneralHvac({ kind, subtype, label }) {
  return kind === "hvac" && !subtype && findTopics(listStems(label)).every((key) => key === "hvac");
}

export function getSystemTerms({ kind, subtype, label, brand }) {
  const stems = listStems(`${label} ${subtype ?? ""} ${brand ?? ""}`);
  const subtypeKey = TOPICS_BY_SUBTYPE[subtype] ?? subtype;
  const keys = [kind, ...listKeys(matchNames(listStems(label))), ...[subtypeKey].filter(isTopic)];
  return [...stems.map(toWordTerm), ...keys.flatMap(listAncestry).map(toTerm)];
}

/** True when the home has a heat pump and no air conditioner, so that "the AC" is the heat pump. */
export function isCooledByHeatPump(systems) {
  const terms = systems
    .filter(({ kind, isArchived }) => kind === "hvac" && !isArchived)
    .flatMap(getSystemTerms);
  return terms.includes(toTerm("heat_pump")) && !terms.includes(toTerm("central_air"));
}

/** A heating and cooling system with no known unit may be a furnace or an air conditioner. */
export function listGeneralHvacTerms() {
  return HVAC_UNITS.flatMap(listAncestry).map(toTerm);
}
