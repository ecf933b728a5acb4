// Phrases that have a meaning only after another question.

import { getYear } from "@homestamp/domain/dates";
import {
  describePeriod,
  findPeriodUnit,
  hasFixedYear,
  parsePeriod,
} from "../../language/periods.js";
import { addUnits, getUnitSpan } from "../../language/spans.js";
import { listCitedEntries, readsEntries } from "../../tools/index.js";
import { pickFilters } from "../../tools/selectEntries.js";
import { continueCall } from "./continueCall.js";

const ADJACENT_PERIOD_PATTERN =
  /\b(?:the )?(?:(year|month) (before|after)(?: that)?(?=\W*$)|(?<=the )(?:previous|prior|following|next) (year|month)(?=\W*$))/i;
const SAME_PERIOD_PATTERN = /\b(?:(?:in )?(?:that|the) same|(?:in )?that) (?:year|month|period)\b/i;
const REMAINDER_PATTERN = /\b(?:everything else|the rest)\b(?! of)/i;

const ALL_TIME_PATTERN =
  /^(and |what about |how about )+(in )?(total|overall|all|altogether|ever)\W*$/;
const FUTURE_COST_PATTERN =
  /^(and )?(how much|what)( (will|would) (it|that) (cost|be|run)( me| us)?)?\W*$/;
const LIST_REQUEST_PATTERN =
  /^(and )?((on|for) what|what (for|on)|(show|list)( me)?|details|which ones|like what)\W*$/;
const EARLIER_ENTRY_PATTERN =
  /^(and |what about |when was )*(the )?((one |time )?before( that)?|previous (one|time))\W*$/;

function replaceAdjacentPeriod(record, question, previousPhrase) {
  return question.replace(ADJACENT_PERIOD_PATTERN, (phrase, leadingUnit, _, trailingUnit) => {
    const unit = (leadingUnit ?? trailingUnit).toLowerCase();
    const period = parsePeriod(previousPhrase, record);
    if (findPeriodUnit(period) !== unit) return phrase;
    const offset = /after|following|next/i.test(phrase) ? 1 : -1;
    return describePeriod(getUnitSpan(addUnits(period.from, unit, offset), unit));
  });
}

/** Spells out "the year before", "that year" and "everything else" from `previousCall`. */
export function replaceRelativePhrases(record, question, previousCall) {
  if (!previousCall || !readsEntries(previousCall)) return question;
  const { period, subject } = previousCall.input;
  const text = subject
    ? question.replace(REMAINDER_PATTERN, () => `excluding ${subject}`)
    : question;
  if (!period) return text;
  return replaceAdjacentPeriod(record, text, period).replace(SAME_PERIOD_PATTERN, () => period);
}

/** After a question about 2025, "and June?" is June 2025. */
export function inheritYear(record, phrase, previousCall) {
  if (!previousCall?.input.period || !readsEntries(previousCall) || hasFixedYear(phrase)) {
    return phrase;
  }
  const { from, to } = parsePeriod(previousCall.input.period, record);
  const isPastYear =
    from && to && getYear(from) === getYear(to) && getYear(to) < getYear(record.today);
  if (!isPastYear) return phrase;
  return describePeriod(parsePeriod(phrase, { today: `${getYear(to)}-12-31` })) || phrase;
}

/** The call for "and in total?", "on what?" or "and the one before that?"; else undefined. */
export function planRelativeCall(record, text, previousCall) {
  if (previousCall?.name === "forecast_replacements" && FUTURE_COST_PATTERN.test(text)) {
    return previousCall;
  }
  if (!previousCall || !readsEntries(previousCall)) return undefined;
  if (ALL_TIME_PATTERN.test(text)) {
    return continueCall(record, previousCall, { period: "all time" });
  }
  if (LIST_REQUEST_PATTERN.test(text)) {
    return { name: "search_entries", input: pickFilters(previousCall.input) };
  }
  if (previousCall.name !== "find_last_service" || !EARLIER_ENTRY_PATTERN.test(text)) {
    return undefined;
  }
  const [entry] = listCitedEntries(record, previousCall);
  return entry && continueCall(record, previousCall, { period: `before ${entry.date}` });
}
