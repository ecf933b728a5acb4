import { setProSuspension } from "../../services/pros/suspendPro.js";
import { getBody } from "../support/apiClient.js";
import { createUser, PASSWORD } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import { postTransfer } from "../transfers/transferFactories.js";
import {
  createQuotedRequest,
  createScheduledJob,
  expectError,
  getRequest,
  listActivityKinds,
  listJobEntries,
  postCompletion,
  sendRequest,
} from "./requestFactories.js";

const server = useTestServer();

const createPrivateFields = () => ({
  description: "Drips all night",
  notes: "Ask for Dana",
  contactPhone: "503 555 0199",
});

async function sellHome(seller) {
  const buyer = await createUser(server);
  const transfer = await getBody(postTransfer(seller, { buyerEmail: buyer.user.email }));
  await getBody(buyer.post(`/transfers/${transfer.id}/accept`));
  return buyer;
}

function deleteAccount(client) {
  return client.post("/me/deletion", { password: PASSWORD }).expect(204);
}

describe("a transfer", () => {
  test("cancels a request with no accepted quote", async () => {
    const { owner, pros, request } = await createQuotedRequest(server);

    await sellHome(owner);

    const expectedState = { stage: "cancelled", cancelReason: "transferred" };
    expect(await getRequest(pros[0], request)).toMatchObject(expectedState);
  });

  test("hides that request from the buyer", async () => {
    const { owner, request } = await createQuotedRequest(server);

    const buyer = await sellHome(owner);

    await buyer.get(`/requests/${request.id}`).expect(404);
    expect((await getBody(buyer.get(`/requests?homeId=${owner.home.id}`))).items).toEqual([]);
  });

  describe("during a scheduled job", () => {
    let job;
    let buyer;

    beforeEach(async () => {
      job = await createScheduledJob(server, createPrivateFields);
      buyer = await sellHome(job.owner);
    });

    test("ends the seller's access and links", async () => {
      await job.owner.get(`/requests/${job.request.id}`).expect(404);
      const { items } = await getBody(job.owner.get("/activities"));
      expect(items.filter(({ requestId }) => requestId)).toEqual([]);
    });

    test("gives the buyer the job without the seller's text, phone or quotes", async () => {
      expect(await getRequest(buyer, job.request)).toMatchObject({
        isInherited: true,
        job: { businessName: "Plumber 1", phone: "(503) 555-0142" },
        notes: "",
        snapshot: { description: "" },
        contactPhone: null,
        quotes: [],
      });
    });

    test("leaves the pro with the address only", async () => {
      const { contact } = await getRequest(job.hiredPro, job.request);

      expect(contact).toEqual({ address: job.owner.home.address, email: null, phone: null });
    });

    test("tells all three", async () => {
      expect(await listActivityKinds(job.owner)).toContain("job_handed_over");
      expect(await listActivityKinds(buyer)).toContain("job_inherited");
      expect(await listActivityKinds(job.hiredPro)).toContain("job_changed_hands");
    });

    test("lets the pro complete onto the buyer's record", async () => {
      await getBody(postCompletion(job.hiredPro, job.request));

      expect(await listJobEntries(buyer, job.owner.home.id)).toHaveLength(1);
    });
  });
});

describe("deleting the owner's account", () => {
  test("cancels the job and tells the pro", async () => {
    const { owner, hiredPro, request } = await createScheduledJob(server);

    await deleteAccount(owner);

    expect((await listActivityKinds(hiredPro))[0]).toBe("job_cancelled_by_owner");
    expectError(await postCompletion(hiredPro, request), 409, "request_cancelled");
  });

  test("leaves the pro a completed job without the owner's details", async () => {
    const { owner, hiredPro, request } = await createScheduledJob(server, createPrivateFields);
    await getBody(postCompletion(hiredPro, request));

    await deleteAccount(owner);

    expect(await getRequest(hiredPro, request)).toMatchObject({
      stage: "completed",
      contact: null,
      notes: "",
      snapshot: { description: "" },
    });
  });
});

describe("deleting a pro's account", () => {
  test("cancels the job and tells the owner", async () => {
    const { owner, hiredPro, request } = await createScheduledJob(server);

    await deleteAccount(hiredPro);

    expect((await getRequest(owner, request)).cancelReason).toBe("pro");
    expect((await listActivityKinds(owner))[0]).toBe("job_cancelled_by_pro");
  });

  test("keeps the business name on a completed job", async () => {
    const { owner, hiredPro, request } = await createScheduledJob(server);
    await getBody(postCompletion(hiredPro, request));

    await deleteAccount(hiredPro);

    expect((await getRequest(owner, request)).job.businessName).toBe("Plumber 1");
    expect((await listJobEntries(owner))[0].vendor).toBe("Plumber 1");
  });
});

describe("suspending a pro", () => {
  const setSuspension = (pro, isSuspended) =>
    setProSuspension(server.dependencies, pro.user.email, isSuspended);

  test("withdraws the pro's quote", async () => {
    const { owner, pros, request, quotes } = await createQuotedRequest(server);

    await setSuspension(pros[0], true);

    expect((await getRequest(owner, request)).quotes).toEqual([quotes[1]]);
  });

  test("ends the pro's access to requests", async () => {
    const { hiredPro, request } = await createScheduledJob(server);

    await setSuspension(hiredPro, true);

    expectError(await hiredPro.get(`/requests/${request.id}`), 403, "pro_suspended");
  });

  test("stops new requests until it is lifted", async () => {
    const { owner, pros } = await createQuotedRequest(server);

    await setSuspension(pros[0], true);
    expect((await sendRequest(owner)).proIds).not.toContain(pros[0].id);

    await setSuspension(pros[0], false);
    expect((await sendRequest(owner)).proIds).toContain(pros[0].id);
  });

  test("names an address that has no pro profile", async () => {
    const suspension = setSuspension({ user: { email: "nobody@example.com" } }, true);

    await expect(suspension).rejects.toThrow("No pro profile belongs to nobody@example.com");
  });
});
