import express from "express";
import { listenOnLoopback } from "./listenOnLoopback.js";

/**
 * A loopback chat completions server. It sends the given replies in order and repeats the last.
 * A reply is `{status, body}`, or a function that resolves to one when the test is ready.
 */
export async function startFakeModelServer() {
  const requests = [];
  let replies = [];

  const app = express();
  app.post("/v1/chat/completions", express.json({ limit: "20mb" }), async (request, response) => {
    requests.push({ body: request.body, headers: request.headers });
    const next = replies.length > 1 ? replies.shift() : replies[0];
    const { status, body } = typeof next === "function" ? await next() : next;
    response.status(status).send(body);
  });

  return {
    ...(await listenOnLoopback(app)),
    requests,
    /** Also clears `requests`. */
    setReplies(...nextReplies) {
      replies = nextReplies;
      requests.length = 0;
    },
  };
}

function buildCompletion(message, finishReason) {
  const choice = {
    index: 0,
    message: { role: "assistant", ...message },
    finish_reason: finishReason,
  };
  return { status: 200, body: { object: "chat.completion", choices: [choice] } };
}

export function buildTextReply(content, finishReason = "stop") {
  return buildCompletion({ content }, finishReason);
}

export function buildJsonReply(value) {
  return buildTextReply(JSON.stringify(value));
}

export function buildToolCallReply(name, input) {
  const call = {
    id: "call_1",
    type: "function",
    function: { name, arguments: JSON.stringify(input) },
  };
  return buildCompletion({ content: null, tool_calls: [call] }, "tool_calls");
}

export function buildErrorReply(status, type) {
  return { status, body: { error: { code: status, message: type, type } } };
}

export function withholdReply() {
  return new Promise(() => {});
}
