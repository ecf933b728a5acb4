import { anchorNow } from "../../dev/ledger/anchorNow.js";
import { createShareLink, getPassport } from "../../tests/passport/passportFactories.js";
import { getBody } from "../../tests/support/apiClient.js";
import { buildEntry } from "../../tests/support/factories.js";
import { waitUntil } from "../../tests/support/waitUntil.js";

/** These processes run on the real clock, so entries take a date that is always past. */
export const PAST_DATE = "2024-05-01";

/** Sends one entry until the server acknowledges it, as the phone's queue does. */
export function deliverEntry(owner) {
  const entry = buildEntry(owner, { date: PAST_DATE, costCents: 1218 });
  return waitUntil("the entry is acknowledged", () => getBody(owner.post("/entries", entry)));
}

export async function listStoredEntryIds(database, owner) {
  const rows = await database.query("SELECT id FROM entries WHERE home_id = $1", [owner.home.id]);
  return rows.map(({ id }) => id).sort();
}

/** Anchors now and verifies the owner's whole chain and record through a share link. */
export async function readAnchoredPassport({ apis, dependencies }, owner) {
  await anchorNow(dependencies);
  return getPassport(apis[0], await createShareLink(owner));
}
