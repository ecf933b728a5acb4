// Dictation spells numbers out. Only years and amounts are converted; "one" alone is often a pronoun.

import { NUMBER_WORDS } from "./counts.js";

const TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const VALUES_BY_WORD = new Map([
  ...NUMBER_WORDS.map((word, value) => [word, value]),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10]),
  ["a", 1],
]);

const ONES = NUMBER_WORDS.slice(1, 10).join("|");
const TENS = `(?:${TENS_WORDS.join("|")})(?:[ -](?:${ONES}))?|${NUMBER_WORDS.slice(10, 20).join("|")}`;
const BELOW_HUNDRED = `(?:${TENS}|${ONES})`;
const HUNDREDS = `(?:${BELOW_HUNDRED}|a) hundred(?: (?:and )?${BELOW_HUNDRED})?`;
const THOUSANDS = `(?:${BELOW_HUNDRED}|a) thousand(?: (?:and )?(?:${HUNDREDS}|${BELOW_HUNDRED}))?`;
const BEFORE_CURRENCY = "(?= (?:dollars?|bucks))";

function parseNumberWords(text) {
  let thousands = 0;
  let units = 0;
  for (const word of text.toLowerCase().split(/[ -]/)) {
    if (word === "thousand") [thousands, units] = [units * 1000, 0];
    else if (word === "hundred") units *= 100;
    else if (word !== "and") units += VALUES_BY_WORD.get(word) ?? Number(word);
  }
  return thousands + units;
}

/** "twenty twenty six" is 2026, and "two fifty" is 250. */
function parseDigitGroups(_phrase, first, second) {
  return parseNumberWords(first) * 100 + parseNumberWords(second);
}

const RULES = [
  [String.raw`['’]([0-3]\d)`, (_phrase, digits) => `20${digits}`],
  [`${THOUSANDS}|${HUNDREDS}`, parseNumberWords],
  [`(nineteen|twenty)[ -](${TENS})`, parseDigitGroups],
  [`(${BELOW_HUNDRED}) (${TENS})${BEFORE_CURRENCY}`, parseDigitGroups],
  [`${BELOW_HUNDRED}${BEFORE_CURRENCY}`, parseNumberWords],
  [
    String.raw`(\d+) dollars and (${BELOW_HUNDRED}|\d\d?) cents`,
    (_phrase, dollars, cents) => `$${dollars}.${String(parseNumberWords(cents)).padStart(2, "0")}`,
  ],
  ["a grand(?! total)", () => "$1000"],
  [String.raw`(?<![\d.,])\$?(\d+(?:\.\d)?) grand`, (_phrase, digits) => `$${digits * 1000}`],
].map(([source, convert]) => ({ pattern: new RegExp(`(?<!\\w)(?:${source})\\b`, "gi"), convert }));

export function convertSpokenNumbers(text) {
  return RULES.reduce((result, { pattern, convert }) => result.replace(pattern, convert), text);
}
