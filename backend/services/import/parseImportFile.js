import { ApiError } from "../../errors/ApiError.js";
import { importErrors } from "../../errors/importErrors.js";
import { chooseDateOrder } from "./chooseDateOrder.js";
import { createCostParser } from "./costCells.js";
import { readDateCell } from "./dateCells.js";
import { detectColumns } from "./detectColumns.js";
import {
  createColumnsError,
  createDateOrderError,
  createRowsError,
  shortenCell,
} from "./fileErrors.js";
import { parseRow } from "./parseRow.js";
import { readTable } from "./readTable.js";

// "Total", "Subtotal:", "Grand total cost" or "Sum".
const TOTAL_LABEL_PATTERN = /^((grand|sub) ?)?(totals?|sum)( cost| spent)?:?$/i;

/**
 * Parses a CSV file of past work. Throws an ApiError unless every row is valid.
 *
 * @param {Buffer} file
 * @param {{today: string, chosenColumns?: Record<string, number | null>, dateOrder?: string}} options
 * @returns {{layout: object, rows: object[], skippedRows: number[]}} `skippedRows` are the numbers
 *   of the rows that hold a total or repeat the header.
 */
export function parseImportFile(file, { today, chosenColumns = {}, dateOrder }) {
  const table = readTable(file);
  if (table.rows.length === 0) throw new ApiError(importErrors.noRows);
  const layout = createLayout(table, chosenColumns);
  const { columns } = layout;

  const isSkipped = ({ cells }) =>
    isTotalRow(cells, columns) || isRepeatedHeader(cells, table.headers);
  const rows = table.rows
    .filter((row) => !isSkipped(row))
    .map((row) => ({ ...row, dates: readDateCell(row.cells[columns.date] ?? "") }));
  if (rows.length === 0) throw new ApiError(importErrors.noRows);

  const costCells = rows.map(({ cells }) => cells[columns.cost] ?? "");
  const context = {
    columns,
    today,
    dateOrder: dateOrder ?? detectDateOrder(rows, layout),
    parseCost: createCostParser(table.headers[columns.cost] ?? "", costCells),
    headerCount: table.headers.length,
    // Empty cells past the header are harmless when every row has them.
    maxCellCount: Math.max(
      table.headers.length,
      Math.min(...rows.map(({ cells }) => cells.length)),
    ),
  };
  const results = rows.map((row) => ({ row, ...parseRow(row, context) }));
  const problems = results.flatMap((result) =>
    result.problems.map((problem) => ({ row: result.row, ...problem })),
  );
  if (problems.length > 0) throw createRowsError(layout, problems);

  return {
    layout,
    rows: results.map(({ row, values }) => ({ row: row.number, ...values })),
    skippedRows: table.rows.filter(isSkipped).map(({ number }) => number),
  };
}

function createLayout(table, chosenColumns) {
  const { columns, ambiguousFields } = detectColumns(table, chosenColumns);
  const findExample = (index) => table.rows.find(({ cells }) => cells[index])?.cells[index];
  const layout = {
    headers: table.headers.map((header) => shortenCell(header)),
    examples: table.headers.map((_header, index) => shortenCell(findExample(index))),
    columns,
  };

  const fields = Object.keys(columns).filter((field) => {
    const isMissing =
      columns[field] === null ? field === "date" : columns[field] >= table.headers.length;
    return isMissing || ambiguousFields.includes(field);
  });
  if (fields.length > 0) throw createColumnsError(layout, fields);
  return layout;
}

function detectDateOrder(rows, layout) {
  const { order, ambiguousIndex, orders } = chooseDateOrder(rows.map(({ dates }) => dates));
  if (!order) throw createDateOrderError(layout, rows[ambiguousIndex], orders);
  return order;
}

function isTotalRow(cells, columns) {
  const dateCell = cells[columns.date] ?? "";
  return dateCell === ""
    ? cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell))
    : TOTAL_LABEL_PATTERN.test(dateCell);
}

function isRepeatedHeader(cells, headers) {
  return headers.every((header, index) => header === cells[index]);
}
