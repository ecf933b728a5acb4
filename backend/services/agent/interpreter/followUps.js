import { describePeriod, findPeriodUnit, parsePeriod } from "../language/periods.js";
import { addUnits, getUnitSpan } from "../language/spans.js";
import { removeActionWords } from "../language/subjects.js";
import { findTool } from "../tools/index.js";

const CONTINUATION_PATTERN = /^(ok(ay)?\W+)?(and|what about|how about|same for|just|only|now)\b/;
const PRONOUN_PATTERN =
  /\b(its?|them|they|those|these)\b|\b(was|is|did|of|on|for|does|do|break) that\b|\bthat\W*$/;
const WHOLE_HOME_PATTERN = /\b(house|home|everything|overall)\b/;
const ENTRY_DETAIL_PATTERN =
  /^(and )?(who|when|how much|what did|what was)\b(?!.*\b(total|spent|spend|altogether)\b)/;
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

/** "And in 2025?" repeats the previous call with the given filters replaced. */
export function continueCall(previousCall, filters) {
  const { otherPeriod, otherSubject, ...input } = previousCall.input;
  const name = previousCall.name === "compare_spending" ? "total_spending" : previousCall.name;
  // A new subject, type or vendor replaces all three.
  const topic = { subject: filters.subject, type: filters.type, vendor: filters.vendor };
  const replacedFields = Object.values(topic).some(Boolean) ? topic : {};
  return { name, input: omitUndefined({ ...input, ...replacedFields, ...omitUndefined(filters) }) };
}

function isAboutOneEntry({ name, input }) {
  return name === "find_last_service" || (name === "search_entries" && input.limit === 1);
}

/** Fills in what "it" or "those" refers to. Returns `call` itself when the question stands alone. */
export function resolveReference(call, text, previousCall) {
  const { subject, vendor, type, period } = call.input;
  const isReference = hasPronoun(text) || isContinuation(text);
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
    ? { ...previous, order: undefined, limit: undefined, groupBy: undefined }
    : { subject: previous.subject && removeActionWords(previous.subject), vendor: previous.vendor };
  const acceptedPairs = Object.entries(inherited).filter(
    ([key, value]) => value && key in parameters,
  );
  const input = { ...Object.fromEntries(acceptedPairs), ...call.input };
  if (subject && inherited.subject) input.subject = `${inherited.subject} ${subject}`;
  return { ...call, input };
}
