import { isCalendarDate } from "@homestamp/domain/dates";

export const DATE_ORDERS = ["month_first", "day_first", "year_first"];

const MAX_CELL_LENGTH = 80;
const CENTURY_PIVOT = 50;
const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );
// The patterns apply to lower-case text.
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/;
const MERIDIEM_SOURCE = String.raw` ?[ap]\.?m\.?`;
// "14:03:22.5", "2:00pm" or "2 pm".
const CLOCK_SOURCE = String.raw`\d\d?(:\d\d(:\d\d([.,]\d+)?)?(${MERIDIEM_SOURCE})?|${MERIDIEM_SOURCE})`;
// "z", "est", "-08:00" or "gmt-0700 (pacific daylight time)".
const ZONE_SOURCE = String.raw` ?(z|utc|[a-z]{1,3}t)?([+-]\d\d?(:?\d\d)?)?( ?\([^)]+\))?`;
// The day is kept as written, whatever the time and zone after it.
const TIME_PATTERN = new RegExp(`(t|,? +(at )?)${CLOCK_SOURCE}${ZONE_SOURCE}$`);
// The "th of" in "25th of march".
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)\b( of)?/;
// "20180325".
const COMPACT_DATE_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const DATE_CHARACTERS_PATTERN = /^[a-z\d ,./'’–-]+$/;
const PART_PATTERN = /[a-z]+|\d+/g;
const YEAR_PATTERN = /^(\d\d|\d{4})$/;

// The indexes of the year, the month and the day.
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
    .replace(ORDINAL_SUFFIX_PATTERN, "")
    .replace(COMPACT_DATE_PATTERN, "$1-$2-$3");
  return DATE_CHARACTERS_PATTERN.test(text) ? (text.match(PART_PATTERN) ?? []) : [];
}

function findFixedOrder([first = "", second = ""]) {
  if (/^\d{4}$/.test(first)) return "year_first";
  if (/[a-z]/.test(first)) return "month_first";
  return /[a-z]/.test(second) ? "day_first" : null;
}

function createDate(year, month, day) {
  if (!YEAR_PATTERN.test(year)) return null;
  const century = Number(year) < CENTURY_PIVOT ? "20" : "19";
  const monthNumber =
    month.length >= 3 ? String(MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1) : month;
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${monthNumber.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isCalendarDate(date) ? date : null;
}
