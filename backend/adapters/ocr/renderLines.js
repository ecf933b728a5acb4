import { NO_COMPONENT } from "./findComponents.js";
import { samplePixel, WHITE } from "./grayImage.js";

// Output pixels.
const TEXT_HEIGHT = 28;
const STRIP_HEIGHT = 48;
const LINE_PITCH = 60;
const SEGMENT_GAP = 40;
const MAX_OUTPUT_WIDTH = 3000;
const MAX_LINE_COUNT = 150;

// Multiples of the segment's height.
const SIDE_MARGIN = 0.6;
const MAX_CENTER_OFFSET = 0.7;
const RULE_REACH = 0.85;
const MAX_COMPONENT_HEIGHT = 1.6;

// Receipt printers set the total in double-height or double-width type, which Tesseract misreads.
const MIN_GLYPH_ASPECT_RATIO = 0.5;
const MAX_GLYPH_ASPECT_RATIO = 0.85;
const MAX_HORIZONTAL_CORRECTION = 2;
const MAX_WIDTH_VARIATION = 1.4;

/**
 * Copies each segment onto a white page, straightened and at one size.
 *
 * @param {import("./segment.js").Segment[][]} lines
 * @param {{image: object, components: object[], labels: Int32Array}} source The leveled GrayImage
 *   and its result of `findComponents`.
 * @returns {import("./grayImage.js").GrayImage}
 */
export function renderLines(lines, source) {
  const strips = lines.slice(0, MAX_LINE_COUNT).flatMap(layOutLine);
  const rightEdge = Math.max(...strips.map((strip) => strip.left + strip.width));
  const width = Math.min(rightEdge + SEGMENT_GAP, MAX_OUTPUT_WIDTH);
  const height = strips.at(-1).top + LINE_PITCH;
  const page = { pixels: new Uint8ClampedArray(width * height).fill(WHITE), width, height };
  for (const strip of strips) drawStrip(page, strip, source);
  return page;
}

function layOutLine(line, lineIndex) {
  let nextLeft = SEGMENT_GAP;
  return line.map((segment) => {
    const scaleY = TEXT_HEIGHT / segment.height;
    const scaleX = scaleY * getHorizontalCorrection(segment);
    const sourceWidth = segment.right - segment.left + 2 * segment.height * SIDE_MARGIN;
    const width = Math.round(sourceWidth * scaleX);
    const left = nextLeft;
    nextLeft += width + SEGMENT_GAP;
    return { segment, scaleX, scaleY, left, width, top: lineIndex * LINE_PITCH + SEGMENT_GAP };
  });
}

function getHorizontalCorrection({ glyphs, glyphWidth, height }) {
  const aspectRatio = glyphWidth / height;
  // Letters that blur has merged are also wide, but unlike wide type they vary in width.
  const isMerged =
    aspectRatio > MAX_GLYPH_ASPECT_RATIO * MAX_HORIZONTAL_CORRECTION ||
    glyphs.some((glyph) => glyph.width > glyphWidth * MAX_WIDTH_VARIATION);
  if (aspectRatio > MAX_GLYPH_ASPECT_RATIO && isMerged) return 1;
  const target = Math.min(Math.max(aspectRatio, MIN_GLYPH_ASPECT_RATIO), MAX_GLYPH_ASPECT_RATIO);
  return Math.min(target / aspectRatio, MAX_HORIZONTAL_CORRECTION);
}

function drawStrip(page, { segment, scaleX, scaleY, left, top, width }, source) {
  for (let column = 0; column < Math.min(width, page.width - left); column += 1) {
    const x = segment.left - segment.height * SIDE_MARGIN + column / scaleX;
    const centerY = segment.getCenterY(x);
    if (isVerticalRule(source, segment, { x, centerY })) continue;
    for (let row = 0; row < STRIP_HEIGHT; row += 1) {
      const y = centerY + (row - STRIP_HEIGHT / 2) / scaleY;
      if (isForeignInk(source, segment, { x, y, centerY })) continue;
      page.pixels[(top + row) * page.width + left + column] = samplePixel(source.image, x, y);
    }
  }
}

function getComponentIndex({ image, labels }, x, y) {
  return labels[Math.round(y) * image.width + Math.round(x)] ?? NO_COMPONENT;
}

/** True where a table's border crosses the line, which Tesseract would read as "1" or "[". */
function isVerticalRule(source, segment, { x, centerY }) {
  const componentIndex = getComponentIndex(source, x, centerY);
  const reach = segment.height * RULE_REACH;
  const isSameInk = (y) => getComponentIndex(source, x, y) === componentIndex;
  return (
    componentIndex !== NO_COMPONENT && isSameInk(centerY - reach) && isSameInk(centerY + reach)
  );
}

/** True for a pixel of an adjacent line or of an underline. */
function isForeignInk(source, segment, { x, y, centerY }) {
  const componentIndex = getComponentIndex(source, x, y);
  if (componentIndex === NO_COMPONENT) return false;
  const component = source.components[componentIndex];
  const maxOffset = segment.height * MAX_CENTER_OFFSET;
  // A tall component may be a glyph that touches the next line, so its part on this line is kept.
  const isTall = component.height > segment.height * MAX_COMPONENT_HEIGHT;
  return Math.abs((isTall ? y : component.y) - centerY) > maxOffset;
}
