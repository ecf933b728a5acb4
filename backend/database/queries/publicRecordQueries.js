/** The rows, in any city, with the number, street name and unit of `address`. */
export function listAddressCandidates(database, address) {
  return database.query(
    `SELECT record_addresses.*, record_sources.name AS source_name, is_sample
     FROM record_addresses
     JOIN record_sources ON record_sources.id = source_id
     WHERE base_number = $1 AND house_number = $2
       AND street_name = $3 AND unit = $4`,
    [address.baseNumber, address.houseNumber, address.streetName, address.unit],
  );
}

/** The rows of one record; the first is its published address. */
export function listRecordAddresses(database, { sourceId, recordId }) {
  return database.query(
    `SELECT * FROM record_addresses
     WHERE source_id = $1 AND record_id = $2
     ORDER BY is_alias, address_key COLLATE "C"`,
    [sourceId, recordId],
  );
}

/** The members of `addressKeys` that a home holds, oldest home first. */
export async function listClaimedKeys(database, addressKeys) {
  const rows = await database.query(
    `SELECT address_key FROM homes
     WHERE address_key = ANY($1) ORDER BY created_at`,
    [addressKeys],
  );
  return rows.map((row) => row.addressKey);
}
