import { iconPaths } from "../iconPaths.js";
import { colors, toneColors } from "../theme.js";
import { layOutText } from "./layOutText.js";

// Lengths are in points, on a US Letter page.
export const MARGIN = 44;
export const CONTENT_WIDTH = 612 - 2 * MARGIN;

const TEXT_STYLES = {
  title: { weight: "extraBold", size: 23 },
  heading: { weight: "extraBold", size: 15 },
  rowTitle: { weight: "bold", size: 10.5 },
  body: { weight: "medium", size: 10 },
  secondary: { weight: "medium", size: 9, color: colors.textSecondary },
  label: { weight: "bold", size: 9 },
  overline: { weight: "bold", size: 9, characterSpacing: 1 },
};

// The main font's metrics in multiples of its size. Text in the other fonts shares its baseline.
const ASCENT = 1.038;
const LINE_HEIGHT = 1.26;
const LINE_GAP = 1.5;

/** The share of a line's unused width that lies left of the text. */
const INDENT_SHARES = { left: 0, center: 0.5, right: 1 };

function getLinePitch(style) {
  return TEXT_STYLES[style].size * LINE_HEIGHT + LINE_GAP;
}

function listLines(document, text, { style, width = CONTENT_WIDTH }) {
  return text ? layOutText(document, text, { ...TEXT_STYLES[style], width }) : [];
}

function drawLine(document, { runs }, { style, x, y }) {
  const { size, characterSpacing } = TEXT_STYLES[style];
  const options = { baseline: "alphabetic", lineBreak: false, characterSpacing };
  let runX = x;
  for (const { text, fontFile, width } of runs) {
    document.font(fontFile, size).text(text, runX, y + size * ASCENT, options);
    runX += width;
  }
}

/** Draws `text` at `x` and `y`, wrapping onto further pages, and leaves `document.y` below it. */
export function drawText(document, text, options) {
  const { style, x = MARGIN, y = document.y, width = CONTENT_WIDTH, align = "left" } = options;
  const color = options.color ?? TEXT_STYLES[style].color ?? colors.text;
  const linePitch = getLinePitch(style);
  document.y = y;
  for (const line of listLines(document, text, options)) {
    reserveHeight(document, linePitch);
    const lineY = document.y;
    const indent = (width - line.width) * INDENT_SHARES[align];
    drawLine(document.fillColor(color), line, { style, x: x + indent, y: lineY });
    document.y = lineY + linePitch;
  }
}

export function measureTextHeight(document, text, options) {
  return listLines(document, text, options).length * getLinePitch(options.style);
}

function measureLabelWidth(document, label) {
  return listLines(document, label, { style: "label" })[0].width;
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
  const width = measureLabelWidth(document, label) + 18;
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
  const detailX = x + 22 + measureLabelWidth(document, label);
  drawIcon(document, icon, { x, y, size: 12, color });
  drawText(document, detail, { style: "secondary", x: detailX, y });
  drawText(document, label, { style: "label", color, x: x + 15, y });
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
