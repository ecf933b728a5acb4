import { WHITE } from "./grayImage.js";

/**
 * @typedef {{left: number, top: number, width: number, height: number, x: number, y: number,
 *   darkness: number}} Component
 *   A connected area of ink: its bounding box, its center, and its darkest pixel's distance from white.
 */

export const NO_COMPONENT = -1;

/**
 * Labels the connected areas of pixels that are darker than `threshold`.
 *
 * @returns {{components: Component[], labels: Int32Array}} `labels` holds each pixel's index in
 *   `components`, or NO_COMPONENT.
 */
export function findComponents({ pixels, width }, threshold) {
  const labels = new Int32Array(pixels.length).fill(NO_COMPONENT);
  const components = [];
  const stack = [];

  function visitPixel(index) {
    if (labels[index] !== NO_COMPONENT || pixels[index] >= threshold) return;
    labels[index] = components.length;
    stack.push(index);
  }

  function fillComponent() {
    let [left, top, right, bottom, darkest] = [Infinity, Infinity, 0, 0, WHITE];
    while (stack.length > 0) {
      const index = stack.pop();
      const x = index % width;
      const y = (index - x) / width;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = Math.max(bottom, y + 1);
      darkest = Math.min(darkest, pixels[index]);
      if (x > 0) visitPixel(index - 1);
      if (x < width - 1) visitPixel(index + 1);
      if (y > 0) visitPixel(index - width);
      if (index + width < pixels.length) visitPixel(index + width);
    }
    const [x, y] = [(left + right) / 2, (top + bottom) / 2];
    return {
      left,
      top,
      width: right - left,
      height: bottom - top,
      x,
      y,
      darkness: WHITE - darkest,
    };
  }

  for (let index = 0; index < pixels.length; index += 1) {
    visitPixel(index);
    if (stack.length > 0) components.push(fillComponent());
  }
  return { components, labels };
}
