import { setTimeout as sleep } from "node:timers/promises";
import { waitUntil } from "./waitUntil.js";

function findBlockedSession(database) {
  return database.queryOne(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
}

/**
 * Reproduces a race: runs `applyChange(transaction)`, sends `request`, and commits once the request
 * has waited `delayMs` for one of the changed rows. Resolves to the response.
 */
export async function commitDuringRequest(
  { database },
  request,
  applyChange,
  { delayMs = 0 } = {},
) {
  let pendingResponse;
  await database.withTransaction(async (transaction) => {
    await applyChange(transaction);
    // Supertest sends a request when it is first awaited.
    pendingResponse = Promise.resolve(request);
    await waitUntil("the request waits for a lock", () => findBlockedSession(database));
    await sleep(delayMs);
  });
  return pendingResponse;
}
