import { format, setHours, startOfYear } from "date-fns";

/** 18 gives "6 PM". January 1 is used because no daylight saving change skips an hour on it. */
export function formatHour(hour) {
  return format(setHours(startOfYear(new Date()), hour), "h a");
}
