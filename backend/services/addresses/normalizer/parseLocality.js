import { findCityZips, findStateCode, findZip, isCityName } from "../zipTable.js";
import { findStreetEndIndex, isWholeStreet } from "./parseStreet.js";
import { findStreetType } from "./streetTypes.js";
import { findDirectionCode, normalizeCity } from "./streetWords.js";
import { isBareUnit } from "./units.js";

const MAX_CITY_WORD_COUNT = 4;
const MAX_STATE_WORD_COUNT = 3;

const removeCommas = (words) => words.filter((word) => word !== ",");
const hasStreetType = (words) => words.slice(1).some(findStreetType);

function trimTrailingCommas(words) {
  return words.slice(0, words.findLastIndex((word) => word !== ",") + 1);
}

/** Start indexes of the suffixes of `words`, longest first; none spans a comma or is whole. */
function listSuffixIndexes(words, maxWordCount) {
  const firstIndex = Math.max(1, words.length - maxWordCount, words.lastIndexOf(",") + 1);
  return [...words.keys()].slice(firstIndex);
}

function isKnownCity(cityWords, state) {
  const city = normalizeCity(cityWords);
  return state ? findCityZips(city, state).length > 0 : isCityName(city);
}

/** The index at which a postal city starts that ends `words`, or undefined. */
function findKnownCityIndex(words, state) {
  return listSuffixIndexes(words, MAX_CITY_WORD_COUNT).find((index) => {
    const isStreetType = index === words.length - 1 && findStreetType(words[index]);
    const isStreetName = index === 1 && findDirectionCode(words[0]);
    return !isStreetType && !isStreetName && isKnownCity(words.slice(index), state);
  });
}

/**
 * "CT", "NE" and "WASHINGTON" are also a street type, a direction and a city,
 * so they count as a state only with a city or ZIP of that state beside them.
 */
function isStateReading(precedingWords, [word], state, zip) {
  const followsStreet = precedingWords.includes(",") || hasStreetType(precedingWords);
  const followsCity = findKnownCityIndex(trimTrailingCommas(precedingWords), state) !== undefined;
  const agreesWithZip = findZip(zip)?.state === state;
  if (findStreetType(word) || findDirectionCode(word)) {
    return followsStreet && (followsCity || agreesWithZip);
  }
  return followsCity || (followsStreet && (agreesWithZip || word === state));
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

/** Skips a direction or unit that was typed after a comma: "PLACE, SE, WASHINGTON". */
function findCityIndexAfterComma(words, state) {
  const commaIndex = words.indexOf(",");
  const knownCityIndex = findKnownCityIndex(words, state);
  const isStreetPart = (word, index) => {
    const direction = findDirectionCode(word);
    const endsSegment = (words[index + 1] ?? ",") === ",";
    return (
      word === "," || isBareUnit(word) || direction?.length === 2 || (direction && endsSegment)
    );
  };
  return words.findIndex(
    (word, index) => index === knownCityIndex || (index > commaIndex && !isStreetPart(word, index)),
  );
}

function findCityIndexWithoutComma(words, state) {
  const knownCityIndex = findKnownCityIndex(words, state);
  const isKnownCityAfterStreet =
    knownCityIndex !== undefined &&
    (isWholeStreet(words.slice(0, knownCityIndex)) ||
      !words.slice(knownCityIndex).some(findStreetType));
  if (isKnownCityAfterStreet) return knownCityIndex;
  const streetEndIndex = findStreetEndIndex(words);
  return words.findIndex((word, index) => index >= streetEndIndex && !isBareUnit(word));
}

/** Drops a neighborhood or county that map apps put beside the city. */
function chooseCityWords(localityWords, state) {
  const segments = localityWords
    .join(" ")
    .split(" , ")
    .map((segment) => segment.split(" "));
  const knownSegment = state && segments.findLast((segment) => isKnownCity(segment, state));
  return removeCommas(knownSegment || localityWords);
}

/**
 * Takes the city and state off the end of the words that follow a house number.
 * @param {string[]} words Cleaned words, with commas and without the ZIP.
 * @returns {{cityWords: string[], state: string, streetWords: string[]}}
 */
export function parseLocality(words, zip) {
  const { state, remainingWords } = extractState(trimTrailingCommas(words), zip);
  const impliedState = state || findZip(zip)?.state;
  const cityIndex = remainingWords.includes(",")
    ? findCityIndexAfterComma(remainingWords, impliedState)
    : findCityIndexWithoutComma(remainingWords, impliedState);
  if (cityIndex === -1) return { cityWords: [], state, streetWords: removeCommas(remainingWords) };
  return {
    cityWords: chooseCityWords(remainingWords.slice(cityIndex), impliedState),
    state,
    streetWords: removeCommas(remainingWords.slice(0, cityIndex)),
  };
}
