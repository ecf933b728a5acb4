const DESIGNATOR_WORDS = ["APARTMENT", "APT", "UNIT", "SUITE", "CONDO", "#"];
const DESIGNATOR_WORD = `(?:${DESIGNATOR_WORDS.join("|")})`;

/** "STE" and "NO" also occur in names, so they count only before a number or up to three letters. */
const DESIGNATORS = String.raw`(?:${DESIGNATOR_WORD}(?: |-|(?=\d))|(?:STE|NO) (?=\S*\d|[A-Z]{1,3}\b))+`;

/** One word, or two as in "PH 1", "C- 3B" and "3 B". */
const UNIT_VALUE = String.raw`[A-Z]{1,3}-? \d{1,4}[A-Z]?(?= |$)|[^ ,]+(?: [A-Z](?= |$))?`;

const LEADING_UNIT = new RegExp(`^${DESIGNATORS}([^ ,]+(?: [^ ,]+(?= ,))?)(?: ,)? (?=\\d)`);
const INNER_UNIT = new RegExp(`(?<=\\S \\S+) ${DESIGNATORS}(${UNIT_VALUE})`);
const DANGLING_DESIGNATOR = new RegExp(` ${DESIGNATOR_WORD}(?= ,|$)`, "g");

export function isUnitDesignator(word) {
  return DESIGNATOR_WORDS.includes(word);
}

export function isUnitDesignatorPrefix(prefix) {
  return DESIGNATOR_WORDS.some((word) => word.startsWith(prefix));
}

/**
 * Takes a unit introduced by a designator ("APT 5", "# 5") out of cleaned text.
 * @returns {{unitWords: string[], remainingText: string}}
 */
export function extractUnit(cleanText) {
  const leadingMatch = LEADING_UNIT.exec(cleanText);
  const match = leadingMatch ?? INNER_UNIT.exec(cleanText);
  const remainingText = match ? cleanText.replace(match[0], leadingMatch ? "" : " ,") : cleanText;
  return {
    unitWords: match ? match[1].split(" ") : [],
    remainingText: remainingText.replace(DANGLING_DESIGNATOR, ""),
  };
}

const UNIT_WORD = /^(PH[A-Z]?|REAR|FRONT|UPPER|LOWER|BASEMENT|FL|FLOOR|BLDG|BUILDING|LOT)$/;

/** Whether a word with no designator before it can only be a unit. */
export function isBareUnit(word) {
  return /\d|^[A-Z]$/.test(word) || UNIT_WORD.test(word);
}

/**
 * "C-304" and "C 304" become "C304". A separator between digits stays, as a
 * hyphen, because units "26/1" and "261" are different homes.
 */
export function normalizeUnit(words) {
  return words
    .join("-")
    .replace(/(\d+)(?:ST|ND|RD|TH)-FL(?:OOR)?\b/, "FL$1")
    .replace("FLOOR", "FL")
    .replace("BUILDING", "BLDG")
    .replace(/[^\p{L}\p{N}.]+/gu, "-")
    .replace(/(?<!\d)-|-(?!\d)/g, "");
}
