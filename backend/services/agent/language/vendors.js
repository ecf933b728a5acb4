import { foldText, splitWords } from "./normalizeText.js";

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
