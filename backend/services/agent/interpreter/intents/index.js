import { ENTRY_INTENTS } from "./entryIntents.js";
import { HOME_INTENTS } from "./homeIntents.js";
import { givesRequestedFacts } from "./requestedFacts.js";
import { SPENDING_INTENTS } from "./spendingIntents.js";
import { MAINTENANCE_INTENTS } from "./maintenanceIntents.js";

/**
 * A kind of question. Patterns are tested on the normalized question without its period, vendor
 * and cost range.
 * @typedef {object} Intent
 * @property {string} example A question of this kind; a test checks that it selects this intent.
 * @property {string} tool The name of the tool to call.
 * @property {object} [input] Fixed parameters of the call.
 * @property {RegExp[]} anyOf One of these must match.
 * @property {RegExp} [required] Must match too.
 * @property {RegExp[]} [noneOf] None of these may match.
 * @property {string} [words] The words that the intent explains. What is left is the subject.
 */

/** @type {Intent[]} Most specific first. */
export const INTENTS = [
  ...HOME_INTENTS,
  ...MAINTENANCE_INTENTS,
  ...SPENDING_INTENTS,
  ...ENTRY_INTENTS,
];

export function findIntent(text) {
  const isMatch = (pattern) => pattern.test(text);
  return INTENTS.find(
    ({ tool, anyOf, required, noneOf = [] }) =>
      anyOf.some(isMatch) &&
      (!required || isMatch(required)) &&
      !noneOf.some(isMatch) &&
      givesRequestedFacts(tool, text),
  );
}
