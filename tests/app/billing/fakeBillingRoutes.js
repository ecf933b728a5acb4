import { PRODUCT_IDS } from "@homestamp/domain/plan";

/** Adds POST /billing/verify for the receipts of dev/fakeBilling.js. Each one grants once. */
export function addBillingRoutes(server) {
  const grantedTokens = new Set();
  server.on("POST /billing/verify", ({ body: { productId, purchaseToken }, user }) => {
    const [state] = purchaseToken.split(":");
    if (state === "purchased" && !grantedTokens.has(purchaseToken)) {
      grantedTokens.add(purchaseToken);
      if (productId === PRODUCT_IDS.diagnosis) user.diagnosisCredits += 1;
      else Object.assign(user, { plan: "plus", planRenewsAt: "2027-02-09T12:00:00.000Z" });
    }
    return { state, user };
  });
}
