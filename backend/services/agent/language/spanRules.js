import { addDays, addMonths, getYear, isCalendarDate } from "@homestamp/domain/dates";
import { COUNT, parseCount } from "./counts.js";
import { getHolidayDate, HOLIDAY } from "./holidays.js";
import {
  addUnits,
  chooseOccurrence,
  createDate,
  createDaySpan,
  createMonthsSpan,
  getUnitSpan,
  getWeekday,
} from "./spans.js";

const MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const WEEKDAYS = "sunday monday tuesday wednesday thursday friday saturday".split(" ");
// No noun follows, as one does in "sun shade" or "Christmas lights".
const CLAUSE_END = String.raw`(?=\s*(?:$|[,.!?$\d]|(?:i|we|and|or|to|through|for|on|at|how|what|morning|afternoon|evening|night)\b))`;
// "Sat", "sun" and "wed" are also words, so they need a modifier or must end their clause.
const WEEKDAY = [
  ...WEEKDAYS,
  "mon|tues?|weds|thu|thurs?|fri",
  String.raw`(?<=^in |\b(?:last|past) )(?:sat|sun|wed)`,
  String.raw`(?<!\b(?:the|a|of|from|by|to|in|it|and|morning|afternoon|full|direct) )(?:sat|sun|wed)${CLAUSE_END}`,
].join("|");
const HOLIDAY_MARGIN_DAYS = 7;
const ORDINALS = ["first", "second", "third", "fourth"];
// Meteorological seasons. Month 0 is the December before, so winter 2026 ends in February 2026.
const FIRST_MONTH_BY_SEASON = { winter: 0, spring: 3, summer: 6, fall: 9, autumn: 9 };
const OFFSETS = { last: -1, previous: -1, this: 0, current: 0, next: 1 };

export const MONTH = String.raw`jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?`;
const SEASON = Object.keys(FIRST_MONTH_BY_SEASON).join("|");
const UNIT = "day|week|month|quarter|year";
const YEAR = String.raw`(?:19|20)\d\d`;
const MODIFIER = "this past|last|past|this|next";
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?`;
const YEAR_SUFFIX = String.raw`(?:,? (?:of |in )?(${YEAR}|(?:last|this|next) year))`;
// "May" and "spring" are also a verb and a part, so alone they need a preposition.
const AFTER_PREPOSITION = String.raw`(?<=\b(?:in|during|over|since|from|between|to|through|until|before|after|by|and|or|about|vs|than) (?:the )?)`;

function parseMonth(name) {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1;
}

function parseWeekday(name) {
  return WEEKDAYS.findIndex((weekday) => weekday.startsWith(name.slice(0, 3)));
}

function parseYear(text, today) {
  if (text.endsWith(" year")) return getYear(today) + OFFSETS[text.split(" ")[0]];
  const year = Number(text);
  if (text.length > 2) return year;
  return 2000 + year <= getYear(today) + 1 ? 2000 + year : 1900 + year;
}

function resolveYearly(context, { modifier, yearText }, createSpan) {
  if (yearText) return createSpan(parseYear(yearText, context.today));
  const spans = [-2, -1, 0, 1, 2].map((offset) => createSpan(getYear(context.today) + offset));
  return chooseOccurrence(spans.filter(Boolean), modifier, context);
}

function resolveDay(context, month, day, yearText) {
  return resolveYearly(context, { yearText }, (year) => {
    const date = createDate(year, month, day);
    return isCalendarDate(date) ? createDaySpan(date) : null;
  });
}

/** @param {string} name A month or a season. */
function resolveNamedMonths(context, modifier, name, yearText) {
  const isSeason = name in FIRST_MONTH_BY_SEASON;
  const firstMonth = isSeason ? FIRST_MONTH_BY_SEASON[name] : parseMonth(name);
  return resolveYearly(context, { modifier, yearText }, (year) =>
    createMonthsSpan(year, firstMonth, isSeason ? 3 : 1),
  );
}

function resolveHoliday(context, approximation, modifier, name, yearText) {
  const { from: date } = resolveYearly(context, { modifier, yearText }, (year) =>
    createDaySpan(getHolidayDate(name, year)),
  );
  const marginDays = approximation ? HOLIDAY_MARGIN_DAYS : 0;
  return { from: addDays(date, -marginDays), to: addDays(date, marginDays) };
}

function resolveYearPart(context, partNumber, monthCount, yearText) {
  return resolveYearly(context, { yearText }, (year) =>
    createMonthsSpan(year, (partNumber - 1) * monthCount + 1, monthCount),
  );
}

function resolveYearEdge({ today }, edge, monthCount, yearText) {
  if (monthCount > 12) return null;
  const firstMonth = edge === "first" ? 1 : 13 - monthCount;
  return createMonthsSpan(parseYear(yearText, today), firstMonth, monthCount);
}

function resolveWeekly(context, modifier, firstWeekday, dayCount) {
  const spans = [-2, -1, 0, 1].map((weekOffset) => {
    const from = addDays(context.today, weekOffset * 7 + firstWeekday - getWeekday(context.today));
    return { from, to: addDays(from, dayCount - 1) };
  });
  return chooseOccurrence(spans, modifier, context);
}

function resolveDayOfMonth(context, day) {
  const dates = [-1, 0, 1].map((offset) => {
    const [year, month] = addMonths(context.today, offset).split("-");
    return createDate(year, month, day);
  });
  return chooseOccurrence(dates.filter(isCalendarDate).map(createDaySpan), undefined, context);
}

function resolveRolling({ today }, direction, countText = "1", unit) {
  const count = parseCount(countText);
  if (["next", "coming"].includes(direction)) {
    return { from: today, to: addUnits(today, unit, count) };
  }
  return { from: addDays(addUnits(today, unit, -count), 1), to: today };
}

function resolveOffset({ today }, unit, offset) {
  return getUnitSpan(addUnits(today, unit, offset), unit);
}

/**
 * Phrases that name one span, most specific first. `resolve` takes `{today, isFuture}` and the
 * pattern's groups, and gives nothing for a date that does not exist.
 */
export const SPAN_RULES = [
  // around Thanksgiving 2024, but not Christmas lights
  [
    `(?:(around|near|over) )?(?:(${MODIFIER}) )?(?:the )?(?<!for )(${HOLIDAY})${YEAR_SUFFIX}?${CLAUSE_END}`,
    resolveHoliday,
  ],
  // 2026-03-04
  [
    `(${YEAR})-(\\d\\d)-(\\d\\d)`,
    (context, year, month, day) => resolveDay(context, month, day, year),
  ],
  // 3/4/26
  [String.raw`(\d{1,2})[/-](\d{1,2})[/-](\d{4}|\d\d)`, resolveDay],
  // 3/2026
  [`(0?[1-9]|1[0-2])/(${YEAR})`, (_, month, year) => createMonthsSpan(year, Number(month), 1)],
  // 3/4, but not a 3/4 inch valve
  [String.raw`(\d{1,2})/(\d{1,2})(?!["”]|[ -]?(?:inch|in\b|hp))`, resolveDay],
  // March 4th, 2026
  [
    `(${MONTH})\\.? (?:the )?${DAY}${YEAR_SUFFIX}?`,
    (context, month, day, year) => resolveDay(context, parseMonth(month), day, year),
  ],
  // 4th of March
  [
    `${DAY} (?:of )?(${MONTH})${YEAR_SUFFIX}?`,
    (context, day, month, year) => resolveDay(context, parseMonth(month), day, year),
  ],
  // the 4th, but not the 2nd floor
  [
    String.raw`the (\d{1,2})(?:st|nd|rd|th)(?! (?:floor|story|bath|bed|quarter|half))`,
    resolveDayOfMonth,
  ],
  // Q2 2026
  [`q([1-4])${YEAR_SUFFIX}?`, (context, number, year) => resolveYearPart(context, number, 3, year)],
  // second half of 2026
  [
    `(${ORDINALS.join("|")}) (quarter|half)${YEAR_SUFFIX}`,
    (context, ordinal, part, year) =>
      resolveYearPart(context, ORDINALS.indexOf(ordinal) + 1, part === "half" ? 6 : 3, year),
  ],
  // last quarter of 2026
  [
    `(?:last|final) (quarter|half) (?:of )?(${YEAR}|(?:last|this) year)`,
    (context, part, year) => resolveYearEdge(context, "last", part === "half" ? 6 : 3, year),
  ],
  // first 3 months of 2026
  [
    `(first|last) (${COUNT}) months of (${YEAR}|(?:last|this) year)`,
    (context, edge, count, year) => resolveYearEdge(context, edge, parseCount(count), year),
  ],
  // March 2026, last spring, in May, March. An empty group stands for a missing modifier.
  [`()(${MONTH}|${SEASON})${YEAR_SUFFIX}`, resolveNamedMonths],
  [`(${MODIFIER}) (${MONTH}|${SEASON})`, resolveNamedMonths],
  [`${AFTER_PREPOSITION}()(may|${SEASON})`, resolveNamedMonths],
  [`()(?!may)(${MONTH})`, resolveNamedMonths],
  ["day before yesterday", (context) => resolveOffset(context, "day", -2)],
  [`(${UNIT}) before last`, (context, unit) => resolveOffset(context, unit, -2)],
  // Rolling periods: the last 90 days, in the next month, the past year
  [`(last|past|previous|next|coming) (${COUNT}) (${UNIT})s?`, resolveRolling],
  [`(?<=\\b(?:in|over|within|during|for) the )(last|next) (1)?(${UNIT})(?! of)`, resolveRolling],
  [`(?:this )?(past|coming) (1)?(${UNIT})`, resolveRolling],
  // two years ago
  [
    `(?:a )?(${COUNT}) (${UNIT})s? ago`,
    (context, count, unit) => resolveOffset(context, unit, -parseCount(count)),
  ],
  [
    "(?<!last )(?:this )?(?:year[ -]to[ -]date|ytd)",
    (context) => resolveOffset(context, "year", 0),
  ],
  // for the year, since the start of the month
  [
    "(?<=(?:for|(?:start|beginning|end) of) )the (month|year)(?! (?:of|before|after|we|i|that)\\b| \\d)",
    (context, unit) => resolveOffset(context, unit, 0),
  ],
  [
    `(?:(${MODIFIER}) |over the )weekend`,
    (context, modifier) => resolveWeekly(context, modifier, 6, 2),
  ],
  [
    `(last|previous|this|current|next) (?:calendar )?(week|month|quarter|year)s?`,
    (context, modifier, unit) => resolveOffset(context, unit, OFFSETS[modifier]),
  ],
  // last Friday
  [
    `(?:(${MODIFIER}) )?(${WEEKDAY})(?: morning| afternoon| evening| night)?`,
    (context, modifier, name) => resolveWeekly(context, modifier, parseWeekday(name), 1),
  ],
  [
    "yesterday(?: morning| afternoon| evening)?|last night",
    (context) => resolveOffset(context, "day", -1),
  ],
  [
    "(?:earlier )?today|(?<=(?:to|until) )now|tonight|this (?:morning|afternoon|evening)",
    (context) => resolveOffset(context, "day", 0),
  ],
  ["tomorrow", (context) => resolveOffset(context, "day", 1)],
  // 2026
  [`(?:(?:calendar |tax )?year )?(${YEAR})`, (_, year) => createMonthsSpan(year, 1, 12)],
].map(([source, resolve]) => ({ pattern: new RegExp(`\\b(?:${source})\\b`, "gi"), resolve }));
