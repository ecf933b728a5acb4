import {
  insertRecordAddresses,
  resetRecordSource,
} from "../database/queries/recordImportQueries.js";
import { createAddressRows } from "../services/recordImport/createAddressRows.js";

/**
 * Replaces the records of `source` without a file, for sample data and tests.
 * @param {{id: string, name: string, isSample: boolean}} source
 * @param {object[]} homes Each has `address`, `city` and `state`, and may have `zip`, `unit`,
 *   `lat`, `lng` and facts.
 */
export function addPublicRecords(database, source, homes) {
  const rows = homes.flatMap((home, index) => {
    const mapping = { state: home.state, hasNumberRanges: true };
    const { rows: addressRows } = createAddressRows(home, mapping);
    return addressRows.map((row) => ({ ...home, ...row, recordId: String(index) }));
  });
  return database.withTransaction(async (transaction) => {
    await resetRecordSource(transaction, source);
    await insertRecordAddresses(transaction, source.id, rows);
  });
}
