import { findCityZips, findStateCode, findZip, isCityName } from "../zipTable.js";
import { findStreetEndIndex, isWholeStreet } from "./parseStreet.js";
import { findStreetType } from "./streetTypes.js";
import { findDirectionCode, normalizeCity } from "./streetWords.js";
import { isBareUnit } from "./units.js";

const MAX_CITY_WORD_COUNT = 4;
const MAX_STATE_WORD_COUNT = 3;

const removeCommas = (words) => words.filter((word) => word !== ",");

function trimTrailingCommas(words) {
  return words.slice(0, words.findLastIndex((word) => word !== ",") + 1);
}

/** Start indexes of the suffixes of `words`, longest first, never index 0. */
function listSuffixIndexes(words, maxWordCount) {
  const firstIndex = Math.max(1, words.length - maxWordCount, words.lastIndexOf(",") + 1);
  return [...words.keys()].slice(firstIndex);
}

function findKnownCityIndex(words, state) {
  return listSuffixIndexes(words, MAX_CITY_WORD_COUNT).find((index) => {
    const cityWords = words.slice(index);
    if (cityWords.length === 1 && findStreetType(cityWords[0])) return false;
    const city = normalizeCity(cityWords);
    return state ? findCityZips(city, state).length > 0 : isCityName(city);
  });
}

/**
 * "CT", "NE" and "WASHINGTON" are also a street type, a direction and a city,
 * so they count as a state only with a city or ZIP of that state beside them.
 */
function isStateReading(precedingWords, stateWords, state, zip) {
  const hasKnownCity = findKnownCityIndex(trimTrailingCommas(precedingWords), state) !== undefined;
  const isConfirmed = hasKnownCity || findZip(zip)?.state === state;
  const [word] = stateWords;
  if (findStreetType(word) || findDirectionCode(word)) {
    const followsStreet =
      precedingWords.includes(",") || precedingWords.slice(1).some(findStreetType);
    return isConfirmed && followsStreet;
  }
  return isConfirmed || word === state;
}

function extractState(words, zip) {
  for (const index of listSuffixIndexes(words, MAX_STATE_WORD_COUNT)) {
    const [precedingWords, stateWords] = [words.slice(0, index), words.slice(index)];
    const state = findStateCode(stateWords.join(" "));
    if (state && isStateReading(precedingWords, stateWords, state, zip)) {
      return { state, remainingWords: trimTrailingCommas(precedingWords) };
    }
  }
  return { state: "", remainingWords: words };
}

/** Skips a quadrant or unit that was typed after a comma: "PLACE, SE, WASHINGTON". */
function findCityIndexAfterComma(words) {
  const isStreetPart = (word, index) =>
    word === "," ||
    isBareUnit(word) ||
    (findDirectionCode(word) && (word.length === 2 || (words[index + 1] ?? ",") === ","));
  const commaIndex = words.indexOf(",");
  return words.findIndex((word, index) => index > commaIndex && !isStreetPart(word, index));
}

function findCityIndexWithoutComma(words, state) {
  const knownCityIndex = findKnownCityIndex(words, state);
  if (knownCityIndex !== undefined) {
    const streetWords = words.slice(0, knownCityIndex);
    const hasStreetType = words.slice(1).some(findStreetType);
    if (isWholeStreet(streetWords) || !hasStreetType) return knownCityIndex;
  }
  const streetEndIndex = findStreetEndIndex(words);
  return words.findIndex((word, index) => index >= streetEndIndex && !isBareUnit(word));
}

/**
 * Takes the city and state off the end of the words that follow a house number.
 * @param {string[]} words Cleaned words, with commas and without the ZIP.
 * @returns {{cityWords: string[], state: string, streetWords: string[]}}
 */
export function parseLocality(words, zip) {
  const { state, remainingWords } = extractState(trimTrailingCommas(words), zip);
  const cityIndex = remainingWords.includes(",")
    ? findCityIndexAfterComma(remainingWords)
    : findCityIndexWithoutComma(remainingWords, state || findZip(zip)?.state);
  if (cityIndex === -1) {
    return { cityWords: [], state, streetWords: removeCommas(remainingWords) };
  }
  return {
    cityWords: removeCommas(remainingWords.slice(cityIndex)),
    state,
    streetWords: removeCommas(remainingWords.slice(0, cityIndex)),
  };
}
