/** The token that stands for punctuation between two clauses. */
export const CLAUSE_BOUNDARY = ".";

// Stemming would merge these with an unrelated word, such as "molding" with "mold".
const UNSTEMMED_WORDS = new Set(
  `alarming bearing blinding caved caving ceiling covering dropping fitting flashing footing framing
  housing landing listing molding nothing opening parting pitted sawed severed siding sinking
  something stepped stripped tipped tipping tired welding`.split(/\s+/),
);

// Porter's short-stem test. It keeps "tape" apart from "tap" and "pane" apart from "pan".
const SHORT_STEM = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function stemWord(word) {
  if (word.length <= 3) {
    return word;
  }
  const singular = word.replace(/ie[sd]$/, "y").replace(/([^su])s$/, "$1");
  if (UNSTEMMED_WORDS.has(singular)) {
    return singular;
  }
  const stem = singular.replace(/(ing|ed|e)$/, "");
  if (stem === singular || stem.length < 3 || !/[aeiouy]/.test(stem)) {
    return singular;
  }
  return SHORT_STEM.test(stem) ? `${stem}e` : stem.replace(/([bdgmnprt])\1$/, "$1");
}

/** @returns {string[]} Lower-case word stems, with CLAUSE_BOUNDARY for each run of punctuation. */
export function tokenize(text) {
  const normalizedText = text
    .toLowerCase()
    .replace(/['’‘`]/g, "")
    // "pssssst" and "psst" are one word.
    .replace(/([a-z])\1{2,}/g, "$1$1")
    .replace(/\ba\/c\b/g, "ac")
    // "no smoke, sparks or smell" is one list, so its commas are not clause boundaries.
    // "no smoke, smells burnt or melted" and "no heat, smell gas or something" are two clauses.
    .replace(/,(?! smells )(?=(?: \w+){0,2},? n?or (?!something))/g, " or");
  const tokens = normalizedText.match(/[a-z0-9]+|[.,;:!?()\n]+/g) ?? [];
  return tokens.map((token) => (/^\w/.test(token) ? stemWord(token) : CLAUSE_BOUNDARY));
}
