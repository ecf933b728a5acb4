// Spreadsheets evaluate a cell that starts with one of these characters, or their full-width forms.
// Text that already has apostrophes in front gets one more, which makes the escaping reversible.
const FORMULA_START_PATTERN = /^'*\s*[=+\-@＝＋－＠]/;

export function escapeFormula(text) {
  return FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_START_PATTERN.test(text) ? text.slice(1) : text;
}
