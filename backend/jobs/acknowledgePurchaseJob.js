/** Reads the purchase again first, because Google refuses to consume a product twice. */
async function acknowledgePurchase({ stores }, receipt) {
  const purchase = await stores.google.verifyReceipt(receipt);
  if (purchase.needsAcknowledgement) await stores.google.acknowledgePurchase(purchase);
}

export const acknowledgePurchaseJob = { name: "acknowledge-purchase", run: acknowledgePurchase };
