import { parseCents } from "@homestamp/domain/money";
import { isDateCell } from "./dateCells.js";
import { FIELDS, isMisleadingHeader, rankHeader } from "./headerNames.js";

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_CELL_LENGTH = 100;
const DOLLAR_SIGN_OR_CENTS_PATTERN = /\$|[.,]\d\d$/;
const WORD_PATTERN = /\p{L}{3}/u;

// Used for a field that no header names, when exactly one unassigned column has such values.
const VALUE_TESTS = {
  date: isDateCell,
  cost: (cell) => DOLLAR_SIGN_OR_CENTS_PATTERN.test(cell) && parseCents(cell) !== null,
  description: (cell) => WORD_PATTERN.test(cell) && !isDateCell(cell),
};

/**
 * Assigns columns to fields: by the caller's choice, then by header, then by the kind of values.
 *
 * @param {{headers: string[], rows: {cells: string[]}[]}} table
 * @param {Record<string, number | null>} chosenColumns Column index by field; null imports none.
 * @returns {{columns: Record<string, number | null>, ambiguousFields: string[]}} A field is
 *   ambiguous when two headers name it equally well.
 */
export function detectColumns({ headers, rows }, chosenColumns) {
  const columns = { ...chosenColumns };
  const ambiguousFields = [];
  const listUnassignedIndexes = () =>
    [...headers.keys()].filter((index) => !Object.values(columns).includes(index));

  for (const field of FIELDS.filter((name) => !(name in columns))) {
    const indexes = listBestNamedIndexes(listUnassignedIndexes(), headers, field);
    if (indexes.length > 0) columns[field] = indexes.length === 1 ? indexes[0] : null;
    if (indexes.length > 1) ambiguousFields.push(field);
  }

  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  for (const [field, isValue] of Object.entries(VALUE_TESTS)) {
    if (field in columns) continue;
    if (field === "description" && Number.isInteger(columns.notes)) continue;
    const indexes = listUnassignedIndexes().filter(
      (index) =>
        !isMisleadingHeader(headers[index], field) && hasMostlyValues(sampleRows, index, isValue),
    );
    if (indexes.length === 1) columns[field] = indexes[0];
    if (indexes.length > 1) ambiguousFields.push(field);
  }

  return {
    columns: Object.fromEntries(FIELDS.map((field) => [field, columns[field] ?? null])),
    ambiguousFields,
  };
}

function listBestNamedIndexes(indexes, headers, field) {
  const ranks = indexes.map((index) => rankHeader(headers[index], field));
  const bestRank = Math.min(...ranks);
  return bestRank === Infinity
    ? []
    : indexes.filter((_index, position) => ranks[position] === bestRank);
}

function hasMostlyValues(rows, index, isValue) {
  const cells = rows.map((row) => row.cells[index]?.slice(0, SAMPLE_CELL_LENGTH)).filter(Boolean);
  return cells.filter(isValue).length > cells.length / 2;
}
