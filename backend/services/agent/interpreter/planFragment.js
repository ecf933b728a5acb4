import { listRequiredTerms, listStems } from "../language/terms.js";
import { findGuides } from "../tools/issueTools.js";
import { extractSubject } from "./extractSubject.js";
import { continueCall, isContinuation, omitUndefined } from "./followUps.js";
import { ENTRY_WORDS } from "./intents/sharedWords.js";

const SYMPTOM_PATTERN =
  /\b(is|are|keeps?|wont|isnt|doesnt|has|have|not?|stopped|makes?|smells?|theres)\b|ing\b/;

/** A message with no question word: a follow-up, a problem, or only a subject. */
export function planFragment(question, filters, previousCall) {
  const { rest, periods, vendor, cost, excluding } = filters;
  const isFollowUp = previousCall && previousCall.name !== "draft_entry" && isContinuation(rest);
  const isAboutProblem = isFollowUp
    ? previousCall.name === "find_guide"
    : SYMPTOM_PATTERN.test(rest) && findGuides(question).length > 0;
  if (isAboutProblem) return { name: "find_guide", input: { query: question } };

  const topic = extractSubject(rest, `same only ${ENTRY_WORDS}`);
  const input = { ...topic, vendor, cost, excluding };
  const isPeriodOnly = periods.length > 0 && !topic.subject;
  if (isFollowUp || (previousCall && isPeriodOnly)) return continueCall(previousCall, input);

  const terms = listRequiredTerms(listStems(topic.subject ?? ""));
  const isKnownSubject = terms.length > 0 && terms.every((term) => term.startsWith("#"));
  const isSearch =
    isKnownSubject || (!topic.subject && (vendor || cost || topic.type || isPeriodOnly));
  return isSearch ? { name: "search_entries", input: omitUndefined(input) } : null;
}
