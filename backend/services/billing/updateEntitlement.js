import { PRODUCT_IDS } from "@homestamp/domain/plan";
import {
  addDiagnosisCredits,
  lockBillingAccount,
  updatePlusPeriod,
} from "../../database/queries/planQueries.js";
import { addGrantedCredits, findLatestPaidPeriod } from "../../database/queries/purchaseQueries.js";

const NO_PAID_PERIOD = { plusExpiresAt: null, planRenewsAt: null };

function calculateCreditChange(purchase, previousState, creditBalance) {
  if (purchase.state === "purchased") return purchase.quantity - purchase.grantedCreditCount;
  // A refund takes back only unused credits, and only once.
  if (previousState === "purchased") return -Math.min(purchase.grantedCreditCount, creditBalance);
  return 0;
}

/**
 * Brings the owner's Plus period or credits in line with a stored purchase.
 * @param {object} purchase A locked row of `purchases`.
 */
export async function updateEntitlement(transaction, purchase, previousState) {
  const user = await lockBillingAccount(transaction, purchase.billingAccountId);
  // The purchase is unclaimed, or its account was deleted.
  if (!user) return;

  if (purchase.productId === PRODUCT_IDS.plus) {
    const period = await findLatestPaidPeriod(transaction, purchase.billingAccountId);
    await updatePlusPeriod(transaction, user.id, period ?? NO_PAID_PERIOD);
    return;
  }
  const creditChange = calculateCreditChange(purchase, previousState, user.diagnosisCredits);
  await addDiagnosisCredits(transaction, user.id, creditChange);
  await addGrantedCredits(transaction, purchase, creditChange);
}
