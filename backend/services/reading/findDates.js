import { isCalendarDate } from "@homestamp/domain/dates";
import { repairDigits } from "./ocrText.js";

const MAX_AGE_YEARS = 40;
const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
export const MONTH_NAME_SOURCE = `(?<![a-z])(?<month>${MONTH_NAMES.join("|")})[a-z]{0,6}`;
// OCR can lose the space between the year and the time.
const YEAR_SOURCE = String.raw`(?<year>(?:19|20)\d\d|\d\d)(?:(?![\d:])|(?=\d\d:\d\d)|(?<=\d{4})(?=\d:\d\d))`;

// Numeric dates are month first, as in the US.
const DATE_PATTERNS = [
  // 2024-03-04
  String.raw`(?<!\d)(?<year>(?:19|20)\d\d)[/.-](?<month>\d\d?)[/.-](?<day>\d\d?)(?!\d)`,
  // 3/4/24
  String.raw`(?<![\d/])(?<month>\d\d?) ?/ ?(?<day>\d\d?) ?/ ?${YEAR_SOURCE}`,
  // 03-04-2024, but not a part of a phone number
  String.raw`(?<![\d.-])(?<month>\d\d?)(?<separator>[.-])(?<day>\d\d?)\k<separator>${YEAR_SOURCE}(?![.-]\d)`,
  // March 4th, 2024 and Mar04'24
  String.raw`${MONTH_NAME_SOURCE}[. -]{0,3}(?<day>\d\d?)(?:st|nd|rd|th)?[,.'’‘"° -]{1,3}${YEAR_SOURCE}`,
  // 04-Mar-2024
  String.raw`(?<!\d)(?<day>\d\d?)[ -]?${MONTH_NAME_SOURCE}[,. -]{0,2}${YEAR_SOURCE}(?![,'’]? ?\d{4})`,
  // Date: 03042024, since thin slashes fade first
  String.raw`(?<=date\W{1,4})(?<month>\d\d)[/ ]?(?<day>\d\d)[/ ]?(?<year>20\d\d)(?!\d)`,
].map((source) => new RegExp(source, "gi"));

/**
 * Finds the full dates in a line of OCR text, left to right, leaving out those after `today`.
 *
 * @returns {{date: string, textBefore: string, textAfter: string}[]}
 */
export function findDates(line, today) {
  const text = repairDigits(line);
  return DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])
    .sort((first, second) => first.index - second.index)
    .map((match) => ({
      date: toPastDate(match.groups, today),
      textBefore: text.slice(0, match.index),
      textAfter: text.slice(match.index + match[0].length),
    }))
    .filter(({ date }) => date !== null);
}

/**
 * Builds a calendar date from printed parts. A two-digit year is within MAX_AGE_YEARS before `today`.
 *
 * @returns {string | null} null when the date does not exist or is after `today`.
 */
export function toPastDate({ year, month, day = "1" }, today) {
  const monthNumber = /\d/.test(month) ? month : MONTH_NAMES.indexOf(month.toLowerCase()) + 1;
  const oldestYear = Number(today.slice(0, 4)) - MAX_AGE_YEARS;
  const century = Number(`19${year}`) >= oldestYear ? "19" : "20";
  const fullYear = year.length === 2 ? century + year : year;
  const date = [fullYear, monthNumber, day].map((part) => String(part).padStart(2, "0")).join("-");
  return isCalendarDate(date) && date <= today ? date : null;
}
