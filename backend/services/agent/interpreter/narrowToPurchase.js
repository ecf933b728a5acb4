import { findReplacedTopic } from "../language/replacements.js";
import { listRequiredTerms, listStems } from "../language/terms.js";
import { selectEntries } from "../tools/selectEntries.js";

const PRICE_PATTERN = /\b(pay|paid) for (the|my|our)\b|^how much was (the|my|our)\b|\bprice of\b/;
const COST_PATTERN = /^(how much|what) did (the|my|our) .* cost( me| us)?\W*$/;
const UPKEEP_PATTERN =
  /\b(total|altogether|overall|all|far|have|work|maintenance|upkeep|bills?|guys?|jobs?|visits?)\b/;

/**
 * "What did I pay for the dishwasher?" asks for its price, without later repairs. "What did the
 * roof cost?" does too when the record has the purchase.
 */
export function narrowToPurchase(record, call, { rest, periods }) {
  const { subject, ...otherInput } = call.input;
  const isOnlySubject = subject && Object.keys(otherInput).length === 0 && periods.length === 0;
  if (call.name !== "total_spending" || !isOnlySubject || UPKEEP_PATTERN.test(rest)) return call;

  const input = { subject: `new ${subject}` };
  if (!findReplacedTopic(listRequiredTerms(listStems(input.subject)))) return call;
  const isPurchase =
    PRICE_PATTERN.test(rest) ||
    (COST_PATTERN.test(rest) && selectEntries(record, input).entries.length > 0);
  return isPurchase ? { ...call, input } : call;
}
