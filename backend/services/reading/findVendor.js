import { findKnownName } from "./ocrText.js";

// A chain's logo is rarely legible, so its slogan and web address also identify it.
const STORE_CHAINS = [
  { name: "The Home Depot", pattern: /home ?depot|how doers|more saving\W+more doing/i },
  { name: "Lowe's", pattern: /\blowe['’]?s\b|mylowe/i },
  { name: "Menards", pattern: /\bmenard['’]?s\b/i },
  { name: "Ace Hardware", pattern: /\bace ?(hardware|rewards)/i },
  { name: "True Value", pattern: /\btrue ?value/i },
  { name: "Harbor Freight", pattern: /harbor ?freight/i },
  { name: "Tractor Supply", pattern: /tractor ?supply/i },
  { name: "Sherwin-Williams", pattern: /sherwin\W?williams/i },
  { name: "Floor & Decor", pattern: /floor ?(&|and) ?decor/i },
  { name: "Walmart", pattern: /\bwal\W?mart|save money\W+live better/i },
  { name: "Target", pattern: /^\W*target\W*$|target(\.com| circle)|expect more\W+pay less/i },
  { name: "Costco", pattern: /\bcostco/i },
  { name: "Sam's Club", pattern: /\bsam['’]?s ?club/i },
  { name: "Best Buy", pattern: /\bbest ?buy\b/i },
  { name: "IKEA", pattern: /\bikea\b/i },
  { name: "Amazon", pattern: /\bamazon\.com/i },
];

const HEADER_LINE_COUNT = 8;
const MAX_NAME_LENGTH = 60;
// The header ends at the customer's name or the first price.
const HEADER_END_PATTERN =
  /\b(bill(ed)?|sold|ship) to\b|\b(customer|client) ?:|prepared for|\d\.\d\d$/i;
const STATE_SUFFIX_PATTERN = /, ?(?!co\b)[a-z]{2}\.?$/i;
const BUSINESS_WORD_PATTERN =
  /\b(llc|inc|ltd|company|sons?|bros|hardware|lumber|supply|plumbing|heating|cooling|hvac|electric(al)?|roofing|construction|services|appliances?|paint(ing)?|landscaping|pest|garden|nursery|market)\b/i;
const GREETING_PATTERN =
  /^(welcome to|thank(s| you) for (shopping|choosing)( at| with)?|from:?) +/i;
const TRAILING_PHONE_PATTERN = /\(?\d{3}\W{1,2}\d{3}\W\w{3,4}$/;
const DOCUMENT_TITLE_PATTERN =
  /\b(sales |service |tax )?(invoice|receipt|estimate|ticket|work order|statement)\b.*$/i;
const NOT_A_NAME_PATTERN =
  /^\d+ |\d{3}\W{1,2}\d{4}|\d{5}|\d[.,/:]\d\d|www\b|\.com|@|\b(thank|welcome|survey|feedback|chance|date|order|cashier|server|table|copy|total|tel|phone|page|paid|guests?|issued)\b|due\b|^store\b/i;

/** Returns the store's or contractor's name, or null. */
export function findVendor(lines) {
  const topLines = lines.slice(0, HEADER_LINE_COUNT);
  const endIndex = topLines.findIndex((line) => HEADER_END_PATTERN.test(line));
  const header = endIndex > 0 ? topLines.slice(0, endIndex) : topLines;
  const names = header.flatMap(splitColumns).map(cleanName).filter(isName);

  // A contractor's invoice may name the chain that supplied a part, so the header comes first.
  return (
    findKnownName(header, STORE_CHAINS) ??
    names.find((name) => BUSINESS_WORD_PATTERN.test(name) && name.includes(" ")) ??
    findKnownName(lines, STORE_CHAINS) ??
    names[0] ??
    null
  );
}

function splitColumns(line) {
  return line.split(/ {4,}| ~+ /);
}

function cleanName(text) {
  const name = text
    .replace(/ +/g, " ")
    .replace(/^[^\p{L}\d]+/u, "")
    .replace(GREETING_PATTERN, "")
    .replace(TRAILING_PHONE_PATTERN, "")
    .replace(DOCUMENT_TITLE_PATTERN, "")
    .replace(/(store )?(# ?\d+|\b\d{4,}$).*/i, "")
    .replace(/[^\p{L}\d.]+$/u, "");
  return name === name.toUpperCase() ? toTitleCase(name) : name;
}

function toTitleCase(name) {
  return name.replace(/\p{L}[\p{L}'’]*/gu, (word) => {
    const isAbbreviation = word === "HVAC" || !/[AEIOUY]/.test(word);
    return isAbbreviation ? word : word[0] + word.slice(1).toLowerCase();
  });
}

function isName(text) {
  const hasWord = /\p{Lu}\p{Ll}{3}/u.test(text);
  const hasOnlyNameCharacters = /^[\p{L}\d &'’.,+/-]+$/u.test(text);
  const isOtherField = NOT_A_NAME_PATTERN.test(text) || STATE_SUFFIX_PATTERN.test(text);
  return hasWord && hasOnlyNameCharacters && text.length <= MAX_NAME_LENGTH && !isOtherField;
}
