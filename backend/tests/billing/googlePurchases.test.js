import { PRODUCT_IDS } from "@homestamp/domain/plan";
import { StoreUnavailableError } from "../../adapters/stores/storeErrors.js";
import { pollGooglePurchasesJob } from "../../jobs/pollGooglePurchasesJob.js";
import { createUser } from "../support/factories.js";
import { DAY_MS } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import { getTimeInDays, getUser } from "./billingFactories.js";
import {
  buildGoogleProduct,
  buildGoogleSubscription,
  startFakeGooglePlay,
} from "./fakeGooglePlay.js";

let googlePlay;
let buyer;

const server = useTestServer(async ({ clock }) => {
  googlePlay = await startFakeGooglePlay();
  return { stores: { google: googlePlay.createStore(clock) } };
});

beforeEach(async () => {
  googlePlay.reset();
  await server.database.query("DELETE FROM purchases");
  buyer = await createUser(server);
});
afterAll(() => googlePlay.close());

function setProduct(fields) {
  googlePlay.state.purchases.set("token", buildGoogleProduct(fields));
}

function setSubscription(fields, token = "token") {
  const subscription = buildGoogleSubscription({ expiresAt: getTimeInDays(server, 30), ...fields });
  googlePlay.state.purchases.set(token, subscription);
}

function sendReceipt(productId, purchaseToken = "token") {
  return buyer.post("/billing/verify", { store: "google", productId, purchaseToken });
}

function pollPurchases() {
  return pollGooglePurchasesJob.run(server.dependencies);
}

describe("a Google receipt", () => {
  test("has its product consumed after the grant", async () => {
    setProduct({ obfuscatedExternalAccountId: buyer.user.billingAccountId });

    await sendReceipt(PRODUCT_IDS.diagnosis);
    await server.runJobs();

    expect(googlePlay.state.purchases.get("token").consumptionState).toBe(1);
  });

  test("has its subscription acknowledged after the grant", async () => {
    setSubscription();

    await sendReceipt(PRODUCT_IDS.plus);
    await server.runJobs();

    const { acknowledgementState } = googlePlay.state.purchases.get("token");
    expect(acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED");
  });

  test("is not consumed while it is pending", async () => {
    setProduct({ purchaseState: 2 });

    await sendReceipt(PRODUCT_IDS.diagnosis);
    await server.runJobs();

    expect(googlePlay.state.purchases.get("token").consumptionState).toBe(0);
  });

  test("returns 409 when it names another account", async () => {
    setProduct({ obfuscatedExternalAccountId: "another-account" });

    expect((await sendReceipt(PRODUCT_IDS.diagnosis)).status).toBe(409);
  });

  test("returns 400 when Google does not know the token", async () => {
    expect((await sendReceipt(PRODUCT_IDS.plus)).status).toBe(400);
  });

  test("returns 503 during an outage at Google", async () => {
    googlePlay.state.failureStatus = 500;

    expect((await sendReceipt(PRODUCT_IDS.plus)).status).toBe(503);
  });

  test("retires the subscription that it replaces", async () => {
    setSubscription({ expiresAt: getTimeInDays(server, 90) }, "old-token");
    await sendReceipt(PRODUCT_IDS.plus, "old-token");
    setSubscription({ linkedPurchaseToken: "old-token" });

    const { body } = await sendReceipt(PRODUCT_IDS.plus);

    expect(body.user.planRenewsAt).toBe(getTimeInDays(server, 30).toISOString());
  });
});

describe("polling a subscription", () => {
  beforeEach(async () => {
    setSubscription();
    await sendReceipt(PRODUCT_IDS.plus);
  });

  test("keeps Plus between the renewal and the next poll", async () => {
    server.clock.advance(30 * DAY_MS + 15 * 60_000);

    expect((await getUser(buyer)).plan).toBe("plus");
  });

  test("finds a renewal", async () => {
    server.clock.advance(30 * DAY_MS);
    setSubscription();

    await pollPurchases();

    expect((await getUser(buyer)).planRenewsAt).toBe(getTimeInDays(server, 30).toISOString());
  });

  test("finds a cancellation in the middle of a period", async () => {
    setSubscription({ subscriptionState: "SUBSCRIPTION_STATE_CANCELED", autoRenewEnabled: false });
    server.clock.advance(DAY_MS);

    await pollPurchases();

    expect(await getUser(buyer)).toMatchObject({ plan: "plus", planRenewsAt: null });
  });

  test("ends Plus when a refund revoked the subscription", async () => {
    setSubscription({ subscriptionState: "SUBSCRIPTION_STATE_EXPIRED" });
    googlePlay.state.voidedTokens = ["token"];

    await pollPurchases();

    expect((await getUser(buyer)).plan).toBe("free");
  });

  test("keeps Plus when only a past order was refunded", async () => {
    googlePlay.state.voidedTokens = ["token"];

    await pollPurchases();

    expect((await getUser(buyer)).plan).toBe("plus");
  });

  test("ends Plus when Google no longer knows the token", async () => {
    googlePlay.state.purchases.clear();
    server.clock.advance(DAY_MS);

    await pollPurchases();

    expect((await getUser(buyer)).plan).toBe("free");
  });

  test("changes no plan during an outage", async () => {
    googlePlay.state.failureStatus = 503;
    server.clock.advance(DAY_MS);

    await expect(pollPurchases()).rejects.toThrow(StoreUnavailableError);
    expect((await getUser(buyer)).plan).toBe("plus");
  });
});

describe("polling a credit", () => {
  test("grants a pending purchase once it is paid", async () => {
    setProduct({ purchaseState: 2 });
    await sendReceipt(PRODUCT_IDS.diagnosis);
    setProduct();

    await pollPurchases();

    expect((await getUser(buyer)).diagnosisCredits).toBe(1);
  });

  test("takes back a refunded credit, which a replay does not return", async () => {
    setProduct();
    await sendReceipt(PRODUCT_IDS.diagnosis);
    googlePlay.state.voidedTokens = ["token"];
    await pollPurchases();

    const { body } = await sendReceipt(PRODUCT_IDS.diagnosis);

    expect(body).toMatchObject({ state: "voided", user: { diagnosisCredits: 0 } });
  });
});
