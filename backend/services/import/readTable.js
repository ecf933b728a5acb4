import { isUtf8 } from "node:buffer";
import { LIMITS } from "@homestamp/domain/limits";
import { parse } from "csv-parse/sync";
import { ApiError } from "../../errors/ApiError.js";
import { importErrors } from "../../errors/importErrors.js";
import { findHeader } from "./findHeader.js";

const SEPARATORS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 40;
// Leaves room for a title and an empty row after every entry.
const MAX_RECORD_COUNT = LIMITS.importRows * 2 + SAMPLE_ROW_COUNT;
// Old Mac files end lines with CR, and a file converted twice with CR CR LF.
const CARRIAGE_RETURN_PATTERN = /\r+\n?/g;
const BLANK_OR_SEPARATOR_PATTERN = /[\s,;|]/;

const PARSER_OPTIONS = {
  record_delimiter: "\n",
  relax_column_count: true,
  // Inch marks, as in 1/2" pipe, appear in unquoted cells.
  relax_quotes: true,
  trim: true,
};

/**
 * Splits a CSV file into its header and its non-empty rows. Rows are numbered as in a spreadsheet.
 *
 * @param {Buffer} file
 * @returns {{headers: string[], rows: {number: number, cells: string[]}[]}} A file without a header
 *   row has empty `headers`.
 */
export function readTable(file) {
  const text = decodeText(file);
  const { delimiter, headers, firstDataIndex } = detectLayout(text);
  const records = parseRecords(text, delimiter);
  const rows = records
    .map((cells, index) => ({ number: index + 1, cells }))
    .slice(firstDataIndex)
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ""));

  if (records.length > MAX_RECORD_COUNT || rows.length > LIMITS.importRows) {
    throw new ApiError(importErrors.tooManyRows);
  }
  return { headers, rows };
}

function decodeText(file) {
  if (file.length > LIMITS.importBytes) throw new ApiError(importErrors.fileTooLarge);
  // PostgreSQL stores no NUL, which UTF-16 text and workbooks contain.
  if (!isUtf8(file) || file.includes(0)) throw new ApiError(importErrors.notUtf8);
  return removeTrailingEmptyRows(
    new TextDecoder().decode(file).replace(CARRIAGE_RETURN_PATTERN, "\n"),
  );
}

// A spreadsheet also saves the formatted but empty rows below its data, sometimes a million of them.
function removeTrailingEmptyRows(text) {
  let lastIndex = text.length - 1;
  while (lastIndex >= 0 && BLANK_OR_SEPARATOR_PATTERN.test(text[lastIndex])) lastIndex -= 1;
  const lineEnd = text.indexOf("\n", lastIndex);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

function detectLayout(text) {
  const [layout] = SEPARATORS.map((delimiter) => {
    const options = { delimiter, to: SAMPLE_ROW_COUNT, skip_records_with_error: true };
    const records = parse(text.slice(0, SAMPLE_LENGTH), { ...PARSER_OPTIONS, ...options });
    return { delimiter, ...findHeader(records) };
  }).sort((first, second) => second.score - first.score);
  if (layout.score === 0) throw new ApiError(importErrors.noRows);
  return layout;
}

function parseRecords(text, delimiter) {
  try {
    return parse(text, { ...PARSER_OPTIONS, delimiter, to: MAX_RECORD_COUNT + 1 });
  } catch (error) {
    if (!error.code?.includes("QUOTE")) throw error;
    const row = error.records + 1;
    throw new ApiError(importErrors.unclosedQuote, {
      message: `Row ${row}, column ${error.index + 1}: a quotation mark is missing or misplaced`,
      details: { row },
    });
  }
}
