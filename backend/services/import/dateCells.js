import { isCalendarDate } from "@homestamp/domain/dates";

export const DATE_ORDERS = ["month_first", "day_first", "year_first"];

const MAX_CELL_LENGTH = 60;
const CENTURY_PIVOT = 50;
const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/;
// The day is kept as written, whatever the time and zone after it.
const TIME_PATTERN =
  /(t|,? +(at )?)\d\d?:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?)? ?(z|utc|gmt)?([+-]\d\d(:?\d\d)?)?$/;
const PART_INDEXES_BY_ORDER = {
  month_first: [2, 0, 1],
  day_first: [2, 1, 0],
  year_first: [0, 1, 2],
};

/**
 * Reads a date cell in each of DATE_ORDERS. A spelling that allows only one reading, such as
 * "2018-03-04" or "Mar 4, 2018", gives that date for every order.
 *
 * @returns {Record<string, string | null>} A calendar date or null, by order.
 */
export function readDateCell(cell) {
  const parts = splitParts(cell);
  const fixedOrder = findFixedOrder(parts);
  const readInOrder = (order) => {
    if (parts.length !== 3) return null;
    return createDate(...PART_INDEXES_BY_ORDER[order].map((index) => parts[index]));
  };
  const fixedDate = fixedOrder && readInOrder(fixedOrder);
  return Object.fromEntries(
    DATE_ORDERS.map((order) => [order, fixedOrder ? fixedDate : readInOrder(order)]),
  );
}

export function isDateCell(cell) {
  return Object.values(readDateCell(cell)).some(Boolean);
}

function splitParts(cell) {
  if (cell.length > MAX_CELL_LENGTH) return [];
  const text = cell
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^'/, "")
    .replace(WEEKDAY_PATTERN, "")
    .replace(TIME_PATTERN, "")
    .replace(/(?<=\d)(st|nd|rd|th)\b( of)?/, "")
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, "$1-$2-$3");
  return /^[a-z\d ,./'’–-]+$/.test(text) ? (text.match(/[a-z]+|\d+/g) ?? []) : [];
}

function findFixedOrder([first = "", second = ""]) {
  if (/^\d{4}$/.test(first)) return "year_first";
  if (/[a-z]/.test(first)) return "month_first";
  return /[a-z]/.test(second) ? "day_first" : null;
}

function createDate(year, month, day) {
  if (!/^(\d\d){1,2}$/.test(year)) return null;
  const century = Number(year) < CENTURY_PIVOT ? "20" : "19";
  const monthNumber =
    month.length >= 3 ? String(MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1) : month;
  const date = `${year.length === 2 ? century + year : year}-${monthNumber.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isCalendarDate(date) ? date : null;
}
