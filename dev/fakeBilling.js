import { PRODUCT_IDS } from "@homestamp/domain/plan";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { nanoid } from "@reduxjs/toolkit";

export const FAKE_OUTCOMES = ["success", "cancelled", "error", "pending"];

const STORAGE_KEY = "dev/fakeBilling/purchases";
const PRODUCTS = [
  { id: PRODUCT_IDS.plus, displayPrice: "$6.99" },
  { id: PRODUCT_IDS.diagnosis, displayPrice: "$1.99" },
];

async function readPurchases() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? [];
}

async function updatePurchases(update) {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(update(await readPurchases())));
}

/** Only backend/dev/fakeStore.js accepts this receipt. */
function toDevicePurchase({ id, productId, state, purchasedAtMs }) {
  const purchaseToken = `${state}:${purchasedAtMs}:${id}`;
  return { id, productId, receipt: { store: "fake", productId, purchaseToken } };
}

/**
 * Stands in for the StoreBilling native module. Like a real store, it keeps a purchase across
 * restarts until the app finishes it.
 */
export function createFakeBilling() {
  const listeners = new Set();
  let outcome = "success";

  async function purchaseProduct(productId) {
    if (outcome === "error") throw new Error('The fake billing outcome is set to "error"');
    if (outcome === "cancelled") return { outcome };
    const state = outcome === "pending" ? "pending" : "purchased";
    const purchase = { id: nanoid(), productId, state, purchasedAtMs: Date.now() };
    await updatePurchases((purchases) => [...purchases, purchase]);
    return { outcome, purchase: toDevicePurchase(purchase) };
  }

  async function getUnfinishedPurchases() {
    const purchases = await readPurchases();
    return purchases.filter((purchase) => !purchase.isFinished).map(toDevicePurchase);
  }

  async function restorePurchases() {
    const purchases = await readPurchases();
    return purchases
      .filter(({ productId }) => productId === PRODUCT_IDS.plus)
      .map(toDevicePurchase);
  }

  function finishPurchase(id) {
    return updatePurchases((purchases) =>
      purchases.map((purchase) =>
        purchase.id === id ? { ...purchase, isFinished: true } : purchase,
      ),
    );
  }

  async function approvePendingPurchases() {
    await updatePurchases((purchases) =>
      purchases.map((purchase) => ({ ...purchase, state: "purchased" })),
    );
    listeners.forEach((listener) => listener());
  }

  return {
    getProducts: async (productIds) => PRODUCTS.filter(({ id }) => productIds.includes(id)),
    purchaseProduct,
    getUnfinishedPurchases,
    restorePurchases,
    finishPurchase,
    async openSubscriptionSettings() {
      throw new Error("The fake billing has no subscription settings page");
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    approvePendingPurchases,
    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}
