import { listRequiredTerms, listStems } from "../language/terms.js";
import { findTool } from "../tools/index.js";
import { findGuides } from "../tools/issueTools.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { extractFilters, mergeAdjacentPeriods } from "./extractFilters.js";
import { extractSubject } from "./extractSubject.js";
import {
  continueCall,
  hasPronoun,
  isContinuation,
  omitUndefined,
  resolveReference,
  resolveRelativePeriod,
} from "./followUps.js";
import { findIntent } from "./intents/index.js";
import { ENTRY_WORDS } from "./intents/sharedWords.js";

const MAX_PERIOD_COUNT = 4;
const DEFAULT_RANKING_LENGTH = 5;
const PLURAL_PATTERN =
  /\b(entries|repairs|expenses|costs|jobs|purchases|receipts|bills|things|items|projects)\b/;
const CONTINUATION_LEAD_PATTERN = /^(and )?((what|how) about\b ?|same for )?/;
const LATEST_PATTERN = /\b(last|latest|recent|recently|newest)\b/;
const WHOLE_RECORD_PATTERN =
  /\b(spen[dt]|spending|paid|total|sum|much\W*$|costs?|expenses|put|invested|all|everything|entries|records?|history|timeline|logged|done|recent|recently|lately)\b/;
const SYMPTOM_PATTERN =
  /\b(is|are|keeps?|wont|isnt|doesnt|has|have|not|stopped|makes?|smells?|theres)\b|ing\b/;

function readIntentInput(intent, { rest, vendor, cost, excluding }) {
  const readsEntries = "vendor" in findTool(intent.tool).parameters;
  const explainedWords = readsEntries ? `${intent.words ?? ""} ${ENTRY_WORDS}` : intent.words;
  const topic = extractSubject(rest, explainedWords);
  return omitUndefined({ ...intent.input, ...topic, vendor, cost, excluding });
}

/** "My last 3 repairs" and "my biggest expenses" ask for a list. */
function applyLimit(call, { limit, rest }) {
  const isSingle = call.name === "find_last_service" || call.input.limit === 1;
  if (limit && !isSingle)
    throw new UnclearInputError(
      "I can list those entries, but not work that out for only some of them.",
    );
  const isList =
    isSingle &&
    (limit || (PLURAL_PATTERN.test(rest) && !/^(when|which|how long)|\bof\b/.test(rest)));
  if (!isList) return call;
  if (/\b(total|spen[dt]|altogether)\b/.test(rest) && call.name === "find_last_service") {
    throw new UnclearInputError(
      "I can add up a period, a subject or a company, but not only the latest entries.",
    );
  }
  return {
    name: "search_entries",
    input: { ...call.input, limit: limit ?? DEFAULT_RANKING_LENGTH },
  };
}

function planComparison({ name, input }, periods, previousCall) {
  const [period, otherPeriod] = periods.map(({ phrase }) => phrase);
  const subjects = input.subject?.split(/ (?:or|than|vs|versus|and) /) ?? [];
  if (periods.length === 2) return { name, input: { ...input, period, otherPeriod } };
  if (periods.length < 2 && subjects.length === 2) {
    return { name, input: { ...input, period, subject: subjects[0], otherSubject: subjects[1] } };
  }
  if (periods.length === 1 && input.period && previousCall) {
    return { name, input: { ...input, otherPeriod: period } };
  }
  throw new UnclearInputError(
    "I can compare two periods or two subjects, as in “Did I spend more in 2025 or 2026?”",
  );
}

/** A message with no question word: a follow-up, a problem, or only a subject. */
function planFragment(question, filters, previousCall) {
  const { rest, periods, vendor, cost, excluding } = filters;
  const isFollowUp = previousCall && previousCall.name !== "draft_entry" && isContinuation(rest);
  if (!isFollowUp && SYMPTOM_PATTERN.test(rest) && findGuides(question).length > 0) {
    return { name: "find_guide", input: { query: question } };
  }
  const topic = extractSubject(rest, `same only ${ENTRY_WORDS}`);
  const input = { ...topic, vendor, cost, excluding };
  if (isFollowUp && previousCall.name === "find_guide")
    return { name: "find_guide", input: { query: question } };
  const isPeriodOnly = periods.length > 0 && !topic.subject;
  if (isFollowUp || (previousCall && isPeriodOnly)) return continueCall(previousCall, input);

  const terms = listRequiredTerms(listStems(topic.subject ?? ""));
  const isKnownSubject = terms.length > 0 && terms.every((term) => term.startsWith("#"));
  const isSearch =
    isKnownSubject || (!topic.subject && (vendor || cost || topic.type || isPeriodOnly));
  return isSearch ? { name: "search_entries", input: omitUndefined(input) } : null;
}

/** "When was it?" with nothing to refer to is not a question about the latest entry. */
function lacksObject({ name, input }, { rest, periods }) {
  if (Object.keys(input).length > 0 || periods.length > 0) return false;
  if (name === "find_last_service") return !LATEST_PATTERN.test(rest) || hasPronoun(rest);
  if (name === "total_spending") return !WHOLE_RECORD_PATTERN.test(rest);
  return name === "search_entries" && !WHOLE_RECORD_PATTERN.test(rest);
}

function planCall(question, filters, previousCall) {
  const { rest, periods } = filters;
  if (
    previousCall &&
    periods.length === 0 &&
    /^(and |what about )+(in )?(total|overall|all|altogether|ever)\W*$/.test(rest)
  ) {
    return continueCall(previousCall, { period: "all time" });
  }
  const intentText = rest.replace(CONTINUATION_LEAD_PATTERN, "");
  const intent = findIntent(intentText);
  if (!intent) return planFragment(question, filters, previousCall);
  if (intent.tool === "find_guide") return { name: intent.tool, input: { query: question } };

  const call = applyLimit({ name: intent.tool, input: readIntentInput(intent, filters) }, filters);
  const referent = previousCall?.name === "draft_entry" ? undefined : previousCall;
  const resolvedCall = resolveReference(call, rest, referent);
  return lacksObject(resolvedCall, filters) ? null : resolvedCall;
}

/**
 * Maps one question to tool calls: one for each period that it names, and none when it is not
 * understood.
 * @throws {UnclearInputError}
 */
export function planCalls(record, question, previousCall) {
  const filters = extractFilters(record, resolveRelativePeriod(record, question, previousCall));
  const call = planCall(question, filters, previousCall);
  if (!call) return [];
  if (call.name === "compare_spending")
    return [planComparison(call, filters.periods, previousCall)];
  if (filters.periods.length === 0 || call.name === "find_guide") return [call];

  const periods = mergeAdjacentPeriods(filters.periods);
  const isIntersection = periods.length > 1 && periods.some(({ from, to }) => !from || !to);
  if (periods.length > MAX_PERIOD_COUNT || isIntersection) {
    throw new UnclearInputError("Please name one period, such as “from March to June 2025”.");
  }
  return periods.map(({ phrase }) => ({ ...call, input: { ...call.input, period: phrase } }));
}
