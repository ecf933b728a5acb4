import { cleanAddressText, removeCommas } from "./cleanAddressText.js";
import { extractHouseNumber } from "./houseNumbers.js";
import { parseLocality } from "./parseLocality.js";
import { findStreetEndIndex, parseStreet } from "./parseStreet.js";
import { normalizeCity } from "./streetWords.js";
import { extractUnit, isBareUnit, normalizeUnit } from "./units.js";

/** PostgreSQL's levenshtein refuses longer text; no real address is near it. */
const MAX_PART_LENGTH = 255;

const LEADING_COMMAS = /^(?:, )+/;
/** A phone that is set to Spanish fills in the country in Spanish. */
const COUNTRY = /(?: ,)* (?:UNITED STATES(?: OF AMERICA)?|USA?|ESTADOS UNIDOS|EE ?UU)(?: ,)*$/;
/** ", 97214 PORTLAND": a ZIP before the city, as in European addresses. */
const ZIP_BEFORE_CITY = / , (\d{5}) ([A-Z]{3}\D*)$/;
/** The last word, when the house number and another word precede it. The "+4" may be unfinished. */
const ZIP = /(?<=\S \S+) (\d{5})(?:[ -]?\d{1,4}|-)?(?: ,)*$/;

/**
 * The normalized parts are "" when absent, so they compare with `===`.
 * @typedef {object} ParsedAddress
 * @property {string} houseNumber "418", "53R", "80.5" or "168-170".
 * @property {string} predirection
 * @property {string} streetName
 * @property {string} streetType
 * @property {string} postdirection
 * @property {string} unit
 * @property {string} city
 * @property {string} state
 * @property {string} zip
 * @property {string[]} nameWords The street name as written, for display.
 * @property {string} predirectionWord The predirection as written, for display.
 * @property {string[]} cityWords The city as written, for display.
 */

function extractZip(textWithCountry) {
  const text = textWithCountry.replace(COUNTRY, "").replace(ZIP_BEFORE_CITY, " , $2 $1");
  return { zip: ZIP.exec(text)?.[1] ?? "", remainingText: text.replace(ZIP, "") };
}

function parseWithoutLocality(words) {
  return { cityWords: [], state: "", streetWords: removeCommas(words) };
}

/** Other words after a street type continue the name, as in "VIA DE LA VALLE". */
function findBareUnitIndex(streetWords) {
  const streetEndIndex = findStreetEndIndex(streetWords);
  return streetWords.slice(streetEndIndex).some(isBareUnit) ? streetEndIndex : streetWords.length;
}

function parseText(text, splitLocality) {
  const withoutUnit = extractUnit(cleanAddressText(text).replace(LEADING_COMMAS, ""));
  const { zip, remainingText } = extractZip(withoutUnit.remainingText);
  const number = extractHouseNumber(remainingText.split(" "));
  if (!number) return null;

  const [firstWord, ...otherWords] = number.remainingWords;
  const words = firstWord === "," ? otherWords : number.remainingWords;
  const { cityWords, state, streetWords } = splitLocality(words, zip);
  const unitIndex = findBareUnitIndex(streetWords);
  const { numberSuffix, ...street } = parseStreet(streetWords.slice(0, unitIndex));
  const city = normalizeCity(cityWords);
  if (Math.max(street.streetName.length, city.length) > MAX_PART_LENGTH) return null;

  const bareUnitWords = streetWords.slice(unitIndex);
  return {
    houseNumber: number.houseNumber + numberSuffix,
    ...street,
    unit: normalizeUnit([...bareUnitWords, ...withoutUnit.unitWords]),
    city,
    cityWords,
    state,
    zip,
  };
}

/**
 * Parses a US address as people type it, with or without its locality.
 * @returns {ParsedAddress | null} Null when `text` has no house number.
 */
export function parseAddress(text) {
  return parseText(text, parseLocality);
}

/**
 * Like `parseAddress`, for text that names no city or state, so that "41 Van
 * Buren" cannot be read as Van Street in Buren.
 * @returns {ParsedAddress | null}
 */
export function parseStreetLine(text) {
  return parseText(text, parseWithoutLocality);
}

/**
 * The ways to read `text`, likeliest first: what looks like a city can be the
 * end of a street name that was typed without its type.
 * @returns {ParsedAddress[]}
 */
export function listReadings(text) {
  const address = parseAddress(text);
  if (!address) return [];
  const mayLackCity = address.city && !address.state;
  return mayLackCity ? [address, parseStreetLine(text)].filter(Boolean) : [address];
}
