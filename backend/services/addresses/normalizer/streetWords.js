import { findStreetType } from "./streetTypes.js";

const DIRECTION_NAMES = {
  N: "NORTH",
  S: "SOUTH",
  E: "EAST",
  W: "WEST",
  NE: "NORTHEAST",
  NW: "NORTHWEST",
  SE: "SOUTHEAST",
  SW: "SOUTHWEST",
};

const DIRECTION_CODES = new Map(
  Object.entries(DIRECTION_NAMES).flatMap(([code, name]) => [
    [code, code],
    [name, code],
  ]),
);

const ORDINALS = `FIRST SECOND THIRD FOURTH FIFTH SIXTH SEVENTH EIGHTH NINTH
  TENTH ELEVENTH TWELFTH THIRTEENTH FOURTEENTH FIFTEENTH SIXTEENTH SEVENTEENTH
  EIGHTEENTH NINETEENTH`.split(/\s+/);

const TENS = "TWENTY THIRTY FORTY FIFTY SIXTY SEVENTY EIGHTY NINETY".split(" ");

/** Pairs such as ["FIFTH", "5"], ["TWENTIETH", "20"], ["TWENTYFIRST", "21"]. */
const ORDINAL_NUMBERS = [
  ...ORDINALS.map((ordinal, index) => [ordinal, index + 1]),
  ...TENS.flatMap((tensWord, tensIndex) => {
    const tens = (tensIndex + 2) * 10;
    return [
      [tensWord.replace(/Y$/, "IETH"), tens],
      ...ORDINALS.slice(0, 9).map((ordinal, index) => [tensWord + ordinal, tens + index + 1]),
    ];
  }),
].map(([word, number]) => [word, String(number)]);

const PLACE_ABBREVIATIONS = new Map([
  ["SAINT", "ST"],
  ["SAINTE", "STE"],
  ["MOUNT", "MT"],
  ["FORT", "FT"],
  ["HEIGHTS", "HTS"],
  ["POINT", "PT"],
]);

const NAME_WORDS = new Map([
  ...PLACE_ABBREVIATIONS,
  ["DOCTOR", "DR"],
  ["JUNIOR", "JR"],
  ["MONSIGNOR", "MSGR"],
  ["CORPORAL", "CPL"],
  ["CENTRE", "CENTER"],
  ["MLK", "MARTINLUTHERKING"],
]);

/** Replacements of a whole street name, applied after its words are joined. */
const WHOLE_NAMES = new Map([
  ...ORDINAL_NUMBERS,
  ["MASS", "MASSACHUSETTS"],
  ["CONN", "CONNECTICUT"],
  ["COMM", "COMMONWEALTH"],
  ["EYE", "I"],
]);

const KING_NAME_PATTERN = /^(DR)?MARTINL(UTHER)?KING(JR)?$/;

/** @returns {string | undefined} "N" for "N" or "NORTH", and so on. */
export function findDirectionCode(word) {
  return DIRECTION_CODES.get(word);
}

/** Removes accents and punctuation from an uppercase word. */
function stripMarks(word) {
  return word.normalize("NFD").replace(/[^\p{L}\p{N}]/gu, "");
}

function normalizeNameWord(word) {
  const plainWord = stripMarks(word).replace(/^(\d+)(ST|ND|RD|TH)$/, "$1");
  return NAME_WORDS.get(plainWord) ?? findStreetType(plainWord)?.code ?? plainWord;
}

/** Words are joined without spaces, so "MC KINLEY" equals "MCKINLEY". */
export function normalizeStreetName(words) {
  const name = words.map(normalizeNameWord).join("");
  if (KING_NAME_PATTERN.test(name)) return "MARTINLUTHERKINGJR";
  return WHOLE_NAMES.get(name) ?? name;
}

export function normalizeCity(words) {
  return words
    .map(stripMarks)
    .map((word) => PLACE_ABBREVIATIONS.get(word) ?? word)
    .join("");
}

/**
 * The normalized forms of the words that start with `prefix`: "FIF" gives "5"
 * and "15", "MOU" gives "MT". A plain prefix search cannot find these.
 */
export function listNameCompletions(prefix) {
  return [...NAME_WORDS, ...WHOLE_NAMES]
    .filter(([word]) => word.startsWith(prefix))
    .map(([, normalizedWord]) => normalizedWord);
}

/** The code of the first direction that starts with `prefix`: "N" for "NOR". */
export function findDirectionByPrefix(prefix) {
  return [...DIRECTION_CODES].find(([word]) => word.startsWith(prefix))?.[1];
}
