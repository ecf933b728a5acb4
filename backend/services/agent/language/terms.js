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
const TRADES = Object.keys(TOPICS).filter((key) => TOPICS[key].isTrade);
const HVAC_UNITS = ["furnace", "central_air"];

export const toTerm = (key) => `#${key}`;

export function listStems(text) {
  const unaccented = text.normalize("NFKD").replace(/\p{M}/gu, "");
  return tokenize(unaccented).filter((token) => token !== CLAUSE_BOUNDARY);
}

const listKeys = (matches) => matches.flatMap((match) => match.concepts);
const isTopic = (key) => key in TOPICS;

export function listAncestry(key) {
  const parent = TOPICS[key]?.parent;
  return parent ? [key, ...listAncestry(parent)] : [key];
}

/** The terms that a subject requires. A known phrase counts as its key, not as its words. */
export function listRequiredTerms(stems) {
  const terms = [...stems];
  for (const { concepts, startIndex, endIndex } of matchNames(stems).reverse()) {
    terms.splice(startIndex, endIndex - startIndex, ...new Set(concepts.map(toTerm)));
  }
  return terms;
}

/** The topics that a text names, or else those that its parts suggest. */
export function findTopics(stems) {
  const named = listKeys(matchNames(stems)).filter(isTopic);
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
  return [...stems, ...keys.flatMap(listAncestry).map(toTerm)];
}

/** A heating and cooling system with no known unit may be a furnace or an air conditioner. */
export function listGeneralHvacTerms() {
  return HVAC_UNITS.flatMap(listAncestry).map(toTerm);
}

function readVendor(vendor) {
  const stems = listStems(vendor ?? "");
  const topics = stems.includes("electric") ? ["electrical"] : findTopics(stems);
  const kinds = topics.map((key) => listAncestry(key).at(-1));
  return { stems, kinds, trades: TRADES.filter((trade) => kinds.includes(TOPICS[trade].parent)) };
}

/** What a row is about when it has no system: its own words decide, and only then its vendor's. */
function listUnfiledTerms(stems, vendor) {
  const topics = findTopics(stems);
  return (topics.length > 0 ? topics : vendor.kinds).flatMap(listAncestry).map(toTerm);
}

function listFiledTerms(stems, system) {
  if (!system.isGeneralHvac) return system.terms;
  const units = findTopics(stems).filter((key) => TOPICS[key].parent);
  const unitTerms = units.flatMap(listAncestry).map(toTerm);
  return [...system.terms, ...(units.length > 0 ? unitTerms : listGeneralHvacTerms())];
}

/**
 * @returns {(row: {description, systemId?, vendor?, type?}) => object} For entries, tasks and
 *   diagnoses. It gives `terms`, and `stemText` with the stems in order for matching a name.
 */
export function createTermReader(systems) {
  const systemsById = new Map(
    systems.map((system) => [
      system.id,
      { terms: getSystemTerms(system), isGeneralHvac: isGeneralHvac(system) },
    ]),
  );
  const vendorsByName = new Map();

  return function readTerms({ description, systemId, vendor: vendorName, type }) {
    if (!vendorsByName.has(vendorName)) vendorsByName.set(vendorName, readVendor(vendorName));
    const vendor = vendorsByName.get(vendorName);
    const stems = listStems(description);
    const system = systemsById.get(systemId);
    // A plumber who replaces the water heater does not make that job plumbing.
    const namedKeys = listKeys(matchNames(stems)).flatMap((key) =>
      TRADES.includes(key) ? [key] : listAncestry(key),
    );
    const typeKeys = Object.keys(ACTIONS).filter((key) => ACTIONS[key].entryTypes.includes(type));
    const terms = new Set([
      ...stems,
      ...vendor.stems,
      ...[...namedKeys, ...typeKeys, ...vendor.trades].map(toTerm),
      ...(system ? listFiledTerms(stems, system) : listUnfiledTerms(stems, vendor)),
    ]);
    return {
      terms,
      description,
      type,
      stemText: ` ${stems.join(" ")} . ${vendor.stems.join(" ")} `,
    };
  };
}
