import { memoize } from "../../../memoize.js";
import {
  findTopics,
  getSystemTerms,
  isCooledByHeatPump,
  isGeneralHvac,
  listAncestry,
  listGeneralHvacTerms,
  listKeys,
  listStems,
  matchNames,
  toTerm,
  toWordTerm,
} from "./terms.js";
import { isContractor } from "./vendors.js";
import { ACTIONS, TOPICS } from "./vocabulary.js";

// Each request loads its own `systems` array, so a reader and its results last for one request.
const readersBySystems = new WeakMap();
const TRADES = Object.keys(TOPICS).filter((key) => TOPICS[key].isTrade);
const NON_HVAC_TOPICS = new Set(
  Object.keys(TOPICS).filter((key) => listAncestry(key).at(-1) !== "hvac"),
);
const TEMPERATURE_STEMS = listStems("heating cooling");
const SERVICE_KEYS = ["repair", "inspect", "clean", "tune_up"];
const ENTRY_TYPES_BY_TERM = new Map(
  Object.entries(ACTIONS).map(([key, { entryTypes }]) => [toTerm(key), entryTypes]),
);

const listAncestryTerms = memoize((key) => listAncestry(key).map(toTerm));

function isImpliedByType(term, type) {
  return ENTRY_TYPES_BY_TERM.get(term)?.includes(type) ?? false;
}

function includesSequence(stems, sequence) {
  return stems.some((_, start) => sequence.every((stem, offset) => stems[start + offset] === stem));
}

function readVendor(vendor) {
  const stems = listStems(vendor ?? "");
  const topics = stems.includes("electric") ? ["electrical"] : findTopics(stems);
  const kinds = topics.map((key) => listAncestry(key).at(-1));
  const trades = TRADES.filter((trade) => kinds.includes(TOPICS[trade].parent));
  return {
    stems,
    isContractor: isContractor(vendor),
    kindTerms: kinds.map(toTerm),
    terms: stems.map(toWordTerm).concat(trades.map(toTerm)),
  };
}

/** In "Oven heating element" or "Fridge not cooling", the verb does not name the HVAC. */
function listNamedKeys(stems) {
  const matches = matchNames(stems);
  const keys = listKeys(matches);
  if (!keys.some((key) => NON_HVAC_TOPICS.has(key))) return keys;
  const isTemperatureWord = ({ startIndex, endIndex }) =>
    endIndex - startIndex === 1 && TEMPERATURE_STEMS.includes(stems[startIndex]);
  return listKeys(matches.filter((match) => !isTemperatureWord(match)));
}

function listTopicTerms(topics) {
  return topics.flatMap(listAncestryTerms);
}

/** The system that a row is filed under decides what it is about, then its words, then its vendor. */
function listContextTerms({ stems, namedKeys }, system, vendor) {
  if (system && !system.isGeneralHvac) return system.terms;
  const topics = findTopics(stems, namedKeys);
  if (!system) return topics.length > 0 ? listTopicTerms(topics) : vendor.kindTerms;
  const units = topics.filter((key) => TOPICS[key].parent);
  return system.terms.concat(units.length > 0 ? listTopicTerms(units) : listGeneralHvacTerms());
}

/** A contractor whose name shows no trade counts as a plumber for a plumbing job. */
function listImpliedTradeTerms(vendor, contextTerms) {
  if (!vendor.isContractor || vendor.kindTerms.length > 0) return [];
  return TRADES.filter((trade) => contextTerms.includes(toTerm(TOPICS[trade].parent))).map(toTerm);
}

/** A contractor's invoice for a tune-up is a service, although it is filed as a receipt. */
function listImpliedServiceTerms(vendor, { namedKeys }, type) {
  const namesService = namedKeys.some((key) => SERVICE_KEYS.includes(key));
  const isService = type === "receipt" && vendor.isContractor && namesService;
  return isService ? [toTerm("service")] : [];
}

function listOwnTerms({ stems, namedKeys }) {
  const terms = stems.map(toWordTerm);
  for (const key of namedKeys) {
    // A plumber who replaces the water heater does not make that job plumbing.
    terms.push(...(TRADES.includes(key) ? [toTerm(key)] : listAncestryTerms(key)));
  }
  return terms;
}

function createTermReader(systems) {
  const systemsById = new Map(
    systems.map((system) => [
      system.id,
      { terms: getSystemTerms(system), isGeneralHvac: isGeneralHvac(system) },
    ]),
  );
  const hasHeatPumpCooling = isCooledByHeatPump(systems);
  const getStems = memoize(listStems);
  const getVendor = memoize(readVendor);

  return memoize(({ description, systemId, vendor: vendorName, type }) => {
    const vendor = getVendor(vendorName);
    // Descriptions share most of their words, and stemming is the costly step.
    const stems = [];
    for (const word of description.split(" ")) stems.push(...getStems(word));
    const words = { stems, namedKeys: listNamedKeys(stems) };
    const contextTerms = listContextTerms(words, systemsById.get(systemId), vendor);
    const termLists = [
      listOwnTerms(words),
      vendor.terms,
      contextTerms,
      listImpliedTradeTerms(vendor, contextTerms),
      listImpliedServiceTerms(vendor, words, type),
    ];
    if (hasHeatPumpCooling && contextTerms.includes(toTerm("heat_pump"))) {
      termLists.push([toTerm("central_air")]);
    }
    return {
      description,
      vendor: vendorName,
      type,
      hasTerm: (term) =>
        termLists.some((terms) => terms.includes(term)) || isImpliedByType(term, type),
      hasPhrase: (phraseStems) =>
        [stems, vendor.stems].some((list) => includesSequence(list, phraseStems)),
    };
  });
}

/**
 * @returns {(row: {description, systemId?, vendor?, type?}) => object} Reads an entry, a task or a
 *   diagnosis, each once. The result has `hasTerm(term)` and `hasPhrase(stems)`.
 */
export function getTermReader(systems) {
  if (!readersBySystems.has(systems)) readersBySystems.set(systems, createTermReader(systems));
  return readersBySystems.get(systems);
}
