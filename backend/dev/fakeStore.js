import { PRODUCT_IDS } from "@homestamp/domain/plan";
import { InvalidReceiptError } from "../adapters/stores/storeErrors.js";

export const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const TOKEN_PATTERN = /^(?<state>purchased|pending):(?<purchasedAtMs>\d{1,14}):(?<id>[\w-]+)$/;

/** Accepts the receipts of the app's dev/fakeBilling.js: `state:purchasedAtMs:id` tokens. */
export function createFakeStore(clock) {
  async function verifyReceipt({ productId, purchaseToken }) {
    const token = TOKEN_PATTERN.exec(purchaseToken)?.groups;
    if (!token) throw new InvalidReceiptError(`purchaseToken must match ${TOKEN_PATTERN}`);

    const observedAt = clock.now();
    const purchase = {
      store: "fake",
      purchaseId: token.id,
      productId,
      state: token.state,
      observedAt,
      isTest: true,
      quantity: 1,
    };
    if (productId !== PRODUCT_IDS.plus) return purchase;
    return {
      ...purchase,
      expiresAt: new Date(Number(token.purchasedAtMs) + SUBSCRIPTION_PERIOD_MS),
      renewal: { isAutoRenewing: true, observedAt },
    };
  }

  return { verifyReceipt };
}
