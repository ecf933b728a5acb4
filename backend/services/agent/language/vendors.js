import { removeFiller } from "./fillerWords.js";
import { foldText, splitWords } from "./normalizeText.js";
import { isVocabularyTerm, listRequiredTerms, listStems } from "./terms.js";

const LEGAL_SUFFIX_PATTERN = /( (and )?(inc|llc|ltd|co|corp|company))+$/;
const NON_CONTRACTOR_PATTERN =
  /\b(depot|lowe.?s|menards|amazon|costco|walmart|hardware|supply|store|me|myself|self|diy)\b/i;

/** False for a store, the owner, or no vendor. */
export function isContractor(name) {
  return Boolean(name) && !NON_CONTRACTOR_PATTERN.test(name);
}

/** Makes "The Home Depot, Inc." and "home depot" equal. */
export function getVendorKey(name) {
  return splitWords(foldText(name))
    .join(" ")
    .replace(/^the /, "")
    .replace(LEGAL_SUFFIX_PATTERN, "");
}

/** @returns {Map<string, string>} The newest spelling of each vendor, by its key. */
export function listVendors(entries) {
  const names = [...new Set(entries.map((entry) => entry.vendor).filter(Boolean))].reverse();
  return new Map(names.map((name) => [getVendorKey(name), name]).filter(([key]) => key !== ""));
}

/** Matches a vendor's key in folded text, whatever punctuation separates its words. */
export function createVendorPattern(key) {
  return new RegExp(`\\b${key.replaceAll(" ", "\\W+")}s?\\b(,? (inc|llc|ltd|co|corp)\\b)?`);
}

/** A vendor called "Me" or "Plumber" would capture ordinary questions. */
function isDistinctiveName(key) {
  const terms = listRequiredTerms(listStems(removeFiller(key).join(" ")));
  return terms.length > 1 || (terms.length === 1 && !isVocabularyTerm(terms[0]));
}

/** @returns {{names: string[], rest: string}} The record's vendors that folded `text` names. */
export function extractVendors(entries, text) {
  const names = [];
  let rest = text;
  const longestFirst = [...listVendors(entries)].sort(
    ([first], [second]) => second.length - first.length,
  );
  for (const [key, name] of longestFirst) {
    if (!rest.includes(key.split(" ")[0])) continue;
    const pattern = createVendorPattern(key);
    if (!pattern.test(rest) || !isDistinctiveName(key)) continue;
    names.push(name);
    rest = rest.replace(pattern, " ");
  }
  return { names, rest };
}
