import { getBody } from "../support/apiClient.js";
import { createEntry, createJpeg, createPhoto, createSystem } from "../support/factories.js";
import { TODAY } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import {
  createQuotedRequest,
  createScheduledJob,
  expectError,
  listActivityKinds,
  listJobEntries,
  postAcceptance,
  postCompletion,
} from "./requestFactories.js";

const server = useTestServer();

async function postInvoice(pro, request) {
  return pro.post(`/requests/${request.id}/invoice`).attach("file", await createJpeg(), "a.jpg");
}

async function createCompletedJob(fields) {
  const job = await createScheduledJob(server);
  await getBody(postCompletion(job.hiredPro, job.request, fields));
  const [entry] = await listJobEntries(job.owner);
  return { ...job, entry };
}

describe("completing", () => {
  test("writes a pro_job entry on the request's system", async () => {
    const { owner, hiredPro, request } = await createScheduledJob(server, async (client) => ({
      systemId: (await createSystem(client)).id,
    }));

    await getBody(postCompletion(hiredPro, request, { finalCostCents: 17_000 }));

    expect(await listJobEntries(owner)).toMatchObject([
      {
        source: "pro",
        date: TODAY,
        systemId: request.systemId,
        vendor: "Plumber 1",
        description: "Replaced the trap",
        costCents: 17_000,
        quotedCents: 18_500,
        winDate: null,
      },
    ]);
  });

  test("gives an entry that verifies after the next anchor", async () => {
    const { owner, request, entry } = await createCompletedJob();
    await getBody(owner.post("/dev/anchor"));
    const link = { id: request.id, homeId: owner.home.id, expiresInDays: 1 };
    const { code } = await getBody(owner.post("/share-links", link));

    const { entries } = await getBody(server.guest.get(`/verify/${code}`));

    expect(entries).toMatchObject([{ id: entry.id, status: "authentic" }]);
  });

  test("writes and notifies once for concurrent repeats", async () => {
    const { owner, hiredPro, request } = await createScheduledJob(server);

    await Promise.all([1, 2].map(() => getBody(postCompletion(hiredPro, request))));

    expect(await listJobEntries(owner)).toHaveLength(1);
    const kinds = await listActivityKinds(owner);
    expect(kinds.filter((kind) => kind === "job_completed")).toHaveLength(1);
  });

  test("returns 400 for a higher cost with no reason", async () => {
    const { hiredPro, request } = await createScheduledJob(server);

    const response = await postCompletion(hiredPro, request, {
      finalCostCents: 18_501,
      costReason: " ",
    });

    expectError(response, 400, "cost_reason_required");
  });

  test("puts the reason for a higher cost on the entry", async () => {
    const { entry } = await createCompletedJob({
      finalCostCents: 22_000,
      costReason: "A bad valve",
    });

    expect(entry.description).toContain("A bad valve");
  });

  test.each(["losingPro", "owner"])("returns 404 to the %s", async (actorName) => {
    const job = await createScheduledJob(server);

    await postCompletion(job[actorName], job.request).expect(404);
  });

  test("returns 409 after a cancellation", async () => {
    const { owner, hiredPro, request } = await createScheduledJob(server);
    await getBody(owner.post(`/requests/${request.id}/cancel`));

    expectError(await postCompletion(hiredPro, request), 409, "request_cancelled");
  });
});

describe("the invoice", () => {
  test("becomes the entry's photo", async () => {
    const { owner, hiredPro, request } = await createScheduledJob(server);
    const { id } = await getBody(postInvoice(hiredPro, request));

    await getBody(postCompletion(hiredPro, request, { invoicePhotoId: id }));

    expect((await listJobEntries(owner))[0].photoIds).toEqual([id]);
    await hiredPro.get(`/requests/${request.id}/photos/${id}`).expect(200);
  });

  test("cannot be another photo of the home", async () => {
    const { owner, hiredPro, request } = await createScheduledJob(server);
    const { id } = await createPhoto(owner);

    await postCompletion(hiredPro, request, { invoicePhotoId: id }).expect(404);
  });

  test("cannot come from a losing pro", async () => {
    const { losingPro, request } = await createScheduledJob(server);

    expectError(await postInvoice(losingPro, request), 404, "not_found");
  });
});

describe("the job's entry", () => {
  test("cannot be edited by the owner", async () => {
    const { owner, entry } = await createCompletedJob();

    const response = await owner.patch(`/entries/${entry.id}`, { version: 1, costCents: 1 });

    expectError(response, 403, "entry_read_only");
  });

  test("can be annotated by the owner", async () => {
    const { owner, entry } = await createCompletedJob();

    const note = await createEntry(owner, { type: "note", parentEntryId: entry.id });

    expect(note.parentEntryId).toBe(entry.id);
  });
});

describe("cancelling", () => {
  test("by the owner tells the pros and ends the quotes", async () => {
    const { owner, pros, request, quotes } = await createQuotedRequest(server);

    await getBody(owner.post(`/requests/${request.id}/cancel`));

    expect((await listActivityKinds(pros[1]))[0]).toBe("request_cancelled");
    expectError(await postAcceptance(owner, quotes[0]), 409, "request_cancelled");
  });

  test("by the accepted pro tells the owner", async () => {
    const { owner, hiredPro, request } = await createScheduledJob(server);

    await getBody(hiredPro.post(`/requests/${request.id}/cancel`));

    expect((await listActivityKinds(owner))[0]).toBe("job_cancelled_by_pro");
  });

  test("returns 404 to a losing pro", async () => {
    const { losingPro, request } = await createScheduledJob(server);

    await losingPro.post(`/requests/${request.id}/cancel`).expect(404);
  });

  test("returns 409 after completion", async () => {
    const { owner, request } = await createCompletedJob();

    expectError(await owner.post(`/requests/${request.id}/cancel`), 409, "job_completed");
  });
});
