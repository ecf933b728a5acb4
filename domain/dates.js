// A calendar date is a "YYYY-MM-DD" string with no time zone, so dates compare as strings.
// The arithmetic runs in UTC, where every day has 24 hours.

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

// Constructing an Intl.DateTimeFormat costs far more than calling it.
const formattersByTimeZone = new Map();

function toUtcMidnight(date) {
  return new Date(`${date}T00:00:00Z`);
}

function toCalendarDate(utcInstant) {
  return utcInstant.toISOString().slice(0, 10);
}

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const options = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" };
    formattersByTimeZone.set(timeZone, new Intl.DateTimeFormat("en-US", options));
  }
  return formattersByTimeZone.get(timeZone);
}

/** True when `text` is "YYYY-MM-DD" and that day exists. */
export function isCalendarDate(text) {
  if (typeof text !== "string" || !CALENDAR_DATE_PATTERN.test(text)) return false;
  const instant = toUtcMidnight(text);
  return !Number.isNaN(instant.getTime()) && toCalendarDate(instant) === text;
}

export function addDays(date, dayCount) {
  const instant = toUtcMidnight(date);
  instant.setUTCDate(instant.getUTCDate() + dayCount);
  return toCalendarDate(instant);
}

/** Clamps to the last day of a shorter month: 2026-08-31 plus 6 months is 2027-02-28. */
export function addMonths(date, monthCount) {
  const instant = toUtcMidnight(date);
  const dayOfMonth = instant.getUTCDate();
  // Day 0 of the following month is the last day of the target month.
  instant.setUTCMonth(instant.getUTCMonth() + monthCount + 1, 0);
  instant.setUTCDate(Math.min(dayOfMonth, instant.getUTCDate()));
  return toCalendarDate(instant);
}

/** Negative when `to` is before `from`. */
export function getDaysBetween(from, to) {
  return (toUtcMidnight(to) - toUtcMidnight(from)) / MILLISECONDS_PER_DAY;
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

/**
 * The calendar date at `instant`.
 * @param {Date} instant
 * @param {string} [timeZone] IANA name; the device's time zone when omitted.
 */
export function getLocalDate(instant, timeZone) {
  if (!timeZone) {
    const utcMidnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
    return toCalendarDate(new Date(utcMidnight));
  }
  const [month, day, year] = getFormatter(timeZone).format(instant).split("/");
  return `${year}-${month}-${day}`;
}
