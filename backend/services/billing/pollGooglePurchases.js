import { PRODUCT_IDS } from "@homestamp/domain/plan";
import { InvalidReceiptError } from "../../adapters/stores/storeErrors.js";
import { listPurchases, listPurchasesToPoll } from "../../database/queries/purchaseQueries.js";
import { recordPurchase } from "./recordPurchase.js";

function recordState(dependencies, storedPurchase, state) {
  const observedAt = dependencies.clock.now();
  return recordPurchase(dependencies, { ...storedPurchase, state, observedAt });
}

async function refreshPurchase(dependencies, storedPurchase) {
  const receipt = { productId: storedPurchase.productId, purchaseToken: storedPurchase.purchaseId };
  try {
    await recordPurchase(dependencies, await dependencies.stores.google.verifyReceipt(receipt));
  } catch (error) {
    // Google forgets a token some time after it expires.
    if (!(error instanceof InvalidReceiptError)) throw error;
    await recordState(dependencies, storedPurchase, "inactive");
  }
}

async function applyRefunds(dependencies) {
  const voidedIds = await dependencies.stores.google.listVoidedPurchaseIds();
  const purchases = await listPurchases(dependencies.database, "google", voidedIds);
  for (const purchase of purchases.filter(({ state }) => state === "purchased")) {
    // The refunded order may be a past period, so only the subscription's own state can end Plus.
    if (purchase.productId === PRODUCT_IDS.plus) await refreshPurchase(dependencies, purchase);
    else await recordState(dependencies, purchase, "voided");
  }
}

/** Finds renewals, cancellations, late payments and refunds. An outage at Google changes no plan. */
export async function pollGooglePurchases(dependencies) {
  const { stores, database, clock } = dependencies;
  if (!stores.google) return;
  for (const purchase of await listPurchasesToPoll(database, "google", clock.now())) {
    await refreshPurchase(dependencies, purchase);
  }
  await applyRefunds(dependencies);
}
