import { findDates, MONTH_NAME_SOURCE, toPastDate } from "./findDates.js";
import { repairDigits, splitTableCells } from "./ocrText.js";

const LABEL_SPELLINGS = [
  "date ?of ?(?:manufactur(?:e|ing)|mf[gr])",
  String.raw`(?:manufactur(?:e|ed|ing)|mf[gdr]|prod(?:uction)?|build|built)\W{0,2}date`,
  "year ?(?:built|of ?manufacture)",
  "manufactured",
  "mf[gd]",
  "date",
];
// Bilingual plates repeat the label after a slash, as in "MFG. DATE / FECHA DE FAB.".
const TRANSLATIONS = String.raw`(?:\.? ?/ ?(?:fecha|date)(?: de [a-zó]+)?)*`;
const LABEL_PATTERN = new RegExp(
  String.raw`\b(?:${LABEL_SPELLINGS.join("|")})(?![a-z])${TRANSLATIONS}`,
  "gi",
);
// The end of the text before the label in "INSTALLATION DATE" or "EXP. DATE".
const OTHER_EVENT_PATTERN = /(install|purchase|exp)\w*\W*$/i;
const WORD_OR_DIGIT_PATTERN = /[a-z]{3}|\d/i;
// "04/2015" or "04/09/2015", which no other column of a table can be.
const SLASHED_DATE_PATTERN = /\b(?:\d\d?\/){1,2}(?:19|20)\d\d\b/g;

// "ANSI Z21.10.1-2017" dates the standard and "manufactured after 2015" a regulation, so the value
// must directly follow its label.
const VALUE_PREFIX = String.raw`^[^a-z\d]*(?:(?:in|on) )?`;
const FULL_YEAR = String.raw`(?<year>(?:19|20)\d\d)`;
const MONTH_PATTERNS = [
  String.raw`${MONTH_NAME_SOURCE}[^a-z\d]{0,3}${FULL_YEAR}`, // APRIL 2015
  String.raw`(?<month>\d\d?) ?[/. -] ?${FULL_YEAR}`, // 04/2015
  String.raw`${FULL_YEAR} ?[/.-]? ?(?<month>\d\d?)`, // 2015.04
  String.raw`(?<month>\d\d?)[/-](?<year>\d\d)`, // 04/15
  String.raw`${MONTH_NAME_SOURCE}[^a-z\d]{0,3}(?<year>\d\d)(?!,)`, // APR 15, but not APR 15, 2019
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
      if (OTHER_EVENT_PATTERN.test(line.slice(0, match.index))) continue;
      const besideLabel = line.slice(match.index + match[0].length);
      const isHeading = /date/i.test(match[0]) && !/\d/.test(besideLabel);
      const belowLabel = isHeading ? listDateCandidates(lines[index + 1]) : [];
      const date = [besideLabel, ...belowLabel].map((text) => parseDate(text, today)).find(Boolean);
      if (date) return date;
    }
  }
  return { manufactureYear: null, manufactureMonth: null };
}

/** OCR can lose the gap between two cells, so dates inside a cell are candidates too. */
function listDateCandidates(valueLine = "") {
  return [...splitTableCells(valueLine), ...(valueLine.match(SLASHED_DATE_PATTERN) ?? [])];
}

function parseDate(rawText, today) {
  const text = repairDigits(rawText);
  const fullDate = findDates(text, today).find(
    ({ textBefore }) => !WORD_OR_DIGIT_PATTERN.test(textBefore),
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
