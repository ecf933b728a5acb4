import { getEntryParts } from "@homestamp/domain/hashedFields";
import { LIMITS } from "@homestamp/domain/limits";
import { insertEntries } from "../../database/queries/entryQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { recordErrors } from "../../errors/recordErrors.js";
import { createRevision } from "../chain/hashes.js";
import { attachPhotos } from "../photos/attachPhotos.js";

export function assertBelowEntryLimit(home, addedCount) {
  if (home.entryCount + addedCount > LIMITS.entriesPerHome) {
    throw new ApiError(recordErrors.entryLimitReached);
  }
}

/** Hashes the content of `entry` with a new secret and appends an event of `kind` for it. */
export async function appendEntryRevision(change, kind, entry) {
  const photos = await attachPhotos(change.transaction, change.home.id, entry.photoIds);
  const photoDigests = photos.map((photo) => photo.sha256);
  const { secret, contentHash } = createRevision(getEntryParts(entry, photoDigests));
  return {
    ...entry,
    secret,
    hash: contentHash,
    eventSequence: change.appendEvent({ kind, subjectId: entry.id, contentHash }),
    changeSequence: change.takeChangeSequence(),
  };
}

/**
 * Hashes, chains and inserts entries that the caller has validated, in one statement.
 * @param {object[]} entries Each has `id`, `type`, `date`, `description` and `source`, and may
 *   have `systemId`, `parentEntryId`, `costCents`, `quotedCents`, `vendor`, `photoIds`, `winDate`.
 */
export async function addEntries(change, entries) {
  const rows = [];
  for (const entry of entries) {
    rows.push(await appendEntryRevision(change, "entry_created", { photoIds: [], ...entry }));
  }
  return insertEntries(change.transaction, change.home.id, rows, change.now);
}
