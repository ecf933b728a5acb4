import {
  claimPurchase,
  findSubscriptionAccountId,
  updatePurchaseRenewal,
  updatePurchaseState,
} from "../../database/queries/purchaseQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { billingErrors } from "../../errors/billingErrors.js";
import { acknowledgePurchaseJob } from "../../jobs/acknowledgePurchaseJob.js";
import { updateEntitlement } from "./updateEntitlement.js";

function assertSameAccount(ownerAccountId, claimantAccountId) {
  if (claimantAccountId && ownerAccountId?.toLowerCase() !== claimantAccountId) {
    throw new ApiError(billingErrors.receiptClaimed);
  }
}

/** A purchase made outside the app names no account. It follows its subscription, if known. */
async function findOwnerAccountId(transaction, purchase) {
  return purchase.billingAccountId ?? (await findSubscriptionAccountId(transaction, purchase));
}

/**
 * Stores what a store reported and updates the owner's plan and credits, in one transaction.
 * Reports may repeat and arrive in any order. Resolves to the stored state.
 *
 * @param {import("../../adapters/stores/createStores.js").StorePurchase} purchase
 * @param {string} [claimantAccountId] The billingAccountId of the user who sent the receipt.
 */
export function recordPurchase({ database, jobQueue }, purchase, claimantAccountId) {
  return database.withTransaction(async (transaction) => {
    const ownerAccountId = (await findOwnerAccountId(transaction, purchase)) ?? claimantAccountId;
    assertSameAccount(ownerAccountId, claimantAccountId);
    const previous = await claimPurchase(transaction, purchase, ownerAccountId);
    assertSameAccount(previous.billingAccountId, claimantAccountId);

    const current = (await updatePurchaseState(transaction, purchase)) ?? previous;
    if (purchase.renewal) await updatePurchaseRenewal(transaction, purchase);
    if (purchase.replacedPurchaseId) {
      const { store, replacedPurchaseId, observedAt } = purchase;
      const replaced = { store, purchaseId: replacedPurchaseId, state: "voided", observedAt };
      await updatePurchaseState(transaction, replaced);
    }
    await updateEntitlement(transaction, current, previous.state);

    if (purchase.needsAcknowledgement) {
      const receipt = { productId: purchase.productId, purchaseToken: purchase.purchaseId };
      await jobQueue.enqueue(acknowledgePurchaseJob, receipt, { transaction });
    }
    return current.state;
  });
}
