import { findStateCode, findZip } from "../zipTable.js";
import { findDirectionCode } from "./directions.js";
import { findKnownCityIndex, listSuffixIndexes } from "./knownCities.js";
import { findStreetType } from "./streetTypes.js";

const MAX_STATE_WORD_COUNT = 3;

function trimTrailingCommas(words) {
  return words.slice(0, words.findLastIndex((word) => word !== ",") + 1);
}

/**
 * "CT", "NE" and "WASHINGTON" are also a street type, a direction and a city,
 * so they count as a state only with a city or ZIP of that state beside them.
 */
function isStateReading(precedingWords, [word], state, zip) {
  const followsStreet =
    precedingWords.includes(",") || precedingWords.slice(1).some(findStreetType);
  const followsCity = findKnownCityIndex(trimTrailingCommas(precedingWords), state) !== undefined;
  const agreesWithZip = findZip(zip)?.state === state;
  if (findStreetType(word) || findDirectionCode(word)) {
    return followsStreet && (followsCity || agreesWithZip);
  }
  return followsCity || (followsStreet && (agreesWithZip || word === state));
}

/**
 * Takes the state off the end of the words that follow a house number.
 * @returns {{state: string, remainingWords: string[]}} `state` is "" when there is none.
 */
export function extractState(allWords, zip) {
  const words = trimTrailingCommas(allWords);
  for (const index of listSuffixIndexes(words, MAX_STATE_WORD_COUNT)) {
    const [precedingWords, stateWords] = [words.slice(0, index), words.slice(index)];
    const state = findStateCode(stateWords.join(" "));
    if (state && isStateReading(precedingWords, stateWords, state, zip)) {
      return { state, remainingWords: trimTrailingCommas(precedingWords) };
    }
  }
  return { state: "", remainingWords: words };
}
