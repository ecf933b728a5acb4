import { createReadStream } from "node:fs";
import path from "node:path";
import { CsvError, parse } from "csv-parse";
import { OperatorError } from "../../errors/OperatorError.js";

/** A title or notes may precede the header, in at most this many rows. */
const MAX_TITLE_ROW_COUNT = 10;
const MISSING_VALUE = /^(null|n\/?a|none|nan|-)$/i;
/** Data tools write whole numbers as "101.0", also in codes, units and join keys. */
const WHOLE_NUMBER_WITH_DECIMALS = /^(\d+)\.0+$/;

const CSV_OPTIONS = {
  bom: true,
  max_record_size: 1024 * 1024,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  skip_records_with_empty_values: true,
  trim: true,
};

/** Yields `{cells, lineNumber}`; the number is that of the row's last line. */
async function* readCells(filePath, delimiter) {
  const file = createReadStream(filePath);
  // An unclosed quote fails at the end of the file; the last complete row locates it.
  let lastLineNumber = 0;
  const addLineNumber = (cells, { lines }) => {
    lastLineNumber = lines;
    return { cells, lineNumber: lines };
  };
  const parser = file.pipe(parse({ ...CSV_OPTIONS, delimiter, on_record: addLineNumber }));
  file.on("error", (error) => parser.destroy(error));
  try {
    yield* parser;
  } catch (error) {
    if (!(error instanceof CsvError)) throw new OperatorError(error.message);
    const position = `${path.basename(filePath)} line ${lastLineNumber + 1}`;
    throw new OperatorError(`${position}: ${error.message}`);
  } finally {
    file.destroy();
  }
}

function findColumnIndex(cells, column) {
  return cells.findIndex((cell) => cell.toLowerCase() === column.toLowerCase());
}

/** Consumes `rows` up to the first one that names all `columns`. */
async function readHeader(rows, columns, fileName) {
  let missingColumns = columns;
  for (let rowCount = 0; rowCount <= MAX_TITLE_ROW_COUNT; rowCount += 1) {
    const { value: row, done } = await rows.next();
    if (done) break;
    const absentColumns = columns.filter((column) => findColumnIndex(row.cells, column) === -1);
    if (absentColumns.length === 0) return row.cells;
    if (absentColumns.length < missingColumns.length) missingColumns = absentColumns;
  }
  throw new OperatorError(
    `${fileName}: the header lacks ${missingColumns.join(", ")}; ` +
      "check the mapping's column names and delimiter",
  );
}

function readCell(text, column, position) {
  if (text.includes("\uFFFD") || text.includes("\0")) {
    throw new OperatorError(`${position}: ${column} is not UTF-8 text; save the file as UTF-8`);
  }
  return MISSING_VALUE.test(text) ? "" : text.replace(WHOLE_NUMBER_WITH_DECIMALS, "$1");
}

/**
 * Streams the given columns of a CSV file. A missing value is "".
 * @returns {AsyncGenerator<{values: Record<string, string>, position: string}>}
 * @throws {OperatorError} Naming the file and line that cannot be read.
 */
export async function* readCsvRows(filePath, columns, delimiter = ",") {
  const fileName = path.basename(filePath);
  const rows = readCells(filePath, delimiter);
  try {
    const header = await readHeader(rows, columns, fileName);
    const columnIndexes = columns.map((column) => [column, findColumnIndex(header, column)]);
    for await (const { cells, lineNumber } of rows) {
      const position = `${fileName} line ${lineNumber}`;
      if (cells.length !== header.length) {
        throw new OperatorError(
          `${position}: expected ${header.length} columns; received ${cells.length}`,
        );
      }
      const entries = columnIndexes.map(([column, index]) => [
        column,
        readCell(cells[index], column, position),
      ]);
      yield { values: Object.fromEntries(entries), position };
    }
  } finally {
    await rows.return();
  }
}
