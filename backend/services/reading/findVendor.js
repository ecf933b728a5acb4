import { findKnownName } from "./ocrText.js";
import { STORE_CHAINS } from "./storeChains.js";

const HEADER_LINE_COUNT = 8;
const MAX_NAME_LENGTH = 60;
// The header ends at the customer's name or the first price.
const HEADER_END_PATTERN =
  /\b(bill(ed)?|sold|ship) to\b|\b(customer|client) ?:|prepared for|\d\.\d\d$/i;
const BUSINESS_WORD_PATTERN =
  /\b(llc|inc|ltd|company|sons?|bros|hardware|lumber|supply|plumbing|heating|cooling|hvac|electric(al)?|roofing|construction|services|appliances?|paint(ing)?|landscaping|pest|garden|nursery|market)\b/i;
const GREETING_PATTERN =
  /^(welcome to|thank(s| you) for (shopping|choosing)( at| with)?|from:?) +/i;
const TRAILING_PHONE_PATTERN = /\(?\d{3}\W{1,2}\d{3}\W\w{3,4}$/;
const DOCUMENT_TITLE_PATTERN =
  /\b(sales |service |tax )?(invoice|receipt|estimate|ticket|work order|statement)\b.*$/i;
const STORE_NUMBER_PATTERN = /(store )?(# ?\d+|\b\d{4,}$).*/i;
const LEADING_PUNCTUATION_PATTERN = /^[^\p{L}\d]+/u;
const TRAILING_PUNCTUATION_PATTERN = /[^\p{L}\d.]+$/u;
// A wide gap, which OCR can read as tildes. A name in large type has gaps of up to three spaces.
const COLUMN_GAP_PATTERN = / {4,}| ~+ /;
const WORD_PATTERN = /\p{L}[\p{L}'’]*/gu;
const VOWEL_PATTERN = /[AEIOUY]/;
const CAPITALIZED_WORD_PATTERN = /\p{Lu}\p{Ll}{3}/u;
const NAME_CHARACTERS_PATTERN = /^[\p{L}\d &'’.,+/-]+$/u;

// The other lines of a receipt's header.
const OTHER_FIELD_PATTERNS = [
  /^\d+ /, // street address
  /, ?(?!co\b)[a-z]{2}\.?$/i, // city and state, but not "Smith, Co."
  /\d{3}\W{1,2}\d{4}|\d{5}/, // phone number or ZIP
  /\d[.,/:]\d\d/, // amount, date or time
  /www\b|\.com|@/i,
  /\b(thank|welcome|survey|feedback|chance|date|order|cashier|server|table|copy|total|tel|phone|page|paid|guests?|issued)\b|due\b|^store\b/i,
];

/** Returns the store's or contractor's name, or null. */
export function findVendor(lines) {
  const topLines = lines.slice(0, HEADER_LINE_COUNT);
  const endIndex = topLines.findIndex((line) => HEADER_END_PATTERN.test(line));
  const header = endIndex > 0 ? topLines.slice(0, endIndex) : topLines;
  const names = header
    .flatMap((line) => line.split(COLUMN_GAP_PATTERN))
    .map(cleanName)
    .filter(isName);

  // A contractor's invoice may name the chain that supplied a part, so the header comes first.
  return (
    findKnownName(header, STORE_CHAINS) ??
    names.find((name) => BUSINESS_WORD_PATTERN.test(name) && name.includes(" ")) ??
    findKnownName(lines, STORE_CHAINS) ??
    names[0] ??
    null
  );
}

function cleanName(text) {
  const name = text
    .replace(/ +/g, " ")
    .replace(LEADING_PUNCTUATION_PATTERN, "")
    .replace(GREETING_PATTERN, "")
    .replace(TRAILING_PHONE_PATTERN, "")
    .replace(DOCUMENT_TITLE_PATTERN, "")
    .replace(STORE_NUMBER_PATTERN, "")
    .replace(TRAILING_PUNCTUATION_PATTERN, "");
  return name === name.toUpperCase() ? toTitleCase(name) : name;
}

function toTitleCase(name) {
  return name.replace(WORD_PATTERN, (word) => {
    const isAbbreviation = word === "HVAC" || !VOWEL_PATTERN.test(word);
    return isAbbreviation ? word : word[0] + word.slice(1).toLowerCase();
  });
}

function isName(text) {
  return (
    text.length <= MAX_NAME_LENGTH &&
    CAPITALIZED_WORD_PATTERN.test(text) &&
    NAME_CHARACTERS_PATTERN.test(text) &&
    !OTHER_FIELD_PATTERNS.some((pattern) => pattern.test(text))
  );
}
