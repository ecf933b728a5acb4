/** Converts the resources of the Google Play Developer API to StorePurchase values. */

const SUBSCRIPTION_STATES = {
  SUBSCRIPTION_STATE_ACTIVE: "purchased",
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: "purchased",
  // A canceled subscription runs until its expiryTime.
  SUBSCRIPTION_STATE_CANCELED: "purchased",
  SUBSCRIPTION_STATE_PENDING: "pending",
};
const PRODUCT_STATES = { 0: "purchased", 2: "pending" };
const TEST_PURCHASE_TYPE = 0;

// Renewals are found by polling. The margin keeps Plus active between a renewal and the next poll.
const RENEWAL_MARGIN_MS = 60 * 60 * 1000;

/** @returns {import("./createStores.js").StorePurchase} */
export function convertSubscription(resource, { purchaseToken, observedAt }) {
  const [lineItem] = resource.lineItems;
  const state = SUBSCRIPTION_STATES[resource.subscriptionState] ?? "inactive";
  const expiresAt = lineItem.expiryTime ? new Date(lineItem.expiryTime) : undefined;
  const isAutoRenewing =
    state === "purchased" && lineItem.autoRenewingPlan?.autoRenewEnabled === true;
  const identifiers =
    resource.externalAccountIdentifiers ??
    resource.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    store: "google",
    purchaseId: purchaseToken,
    productId: lineItem.productId,
    state,
    observedAt,
    isTest: Boolean(resource.testPurchase),
    quantity: 1,
    billingAccountId: identifiers?.obfuscatedExternalAccountId,
    expiresAt,
    renewal: {
      isAutoRenewing,
      graceExpiresAt: isAutoRenewing
        ? new Date(expiresAt.getTime() + RENEWAL_MARGIN_MS)
        : undefined,
      observedAt,
    },
    replacedPurchaseId: state === "purchased" ? resource.linkedPurchaseToken : undefined,
    needsAcknowledgement:
      state === "purchased" && resource.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING",
  };
}

/** @returns {import("./createStores.js").StorePurchase} */
export function convertProduct(resource, { productId, purchaseToken, observedAt }) {
  const state = PRODUCT_STATES[resource.purchaseState] ?? "inactive";
  return {
    store: "google",
    purchaseId: purchaseToken,
    productId: resource.productId ?? productId,
    state,
    observedAt,
    isTest: resource.purchaseType === TEST_PURCHASE_TYPE,
    quantity: resource.quantity ?? 1,
    billingAccountId: resource.obfuscatedExternalAccountId,
    needsAcknowledgement: state === "purchased" && !resource.consumptionState,
  };
}
