import { convertSpokenNumbers } from "../language/spokenNumbers.js";
import { findTopics, listRequiredTerms, listStems, toTerm } from "../language/terms.js";
import { TOPICS } from "../language/vocabulary.js";
import { hasPronoun } from "./followUps.js";
import { FILTER_HINT_PATTERN, removeLeadIn } from "./removeLeadIn.js";

const QUESTION_SEPARATOR =
  /(?<=\?) (?=(?:and |also,? )?(?:how|what|when|who|is|did)\b)|,? (?=and (?:how|what|when|who) (?!about\b)\w+ )/i;
const PREAMBLE_PATTERN = /^([^?]+)[.!] ((?:how|what|when|who|which|is|did|do|can)\b.*)$/i;

/** "The furnace is loud. How old is it?" gives "it" its meaning; other remarks are dropped. */
function extractPreamble(text) {
  const [, preamble, question] = PREAMBLE_PATTERN.exec(text) ?? [];
  if (!preamble) return { rest: text };
  const topics = [...new Set(findTopics(listStems(preamble)))];
  if (
    topics.length === 1 &&
    listRequiredTerms(listStems(preamble)).includes(toTerm(topics[0])) &&
    hasPronoun(question.toLowerCase())
  ) {
    const subject = TOPICS[topics[0]].names.split(",")[0];
    return { rest: question, impliedCall: { name: "search_entries", input: { subject } } };
  }
  const isSelfContained = topics.length === 0 || findTopics(listStems(question)).length > 0;
  return { rest: isSelfContained && !FILTER_HINT_PATTERN.test(preamble) ? question : text };
}

/** @returns {{parts: string[], impliedCall?: object}} `impliedCall` stands for an opening remark. */
export function splitMessage(message) {
  const text = removeLeadIn(convertSpokenNumbers(message.replace(/\s+/g, " ").trim()));
  const { rest, impliedCall } = extractPreamble(text);
  return { parts: rest.split(QUESTION_SEPARATOR), impliedCall };
}
