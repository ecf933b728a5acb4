import { foldText } from "../language/normalizeText.js";
import { combineResults } from "../tools/combineResults.js";
import { runTool } from "../tools/index.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { planCalls } from "./planCalls.js";
import { readStatement } from "./readStatement.js";
import { splitMessage } from "./splitMessage.js";

const MAX_QUESTION_COUNT = 3;
const MAX_MESSAGE_LENGTH = 1000;

const ABILITIES = `I can answer from your record:
• what you spent, by period, system or company
• when something was last done, and by whom
• how old a system is, when to replace it, and its warranty
• what's due, and how to raise your score
I can also find a DIY guide, or draft an entry from a sentence like “I cleaned the gutters yesterday”.`;

const FIXED_REPLIES = [
  {
    pattern: /^(hi|hello|hey|good (morning|afternoon|evening))( there)?\W*$/,
    text: `Hello. ${ABILITIES}`,
  },
  {
    pattern:
      /^(help|what (else )?(can|do) you (do|answer|know|help( me)? with)|what can i ask( you)?|who are you)\W*$/,
    text: ABILITIES,
  },
  { pattern: /^((ok|okay|great|perfect|cool|thanks|thank you)\W*)+$/, text: "Any time." },
  {
    pattern: /^((yes|yep|yeah|sure|please|add it|save it|do it)\W*)+$/,
    text: "I never save anything myself. Tap Add entry on a draft to add it.",
  },
  {
    pattern:
      /^(please |can you )?(delete|remove|erase|edit|update|cancel|book|schedule|remind me to|(set|add|create) a (reminder|task))\b/,
    text: "I can't change your record or book anything. You can edit entries in Timeline, and tasks from Home.",
  },
];

function planMessagePart(record, text, previousCall) {
  const draftCall = readStatement(record, text, previousCall);
  return draftCall ? [draftCall] : planCalls(record, text, previousCall);
}

/** @returns {{results: object[], toolCall?: object}} `toolCall` is absent when no tool answered. */
function answerMessagePart(record, text, previousCall) {
  try {
    const calls = planMessagePart(record, text, previousCall);
    if (calls.length === 0)
      return { results: [{ text: `I didn't understand that. ${ABILITIES}` }] };
    return { results: calls.map((call) => runTool(record, call)), toolCall: calls.at(-1) };
  } catch (error) {
    if (!(error instanceof UnclearInputError)) throw error;
    return { results: [{ text: error.message }] };
  }
}

/**
 * The built-in interpreter. It answers only when it can account for every word of a question.
 * @param {import("../loadRecord.js").AgentRecord} record
 * @param {{name: string, input: object} | null} [previousCall] The previous answer's `toolCall`.
 * @returns {{text: string, links: object[], draft: object | null, toolCall?: object}}
 */
export function answerQuestion(record, message, previousCall) {
  const fixedReply = FIXED_REPLIES.find(({ pattern }) => pattern.test(foldText(message)));
  if (fixedReply) return combineResults([fixedReply]);
  const { parts, impliedCall } = splitMessage(message);
  if (parts.length > MAX_QUESTION_COUNT || message.length > MAX_MESSAGE_LENGTH) {
    return combineResults([
      { text: "That's a lot at once. Please send one short question at a time." },
    ]);
  }

  const results = [];
  let toolCall = impliedCall ?? previousCall;
  for (const part of parts) {
    const answer = answerMessagePart(record, part, toolCall);
    results.push(...answer.results);
    toolCall = answer.toolCall;
  }
  return { ...combineResults(results), toolCall };
}
