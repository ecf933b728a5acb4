// A span is {from, to}: two calendar dates, both inclusive.

import { addDays, addMonths, getYear } from "@homestamp/domain/dates";

export function createDate(year, month, day) {
  return [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
}

export function createDaySpan(date) {
  return { from: date, to: date };
}

export function createMonthsSpan(year, firstMonth, monthCount) {
  const from = addMonths(createDate(year, 1, 1), firstMonth - 1);
  return { from, to: addDays(addMonths(from, monthCount), -1) };
}

/** Sunday is 0. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** @param {"day" | "week" | "month" | "quarter" | "year"} unit */
export function addUnits(date, unit, count) {
  if (unit === "day") return addDays(date, count);
  if (unit === "week") return addDays(date, count * 7);
  return addMonths(date, count * { month: 1, quarter: 3, year: 12 }[unit]);
}

/** The calendar day, week (from Sunday), month, quarter or year that contains `date`. */
export function getUnitSpan(date, unit) {
  const month = Number(date.slice(5, 7));
  if (unit === "day") return createDaySpan(date);
  if (unit === "month") return createMonthsSpan(getYear(date), month, 1);
  if (unit === "quarter") return createMonthsSpan(getYear(date), month - ((month - 1) % 3), 3);
  if (unit === "year") return createMonthsSpan(getYear(date), 1, 12);
  const from = addDays(date, -getWeekday(date));
  return { from, to: addDays(from, 6) };
}

/**
 * Chooses the occurrence of a recurring span, such as "spring", that a speaker means.
 * @param {{from, to}[]} occurrences Oldest first, on both sides of today.
 * @param {string} [modifier] "last", "past", "this past", "this" or "next".
 * @param {{today: string, isFuture?: boolean}} context
 */
export function chooseOccurrence(occurrences, modifier, { today, isFuture }) {
  if (modifier === "next") return occurrences.find(({ from }) => from > today);
  if (modifier && modifier !== "this") return occurrences.findLast(({ to }) => to < today);
  if (isFuture) return occurrences.find(({ to }) => to >= today);
  return occurrences.findLast(({ from }) => from <= today);
}
