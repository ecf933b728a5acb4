import { getEntryParts } from "@homestamp/domain/hashedFields";
import { createRevision, hashEvent } from "../../services/chain/hashes.js";
import { createJpeg } from "../support/factories.js";

/** Changes the cost of an entry with no photos, and stores a secret and hash that agree with it. */
export async function forgeRevision({ database }, entry) {
  const { secret, contentHash } = createRevision(getEntryParts({ ...entry, costCents: 1 }, []));
  await database.query("UPDATE entries SET cost_cents = 1, secret = $2, hash = $3 WHERE id = $1", [
    entry.id,
    secret,
    contentHash,
  ]);
  return contentHash;
}

/** Also rewrites the entry's event, and resolves to it. */
export async function forgeEvent(server, entry) {
  return server.database.queryOne(
    `UPDATE home_events SET content_hash = $2 FROM home_chains
     WHERE subject_id = $1 AND home_chains.home_id = home_events.home_id
     RETURNING home_events.*, leaf_index`,
    [entry.id, await forgeRevision(server, entry)],
  );
}

/** Also rewrites the chain's head. The entry's event has to be the last. */
export async function forgeChain(server, entry) {
  const event = await forgeEvent(server, entry);
  const headHash = hashEvent({ ...event, recordedAt: event.recordedAt.toISOString() });
  await server.database.query("UPDATE home_chains SET head_hash = $2 WHERE home_id = $1", [
    entry.homeId,
    headHash,
  ]);
}

export async function replacePhotoFile({ dependencies }, photo) {
  await dependencies.photoStorage.write(photo.storageKey, await createJpeg({ color: "red" }));
}
