import { isDateCell } from "./dateCells.js";
import { countNamedFields } from "./headerNames.js";

const MAX_COLUMN_COUNT = 200;
// An amount or a date, which no header starts like.
const VALUE_START_PATTERN = /^[$\d]/;

/**
 * Finds where the table starts among the first records of a file, below any title rows.
 *
 * @param {string[][]} allRecords
 * @returns {{headers: string[], firstDataIndex: number, score: number}} `score` is 0 when the
 *   records are not a table, as happens with the wrong separator.
 */
export function findHeader(allRecords) {
  const records = allRecords.map((cells) => cells.slice(0, MAX_COLUMN_COUNT));
  const namedCounts = records.map((cells) => (isHeaderLike(cells) ? countNamedFields(cells) : 0));
  const namedCount = Math.max(0, ...namedCounts);
  if (namedCount >= 2) {
    const index = namedCounts.indexOf(namedCount);
    return { headers: records[index], firstDataIndex: index + 1, score: namedCount };
  }

  const datedIndex = records.findIndex(
    (cells) => countFilledCells(cells) >= 2 && cells.some(isDateCell),
  );
  if (datedIndex < 0) return { headers: [], firstDataIndex: 0, score: 0 };

  const recordsAbove = records.slice(0, datedIndex);
  const headerIndex = recordsAbove.findLastIndex(isHeaderLike);
  if (headerIndex >= 0) {
    return { headers: records[headerIndex], firstDataIndex: headerIndex + 1, score: 1 };
  }
  return {
    headers: records[datedIndex].map(() => ""),
    firstDataIndex: records.findIndex((cells) => countFilledCells(cells) >= 2),
    score: 1,
  };
}

function countFilledCells(cells) {
  return cells.filter(Boolean).length;
}

// Requiring fewer values than names keeps a first entry with a mistyped date from becoming the header.
function isHeaderLike(cells) {
  const valueCount = cells.filter((cell) => VALUE_START_PATTERN.test(cell)).length;
  const hasMostlyNames = valueCount === 0 || valueCount < countNamedFields(cells) - 1;
  return countFilledCells(cells) >= 2 && hasMostlyNames && !cells.some(isDateCell);
}
