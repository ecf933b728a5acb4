const DECIMALS_BY_FRACTION = { "1/4": ".25", "1/2": ".5", "3/4": ".75" };
const FRACTIONS_BY_DECIMALS = { ".25": "1/4", ".5": "1/2", ".75": "3/4" };

const FRACTION_CHARACTER = /[¼½¾]/g;
const INVISIBLE_CHARACTER = /\p{Cf}/gu;
const APOSTROPHE = /[‘’ʼʻ`]/g;
const DASH = /\p{Pd}/gu;
const LINE_SEPARATOR = /[\n\r;]/g;
/** What people put in a form's empty second line. */
const NOT_APPLICABLE = /\bN\/A\b/g;
const AMPERSAND_BETWEEN_WORDS = /(?<=\p{L}) ?& ?(?=\p{L})/gu;
/** "N.W" and "D.C", which are one word. */
const DOTTED_INITIALS = /\b(?:[A-Z]\.)+[A-Z]\b/g;
const PERIOD_OUTSIDE_NUMBER = /(?<!\d)\.|\.(?!\d)/g;
const OTHER_PUNCTUATION = /[^\p{L}\p{N}'./,#-]+/gu;
/** The " 1/2" of "80 1/2". */
const FRACTION_AFTER_NUMBER = /(?<=\d)[ -]+(1\/2|[13]\/4)\b/g;
const DECIMAL_FRACTION = /\.[27]?5\b/g;
const MEANINGFUL_CHARACTER = /[\p{L}\p{N},#-]/u;
/** "168 - 170", which is one house number. */
const SPACED_NUMBER_RANGE = /^(\d+) ?- ?(\d+) /;
const LONE_HYPHEN = /(^| )-+(?= |$)/g;

function normalizeCharacters(text) {
  // NFKC turns "½" into "1⁄2" with a fraction slash, which must not join the digits before it.
  return text
    .replace(FRACTION_CHARACTER, " $&")
    .normalize("NFKC")
    .replaceAll("⁄", "/")
    .toUpperCase()
    .replace(INVISIBLE_CHARACTER, "")
    .replace(APOSTROPHE, "'")
    .replace(DASH, "-")
    .replace(LINE_SEPARATOR, ",");
}

/**
 * Reduces address text to uppercase words separated by single spaces. Commas
 * and "#" become words of their own, and a half is written ".5".
 */
export function cleanAddressText(text) {
  return normalizeCharacters(text)
    .replace(NOT_APPLICABLE, "")
    .replace(AMPERSAND_BETWEEN_WORDS, " AND ")
    .replace(DOTTED_INITIALS, (word) => word.replaceAll(".", ""))
    .replace(PERIOD_OUTSIDE_NUMBER, " ")
    .replace(OTHER_PUNCTUATION, " ")
    .replace(FRACTION_AFTER_NUMBER, (_match, fraction) => DECIMALS_BY_FRACTION[fraction])
    .replace(/[,#]/g, " $& ")
    .split(" ")
    .filter((word) => MEANINGFUL_CHARACTER.test(word))
    .join(" ")
    .replace(SPACED_NUMBER_RANGE, "$1-$2 ")
    .replace(LONE_HYPHEN, "$1,");
}

/** Reverses the fractions of `cleanAddressText`: "80.5" gives "80 1/2". */
export function formatFractions(text) {
  return text.replace(DECIMAL_FRACTION, (decimals) => ` ${FRACTIONS_BY_DECIMALS[decimals]}`);
}

export function removeCommas(words) {
  return words.filter((word) => word !== ",");
}

/** @returns {string[]} The words of `text`, cleaned, without commas. */
export function splitWords(text) {
  return removeCommas(cleanAddressText(text).split(" ").filter(Boolean));
}
