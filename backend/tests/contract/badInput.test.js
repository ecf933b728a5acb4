import { inspect } from "node:util";
import { useTestServer } from "../support/testServer.js";
import { listInvalidValues, listUnusualValues, MALFORMED_BODIES } from "./badValues.js";
import { OPERATIONS } from "./operations.js";
import { createOwnerWithResources, getCaller } from "./ownerWithResources.js";
import { createSampleRequest, replaceField, sendRequest, startRequest } from "./sampleRequests.js";

const server = useTestServer(() => ({
  rateLimiter: { consume() {}, refund() {}, assertAvailable() {} },
}));

const OPERATIONS_WITH_FIELDS = OPERATIONS.filter(({ fields }) => fields.length > 0);
const OPERATIONS_WITH_BODY = OPERATIONS.filter(({ contentType }) => contentType);

let sharedOwner;

beforeAll(async () => {
  sharedOwner = await createOwnerWithResources(server);
});

/** Sends each value of each field in turn, and describes the responses that `isExpected` refuses. */
async function listUnexpectedResponses(owner, operation, listValues, isExpected) {
  const descriptions = [];
  for (const field of operation.fields) {
    const isJson = field.in === "body" && operation.contentType === "application/json";
    for (const value of listValues(field, isJson)) {
      const request = replaceField(createSampleRequest(operation, owner.knownValues), field, value);
      const response = await sendRequest(getCaller(owner, operation), operation, request);
      if (isExpected(response)) continue;
      descriptions.push(`${field.name} = ${inspect(value).slice(0, 40)} gave ${response.status}`);
    }
  }
  return descriptions;
}

test.each(OPERATIONS_WITH_FIELDS)(
  "$operationId returns 4xx for each invalid field",
  async (operation) => {
    const isExpected = ({ clientError }) => clientError;

    expect(
      await listUnexpectedResponses(sharedOwner, operation, listInvalidValues, isExpected),
    ).toEqual([]);
  },
);

test.each(OPERATIONS_WITH_FIELDS)(
  "$operationId returns no 5xx for unusual values",
  async (operation) => {
    const owner = await createOwnerWithResources(server, operation);
    const isExpected = ({ serverError }) => !serverError;

    expect(await listUnexpectedResponses(owner, operation, listUnusualValues, isExpected)).toEqual(
      [],
    );
  },
);

test.each(OPERATIONS_WITH_BODY)(
  "$operationId returns 4xx for a malformed body",
  async (operation) => {
    const request = createSampleRequest(operation, sharedOwner.knownValues);

    const responses = await Promise.all(
      MALFORMED_BODIES.map(([contentType, text]) =>
        startRequest(sharedOwner, operation, request).type(contentType).send(text),
      ),
    );

    expect(responses.filter(({ clientError }) => !clientError).map(({ text }) => text)).toEqual([]);
  },
);
