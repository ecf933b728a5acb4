import { removeVerbs } from "../../language/subjects.js";
import { listVendors } from "../../language/vendors.js";
import { acceptsParameter, listCitedEntries, readsEntries, runTool } from "../../tools/index.js";
import { pickFilters } from "../../tools/selectEntries.js";
import { UnclearInputError } from "../../UnclearInputError.js";
import { continueCall, narrowCall } from "./continueCall.js";
import { hasPronoun, isContinuation, isElliptical, isSubsetQuestion } from "./followUpKinds.js";

const WHOLE_HOME_PATTERN = /\b(house|home|everything|overall|it all)\b/;
const FIRST_PERSON_PATTERN = /\b(i|we|my|our)\b/;
const TOTAL_PATTERN = /\b(total|spent|spend|altogether|overall)\b/;
const ENTRY_DETAIL_TOOLS = ["total_spending", "list_vendors", "find_last_service"];
// "Spent on it" means the furnace itself, but "how much was it" means the job just discussed.
const OBJECT_REFERENCE_PATTERN =
  /\b(on|to|into|with|has) it\b|\bhave (i|we) spent on them\b|\bit\b.*\b(total|altogether|ever)\b/;
// "Have I paid them" asks about the company, but "what did they charge" about the same job.
const VENDOR_REFERENCE_PATTERNS = [
  /\b(paid|used?|hired?|called|with) (them|him|her)\b/,
  /\b(have|has) (they|he|she) (done|charged|come|been (out|here))\b/,
  /\b(pay (them|him|her)|(they|he|she) (do|charge|come))\b.*\b(total|altogether|overall|all)\b/,
  /\b(they|he|she) last (come|here|out)\b/,
  /\b(else|times) did (they|he|she)\b|\b(they|he|she) (do|done) anything else\b/,
];

function createReferenceError() {
  return new UnclearInputError("I couldn't tell what that refers to. Which job or system is it?");
}

function inheritFilters({ name }, previousCall) {
  return { name, input: pickFilters(previousCall.input) };
}

function isAboutOneEntry({ name, input }) {
  return name === "find_last_service" || input.limit === 1;
}

/** "When was it flushed?" and "did we seal it?" name a kind of work, but not its object. */
function namesObject({ subject = "", vendor, type }, text) {
  const [, verb] = /(\w+) (?:it|them)\b/.exec(text) ?? [];
  const hasNoun = removeVerbs(subject)
    .split(" ")
    .some((word) => word !== "" && word !== verb);
  const hasKindOfWork = subject || type;
  return Boolean(vendor || (hasPronoun(text) ? hasNoun : hasKindOfWork));
}

/** The subject of `previousCall` without its verbs, or the one system or task that it cited. */
function findPreviousObject(record, previousCall) {
  if (previousCall.input.subject) return removeVerbs(previousCall.input.subject) || undefined;
  const [link, ...otherLinks] = runTool(record, previousCall).links ?? [];
  const isSingle = otherLinks.length === 0 && ["system", "task"].includes(link?.kind);
  return isSingle ? link.label : undefined;
}

function resolveVendorReference(record, call, previousCall) {
  const vendors = [...listVendors(listCitedEntries(record, previousCall)).values()];
  if (vendors.length !== 1) throw new UnclearInputError("Which company do you mean?");
  return { ...call, input: { ...call.input, vendor: vendors[0] } };
}

/** False when the answer was a breakdown, a comparison or a ranking, which its filters do not identify. */
function isIdentifiedByFilters({ input }) {
  return !(input.groupBy || input.otherPeriod || input.otherSubject || input.limit);
}

function resolveReference(record, call, text, previousCall) {
  const asksDetail = ENTRY_DETAIL_TOOLS.includes(call.name) && Object.keys(call.input).length === 0;
  const isAboutObject = OBJECT_REFERENCE_PATTERN.test(text) || call.input.subject;
  if (asksDetail && isAboutOneEntry(previousCall) && !isAboutObject && !TOTAL_PATTERN.test(text)) {
    return previousCall;
  }

  const object = findPreviousObject(record, previousCall);
  const sharesEntries = readsEntries(call) && readsEntries(previousCall);
  if (sharesEntries && !(object && isAboutObject)) {
    if (hasPronoun(text) && !isIdentifiedByFilters(previousCall)) throw createReferenceError();
    return narrowCall(inheritFilters(call, previousCall), call.input);
  }
  // After a question about a system, "what did it cost?" asks for the system's price.
  if (object && call.name === "total_spending" && asksDetail && !isAboutObject) {
    return { ...call, input: { subject: `new ${object}` } };
  }
  if (object) return narrowCall({ name: call.name, input: { subject: object } }, call.input);
  if (call.name === previousCall.name) return continueCall(record, previousCall, call.input);
  if (hasPronoun(text) || isElliptical(text)) throw createReferenceError();
  return call;
}

/** "And how much on the roof?" keeps the period, but "and what was my biggest bill?" is complete. */
function resolveContinuation(record, call, text, previousCall) {
  if (WHOLE_HOME_PATTERN.test(text)) return call;
  const hasFilter = Object.keys(pickFilters(call.input)).length > 0;
  if (call.name === previousCall.name && hasFilter) {
    return continueCall(record, inheritFilters(call, previousCall), call.input);
  }

  const isComplete = FIRST_PERSON_PATTERN.test(text) || namesObject(call.input, text);
  const isRelated = readsEntries(previousCall) ? readsEntries(call) : previousCall.input.subject;
  return isRelated && !isComplete ? resolveReference(record, call, text, previousCall) : call;
}

/**
 * Adds to `call` the filters that its question takes from the previous one.
 * @throws {UnclearInputError} when a pronoun has no certain referent
 */
export function resolveFollowUp(record, call, text, previousCall) {
  if (!acceptsParameter(call, "subject")) return call;
  const isSelfContained = namesObject(call.input, text) || WHOLE_HOME_PATTERN.test(text);
  if (!previousCall) {
    if (hasPronoun(text) && !isSelfContained && !call.input.period) throw createReferenceError();
    return call;
  }

  if (isSubsetQuestion(text)) return narrowCall(inheritFilters(call, previousCall), call.input);
  const isAboutVendor = VENDOR_REFERENCE_PATTERNS.some((pattern) => pattern.test(text));
  if (isAboutVendor && readsEntries(call) && !call.input.vendor) {
    return resolveVendorReference(record, call, previousCall);
  }
  const isReference = hasPronoun(text) || isElliptical(text);
  if (isContinuation(text) && !isReference) {
    return resolveContinuation(record, call, text, previousCall);
  }
  return isReference && !isSelfContained
    ? resolveReference(record, call, text, previousCall)
    : call;
}
