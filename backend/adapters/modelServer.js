import { setTimeout as delay } from "node:timers/promises";

const LOADING_STATUS = 503;
const RETRY_DELAY_MS = 500;
const MAX_REPLY_TOKENS = 400;

/** The model server was unreachable, too slow, refused the request or sent an unusable reply. */
export class ModelServerError extends Error {
  name = "ModelServerError";
}

/**
 * A client for the chat completions endpoint of llama.cpp's llama-server or Ollama.
 * Neither server has a short timeout of its own, so every call takes an abort `signal`.
 *
 * @param {{url?: string, name?: string, apiKey?: string}} settings
 * @returns the client, or null when `url` is not set
 */
export function createModelServer({ url, name, apiKey }) {
  if (!url) return null;
  const endpoint = `${url.replace(/(\/v1)?\/*$/, "")}/v1/chat/completions`;

  async function postCompletion(parameters, signal) {
    const response = await fetch(endpoint, {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model: name,
        stream: false,
        temperature: 0,
        max_tokens: MAX_REPLY_TOKENS,
        reasoning_effort: "none",
        ...parameters,
      }),
      // A redirect would send the owner's photos to an address that the operator did not set.
      redirect: "error",
      signal,
    });
    return { status: response.status, text: await response.text() };
  }

  async function requestMessage(parameters, signal) {
    let reply = await postCompletion(parameters, signal);
    while (reply.status === LOADING_STATUS) {
      await delay(RETRY_DELAY_MS, undefined, { signal });
      reply = await postCompletion(parameters, signal);
    }
    if (reply.status !== 200) {
      throw new Error(`status ${reply.status}, ${reply.text.slice(0, 300)}`);
    }

    const choice = JSON.parse(reply.text).choices?.[0];
    if (!choice?.message) throw new Error("the reply has no choices[0].message");
    if (choice.finish_reason === "length") throw new Error("the reply was cut off at max_tokens");
    return choice.message;
  }

  /** Resolves to the parsed reply. The servers may ignore `schema`, so the caller validates it. */
  async function requestJson({ messages, schemaName, schema, signal }) {
    const format = { type: "json_schema", json_schema: { name: schemaName, schema } };
    try {
      const message = await requestMessage({ messages, response_format: format }, signal);
      return JSON.parse(message.content);
    } catch (cause) {
      throw toModelServerError(cause);
    }
  }

  /**
   * Resolves to the assistant's `message`, to append to `messages`, and its parsed `toolCalls`.
   *
   * @param {object} request
   * @param {{name: string, description: string, parameters: object}[]} request.tools
   * @returns {Promise<{message: object, toolCalls: {id: string, name: string, input: unknown}[]}>}
   */
  async function requestToolCalls({ messages, tools, signal }) {
    const functions = tools.map((tool) => ({ type: "function", function: tool }));
    try {
      const message = await requestMessage({ messages, tools: functions }, signal);
      return { message, toolCalls: (message.tool_calls ?? []).map(parseToolCall) };
    } catch (cause) {
      throw toModelServerError(cause);
    }
  }

  return { requestJson, requestToolCalls };
}

function parseToolCall(call) {
  return { id: call.id, name: call.function.name, input: JSON.parse(call.function.arguments) };
}

function toModelServerError(cause) {
  return new ModelServerError(`The model server request failed: ${cause.message}`, { cause });
}
