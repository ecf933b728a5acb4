import { verifyAppleSignature } from "./appleSignature.js";
import { InvalidReceiptError } from "./storeErrors.js";

// App Review buys in Sandbox against the production server.
const ACCEPTED_ENVIRONMENTS = ["Production", "Sandbox"];

/**
 * @param {object} settings
 * @param {import("node:crypto").X509Certificate} settings.rootCertificate
 * @param {string} settings.bundleId
 * @param {number} settings.appAppleId the app's numeric id in App Store Connect
 */
export function createAppleStore({ rootCertificate, bundleId, appAppleId }) {
  function assertOwnApp(payload) {
    if (payload.bundleId !== bundleId) {
      throw new InvalidReceiptError(`bundleId must be ${bundleId}; received ${payload.bundleId}`);
    }
    if (!ACCEPTED_ENVIRONMENTS.includes(payload.environment)) {
      throw new InvalidReceiptError(`environment ${payload.environment} is not accepted`);
    }
  }

  async function verifyReceipt({ signedTransaction }) {
    const transaction = await verifyAppleSignature(signedTransaction, rootCertificate);
    assertOwnApp(transaction);
    if (!transaction.transactionId) {
      throw new InvalidReceiptError("The signed payload has no transactionId");
    }
    return toStorePurchase(transaction);
  }

  /**
   * Resolves to the purchase that a server notification reports, or null when it has none.
   * The nested transaction and renewal info hold the whole state, so the type is not read.
   */
  async function verifyNotification(signedPayload) {
    const { data } = await verifyAppleSignature(signedPayload, rootCertificate);
    if (!data) return null;
    assertOwnApp(data);
    if (data.environment === "Production" && data.appAppleId !== appAppleId) {
      throw new InvalidReceiptError(
        `appAppleId must be ${appAppleId}; received ${data.appAppleId}`,
      );
    }
    if (!data.signedTransactionInfo) return null;

    const purchase = await verifyReceipt({ signedTransaction: data.signedTransactionInfo });
    if (!data.signedRenewalInfo) return purchase;
    const renewalInfo = await verifyAppleSignature(data.signedRenewalInfo, rootCertificate);
    return { ...purchase, renewal: toRenewal(renewalInfo) };
  }

  return { verifyReceipt, verifyNotification };
}

/** @returns {import("./createStores.js").StorePurchase} */
function toStorePurchase(transaction) {
  const { environment, transactionId, originalTransactionId } = transaction;
  return {
    store: "apple",
    // Transaction ids are unique only within an environment.
    purchaseId: `${environment}:${transactionId}`,
    subscriptionId: `${environment}:${originalTransactionId}`,
    productId: transaction.productId,
    state: transaction.revocationDate || transaction.isUpgraded ? "inactive" : "purchased",
    observedAt: new Date(transaction.signedDate),
    isTest: environment !== "Production",
    quantity: transaction.quantity ?? 1,
    billingAccountId: transaction.appAccountToken,
    expiresAt: toOptionalDate(transaction.expiresDate),
  };
}

function toRenewal(renewalInfo) {
  return {
    isAutoRenewing: renewalInfo.autoRenewStatus === 1,
    graceExpiresAt: toOptionalDate(renewalInfo.gracePeriodExpiresDate),
    observedAt: new Date(renewalInfo.signedDate),
  };
}

function toOptionalDate(epochMs) {
  return epochMs ? new Date(epochMs) : undefined;
}
