import path from "node:path";
import {
  insertJoinRows,
  resetJoinRows,
  listJoinRows,
} from "../../database/queries/recordImportQueries.js";
import { readCsvRows } from "./readCsvRows.js";

const BATCH_SIZE = 2000;

async function* groupIntoBatches(rows) {
  let batch = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/** The columns that `table` reads from the join named `alias`, or from its own file. */
function listColumns({ fields, include = {}, joins = [] }, alias) {
  const references = new Set([
    ...Object.values(fields).flat(),
    ...Object.keys(include),
    ...joins.flatMap((join) => [join.equals, `${join.as}.${join.column}`]),
  ]);
  const findAlias = (reference) => joins.find((join) => reference.startsWith(`${join.as}.`))?.as;
  return [...references]
    .filter((reference) => findAlias(reference) === alias)
    .map((reference) => (alias ? reference.slice(alias.length + 1) : reference));
}

/** Joined files go to a temporary table, so that no file is held in memory. */
async function stageJoin(transaction, table, join, { mapping, directory, reporter }) {
  const rows = readCsvRows(
    path.resolve(directory, join.file),
    listColumns(table, join.as),
    mapping.delimiter,
  );
  for await (const batch of groupIntoBatches(rows)) {
    const joinRows = batch
      .filter(({ values }) => values[join.column] !== "")
      .map(({ values }) => ({
        joinKey: values[join.column],
        entries: Object.entries(values).map(([column, value]) => [`${join.as}.${column}`, value]),
      }));
    await insertJoinRows(transaction, join.as, joinRows);
    reporter.onProgress(batch.at(-1).position);
  }
}

/** A left join: values without a match stay, and lack the joined columns. */
async function applyJoin(transaction, join, rows) {
  const joinKeys = rows.flatMap((row) => row.joinedValues.map((values) => values[join.equals]));
  const joinRows = await listJoinRows(transaction, join.as, joinKeys);
  const matchesByKey = new Map(joinRows.map((row) => [row.joinKey, row.matches]));
  return rows.map((row) => ({
    ...row,
    joinedValues: row.joinedValues.flatMap((values) => {
      const matches = matchesByKey.get(values[join.equals]) ?? [[]];
      return matches.map((entries) => ({ ...values, ...Object.fromEntries(entries) }));
    }),
  }));
}

function isIncluded(values, include = {}) {
  return Object.entries(include).every(([reference, allowedValues]) =>
    allowedValues.some((value) => value.toLowerCase() === values[reference]?.toLowerCase()),
  );
}

/**
 * Streams one table of a mapping with its joins applied. A row has one item in
 * `joinedValues` per combination that passes `table.include`, keyed by column
 * reference ("SSL", "points.ADDRESS").
 * @returns {AsyncGenerator<Array<{position: string, joinedValues: object[]}>>}
 */
export async function* readTable(transaction, table, options) {
  const { mapping, directory, reporter } = options;
  const joins = table.joins ?? [];
  await resetJoinRows(transaction);
  for (const join of joins) await stageJoin(transaction, table, join, options);

  const fileRows = readCsvRows(
    path.resolve(directory, table.file),
    listColumns(table),
    mapping.delimiter,
  );
  for await (const batch of groupIntoBatches(fileRows)) {
    let rows = batch.map(({ values, position }) => ({ position, joinedValues: [values] }));
    for (const join of joins) rows = await applyJoin(transaction, join, rows);
    yield rows.map(({ position, joinedValues }) => ({
      position,
      joinedValues: joinedValues.filter((values) => isIncluded(values, table.include)),
    }));
    reporter.onProgress(batch.at(-1).position);
  }
}
