const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 5 * 60 * 1000;
const MAX_JITTER_RATIO = 0.25;

/**
 * Doubles with each consecutive failure. The jitter keeps phones from retrying in step after an
 * outage.
 * @param {number} failureCount 1 after the first failure.
 * @param {number} retryAfterMs The server's Retry-After, or 0.
 */
export function getRetryDelayMs(failureCount, retryAfterMs = 0) {
  const backoffMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return Math.max(retryAfterMs, backoffMs * (1 + Math.random() * MAX_JITTER_RATIO));
}
