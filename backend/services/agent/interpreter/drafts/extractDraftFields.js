import { MARKED_AMOUNT, NUMBER } from "../../language/amounts.js";
import { findPeriods } from "../../language/periods.js";
import { UnclearInputError } from "../../UnclearInputError.js";

// The words that introduce a cost leave the description with it: "and it cost me about".
const COST_VERB =
  "for|costs?(?: me| us)?|costing|was|charged(?: me| us)?|came to|total(?: of| was)?|at";
const COST_PREFIX = `(?:and |which |that )?(?:it |they |he |she )?(?:${COST_VERB})[: ]+(?:about |around )?`;
const MARKED_COST_PATTERN = new RegExp(`(?:\\b${COST_PREFIX})?(${MARKED_AMOUNT})(?: total)?`, "gi");
const UNIT_PRICE_PATTERN = /\b(each|apiece|per|an hour)\b/i;
const UNMARKED_COST_PATTERN = new RegExp(
  [
    `(?<=\\b(?:paid|spent) )(${NUMBER})`, // "paid 200"
    `(?<=\\b(?:paid|gave) (?:[a-z'’.-]+ ){1,3})(${NUMBER})(?= (?:to|for) )`, // "paid Dave 200 to"
    `(?<=\\b(?:cost|charged) (?:me |us )?)(${NUMBER})`, // "charged me 200"
    `(?:,|-| for| (?:cost|charged)(?: me| us)?| was) (${NUMBER})(?=[.!]?$)`, // "…, 200"
    ` (\\d+\\.\\d\\d)$`, // "… 19.99"
  ].join("|"),
  "i",
);
// A bare number such as 2000 is a price or a model, and "the fall" of "for the fall" is a purpose.
const NON_DATE_PATTERN = /^(for |\d{4}$)/i;
const SPEAKER_PATTERN =
  /^(?:(?:i|we)(?:['’]ve)? )?(?:just |finally )?(?:(?:spent |paid )?(?:on|for) (?:an? |the )?)?/i;
const DANGLING_TEXT_PATTERN = /^[\s,.:;–-]+|(?:[\s,.:;!?–-]|\b(?:and|spent|(?:i |we )?paid)\b)+$/gi;

/** With several amounts or a unit price the total is unknown, so the owner enters it. */
function extractMarkedCost(text) {
  const matches = [...text.matchAll(MARKED_COST_PATTERN)];
  if (matches.length !== 1 || UNIT_PRICE_PATTERN.test(text)) {
    return { rest: text, hasAmount: matches.length > 0 };
  }
  const [phrase, cost] = matches[0];
  return { cost, rest: text.replace(phrase, " "), hasAmount: true };
}

function extractUnmarkedCost(text) {
  const trimmedText = text.replace(/[\s,]+$/, "").replace(/\s+/g, " ");
  const [phrase, ...amounts] = UNMARKED_COST_PATTERN.exec(trimmedText) ?? [];
  if (!phrase) return { rest: text };
  return { cost: amounts.find(Boolean), rest: trimmedText.replace(phrase, " ") };
}

function extractDate(record, text) {
  const periods = findPeriods(text, record).periods.filter(
    ({ phrase }) => !NON_DATE_PATTERN.test(phrase),
  );
  if (periods.length > 1) {
    throw new UnclearInputError("That names more than one date. Which day was it?");
  }
  const date = periods[0]?.phrase;
  if (!date) return { rest: text };
  // In "yesterday 120", the date separates the cost from the description, as a comma does.
  const isBeforeCost = /^ \d[\d,.]*\s*$/.test(text.slice(text.indexOf(date) + date.length));
  return { date, rest: text.replace(date, isBeforeCost ? "," : " ") };
}

/** Removes the speaker, and the punctuation and words that the cost and date left behind. */
function normalizeDescription(text) {
  return text
    .replace(/\s+/g, " ")
    .replace(/ ?\(\s*\)| (?=[,.])/g, "")
    .replace(/([,.])[,.]+/g, "$1")
    .replace(DANGLING_TEXT_PATTERN, "")
    .replace(SPEAKER_PATTERN, "");
}

/** @returns {{description: string, cost?: string, date?: string}} Each in the owner's words. */
export function extractDraftFields(record, text) {
  const marked = extractMarkedCost(text);
  const { date, rest } = extractDate(record, marked.rest);
  const unmarked = marked.hasAmount ? { rest } : extractUnmarkedCost(rest);
  const description = normalizeDescription(unmarked.rest);
  return { cost: marked.cost ?? unmarked.cost, date, description };
}
