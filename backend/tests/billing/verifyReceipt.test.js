import { PRODUCT_IDS } from "@homestamp/domain/plan";
import { getBody } from "../support/apiClient.js";
import { createUser, PASSWORD } from "../support/factories.js";
import { DAY_MS } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import { buildFakeReceipt, getTimeInDays, getUser } from "./billingFactories.js";

const server = useTestServer();
let buyer;
let creditReceipt;

beforeEach(async () => {
  buyer = await createUser(server);
  creditReceipt = buildFakeReceipt(server, PRODUCT_IDS.diagnosis);
});

function verifyReceipt(receipt, client = buyer) {
  return client.post("/billing/verify", receipt);
}

describe("POST /billing/verify", () => {
  test("adds one credit for a single diagnosis", async () => {
    const reply = await getBody(verifyReceipt(creditReceipt));

    expect(reply).toMatchObject({
      state: "purchased",
      user: { plan: "free", diagnosisCredits: 1 },
    });
  });

  test("starts Plus with its renewal date", async () => {
    const { user } = await getBody(verifyReceipt(buildFakeReceipt(server, PRODUCT_IDS.plus)));

    expect(user).toMatchObject({
      plan: "plus",
      planRenewsAt: getTimeInDays(server, 30).toISOString(),
    });
  });

  test("keeps credits after Plus expires", async () => {
    await verifyReceipt(creditReceipt);
    await verifyReceipt(buildFakeReceipt(server, PRODUCT_IDS.plus));

    server.clock.advance(30 * DAY_MS);

    expect(await getUser(buyer)).toMatchObject({ plan: "free", diagnosisCredits: 1 });
  });

  test("grants one credit for ten concurrent copies of a receipt", async () => {
    await Promise.all(Array.from({ length: 10 }, () => getBody(verifyReceipt(creditReceipt))));

    expect((await getUser(buyer)).diagnosisCredits).toBe(1);
  });

  test("grants a receipt to only one of two accounts that send it at once", async () => {
    const otherUser = await createUser(server);

    const responses = await Promise.all([
      verifyReceipt(creditReceipt),
      verifyReceipt(creditReceipt, otherUser),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("keeps a receipt spent after its account is deleted", async () => {
    await verifyReceipt(creditReceipt);
    await buyer.post("/me/deletion", { password: PASSWORD }).expect(204);

    const response = await verifyReceipt(creditReceipt, await createUser(server));

    expect(response.body.code).toBe("receipt_claimed");
  });

  test("grants nothing for a pending purchase", async () => {
    const receipt = buildFakeReceipt(server, PRODUCT_IDS.plus, { state: "pending" });

    expect(await getBody(verifyReceipt(receipt))).toMatchObject({
      state: "pending",
      user: { plan: "free" },
    });
  });

  test.each([
    ["a malformed token", { purchaseToken: "forged" }],
    ["an unknown product", { productId: "homestamp.gold" }],
    ["an unknown store", { store: "constructor" }],
  ])("returns 400 for %s", async (_description, fields) => {
    const response = await verifyReceipt({ ...creditReceipt, ...fields });

    expect(response).toMatchObject({ status: 400, body: { code: "receipt_invalid" } });
  });

  test("returns 409 for a store with no settings", async () => {
    const response = await verifyReceipt({ store: "apple", signedTransaction: "a.b.c" });

    expect(response).toMatchObject({ status: 409, body: { code: "store_not_configured" } });
  });
});
