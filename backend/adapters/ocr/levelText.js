import { createGrayImage, samplePixel, WHITE } from "./grayImage.js";

export const GLYPH_SIZE = 26;
const MAX_OUTPUT_PIXELS = 8_000_000;
const MARGIN_IN_GLYPHS = 6;
// The share of the ink's darkness that is treated as paper texture or print from the reverse side.
const PAPER_TOLERANCE = 0.12;

/**
 * Rotates, crops and scales the image so that its text is horizontal, black and about GLYPH_SIZE
 * pixels high. The second parameter is the result of `measureText`.
 */
export function levelText(image, { glyphs, angle, glyphSize, darkness }) {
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
    GLYPH_SIZE / glyphSize,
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
