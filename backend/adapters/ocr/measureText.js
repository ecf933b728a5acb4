import { findComponents } from "./findComponents.js";

const INK_THRESHOLD = 200;
const MIN_GLYPH_COUNT = 4;
const MAX_GLYPH_COUNT = 3000;
const MAX_ASPECT_RATIO = 5;
const MAX_NEIGHBOR_SIZE_RATIO = 1.6;

// In pixels, and as a share of the image's long edge.
const MIN_GLYPH_SIZE = 6;
const MAX_GLYPH_SHARE = 1 / 8;
// In multiples of the glyph's size. A barcode's bars are closer together than letters are.
const MIN_NEIGHBOR_DISTANCE = 0.35;
const MAX_NEIGHBOR_DISTANCE = 1.5;
// The sine of the angle between a glyph's neighbor and the line.
const MAX_DIRECTION_DEVIATION = 0.4;
const FINE_SEARCH_RADIANS = 0.25;
const FINE_STEP_RADIANS = 0.003;

/**
 * Measures the text in an image. Ink without a similar neighbor along the line is left out.
 *
 * @param {import("./grayImage.js").GrayImage} image The result of `normalizeLighting`.
 * @returns {{glyphs: object[], angle: number, glyphSize: number, darkness: number, score: number} | null}
 *   `angle` is the direction of the lines in radians, modulo a half turn. `score` grows with the
 *   amount of aligned text.
 */
export function measureText(image) {
  const candidates = findGlyphs(image);
  const linkedGlyphs = candidates
    .map((glyph) => ({ ...glyph, direction: findNeighborDirection(glyph, candidates) }))
    .filter(({ direction }) => direction !== null);
  const coarseAngle = averageDirections(linkedGlyphs);
  const glyphs = linkedGlyphs.filter(
    ({ direction }) => Math.abs(Math.sin(direction - coarseAngle)) < MAX_DIRECTION_DEVIATION,
  );
  if (glyphs.length < MIN_GLYPH_COUNT) return null;

  const glyphSize = findWeightedMedian(glyphs, "size");
  return {
    glyphs,
    glyphSize,
    angle: refineAngle(glyphs, coarseAngle, glyphSize),
    darkness: findWeightedMedian(glyphs, "darkness"),
    score: glyphs.reduce((sum, glyph) => sum + getWeight(glyph), 0),
  };
}

function findGlyphs(image) {
  const maxSize = Math.max(image.width, image.height) * MAX_GLYPH_SHARE;
  return findComponents(image, INK_THRESHOLD)
    .components.filter(({ width, height }) => {
      const size = Math.max(width, height);
      const isSlender = size > Math.min(width, height) * MAX_ASPECT_RATIO;
      return size >= MIN_GLYPH_SIZE && size <= maxSize && !isSlender;
    })
    .sort((first, second) => second.darkness - first.darkness)
    .slice(0, MAX_GLYPH_COUNT)
    .map(({ x, y, width, height, darkness }) => ({
      x,
      y,
      darkness,
      size: Math.max(width, height),
    }));
}

// Noise forms small, pale components, so it has little weight beside print.
function getWeight({ size, darkness }) {
  return size * darkness ** 2;
}

// Letters are closer to each other than lines are, so the nearest one lies along the line.
function findNeighborDirection(glyph, glyphs) {
  let direction = null;
  let minSquaredDistance = (glyph.size * MAX_NEIGHBOR_DISTANCE) ** 2;
  for (const other of glyphs) {
    const squaredDistance = (other.x - glyph.x) ** 2 + (other.y - glyph.y) ** 2;
    if (other === glyph || squaredDistance >= minSquaredDistance) continue;
    const sizeRatio = Math.max(other.size / glyph.size, glyph.size / other.size);
    if (sizeRatio > MAX_NEIGHBOR_SIZE_RATIO) continue;
    minSquaredDistance = squaredDistance;
    direction = Math.atan2(other.y - glyph.y, other.x - glyph.x);
  }
  const isBar = minSquaredDistance < (glyph.size * MIN_NEIGHBOR_DISTANCE) ** 2;
  return isBar ? null : direction;
}

// Angles are doubled so that opposite directions add up instead of cancelling out.
function averageDirections(glyphs) {
  const sumOver = (project) =>
    glyphs.reduce((sum, glyph) => sum + getWeight(glyph) * project(2 * glyph.direction), 0);
  return Math.atan2(sumOver(Math.sin), sumOver(Math.cos)) / 2;
}

/** Returns the angle near `coarseAngle` whose projection profile has the sharpest rows. */
function refineAngle(glyphs, coarseAngle, glyphSize) {
  let best = { angle: coarseAngle, sharpness: 0 };
  for (
    let offset = -FINE_SEARCH_RADIANS;
    offset <= FINE_SEARCH_RADIANS;
    offset += FINE_STEP_RADIANS
  ) {
    const angle = coarseAngle + offset;
    const countsByRow = new Map();
    for (const { x, y } of glyphs) {
      const row = Math.round((y * Math.cos(angle) - x * Math.sin(angle)) / (glyphSize / 3));
      countsByRow.set(row, (countsByRow.get(row) ?? 0) + 1);
    }
    const sharpness = [...countsByRow.values()].reduce((sum, count) => sum + count ** 2, 0);
    if (sharpness > best.sharpness) best = { angle, sharpness };
  }
  return best.angle;
}

function findWeightedMedian(glyphs, key) {
  const sortedGlyphs = glyphs.toSorted((first, second) => first[key] - second[key]);
  let remainingWeight = glyphs.reduce((sum, { darkness }) => sum + darkness ** 2, 0) / 2;
  const medianGlyph = sortedGlyphs.find(({ darkness }) => {
    remainingWeight -= darkness ** 2;
    return remainingWeight <= 0;
  });
  return medianGlyph[key];
}
