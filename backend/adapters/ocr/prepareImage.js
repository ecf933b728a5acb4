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
 * Turns a photo into what Tesseract reads best: straight lines of black text of one size on white,
 * without the background. The result may be upside down.
 *
 * @param {import("./grayImage.js").GrayImage} photo
 * @returns {import("./grayImage.js").GrayImage | null} null when the photo shows no text.
 */
export function prepareImage(photo) {
  // Many rating plates are light on dark, so both polarities are measured.
  const [best] = [photo, invertImage(photo)]
    .map(normalizeLighting)
    .map((image) => ({ image, text: measureText(image) }))
    .filter(({ text }) => text !== null)
    .sort((first, second) => second.text.score - first.text.score);
  if (!best) return null;

  const image = levelText(best.image, best.text);
  const { components, labels } = findComponents(image, INK_THRESHOLD);
  const lines = groupLines(findSegments(components));
  return lines.length > 0 ? renderLines(lines, { image, components, labels }) : null;
}
