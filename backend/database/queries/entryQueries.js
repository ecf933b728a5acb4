/** Entries are listed in bulk, so their timestamps skip the detour through Date objects. */
function selectAsIsoString(column) {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${column}`;
}

const ENTRY_COLUMNS = `
  id, home_id, system_id, parent_entry_id, type, date, cost_cents, quoted_cents, description,
  vendor, photo_ids, source, win_date, version, hash, event_sequence, change_sequence,
  ${["created_at", "updated_at", "deleted_at"].map(selectAsIsoString).join(", ")}`;

export function findEntry(database, entryId) {
  return database.queryOne(`SELECT ${ENTRY_COLUMNS} FROM entries WHERE id = $1`, [entryId]);
}

export async function findLastMutationId(database, entryId) {
  const row = await database.queryOne("SELECT last_mutation_id FROM entries WHERE id = $1", [
    entryId,
  ]);
  return row.lastMutationId;
}

/**
 * Entries that are not deleted, newest first.
 * @param {{type?: string, systemId?: string, afterEntryId?: string, limit?: number}} [filter]
 */
export function listEntries(database, homeId, { type, systemId, afterEntryId, limit } = {}) {
  return database.query(
    `SELECT ${ENTRY_COLUMNS} FROM entries
     WHERE home_id = $1 AND deleted_at IS NULL
       AND ($2::text IS NULL OR type = $2)
       AND ($3::uuid IS NULL OR system_id = $3)
       AND ($4::uuid IS NULL OR (date, created_at, id) <
         (SELECT date, created_at, id FROM entries WHERE id = $4 AND home_id = $1))
     ORDER BY date DESC, entries.created_at DESC, id DESC
     LIMIT $5`,
    [homeId, type, systemId, afterEntryId, limit],
  );
}

/** Deleted entries included, in the order of their last change. */
export function listChangedEntries(database, homeId, { afterChangeSequence, limit }) {
  return database.query(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE home_id = $1 AND change_sequence > $2
     ORDER BY change_sequence
     LIMIT $3`,
    [homeId, afterChangeSequence, limit],
  );
}

export function insertEntries(transaction, homeId, entries, createdAt) {
  return transaction.query(
    `INSERT INTO entries (home_id, created_at, updated_at, id, system_id, parent_entry_id, type,
       date, cost_cents, quoted_cents, description, vendor, photo_ids, source, win_date, secret,
       hash, event_sequence, change_sequence)
     SELECT $1, $2, $2, * FROM json_to_recordset($3) AS entry(
       id uuid, "systemId" uuid, "parentEntryId" uuid, type text, date date, "costCents" integer,
       "quotedCents" integer, description text, vendor text, "photoIds" uuid[], source text,
       "winDate" date, secret text, hash text, "eventSequence" integer, "changeSequence" integer)
     RETURNING ${ENTRY_COLUMNS}`,
    [homeId, createdAt, JSON.stringify(entries)],
  );
}

/** Increments the version. Keeps the stored secret when `entry.secret` is absent. */
export function updateEntryRow(transaction, entry) {
  return transaction.queryOne(
    `UPDATE entries SET system_id = $2, type = $3, date = $4, cost_cents = $5, description = $6,
       vendor = $7, photo_ids = $8, secret = coalesce($9, secret), hash = $10, event_sequence = $11,
       change_sequence = $12, updated_at = $13, deleted_at = $14, last_mutation_id = $15,
       version = version + 1
     WHERE id = $1
     RETURNING ${ENTRY_COLUMNS}`,
    [
      entry.id,
      entry.systemId,
      entry.type,
      entry.date,
      entry.costCents,
      entry.description,
      entry.vendor,
      entry.photoIds,
      entry.secret,
      entry.hash,
      entry.eventSequence,
      entry.changeSequence,
      entry.updatedAt,
      entry.deletedAt,
      entry.mutationId,
    ],
  );
}
