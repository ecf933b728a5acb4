import { answerQuestion } from "../../services/agent/interpreter/answerQuestion.js";
import { SAMPLE_RECORD } from "./sampleRecord.js";

const REFUSAL_PATTERN =
  /^I (found no|can't|couldn't|didn't understand|can (compare|look|leave|list|add))/;

/**
 * Asks a question about `record`.
 * @param {object} testCase
 * @param {string} [testCase.after] A question to ask first, for a follow-up.
 * @param {string[]} testCase.expected Texts that the answer, or its draft as JSON, must contain.
 *   Empty when the record has no answer.
 * @returns `outcome` is "declined" when the agent said that it had no answer although the record
 *   has one. Any other miss is "wrong_number" when it has a digit, and else "off_target".
 */
export function gradeCase({ question, after, expected }, record = SAMPLE_RECORD) {
  const previousCall = after && answerQuestion(record, after).toolCall;
  const { text, draft } = answerQuestion(record, question, previousCall);
  const answerText = draft ? JSON.stringify(draft) : text;
  const isRefusal = REFUSAL_PATTERN.test(text);
  const isRight =
    expected.length > 0 ? expected.every((part) => answerText.includes(part)) : isRefusal;
  if (isRight) return { question, answerText, outcome: "right" };
  if (isRefusal) return { question, answerText, outcome: "declined" };
  return { question, answerText, outcome: /\d/.test(answerText) ? "wrong_number" : "off_target" };
}
