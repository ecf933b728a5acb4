import { createApiClient } from "../support/apiClient.js";
import { useTestServer } from "../support/testServer.js";
import { OPERATIONS } from "./operations.js";
import { createOwnerWithResources, getCaller } from "./ownerWithResources.js";
import { createSampleRequest, sendRequest } from "./sampleRequests.js";

const server = useTestServer();

const PROTECTED_OPERATIONS = OPERATIONS.filter(({ isPublic }) => !isPublic);
const OPERATIONS_ON_IDS = PROTECTED_OPERATIONS.filter(({ fields }) =>
  fields.some((field) => field.in === "path" || ["homeId", "requestId"].includes(field.name)),
);

test("only sign-in, lookup, verification and store notifications are public", () => {
  const publicPaths = OPERATIONS.filter(({ isPublic }) => isPublic).map(({ path }) => path);
  const allowedPath = /^\/(health|auth|addresses|lookup|anchors|verify|passport|billing\/apple)\b/;

  expect(publicPaths.filter((path) => !allowedPath.test(path))).toEqual([]);
});

test.each(PROTECTED_OPERATIONS)(
  "$operationId returns 401 without a valid token",
  async (operation) => {
    const clients = [server.guest, createApiClient(server.url, "unknown-token")];
    const request = createSampleRequest(operation);

    const responses = await Promise.all(
      clients.map((client) => sendRequest(client, operation, request)),
    );

    expect(responses.map(({ status }) => status)).toEqual([401, 401]);
  },
);

describe("with another user's ids", () => {
  let otherOwner;

  beforeAll(async () => {
    otherOwner = await createOwnerWithResources(server);
  });

  test.each(OPERATIONS_ON_IDS)("$operationId returns 404", async (operation) => {
    const owner = await createOwnerWithResources(server, operation);
    const request = createSampleRequest(operation, owner.knownValues);

    const otherOwnerResponse = await sendRequest(
      getCaller(otherOwner, operation),
      operation,
      request,
    );
    const ownerResponse = await sendRequest(getCaller(owner, operation), operation, request);

    expect(otherOwnerResponse.status).toBe(404);
    // The ids exist, so it was the access check that refused the other owner.
    expect(ownerResponse.status).not.toBe(404);
  });
});
