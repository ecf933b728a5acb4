import { formatCents, parseCents } from "@homestamp/domain/money";
import { UnclearInputError } from "../UnclearInputError.js";

export const NUMBER = String.raw`\d(?:[\d.,]*\d)?k?\b`;
const CURRENCY_WORD = String.raw`(?:dollars?|bucks|usd)\b`;
/** A number with a currency sign or word. */
export const MARKED_AMOUNT = String.raw`\$ ?${NUMBER}(?: ${CURRENCY_WORD})?|\b${NUMBER} ?(?:\$|${CURRENCY_WORD})`;

// A bare number is an amount unless it reads as a year or counts days, months or years.
const BARE_AMOUNT = String.raw`(?!(?:19|20)(?!00)\d\d\b)${NUMBER}(?![\d.,]* (?:day|week|month|year))`;
const AMOUNT = `(${MARKED_AMOUNT}|${BARE_AMOUNT})`;

const COST_RANGE_RULES = [
  [`between ${AMOUNT} and ${AMOUNT}`, (low, high) => ({ minCents: low, maxCents: high })],
  [`(?:at least|no less than) ${AMOUNT}`, (low) => ({ minCents: low })],
  [`(?:at most|no more than) ${AMOUNT}`, (high) => ({ maxCents: high })],
  [`${AMOUNT} (?:or more|and up|or above)`, (low) => ({ minCents: low })],
  [`${AMOUNT} or (?:less|under)`, (high) => ({ maxCents: high })],
  [`(?:over|above|(?:more|greater|higher) than) ${AMOUNT}`, (low) => ({ minCents: low + 1 })],
  [`(?:under|below|(?:less|cheaper|lower) than) ${AMOUNT}`, (high) => ({ maxCents: high - 1 })],
  [`(${MARKED_AMOUNT})`, (cents) => ({ minCents: cents, maxCents: cents })],
].map(([source, getRange]) => ({ pattern: new RegExp(`(?<![\\w$])${source}`), getRange }));

/** Parses "$1,284.50", "120 bucks" or "$1.2k" into cents. */
export function parseAmount(text) {
  const [, digits = "", thousands] = /^\$? ?([\d.,]+)(k)?(?: ?\D*)$/i.exec(text.trim()) ?? [];
  const cents = parseCents(digits);
  if (cents === null) throw new UnclearInputError(`I couldn't read the amount “${text}”.`);
  return thousands ? cents * 1000 : cents;
}

/**
 * Finds a condition on an entry's cost, such as "over $500", in normalized text.
 * @returns {{phrase: string, label: string, minCents?: number, maxCents?: number} | null} The
 *   bounds are inclusive.
 */
export function findCostRange(text) {
  const rule = COST_RANGE_RULES.find(({ pattern }) => pattern.test(text));
  if (!rule) return null;
  const [phrase, ...amounts] = rule.pattern.exec(text);
  const label = phrase.replace(new RegExp(AMOUNT, "g"), (amount) =>
    formatCents(parseAmount(amount)),
  );
  return { phrase, label, ...rule.getRange(...amounts.map(parseAmount)) };
}
