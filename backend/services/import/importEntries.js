import { randomUUID } from "node:crypto";
import {
  insertImportFingerprints,
  listEntriesForImport,
} from "../../database/queries/importQueries.js";
import { listSystems } from "../../database/queries/systemQueries.js";
import { changeOwnedRecord } from "../chain/changeRecord.js";
import { addEntries, assertBelowEntryLimit } from "../entries/addEntries.js";
import { getLatestAllowedDate } from "../entries/dateRules.js";
import { createSystemMatcher } from "./createSystemMatcher.js";
import { findEntryType } from "./entryTypes.js";
import { markDuplicates } from "./markDuplicates.js";
import { parseImportFile } from "./parseImportFile.js";

const DEFAULT_TYPE = "repair";
const MAX_UNKNOWN_NAME_COUNT = 10;

/**
 * Imports a CSV file in one transaction. The home's lock makes a concurrent repeat see these
 * entries as duplicates.
 *
 * @param {{homeId: string, file: Buffer, chosenColumns: object, dateOrder?: string, isDryRun: boolean}} input
 */
export function importEntries(dependencies, user, { homeId, file, isDryRun, ...parseOptions }) {
  return changeOwnedRecord(dependencies, { user, homeId }, async (change) => {
    const today = getLatestAllowedDate(change);
    const {
      layout,
      rows: parsedRows,
      skippedRows,
    } = parseImportFile(file, { today, ...parseOptions });
    const rows = await resolveRows(change, parsedRows);
    const newRows = rows.filter((row) => !row.isDuplicate);

    assertBelowEntryLimit(change.home, newRows.length);
    if (!isDryRun) await storeRows(change, newRows);

    return {
      items: rows.map((row) => ({
        row: row.row,
        ...toEntryFields(row),
        isDuplicate: row.isDuplicate,
      })),
      newCount: newRows.length,
      duplicateCount: rows.length - newRows.length,
      layout,
      skippedRows,
      unknownTypes: listNames(
        newRows.filter((row) => !row.type),
        "typeName",
      ),
      unknownSystems: listNames(
        newRows.filter((row) => !row.systemId),
        "systemName",
      ),
    };
  });
}

async function resolveRows({ transaction, home }, rows) {
  const findSystemId = createSystemMatcher(await listSystems(transaction, home.id));
  const resolvedRows = rows.map((row) => ({
    ...row,
    type: findEntryType(row.typeName),
    systemId: findSystemId(row.systemName),
  }));
  return markDuplicates(resolvedRows, await listEntriesForImport(transaction, home.id));
}

async function storeRows(change, rows) {
  const identifiedRows = rows.map((row) => ({ ...row, id: randomUUID() }));
  await addEntries(
    change,
    identifiedRows.map((row) => ({ id: row.id, ...toEntryFields(row) })),
  );
  await insertImportFingerprints(change.transaction, identifiedRows);
}

function toEntryFields({ type = DEFAULT_TYPE, date, description, vendor, costCents, systemId }) {
  return { type, date, description, vendor, costCents, systemId, source: "owner" };
}

function listNames(rows, key) {
  const names = new Set(rows.map((row) => row[key].toWellFormed()).filter(Boolean));
  return [...names].slice(0, MAX_UNKNOWN_NAME_COUNT);
}
