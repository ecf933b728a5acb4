import { createSpellingCorrector } from "@homestamp/domain/text/createSpellingCorrector";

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

const WORDS_BY_ABBREVIATION = new Map(
  Object.entries({
    hw: "how",
    hwo: "how",
    lsat: "last",
    muhc: "much",
    thx: "thanks",
    totl: "total",
    whn: "when",
    yeer: "year",
    mcuh: "much",
    mch: "much",
    mos: "months",
    pls: "please",
    plz: "please",
    r: "are",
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
    .replace(
      /^((?:when|what|who|which)\b.*)\bput ((?:\w+ ){1,4})(?:in|on|up)\W*$/,
      "$1installed $2",
    )
    .replace(/\bshut[ -]off\b(?<=(?:the|my|our|main|water|gas) shut.off)/g, "shutoff")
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
