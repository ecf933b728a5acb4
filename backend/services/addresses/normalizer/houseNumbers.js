const SINGLE_NUMBER = String.raw`\d{1,6}(?:\.5)?[A-Z]{0,2}`;
const HOUSE_NUMBER = new RegExp(`^${SINGLE_NUMBER}(?:-(?:${SINGLE_NUMBER}|[A-Z])){0,4}$`);

/** Wisconsin's grid numbers, such as "N89W16758". */
const GRID_NUMBER = /^[NSEW]\d{1,5}(?:[NSEW]\d{1,5})?$/;
const ORDINAL = /^\d+(ST|ND|RD|TH)$/;
const NUMBER_WORDS = "ONE TWO THREE FOUR FIVE SIX SEVEN EIGHT NINE TEN".split(" ");

/** A wider span is a campus or a typing error; only its ends are indexed. */
const MAX_RANGE_SPAN = 30;

function normalizeHouseNumber(word) {
  if (NUMBER_WORDS.includes(word)) {
    return String(NUMBER_WORDS.indexOf(word) + 1);
  }
  return (
    word
      .replace(/^0+(?=\d)/, "")
      // Assessors write "2937--A" for the pair 2937 and 2937A.
      .replace(/^(\d+)--([A-Z])$/, "$1-$1$2")
      .replace(/^(\d+)-([A-Z])\b/, "$1$2")
  );
}

/**
 * Reads the house number at the start of `words`.
 * @returns {{houseNumber: string, remainingWords: string[]} | null}
 */
export function extractHouseNumber(words) {
  const [firstWord = "", secondWord = ""] = words;
  if (/^[NSEW]\d/.test(secondWord) && GRID_NUMBER.test(firstWord + secondWord)) {
    return {
      houseNumber: firstWord + secondWord,
      remainingWords: words.slice(2),
    };
  }
  const houseNumber = normalizeHouseNumber(firstWord);
  const isValid = HOUSE_NUMBER.test(houseNumber) || GRID_NUMBER.test(houseNumber);
  if (!isValid || ORDINAL.test(houseNumber)) return null;
  return { houseNumber, remainingWords: words.slice(1) };
}

/** "53" for "53R", "53.5" and "53-55": the column that searches start from. */
export function getBaseNumber(houseNumber) {
  return /\d+/.exec(houseNumber)[0];
}

/** "1234-36" abbreviates "1234-1236". */
function expandRangeEnd(houseNumber) {
  return houseNumber.replace(/^(\d+)(\d\d)-(\d\d)$/, "$1$2-$1$3");
}

/** "8-12" gives "8", "12" and "10". A single number gives no items. */
export function listRangeNumbers(houseNumber) {
  if (!houseNumber.includes("-")) return [];
  const numbers = expandRangeEnd(houseNumber)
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
