import { PRODUCT_IDS } from "@homestamp/domain/plan";

/**
 * Adds POST /billing/verify for the receipts of dev/fakeBilling.js. Each one grants once.
 * Grants change a copy of `user`, because the store freezes the original.
 */
export function addBillingRoutes(server, user) {
  const serverUser = { ...user };
  const grantedTokens = new Set();
  server.on("GET /me", () => serverUser);
  server.on("POST /billing/verify", ({ body: { productId, purchaseToken } }) => {
    const [state] = purchaseToken.split(":");
    if (state === "purchased" && !grantedTokens.has(purchaseToken)) {
      grantedTokens.add(purchaseToken);
      if (productId === PRODUCT_IDS.diagnosis) serverUser.diagnosisCredits += 1;
      else Object.assign(serverUser, { plan: "plus", planRenewsAt: "2027-02-09T12:00:00.000Z" });
    }
    return { state, user: serverUser };
  });
}
