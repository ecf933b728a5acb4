import { foldText } from "../language/normalizeText.js";
import { combineResults } from "../tools/combineResults.js";
import { runTool } from "../tools/index.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { ABILITIES, FIXED_REPLIES } from "./fixedReplies.js";
import { planCalls } from "./planCalls.js";
import { readStatement } from "./readStatement.js";
import { MOVE_IN_PATTERN } from "./rephraseQuestion.js";
import { splitMessage } from "./splitMessage.js";

const MAX_QUESTION_COUNT = 3;
const MAX_MESSAGE_LENGTH = 1000;
const MOVE_IN_NOTE = "I don't know when you moved in, so this covers everything recorded.";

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
    const results = calls.map((call) => runTool(record, call));
    if (MOVE_IN_PATTERN.test(foldText(text))) results.push({ text: MOVE_IN_NOTE });
    return { results, toolCall: calls.at(-1) };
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
