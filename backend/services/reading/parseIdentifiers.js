const MIN_LENGTH = 4;
const MAX_LENGTH = 40;

const UNIT = String.raw`(?:V|VAC|VOLTS?|HZ|W|KW|A|AMPS?|PSIG?|BTUH?|GAL|LBS?|OZ)\b`;
// Other values of a plate: a rating ("120V"), a date ("04/2015") or a refrigerant ("R-410A").
const OTHER_VALUE_PATTERN = new RegExp(
  String.raw`^[\d.,/-]+${UNIT}|^\d\d?/(\d\d?/)?\d+$|^R-?\d{2,3}A?$`,
);

// A word with a digit in it.
const MAIN_GROUP = String.raw`(?=[A-Z./-]*\d)[A-Z\d][A-Z\d./*-]*`;
// Some makers print the number in groups, as in "GCV 40 300" or "WD 1234567".
const LEADING_GROUP = String.raw`[A-Z]{1,4} (?=\d)`;
// After eight characters only a three-digit series follows; a longer word is the next column.
const TRAILING_GROUP = String.raw`(?:(?<!\S{8}) [A-Z\d-]{0,6}\d| \d{3})(?![\w./]| ${UNIT})`;
const IDENTIFIER_PATTERN = new RegExp(
  String.raw`\b(?:${LEADING_GROUP})?${MAIN_GROUP}(?:${TRAILING_GROUP})*`,
  "g",
);

const LEADING_PUNCTUATION_PATTERN = /^[^a-z\d]+/i;
const TRAILING_PUNCTUATION_PATTERN = /[./-]+$/;
// A symbol between two characters is a misread one, as in "12BHP284C9%45".
const MISREAD_REST_PATTERN = /^[%$&@!?[\]][A-Z\d]/;
const LETTER_O_BESIDE_DIGIT_PATTERN = /(?<=\d)O+|O+(?=\d)/g;
const LETTER_I_BETWEEN_DIGITS_PATTERN = /(?<=\d)I(?=\d)/g;

// Makers avoid the letters O and I next to digits, and OCR confuses them with 0 and 1.
function repairLookalikes(identifier) {
  return identifier
    .replace(LETTER_O_BESIDE_DIGIT_PATTERN, (letters) => "0".repeat(letters.length))
    .replace(LETTER_I_BETWEEN_DIGITS_PATTERN, "1");
}

function isPlausibleIdentifier(value) {
  const hasPlausibleLength = value.length >= MIN_LENGTH && value.length <= MAX_LENGTH;
  return hasPlausibleLength && !OTHER_VALUE_PATTERN.test(value);
}

/**
 * Lists the model and serial numbers in `text`, left to right.
 *
 * @returns {{index: number, value: string | null}[]} `value` is null when a character is illegible.
 */
export function listIdentifiers(text) {
  const upperCaseText = text.toUpperCase();
  return [...upperCaseText.matchAll(IDENTIFIER_PATTERN)].flatMap(({ 0: word, index }) => {
    const value = repairLookalikes(word.replace(TRAILING_PUNCTUATION_PATTERN, ""));
    if (!isPlausibleIdentifier(value)) return [];
    const isCutOff = MISREAD_REST_PATTERN.test(upperCaseText.slice(index + word.length));
    return [{ index, value: isCutOff ? null : value }];
  });
}

/** Returns the identifier with which `text` starts, or null. */
export function parseIdentifier(text) {
  const [first] = listIdentifiers(text.replace(LEADING_PUNCTUATION_PATTERN, ""));
  return first?.index === 0 ? first.value : null;
}
