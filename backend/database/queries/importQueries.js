/** The entries that are not deleted. `importFingerprint` is null for one that was not imported. */
export function listEntriesForImport(database, homeId) {
  return database.query(
    `SELECT date, cost_cents, description, vendor, coalesce(systems.label, '') AS system_name,
       fingerprint AS import_fingerprint
     FROM entries
     LEFT JOIN systems ON systems.id = entries.system_id
     LEFT JOIN import_fingerprints ON entry_id = entries.id
     WHERE entries.home_id = $1 AND deleted_at IS NULL`,
    [homeId],
  );
}

/** @param {{id: string, fingerprint: string}[]} entries */
export function insertImportFingerprints(transaction, entries) {
  return transaction.query(
    "INSERT INTO import_fingerprints SELECT * FROM unnest($1::uuid[], $2::text[])",
    [entries.map(({ id }) => id), entries.map(({ fingerprint }) => fingerprint)],
  );
}
