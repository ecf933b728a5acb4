import { findCostRange } from "../language/amounts.js";
import { COUNT, parseCount } from "../language/counts.js";
import { removeFiller } from "../language/fillerWords.js";
import { foldText } from "../language/normalizeText.js";
import { findPeriods } from "../language/periods.js";
import { listRequiredTerms, listStems } from "../language/terms.js";
import { createVendorPattern, listVendors } from "../language/vendors.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { assertPeriodsAreListed } from "./periodLists.js";
import { rephraseQuestion } from "./rephraseQuestion.js";

const EXCLUSION_PATTERN =
  /\b(?:exclud(?:e|ing)|except(?: for)?|not (?:counting|including)|other than|besides|apart from|aside from|without|minus|leaving out|outside of|ignoring|but not|(?<=(?:everything|anything|all|total) )but)\b(.*?)(?=,? (?:how|what)\b|$)/;
const ALL_TIME_PATTERN =
  /\b(?:(?:of )?all[ -]time|over the years|in all years|since (?:the (?:start|beginning)|(?:i|we) (?:started|began)(?: tracking| logging| keeping (?:track|records))?|(?:ive|weve) been (?:tracking|logging|keeping (?:track|records)))|lifetime)\b/;
// In "did I spend over $500", the amount is compared with the total and filters no entry.
const TOTAL_THRESHOLD_PATTERN =
  /\b(?:did|have) (?:i|we) (?:spen[dt]|pa(?:y|id)) (?:more|less|over|under|at least)\b(?!.*\b(?:any|single|one))/;
const LIMIT_PATTERN = new RegExp(
  `\\b(?<=(?:top|last|latest|first) )(?!a\\b|one\\b)(${COUNT})\\b|\\b(?!a\\b)(${COUNT})(?= (?:most|biggest|largest|cheapest|latest|newest|oldest|priciest)\\b)`,
);

/** A vendor called "Me" or "Plumber" would capture ordinary questions. */
function isDistinctiveName(key) {
  const terms = listRequiredTerms(listStems(removeFiller(key).join(" ")));
  return terms.length > 1 || (terms.length === 1 && !terms[0].startsWith("#"));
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

function extractExclusion(record, text) {
  const [clause, excludedText] = EXCLUSION_PATTERN.exec(text) ?? [];
  if (!clause) return { rest: text };
  // "Without the roof in 2026" limits the whole question to 2026; "without 2026" is not supported.
  const { periods, rest } = findPeriods(excludedText, record);
  const words = removeFiller(rest);
  if (words.length === 0 || findCostRange(rest)) {
    throw new UnclearInputError("I can leave out a subject or a company, but nothing else.");
  }
  const periodText = periods.map(({ phrase }) => phrase).join(" ");
  return { excluding: words.join(" "), rest: text.replace(clause, periodText) };
}

/**
 * Takes everything that narrows a question out of it, except the subject.
 * @returns {{rest: string, periods: object[], vendor?, cost?, excluding?, limit?}}
 */
export function extractFilters(record, question) {
  const { excluding, rest: includedText } = extractExclusion(record, foldText(question));
  const vendors = extractVendors(record.entries, includedText);
  if (vendors.names.length > 1) {
    throw new UnclearInputError("I can look up one company at a time. Which one do you mean?");
  }

  const text = rephraseQuestion(vendors.rest);
  const cost = findCostRange(text)?.phrase;
  const { periods, rest } = findPeriods(
    text.replace(cost ?? "", "").replace(ALL_TIME_PATTERN, ""),
    record,
  );
  assertPeriodsAreListed(text, periods);
  if (ALL_TIME_PATTERN.test(text)) periods.push({ phrase: "all time" });

  const limitText = LIMIT_PATTERN.exec(rest)?.[0];
  return {
    rest: rest
      .replace(LIMIT_PATTERN, "")
      .replace(/\s+/g, " ")
      .replace(/^[^\p{L}\p{N}]+| $/gu, ""),
    periods,
    vendor: vendors.names[0],
    cost: TOTAL_THRESHOLD_PATTERN.test(text) ? undefined : cost,
    excluding,
    limit: limitText && parseCount(limitText),
  };
}
