import { PRODUCT_IDS } from "@homestamp/domain/plan";
import { createAppleStore } from "../../adapters/stores/appleStore.js";
import { createUser } from "../support/factories.js";
import { DAY_MS } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import { buildAppleTransaction, createAppleSigner } from "./appleSigner.js";
import { getTimeInDays, getUser, setPlan } from "./billingFactories.js";

let signer;
let buyer;
let credit;
let period;

const server = useTestServer(async () => {
  signer = await createAppleSigner();
  return { stores: { apple: createAppleStore(signer.storeSettings) } };
});

beforeEach(async () => {
  buyer = await createUser(server);
  // StoreKit writes UUIDs in upper case.
  const appAccountToken = buyer.user.billingAccountId.toUpperCase();
  const expiresDate = getTimeInDays(server, 30).getTime();
  credit = buildAppleTransaction({ appAccountToken });
  period = buildAppleTransaction({ appAccountToken, productId: PRODUCT_IDS.plus, expiresDate });
});

async function sendReceipt(transaction, client = buyer) {
  const signedTransaction = await signer.signPayload(transaction);
  return client.post("/billing/verify", { store: "apple", signedTransaction });
}

async function sendNotification(transaction, renewalInfo) {
  const signedPayload = await signer.signNotification({ transaction, renewalInfo });
  await server.guest.post("/billing/apple/notifications", { signedPayload }).expect(204);
}

function buildRefund(transaction) {
  const signedDate = transaction.signedDate + 1;
  return { ...transaction, signedDate, revocationDate: signedDate };
}

function buildNextPeriod({ originalTransactionId, productId, expiresDate }) {
  return buildAppleTransaction({
    originalTransactionId,
    productId,
    expiresDate: expiresDate + 30 * DAY_MS,
  });
}

describe("an Apple receipt", () => {
  test("grants its product to the account that it names", async () => {
    expect((await sendReceipt(period)).body.user.plan).toBe("plus");
  });

  test("returns 409 to another account, even before the buyer has sent it", async () => {
    expect((await sendReceipt(period, await createUser(server))).status).toBe(409);
  });

  test("returns 409 to another account for a later period that names none", async () => {
    await sendReceipt(period);

    expect((await sendReceipt(buildNextPeriod(period), await createUser(server))).status).toBe(409);
  });

  test("grants nothing when it was issued before a reported refund", async () => {
    await sendNotification(buildRefund(credit));

    const { body } = await sendReceipt(credit);

    expect(body).toMatchObject({ state: "inactive", user: { diagnosisCredits: 0 } });
  });

  test("grants no second credit after its notification", async () => {
    await sendNotification(credit);

    expect((await sendReceipt(credit)).body.user.diagnosisCredits).toBe(1);
  });

  test("claims a purchase that a notification reported with no account", async () => {
    const transaction = buildAppleTransaction();
    await sendNotification(transaction);

    expect((await sendReceipt(transaction)).body.user.diagnosisCredits).toBe(1);
  });

  test("is refused with store fake, which only the dev entry point accepts", async () => {
    const receipt = { store: "fake", productId: PRODUCT_IDS.plus, purchaseToken: "purchased:1:a" };

    expect((await buyer.post("/billing/verify", receipt)).status).toBe(400);
  });
});

describe("an Apple notification about Plus", () => {
  beforeEach(() => sendReceipt(period));

  test("extends Plus on renewal", async () => {
    await sendNotification(buildNextPeriod(period), { autoRenewStatus: 1 });

    expect((await getUser(buyer)).planRenewsAt).toBe(getTimeInDays(server, 60).toISOString());
  });

  test("keeps Plus without a renewal date after a cancellation", async () => {
    await sendNotification(period, { autoRenewStatus: 0 });

    expect(await getUser(buyer)).toMatchObject({ plan: "plus", planRenewsAt: null });
  });

  test("ignores renewal settings that are older than the stored ones", async () => {
    await sendNotification(
      { ...period, signedDate: period.signedDate + 2 },
      { autoRenewStatus: 0 },
    );
    await sendNotification(period, { autoRenewStatus: 1 });

    expect((await getUser(buyer)).planRenewsAt).toBeNull();
  });

  test("keeps Plus through a grace period", async () => {
    const gracePeriodExpiresDate = getTimeInDays(server, 36).getTime();
    await sendNotification(period, { autoRenewStatus: 1, gracePeriodExpiresDate });

    server.clock.advance(35 * DAY_MS);

    expect((await getUser(buyer)).plan).toBe("plus");
  });

  test("ends Plus when the current period is refunded", async () => {
    await sendNotification(buildRefund(period));

    expect((await getUser(buyer)).plan).toBe("free");
  });

  test("keeps Plus when a past period is refunded", async () => {
    await sendNotification(buildNextPeriod(period));
    await sendNotification(buildRefund(period));

    expect((await getUser(buyer)).plan).toBe("plus");
  });
});

describe("an Apple notification about a credit", () => {
  beforeEach(() => sendReceipt(credit));

  test("takes back an unused credit on a refund", async () => {
    await sendNotification(buildRefund(credit));

    expect((await getUser(buyer)).diagnosisCredits).toBe(0);
  });

  test("takes no later credit when the refund of a used one is repeated", async () => {
    await setPlan(buyer, { diagnosisCredits: 0 });
    await sendNotification(buildRefund(credit));
    await sendReceipt(buildAppleTransaction());

    await sendNotification(buildRefund(credit));

    expect((await getUser(buyer)).diagnosisCredits).toBe(1);
  });

  test("returns the credit when a refund is reversed", async () => {
    await sendNotification(buildRefund(credit));
    await sendNotification({ ...credit, signedDate: credit.signedDate + 2 });

    expect((await getUser(buyer)).diagnosisCredits).toBe(1);
  });

  test("is refused when another root signed it", async () => {
    const otherSigner = await createAppleSigner();
    const signedPayload = await otherSigner.signNotification({ transaction: buildRefund(credit) });

    const response = await server.guest.post("/billing/apple/notifications", { signedPayload });

    expect(response.status).toBe(400);
  });
});
