import { findTopics, listStems } from "../language/terms.js";

const GREETING_PATTERN =
  /^(?:(?:(?:hi|hey|hello)(?: there)?|good (?:morning|afternoon|evening)|so|ok|okay|alright|well|um+|uh+|hmm+|oh|yo|sorry|btw|by the way|(?:a |one )?(?:quick|dumb|silly|more|another) question|(?:just |out of )curi(?:ous|osity))\b[\s,.!:;-]+)+(?=\w)/i;
const INDIRECT_QUESTION_PATTERN =
  /^(.*?\b(?:know|(?:tell|remind) me|remember|recall|forg[eo]t|wondering|curious|ask(?:ed|ing|s)|find out|figure out|any idea|but))[,:]? ((?:how|what|when|who|which|where)\b.*)$/i;
const CLOSING_PATTERN =
  /[,.]? (?:(?:can|could) you help(?: me)?(?: out)?|thanks|thank you|thx)\W*$/i;
// "We list the house next month" dates a plan, not the question.
const FUTURE_DATE_PATTERN = /(?<=\b(?:selling|listing|moving|closing|refinancing)\b.*)\bnext \w+/i;
const PURPOSE_PATTERN = /,? (?:for (?:my|our|the) (?:taxes|accountant|realtor|insurance))\b/i;

/** Words that may narrow a question, so that their clause cannot be dropped. */
export const FILTER_HINT_PATTERN =
  /\d|\b(only|just(?! wondering)|not|except|ignore|exclude|year|month|week)\b/i;

function isIncidental(clause) {
  return !FILTER_HINT_PATTERN.test(clause) && findTopics(listStems(clause)).length === 0;
}

/** "Hi, my realtor asked when the roof was done" becomes "when the roof was done?". */
export function removeLeadIn(message) {
  const text = message
    .replace(GREETING_PATTERN, "")
    .replace(CLOSING_PATTERN, "")
    .replace(PURPOSE_PATTERN, "");
  const [, leadIn, question] = INDIRECT_QUESTION_PATTERN.exec(text) ?? [];
  if (!question) return text;
  const isDroppable = isIncidental(leadIn.replace(FUTURE_DATE_PATTERN, ""));
  return (isDroppable ? question : text).replace(/[.?!]*$/, "?");
}
