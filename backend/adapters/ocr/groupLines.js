import { averageBy, createSegment } from "./segment.js";

// Distances are in multiples of the segments' height.
const MAX_MERGE_GAP = 1.2;
const MAX_MERGE_OFFSET = 0.45;
const MAX_MERGE_HEIGHT_RATIO = 1.6;
const MAX_ROW_OFFSET = 0.8;
const SLOPE_SMOOTHING_RADIUS = 4;

const MAX_SEGMENT_COUNT = 1500;

/**
 * Groups the result of `findSegments` into printed lines, top to bottom and left to right. A price
 * stays with its label, because the gap between them is bridged at the slope of the nearby text.
 *
 * @returns {import("./segment.js").Segment[][]}
 */
export function groupLines(allSegments) {
  const widestFirst = allSegments
    .toSorted((first, second) => getWidth(second) - getWidth(first))
    .slice(0, MAX_SEGMENT_COUNT);
  const lines = [];
  for (const segment of addRowPositions(mergeFragments(widestFirst))) {
    const [nearest] = lines
      .filter((line) => line.every((other) => getGap(segment, other) > -segment.height))
      .map((line) => ({ line, offset: getRowOffset(segment, line[0]) }))
      .sort((first, second) => first.offset - second.offset);
    if (nearest?.offset <= MAX_ROW_OFFSET) nearest.line.push(segment);
    else lines.push([segment]);
  }
  return lines
    .sort(([first], [second]) => first.rowY - second.rowY)
    .map((line) => line.sort((first, second) => first.left - second.left));
}

function getWidth({ left, right }) {
  return right - left;
}

/** Negative when the segments overlap horizontally. */
function getGap(first, second) {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

function getRowOffset(first, second) {
  return Math.abs(first.rowY - second.rowY) / Math.max(first.height, second.height);
}

/** Joins the pieces into which faded ink splits a word, and drops what is neither print nor part of it. */
function mergeFragments(segments) {
  const mergedSegments = [];
  const printFirst = segments.toSorted((first, second) => second.isPrint - first.isPrint);
  for (const segment of printFirst) {
    const index = mergedSegments.findIndex((other) => isFragmentOf(segment, other));
    if (index >= 0) {
      mergedSegments[index] = createSegment([...mergedSegments[index].glyphs, ...segment.glyphs]);
    } else if (segment.isPrint) {
      mergedSegments.push(segment);
    }
  }
  return mergedSegments;
}

function isFragmentOf(fragment, segment) {
  if (getGap(fragment, segment) > segment.height * MAX_MERGE_GAP) return false;
  if (fragment.height > segment.height * MAX_MERGE_HEIGHT_RATIO) return false;
  const x = Math.min(Math.max(segment.left, fragment.left), fragment.right);
  const offset = Math.abs(fragment.getCenterY(x) - segment.getCenterY(x));
  return offset <= segment.height * MAX_MERGE_OFFSET;
}

/** Adds `rowY`, the height at which a segment's line crosses the middle of the page. */
function addRowPositions(segments) {
  const samples = segments.map(({ left, right, getCenterY }) => {
    const [leftY, rightY, width] = [getCenterY(left), getCenterY(right), right - left];
    return { x: left + width / 2, y: (leftY + rightY) / 2, slope: (rightY - leftY) / width, width };
  });
  const middleX = averageBy(
    samples,
    ({ x }) => x,
    ({ width }) => width,
  );

  return segments.map((segment) => {
    const x = Math.min(Math.max(middleX, segment.left), segment.right);
    const y = segment.getCenterY(x);
    const radius = segment.height * SLOPE_SMOOTHING_RADIUS;
    const getWeight = (sample) => sample.width ** 3 / (1 + ((sample.y - y) / radius) ** 4);
    const slope = averageBy(samples, (sample) => sample.slope, getWeight);
    return { ...segment, rowY: y + slope * (middleX - x) };
  });
}
