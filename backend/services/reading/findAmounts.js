import { MONTH_NAME_SOURCE } from "./findDates.js";
import { repairDigits } from "./ocrText.js";

const MONTH_NAME_PATTERN = new RegExp(`${MONTH_NAME_SOURCE}(?=\\W{0,2}\\d\\d?\\W+\\d{4})`, "gi");

// The lookarounds exclude parts of dates, phone numbers and percentages.
const DECIMAL_AMOUNT_PATTERN =
  /(?<![\d/]|\d[.,:-])(?<dollars>\d{1,3}(?:[,.] ?\d{3})+|\d{1,6}|(?<=^|[\s$])) ?[.,] ?(?<cents>\d{2})(?!\d|[./-]\d| ?%)/g;
const WHOLE_AMOUNT_PATTERN = /\$ ?(?<dollars>\d{1,3}(?:,\d{3})+|\d{1,4})(?![\d/]| ?[.,:] ?\d| \d)/g;
// A faint decimal point is read as a space, a colon or a hyphen.
const LOST_POINT_PATTERN =
  /(?<![\d/]|\d[.:-])(?<dollars>\d{1,3}[,.]\d{3}|\d{1,4})[ :-]{1,3}(?<cents>\d{2})\W*$/g;

// The first match names the role, so "total tax" and "total savings" come before "total".
const ROLE_PATTERNS = [
  [
    "ignored",
    /suggest|tip guide|survey|\bwin\b|chance|year.to.date|\bytd\b|limit|points|over \$|under \$/i,
  ],
  ["discount", /sav(ed|ings?)|discount|coupon|rebate|reward|promo|\boff\b/i],
  ["change", /\bcha?nge?\b|\bcg\b|cash ?back/i],
  [
    "ignored",
    /(gift|card|remaining|previous|prior|new|unpaid|ending) *bal|items? ?sold|(number|#) ?of ?items/i,
  ],
  [
    "subtotal",
    /s[uo]b\W{0,3}(t[o0a]|ttl)|[bh] ?t[o0]ta|(net|item|merchandise|parts|labor|materials?) ?(total|sales)|total ?(parts|labor|materials?|before|\d+ item)|taxable|pre.?tax/i,
  ],
  ["total", /total.*(incl|with|after|w\/).*tax/i],
  ["tax", /\b(ta[xk]|tax\w{1,2}|txtl|tx|hst|gst|vat)\b|(sales|state|local|county|city|total)tax/i],
  ["deposit", /deposit|down payment|payments?\/credits?/i],
  ["tendered", /\bcash\b|tender/i],
  [
    "grandTotal",
    /(grand|invoice|job|contract|project) *t[o0]tal|total *(invoice|price|cost|charges?|amount|sale|purchase|paid)/i,
  ],
  ["total", /\b[t7f1il][o0aq] ?[t7f1il][a4]? ?[l1i|]\b|\bt[o0]ta\b|\b[o0]tal\b|\bttl\b/i],
  ["due", /due\b|\bbal(ance)?\b|\bamount\b|\bamt\b|please pay|\bowed?\b/i],
  [
    "payment",
    /visa|master ?card|\bmc\b|amex|american express|discover|debit|credit|\bcard\b|\bcheck\b|\bpaid|payment|\bcharged?\b|\busd\b/i,
  ],
];

/**
 * Lists the dollar amounts of a receipt in printed order. The last amount of a line takes the role
 * that the line's label names; any other amount is an "item".
 *
 * @param {string[]} lines
 * @returns {{cents: number, role: string}[]}
 */
export function findAmounts(lines) {
  const rows = lines.map(repairDigits).map((line) => {
    const role = findRole(line);
    return {
      role,
      hasLabel: /[a-z]{3}/i.test(line.replace(MONTH_NAME_PATTERN, "")),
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

function findRole(line) {
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(line))?.[0] ?? "item";
}

function parseValues(line, role) {
  const isSummaryLine = ["subtotal", "total", "grandTotal", "due"].includes(role);
  const patterns = [DECIMAL_AMOUNT_PATTERN, WHOLE_AMOUNT_PATTERN];
  const mayHaveLostPoint = isSummaryLine
    ? !/date|\d:\d\d\W*[ap]m/i.test(line)
    : /\$[\d,.]+ \d\d\W*$/.test(line);
  if (mayHaveLostPoint) patterns.push(LOST_POINT_PATTERN);

  const matches = patterns
    .map((pattern) => [...line.matchAll(pattern)])
    .find(({ length }) => length);
  return (matches ?? []).map(({ groups }) => {
    return Number(groups.dollars.replace(/\D/g, "")) * 100 + Number(groups.cents ?? 0);
  });
}
