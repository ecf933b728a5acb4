import { describePeriod, findPeriodUnit, parsePeriod } from "../language/periods.js";
import { addUnits, getUnitSpan } from "../language/spans.js";
import { removeActionWords } from "../language/subjects.js";
import { listVendors } from "../language/vendors.js";
import { findTool } from "../tools/index.js";
import { FILTER_PARAMETERS, selectEntries } from "../tools/selectEntries.js";
import { UnclearInputError } from "../UnclearInputError.js";

const CONTINUATION_PATTERN = /^(ok(ay)?\W+)?(and|what about|how about|same for|just|only|now)\b/;
const PRONOUN_PATTERN =
  /\b(its?|them|they|those|these|he|him|she|her)\b|\b(was|is|did|of|on|for|does|do|break) that\b|\bthat\W*$/;
const WHOLE_HOME_PATTERN = /\b(house|home|everything|overall)\b/;
const ENTRY_DETAIL_PATTERN =
  /^(and )?(who|when|how much|what did|what was)\b(?!.*\b(total|spent|spend|altogether)\b)/;
// "Have I paid them" asks about the company, but "what did they charge" about the same job.
const VENDOR_REFERENCE_PATTERN =
  /\b(paid|used?|hired?|called|with) (them|him|her)\b|\b(have|has) (they|he|she) (done|charged|come|been (out|here))\b|\b(pay (them|him|her)|(they|he|she) (do|charge|come))\b.*\b(total|altogether|overall|all)\b|\b(else|times) did (they|he|she)\b/;
const BARE_QUESTION_PATTERN = /^(when|(by )?who(m| by)?|(for )?how much|cost|price|what date)\W*$/;
// "Which was the biggest?" ranks the entries of the previous answer.
const RANKING_PATTERN =
  /^(which|what)( one)? (was|is|cost) (the )?((most|least)( expensive)?|\w+est)( one)?\W*$/;
const LIST_REQUEST_PATTERN = /^((on|for) what|(show|list)( me)?|details|which ones|like what)\W*$/;
const EARLIER_ENTRY_PATTERN =
  /^(and |what about |when was )*(the )?((one |time )?before( that)?|previous (one|time))\W*$/;
const STEP_PATTERN =
  /\b(?:the )?(?:(year|month) (before|after)(?: that)?(?=\W*$)|(?<=the )(previous|prior|following) (year|month))/i;

export function omitUndefined(input) {
  return Object.fromEntries(Object.entries(input).filter(([, value]) => value !== undefined));
}

export function hasPronoun(text) {
  return PRONOUN_PATTERN.test(text);
}

export function isContinuation(text) {
  return CONTINUATION_PATTERN.test(text);
}

/** Replaces "the year before" with the year before the one that `previousCall` covered. */
export function resolveRelativePeriod(record, question, previousCall) {
  const match = STEP_PATTERN.exec(question);
  if (!match || !previousCall?.input.period) return question;
  const unit = (match[1] ?? match[4]).toLowerCase();
  const period = parsePeriod(previousCall.input.period, record);
  if (findPeriodUnit(period) !== unit) return question;
  const offset = /after|following/i.test(match[0]) ? 1 : -1;
  return question.replace(
    match[0],
    describePeriod(getUnitSpan(addUnits(period.from, unit, offset), unit)),
  );
}

/** After "When was the furnace last serviced?", "and the AC?" also asks about servicing. */
function inheritAction({ name, input }, subject) {
  const namesAction = subject && removeActionWords(subject) !== subject;
  if (name !== "find_last_service" || !subject || !input.subject || namesAction) return subject;
  const objectWords = removeActionWords(input.subject).split(" ");
  const actionWords = input.subject.split(" ").filter((word) => !objectWords.includes(word));
  return [subject, ...actionWords].join(" ");
}

/** "And in 2025?" repeats the previous call with the given filters replaced. */
export function continueCall(previousCall, filters) {
  const { otherPeriod, otherSubject, ...input } = previousCall.input;
  const name = previousCall.name === "compare_spending" ? "total_spending" : previousCall.name;
  // A new subject, type or vendor replaces all three.
  const subject = inheritAction(previousCall, filters.subject);
  const topic = { subject, type: filters.type, vendor: filters.vendor };
  const replacedFields = Object.values(topic).some(Boolean) ? topic : {};
  return { name, input: omitUndefined({ ...input, ...omitUndefined(filters), ...replacedFields }) };
}

export function readsEntries({ name }) {
  return "excluding" in findTool(name).parameters;
}

function isAboutOneEntry({ name, input }) {
  return name === "find_last_service" || (name === "search_entries" && input.limit === 1);
}

/** "And the one before that?" repeats the previous search up to the entry that it found. */
export function resolveEarlierEntry(record, text, previousCall) {
  if (previousCall?.name !== "find_last_service" || !EARLIER_ENTRY_PATTERN.test(text)) return null;
  const [entry] = selectEntries(record, previousCall.input).entries;
  return entry ? continueCall(previousCall, { period: `before ${entry.date}` }) : null;
}

/** "On what?" lists the entries behind the previous answer. */
export function resolveListRequest({ rest, periods, vendor, cost }, previousCall) {
  const hasOwnFilter = periods.length > 0 || vendor || cost;
  if (!previousCall || hasOwnFilter || !LIST_REQUEST_PATTERN.test(rest)) return null;
  if (!readsEntries(previousCall)) return null;
  const filterPairs = Object.entries(previousCall.input).filter(
    ([key]) => key in FILTER_PARAMETERS,
  );
  return { name: "search_entries", input: Object.fromEntries(filterPairs) };
}

/** Replaces "them" with the company of the previous answer; null when `text` refers to none. */
export function resolveVendorReference(record, call, text, previousCall) {
  if (!previousCall || call.input.vendor || !VENDOR_REFERENCE_PATTERN.test(text)) return null;
  if (!readsEntries(call) || !readsEntries(previousCall)) return null;
  const { entries } = selectEntries(record, previousCall.input);
  const isLatestOnly = previousCall.name === "find_last_service";
  const vendors = [...listVendors(isLatestOnly ? entries.slice(0, 1) : entries).values()];
  if (vendors.length !== 1) throw new UnclearInputError("Which company do you mean?");
  return { ...call, input: { ...call.input, vendor: vendors[0] } };
}

/** Fills in what "it" or "those" refers to. Returns `call` itself when the question stands alone. */
export function resolveReference(call, text, previousCall) {
  const { subject, vendor, type, period } = call.input;
  const isReference =
    hasPronoun(text) ||
    isContinuation(text) ||
    BARE_QUESTION_PATTERN.test(text) ||
    RANKING_PATTERN.test(text);
  if (!previousCall || !isReference || vendor || type || WHOLE_HOME_PATTERN.test(text)) return call;
  // "When was it serviced?" names a kind of work, but not its object.
  if (subject && (!hasPronoun(text) || removeActionWords(subject) !== "")) return call;
  if (!subject && !period && isAboutOneEntry(previousCall) && ENTRY_DETAIL_PATTERN.test(text)) {
    return previousCall;
  }

  const { parameters } = findTool(call.name);
  const previous = previousCall.input;
  const isSameEntries = "vendor" in parameters && !subject && !/\bits?\b/.test(text);
  const inherited = isSameEntries
    ? { ...previous, order: undefined, limit: undefined, groupBy: undefined, groupOrder: undefined }
    : { subject: previous.subject && removeActionWords(previous.subject), vendor: previous.vendor };
  const acceptedPairs = Object.entries(inherited).filter(
    ([key, value]) => value && key in parameters,
  );
  const input = { ...Object.fromEntries(acceptedPairs), ...call.input };
  if (subject && inherited.subject) input.subject = `${inherited.subject} ${subject}`;
  return { ...call, input };
}
