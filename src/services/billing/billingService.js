import { PRODUCT_IDS } from "@homestamp/domain/plan";

import { isPermanentRejection } from "../api/client";

/**
 * What became of a purchase.
 * - `delivered`: the server has recorded it, and `user` holds the new plan and credits.
 * - `pending`: the store is still waiting for payment or approval.
 * - `undelivered`: the server was unreachable. The store keeps the purchase for a retry.
 * - `rejected`: the server refused the receipt with `errorCode`.
 * - `cancelled`: the user left the store's dialog.
 *
 * @typedef {object} PurchaseResult
 * @property {"delivered" | "pending" | "undelivered" | "rejected" | "cancelled"} status
 * @property {string} productId
 * @property {import("../api/schema").components["schemas"]["User"]} [user]
 * @property {string} [errorCode]
 */

/** A receipt that the server cannot check yet becomes valid once the operator adds the settings. */
function isReceiptRejected(error) {
  return isPermanentRejection(error) && error.code !== "store_not_configured";
}

/**
 * The BillingService of one account. The store takes the payment; the server holds the plan.
 *
 * @param {object} dependencies
 * @param {import("../../../modules/store-billing").StoreBillingModule} dependencies.storeBilling
 * @param {ReturnType<import("../api/createApi").createApi>} dependencies.api
 * @param {string} dependencies.billingAccountId Binds each purchase to the account.
 */
export function createBillingService({ storeBilling, api, billingAccountId }) {
  /** @returns {Promise<PurchaseResult>} */
  async function deliverPurchase({ id, productId, receipt }) {
    try {
      const { data } = await api.client.post("/billing/verify", receipt);
      if (data.state === "pending") return { status: "pending", productId };
      // A finished purchase is never offered again, so this must follow the grant.
      await storeBilling.finishPurchase(id);
      return { status: "delivered", productId, user: data.user };
    } catch (error) {
      const status = isReceiptRejected(error) ? "rejected" : "undelivered";
      return { status, productId, errorCode: error.code };
    }
  }

  /** One at a time, so that the last result holds the latest user. */
  async function deliverPurchases(purchases) {
    const results = [];
    for (const devicePurchase of purchases) results.push(await deliverPurchase(devicePurchase));
    return results;
  }

  /** @returns {Promise<PurchaseResult>} Rejects when the store reports an error. */
  async function purchase(productId) {
    const result = await storeBilling.purchaseProduct(productId, billingAccountId);
    if (result.outcome !== "success") return { status: result.outcome, productId };
    return deliverPurchase(result.purchase);
  }

  return {
    getProducts: () => storeBilling.getProducts(Object.values(PRODUCT_IDS)),
    purchase,
    restore: async () => deliverPurchases(await storeBilling.restorePurchases()),
    getEntitlement: () => api.session.getUser(),
    deliverUnfinishedPurchases: async () =>
      deliverPurchases(await storeBilling.getUnfinishedPurchases()),
    openSubscriptionSettings: () => storeBilling.openSubscriptionSettings(PRODUCT_IDS.plus),
  };
}
