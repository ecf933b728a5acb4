import { addDays } from "@homestamp/domain/dates";
import { createDate, getWeekday } from "./spans.js";

// With `weekday` (Sunday is 0), the holiday is the first such weekday on or after `day`.
const HOLIDAYS = [
  { name: "new year['’]?s eve", month: 12, day: 31 },
  { name: "new year['’]?s(?: day)?", month: 1, day: 1 },
  { name: "memorial day", month: 5, day: 25, weekday: 1 },
  { name: "independence day|fourth of july", month: 7, day: 4 },
  { name: "labor day", month: 9, day: 1, weekday: 1 },
  { name: "halloween", month: 10, day: 31 },
  { name: "thanksgiving(?: day)?", month: 11, day: 22, weekday: 4 },
  { name: "(?:christmas|xmas) eve", month: 12, day: 24 },
  { name: "(?:christmas|xmas)(?: day)?", month: 12, day: 25 },
];

/** A regular expression's source for the name of a US holiday. */
export const HOLIDAY = HOLIDAYS.map(({ name }) => name).join("|");

/** @param {string} text A lower-case match of HOLIDAY. */
export function getHolidayDate(text, year) {
  const { month, day, weekday } = HOLIDAYS.find(({ name }) => new RegExp(name).test(text));
  const date = createDate(year, month, day);
  return weekday === undefined ? date : addDays(date, (weekday - getWeekday(date) + 7) % 7);
}
