import { PRODUCT_IDS } from "@homestamp/domain/plan";
import { InvalidReceiptError, StoreUnavailableError } from "../../adapters/stores/storeErrors.js";
import {
  buildGoogleProduct,
  buildGoogleSubscription,
  startFakeGooglePlay,
} from "./fakeGooglePlay.js";

const expiresAt = new Date("2026-02-01T00:00:00Z");
let googlePlay;
let store;
let now;

beforeAll(async () => {
  googlePlay = await startFakeGooglePlay();
});
beforeEach(() => {
  googlePlay.reset();
  now = new Date("2026-01-01T00:00:00Z");
  store = googlePlay.createStore({ now: () => now });
});
afterAll(() => googlePlay.close());

function verifyProduct(overrides) {
  googlePlay.state.purchases.set("token", buildGoogleProduct(overrides));
  return store.verifyReceipt({ productId: PRODUCT_IDS.diagnosis, purchaseToken: "token" });
}

function verifySubscription(overrides) {
  googlePlay.state.purchases.set("token", buildGoogleSubscription({ expiresAt, ...overrides }));
  return store.verifyReceipt({ productId: PRODUCT_IDS.plus, purchaseToken: "token" });
}

describe("authentication", () => {
  test("signs an assertion for the androidpublisher scope", async () => {
    await verifyProduct();

    expect(googlePlay.state.assertions[0]).toEqual({
      iss: "billing@example.com",
      aud: `${googlePlay.url}/token`,
      scope: "https://www.googleapis.com/auth/androidpublisher",
      iat: now.getTime() / 1000,
      exp: now.getTime() / 1000 + 3600,
    });
  });

  test("reuses the access token", async () => {
    await verifyProduct();
    await verifyProduct();

    expect(googlePlay.state.assertions).toHaveLength(1);
  });

  test("requests a new access token after an hour", async () => {
    await verifyProduct();
    now = new Date("2026-01-01T01:00:00Z");
    await verifyProduct();

    expect(googlePlay.state.assertions).toHaveLength(2);
  });
});

describe("verifyReceipt", () => {
  test.each([
    ["ACTIVE", "purchased"],
    ["IN_GRACE_PERIOD", "purchased"],
    ["CANCELED", "purchased"],
    ["PENDING", "pending"],
    ["ON_HOLD", "inactive"],
    ["PAUSED", "inactive"],
    ["EXPIRED", "inactive"],
    ["UNSPECIFIED", "inactive"],
  ])("reports a subscription in state %s as %s", async (suffix, expectedState) => {
    const purchase = await verifySubscription({
      subscriptionState: `SUBSCRIPTION_STATE_${suffix}`,
    });

    expect(purchase).toMatchObject({ state: expectedState, expiresAt });
  });

  test.each([
    [0, "purchased"],
    [1, "inactive"],
    [2, "pending"],
  ])("reports a product with purchaseState %i as %s", async (purchaseState, expectedState) => {
    expect(await verifyProduct({ purchaseState })).toMatchObject({ state: expectedState });
  });

  test("reads the account of a resubscription made in the Play Store", async () => {
    const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: "account" };

    const purchase = await verifySubscription({
      outOfAppPurchaseContext: { expiredExternalAccountIdentifiers },
    });

    expect(purchase.billingAccountId).toBe("account");
  });

  test.each([400, 404, 410])("treats status %i as an invalid receipt", async (status) => {
    googlePlay.state.failureStatus = status;

    await expect(verifyProduct()).rejects.toThrow(InvalidReceiptError);
  });

  test.each([401, 403, 429, 500])("treats status %i as an unavailable store", async (status) => {
    googlePlay.state.failureStatus = status;

    await expect(verifyProduct()).rejects.toThrow(StoreUnavailableError);
  });

  test.each(["..", "a/b", "a?b", undefined])("rejects the token %s", async (purchaseToken) => {
    const result = store.verifyReceipt({ productId: PRODUCT_IDS.diagnosis, purchaseToken });

    await expect(result).rejects.toThrow("purchaseToken must match");
  });
});

describe("listVoidedPurchaseIds", () => {
  test("reads every page", async () => {
    googlePlay.state.voidedTokens = ["first", "second", "third"];

    await expect(store.listVoidedPurchaseIds()).resolves.toEqual(["first", "second", "third"]);
  });
});
