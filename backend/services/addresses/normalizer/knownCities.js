import { findCityZips, isCityName } from "../zipTable.js";
import { isNamePrefix } from "./parseStreet.js";
import { findStreetType } from "./streetTypes.js";
import { normalizeCity } from "./streetWords.js";

const MAX_CITY_WORD_COUNT = 4;

/** Start indexes of the suffixes of `words`, longest first; none spans a comma or is whole. */
export function listSuffixIndexes(words, maxWordCount) {
  const firstIndex = Math.max(1, words.length - maxWordCount, words.lastIndexOf(",") + 1);
  return [...words.keys()].slice(firstIndex);
}

/** Whether `cityWords` name a postal city of `state`, or of any state when it is undefined. */
export function isKnownCity(cityWords, state) {
  const city = normalizeCity(cityWords);
  return state ? findCityZips(city, state).length > 0 : isCityName(city);
}

/** The index at which a postal city starts that ends `words`, or undefined. */
export function findKnownCityIndex(words, state) {
  return listSuffixIndexes(words, MAX_CITY_WORD_COUNT).find((index) => {
    const isStreetType = index === words.length - 1 && findStreetType(words[index]);
    const isStreetName = index === 1 && isNamePrefix(words[0]);
    return !isStreetType && !isStreetName && isKnownCity(words.slice(index), state);
  });
}
