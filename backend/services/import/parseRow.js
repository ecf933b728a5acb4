import { LIMITS } from "@homestamp/domain/limits";
import { unescapeFormula } from "../formulaEscaping.js";

// "180", or text that ends like "61.20".
const AMOUNT_END_PATTERN = /^\$?\d+$|\d[.,]\d\d$/;
// "1,284.50" or "$1,284", which an unquoted cell splits at the comma.
const GROUPED_AMOUNT_PATTERN = /^(\$?\d{1,3},\d{3}\.\d\d|\$\d{1,3},\d{3})$/;

/**
 * Converts one row. Each problem names a field, or null when the row as a whole is at fault.
 *
 * @param {{cells: string[], dates: Record<string, string | null>}} row `dates` is the result of
 *   `readDateCell`.
 * @returns {{values: object, problems: {field: string | null, code: string}[]}}
 */
export function parseRow(
  { cells, dates },
  { columns, dateOrder, parseCost, today, headerCount, maxCellCount },
) {
  const getText = (field) => unescapeFormula(cells[columns[field]] ?? "");
  const date = dates[dateOrder];
  const cost = parseCost(cells[columns.cost] ?? "");
  const values = {
    date,
    description: [getText("description"), getText("notes")].filter(Boolean).join("\n"),
    vendor: getText("vendor") || null,
    costCents: cost.value,
    typeName: getText("type").trim().slice(0, LIMITS.nameLength),
    systemName: getText("system").trim().slice(0, LIMITS.nameLength),
  };

  // An unquoted separator inside a cell shifts the cells after it into the wrong columns.
  if (cells.length > maxCellCount || cells.slice(headerCount).some(Boolean)) {
    return { values, problems: [{ field: null, code: "extra_cells" }] };
  }
  // Empty cells at the end may be left out, but an amount in the last cell suggests a missing separator.
  if (cells.length <= columns.cost && AMOUNT_END_PATTERN.test(cells.at(-1))) {
    return { values, problems: [{ field: null, code: "missing_cells" }] };
  }
  if (isCostSplit(cells, columns)) {
    return { values, problems: [{ field: "cost", code: "extra_cells" }] };
  }
  const codeByField = {
    date: findDateProblem(getText("date"), dates, date, today),
    description: values.description.length > LIMITS.textLength && "description_too_long",
    cost: cost.problem,
    vendor: values.vendor?.length > LIMITS.nameLength && "vendor_too_long",
  };
  const problems = Object.entries(codeByField)
    .filter(([, code]) => code)
    .map(([field, code]) => ({ field, code }));
  return { values, problems };
}

/** With the row's last cell left out, a split amount has the right cell count and ends in a text column. */
function isCostSplit(cells, columns) {
  if (columns.cost === null) return false;
  const nextIndex = columns.cost + 1;
  const isNextImported = Object.values(columns).includes(nextIndex);
  return (
    isNextImported && GROUPED_AMOUNT_PATTERN.test(`${cells[columns.cost]},${cells[nextIndex]}`)
  );
}

function findDateProblem(cell, dates, date, today) {
  if (cell.trim() === "") return "missing_date";
  if (date === null) {
    return Object.values(dates).some(Boolean) ? "other_date_order" : "invalid_date";
  }
  if (date > today) return "future_date";
  return date < LIMITS.earliestEntryDate ? "date_too_early" : null;
}
