import { findGlyphs } from "./findGlyphs.js";
import { findTextLayout } from "./findTextLayout.js";
import { createGrayImage, invertImage, samplePixel, WHITE } from "./grayImage.js";
import { normalizeLighting } from "./normalizeLighting.js";

const TARGET_GLYPH_SIZE = 26;
const MAX_OUTPUT_PIXELS = 6_000_000;
const MARGIN_IN_GLYPHS = 3;
// The share of the ink's darkness that is treated as paper texture or print from the reverse side.
const PAPER_TOLERANCE = 0.15;

/**
 * Turns a photo into what Tesseract reads best: level, evenly lit black text of a known size,
 * cropped to the text. The result may be upside down.
 *
 * @param {import("./grayImage.js").GrayImage} photo
 * @returns {import("./grayImage.js").GrayImage | null} null when the photo shows no text.
 */
export function prepareImage(photo) {
  // Many rating plates are light on dark, so both polarities are measured.
  const [best] = [photo, invertImage(photo)]
    .map(normalizeLighting)
    .map((image) => ({ image, layout: findTextLayout(findGlyphs(image)) }))
    .filter(({ layout }) => layout !== null)
    .sort((first, second) => second.layout.score - first.layout.score);
  return best ? extractTextArea(best.image, best.layout) : null;
}

function extractTextArea(image, { glyphs, angle, glyphSize, darkness }) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const margin = glyphSize * MARGIN_IN_GLYPHS;
  const columns = findExtent(
    glyphs.map(({ x, y }) => x * cos + y * sin),
    margin,
  );
  const rows = findExtent(
    glyphs.map(({ x, y }) => y * cos - x * sin),
    margin,
  );
  const scale = Math.min(
    TARGET_GLYPH_SIZE / glyphSize,
    Math.sqrt(MAX_OUTPUT_PIXELS / (columns.length * rows.length)),
  );

  const width = Math.round(columns.length * scale);
  const height = Math.round(rows.length * scale);
  return createGrayImage(width, height, (outputX, outputY) => {
    const column = columns.start + outputX / scale;
    const row = rows.start + outputY / scale;
    const x = column * cos - row * sin;
    const y = column * sin + row * cos;
    if (x < 0 || y < 0 || x >= image.width || y >= image.height) return WHITE;
    const inkShare = (WHITE - samplePixel(image, x, y)) / darkness;
    return WHITE * (1 - (inkShare - PAPER_TOLERANCE) / (1 - PAPER_TOLERANCE));
  });
}

function findExtent(positions, margin) {
  const start = Math.min(...positions) - margin;
  return { start, length: Math.max(...positions) + margin - start };
}
