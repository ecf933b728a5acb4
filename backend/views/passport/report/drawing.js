import { iconPaths } from "../iconPaths.js";
import { colors, fontFiles, toneColors } from "../theme.js";

// Lengths are in points, on a US Letter page.
export const MARGIN = 44;
export const CONTENT_WIDTH = 612 - 2 * MARGIN;

const TEXT_STYLES = {
  title: { font: fontFiles.extraBold, size: 23 },
  heading: { font: fontFiles.extraBold, size: 15 },
  rowTitle: { font: fontFiles.bold, size: 10.5 },
  body: { font: fontFiles.medium, size: 10 },
  secondary: { font: fontFiles.medium, size: 9, color: colors.textSecondary },
  label: { font: fontFiles.bold, size: 9 },
};

function applyStyle(document, style) {
  return document.font(TEXT_STYLES[style].font).fontSize(TEXT_STYLES[style].size);
}

/** The font has no glyph for a tab or a carriage return. */
function normalizeWhitespace(text) {
  return text.replace(/\r\n?/g, "\n").replaceAll("\t", " ");
}

/** Draws `text` at `x` and `y`, wrapping onto further pages, and leaves `document.y` below it. */
export function drawText(document, text, { style, color, x = MARGIN, y = document.y, ...options }) {
  applyStyle(document, style)
    .fillColor(color ?? TEXT_STYLES[style].color ?? colors.text)
    .text(normalizeWhitespace(text), x, y, { width: CONTENT_WIDTH, lineGap: 1.5, ...options });
}

export function measureTextHeight(document, text, { style, width = CONTENT_WIDTH }) {
  if (!text) return 0;
  return applyStyle(document, style).heightOfString(normalizeWhitespace(text), {
    width,
    lineGap: 1.5,
  });
}

export function drawIcon(document, name, { x, y, size, color }) {
  document
    .save()
    .translate(x, y)
    .scale(size / 24)
    .path(iconPaths[name])
    .fill(color)
    .restore();
}

/** Draws a pill whose right edge is at `right`. */
export function drawBadge(document, { label, tone }, { right, y }) {
  const width = applyStyle(document, "label").widthOfString(label) + 18;
  const x = right - width;
  document.roundedRect(x, y, width, 18, 9).fill(toneColors[tone].container);
  drawText(document, label, {
    style: "label",
    color: toneColors[tone].text,
    x,
    y: y + 2.5,
    width,
    align: "center",
  });
}

/** Draws one item's verification result on a line of its own. */
export function drawCheck(document, { tone, icon, label, detail }, x) {
  const { y } = document;
  const color = toneColors[tone].text;
  const labelWidth = applyStyle(document, "label").widthOfString(label);
  drawIcon(document, icon, { x, y, size: 12, color });
  drawText(document, label, { style: "label", color, x: x + 15, y });
  drawText(document, detail, { style: "secondary", x: x + 22 + labelWidth, y });
}

export function drawDivider(document) {
  const y = document.y + 7;
  document
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + CONTENT_WIDTH, y)
    .lineWidth(0.75)
    .stroke(colors.outline);
  document.y = y + 8;
}

/** Starts a new page unless `height` fits on the current one. */
export function reserveHeight(document, height) {
  if (document.y + height > document.page.maxY()) document.addPage();
}

export function drawSectionHeading(document, title) {
  document.y += 16;
  reserveHeight(document, 150);
  drawText(document, title, { style: "heading" });
  document.y += 6;
}
