import { UnclearInputError } from "../UnclearInputError.js";
import { applyLimit } from "./applyLimit.js";
import { extractFilters } from "./extractFilters.js";
import { extractSubject } from "./extractSubject.js";
import {
  continueCall,
  hasPronoun,
  omitUndefined,
  readsEntries,
  resolveEarlierEntry,
  resolveListRequest,
  resolveReference,
  resolveRelativePeriod,
  resolveVendorReference,
} from "./followUps.js";
import { findIntent } from "./intents/index.js";
import { AMOUNT_WORDS, ENTRY_WORDS, MONEY_PATTERN } from "./intents/sharedWords.js";
import { narrowToPurchase } from "./narrowToPurchase.js";
import { narrowToService } from "./narrowToService.js";
import { mergeAdjacentPeriods } from "./periodLists.js";
import { planFragment } from "./planFragment.js";

const CONTINUATION_LEAD_PATTERN = /^(and )?((what|how) about\b ?|same for )?/;
const LATEST_PATTERN = /\b(last|latest|recent|recently|newest)\b/;
const LOWEST_PATTERN = /\b(least|cheapest|lowest)\b/;
const WHOLE_RECORD_PATTERN =
  /\b(spen[dt]|spending|paid|total|sum|much\W*$|costs?|expenses|put|invested|all|everything|entries|records?|history|timeline|logged|done|recent|recently|lately)\b/;
const ALL_TIME_FOLLOW_UP_PATTERN =
  /^(and |what about )+(in )?(total|overall|all|altogether|ever)\W*$/;

function readIntentInput(intent, { rest, vendor, cost, excluding }) {
  const isAboutAmount = intent.tool.endsWith("_spending") || MONEY_PATTERN.test(rest);
  const sharedWords = readsEntries({ name: intent.tool })
    ? [ENTRY_WORDS, isAboutAmount ? AMOUNT_WORDS : ""]
    : [];
  const explainedWords = [intent.words, ...sharedWords].join(" ");
  const topic = extractSubject(rest, explainedWords);
  const groupOrder = intent.input?.groupBy && LOWEST_PATTERN.test(rest) ? "lowest" : undefined;
  return omitUndefined({ ...intent.input, ...topic, groupOrder, vendor, cost, excluding });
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

/** "When was it?" with nothing to refer to is not a question about the latest entry. */
function lacksObject({ name, input }, { rest, periods }) {
  if (Object.keys(input).length > 0 || periods.length > 0) return false;
  if (name === "find_last_service") return !LATEST_PATTERN.test(rest) || hasPronoun(rest);
  if (name === "total_spending") return !WHOLE_RECORD_PATTERN.test(rest);
  return name === "search_entries" && !WHOLE_RECORD_PATTERN.test(rest);
}

function planCall(record, question, filters, previousCall) {
  const { rest, periods } = filters;
  if (previousCall && periods.length === 0 && ALL_TIME_FOLLOW_UP_PATTERN.test(rest)) {
    return continueCall(previousCall, { period: "all time" });
  }
  const followUpCall =
    resolveEarlierEntry(record, rest, previousCall) ?? resolveListRequest(filters, previousCall);
  if (followUpCall) return followUpCall;
  const intentText = rest.replace(CONTINUATION_LEAD_PATTERN, "");
  const intent = findIntent(intentText);
  if (!intent) return planFragment(question, filters, previousCall);
  if (intent.tool === "find_guide") return { name: intent.tool, input: { query: question } };

  const call = applyLimit({ name: intent.tool, input: readIntentInput(intent, filters) }, filters);
  const referent = previousCall?.name === "draft_entry" ? undefined : previousCall;
  const resolvedCall =
    resolveVendorReference(record, call, rest, referent) ?? resolveReference(call, rest, referent);
  if (lacksObject(resolvedCall, filters)) return null;
  return narrowToService(record, narrowToPurchase(record, resolvedCall, filters), filters);
}

/**
 * Maps one question to tool calls: one for each period that it names, and none when it is not
 * understood.
 * @throws {UnclearInputError}
 */
export function planCalls(record, question, previousCall) {
  const filters = extractFilters(record, resolveRelativePeriod(record, question, previousCall));
  const call = planCall(record, question, filters, previousCall);
  if (!call) return [];
  if (call.name === "compare_spending") {
    return [planComparison(call, filters.periods, previousCall)];
  }
  if (filters.periods.length === 0 || call.name === "find_guide") return [call];

  const periods = mergeAdjacentPeriods(filters.periods);
  return periods.map(({ phrase }) => ({ ...call, input: { ...call.input, period: phrase } }));
}
