// A verb such as "bought" or "came" is not part of the subject, but it still narrows the question.

import { findReplacedTopic } from "../language/replacements.js";
import { removeActionWords } from "../language/subjects.js";
import { listRequiredTerms, listStems } from "../language/terms.js";
import { isContractor } from "../language/vendors.js";
import { readsEntries } from "../tools/index.js";
import { selectEntries } from "../tools/selectEntries.js";
import { selectSystems } from "../tools/selectSystems.js";

const PRICE_PATTERN = /\b(pay|paid) for (the|my|our)\b|^how much was (the|my|our)\b|\bprice\b/;
const COST_PATTERN = /^(how much|what) did (the|my|our) .* cost( me| us)?\W*$/;
const RUNNING_TOTAL_PATTERN =
  /\b(total|altogether|overall|all|far|have|work|maintenance|upkeep|bills?|guys?|jobs?|visits?)\b/;
const JOB_NOUN = "tuneup|inspection|repair|cleaning|service|visit|treatment|job";
const SINGLE_JOB_PATTERN = new RegExp(
  `^(and )?(how much|what) (was|did) (it|that|(the|that) (\\w+ ){0,3}(${JOB_NOUN}))( (cost|run)( me| us)?)?\\W*$`,
);
const VISIT_TOOLS = ["find_last_service", "list_vendors", "count_entries"];
const VISIT_PATTERN =
  /\b(visits?|come|came|work(s|ed)?|maintenance|maintained|upkeep|guys?|tech|technician|call(ed|s)?)\b/;
const PURCHASE_PATTERN = /\b(buy|bought|purchase[ds]?)\b/;
const TYPE_RULES = [
  { type: "purchase", pattern: PURCHASE_PATTERN },
  { type: "repair", pattern: /\b(break|broke|(last|many)\b.* (problems?|issues?|trouble))\b/ },
];

const listEntries = (record, { input }) => selectEntries(record, input).entries;
const isSystemTopic = (subject) =>
  findReplacedTopic(listRequiredTerms(listStems(`new ${subject}`)));
const addInput = (call, fields) => ({ ...call, input: { ...call.input, ...fields } });

/**
 * "What did I pay for the dishwasher?" asks for its price, without later repairs. So may "What did
 * the roof cost?", which gets both answers when the record lacks the purchase.
 */
function narrowToPrice(record, call, text) {
  const { subject, ...otherInput } = call.input;
  const isOnlySubject = subject && Object.keys(otherInput).length === 0;
  if (call.name !== "total_spending" || !isOnlySubject || RUNNING_TOTAL_PATTERN.test(text)) {
    return undefined;
  }
  const priceCall = addInput(call, { subject: `new ${subject}` });
  if (!isSystemTopic(subject)) return undefined;
  if (PRICE_PATTERN.test(text)) return [priceCall];
  if (!COST_PATTERN.test(text)) return undefined;
  return listEntries(record, priceCall).length > 0 ? [priceCall] : [priceCall, call];
}

/** "How much was the tune-up?" lists several tune-ups, since their sum is the price of none. */
function listAmbiguousJobs(record, call, text) {
  const isSingleJob = call.name === "total_spending" && SINGLE_JOB_PATTERN.test(text);
  if (!isSingleJob || !call.input.subject || listEntries(record, call).length < 2) return undefined;
  return [{ ...call, name: "search_entries" }];
}

/** "When did I last buy paint?" skips the painting of the deck, if a purchase is recorded. */
function narrowToType(record, call, text) {
  const type = TYPE_RULES.find(({ pattern }) => pattern.test(text))?.type;
  if (!type || call.input.type || call.input.groupBy) return undefined;
  const typedCall = addInput(call, { type });
  const hasTopic = call.input.subject || call.input.vendor;
  const isOptional = type === "purchase" && hasTopic;
  return isOptional && listEntries(record, typedCall).length === 0 ? undefined : [typedCall];
}

/** "When was the furnace last worked on?" skips a purchase of filters, if a service is recorded. */
function narrowToService(record, call, text) {
  const { subject, type } = call.input;
  const isVisit = VISIT_TOOLS.includes(call.name) && VISIT_PATTERN.test(text);
  if (!isVisit || !subject || type) return undefined;
  if (removeActionWords(subject) !== subject || /\b(and|or)\b/.test(subject)) return undefined;
  const serviceCall = addInput(call, { subject: `${subject} service` });
  const services = new Set(listEntries(record, serviceCall));
  const others = listEntries(record, call).filter((entry) => !services.has(entry));
  // A contractor's entry is a visit whatever its type, so it must not be dropped.
  const canDropOthers = others.length > 0 && !others.some(({ vendor }) => isContractor(vendor));
  return services.size > 0 && canDropOthers ? [serviceCall] : undefined;
}

/** "When did we buy the dryer?" is answered from its entry when the dryer is not a system. */
function findAcquisitionCall(record, { name, input: { subject } }, text) {
  if (name !== "get_system_age" || !subject || !/^(when|what year|how old)\b/.test(text)) {
    return undefined;
  }
  if (selectSystems(record, subject).systems.length > 0) return undefined;
  // Only for a system can "Replaced dryer belt" be told from a new unit.
  const isSystem = isSystemTopic(subject);
  if (!isSystem && !PURCHASE_PATTERN.test(text)) return undefined;
  const input = isSystem ? { subject: `new ${subject}` } : { subject, type: "purchase" };
  const entryCall = { name: "find_last_service", input };
  return listEntries(record, entryCall).length > 0 ? entryCall : undefined;
}

/** @returns {object[]} The calls that replace `call`. */
export function applyImpliedFilters(record, call, text) {
  if (!readsEntries(call)) return [findAcquisitionCall(record, call, text) ?? call];
  return (
    narrowToPrice(record, call, text) ??
    listAmbiguousJobs(record, call, text) ??
    narrowToType(record, call, text) ??
    narrowToService(record, call, text) ?? [call]
  );
}
