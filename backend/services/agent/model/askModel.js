import { ModelServerError } from "../../../adapters/modelServer.js";
import { combineResults } from "../tools/combineResults.js";
import { runTool } from "../tools/index.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { findUnsupportedFigures } from "./findUnsupportedFigures.js";
import { createMessages, TOOL_DEFINITIONS } from "./prompt.js";

const MAX_ROUND_COUNT = 4;
const MAX_CALLS_PER_ROUND = 4;

const removeCurrency = (text) => text.replace(/\$|dollars/g, "");

/** Returns `{result}`, or `{error}` for the model to correct. */
function runModelCall(record, call, ownerText) {
  const cost = String(call.input?.cost ?? "");
  if (findUnsupportedFigures(removeCurrency(cost), removeCurrency(ownerText)).length > 0) {
    return { error: `cost must be an amount that the owner wrote; received ${cost}` };
  }
  try {
    return { result: runTool(record, call) };
  } catch (error) {
    if (!(error instanceof UnclearInputError)) throw error;
    return { error: error.message };
  }
}

/** Keeps the model's wording only when each of its figures came from a tool. */
function createAnswer(content, completedCalls) {
  if (completedCalls.length === 0) return null;
  const combined = combineResults(completedCalls.map(({ result }) => result));
  const text = typeof content === "string" ? content.trim() : "";
  // The tool's wording for a draft cannot claim that the entry was saved.
  const isUsable =
    text !== "" && !combined.draft && findUnsupportedFigures(text, combined.text).length === 0;
  const { name, input } = completedCalls.at(-1);
  return {
    ...combined,
    text: isUsable ? text : combined.text,
    toolCall: { name, input: input ?? {} },
  };
}

/**
 * Lets the model call tools until it answers.
 * @returns {Promise<object | null>} Null when no tool call succeeded, since nothing then supports
 *   the model's words.
 * @throws {ModelServerError} on a fault, a timeout or too many rounds
 */
export async function askModel({ modelServer, config }, { record, question, history }) {
  const signal = AbortSignal.timeout(config.agentTimeoutMs);
  const messages = createMessages(question, history);
  const ownerText = [question, ...history.map((exchange) => exchange.question)].join("\n");
  const completedCalls = [];

  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    const request = { messages, tools: TOOL_DEFINITIONS, signal };
    const { message, toolCalls } = await modelServer.requestToolCalls(request);
    if (toolCalls.length === 0) return createAnswer(message.content, completedCalls);
    if (toolCalls.length > MAX_CALLS_PER_ROUND) {
      throw new ModelServerError(
        `A round may have at most ${MAX_CALLS_PER_ROUND} tool calls; received ${toolCalls.length}`,
      );
    }

    messages.push(message);
    for (const call of toolCalls) {
      const { result, error } = runModelCall(record, call, ownerText);
      if (result) completedCalls.push({ ...call, result });
      const content = JSON.stringify({ data: result?.text, error });
      messages.push({ role: "tool", tool_call_id: call.id, content });
    }
  }
  throw new ModelServerError(`The model gave no answer in ${MAX_ROUND_COUNT} rounds`);
}
