import {
  countRecords,
  deleteRecords,
  insertRecordAddresses,
  resetRecordSource,
} from "../../database/queries/recordImportQueries.js";
import { OperatorError } from "../../errors/OperatorError.js";
import { createRecord } from "./createRecord.js";
import { readTable } from "./readTable.js";

/**
 * @typedef {object} ImportReporter
 * @property {(position: string) => void} onProgress Called after each batch of a file.
 * @property {(position: string, reason: string) => void} onSkip A row was left out.
 * @property {(position: string, message: string) => void} onWarning A fact was left out.
 */

/** A repeated id, such as a second sale of one home, replaces the earlier row. */
async function storeRecords(transaction, sourceId, records) {
  const rowsById = new Map(records.map((record) => [record.recordId, record.rows]));
  await deleteRecords(transaction, sourceId, [...rowsById.keys()]);
  await insertRecordAddresses(transaction, sourceId, [...rowsById.values()].flat());
}

async function importTable(transaction, table, options, counts) {
  const { mapping, reporter, currentYear } = options;
  let storedCount = 0;
  for await (const rows of readTable(transaction, table, options)) {
    const includedRows = rows.filter((row) => row.joinedValues.length > 0);
    const records = [];
    for (const row of includedRows) {
      const onWarning = (message) => reporter.onWarning(row.position, message);
      const record = createRecord(row, { mapping, table, currentYear, onWarning });
      if (record.skipReason) reporter.onSkip(row.position, record.skipReason);
      else records.push(record);
    }
    await storeRecords(transaction, mapping.id, records);
    storedCount += records.length;
    counts.rowCount += rows.length;
    counts.excludedCount += rows.length - includedRows.length;
    counts.skippedCount += includedRows.length - records.length;
  }
  if (storedCount === 0) {
    throw new OperatorError(`${table.file}: no row passes include and has an id and an address`);
  }
}

/**
 * Replaces the records of `mapping.id` with those in `directory`, in one transaction.
 * Lookups see the earlier records until it commits.
 * @param {{mapping: object, directory: string, reporter: ImportReporter}} options
 * @returns {Promise<{rowCount: number, excludedCount: number, skippedCount: number,
 *   recordCount: number, previousRecordCount: number}>}
 * @throws {OperatorError} When a file is broken or holds no home; nothing is changed.
 */
export function importRecords({ database, clock }, { mapping, directory, reporter }) {
  const options = { mapping, directory, reporter, currentYear: clock.now().getUTCFullYear() };
  return database.withTransaction(async (transaction) => {
    const previousRecordCount = await countRecords(transaction, mapping.id);
    await resetRecordSource(transaction, { id: mapping.id, name: mapping.name, isSample: false });

    const counts = { rowCount: 0, excludedCount: 0, skippedCount: 0 };
    for (const table of mapping.tables) await importTable(transaction, table, options, counts);
    const recordCount = await countRecords(transaction, mapping.id);
    return { ...counts, recordCount, previousRecordCount };
  });
}
