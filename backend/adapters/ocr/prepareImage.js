import { findComponents } from "./findComponents.js";
import { findSegments } from "./findSegments.js";
import { invertImage } from "./grayImage.js";
import { groupLines } from "./groupLines.js";
import { levelText } from "./levelText.js";
import { measureText } from "./measureText.js";
import { normalizeLighting } from "./normalizeLighting.js";
import { renderLines } from "./renderLines.js";

const INK_THRESHOLD = 190;

/**
 * Returns the photo's text as an evenly lit, level, dark-on-white GrayImage, which may be upside
 * down, or null when the photo shows no text.
 */
export function extractTextImage(photo) {
  // Many rating plates are light on dark, so both polarities are measured.
  const [best] = [photo, invertImage(photo)]
    .map(normalizeLighting)
    .map((image) => ({ image, text: measureText(image) }))
    .filter(({ text }) => text !== null)
    .sort((first, second) => second.text.score - first.text.score);
  return best ? levelText(best.image, best.text) : null;
}

/**
 * Turns the result of `extractTextImage` into what Tesseract reads best: straight lines of one size,
 * without the background. Returns null when it finds no line.
 */
export function flattenLines(image) {
  const { components, labels } = findComponents(image, INK_THRESHOLD);
  const lines = groupLines(findSegments(components));
  return lines.length > 0 ? renderLines(lines, { image, components, labels }) : null;
}
