import { addDays } from "@homestamp/domain/dates";
import { formatDate } from "../../../views/passport/format.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { SPAN_RULES } from "./spanRules.js";
import { getUnitSpan } from "./spans.js";

/**
 * @typedef {object} Period
 * @property {string} [from] Inclusive; absent when the period has no start.
 * @property {string} [to] Inclusive; absent when the period has no end.
 * @property {string} phrase The words that named it.
 */

const MONTH_FORMAT = new Intl.DateTimeFormat("en-US", {
  month: "long",
  year: "numeric",
  timeZone: "UTC",
});

// While a text is scanned, a private-use character stands for each span found so far.
const FIRST_MARKER_CODE = 0xe000;
const MARKER = "[\uE000-\uF8FF]";
const ARTICLE = "(?:the (?:month of )?)?";
// "Between March and May", "from March to May"
const RANGE_PATTERN = new RegExp(
  `(?<!difference )\\bbetween ${ARTICLE}(${MARKER}) and ${ARTICLE}(${MARKER})|(?<!compare )(?:\\b(?:from|in) )?(${MARKER}) ?(?:to|through|thru|until|-|–) ?${ARTICLE}(${MARKER})`,
  "gi",
);
// A span with its preposition and edge: "since the start of March"
const BOUNDED_PATTERN = new RegExp(
  `(?:\\b(since|after|before|prior to|until|through|by|up to|as of|(?:back )?in|on|during|over|within|for|from|of) )?${ARTICLE}((?:start|beginning|end) of ${ARTICLE})?(${MARKER})`,
  "gi",
);
// "March and May 2025"
const LIST_PATTERN = new RegExp(`(${MARKER})(?=,? (?:and|or|vs|versus) (${MARKER}))`, "g");
const FIXED_YEAR_PATTERN =
  /\d{4}|last|this|past|next|ago|today|yesterday|day\b|to.date|ytd|all.time/i;

/** False for "March" or "the summer", whose year depends on the context. */
export function hasFixedYear(phrase) {
  return FIXED_YEAR_PATTERN.test(phrase);
}

function createPeriodError(phrase) {
  return new UnclearInputError(
    `I couldn't work out the dates for “${phrase}”. Try a year, a month or a season, such as “March 2025” or “last spring”.`,
  );
}

function applyPreposition(preposition = "in", edge, { from, to }) {
  const isEnd = /^end/i.test(edge ?? "");
  const isStart = Boolean(edge) && !isEnd;
  const name = preposition.toLowerCase();
  if (name === "since") return { from: isEnd ? addDays(to, 1) : from };
  if (name === "after") return { from: isStart ? from : addDays(to, 1) };
  if (["before", "prior to"].includes(name)) return { to: isEnd ? to : addDays(from, -1) };
  if (["until", "through", "by", "up to", "as of"].includes(name)) {
    return { to: isStart ? from : to };
  }
  return edge ? null : { from, to };
}

/**
 * Finds the periods that a text names.
 * @param {{today: string, isFuture?: boolean}} context With `isFuture`, "March" is the next one.
 * @returns {{periods: Period[], rest: string}} `rest` is the text without them.
 * @throws {UnclearInputError} for a date that does not exist or a reversed range
 */
export function findPeriods(text, context) {
  const spans = [];
  const getSpan = (marker) => spans[marker.charCodeAt(0) - FIRST_MARKER_CODE];
  const expandMarkers = (phrase) =>
    phrase.replace(new RegExp(MARKER, "g"), (marker) => getSpan(marker).phrase);

  function addSpan(markedPhrase, resolve) {
    const phrase = expandMarkers(markedPhrase);
    const span = resolve(context);
    if (!span || span.from > span.to) throw createPeriodError(phrase);
    spans.push({ ...span, phrase, resolve });
    return String.fromCharCode(FIRST_MARKER_CODE + spans.length - 1);
  }

  // In "March to June 2025", March takes its year from June.
  function inheritYear(marker, nextMarker) {
    const span = getSpan(marker);
    if (hasFixedYear(span.phrase)) return span;
    return Object.assign(span, span.resolve({ today: getSpan(nextMarker).to }));
  }

  let marked = text.replace(new RegExp(MARKER, "g"), " ");
  for (const { pattern, resolve } of SPAN_RULES) {
    marked = marked.replace(pattern, (phrase, ...details) => {
      const groups = details.slice(0, -2).map((group) => group?.toLowerCase());
      return addSpan(phrase, (spanContext) => resolve(spanContext, ...groups));
    });
  }
  for (const [, marker, nextMarker] of marked.matchAll(LIST_PATTERN)) {
    inheritYear(marker, nextMarker);
  }
  marked = marked.replace(RANGE_PATTERN, (phrase, ...details) => {
    const [first, last] = details.slice(0, -2).filter(Boolean);
    return addSpan(phrase, () => ({ from: inheritYear(first, last).from, to: getSpan(last).to }));
  });

  const periods = [];
  const rest = marked.replace(BOUNDED_PATTERN, (markedPhrase, preposition, edge, marker) => {
    const phrase = expandMarkers(markedPhrase);
    const bounds = applyPreposition(preposition, edge, getSpan(marker));
    if (!bounds) throw createPeriodError(phrase);
    periods.push({ ...bounds, phrase });
    return " ";
  });
  return { periods, rest };
}

/** @returns {Period} The one period that `phrase` names, with no other word. */
export function parsePeriod(phrase, context) {
  if (/^(all[ -]time|ever)$/i.test(phrase)) return { phrase };
  const { periods, rest } = findPeriods(`in ${phrase}`, context);
  if (periods.length !== 1 || !/^(in)?\W*$/.test(rest.trim())) throw createPeriodError(phrase);
  return periods[0];
}

export function isInPeriod(date, { from = date, to = date }) {
  return date >= from && date <= to;
}

/** @returns {"day" | "month" | "year" | undefined} The calendar unit that equals the period. */
export function findPeriodUnit({ from, to }) {
  if (!from) return undefined;
  return ["day", "month", "year"].find((unit) => {
    const span = getUnitSpan(from, unit);
    return span.from === from && span.to === to;
  });
}

/** "in 2026", "in March 2026", "from Mar 1, 2026 to May 31, 2026"; empty for all time. */
export function describePeriod(period) {
  const { from, to } = period;
  const unit = findPeriodUnit(period);
  if (unit === "year") return `in ${from.slice(0, 4)}`;
  if (unit === "month") return `in ${MONTH_FORMAT.format(new Date(from))}`;
  if (unit === "day") return `on ${formatDate(from)}`;
  if (from && to) return `from ${formatDate(from)} to ${formatDate(to)}`;
  if (from) return `since ${formatDate(from)}`;
  return to ? `through ${formatDate(to)}` : "";
}
