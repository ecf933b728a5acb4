import { findZip } from "../zipTable.js";
import { findDirectionCode, findDirectionName } from "./directions.js";
import { extractState } from "./extractState.js";
import { findKnownCityIndex, isKnownCity } from "./knownCities.js";
import { findStreetEndIndex, isWholeStreet } from "./parseStreet.js";
import { findStreetType } from "./streetTypes.js";
import { isBareUnit, isUnitPhrase } from "./units.js";

/** Before a name these start a place, as in "UPPER ARLINGTON", and are no unit. */
const PLACE_PREFIXES = ["UPPER", "LOWER"];

/** A segment is the words between two commas. */
function splitSegments(words) {
  return words
    .join(" ")
    .split(",")
    .map((text) => text.split(" ").filter(Boolean))
    .filter((segment) => segment.length > 0);
}

/** "N LAS VEGAS" gives "NORTH LAS VEGAS" when that is a postal city. */
function expandCityDirection(segment, state) {
  const directionName = findDirectionName(segment[0]);
  if (!directionName || segment.length === 1) return segment;
  const expandedSegment = segment.with(0, directionName);
  return isKnownCity(expandedSegment, state) ? expandedSegment : segment;
}

/** Counts the words that continue the street line: "SE" in "SE WASHINGTON", or all of "TOWER A". */
function countStreetWords(segment, state) {
  if (findDirectionCode(segment.join("")) || isUnitPhrase(segment)) return segment.length;
  if (isKnownCity(segment, state) || PLACE_PREFIXES.includes(segment[0])) return 0;
  const cityIndex = findKnownCityIndex(segment, state);
  if (cityIndex && isUnitPhrase(segment.slice(0, cityIndex))) return cityIndex;
  // "EAST SIDE" is a place, so only a number or a quadrant is certain.
  const isQuadrant = findDirectionCode(segment[0])?.length === 2;
  return isQuadrant || /\d/.test(segment[0]) ? 1 : 0;
}

function splitWithCommas(words, state) {
  const [streetWords = [], ...segments] = splitSegments(words);
  const placeNames = [];
  for (const [index, typedSegment] of segments.entries()) {
    const segment = expandCityDirection(typedSegment, state);
    // "TOWER" is a unit, except as the last segment before Minnesota.
    const isCity = state && index === segments.length - 1 && isKnownCity(segment, state);
    const followsCity = placeNames.some((placeName) => isKnownCity(placeName, state));
    const placeIndex = isCity || followsCity ? 0 : countStreetWords(segment, state);
    streetWords.push(...segment.slice(0, placeIndex));
    if (placeIndex < segment.length) placeNames.push(segment.slice(placeIndex));
  }
  // Map apps put a neighborhood or a county beside the city.
  const knownCity = state && placeNames.findLast((placeName) => isKnownCity(placeName, state));
  return { streetWords, cityWords: knownCity || placeNames.flat() };
}

function findCityIndex(words, state) {
  const knownCityIndex = findKnownCityIndex(words, state);
  const isKnownCityAfterStreet =
    knownCityIndex !== undefined &&
    (isWholeStreet(words.slice(0, knownCityIndex)) ||
      !words.slice(knownCityIndex).some(findStreetType));
  if (isKnownCityAfterStreet) return knownCityIndex;
  const streetEndIndex = findStreetEndIndex(words);
  if (isUnitPhrase(words.slice(streetEndIndex))) return words.length;
  const cityIndex = words.findIndex((word, index) => index >= streetEndIndex && !isBareUnit(word));
  return cityIndex === -1 ? words.length : cityIndex;
}

function splitWithoutCommas(words, state) {
  const cityIndex = findCityIndex(words, state);
  return { streetWords: words.slice(0, cityIndex), cityWords: words.slice(cityIndex) };
}

/**
 * Takes the city and state off the end of the words that follow a house number.
 * @param {string[]} words Cleaned words, with commas and without the ZIP.
 * @returns {{cityWords: string[], state: string, streetWords: string[]}}
 */
export function parseLocality(words, zip) {
  const { state, remainingWords } = extractState(words, zip);
  const splitCity = remainingWords.includes(",") ? splitWithCommas : splitWithoutCommas;
  return { state, ...splitCity(remainingWords, state || findZip(zip)?.state) };
}
