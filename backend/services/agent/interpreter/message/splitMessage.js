import { AUXILIARY, REQUEST_VERB, WH_WORD } from "../../language/questionWords.js";
import { convertSpokenNumbers } from "../../language/spokenNumbers.js";
import { isDraftCommand } from "../drafts/planDraft.js";
import { createRemarkCall, isIncidentalRemark } from "./remarks.js";
import { rephraseClaim } from "./rephraseClaim.js";

const GREETING_PATTERN =
  /^(?:(?:(?:hi|hey|hello)(?: there)?|good (?:morning|afternoon|evening)|so|ok|okay|alright|well|um+|uh+|hmm+|oh|yo|sorry|thanks|great|cool|no(?=,? i mean)|btw|by the way|(?:a |one )?(?:quick|dumb|silly|more|another) question|(?:just |out of )curi(?:ous|osity))\b[\s,.!:;-]+)+(?=\w)/i;
const CLOSING_PATTERN =
  /[,.]? (?:(?:(?:can|could) you|please) (?:help(?: me)?(?: out)?|(?:add|log|save|record) (?:it|that|this))|thanks|thank you|thx)\W*$/i;
// "Can you help me?" before the question itself.
const OPENING_REQUEST_PATTERN =
  /^(?:(?:can|could) you (?:help|tell|remind)(?: me)?(?: out| with something)?|can i ask(?: you)?(?: a question| something)?|do you know)[?,:] (?=\w)/i;
const PURPOSE_PATTERN =
  /,? for (?:(?:my|our|the) )?(?:taxes|tax purposes|accountant|realtor)\b|,? for (?:my|our|the) insurance\b/i;

// "'25" is expanded here, because folding drops the apostrophe and leaves "March 25".
const ELIDED_YEAR_PATTERN = /(?<!\w)['’‘]([0-4]\d)\b(?!['’])/g;
// "Did we?" or "Any idea?" beside a question repeats it.
const ECHO_PATTERN = new RegExp(
  `^(?:(?:or )?${AUXILIARY}(?:n['’]?t)? (?:i|we|it|they)(?: ever| not)?|(?:do you )?(?:know|remember)|any idea|right|yes or no)\\W*$`,
  "i",
);

const FIGURE_REQUEST =
  "(?:(?:i|we) )?(?:just )?(?:need|want) (?:\\w+ ){0,2}(?:totals?|numbers|figures|spending)\\b";
const TERSE_TOTAL = "totals? (?:for|in|spent|spending)\\b(?!.*\\$)";
const SUBJECT_WORD = "(?:i|we|you|it|that|they|he|she|there|the|my|our|any\\w*)";
// "When we moved in" and "which cost $120" are subordinate clauses, not questions.
const QUESTION_START = `(?:${WH_WORD}\\b(?! (?:i|we|the|cost)\\b)|${AUXILIARY} ${SUBJECT_WORD}\\b|${REQUEST_VERB} (?:me|my|all|the)\\b|${FIGURE_REQUEST}|${TERSE_TOTAL})`;
const QUESTION_PATTERN = new RegExp(`^(?:and |also,? )?${QUESTION_START}|\\?$`, "i");
const CLAUSE_SEPARATOR = new RegExp(
  [
    `(?<=[.!?;:,]| -) (?:(?:so|but|also),? )?(?=(?:and )?${QUESTION_START})`,
    ` (?=and ${QUESTION_START})|(?<!\\b(?:i|we|just|and)) (?=${FIGURE_REQUEST})`,
    `(?<=\\?) |(?<=\\w{4}[.!]) (?=(?:i|we|my|our)\\b)`,
  ].join("|"),
  "i",
);

// The verb before an indirect question, as in "my realtor asked when the roof was done".
const ASKING_VERB =
  "know|(?:tell|remind) me|remember|recall|forg[eo]t|wonder(?:ing)?|curious|ask(?:ed|ing|s)|find out|figure out|(?<=^|you |me |please )(?:see|check)|any idea|not sure|but";
const INDIRECT_QUESTION_PATTERN = new RegExp(
  `^(.*?\\b(?:${ASKING_VERB}))[,:]? (?:(?:if|whether) (.*?)|(${WH_WORD}\\b.*?))[.?!]*$`,
  "i",
);

/** "I can't recall if we tested for radon" becomes a remark and "did we tested for radon?". */
function splitIndirectQuestion(clause) {
  const [, remark, yesNoClause, whClause] = INDIRECT_QUESTION_PATTERN.exec(clause) ?? [];
  if (!remark || new RegExp(`^${WH_WORD}\\b`, "i").test(remark)) {
    return [{ text: clause, isQuestion: QUESTION_PATTERN.test(clause) }];
  }
  return [
    { text: `${remark}.`, isQuestion: false },
    { text: `${whClause ?? `did ${yesNoClause}`}?`, isQuestion: true },
  ];
}

function splitClauses(message) {
  const text = convertSpokenNumbers(message.replace(/\s+/g, " ").trim())
    .replace(GREETING_PATTERN, "")
    .replace(OPENING_REQUEST_PATTERN, "")
    .replace(CLOSING_PATTERN, "")
    .replace(PURPOSE_PATTERN, "")
    .replace(ELIDED_YEAR_PATTERN, "20$1");
  // An entry keeps the owner's text, even where it reads as a question.
  if (isDraftCommand(text)) return [{ text, isQuestion: false }];
  const clauses = rephraseClaim(text).split(CLAUSE_SEPARATOR).flatMap(splitIndirectQuestion);
  const ownClauses = clauses.filter((clause) => !ECHO_PATTERN.test(clause.text));
  return ownClauses.some(({ isQuestion }) => isQuestion) ? ownClauses : clauses;
}

/**
 * Splits a message into its questions. A remark beside them is dropped when it narrows nothing, is
 * the context of a question that says "it", and otherwise stays in the question's text.
 * @returns {{parts: string[], remarkCall?: object}} `remarkCall` replaces the previous call.
 */
export function splitMessage(record, message) {
  const clauses = splitClauses(message);
  const firstIndex = clauses.findIndex(({ isQuestion }) => isQuestion);
  const joinClauses = (list) => list.map(({ text }) => text).join(" ");
  if (firstIndex === -1) return { parts: [joinClauses(clauses)] };

  const parts = [];
  for (const { text, isQuestion } of clauses.slice(firstIndex)) {
    if (isQuestion) parts.push(text);
    else if (!isIncidentalRemark(record, text, parts.at(-1))) parts.push(`${parts.pop()} ${text}`);
  }

  const preamble = joinClauses(clauses.slice(0, firstIndex));
  if (preamble === "") return { parts };
  const remarkCall = createRemarkCall(record, preamble, parts[0]);
  if (remarkCall || isIncidentalRemark(record, preamble, parts[0])) return { parts, remarkCall };
  return { parts: parts.with(0, `${preamble} ${parts[0]}`) };
}
