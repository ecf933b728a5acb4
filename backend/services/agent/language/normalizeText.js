import { createSpellingCorrector } from "@homestamp/domain/text/createSpellingCorrector";
import { listDoublings, listTranspositions } from "./typos.js";

// Only words that no other household word is one edit from: "paving" must not become "paying".
const correctSpelling = createSpellingCorrector(
  new Set(
    `altogether appliance appliances average basement bathroom bathrooms biggest cheapest chimney cleaned cleaner
    cleaning cleared clearing conditioner conditioning contractor contractors december diagnoses
    diagnosis dishwasher disposal driveway electrical electrician expense expenses expensive faucet faucets february
    furnace gutter gutters inspected inspection installed installer january kitchen landscaping maintenance microwave
    november october overdue plumber plumbing receipt receipts refrigerator repaired replace replaced
    replacement september serviced service services spending termite termites thermostat toilet toilets upcoming
    warranties warranty yesterday`.split(/\s+/),
  ),
);

// Too short for `correctSpelling`.
const SHORT_WORDS =
  "how what when who much many spend spent paid total last year month the roof water";
const ABBREVIATIONS = {
  fixd: "fixed",
  hw: "how",
  mch: "much",
  mos: "months",
  payed: "paid",
  pls: "please",
  plz: "please",
  r: "are",
  spnd: "spend",
  thx: "thanks",
  totl: "total",
  u: "you",
  wat: "what",
  wen: "when",
  whn: "when",
  wht: "what",
  yeer: "year",
  yr: "year",
  yrs: "years",
};
const WORDS_BY_VARIANT = new Map([
  ...Object.entries(ABBREVIATIONS),
  ...SHORT_WORDS.split(" ").flatMap((word) =>
    [...listTranspositions(word), ...listDoublings(word)].map((typo) => [typo, word]),
  ),
]);

// Phrases that the vocabulary knows by one word.
const PHRASE_RULES = [
  [/\ba\/c\b/g, "ac"],
  // "When was the roof put on?", "who put the roof on?"
  [/^((?:when|what year|who)\b.*)\b(?:put (?:in|on|up)|go in|went in)\b/, "$1installed"],
  [/^((?:when|what|who|which)\b.*)\bput ((?:\w+ ){1,4})(?:in|on|up)\W*$/, "$1installed $2"],
  // "…what year the roof went on", but not "what went on in March?"
  [/(?<=\b(?:when|what year)\b.* (?:the|my|our) .+ )(?:go|went) (?:on|in)\W*$/, "installed"],
  [/(?<=\b(?:the|my|our|main|water|gas) )shut[ -]off\b/g, "shutoff"],
  [/\btune[ -]up/g, "tuneup"],
  [/\b(?:look(?:ed)?|a look) at\b(?! (?:my|the) (?:record|entries|history))/g, "serviced"],
  [/\bheating(?: and | or |\/)(?:cooling|air conditioning|air|ac)\b/g, "hvac"],
];

/** Lower case, with no apostrophes and single spaces. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/['’‘`"“”\p{Diacritic}]/gu, "")
    .replace(/\s*&\s*/g, " and ")
    .replace(/\s+/g, " ")
    .trim();
}

/** Like `foldText`, with abbreviations expanded and common misspellings corrected. */
export function normalizeQuestion(text) {
  const correctedText = foldText(text).replace(
    /[a-z]+/g,
    (word) => WORDS_BY_VARIANT.get(word) ?? correctSpelling(word),
  );
  return applyRewrites(correctedText, PHRASE_RULES);
}

/** @param {[RegExp, string][]} rules Patterns and their replacements, applied in order. */
export function applyRewrites(text, rules) {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

export function splitWords(text) {
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}
