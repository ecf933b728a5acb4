const CURRENCY_MARKER_PATTERN = /^(?:US\$|USD|\$)\s*|\s*(?:USD|\$)$/gi;

// Each pattern captures the dollars and at most two decimals. A grouping separator is always
// followed by three digits, so no text matches two patterns with different values.
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 1284.50 and 84,50
  /^()[.,](\d{1,2})$/, // .50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,284.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.284,50
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 284,50 and 1'284.50
];

const centsFormatter = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });
const dollarsFormatter = new Intl.NumberFormat("en-US", {
  style: "currency",
  currency: "USD",
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});

/**
 * Parses a typed dollar amount.
 * @returns {number | null} Integer cents; null when `text` is empty, negative, malformed or
 *   ambiguous ("1.284").
 */
export function parseCents(text) {
  const amountText = text.trim().replace(CURRENCY_MARKER_PATTERN, "");
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) return null;

  const [, dollarDigits, decimalDigits = ""] = match;
  const cents = Number(dollarDigits.replace(/\D/g, "") + decimalDigits.padEnd(2, "0"));
  return Number.isSafeInteger(cents) ? cents : null;
}

/** 128450 gives "$1,284.50". */
export function formatCents(cents) {
  return centsFormatter.format(cents / 100);
}

/** For estimates: 128450 gives "$1,285". */
export function formatWholeDollars(cents) {
  return dollarsFormatter.format(cents / 100);
}

/** For a form field or a CSV cell: 128450 gives "1284.50". */
export function formatDecimalDollars(cents) {
  return (cents / 100).toFixed(2);
}
