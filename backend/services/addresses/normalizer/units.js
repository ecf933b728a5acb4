import { findDirectionCode } from "./directions.js";
import {
  DIGITS_BY_CARDINAL,
  DIGITS_BY_ORDINAL,
  LEADING_ZEROS,
  NUMERIC_ORDINAL,
} from "./numberWords.js";

/** A designator only introduces the unit, so "APT 5" equals "# 5". */
const DESIGNATOR_WORDS = ["APARTMENT", "APT", "APPT", "UNIT", "SUITE", "CONDO", "#"];
const DESIGNATOR_WORD = `(?:${DESIGNATOR_WORDS.join("|")})`;
/** These also occur in names, so they count only before a number or a lone letter. */
const AMBIGUOUS_DESIGNATOR = String.raw`(?:NO|NUMBER|FLAT|ROOM|RM|SPACE|SPC|TRAILER|TRLR|TOWNHOUSE) (?=\S*\d|[A-Z]\b)`;
/** "STE" is also Sainte. */
const SUITE_ABBREVIATION = String.raw`STE (?=\S*\d|[A-Z]{1,2}\b)`;
const DESIGNATORS = String.raw`(?:${DESIGNATOR_WORD}(?: NUMBER)?(?: |-|(?=\d))|${AMBIGUOUS_DESIGNATOR}|${SUITE_ABBREVIATION})+`;

/** "PH 1" and "C- 3B". */
const PREFIXED_VALUE = String.raw`[A-Z]{1,3}-? \d{1,4}[A-Z]?(?= |$)`;
/** The second word of "3 B" or "4 EAST". In "4 EAST BOSTON" the direction starts the city. */
const VALUE_SUFFIX = String.raw` [A-Z](?= |$)| (?:NORTH|SOUTH|EAST|WEST)(?= ,|$)`;

/** "APT PH 7 , " before the house number, with the value as its group. */
const LEADING_UNIT = new RegExp(`^${DESIGNATORS}([^ ,]+(?: [^ ,]+(?= ,))?)(?: ,)? (?=\\d)`);
/** A unit after the house number and at least one more word, with the value as its group. */
const INNER_UNIT = new RegExp(
  `(?<=\\S \\S+) ${DESIGNATORS}(${PREFIXED_VALUE}|[^ ,]+(?:${VALUE_SUFFIX})?)`,
  "g",
);
const DANGLING_DESIGNATOR = new RegExp(` ${DESIGNATOR_WORD}(?= ,|$)`, "g");

/** A qualifier is part of the unit, so "BLDG 2" differs from "FL 2". The first spelling is canonical. */
const QUALIFIER_SPELLINGS = [
  ["BASEMENT", "BSMT"],
  ["BLDG", "BUILDING"],
  ["FL", "FLOOR", "FLR"],
  ["FRONT", "FRNT"],
  ["LOWER", "LOWR", "DOWNSTAIRS"],
  ["PH", "PENTHOUSE"],
  ["UPPER", "UPPR", "UPSTAIRS"],
  ..."ADU CARRIAGE COTTAGE GARAGE GUEST LEFT LOT REAR RIGHT TOWER".split(" ").map((word) => [word]),
];
const QUALIFIERS_BY_SPELLING = new Map(
  QUALIFIER_SPELLINGS.flatMap((spellings) => spellings.map((word) => [word, spellings[0]])),
);

/** "4B", "C" or a penthouse letter such as "PHA". */
const UNIT_VALUE = /\d|^(?:PH)?[A-Z]$/;
/** Numbered things in an address that are not a home. */
const NON_UNIT_WORDS = ["BOX", "WARD", "DISTRICT", "BOARD"];
/** Words that may accompany a qualifier, as in "GROUND FLOOR" and "GUEST HOUSE". */
const QUALIFIER_COMPANIONS = ["GROUND", "TOP", "MAIN", "HOUSE", "LEVEL", "SIDE"];

const SEPARATORS = /[^\p{L}\p{N}.]+/gu;
const HYPHEN_NOT_BETWEEN_DIGITS = /(?<!\d)-|-(?!\d)/g;

export function isUnitDesignator(word) {
  return DESIGNATOR_WORDS.includes(word);
}

export function isUnitDesignatorPrefix(prefix) {
  return DESIGNATOR_WORDS.some((word) => word.startsWith(prefix));
}

/**
 * Takes the units that a designator introduces ("APT 5", "# 5") out of cleaned text.
 * @returns {{unitWords: string[], remainingText: string}}
 */
export function extractUnit(cleanText) {
  const leadingValue = LEADING_UNIT.exec(cleanText)?.[1];
  const text = cleanText.replace(LEADING_UNIT, "");
  const innerValues = [...text.matchAll(INNER_UNIT)].map(([, value]) => value);
  // Autofill can repeat the unit in both address lines.
  const values = new Set([leadingValue, ...innerValues].filter(Boolean));
  return {
    unitWords: [...values].flatMap((value) => value.split(" ")),
    remainingText: text.replace(INNER_UNIT, " ,").replace(DANGLING_DESIGNATOR, ""),
  };
}

/** Whether a word after the street, with no designator before it, belongs to a unit. */
export function isBareUnit(word) {
  return UNIT_VALUE.test(word) || QUALIFIERS_BY_SPELLING.has(word);
}

/** Whether the words between two commas name a unit, as "SECOND FLOOR" and "VILLA 12" do. */
export function isUnitPhrase(words) {
  if (words.length === 0 || words.some((word) => NON_UNIT_WORDS.includes(word))) return false;
  const isCompanion = (word) => QUALIFIER_COMPANIONS.includes(word) || DIGITS_BY_ORDINAL.has(word);
  const hasOnlyUnitWords = words.every((word) => isBareUnit(word) || isCompanion(word));
  return UNIT_VALUE.test(words.at(-1)) || (hasOnlyUnitWords && words.some(isBareUnit));
}

function normalizeUnitWord(word) {
  const spelledForms = [QUALIFIERS_BY_SPELLING, DIGITS_BY_CARDINAL, DIGITS_BY_ORDINAL];
  const canonicalWord = spelledForms.find((forms) => forms.has(word))?.get(word);
  return canonicalWord ?? findDirectionCode(word) ?? word.replace(NUMERIC_ORDINAL, "$1");
}

/** "2ND FLOOR" gives "FL", "2", as "FLOOR 2" does. */
function normalizeUnitWords(words) {
  const normalizedWords = words.map(normalizeUnitWord);
  const isOrdinal = (word) => NUMERIC_ORDINAL.test(word) || DIGITS_BY_ORDINAL.has(word);
  const index = words.findIndex(isOrdinal);
  if (index === -1 || normalizedWords[index + 1] !== "FL") return normalizedWords;
  return normalizedWords.toSpliced(index, 2, "FL", normalizedWords[index]);
}

/**
 * "C-304" and "C 304" become "C304". A separator between digits stays, as a
 * hyphen, because units "26/1" and "261" are different homes.
 */
export function normalizeUnit(words) {
  return normalizeUnitWords(words.join(" ").split(SEPARATORS))
    .join("-")
    .replace(HYPHEN_NOT_BETWEEN_DIGITS, "")
    .replace(LEADING_ZEROS, "");
}
