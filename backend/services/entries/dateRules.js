import { getLocalDate, getYear } from "@homestamp/domain/dates";
import { createFieldError } from "../../errors/fieldError.js";
import { recordErrors } from "../../errors/recordErrors.js";

// UTC+14, the first zone to reach each date. No device can be further ahead.
const EARLIEST_TIME_ZONE = "Pacific/Kiritimati";

function assertNotAfter(fieldName, value, latestValue) {
  if (value <= latestValue) return;
  const message = `${fieldName} must not be after ${latestValue}; received ${value}`;
  throw createFieldError(recordErrors.futureDate, fieldName, message);
}

/** The latest of today at the home, in UTC and, when `capturedOn` is given, on the device. */
export function getLatestAllowedDate({ now, today }, capturedOn = today) {
  if (capturedOn > today) {
    assertNotAfter("capturedOn", capturedOn, getLocalDate(now, EARLIEST_TIME_ZONE));
  }
  return [today, now.toISOString().slice(0, 10), capturedOn].sort().at(-1);
}

/** @param {{now: Date, today: string}} change */
export function assertNotFutureDate(change, { date, capturedOn }) {
  assertNotAfter("date", date, getLatestAllowedDate(change, capturedOn));
}

/** Accepts an absent or null `input[fieldName]`. */
export function assertNotFutureYear(input, fieldName, now) {
  const latestYear = getYear(getLocalDate(now, EARLIEST_TIME_ZONE));
  assertNotAfter(fieldName, input[fieldName] ?? latestYear, latestYear);
}
