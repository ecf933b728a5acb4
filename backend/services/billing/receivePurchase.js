import { PRODUCT_IDS } from "@homestamp/domain/plan";
import { InvalidReceiptError, StoreUnavailableError } from "../../adapters/stores/storeErrors.js";
import { findUser } from "../../database/queries/userQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { billingErrors } from "../../errors/billingErrors.js";
import { presentUser } from "../accounts/users.js";
import { recordPurchase } from "./recordPurchase.js";

const REAL_STORE_NAMES = ["apple", "google"];

function getStore(stores, storeName) {
  if (Object.hasOwn(stores, storeName)) return stores[storeName];
  // The app keeps retrying this error, so a purchase survives until the operator adds the settings.
  if (REAL_STORE_NAMES.includes(storeName)) {
    const message = `This server has no settings for store ${storeName}`;
    throw new ApiError(billingErrors.storeNotConfigured, { message });
  }
  const message = `store must be ${REAL_STORE_NAMES.join(" or ")}; received ${storeName}`;
  throw new ApiError(billingErrors.receiptInvalid, { message });
}

function throwApiError(error) {
  const { message } = error;
  if (error instanceof InvalidReceiptError) {
    throw new ApiError(billingErrors.receiptInvalid, { message });
  }
  if (error instanceof StoreUnavailableError) {
    throw new ApiError(billingErrors.storeUnavailable, { message });
  }
  throw error;
}

function isKnownProduct({ productId }) {
  return Object.values(PRODUCT_IDS).includes(productId);
}

/** Verifies a receipt that the app sent. Resolves to the purchase's state and the updated user. */
export async function receiveReceipt(dependencies, user, receipt) {
  const { stores, database, clock } = dependencies;
  const purchase = await getStore(stores, receipt.store)
    .verifyReceipt(receipt)
    .catch(throwApiError);
  if (!isKnownProduct(purchase)) {
    const message = `productId ${purchase.productId} is not a product of this app`;
    throw new ApiError(billingErrors.receiptInvalid, { message });
  }
  const state = await recordPurchase(dependencies, purchase, user.billingAccountId);
  return { state, user: presentUser(await findUser(database, user.id), clock.now()) };
}

export async function receiveAppleNotification(dependencies, signedPayload) {
  const appleStore = getStore(dependencies.stores, "apple");
  const purchase = await appleStore.verifyNotification(signedPayload).catch(throwApiError);
  if (purchase && isKnownProduct(purchase)) await recordPurchase(dependencies, purchase);
}
