import { findCityZips } from "../addresses/zipTable.js";
import { createAddressRows } from "./createAddressRows.js";
import { readFacts } from "./readFacts.js";

/** A field mapped to several columns is their values joined by spaces. */
function readCells(values, fields) {
  const entries = Object.entries(fields).map(([field, references]) => [
    field,
    [references]
      .flat()
      .map((reference) => values[reference] ?? "")
      .join(" ")
      .trim(),
  ]);
  return Object.fromEntries(entries);
}

/** A join that gives one address two ZIPs, as on a corner lot, leaves its ZIP unknown. */
function mergeAddressRows(rows) {
  const rowsByKey = new Map();
  for (const row of rows.toSorted((first, second) => first.isAlias - second.isAlias)) {
    const earlierRow = rowsByKey.get(row.addressKey);
    if (!earlierRow) {
      rowsByKey.set(row.addressKey, row);
    } else if (earlierRow.zip !== row.zip && findCityZips(row.city, row.state).length > 0) {
      earlierRow.zip = null;
    }
  }
  return [...rowsByKey.values()];
}

/**
 * Converts a row of `readTable` to the rows of record_addresses.
 * @param {object} context `mapping`, `table`, `currentYear` and `onWarning(message)`.
 * @returns {{recordId: string, rows: object[], skipReason?: string}}
 */
export function createRecord({ position, joinedValues }, context) {
  const { mapping, table, currentYear, onWarning } = context;
  const combinations = joinedValues.map((values) => readCells(values, table.fields));
  // Two tables of one mapping may number their rows alike.
  const recordId = `${table.file}:${combinations[0].id}`;
  if (!combinations[0].id) return { recordId, rows: [], skipReason: "the id is empty" };

  const results = combinations.map((cells) => createAddressRows(cells, mapping));
  const addressedIndex = results.findIndex((result) => !result.skipReason);
  if (addressedIndex === -1) return { recordId, ...results[0] };

  const facts = readFacts(combinations[addressedIndex], {
    position,
    heatingTypes: mapping.heatingTypes,
    currentYear,
    onWarning,
  });
  const addressRows = mergeAddressRows(results.flatMap((result) => result.rows));
  return { recordId, rows: addressRows.map((row) => ({ ...row, ...facts, recordId })) };
}
