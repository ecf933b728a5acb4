/**
 * @typedef {{pixels: Uint8Array | Uint8ClampedArray, width: number, height: number}} GrayImage
 *   One byte per pixel, row by row; 0 is black.
 */

export const WHITE = 255;
const MID_GRAY = 128;

/** Builds a GrayImage from `getPixel(x, y)`, whose result is rounded and clamped to 0-255. */
export function createGrayImage(width, height, getPixel) {
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) pixels[y * width + x] = getPixel(x, y);
  }
  return { pixels, width, height };
}

/** Interpolates bilinearly at fractional coordinates, which are clamped to the image. */
export function samplePixel({ pixels, width, height }, x, y) {
  const clampedX = Math.min(Math.max(x, 0), width - 1);
  const clampedY = Math.min(Math.max(y, 0), height - 1);
  const left = Math.floor(clampedX);
  const top = Math.floor(clampedY);
  const right = Math.min(left + 1, width - 1);
  const bottom = Math.min(top + 1, height - 1);
  const weightX = clampedX - left;
  const weightY = clampedY - top;
  const upper = pixels[top * width + left] * (1 - weightX) + pixels[top * width + right] * weightX;
  const lower =
    pixels[bottom * width + left] * (1 - weightX) + pixels[bottom * width + right] * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

/** Inverts by a reciprocal, not a difference, so that light text keeps its contrast in a shadow. */
export function invertImage(image) {
  return { ...image, pixels: image.pixels.map((value) => (WHITE * MID_GRAY) / (value + MID_GRAY)) };
}

export function rotateHalfTurn(image) {
  return { ...image, pixels: image.pixels.toReversed() };
}

/** Encodes as binary PGM, which Tesseract reads without decompression. */
export function encodePgm({ pixels, width, height }) {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), Buffer.from(pixels)]);
}
