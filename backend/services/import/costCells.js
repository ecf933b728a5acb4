import { LIMITS } from "@homestamp/domain/limits";
import { parseCents } from "@homestamp/domain/money";
import { normalizeName } from "./normalizeName.js";

const MAX_CELL_LENGTH = 40;
// The accounting format shows zero as "$ -".
const ZERO_PATTERN = /^(\$ ?-+|free|no charge)$/i;
const BLANK_PATTERN = /^([-–—]*|n\/?a|none|null|unknown|\?)$/i;
// "-20", "$ (20.00)" and "20.00-".
const NEGATIVE_PATTERN = /^\$? ?[-−(].*\d|\d ?-$/;
// "61,20", but not "1,250".
const DECIMAL_COMMA_PATTERN = /,\d\d?(?!\d)/;
// "1,250" and "1.250", with the separator as the group.
const THREE_DIGITS_AFTER_SEPARATOR_PATTERN = /^\D*\d{1,3}([.,])\d{3}\D*$/;
// A formula's result can be saved with floating-point error, as in 61.199999999999996.
const LONG_DECIMAL_PATTERN = /^\d+[.,]\d\d(0{2,}|0{6,}\d+|9{6,}\d*)$/;
// A spreadsheet's apostrophe for text, or a plus sign.
const PREFIX_PATTERN = /^['+]/;
const OTHER_CURRENCY_PATTERN = /[€£¥₹]|\b(eur|euros?|gbp|cad|mxn|aud|chf)\b/i;

/**
 * Creates the parser for one cost column. The whole column decides whether "1,250" is grouped.
 *
 * @returns {(cell: string) => {value: number | null} | {problem: string}} `value` is in cents.
 */
export function createCostParser(header, cells) {
  const isInCents = normalizeName(header).split(" ").includes("cents");
  const isOtherCurrency = OTHER_CURRENCY_PATTERN.test(header);
  const hasDecimalCommas = cells.some((cell) => DECIMAL_COMMA_PATTERN.test(cell));

  return (cell) => {
    const text = cell.trim().replace(PREFIX_PATTERN, "");
    if (text.length > MAX_CELL_LENGTH) return { problem: "invalid_cost" };
    if (BLANK_PATTERN.test(text)) return { value: null };
    if (ZERO_PATTERN.test(text)) return { value: 0 };
    if (isOtherCurrency) return { problem: "invalid_cost" };
    if (NEGATIVE_PATTERN.test(text)) return { problem: "negative_cost" };

    const separator = THREE_DIGITS_AFTER_SEPARATOR_PATTERN.exec(text)?.[1];
    if (separator === "." || (separator === "," && hasDecimalCommas)) {
      return { problem: "ambiguous_cost" };
    }

    const cents = isInCents ? parseWholeCents(text) : parseDollars(text);
    if (cents === null) return { problem: "invalid_cost" };
    return cents > LIMITS.maxCostCents ? { problem: "cost_too_large" } : { value: cents };
  };
}

function parseDollars(text) {
  return LONG_DECIMAL_PATTERN.test(text)
    ? Math.round(Number(text.replace(",", ".")) * 100)
    : parseCents(text);
}

function parseWholeCents(text) {
  const hundredths = parseCents(text);
  return hundredths !== null && hundredths % 100 === 0 ? hundredths / 100 : null;
}
