const GROUPED_NUMBER = /^\d{1,3}(,\d{3})+(\.\d*)?$/;
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses "1,840", "2.5" or "2,5". Returns NaN for any other text, including negative numbers. */
export function parseNumber(text) {
  const trimmedText = text.trim();
  if (GROUPED_NUMBER.test(trimmedText)) {
    return Number(trimmedText.replaceAll(",", ""));
  }
  return PLAIN_NUMBER.test(trimmedText) ? Number(trimmedText.replace(",", ".")) : NaN;
}
