import {
  listAddressesByPrefix,
  listSimilarAddresses,
} from "../../database/queries/addressSuggestionQueries.js";
import { findDirectionByPrefix } from "./normalizer/directions.js";
import { formatAddress, formatLocality } from "./normalizer/formatAddress.js";
import { getBaseNumber } from "./normalizer/houseNumbers.js";
import { listReadings, parseAddress, parseStreetLine } from "./normalizer/parseAddress.js";
import { isStreetTypePrefix } from "./normalizer/streetTypes.js";
import { listNameCompletions, normalizeStreetName } from "./normalizer/streetWords.js";
import { isUnitDesignatorPrefix } from "./normalizer/units.js";
import { findStateCode, findZip } from "./zipTable.js";

const MAX_SUGGESTION_COUNT = 8;

/** A range can match by two of its rows, so twice as many are read as are returned. */
const ROW_LIMIT = MAX_SUGGESTION_COUNT * 2;

/** "85T" on the way to "85TH". */
const UNFINISHED_ORDINAL = /^(\d+)[SNRT]$/;
const LAST_WORD = /\s([a-z]+)\s*$/i;

function createSearch(typed) {
  return {
    ...typed,
    baseNumber: getBaseNumber(typed.houseNumber),
    state: typed.state || (findZip(typed.zip)?.state ?? ""),
  };
}

/** Reads "26 w bl" as the start of W Blue Mound Road, where it would be W Boulevard. */
function parseAsUnfinishedName(query) {
  // With one more letter, the last word is no abbreviation and stays in the name.
  const typed = parseStreetLine(`${query.trimEnd()}X`);
  if (!typed?.streetName.endsWith("X")) return null;
  const streetName = typed.streetName.slice(0, -1).replace(UNFINISHED_ORDINAL, "$1");
  return { ...typed, streetName };
}

/** Reads "418 alder stre" as "418 alder", and "6615 nor" as any northern 6615. */
function parseWithoutUnfinishedWord(query) {
  const match = LAST_WORD.exec(query);
  const typed = match && parseAddress(query.slice(0, match.index));
  if (!typed) return null;
  const prefix = match[1].toUpperCase();
  const direction = findDirectionByPrefix(prefix);
  if (!typed.streetName) return direction ? { ...typed, predirection: direction } : null;
  const isKeyword = direction || isStreetTypePrefix(prefix) || isUnitDesignatorPrefix(prefix);
  // "ca" can be the start of Cambridge as well as California.
  return isKeyword || (!typed.city && findStateCode(prefix)) ? typed : null;
}

/** "24" and "25", or "T" and "U", are different streets and not typing errors. */
function getMaxDistance(streetName) {
  if (streetName.length < 3 || /^\d+$/.test(streetName)) return 0;
  return streetName.length === 3 ? 1 : 2;
}

/** The last word can be a misspelled type ("alder stret") or an unfinished word ("fif"). */
function listOtherNames({ nameWords }) {
  const leadingName = normalizeStreetName(nameWords.slice(0, -1));
  const completions = listNameCompletions(nameWords.at(-1));
  return [leadingName, ...completions.map((completion) => leadingName + completion)];
}

/** Lazy, because the first reading nearly always has rows. */
function* generatePrefixReadings(query, readings) {
  yield* readings;
  yield parseAsUnfinishedName(query);
  yield parseWithoutUnfinishedWord(query);
}

async function findRows(database, query) {
  const readings = listReadings(query);
  if (readings.length === 0) return [];
  for (const typed of generatePrefixReadings(query, readings)) {
    if (!typed) continue;
    const rows = await listAddressesByPrefix(database, createSearch(typed), ROW_LIMIT);
    if (rows.length > 0) return rows;
  }
  const [typed] = readings;
  if (!typed.streetName) return [];
  const tolerance = {
    otherNames: listOtherNames(typed),
    maxDistance: getMaxDistance(typed.streetName),
  };
  return listSimilarAddresses(database, createSearch(typed), tolerance, ROW_LIMIT);
}

/**
 * Suggests imported addresses for text that may be unfinished or misspelled.
 * @returns {Promise<Array<{address: string, street: string, locality: string, isSample: boolean}>>}
 */
export async function suggestAddresses(database, query) {
  const suggestionsByAddress = new Map();
  for (const row of await findRows(database, query)) {
    const { street, isSample } = row;
    const locality = formatLocality(row);
    const address = formatAddress(street, locality);
    suggestionsByAddress.set(address, { address, street, locality, isSample });
  }
  return [...suggestionsByAddress.values()].slice(0, MAX_SUGGESTION_COUNT);
}
