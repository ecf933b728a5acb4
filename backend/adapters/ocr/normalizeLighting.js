import { createGrayImage, samplePixel, WHITE } from "./grayImage.js";

const BLOCKS_PER_LONG_EDGE = 200;
const CLOSING_RADIUS = 3;
// Limits the gain in dark areas, where it would amplify a table's grain into ink.
const MAX_GAIN = 2;

/**
 * Divides each pixel by the local background, so that paper is white in light and in shadow.
 *
 * @param {import("./grayImage.js").GrayImage} image Dark text on a lighter background.
 */
export function normalizeLighting(image) {
  const blockSize = Math.ceil(Math.max(image.width, image.height) / BLOCKS_PER_LONG_EDGE);
  // A morphological closing erases strokes but keeps the edges of shadows and of the paper in place.
  const dilated = filterNeighborhood(downsampleImage(image, blockSize), Math.max);
  const background = filterNeighborhood(dilated, Math.min);
  const brightest = background.pixels.reduce((max, value) => Math.max(max, value), 1);

  return createGrayImage(image.width, image.height, (x, y) => {
    const brightness = samplePixel(background, x / blockSize - 0.5, y / blockSize - 0.5);
    const darkening = brightness - image.pixels[y * image.width + x];
    return WHITE * (1 - darkening / Math.max(brightness, brightest / MAX_GAIN));
  });
}

function downsampleImage({ pixels, width, height }, blockSize) {
  const columnCount = Math.ceil(width / blockSize);
  const rowCount = Math.ceil(height / blockSize);
  return createGrayImage(columnCount, rowCount, (column, row) => {
    let sum = 0;
    for (let y = row * blockSize; y < (row + 1) * blockSize; y += 1) {
      for (let x = column * blockSize; x < (column + 1) * blockSize; x += 1) {
        sum += pixels[Math.min(y, height - 1) * width + Math.min(x, width - 1)];
      }
    }
    return sum / blockSize ** 2;
  });
}

function filterNeighborhood(image, combine) {
  return createGrayImage(image.width, image.height, (x, y) => {
    let result = samplePixel(image, x, y);
    for (let offsetY = -CLOSING_RADIUS; offsetY <= CLOSING_RADIUS; offsetY += 1) {
      for (let offsetX = -CLOSING_RADIUS; offsetX <= CLOSING_RADIUS; offsetX += 1) {
        result = combine(result, samplePixel(image, x + offsetX, y + offsetY));
      }
    }
    return result;
  });
}
