export const billingErrors = {
  receiptInvalid: { status: 400, code: "receipt_invalid", message: "The receipt is not valid" },
  receiptClaimed: {
    status: 409,
    code: "receipt_claimed",
    message: "The receipt belongs to another account",
  },
  storeNotConfigured: {
    status: 409,
    code: "store_not_configured",
    message: "This server has no settings for the store",
  },
  storeUnavailable: {
    status: 503,
    code: "store_unavailable",
    message: "The store did not answer",
  },
};
