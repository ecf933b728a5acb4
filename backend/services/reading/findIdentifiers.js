import { findIdentifierLabels } from "./findIdentifierLabels.js";
import { splitTableCells } from "./ocrText.js";
import { listIdentifiers, parseIdentifier } from "./parseIdentifiers.js";

/**
 * Finds the values labelled as model and serial number, beside their labels or in the line below.
 *
 * @returns {{model: string | null, serialNumber: string | null}}
 */
export function findIdentifiers(lines) {
  const identifiers = { model: null, serialNumber: null };
  lines.forEach((line, lineIndex) => {
    const labels = findIdentifierLabels(line);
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

function parseValueRow(headingLine, labels, valueLine) {
  if (findIdentifierLabels(valueLine).length > 0) return [];
  const cells = splitTableCells(valueLine);
  const columnIndexes = labels.map(
    ({ end }) => splitTableCells(headingLine.slice(0, end)).length - 1,
  );
  const isAligned =
    cells.length === splitTableCells(headingLine).length &&
    new Set(columnIndexes).size === labels.length;
  if (isAligned) return columnIndexes.map((index) => parseIdentifier(cells[index]));
  return listIdentifiers(valueLine).map(({ value }) => value);
}
