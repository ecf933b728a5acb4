import { LIMITS } from "@homestamp/domain/limits";
import { ApiError } from "../../errors/ApiError.js";
import { importErrors } from "../../errors/importErrors.js";

const MAX_PROBLEM_COUNT = 20;
const MAX_VALUE_LENGTH = 60;

const MESSAGE_BY_PROBLEM = {
  extra_cells: "has more cells than the header; put text that contains the separator in quotes",
  missing_cells: "looks like the cost, but the row has fewer cells than the header",
  missing_date: "is empty, but a date is required",
  invalid_date: "is not a date with a day, month and year, such as 2018-03-25",
  other_date_order: "has its day and month in another order than the other dates or dateOrder",
  future_date: "is in the future",
  date_too_early: `is before ${LIMITS.earliestEntryDate}`,
  invalid_cost: "is not a dollar amount such as 1284.50",
  ambiguous_cost: "could have a decimal or a thousands separator; write it with two decimals",
  negative_cost: "is negative",
  cost_too_large: `is more than ${LIMITS.maxCostCents} cents`,
  description_too_long: `is longer than ${LIMITS.textLength} characters`,
  vendor_too_long: `is longer than ${LIMITS.nameLength} characters`,
};

export function shortenCell(cell = "") {
  return cell.slice(0, MAX_VALUE_LENGTH).toWellFormed();
}

// Each error carries `layout`, so that the client can let the user correct the columns.

export function createColumnsError(layout, fields) {
  const parameters = fields.map((field) => `${field}Column`).join(", ");
  return new ApiError(importErrors.columnsRequired, {
    message: `No single column matches ${fields.join(", ")}; rename the header or set ${parameters}`,
    details: { layout, fields },
  });
}

export function createDateOrderError(layout, row, orders) {
  const { name, value } = describeCell(layout, row, "date");
  const choices = orders
    .filter((order) => row.dates[order])
    .map((order) => ({ order, date: row.dates[order] }));
  const readings = choices.map(({ order, date }) => `${order} (${date})`).join(" or ");
  return new ApiError(importErrors.dateOrderRequired, {
    message: `Row ${row.number}, column ${name}: the order of "${value}" is ambiguous; set dateOrder to ${readings}`,
    details: { layout, row: row.number, value, choices },
  });
}

/** @param {{row: object, field: string | null, code: string}[]} rowProblems */
export function createRowsError(layout, rowProblems) {
  const problems = rowProblems.slice(0, MAX_PROBLEM_COUNT).map(({ row, field, code }) => {
    const { name, value } = describeCell(layout, row, field);
    return { row: row.number, column: name, code, value };
  });
  const sentences = problems.map(
    ({ row, column, code, value }) =>
      `Row ${row}, column ${column}: "${value}" ${MESSAGE_BY_PROBLEM[code]}`,
  );
  return new ApiError(importErrors.invalidRows, {
    message: sentences.join(". "),
    details: { layout, problems, problemCount: rowProblems.length },
  });
}

function describeCell({ headers, columns }, row, field) {
  const index = columns[field] ?? Math.min(headers.length, row.cells.length - 1);
  return { name: headers[index] || String(index + 1), value: shortenCell(row.cells[index]) };
}
