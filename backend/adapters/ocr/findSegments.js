import { GLYPH_SIZE } from "./levelText.js";
import { createSegment, findQuantile } from "./segment.js";

// Distances are in multiples of the glyphs' height.
const MAX_GAP = 1.8;
const MAX_VERTICAL_OFFSET = 0.45;
const MAX_HEIGHT_RATIO = 2;
const MAX_BASELINE_STEP = 0.15;
const MAX_BASELINE_STEP_OF_WORDS = 0.35;
const MIN_WORD_WIDTH = 1.3;
const MIN_INK_WIDTH = 0.9;

const RECENT_GLYPH_COUNT = 3;
const MIN_DARKNESS = 100;
const MAX_GLYPH_COUNT = 6000;
// In pixels of the leveled image.
const MIN_GLYPH_HEIGHT = GLYPH_SIZE * 0.4;
const MAX_GLYPH_HEIGHT = GLYPH_SIZE * 4.5;
// Blur can merge a whole word into one component.
const MAX_GLYPH_ASPECT_RATIO = 10;

/**
 * Chains the components of a leveled image into segments. `isPrint` is false for a chain that is
 * too short, irregular or pale to be text by itself.
 *
 * @returns {(import("./segment.js").Segment & {isPrint: boolean})[]}
 */
export function findSegments(components) {
  const glyphs = components
    .filter(isGlyph)
    .sort((first, second) => second.darkness - first.darkness)
    .slice(0, MAX_GLYPH_COUNT)
    .sort((first, second) => first.left - second.left);
  const chains = [];
  for (const glyph of glyphs) {
    const chain = findChain(chains, glyph);
    if (chain) chain.push(glyph);
    else chains.push([glyph]);
  }
  return chains.map((chain) => ({ ...createSegment(chain), isPrint: isPrint(chain) }));
}

function isGlyph({ width, height, darkness }) {
  const hasGlyphHeight = height >= MIN_GLYPH_HEIGHT && height <= MAX_GLYPH_HEIGHT;
  return hasGlyphHeight && width <= height * MAX_GLYPH_ASPECT_RATIO && darkness >= MIN_DARKNESS;
}

function findChain(chains, glyph) {
  let best = { chain: null, cost: Infinity };
  for (const chain of chains) {
    // Comparing with several glyphs lets a chain continue past one that is broken.
    for (const previous of chain.slice(-RECENT_GLYPH_COUNT)) {
      const cost = getLinkCost(previous, glyph);
      if (cost < best.cost) best = { chain, cost };
    }
  }
  return best.chain;
}

function getLinkCost(previous, glyph) {
  const height = Math.max(previous.height, glyph.height);
  const gap = (glyph.left - previous.left - previous.width) / height;
  const offset = Math.abs(glyph.y - previous.y) / height;
  const heightRatio = height / Math.min(previous.height, glyph.height);
  const isLinkable =
    gap <= MAX_GAP && offset <= MAX_VERTICAL_OFFSET && heightRatio <= MAX_HEIGHT_RATIO;
  return isLinkable ? Math.abs(gap) + offset + heightRatio : Infinity;
}

// In print, most glyphs share a baseline with the next one.
function isPrint(chain) {
  const height = findQuantile(chain, (glyph) => glyph.height, 0.5);
  const inkWidth = chain.reduce((sum, glyph) => sum + glyph.width, 0);
  if (chain.length === 1) return inkWidth >= height * MIN_WORD_WIDTH;

  const getBottom = (glyph) => glyph.top + glyph.height;
  const getStep = (glyph, index) => Math.abs(getBottom(glyph) - getBottom(chain[index]));
  const baselineStep = findQuantile(chain.slice(1), getStep, 0.4);
  // Where blur merges letters into words, one descender lowers a whole component.
  const hasMergedLetters = inkWidth / chain.length >= height * MIN_WORD_WIDTH;
  const maxStep = height * (hasMergedLetters ? MAX_BASELINE_STEP_OF_WORDS : MAX_BASELINE_STEP);
  return inkWidth >= height * MIN_INK_WIDTH && baselineStep <= maxStep;
}
