/** The receipt is forged, malformed or issued for another app. A retry cannot succeed. */
export class InvalidReceiptError extends Error {
  name = "InvalidReceiptError";
}

/** The store gave no usable answer. The receipt may be valid, so the caller retries. */
export class StoreUnavailableError extends Error {
  name = "StoreUnavailableError";
}
