// In multiples of the segment's height.
const SMOOTHING_RADIUS = 3;
const MAX_GLYPH_HEIGHT_DEVIATION = 0.35;

/**
 * @typedef {{glyphs: object[], left: number, right: number, height: number, glyphWidth: number,
 *   getCenterY: (x: number) => number}} Segment
 *   A run of adjacent glyphs. `getCenterY` follows its center line where the paper curls.
 */

/** @returns {Segment} */
export function createSegment(glyphs) {
  const height = findQuantile(glyphs, (glyph) => glyph.height, 0.8);
  const wholeGlyphs = glyphs.filter(
    (glyph) => Math.abs(glyph.height - height) <= height * MAX_GLYPH_HEIGHT_DEVIATION,
  );
  const getCenterY = (x) => {
    const getWeight = (glyph) => 1 / (1 + ((glyph.x - x) / (height * SMOOTHING_RADIUS)) ** 4);
    return averageBy(wholeGlyphs, (glyph) => glyph.top + glyph.height, getWeight) - height / 2;
  };
  return {
    glyphs,
    left: Math.min(...glyphs.map((glyph) => glyph.left)),
    right: Math.max(...glyphs.map((glyph) => glyph.left + glyph.width)),
    height,
    glyphWidth: findQuantile(wholeGlyphs, (glyph) => glyph.width, 0.6),
    getCenterY,
  };
}

export function findQuantile(items, getValue, share) {
  const values = items.map(getValue).sort((first, second) => first - second);
  return values[Math.round((values.length - 1) * share)];
}

export function averageBy(items, getValue, getWeight) {
  const weightedSum = items.reduce((sum, item) => sum + getValue(item) * getWeight(item), 0);
  return weightedSum / items.reduce((sum, item) => sum + getWeight(item), 0);
}
