import { generateKeyPairSync } from "node:crypto";
import { PRODUCT_IDS } from "@homestamp/domain/plan";
import express from "express";
import { compactVerify, decodeJwt } from "jose";
import { createGooglePlayClient } from "../../adapters/stores/googlePlayClient.js";
import { createGoogleStore } from "../../adapters/stores/googleStore.js";
import { listenOnLoopback } from "../support/listenOnLoopback.js";

const PACKAGE_NAME = "com.example.homestamp";
const ACCESS_TOKEN = "test-access-token";

function createPurchasesRouter(state) {
  const router = express.Router();
  router.use((request, response, next) => {
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return response.sendStatus(401);
    return state.failureStatus ? response.sendStatus(state.failureStatus) : next();
  });
  router.get(
    ["/subscriptionsv2/tokens/:token", "/products/:id/tokens/:token"],
    (request, response) => {
      const resource = state.purchases.get(request.params.token);
      return resource ? response.json(resource) : response.sendStatus(404);
    },
  );
  router.post("/subscriptions/:id/tokens/:token\\:acknowledge", (request, response) => {
    state.purchases.get(request.params.token).acknowledgementState =
      "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
    response.end();
  });
  router.post("/products/:id/tokens/:token\\:consume", (request, response) => {
    state.purchases.get(request.params.token).consumptionState = 1;
    response.end();
  });
  // One purchase a page, so that paging is exercised.
  router.get("/voidedpurchases", (request, response) => {
    const index = Number(request.query.token ?? 0);
    if (state.voidedTokens.length === 0) return response.json({});
    const hasNextPage = index + 1 < state.voidedTokens.length;
    return response.json({
      voidedPurchases: [{ purchaseToken: state.voidedTokens[index] }],
      tokenPagination: hasNextPage ? { nextPageToken: String(index + 1) } : undefined,
    });
  });
  return router;
}

/** A loopback fake of Google's OAuth and Play Developer endpoints. Tests edit its `state`. */
export async function startFakeGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const state = {};
  function reset() {
    Object.assign(state, {
      purchases: new Map(),
      voidedTokens: [],
      assertions: [],
      failureStatus: null,
    });
  }
  reset();

  const app = express();
  app.post("/token", express.urlencoded(), async (request, response) => {
    await compactVerify(request.body.assertion, publicKey);
    state.assertions.push(decodeJwt(request.body.assertion));
    response.json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
  });
  app.use(
    `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`,
    createPurchasesRouter(state),
  );
  const { url, close } = await listenOnLoopback(app);

  const serviceAccount = {
    client_email: "billing@example.com",
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
    token_uri: `${url}/token`,
  };
  function createStore(clock) {
    const settings = { packageName: PACKAGE_NAME, serviceAccount, apiUrl: url };
    return createGoogleStore(createGooglePlayClient(settings, clock), clock);
  }

  return { state, url, reset, createStore, close };
}

export function buildGoogleSubscription({ expiresAt, autoRenewEnabled = true, ...overrides }) {
  const lineItem = {
    productId: PRODUCT_IDS.plus,
    expiryTime: expiresAt.toISOString(),
    autoRenewingPlan: { autoRenewEnabled },
  };
  return {
    subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
    lineItems: [lineItem],
    ...overrides,
  };
}

export function buildGoogleProduct(overrides) {
  return { purchaseState: 0, consumptionState: 0, acknowledgementState: 0, ...overrides };
}
