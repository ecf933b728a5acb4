import { foldText } from "../language/normalizeText.js";
import { combineResults } from "../tools/combineResults.js";
import { runTool } from "../tools/index.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { planDraft } from "./drafts/planDraft.js";
import { ABILITIES, findFixedReply, TOO_LONG_REPLY } from "./fixedReplies.js";
import { splitMessage } from "./message/splitMessage.js";
import { planCalls } from "./planCalls.js";
import { planPriceCheck, PRICE_CHECK_NOTE } from "./planPriceCheck.js";
import { MOVE_IN_PATTERN } from "./rephraseQuestion.js";
import { replaceEntryPeriod } from "./replaceEntryPeriod.js";

const MAX_QUESTION_COUNT = 3;
const MAX_MESSAGE_LENGTH = 1000;
const MOVE_IN_NOTE = "I don't know when you moved in, so this covers everything recorded.";

/** Returns the result of `createAnswer`, or its UnclearInputError as the answer. */
function catchUnclearInput(createAnswer) {
  try {
    return createAnswer();
  } catch (error) {
    if (!(error instanceof UnclearInputError)) throw error;
    return { results: [{ text: error.message }] };
  }
}

/** @returns {{results: object[], toolCall?: object}} `toolCall` is absent when no tool answered. */
function answerMessagePart(record, text, previousCall) {
  const foldedText = foldText(text);
  const fixedReply = findFixedReply(foldedText);
  if (fixedReply) return { results: [fixedReply] };
  const draftCall = planDraft(record, text, previousCall);
  if (draftCall) return { results: [runTool(record, draftCall)], toolCall: draftCall };

  const { text: question, note } = replaceEntryPeriod(record, text);
  // A draft is not in the record, so a question cannot refer to it.
  const contextCall = previousCall?.name === "draft_entry" ? undefined : previousCall;
  const calls = planCalls(record, question, contextCall);
  if (calls.length === 0) return { results: [{ text: `I didn't understand that. ${ABILITIES}` }] };
  const results = calls.map((call) => runTool(record, call));
  if (note) results.push({ text: note });
  if (MOVE_IN_PATTERN.test(foldedText)) results.push({ text: MOVE_IN_NOTE });
  return { results, toolCall: calls.at(-1) };
}

function answerMessage(record, message, previousCall) {
  if (message.length > MAX_MESSAGE_LENGTH) throw new UnclearInputError(TOO_LONG_REPLY);
  const fixedReply = findFixedReply(foldText(message));
  if (fixedReply) return { results: [fixedReply] };
  const priceCall = planPriceCheck(record, message);
  if (priceCall) {
    return {
      results: [{ text: PRICE_CHECK_NOTE }, runTool(record, priceCall)],
      toolCall: priceCall,
    };
  }
  const { parts, remarkCall } = splitMessage(record, message);
  if (parts.length > MAX_QUESTION_COUNT) throw new UnclearInputError(TOO_LONG_REPLY);

  const results = [];
  let toolCall = remarkCall ?? previousCall;
  for (const part of parts) {
    const answer = catchUnclearInput(() => answerMessagePart(record, part, toolCall));
    results.push(...answer.results);
    toolCall = answer.toolCall;
  }
  return { results, toolCall };
}

/**
 * The built-in interpreter. It answers only when it can account for every word of a question.
 * @param {import("../loadRecord.js").AgentRecord} record
 * @param {{name: string, input: object} | null} [previousCall] The previous answer's `toolCall`.
 * @returns {{text: string, links: object[], draft: object | null, toolCall?: object}}
 */
export function answerQuestion(record, message, previousCall) {
  const { results, toolCall } = catchUnclearInput(() =>
    answerMessage(record, message, previousCall),
  );
  return { ...combineResults(results), toolCall };
}
