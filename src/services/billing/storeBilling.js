import { storeBillingModule } from "../../../modules/store-billing";

/** A build without the native module sells nothing. It never falls back to a fake. */
const unavailableStore = {
  getProducts: async () => [],
  purchaseProduct: rejectCall,
  getUnfinishedPurchases: async () => [],
  restorePurchases: rejectCall,
  finishPurchase: rejectCall,
  openSubscriptionSettings: rejectCall,
  addListener: () => ({ remove() {} }),
};

async function rejectCall() {
  throw new Error("The StoreBilling native module is not part of this build");
}

/** @returns {import("../../../modules/store-billing").StoreBillingModule} */
export function createStoreBilling() {
  return storeBillingModule ?? unavailableStore;
}
