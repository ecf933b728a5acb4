import { findStreetType } from "./streetTypes.js";
import { findDirectionCode, normalizeStreetName } from "./streetWords.js";
import { isBareUnit } from "./units.js";

const DETACHED_NUMBER_SUFFIX = /^([A-D]|R|REAR)$/;
const ROUTE_TYPE_CODES = ["HWY", "RTE"];
const ROUTE_PREFIXES = ["COUNTY", "STATE", "FARM", "RANCH"];

/** Joins "N W" and "NORTH WEST" at the end of `words` into one word. */
function joinTrailingQuadrant(words) {
  const [first, second] = words.slice(-2).map(findDirectionCode);
  const isQuadrant = words.length > 2 && findDirectionCode(first + second);
  return isQuadrant ? [...words.slice(0, -2), first + second] : words;
}

/** In "HIGHWAY 9" and "COUNTY ROAD 12" the number names the street. */
function isNumberedRoute(words, typeIndex) {
  const typeCode = findStreetType(words[typeIndex]).code;
  const isRoute =
    ROUTE_TYPE_CODES.includes(typeCode) || ROUTE_PREFIXES.includes(words[typeIndex - 1]);
  const hasOwnName =
    typeIndex > 0 &&
    !findDirectionCode(words[typeIndex - 1]) &&
    ![...ROUTE_PREFIXES, "US", "OLD"].includes(words[typeIndex - 1]);
  return isRoute && !hasOwnName && /^\d/.test(words[typeIndex + 1] ?? "");
}

/** The first word is never the type: it is the name in "PARK" and "ST PAUL". */
function findTypeIndex(words) {
  // "LA" abbreviates Lane, except as the article in "VIA DE LA VALLE".
  const typeIndex = words.findLastIndex(
    (word, index) => findStreetType(word) && !(word === "LA" && words[index - 1] === "DE"),
  );
  return typeIndex > 0 && !isNumberedRoute(words, typeIndex) ? typeIndex : -1;
}

/** The index of the first word after the street's name, type and direction. */
export function findStreetEndIndex(words) {
  const typeIndex = findTypeIndex(words);
  if (typeIndex === -1) {
    const hasBareUnit =
      words.length > 1 &&
      /^\d+[A-Z]?$/.test(words.at(-1)) &&
      /^[A-Z']{3,}$/.test(words.at(-2)) &&
      !findStreetType(words.at(-2)) &&
      !findDirectionCode(words.at(-2));
    return hasBareUnit ? words.length - 1 : words.length;
  }
  const [first, second] = words.slice(typeIndex + 1).map(findDirectionCode);
  if (!first) return typeIndex + 1;
  return findDirectionCode(first + second) ? typeIndex + 3 : typeIndex + 2;
}

/** Whether `words` hold a whole street, so that what follows is a locality. */
export function isWholeStreet(words) {
  const trailingWords = words.slice(findStreetEndIndex(words));
  return findTypeIndex(words) !== -1 && trailingWords.every(isBareUnit);
}

/**
 * Splits the words between the house number and the unit. One word always
 * remains as the name, so "W ST NE" is W Street and "N CAPITOL" has a direction.
 */
export function parseStreet(streetWords) {
  const words = [...joinTrailingQuadrant(streetWords)];
  const takeFirst = (test) => (words.length > 1 && test(words[0]) ? words.shift() : "");
  const takeLast = (test) => (words.length > 1 && test(words.at(-1)) ? words.pop() : "");

  // In "AVENUE N" the letter is the name.
  const isLetteredAvenue = words.length === 2 && /^AVE(NUE)?$/.test(words[0]);
  const postdirectionWord = isLetteredAvenue ? "" : takeLast(findDirectionCode);
  const typeWord = takeLast(findStreetType);
  const numberSuffix = takeFirst((word) => DETACHED_NUMBER_SUFFIX.test(word));
  const predirectionWord = takeFirst(findDirectionCode);
  const nameWords = words.join(" ").replace(/^(\d+) (ST|ND|RD|TH)$/, "$1");

  return {
    numberSuffix: numberSuffix.slice(0, 1),
    predirection: findDirectionCode(predirectionWord) ?? "",
    streetName: normalizeStreetName(nameWords.split(" ")),
    streetType: findStreetType(typeWord)?.code ?? "",
    postdirection: findDirectionCode(postdirectionWord) ?? "",
    nameWords: nameWords.split(" "),
    predirectionWord,
  };
}
