import { getDaysBetween } from "@homestamp/domain/dates";
import { removeFiller } from "../language/fillerWords.js";
import { UnclearInputError } from "../UnclearInputError.js";

const MAX_PERIOD_COUNT = 4;
const MAX_LENGTH_RATIO = 1.5;
const CONNECTOR_PATTERN = /,|\b(and|or|vs|versus|than|compared?|to|with)\b/;
const COMPARISON_WORDS =
  "and or vs versus than compare compared more less higher lower expensive cost";

function isConnector(text) {
  return CONNECTOR_PATTERN.test(text) && removeFiller(text, COMPARISON_WORDS).length === 0;
}

function areListed(text, first, second) {
  const start = text.indexOf(first.phrase) + first.phrase.length;
  // An open-ended period has the length NaN, which fails the comparison.
  const lengths = [first, second].map(({ from, to }) => getDaysBetween(from, to) + 1);
  const areSimilar = Math.max(...lengths) / Math.min(...lengths) <= MAX_LENGTH_RATIO;
  return areSimilar && isConnector(text.slice(start, text.indexOf(second.phrase, start)));
}

/**
 * Several periods must be a plain list, as in "2025 and 2026". In "the last week of December" or
 * "the roof in 2025 and the furnace in 2026", neither period applies to the whole question.
 */
export function assertPeriodsAreListed(text, periods) {
  const isList = periods.slice(1).every((period, index) => areListed(text, periods[index], period));
  if (periods.length > MAX_PERIOD_COUNT || !isList || /\bthis time (last|a) /.test(text)) {
    throw new UnclearInputError(
      "I couldn't tell which dates you mean. Ask about one period, such as “from March to June 2025”.",
    );
  }
}
