import { removeActionWords } from "../language/subjects.js";
import { omitUndefined } from "../omitUndefined.js";
import { readsEntries } from "../tools/index.js";
import { applyLimit } from "./applyLimit.js";
import { applyImpliedFilters } from "./applyImpliedFilters.js";
import { expandCall } from "./expandCall.js";
import { extractFilters } from "./extractFilters.js";
import { extractSubject } from "./extractSubject.js";
import { hasPronoun, isContinuation, isSubsetQuestion } from "./followUps/followUpKinds.js";
import {
  inheritYear,
  planRelativeCall,
  replaceRelativePhrases,
} from "./followUps/relativePhrases.js";
import { resolveFollowUp } from "./followUps/resolveFollowUp.js";
import { findIntent } from "./intents/index.js";
import {
  AMOUNT_WORDS,
  ENTRY_WORDS,
  MONEY_PATTERN,
  VENDOR_NOUN,
  VISIT_WORDS,
} from "./intents/sharedWords.js";
import { moveVendorFromSubject } from "./moveVendorFromSubject.js";
import { planFragment } from "./planFragment.js";

const CONTINUATION_PREFIX_PATTERN = /^(and )?((what|how) about\b ?|same for )?/;
const LATEST_PATTERN = /\b(last|latest|recent|recently|newest)\b/;
const LOWEST_PATTERN = /\b(least|cheapest|lowest)\b/;
const WHOLE_RECORD_PATTERN =
  /\b(spen[dt]|spending|paid|total|sum|much\W*$|costs?|expenses|put|invested|all|everything|entries|records?|history|timeline|logged|done|recent|recently|lately)\b/;
const HIRING_PATTERN = new RegExp(
  `\\b(${VENDOR_NOUN}|used?|hired?|work(ed)?|paid|people|come|been)\\b`,
);
// In "did I spend over $500", the amount is compared with the total and filters no entry.
const TOTAL_THRESHOLD_PATTERN =
  /^(did|have) (i|we) (spen[dt]|pa(y|id))\b(?!.*\b(any|single|one)(?!( one| single)? (year|month)))|^(is|was) there any (year|month)/;

function extractTopic(record, intent, { rest, vendor }) {
  if (!readsEntries({ name: intent.tool })) return extractSubject(record, rest, intent.words);
  const isAboutAmount = intent.tool.endsWith("_spending") || MONEY_PATTERN.test(rest);
  const words = [intent.words, ENTRY_WORDS, isAboutAmount ? AMOUNT_WORDS : ""].join(" ");
  const topic = extractSubject(record, rest, `${words} ${VISIT_WORDS}`);
  // "The plumber's visits" are the plumber's entries, but "visits" alone are not all entries.
  const hasObject = removeActionWords(topic.subject ?? "") !== "" || vendor || hasPronoun(rest);
  return hasObject || topic.type ? topic : extractSubject(record, rest, words);
}

function createIntentCall(record, intent, filters) {
  const { rest, period, vendor, cost, excluding } = filters;
  const isThreshold = intent.tool === "total_spending" && TOTAL_THRESHOLD_PATTERN.test(rest);
  const input = omitUndefined({
    ...intent.input,
    ...extractTopic(record, intent, filters),
    groupOrder: intent.input?.groupBy && LOWEST_PATTERN.test(rest) ? "lowest" : undefined,
    // A comparison takes its periods in `expandCall`, and may inherit the first.
    period: intent.tool === "compare_spending" ? undefined : period,
    cost: isThreshold ? undefined : cost,
    vendor,
    excluding,
  });
  return applyLimit({ name: intent.tool, input }, filters);
}

/** "When?" or "what did it cost?" with no filter is not a question about the whole record. */
function lacksObject({ name, input }, text) {
  if (Object.keys(input).length > 0) return false;
  if (name === "find_last_service") return !LATEST_PATTERN.test(text);
  if (name === "list_vendors") return !HIRING_PATTERN.test(text);
  return ["total_spending", "search_entries"].includes(name) && !WHOLE_RECORD_PATTERN.test(text);
}

function readFilters(record, question, previousCall) {
  const filters = extractFilters(record, replaceRelativePhrases(record, question, previousCall));
  const { rest, periods } = filters;
  const isFollowUp = isContinuation(rest) || isSubsetQuestion(rest) || !findIntent(rest);
  const phrase = periods[0]?.phrase;
  const period = phrase && isFollowUp ? inheritYear(record, phrase, previousCall) : phrase;
  return { ...filters, period };
}

function planCall(record, question, filters, previousCall) {
  const { rest, period, vendor, cost, excluding } = filters;
  const hasFilter = period || vendor || cost || excluding;
  const relativeCall = !hasFilter && planRelativeCall(record, rest, previousCall);
  if (relativeCall) return relativeCall;

  const intent = findIntent(rest.replace(CONTINUATION_PREFIX_PATTERN, ""));
  if (!intent) return planFragment(record, question, filters, previousCall);
  if (intent.tool === "find_guide") return { name: intent.tool, input: { query: question } };

  const intentCall = createIntentCall(record, intent, filters);
  return resolveFollowUp(record, intentCall, rest, previousCall);
}

/**
 * Maps one question to tool calls, or to none when it is not understood.
 * @throws {import("../UnclearInputError.js").UnclearInputError}
 */
export function planCalls(record, question, previousCall) {
  const filters = readFilters(record, question, previousCall);
  const call = planCall(record, question, filters, previousCall);
  if (!call) return [];
  if (call.name === "find_guide") return [call];
  return expandCall(call, filters)
    .map((partCall) => moveVendorFromSubject(record, partCall))
    .flatMap((partCall) => applyImpliedFilters(record, partCall, filters.rest))
    .filter((partCall) => !lacksObject(partCall, filters.rest));
}
