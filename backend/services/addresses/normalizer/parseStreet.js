import { findDirectionCode, findQuadrantCode } from "./directions.js";
import { isNameEnding } from "./nameEndings.js";
import { findStreetType } from "./streetTypes.js";
import { normalizeStreetName } from "./streetWords.js";
import { isBareUnit } from "./units.js";

/** The "A" of "12 A OAK ST". R stands for rear. */
const DETACHED_NUMBER_SUFFIX = /^(?:[A-D]|R|REAR)$/;
/** "21 ST" before a street type is the ordinal 21st. */
const DETACHED_ORDINAL = /^(\d+) (?:ST|ND|RD|TH)$/;
/** "12" or "A1A"; Wisconsin letters its county roads "K" and "KK". */
const ROUTE_NUMBER = /\d|^([A-Z])\1?$/;
const NUMBERED_UNIT = /^\d+[A-Z]?$/;
const NAME_WORD = /^[A-Z']{3,}$/;

const ROUTE_TYPE_CODES = ["HWY", "RTE"];
const ROUTE_PREFIXES = ["COUNTY", "CO", "CTY", "STATE", "FARM", "RANCH"];
const NAME_PREFIXES = ["OLD", "AVENIDA", "CALLE", "CAMINO", "PASEO", "RUE", "VIA"];
const OLD_DIRECTION_ABBREVIATIONS = new Map([
  ["NO", "N"],
  ["SO", "S"],
]);

/** Whether `word` cannot be a street name by itself, so that the next word belongs to the name. */
export function isNamePrefix(word) {
  return NAME_PREFIXES.includes(word) || findDirectionCode(word) !== undefined;
}

/** In "HIGHWAY 9" and "COUNTY ROAD 12" the number names the street. */
function isNumberedRoute(words, typeIndex) {
  const [previousWord, nextWord = ""] = [words[typeIndex - 1], words[typeIndex + 1]];
  if (ROUTE_PREFIXES.includes(previousWord)) return ROUTE_NUMBER.test(nextWord);
  const isRouteType = ROUTE_TYPE_CODES.includes(findStreetType(words[typeIndex]).code);
  const hasOwnName = previousWord !== "US" && !isNamePrefix(previousWord);
  return isRouteType && !hasOwnName && /^\d/.test(nextWord);
}

/** The first word is never the type: it is the name in "PARK" and "ST PAUL". */
function findTypeIndex(words) {
  // "LA" abbreviates Lane, except as the article in "VIA DE LA VALLE".
  const typeIndex = words.findLastIndex(
    (word, index) => findStreetType(word) && !(word === "LA" && words[index - 1] === "DE"),
  );
  return typeIndex > 0 && !isNumberedRoute(words, typeIndex) ? typeIndex : -1;
}

/** "BROADWAY 4B" ends in a unit; "HIGHWAY 9" and "CALLE 1" do not. */
function endsInBareUnit(words) {
  const [name = "", lastWord = ""] = words.slice(-2);
  const isWholeName = NAME_WORD.test(name) && !findStreetType(name) && !isNamePrefix(name);
  return isWholeName && NUMBERED_UNIT.test(lastWord);
}

/** The index of the first word after the street's name, type and direction. */
export function findStreetEndIndex(words) {
  const typeIndex = findTypeIndex(words);
  if (typeIndex === -1) return endsInBareUnit(words) ? words.length - 1 : words.length;
  const [firstWord = "", secondWord] = words.slice(typeIndex + 1);
  if (findQuadrantCode(firstWord, secondWord)) return typeIndex + 3;
  // "DEER RUN HOLLOW" is a street, not Deer Run in the town of Hollow.
  const isNameEnd = isNameEnding(firstWord) && (!secondWord || isBareUnit(secondWord));
  return findDirectionCode(firstWord) || isNameEnd ? typeIndex + 2 : typeIndex + 1;
}

/** Whether `words` hold a whole street, so that what follows is a locality. */
export function isWholeStreet(words) {
  const trailingWords = words.slice(findStreetEndIndex(words));
  return findTypeIndex(words) !== -1 && trailingWords.every(isBareUnit);
}

/** Joins "N W" and "NORTH WEST" at the end of `words` into one word. */
function joinTrailingQuadrant(words) {
  const quadrant = words.length > 2 && findQuadrantCode(...words.slice(-2));
  return quadrant ? [...words.slice(0, -2), quadrant] : words;
}

/** Joins the start of "S E OAK" and "SOUTH EAST 9TH". "N EAST RIVER" is north East River. */
function joinLeadingQuadrant(words) {
  const [firstWord, secondWord, ...nameWords] = words;
  const quadrant = nameWords.length > 0 && findQuadrantCode(firstWord, secondWord);
  const isCertain = quadrant && (secondWord.length === 1 || /^\d/.test(nameWords[0]));
  return isCertain ? [quadrant, ...nameWords] : words;
}

/** @returns {{predirectionWord: string, nameWords: string[]}} */
function extractPredirection(words) {
  const [firstWord = "", ...otherWords] = joinLeadingQuadrant(words);
  const predirectionWord = OLD_DIRECTION_ABBREVIATIONS.get(firstWord) ?? firstWord;
  return otherWords.length > 0 && findDirectionCode(predirectionWord)
    ? { predirectionWord, nameWords: otherWords }
    : { predirectionWord: "", nameWords: words };
}

/**
 * Splits the words between the house number and the unit. One word always
 * remains as the name, so "W ST NE" is W Street and "N CAPITOL" has a direction.
 */
export function parseStreet(streetWords) {
  const words = [...joinTrailingQuadrant(streetWords)];
  const takeLast = (test) => (words.length > 1 && test(words.at(-1)) ? words.pop() : "");

  // In "AVENUE N" the letter is the name.
  const isLetteredAvenue = words.length === 2 && findStreetType(words[0])?.code === "AVE";
  const postdirectionWord = isLetteredAvenue ? "" : takeLast(findDirectionCode);
  const typeWord = takeLast(findStreetType);
  const hasNumberSuffix = words.length > 1 && DETACHED_NUMBER_SUFFIX.test(words[0]);
  const numberSuffix = hasNumberSuffix ? words.shift().slice(0, 1) : "";
  const { predirectionWord, nameWords: typedNameWords } = extractPredirection(words);
  const nameWords = typedNameWords.join(" ").replace(DETACHED_ORDINAL, "$1").split(" ");

  return {
    numberSuffix,
    predirection: findDirectionCode(predirectionWord) ?? "",
    streetName: normalizeStreetName(nameWords),
    streetType: findStreetType(typeWord)?.code ?? "",
    postdirection: findDirectionCode(postdirectionWord) ?? "",
    nameWords,
    predirectionWord,
  };
}
