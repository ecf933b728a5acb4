const NUMBER_SUFFIX = String.raw`(?:\W{0,2}(?:number|num(?![a-z])|n[o°º](?![a-z])|n0\b|#))?`;
// Bilingual plates repeat the label after a slash, as in "MODEL/MODÈLE".
const TRANSLATIONS = String.raw`(?:\.? ?/ ?(?:n[o°º]\W{0,2}(?:de )?)?(?:mod[eèé]l[eo]|s[eé]rie)\b)*`;
// OCR can lose the space after a label, so a full word may run into its value or into "No.".
const WORD_END = String.raw`(?=\b|[a-z]{0,8}\d|no\b|number)`;
const LABEL_SOURCES = {
  model: String.raw`m[o0]de[l1i]${WORD_END}|(?:modelo|modele|m[o0]d|m ?/ ?n|e-nr)\b`,
  serialNumber: String.raw`ser[il1]a[l1i]${WORD_END}|(?:ser|s ?/ ?n|sn)\b`,
};
const LABEL_PATTERNS = Object.entries(LABEL_SOURCES).map(([field, source]) => ({
  field,
  pattern: new RegExp(String.raw`(?<![a-z\d-])(?:${source})${NUMBER_SUFFIX}${TRANSLATIONS}`, "gi"),
}));

const UNIT = String.raw`(?:V|VAC|VOLTS?|HZ|W|KW|A|AMPS?|PSIG?|BTUH?|GAL|LBS?|OZ)\b`;
const RATING_PATTERN = new RegExp(
  String.raw`^[\d.,/-]+${UNIT}|^\d\d?/(\d\d?/)?\d+$|^R-?\d{2,3}A?$`,
);
// Some makers print the number in groups, as in "GCV 40 300" or "WD 1234567".
const LETTER_GROUP = "[A-Z]{1,4} ";
const MAIN_GROUP = String.raw`(?=[A-Z./-]*\d)[A-Z\d][A-Z\d./*-]*`;
const SHORT_GROUP = String.raw` [A-Z\d-]{0,6}\d(?![\w./]| ${UNIT})`;
const IDENTIFIER_PATTERN = new RegExp(
  String.raw`\b(?:${LETTER_GROUP})?${MAIN_GROUP}(?:${SHORT_GROUP})*`,
  "g",
);
const MIN_LENGTH = 4;
const MAX_LENGTH = 40;

/**
 * Finds the values labelled as model and serial number, beside their labels or in the line below.
 *
 * @returns {{model: string | null, serialNumber: string | null}}
 */
export function findIdentifiers(lines) {
  const identifiers = { model: null, serialNumber: null };
  lines.forEach((line, lineIndex) => {
    const labels = findLabels(line);
    const inlineValues = labels.map(({ end }, index) =>
      parseIdentifier(line.slice(end, labels[index + 1]?.start)),
    );
    const isHeadingRow = inlineValues.every((value) => value === null);
    const values = isHeadingRow
      ? parseValueRow(line, labels, lines[lineIndex + 1] ?? "")
      : inlineValues;
    labels.forEach(({ field }, index) => {
      identifiers[field] ??= values[index] ?? null;
    });
  });
  return identifiers;
}

function findLabels(line) {
  return LABEL_PATTERNS.flatMap(({ field, pattern }) =>
    [...line.matchAll(pattern)].map((match) => ({
      field,
      start: match.index,
      end: match.index + match[0].length,
    })),
  ).sort((first, second) => first.start - second.start);
}

function splitColumns(text) {
  return text.split(/ {2,}|\s*[|[\]]\s*/).filter((column) => /\w/.test(column));
}

function parseValueRow(headingLine, labels, valueLine) {
  if (findLabels(valueLine).length > 0) return [];
  const columns = splitColumns(valueLine);
  const columnIndexes = labels.map(({ end }) => splitColumns(headingLine.slice(0, end)).length - 1);
  const isAligned =
    columns.length === splitColumns(headingLine).length &&
    new Set(columnIndexes).size === labels.length;
  if (isAligned) return columnIndexes.map((index) => parseIdentifier(columns[index]));
  return listIdentifiers(valueLine).map(({ value }) => value);
}

/** Returns the identifier with which `text` starts, or null. */
function parseIdentifier(text) {
  const [first] = listIdentifiers(text.replace(/^[^a-z\d]+/i, ""));
  return first?.index === 0 ? first.value : null;
}

function listIdentifiers(text) {
  return [...text.toUpperCase().matchAll(IDENTIFIER_PATTERN)]
    .map((match) => ({
      index: match.index,
      value: repairLookalikes(match[0].replace(/[./-]+$/, "")),
    }))
    .filter(
      ({ value }) =>
        value.length >= MIN_LENGTH && value.length <= MAX_LENGTH && !RATING_PATTERN.test(value),
    );
}

// Makers avoid the letters O and I next to digits, and OCR confuses them with 0 and 1.
function repairLookalikes(identifier) {
  return identifier
    .replace(/(?<=\d)O+|O+(?=\d)/g, (letters) => "0".repeat(letters.length))
    .replace(/(?<=\d)I(?=\d)/g, "1");
}
