import { findAmountRole } from "./amountRoles.js";
import { MONTH_NAME_SOURCE } from "./findDates.js";
import { repairDigits } from "./ocrText.js";

// The "May" of "May 22, 2025", which is no label.
const MONTH_NAME_PATTERN = new RegExp(`${MONTH_NAME_SOURCE}(?=\\W{0,2}\\d\\d?\\W+\\d{4})`, "gi");

// "1,284.50", "42 .80" or ".99". The lookarounds exclude parts of dates, phone numbers and percentages.
const DECIMAL_AMOUNT_PATTERN =
  /(?<![\d/]|\d[.,:-])(?<dollars>\d{1,3}(?:[,.] ?\d{3})+|\d{1,6}|(?<=^|[\s$])) ?[.,] ?(?<cents>\d{2})(?!\d|[./-]\d| ?%)/g;
// "$1,200", with no cents after it.
const WHOLE_AMOUNT_PATTERN = /\$ ?(?<dollars>\d{1,3}(?:,\d{3})+|\d{1,4})(?![\d/]| ?[.,:] ?\d| \d)/g;
// A faint decimal point is read as a space, a colon or a hyphen.
const LOST_POINT_PATTERN =
  /(?<![\d/]|\d[.:-])(?<dollars>\d{1,3}[,.]\d{3}|\d{1,4})[ :-]{1,3}(?<cents>\d{2})\W*$/g;

// LOST_POINT_PATTERN applies to a summary line without a date or time, and to one that ends like "$42 80".
const SUMMARY_ROLES = ["subtotal", "total", "grandTotal", "due"];
const DATE_OR_TIME_PATTERN = /date|\d:\d\d\W*[ap]m/i;
const DOLLARS_AND_CENTS_PATTERN = /\$[\d,.]+ \d\d\W*$/;
const WORD_PATTERN = /[a-z]{3}/i;

/**
 * Lists the dollar amounts of a receipt in printed order. The last amount of a line takes the role
 * that the line's label names; any other amount is an "item".
 *
 * @param {string[]} lines
 * @returns {{cents: number, role: string}[]}
 */
export function findAmounts(lines) {
  const rows = lines.map(repairDigits).map((line) => {
    const role = findAmountRole(line);
    return {
      role,
      hasLabel: WORD_PATTERN.test(line.replace(MONTH_NAME_PATTERN, "")),
      values: parseValues(line, role),
    };
  });
  return rows.flatMap((row, index) => {
    // On a curled receipt, and under a heading, the amount is on the line after its label.
    const previous = rows[index - 1];
    const role = !row.hasLabel && previous?.values.length === 0 ? previous.role : row.role;
    return row.values.map((cents, valueIndex) => ({
      cents,
      role: valueIndex === row.values.length - 1 || role === "ignored" ? role : "item",
    }));
  });
}

function parseValues(line, role) {
  const patterns = [DECIMAL_AMOUNT_PATTERN, WHOLE_AMOUNT_PATTERN];
  const mayHaveLostPoint = SUMMARY_ROLES.includes(role)
    ? !DATE_OR_TIME_PATTERN.test(line)
    : DOLLARS_AND_CENTS_PATTERN.test(line);
  if (mayHaveLostPoint) patterns.push(LOST_POINT_PATTERN);

  const matches = patterns
    .map((pattern) => [...line.matchAll(pattern)])
    .find(({ length }) => length);
  return (matches ?? []).map(({ groups }) => {
    return Number(groups.dollars.replace(/\D/g, "")) * 100 + Number(groups.cents ?? 0);
  });
}
