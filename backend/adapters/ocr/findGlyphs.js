const INK_THRESHOLD = 185;
const MIN_GLYPH_SIZE = 6;
const MAX_GLYPH_SHARE = 1 / 8;
const MAX_ASPECT_RATIO = 5;

/**
 * Finds the connected areas of ink that have the size and shape of a character.
 *
 * @param {import("./grayImage.js").GrayImage} image The result of `normalizeLighting`.
 * @returns {{x: number, y: number, size: number, darkness: number}[]} The center, the longer side
 *   in pixels and the darkest pixel's distance from white.
 */
export function findGlyphs(image) {
  const isUnvisitedInk = image.pixels.map((value) => (value < INK_THRESHOLD ? 1 : 0));
  const maxSize = Math.max(image.width, image.height) * MAX_GLYPH_SHARE;
  const glyphs = [];
  for (let index = 0; index < isUnvisitedInk.length; index += 1) {
    if (!isUnvisitedInk[index]) continue;
    const { left, right, top, bottom, darkest } = fillComponent(image, isUnvisitedInk, index);
    const size = Math.max(right - left, bottom - top) + 1;
    const shortSide = Math.min(right - left, bottom - top) + 1;
    if (size >= MIN_GLYPH_SIZE && size <= maxSize && size <= shortSide * MAX_ASPECT_RATIO) {
      glyphs.push({ x: (left + right) / 2, y: (top + bottom) / 2, size, darkness: 255 - darkest });
    }
  }
  return glyphs;
}

/** Flood-fills from `startIndex`, clearing `isUnvisitedInk`, and returns the bounding box. */
function fillComponent({ pixels, width, height }, isUnvisitedInk, startIndex) {
  const box = { left: width, right: 0, top: height, bottom: 0, darkest: 255 };
  const stack = [];
  const visit = (index) => {
    if (!isUnvisitedInk[index]) return;
    isUnvisitedInk[index] = 0;
    stack.push(index);
  };

  visit(startIndex);
  while (stack.length > 0) {
    const index = stack.pop();
    const x = index % width;
    const y = (index - x) / width;
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
    box.darkest = Math.min(box.darkest, pixels[index]);
    if (x > 0) visit(index - 1);
    if (x < width - 1) visit(index + 1);
    visit(index - width);
    visit(index + width);
  }
  return box;
}
