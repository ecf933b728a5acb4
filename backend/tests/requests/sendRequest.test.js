import { randomUUID } from "node:crypto";
import { getBody } from "../support/apiClient.js";
import { createEntry, createOwner, createPhoto, createSystem } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import {
  createOwnerWithPros,
  createScheduledJob,
  expectError,
  getRequest,
  listActivityKinds,
  postRequest,
  PROFILE,
  sendRequest,
} from "./requestFactories.js";

const server = useTestServer();
const TOILET_TEXT = "My toilet keeps running until I jiggle the handle";

function createDiagnosis(owner) {
  const diagnosis = { id: randomUUID(), homeId: owner.home.id, text: TOILET_TEXT };
  return getBody(owner.post("/diagnoses", diagnosis));
}

test("sends a diagnosis with its text and fair range", async () => {
  const { owner, pros } = await createOwnerWithPros(server, 1);
  const diagnosis = await createDiagnosis(owner);

  const request = await sendRequest(owner, { diagnosisId: diagnosis.id });

  const { priceLowCents, priceHighCents } = diagnosis;
  expect(await getRequest(pros[0], request)).toMatchObject({
    title: diagnosis.issue,
    snapshot: { description: TOILET_TEXT, priceLowCents, priceHighCents },
  });
});

test("sends a job that the owner describes, with no fair range", async () => {
  const { owner } = await createOwnerWithPros(server, 1);

  const request = await sendRequest(owner, {
    issueCode: null,
    trade: "plumbing",
    title: "New tap",
  });

  expect(request).toMatchObject({ title: "New tap", snapshot: { priceLowCents: null } });
});

test("returns 400 for a request that names no job", async () => {
  const { owner } = await createOwnerWithPros(server, 1);

  expectError(await postRequest(owner, { issueCode: "unknown" }), 400, "job_undescribed");
});

test("goes only to the pros that the preview showed", async () => {
  const { owner, pros } = await createOwnerWithPros(server);

  const request = await sendRequest(owner, { proIds: [pros[1].id] });

  expect(request.proIds).toEqual([pros[1].id]);
});

test("returns 409 when a previewed pro stopped accepting jobs", async () => {
  const { owner, pros } = await createOwnerWithPros(server);
  await getBody(pros[0].put("/pro/profile", { ...PROFILE, isAcceptingJobs: false }));

  const response = await postRequest(owner, { proIds: pros.map(({ id }) => id) });

  expectError(response, 409, "pros_changed");
});

test("returns 409 when no pro is in range", async () => {
  const { owner } = await createOwnerWithPros(server, 0);

  expectError(await postRequest(owner), 409, "no_pros_in_range");
});

test("notifies a pro once when the request is repeated", async () => {
  const { owner, pros } = await createOwnerWithPros(server, 1);
  const { id } = await sendRequest(owner);

  await sendRequest(owner, { id });

  expect(await listActivityKinds(pros[0])).toEqual(["request_received"]);
});

test("returns 409 for a second live request on one diagnosis", async () => {
  const { owner } = await createOwnerWithPros(server, 1);
  const { id: diagnosisId } = await createDiagnosis(owner);
  const request = await sendRequest(owner, { diagnosisId });

  const { body } = await postRequest(owner, { diagnosisId }).expect(409);

  expect(body).toMatchObject({ code: "request_exists", details: { requestId: request.id } });
});

test("cancels the first request when it is sent again", async () => {
  const { owner } = await createOwnerWithPros(server, 1);
  const { id: diagnosisId } = await createDiagnosis(owner);
  const request = await sendRequest(owner, { diagnosisId });

  await sendRequest(owner, { diagnosisId, replacesRequestId: request.id });

  expect(await getRequest(owner, request)).toMatchObject({
    status: "cancelled",
    cancelReason: "replaced",
  });
});

test("keeps the first request when sending again fails", async () => {
  const { owner } = await createOwnerWithPros(server, 1);
  const request = await sendRequest(owner);

  await postRequest(owner, { replacesRequestId: request.id, proIds: [randomUUID()] }).expect(409);

  expect((await getRequest(owner, request)).status).toBe("open");
});

test("refuses to replace a scheduled job", async () => {
  const { owner, request } = await createScheduledJob(server);

  const response = await postRequest(owner, { replacesRequestId: request.id });

  expectError(response, 409, "quote_already_accepted");
});

test.each([
  ["diagnosisId", async (other) => (await createDiagnosis(other)).id],
  ["systemId", async (other) => (await createSystem(other)).id],
  ["entryIds", async (other) => [(await createEntry(other)).id]],
  ["photoIds", async (other) => [(await createPhoto(other)).id]],
])("returns 404 when %s names another home's row", async (fieldName, createValue) => {
  const { owner } = await createOwnerWithPros(server, 1);
  const value = await createValue(await createOwner(server));

  await postRequest(owner, { [fieldName]: value }).expect(404);
});

test("pages an owner's requests without gaps or repeats", async () => {
  const { owner } = await createOwnerWithPros(server, 1);
  const requests = await Promise.all(Array.from({ length: 21 }, () => sendRequest(owner)));
  const path = `/requests?homeId=${owner.home.id}`;

  const firstPage = await getBody(owner.get(path));
  const lastPage = await getBody(owner.get(`${path}&cursor=${firstPage.nextCursor}`));

  const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(requests.map(({ id }) => id).sort());
});

test("returns 404 when entryIds names a deleted entry", async () => {
  const { owner } = await createOwnerWithPros(server);
  const { id } = await createEntry(owner);
  await getBody(owner.delete(`/entries/${id}`));

  expectError(await postRequest(owner, { entryIds: [id] }), 404, "history_not_found");
});
