export const billingErrors = {
  receiptInvalid: { status: 400, code: "receipt_invalid", message: "The receipt is not valid" },
  receiptClaimed: {
    status: 409,
    code: "receipt_claimed",
    message: "The receipt belongs to another account",
  },
  storeUnavailable: {
    status: 503,
    code: "store_unavailable",
    message: "The store is not configured or did not answer",
  },
};
