import { findDates, MONTH_NAME_SOURCE, toPastDate } from "./findDates.js";
import { repairDigits } from "./ocrText.js";

const LABEL_PATTERN =
  /\b(?:date ?of ?(?:manufactur(?:e|ing)|mf[gr])|(?:manufactur(?:e|ed|ing)|mf[gdr]|prod(?:uction)?|build|built)\W{0,2}date|manufactured|mf[gd]|date)(?![a-z])/gi;
// "ANSI Z21.10.1-2017" dates the standard and "manufactured after 2015" a regulation, so the value
// must directly follow its label.
const VALUE_PREFIX = String.raw`^[^a-z\d]*(?:(?:in|on) )?`;
const FULL_YEAR = String.raw`(?<year>(?:19|20)\d\d)`;
const MONTH_PATTERNS = [
  String.raw`${MONTH_NAME_SOURCE}[^a-z\d]{0,3}${FULL_YEAR}`,
  String.raw`(?<month>\d\d?) ?[/. -] ?${FULL_YEAR}`,
  String.raw`${FULL_YEAR} ?[/.-]? ?(?<month>\d\d?)`,
  String.raw`(?<month>\d\d?)[/-](?<year>\d\d)`,
  String.raw`${MONTH_NAME_SOURCE}[^a-z\d]{0,3}(?<year>\d\d)(?!,)`,
].map((source) => new RegExp(`${VALUE_PREFIX}${source}(?![\\d/])`, "i"));
const YEAR_PATTERN = new RegExp(`${VALUE_PREFIX}${FULL_YEAR}(?![\\w/.-])`, "i");

/**
 * Finds a printed manufacture date. Dates encoded in serial numbers are not decoded.
 *
 * @returns {{manufactureYear: number | null, manufactureMonth: number | null}}
 */
export function findManufactureDate(lines, today) {
  for (const [index, line] of lines.entries()) {
    for (const match of line.matchAll(LABEL_PATTERN)) {
      if (/(install|purchase|exp)\w*\W*$/i.test(line.slice(0, match.index))) continue;
      const besideLabel = line.slice(match.index + match[0].length);
      const isHeading = /date/i.test(match[0]) && !/\d/.test(besideLabel);
      const belowLabel = isHeading ? (lines[index + 1] ?? "").split(/ {2,}|[|[\]]/) : [];
      const date = [besideLabel, ...belowLabel].map((text) => parseDate(text, today)).find(Boolean);
      if (date) return date;
    }
  }
  return { manufactureYear: null, manufactureMonth: null };
}

function parseDate(rawText, today) {
  const text = repairDigits(rawText);
  const fullDate = findDates(text, today).find(
    ({ textBefore }) => !/[a-z]{3}|\d/i.test(textBefore),
  );
  const monthMatch = MONTH_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  const date = fullDate?.date ?? (monthMatch && toPastDate(monthMatch.groups, today));
  if (date) {
    const [manufactureYear, manufactureMonth] = date.split("-").map(Number);
    return { manufactureYear, manufactureMonth };
  }

  const year = YEAR_PATTERN.exec(text)?.groups.year;
  const isPastYear = year !== undefined && year <= today.slice(0, 4);
  return isPastYear ? { manufactureYear: Number(year), manufactureMonth: null } : null;
}
