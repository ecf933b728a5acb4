import { foldText } from "../../language/normalizeText.js";
import { extractVendors, listVendors } from "../../language/vendors.js";

const NAME_WORD = String.raw`[A-Z][\w'’.-]*`;
const NEXT_NAME_WORD = ` (?:${NAME_WORD}|&)`;
const NEW_VENDOR_PATTERNS = [
  // "…by Ace Plumbing"
  `\\b(?:by|from|at|[Pp]aid|[Hh]ired|[Hh]ad) (?!I\\b)(${NAME_WORD}(?:${NEXT_NAME_WORD})*)`,
  // "Ace Plumbing cleared the drain"
  `^(?!(?:I|We|The|My|Our|Just)\\b)(${NAME_WORD}(?:${NEXT_NAME_WORD})+) (?:came|[a-z]+ed) (?:the|my|our|an?|out|by)\\b`,
].map((source) => new RegExp(source));
// "Paid dave to…", "Dave fixed the…"
const FIRST_WORD_PATTERN =
  /\b(?:paid|hired) (\w+) (?:to|for)\b|^(\w+) (?:came|\w+ed) (?:the|my|our|out|by)\b/;

/** "Dave" is Dave Miller when no other company's name starts with that word. */
function findVendorByFirstWord(record, text) {
  const word = FIRST_WORD_PATTERN.exec(foldText(text))?.slice(1).find(Boolean);
  const matches = [...listVendors(record.entries)].filter(([key]) => key.split(" ")[0] === word);
  return matches.length === 1 ? matches[0][1] : undefined;
}

/** The record's spelling of the company that `text` names, or else a capitalized name. */
export function findDraftVendor(record, text) {
  const [knownName] = extractVendors(record.entries, foldText(text)).names;
  const newName = NEW_VENDOR_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return knownName ?? findVendorByFirstWord(record, text) ?? newName?.replace(/\.$/, "");
}
