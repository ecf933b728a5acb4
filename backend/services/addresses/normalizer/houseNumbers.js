import { DIGITS_BY_CARDINAL, LEADING_ZEROS, NUMERIC_ORDINAL } from "./numberWords.js";

/** "418", "80.5" or "53R". */
const SINGLE_NUMBER = String.raw`\d{1,6}(?:\.[27]?5)?[A-Z]{0,2}`;
/** One number, or up to five joined by hyphens: "168-170", "12-14-A". */
const HOUSE_NUMBER = new RegExp(`^${SINGLE_NUMBER}(?:-(?:${SINGLE_NUMBER}|[A-Z])){0,4}$`);
/** Wisconsin's grid numbers, such as "N89W16758". */
const GRID_NUMBER = /^[NSEW]\d{1,5}(?:[NSEW]\d{1,5})?$/;

/** Assessors write "2937--A" for the pair 2937 and 2937A. */
const NUMBER_WITH_TWIN = /^(\d+)--([A-Z])$/;
/** "12-A", which is "12A". */
const HYPHENATED_SUFFIX = /^(\d+)-([A-Z])\b/;
/** "1234-36", which is "1234-1236". */
const ABBREVIATED_RANGE = /^(\d+)(\d\d)-(\d\d)$/;

/** A wider span is a campus or a typing error; only its ends are indexed. */
const MAX_RANGE_SPAN = 30;

function normalizeHouseNumber(word) {
  return (DIGITS_BY_CARDINAL.get(word) ?? word)
    .replace(LEADING_ZEROS, "")
    .replace(NUMBER_WITH_TWIN, "$1-$1$2")
    .replace(HYPHENATED_SUFFIX, "$1$2");
}

/**
 * Reads the house number at the start of `words`.
 * @returns {{houseNumber: string, remainingWords: string[]} | null}
 */
export function extractHouseNumber(words) {
  const [firstWord = "", secondWord = ""] = words;
  if (GRID_NUMBER.test(secondWord) && GRID_NUMBER.test(firstWord + secondWord)) {
    return { houseNumber: firstWord + secondWord, remainingWords: words.slice(2) };
  }
  const houseNumber = normalizeHouseNumber(firstWord);
  const isValid = HOUSE_NUMBER.test(houseNumber) || GRID_NUMBER.test(houseNumber);
  if (!isValid || NUMERIC_ORDINAL.test(houseNumber)) return null;
  return { houseNumber, remainingWords: words.slice(1) };
}

/** "53" for "53R", "53.5" and "53-55": the column that searches start from. */
export function getBaseNumber(houseNumber) {
  return /\d+/.exec(houseNumber)[0];
}

/** "8-12" gives "8", "12" and "10". A single number gives no items. */
export function listRangeNumbers(houseNumber) {
  if (!houseNumber.includes("-")) return [];
  const numbers = houseNumber
    .replace(ABBREVIATED_RANGE, "$1$2-$1$3")
    .split("-")
    .filter((part) => /^\d/.test(part));
  const first = parseInt(numbers[0], 10);
  const last = parseInt(numbers.at(-1), 10);
  // "36-1" is a number with a unit, and "36" alone would be another home.
  if (last < first) return [];
  if (last - first <= MAX_RANGE_SPAN && (last - first) % 2 === 0) {
    for (let number = first + 2; number < last; number += 2) {
      numbers.push(String(number));
    }
  }
  return [...new Set(numbers)];
}
