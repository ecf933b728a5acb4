import { createModelServer, ModelServerError } from "../../adapters/modelServer.js";
import {
  buildErrorReply,
  buildJsonReply,
  buildTextReply,
  buildToolCallReply,
  startFakeModelServer,
  withholdReply,
} from "../support/fakeModelServer.js";

const messages = [{ role: "user", content: "The faucet drips" }];
let fakeServer;

beforeAll(async () => {
  fakeServer = await startFakeModelServer();
});
afterAll(() => fakeServer.close());

function createClient(settings) {
  return createModelServer({ url: fakeServer.url, name: "test-model", ...settings });
}

function requestJson({ client = createClient(), signal } = {}) {
  return client.requestJson({ messages, schemaName: "test", schema: { type: "object" }, signal });
}

describe("createModelServer", () => {
  test("returns null without a URL", () => {
    expect(createModelServer({})).toBeNull();
  });

  test.each(["/", "/v1", "/v1/"])("accepts a URL that ends in %s", async (suffix) => {
    fakeServer.setReplies(buildJsonReply({ isValid: true }));
    const client = createClient({ url: fakeServer.url + suffix });

    await expect(requestJson({ client })).resolves.toEqual({ isValid: true });
  });
});

describe("requestJson", () => {
  test("sends the model name, messages and schema without streaming", async () => {
    fakeServer.setReplies(buildJsonReply({}));

    await requestJson();

    expect(fakeServer.requests[0].body).toMatchObject({
      model: "test-model",
      stream: false,
      messages,
      response_format: { type: "json_schema", json_schema: { schema: { type: "object" } } },
    });
  });

  test("sends the API key as a bearer token", async () => {
    fakeServer.setReplies(buildJsonReply({}));

    await requestJson({ client: createClient({ apiKey: "test-key" }) });

    expect(fakeServer.requests[0].headers.authorization).toBe("Bearer test-key");
  });

  test("retries while the model is loading", async () => {
    fakeServer.setReplies(
      buildErrorReply(503, "unavailable_error"),
      buildJsonReply({ isValid: true }),
    );

    await expect(requestJson()).resolves.toEqual({ isValid: true });
  });

  test.each([
    ["an exceeded context", buildErrorReply(400, "exceed_context_size_error")],
    ["a wrong API key", buildErrorReply(401, "authentication_error")],
    ["an unknown model", buildErrorReply(404, "not_found_error")],
    ["a model without vision", buildErrorReply(500, "server_error")],
    ["a reply cut off at max_tokens", buildTextReply("{}", "length")],
    ["content that is not JSON", buildTextReply("It looks like a leak.")],
    ["a body without choices", { status: 200, body: {} }],
    ["an HTML body", { status: 200, body: "<html></html>" }],
  ])("rejects %s without a retry", async (_description, reply) => {
    fakeServer.setReplies(reply);

    await expect(requestJson()).rejects.toThrow(ModelServerError);
    expect(fakeServer.requests).toHaveLength(1);
  });

  test.each([
    ["never replies", withholdReply],
    ["stays busy", buildErrorReply(503, "unavailable_error")],
  ])("rejects at the signal's timeout when the server %s", async (_description, reply) => {
    fakeServer.setReplies(reply);

    const result = requestJson({ signal: AbortSignal.timeout(100) });

    await expect(result).rejects.toThrow(ModelServerError);
  });
});

describe("requestToolCalls", () => {
  const tool = { name: "sum_costs", description: "Adds costs", parameters: { type: "object" } };

  test("declares each tool as a function", async () => {
    fakeServer.setReplies(buildTextReply("Hello"));

    await createClient().requestToolCalls({ messages, tools: [tool] });

    expect(fakeServer.requests[0].body.tools).toEqual([{ type: "function", function: tool }]);
  });

  test("parses the arguments of a tool call", async () => {
    fakeServer.setReplies(buildToolCallReply("sum_costs", { year: 2026 }));

    const { toolCalls } = await createClient().requestToolCalls({ messages, tools: [tool] });

    expect(toolCalls).toEqual([{ id: "call_1", name: "sum_costs", input: { year: 2026 } }]);
  });

  test("returns no tool calls for a text reply", async () => {
    fakeServer.setReplies(buildTextReply("Hello"));

    const reply = await createClient().requestToolCalls({ messages, tools: [tool] });

    expect(reply).toMatchObject({ message: { content: "Hello" }, toolCalls: [] });
  });
});
