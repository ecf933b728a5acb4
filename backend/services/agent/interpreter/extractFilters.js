import { findCostRange } from "../language/amounts.js";
import { COUNT, parseCount } from "../language/counts.js";
import { removeFiller } from "../language/fillerWords.js";
import { foldText } from "../language/normalizeText.js";
import { findPeriods } from "../language/periods.js";
import { extractVendors } from "../language/vendors.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { assertPeriodsAreListed } from "./assertPeriodsAreListed.js";
import { rephraseQuestion } from "./rephraseQuestion.js";

const EXCLUSION_WORDS = [
  "exclud(?:e|ing)|except(?: for)?|not (?:counting|including)|(?:dont|do not) (?:count|include)",
  "other than|besides|(?:apart|aside) from|without|minus|leav(?:e|ing) out|outside of|ignor(?:e|ing)",
  "but not|(?<=(?:everything|anything|all|total) )but",
];
// An exclusion ends at a question word or at punctuation, other than the comma of a list.
const EXCLUSION_END = ",? (?:how|what)\\b|,(?!.* (?:and|or) )|[.?!](?: |$)|$";
const EXCLUSION_PATTERN = new RegExp(
  `\\b(?:${EXCLUSION_WORDS.join("|")})\\b(.*?)(?=${EXCLUSION_END})`,
);
const ALL_TIME_PHRASES = [
  "(?:of )?all[ -]time|over the years|in all years|lifetime",
  "since (?:the (?:start|beginning)(?! of)|day one)",
  "since (?:i|we) (?:started|began)(?: tracking| logging| keeping (?:track|records))?",
  "since (?:ive|weve) been (?:tracking|logging|keeping (?:track|records))",
];
const ALL_TIME_PATTERN = new RegExp(`\\b(?:${ALL_TIME_PHRASES.join("|")})\\b`);
const LIMIT_PATTERN = new RegExp(
  [
    `\\b(?<=(?:top|last|latest|first) )(?!a\\b|one\\b)(?:${COUNT})\\b`, // "top 3"
    `\\b(?!a\\b)(?:${COUNT})(?= (?:most|biggest|largest|cheapest|latest|newest|oldest|priciest)\\b)`,
  ].join("|"),
);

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
    cost,
    excluding,
    limit: limitText && parseCount(limitText),
  };
}
