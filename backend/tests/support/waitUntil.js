import { setTimeout as sleep } from "node:timers/promises";

/** Polls until `check` resolves to a truthy value, and returns it. A rejection counts as not yet. */
export async function waitUntil(description, check, { timeoutMs = 50_000, intervalMs = 100 } = {}) {
  const deadline = Date.now() + timeoutMs;
  let lastError;
  while (Date.now() < deadline) {
    try {
      const value = await check();
      if (value) return value;
    } catch (error) {
      lastError = error;
    }
    await sleep(intervalMs);
  }
  throw new Error(`timed out after ${timeoutMs} ms waiting until ${description}`, {
    cause: lastError,
  });
}
