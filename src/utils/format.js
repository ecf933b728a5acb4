import { getYear } from "@homestamp/domain/dates";
import { formatWholeDollars } from "@homestamp/domain/money";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { i18n } from "../locales/i18n";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const numberFormat = new Intl.NumberFormat("en-US");

export const formatNumber = (value) => numberFormat.format(value);

export const formatMoneyRange = (lowCents, highCents) =>
  `${formatWholeDollars(lowCents)}–${formatWholeDollars(highCents)}`;

// Each takes a calendar date or an ISO timestamp. parseISO reads a calendar date as local
// midnight, so the day is the same in every time zone.
export const formatDate = (date) => format(parseISO(date), "MMM d, yyyy");
export const formatShortDate = (date) => format(parseISO(date), "MMM d");
export const formatLongDate = (date) => format(parseISO(date), "MMMM d, yyyy");
export const formatWeekdayDate = (date) => format(parseISO(date), "EEE, MMM d");
export const formatMonth = (date) => format(parseISO(date), "MMMM yyyy");

/** Omits the year of a `date` in the same year as `today`. */
export function formatNearDate(date, today) {
  return getYear(date) === getYear(today) ? formatShortDate(date) : formatDate(date);
}

export function formatTimeAgo(timestamp, now = new Date()) {
  const minutes = differenceInMinutes(now, parseISO(timestamp));
  if (minutes < 1) {
    return i18n.t("common.timeAgo.now");
  }
  if (minutes < MINUTES_PER_HOUR) {
    return i18n.t("common.timeAgo.minutes", { count: minutes });
  }
  if (minutes < MINUTES_PER_DAY) {
    return i18n.t("common.timeAgo.hours", { count: Math.floor(minutes / MINUTES_PER_HOUR) });
  }
  return formatShortDate(timestamp);
}

/** Splits "418 Alder Street, Unit 2, Portland, OR 97214" before the city. */
export function splitAddress(address) {
  const [street, ...localityParts] = address.split(/,(?! Unit )/);
  return { street, locality: localityParts.join(",").trim() };
}

/** Joins the non-empty `details` into one line. */
export const joinDetails = (details) => details.filter(Boolean).join(" · ");
