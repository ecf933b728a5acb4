import { createRequire } from "node:module";
import { openSync } from "fontkit";

const FONT_SIZE = 28;
const LINE_HEIGHT = 36;
const MARGIN = 40;
const MIDDLE_COLUMN = 0.42;

const FONT_FILES = {
  inconsolata: "inconsolata/{weight}/Inconsolata_{weight}.ttf",
  courier: "courier-prime/{weight}/CourierPrime_{weight}.ttf",
  sans: "plus-jakarta-sans/{weight}/PlusJakartaSans_{weight}.ttf",
  serif: "tinos/{weight}/Tinos_{weight}.ttf",
};

/**
 * @typedef {object} Row An empty object is a blank line.
 * @property {string} [left]
 * @property {string} [middle] Starts a column near the middle.
 * @property {string} [center]
 * @property {string} [right]
 * @property {boolean} [isBold]
 * @property {number} [scale]
 * @property {number} [heightScale] 2 is a receipt printer's double height.
 * @property {boolean} [isRule]
 * @property {boolean} [isBarcode]
 */

/**
 * Draws rows as SVG shapes. Glyphs become paths, so the fonts installed on the machine do not matter.
 *
 * @param {Row[]} rows
 * @param {{fontName: keyof FONT_FILES, width: number}} style
 * @returns {{shapes: string, width: number, height: number}}
 */
export function renderDocument(rows, { fontName, width }) {
  const [regularFont, boldFont] = ["400Regular", "700Bold"].map((weight) =>
    loadFont(fontName, weight),
  );
  let y = MARGIN;
  const shapes = rows.map((row) => {
    y += LINE_HEIGHT * (row.scale ?? row.heightScale ?? (row.isBarcode ? 2 : 1));
    if (row.isRule) return drawLine({ y: y - LINE_HEIGHT / 3, width, thickness: 2, dashes: "9 5" });
    if (row.isBarcode) {
      return drawLine({ y: y - LINE_HEIGHT * 0.8, width, thickness: 54, dashes: "3 5 8 3 2 6 5" });
    }
    return drawRow(row, { font: row.isBold ? boldFont : regularFont, y, width });
  });
  return { shapes: shapes.join(""), width, height: y + MARGIN * 2 };
}

function loadFont(fontName, weight) {
  const file = FONT_FILES[fontName].replaceAll("{weight}", weight);
  return openSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`));
}

function drawLine({ y, width, thickness, dashes }) {
  return `<path d="M${MARGIN} ${y}H${width - MARGIN}" stroke="currentColor" stroke-width="${thickness}" stroke-dasharray="${dashes}"/>`;
}

function drawRow(row, { font, y, width }) {
  const scaleX = (FONT_SIZE * (row.scale ?? 1)) / font.unitsPerEm;
  const scaleY = scaleX * (row.heightScale ?? 1);
  const getStartX = {
    left: () => MARGIN,
    middle: () => width * MIDDLE_COLUMN,
    center: (textWidth) => (width - textWidth) / 2,
    right: (textWidth) => width - MARGIN - textWidth,
  };
  const columns = Object.keys(getStartX).filter((column) => row[column]);
  return columns
    .map((column) => {
      const glyphs = font.glyphsForString(row[column]);
      let offset = 0;
      const paths = glyphs.map((glyph) => {
        const path = glyph.path.translate(offset, 0).toSVG();
        offset += glyph.advanceWidth;
        return path;
      });
      const x = getStartX[column](offset * scaleX);
      return `<path fill="currentColor" transform="matrix(${scaleX} 0 0 ${-scaleY} ${x} ${y})" d="${paths.join("")}"/>`;
    })
    .join("");
}
