import { answerQuestion } from "../../services/agent/interpreter/answerQuestion.js";
import { SAMPLE_RECORD } from "./sampleRecord.js";

const EMPTY_RESULT_PATTERN = /^(I found no|You have no \w+ for|No (entry|company))\b/;

/** True when no tool answered, as when the agent asks back, or when the tool found nothing. */
function isDecline({ text, links, draft, toolCall }) {
  return EMPTY_RESULT_PATTERN.test(text) || (!toolCall && !draft && links.length === 0);
}

/**
 * Asks a question about `record`.
 * @param {object} testCase
 * @param {string} [testCase.after] A question to ask first, for a follow-up.
 * @param {string[]} testCase.expected Texts that the answer, or its draft as JSON, must contain.
 *   Empty when the record has no answer.
 * @returns `outcome` is "declined" when the agent asked back or gave no answer although the record
 *   has one. Any other miss is "wrong_number" when it has a digit, and else "off_target".
 */
export function gradeCase({ question, after, expected }, record = SAMPLE_RECORD) {
  const previousCall = after && answerQuestion(record, after).toolCall;
  const answer = answerQuestion(record, question, previousCall);
  const answerText = answer.draft ? JSON.stringify(answer.draft) : answer.text;
  const isRefusal = isDecline(answer);
  const isRight =
    expected.length > 0 ? expected.every((part) => answerText.includes(part)) : isRefusal;
  if (isRight) return { question, answerText, outcome: "right" };
  if (isRefusal) return { question, answerText, outcome: "declined" };
  return { question, answerText, outcome: /\d/.test(answerText) ? "wrong_number" : "off_target" };
}
