// How a normalized question depends on the previous one.

const CONTINUATION_PATTERN = /^(and|what about|how about|same for|i meant)\b/;
const NARROWING_PATTERN = /^(and |what about |how about )*(just|only)\b|\bonly\W*$/;
const SUBSET_PATTERN = /(^|\b(much|many|which|any|part) )(out )?of (that|those|these|them|it)\b/;
const PRONOUN_PATTERN =
  /\b(its?|them|they|those|these|he|him|she|her)\b|\b(was|is|whats|did|of|on|for|does|do|break|will|would|all) that\b|\bthat( one)?\W*$/;

const ELLIPTICAL_QUESTIONS = [
  "who(m| by)?( did)?|when|what (date|year|company)|which company|cost|price",
  "how (much|many( times)?|often|long ago|old)",
  "(how much|what) did (i|we) pay|who did the (work|job)|(whats the )?total( cost)?",
  "(by|per) (month|year|company)",
  // "Which was the biggest?", "when was the last one?"
  "((who|when|which|what|how much)( one)?( was| is| cost|s) )?(the )?(first|last|average|(most|least)( expensive| recent)?|\\w+est)( one| time)?",
];
const ELLIPSIS_PATTERN = new RegExp(`^((and|for|by) )*(${ELLIPTICAL_QUESTIONS.join("|")})\\W*$`);

/** "And the roof?" replaces a filter of the previous question. */
export const isContinuation = (text) => CONTINUATION_PATTERN.test(text);

/** "Just the repairs" adds a filter to the previous question. */
export const isNarrowing = (text) => NARROWING_PATTERN.test(text);

/** "How much of that was plumbing?" asks about some of the previous answer's entries. */
export const isSubsetQuestion = (text) => SUBSET_PATTERN.test(text);

export const hasPronoun = (text) => PRONOUN_PATTERN.test(text);

/** "How many times?" omits its subject. */
export const isElliptical = (text) => ELLIPSIS_PATTERN.test(text);
