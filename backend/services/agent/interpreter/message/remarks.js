// A remark is a clause beside a question, such as "We're selling soon" or "The furnace is loud".

import { removeFiller } from "../../language/fillerWords.js";
import { normalizeQuestion } from "../../language/normalizeText.js";
import { findPeriods } from "../../language/periods.js";
import { removeVerbs } from "../../language/subjects.js";
import { findTopics, listStems } from "../../language/terms.js";
import { omitUndefined } from "../../omitUndefined.js";
import { hasEntryAbout } from "../../tools/selectEntries.js";
import { UnclearInputError } from "../../UnclearInputError.js";
import { TOO_LONG_REPLY } from "../fixedReplies.js";
import { hasPronoun } from "../followUps/followUpKinds.js";

// Each word is searched for in every entry.
const MAX_WORD_COUNT = 30;
// A phrase such as "On average," has no subject or full stop, and is part of its question.
const SENTENCE_PATTERN = new RegExp(
  [
    "^(?:i|im|ive|we|were|weve|my|our|its|this is)\\b|^the .* (?:is|are|was|has)\\b|[.!]$",
    // With "I" or an article omitted: "doing my taxes", "need to call them", "realtor is asking".
    "^(?:just )?(?:do|work|try|gett|fill|fil|sell|think|mak|putt|plann|prepar|refinanc|updat|sort)ing\\b",
    "^(?:(?:need|want|have|about) to|gotta|tax time)\\b|^(?:\\w+ ){1,3}(?:wants|needs|asked|is (?:asking|coming))\\b",
  ].join("|"),
);
const FILTER_HINT_PATTERN =
  /\d|\b(?:only|just(?! (?:wonder|curious|want|need|try|check))|not(?! sure)|except|ignore|exclude|skip|leave|count|include|mean|average|year|month|week|spring|summer|fall|winter)\b/;
const WHOLE_RECORD_PATTERN =
  /\bhave (?:i|we) spent (?:in total|overall)|\b(?:the|my|our) (?:house|home)\b/;
// "Working on the pool" names an object, although the record lacks it.
const OBJECT_PATTERN =
  /\b(?:on|about|\w+ing|redo|fix|replace) the (?!house|home|place|budget|tax|books|numbers|paperwork|record|app)/;
// "We list the house next month" dates a plan, not the question.
const PLAN_DATE_PATTERN =
  /(?<=\b(?:selling|listing|moving|closing|refinancing)\b.*)\b(?:next|this|in the) \w+/;

/** The words of `text` that name a topic or occur in an entry. */
function listRecordWords(record, text) {
  const words = removeFiller(text, "and or");
  if (words.length > MAX_WORD_COUNT) throw new UnclearInputError(TOO_LONG_REPLY);
  const namesTopic = (phrase) => findTopics(listStems(phrase)).length > 0;
  const isTopicPair = (first = "", second = "") =>
    !namesTopic(first) && !namesTopic(second) && namesTopic(`${first} ${second}`);
  return words.filter(
    (word, index) =>
      namesTopic(word) ||
      isTopicPair(words[index - 1], word) ||
      isTopicPair(word, words[index + 1]) ||
      hasEntryAbout(record, word),
  );
}

function namesObject(record, text) {
  return removeVerbs(listRecordWords(record, text).join(" ")) !== "";
}

/** True when `question` means the same without `remark`. */
export function isIncidentalRemark(record, remark, question) {
  const text = normalizeQuestion(remark).replace(PLAN_DATE_PATTERN, "");
  if (!SENTENCE_PATTERN.test(text) || FILTER_HINT_PATTERN.test(text)) return false;
  const questionText = normalizeQuestion(question);
  const isSelfContained =
    WHOLE_RECORD_PATTERN.test(questionText) || namesObject(record, questionText);
  return isSelfContained || !(namesObject(record, text) || OBJECT_PATTERN.test(text));
}

/** In "We had the roof fixed in 2025. Who did it?", the search that "it" refers to. */
export function createRemarkCall(record, remark, question) {
  const text = normalizeQuestion(remark);
  const questionText = normalizeQuestion(question);
  const needsContext = hasPronoun(questionText) && !namesObject(record, questionText);
  if (!needsContext || !SENTENCE_PATTERN.test(text)) return undefined;

  const { periods, rest } = findPeriods(text, record);
  // A noun that the record lacks must match nothing, so that "it" is not an earlier subject.
  const [, unknownNoun] =
    /\b(?:the|my|our) (\w+(?: \w+)?) (?:is|was|has|broke|keeps)\b/.exec(rest) ?? [];
  const subject = namesObject(record, rest) ? listRecordWords(record, rest).join(" ") : unknownNoun;
  if (!subject || periods.length > 1) return undefined;
  return { name: "search_entries", input: omitUndefined({ subject, period: periods[0]?.phrase }) };
}
