import { createGrayImage, samplePixel, WHITE } from "./grayImage.js";

const BLOCKS_PER_LONG_EDGE = 200;
const CLOSING_RADIUS = 2;
// Keeps sensor noise in a black area from being amplified into ink.
const MIN_BACKGROUND = 40;

/**
 * Divides each pixel by the local background, so that paper is white in light and in shadow.
 *
 * @param {import("./grayImage.js").GrayImage} image Dark text on a lighter background.
 */
export function normalizeLighting(image) {
  const blockSize = Math.ceil(Math.max(image.width, image.height) / BLOCKS_PER_LONG_EDGE);
  // A morphological closing erases strokes but keeps the edges of shadows and of the paper in place.
  const dilated = filterNeighborhood(downsampleBrightest(image, blockSize), Math.max);
  const background = filterNeighborhood(dilated, Math.min);

  return createGrayImage(image.width, image.height, (x, y) => {
    const brightness = samplePixel(background, x / blockSize - 0.5, y / blockSize - 0.5);
    const darkening = brightness - image.pixels[y * image.width + x];
    return WHITE * (1 - darkening / Math.max(brightness, MIN_BACKGROUND));
  });
}

function downsampleBrightest({ pixels, width, height }, blockSize) {
  const blocks = createGrayImage(
    Math.ceil(width / blockSize),
    Math.ceil(height / blockSize),
    () => 0,
  );
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const index = Math.floor(y / blockSize) * blocks.width + Math.floor(x / blockSize);
      blocks.pixels[index] = Math.max(blocks.pixels[index], pixels[y * width + x]);
    }
  }
  return blocks;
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
