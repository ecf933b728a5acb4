import { PRODUCT_IDS } from "@homestamp/domain/plan";
import { convertProduct, convertSubscription } from "./googlePurchases.js";
import { InvalidReceiptError } from "./storeErrors.js";

// The token becomes a URL path segment, where "." and ".." would select another resource.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

/** @param {ReturnType<import("./googlePlayClient.js").createGooglePlayClient>} client */
export function createGoogleStore(client, clock) {
  async function verifyReceipt({ productId, purchaseToken }) {
    if (!purchaseToken || !PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      throw new InvalidReceiptError(`purchaseToken must match ${PURCHASE_TOKEN_PATTERN}`);
    }
    const context = { productId, purchaseToken, observedAt: clock.now() };
    if (productId === PRODUCT_IDS.plus) {
      return convertSubscription(
        await client.get(`/subscriptionsv2/tokens/${purchaseToken}`),
        context,
      );
    }
    if (productId === PRODUCT_IDS.diagnosis) {
      return convertProduct(
        await client.get(`/products/${productId}/tokens/${purchaseToken}`),
        context,
      );
    }
    throw new InvalidReceiptError(`productId ${productId} is not a product of this app`);
  }

  /** Google refunds a purchase that is not acknowledged or consumed within 3 days. */
  async function acknowledgePurchase({ productId, purchaseId }) {
    if (productId === PRODUCT_IDS.plus) {
      await client.post(`/subscriptions/${productId}/tokens/${purchaseId}:acknowledge`, {});
    } else {
      await client.post(`/products/${productId}/tokens/${purchaseId}:consume`);
    }
  }

  /** Resolves to the tokens that were refunded or charged back in the last 30 days. */
  async function listVoidedPurchaseIds() {
    const purchaseIds = [];
    let pageToken;
    do {
      // type=1 includes subscriptions.
      const query = new URLSearchParams({ type: "1", ...(pageToken && { token: pageToken }) });
      const page = await client.get(`/voidedpurchases?${query}`);
      purchaseIds.push(...(page.voidedPurchases ?? []).map((voided) => voided.purchaseToken));
      pageToken = page.tokenPagination?.nextPageToken;
    } while (pageToken);
    return purchaseIds;
  }

  return { verifyReceipt, acknowledgePurchase, listVoidedPurchaseIds };
}
