import { NAME_ENDINGS_BY_ABBREVIATION } from "./nameEndings.js";
import { DIGITS_BY_ORDINAL, LEADING_ZEROS, NUMERIC_ORDINAL } from "./numberWords.js";
import { findStreetType } from "./streetTypes.js";

/** The normalized form of a word in a street's or a city's name. */
const PLACE_WORDS = new Map([
  ...NAME_ENDINGS_BY_ABBREVIATION,
  ["SAINT", "ST"],
  ["SAINTE", "STE"],
  ["MOUNT", "MT"],
  ["FORT", "FT"],
  ["CENTRE", "CENTER"],
]);

const STREET_NAME_WORDS = new Map([
  ...PLACE_WORDS,
  ["STREET", "ST"],
  ["DRIVE", "DR"],
  ["DOCTOR", "DR"],
  ["JUNIOR", "JR"],
  ["MONSIGNOR", "MSGR"],
  ["CORPORAL", "CPL"],
  ["MLK", "MARTINLUTHERKING"],
]);

/** Inside a name these are rarely a street type: "ST PAUL", "DR KING", "LA SALLE", "CR 12". */
const AMBIGUOUS_TYPE_WORDS = ["ST", "DR", "LA", "CR"];

/** Replacements of a whole street name, applied after its words are joined. */
const WHOLE_STREET_NAMES = new Map([
  ...DIGITS_BY_ORDINAL,
  ["MASS", "MASSACHUSETTS"],
  ["CONN", "CONNECTICUT"],
  ["COMM", "COMMONWEALTH"],
  ["EYE", "I"],
]);

/** Names with many spellings, as joined words. A route's pattern stops before its number. */
const STREET_NAME_PATTERNS = [
  [/^(?:DR)?MARTINL(?:UTHER)?KING(?:JR)?$/, "MARTINLUTHERKINGJR"],
  [/^(?:CR(?=\d)|(?:COUNTY|CO|CTY)(?:ROAD|ROUTE|HIGHWAY))/, "COUNTYROAD"],
  [/^(?:SR|STATE(?:ROAD|ROUTE|HIGHWAY))(?=\d)/, "STATEROUTE"],
  [/^US(?:ROUTE)?(?=\d)/, "USHIGHWAY"],
];

const WHOLE_CITY_NAMES = new Map([
  ["NYC", "NEWYORK"],
  ["NEWYORKCITY", "NEWYORK"],
]);

/** The period of a fraction stays, since "1.5" and "15" are different streets. */
const ACCENT_OR_PUNCTUATION = /[^\p{L}\p{N}.]/gu;

function stripMarks(word) {
  return word.normalize("NFD").replace(ACCENT_OR_PUNCTUATION, "");
}

function normalizeNameWord(word) {
  const plainWord = stripMarks(word).replace(NUMERIC_ORDINAL, "$1").replace(LEADING_ZEROS, "");
  const streetType = AMBIGUOUS_TYPE_WORDS.includes(plainWord) ? null : findStreetType(plainWord);
  const fullWord = streetType?.name.toUpperCase() ?? plainWord;
  return STREET_NAME_WORDS.get(fullWord) ?? fullWord;
}

/** Words are joined without spaces, so "MC KINLEY" equals "MCKINLEY". */
export function normalizeStreetName(words) {
  const name = STREET_NAME_PATTERNS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    words.map(normalizeNameWord).join(""),
  );
  return WHOLE_STREET_NAMES.get(name) ?? name;
}

export function normalizeCity(words) {
  const city = words
    .map(stripMarks)
    .map((word) => PLACE_WORDS.get(word) ?? word)
    .join("");
  return WHOLE_CITY_NAMES.get(city) ?? city;
}

/**
 * The normalized forms of the words that start with `prefix`: "FIF" gives "5"
 * and "15", "MOU" gives "MT". A plain prefix search cannot find these.
 */
export function listNameCompletions(prefix) {
  return [...STREET_NAME_WORDS, ...WHOLE_STREET_NAMES]
    .filter(([word]) => word.startsWith(prefix))
    .map(([, normalizedWord]) => normalizedWord);
}
