import { AUXILIARY, WH_WORD } from "../language/questionWords.js";
import { isVocabularyTerm, listRequiredTerms, listStems } from "../language/terms.js";
import { omitUndefined } from "../omitUndefined.js";
import { findGuides } from "../tools/guideTool.js";
import { hasEntryAbout } from "../tools/selectEntries.js";
import { extractSubject } from "./extractSubject.js";
import { continueCall, narrowCall } from "./followUps/continueCall.js";
import { isContinuation, isNarrowing } from "./followUps/followUpKinds.js";
import { givesRequestedFacts } from "./intents/requestedFacts.js";
import { ENTRY_WORDS } from "./intents/sharedWords.js";

const SYMPTOM_PATTERN =
  /\b(is|are|keeps?|wont|isnt|doesnt|has|have|not?|stopped|makes?|smells?|theres)\b|ing\b|^(my|our|the) \w+ \w/;
const QUESTION_PATTERN = new RegExp(`^(${WH_WORD}|${AUXILIARY})\\b`);

function isKnownSubject(record, subject) {
  const isVocabulary = listRequiredTerms(listStems(subject)).every(isVocabularyTerm);
  return isVocabulary || hasEntryAbout(record, subject);
}

/** Plans a message that selects no intent: a follow-up, a symptom, or only filters. */
export function planFragment(
  record,
  question,
  { rest, period, vendor, cost, excluding },
  previousCall,
) {
  const isFollowUp = previousCall && (isContinuation(rest) || isNarrowing(rest));
  const isSymptom = isFollowUp
    ? previousCall.name === "find_guide"
    : SYMPTOM_PATTERN.test(rest) && !QUESTION_PATTERN.test(rest) && findGuides(question).length > 0;
  if (isSymptom) return { name: "find_guide", input: { query: question } };

  const topic = extractSubject(record, rest, `same meant ${ENTRY_WORDS}`);
  const input = omitUndefined({ ...topic, period, vendor, cost, excluding });
  if (Object.keys(input).length === 0) return null;

  const hasTopic = input.subject || input.type || vendor;
  if (previousCall && (isNarrowing(rest) || (excluding && !hasTopic))) {
    return narrowCall(previousCall, input);
  }
  if (isFollowUp || (previousCall && !hasTopic)) return continueCall(record, previousCall, input);
  if (!givesRequestedFacts("search_entries", rest)) return null;
  if (input.subject && !isKnownSubject(record, input.subject)) return null;
  // After "How old is the roof?", "water heater?" asks the same about another subject.
  const replacesSubject = previousCall?.input.subject && !period;
  return replacesSubject
    ? continueCall(record, previousCall, input)
    : { name: "search_entries", input };
}
