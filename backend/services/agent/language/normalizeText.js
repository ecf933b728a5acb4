import { createSpellingCorrector } from "@homestamp/domain/text/createSpellingCorrector";

// Only words that no other household word is one edit from: "paving" must not become "paying".
const correctSpelling = createSpellingCorrector(
  new Set(
    `appliance appliances average chimney conditioner conditioning diagnoses diagnosis dishwasher
    electrical electrician expensive february furnace gutters inspected inspection maintenance
    microwave plumber plumbing receipt receipts refrigerator replace replaced replacement serviced
    service services spending thermostat warranties warranty yesterday`.split(/\s+/),
  ),
);

const WORDS_BY_ABBREVIATION = new Map(
  Object.entries({
    hw: "how",
    mcuh: "much",
    mch: "much",
    mos: "months",
    pls: "please",
    plz: "please",
    spnd: "spend",
    spned: "spend",
    teh: "the",
    u: "you",
    wat: "what",
    waht: "what",
    wen: "when",
    wht: "what",
    yr: "year",
    yrs: "years",
  }),
);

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
  return foldText(text)
    .replace(/\ba\/c\b/g, "ac")
    .replace(/^((?:when|what year|who)\b.*)\b(?:put (?:in|on|up)|go in|went in)\b/, "$1installed")
    .replace(/\btune[ -]up/g, "tuneup")
    .replace(/\b(?:look(?:ed)?|a look) at\b(?! (?:my|the) (?:record|entries|history))/g, "serviced")
    .replace(
      /\b(?:heating (?:and|or) (?:cooling|air conditioning|air|ac)|heating\/cooling)\b/g,
      "hvac",
    )
    .replace(/[a-z]+/g, (word) => WORDS_BY_ABBREVIATION.get(word) ?? correctSpelling(word));
}

export function splitWords(text) {
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}
