/** Creates or empties a source. The row lock makes a second import of it wait. */
export async function resetRecordSource(transaction, { id, name, isSample }) {
  await transaction.query(
    `INSERT INTO record_sources (id, name, is_sample) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET name = $2, is_sample = $3`,
    [id, name, isSample],
  );
  await transaction.query("DELETE FROM record_addresses WHERE source_id = $1", [id]);
}

export async function countRecords(database, sourceId) {
  const { recordCount } = await database.queryOne(
    `SELECT count(DISTINCT record_id)::integer AS record_count
     FROM record_addresses WHERE source_id = $1`,
    [sourceId],
  );
  return recordCount;
}

export async function deleteRecords(transaction, sourceId, recordIds) {
  await transaction.query(
    "DELETE FROM record_addresses WHERE source_id = $1 AND record_id = ANY($2)",
    [sourceId, recordIds],
  );
}

export async function insertRecordAddresses(transaction, sourceId, rows) {
  await transaction.query(
    `INSERT INTO record_addresses (
       source_id, record_id, address_key, is_alias,
       base_number, house_number, predirection, street_name, street_type, postdirection,
       unit, city, state, zip, street, city_name,
       lat, lng, year_built, sqft, beds, baths, heating, roof_year)
     SELECT $1, * FROM json_to_recordset($2) AS new_rows (
       "recordId" text, "addressKey" text, "isAlias" boolean,
       "baseNumber" text, "houseNumber" text, predirection text, "streetName" text,
       "streetType" text, postdirection text,
       unit text, city text, state text, zip text, street text, "cityName" text,
       lat float8, lng float8, "yearBuilt" integer, sqft integer, beds integer, baths float8,
       heating text, "roofYear" integer)`,
    [sourceId, JSON.stringify(rows)],
  );
}

/** Refreshes the planner's statistics and the visibility map; cannot run in a transaction. */
export async function vacuumRecordAddresses(database) {
  await database.query("VACUUM ANALYZE record_addresses");
}

/** Creates or empties the table that holds joined files until the transaction ends. */
export async function resetJoinRows(transaction) {
  await transaction.query("DROP TABLE IF EXISTS pg_temp.join_rows");
  await transaction.query(
    `CREATE TEMPORARY TABLE join_rows (
       alias text, join_key text COLLATE "C", row_number serial, entries json,
       PRIMARY KEY (alias, join_key, row_number)
     ) ON COMMIT DROP`,
  );
}

/** @param {Array<{joinKey: string, entries: string[][]}>} rows */
export async function insertJoinRows(transaction, alias, rows) {
  await transaction.query(
    `INSERT INTO join_rows (alias, join_key, entries)
     SELECT $1, * FROM json_to_recordset($2) AS new_rows ("joinKey" text, entries json)`,
    [alias, JSON.stringify(rows)],
  );
}

/** @returns {Promise<Array<{joinKey: string, matches: string[][][]}>>} Matches in file order. */
export function listJoinRows(transaction, alias, joinKeys) {
  return transaction.query(
    `SELECT join_key, json_agg(entries ORDER BY row_number) AS matches
     FROM join_rows WHERE alias = $1 AND join_key = ANY($2) GROUP BY join_key`,
    [alias, joinKeys],
  );
}
