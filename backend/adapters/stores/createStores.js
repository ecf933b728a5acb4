import { X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { OperatorError } from "../../errors/OperatorError.js";
import { createAppleStore } from "./appleStore.js";
import { createGooglePlayClient } from "./googlePlayClient.js";
import { createGoogleStore } from "./googleStore.js";

/**
 * A purchase as a store reported it. Every store's `verifyReceipt` resolves to this shape.
 *
 * @typedef {object} StorePurchase
 * @property {string} store
 * @property {string} purchaseId unique within the store
 * @property {string} productId
 * @property {"pending" | "purchased" | "inactive" | "voided"} state `voided` is final
 * @property {Date} observedAt when the store reported `state`
 * @property {boolean} isTest a sandbox or license-tester purchase
 * @property {number} quantity
 * @property {string} [billingAccountId] the account that the app named at purchase
 * @property {string} [subscriptionId] shared by all periods of one subscription
 * @property {Date} [expiresAt]
 * @property {{isAutoRenewing: boolean, graceExpiresAt?: Date, observedAt: Date}} [renewal]
 * @property {string} [replacedPurchaseId] an older purchase that this one retires
 * @property {boolean} [needsAcknowledgement]
 */

const APPLE_ROOT_CA_G3_FINGERPRINT =
  "63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79";

/** Builds the stores that have settings, keyed by the `store` field of a receipt. */
export function createStores({ apple, google }, clock) {
  const stores = {};
  if (apple) {
    stores.apple = createAppleStore({
      rootCertificate: readAppleRootCertificate(apple.rootCertificatePath),
      bundleId: apple.bundleId,
      appAppleId: apple.appAppleId,
    });
  }
  if (google) {
    const serviceAccount = JSON.parse(readFileSync(google.serviceAccountPath, "utf8"));
    const client = createGooglePlayClient(
      { packageName: google.packageName, serviceAccount },
      clock,
    );
    stores.google = createGoogleStore(client, clock);
  }
  return stores;
}

function readAppleRootCertificate(path) {
  const certificate = new X509Certificate(readFileSync(path));
  if (certificate.fingerprint256 !== APPLE_ROOT_CA_G3_FINGERPRINT) {
    throw new OperatorError(
      `${path} must be Apple Root CA - G3; its SHA-256 fingerprint is ${certificate.fingerprint256}`,
    );
  }
  return certificate;
}
