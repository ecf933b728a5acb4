const NUMBER_SUFFIX = String.raw`(?:\W{0,2}(?:number|num|n[o0°º]|#)(?![a-z\d]))?`;
// Bilingual plates repeat the label after a slash, as in "MODEL/MODÈLE".
const TRANSLATIONS = String.raw`(?: ?/ ?(?:n[o°º]\W{0,2}(?:de )?)?(?:mod[eèé]l[eo]|s[eé]rie)\b)*`;
const LABEL_SOURCES = {
  model: String.raw`m[o0]de[l1i]|m[o0]d|m ?/ ?n|e-nr`,
  serialNumber: String.raw`ser[il1]a[l1i]|ser|s ?/ ?n|sn`,
};
const LABEL_PATTERNS = Object.entries(LABEL_SOURCES).map(([field, source]) => ({
  field,
  pattern: new RegExp(
    String.raw`(?<![a-z\d-])(?:${source})(?:(?![a-z\d])|(?=n[o0]\b))${NUMBER_SUFFIX}${TRANSLATIONS}`,
    "gi",
  ),
}));

const IDENTIFIER_PATTERN = /^[A-Z\d][A-Z\d./*-]{2,38}[A-Z\d*]$/;
const RATING_PATTERN =
  /^[\d.,/-]+(V|VAC|VOLTS?|HZ|W|KW|A|AMPS?|PSIG?|BTUH?|GAL|LBS?|OZ)$|^\d\d?\/(\d\d?\/)?\d+$|^R-?\d{2,3}A?$/;
// Some makers print the number in groups, as in "GCV 40 300" or "WD 1234567".
const GROUP_PATTERN = /^[A-Z\d-]*\d[A-Z\d-]*$/;
const LEADING_GROUP_PATTERN = /^[A-Z]{1,4}$/;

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
  return text.split(/ {2,}|\s*\|\s*/).filter((column) => /\w/.test(column));
}

function parseValueRow(headingLine, labels, valueLine) {
  if (findLabels(valueLine).length > 0) return [];
  const columns = splitColumns(valueLine);
  if (columns.length === splitColumns(headingLine).length && columns.length >= labels.length) {
    return labels.map(({ end }) =>
      parseIdentifier(columns[splitColumns(headingLine.slice(0, end)).length - 1]),
    );
  }
  return valueLine.split(/\s+/).map(parseIdentifier).filter(Boolean);
}

function parseIdentifier(text) {
  const [column = ""] = splitColumns(text.replace(/^[^a-z\d]+/i, ""));
  const [firstWord, ...otherWords] = column
    .toUpperCase()
    .replace(/[,;:.]+(?= |$)/g, "")
    .split(" ");
  if (!/\d/.test(firstWord) && !LEADING_GROUP_PATTERN.test(firstWord)) return null;

  const endIndex = otherWords.findIndex(
    (word) => !GROUP_PATTERN.test(word) || RATING_PATTERN.test(word),
  );
  const groups = [firstWord, ...otherWords.slice(0, endIndex < 0 ? undefined : endIndex)];
  const compact = groups.join("");
  const isIdentifier =
    /\d/.test(compact) && IDENTIFIER_PATTERN.test(compact) && !RATING_PATTERN.test(compact);
  return isIdentifier ? repairLookalikes(groups.join(" ")) : null;
}

// Makers avoid the letters O and I next to digits, and OCR confuses them with 0 and 1.
function repairLookalikes(identifier) {
  return identifier
    .replace(/(?<=\d)O+|O+(?=\d)/g, (letters) => "0".repeat(letters.length))
    .replace(/(?<=\d)I(?=\d)/g, "1");
}
