import { toneColors } from "../theme.js";
import {
  CONTENT_WIDTH,
  MARGIN,
  drawBadge,
  drawCheck,
  drawDivider,
  drawIcon,
  drawText,
  measureTextHeight,
  reserveHeight,
} from "./drawing.js";

const TILE_SIZE = 30;
const ENTRY_X = MARGIN + TILE_SIZE + 10;
const ENTRY_WIDTH = CONTENT_WIDTH - TILE_SIZE - 10;
const TRAILING_WIDTH = 110;
const CHECK_HEIGHT = 20;
const PHOTO_SIZE = 90;
const PHOTO_PITCH = PHOTO_SIZE + 8;
const PHOTOS_PER_ROW = 5;
// A longer description starts on the current page and continues on the next.
const MAX_UNBROKEN_TEXT_HEIGHT = 150;

function measureRowHeading(document, { title, detail }, width) {
  return (
    measureTextHeight(document, title, { style: "rowTitle", width }) +
    measureTextHeight(document, detail, { style: "secondary", width })
  );
}

function drawRowHeading(document, { title, detail }, position) {
  drawText(document, title, { ...position, style: "rowTitle" });
  if (detail) drawText(document, detail, { ...position, y: document.y, style: "secondary" });
  document.y += 3;
}

export function drawSystem(document, system) {
  const width = CONTENT_WIDTH - TRAILING_WIDTH;
  reserveHeight(document, measureRowHeading(document, system, width) + CHECK_HEIGHT);
  const { y } = document;
  if (system.health) drawBadge(document, system.health, { right: MARGIN + CONTENT_WIDTH, y });
  drawRowHeading(document, system, { y, width });
  drawCheck(document, system.check, MARGIN);
  drawDivider(document);
}

export function measureEntryHeight(document, entry) {
  const descriptionHeight = measureTextHeight(document, entry.description, {
    style: "body",
    width: ENTRY_WIDTH,
  });
  return (
    measureRowHeading(document, entry, ENTRY_WIDTH - TRAILING_WIDTH) +
    Math.min(descriptionHeight, MAX_UNBROKEN_TEXT_HEIGHT) +
    Math.ceil(entry.photos.length / PHOTOS_PER_ROW) * PHOTO_PITCH +
    CHECK_HEIGHT +
    6
  );
}

/** @param {(Buffer | null)[]} images a JPEG for each of the entry's photos; null for a damaged one */
export function drawEntry(document, entry, images) {
  reserveHeight(document, measureEntryHeight(document, entry));
  const { y } = document;
  const tone = toneColors[entry.tone];
  document.roundedRect(MARGIN, y, TILE_SIZE, TILE_SIZE, 10).fill(tone.container);
  drawIcon(document, entry.icon, { x: MARGIN + 7, y: y + 7, size: 16, color: tone.text });

  if (entry.cost) drawText(document, entry.cost, { style: "rowTitle", align: "right" });
  if (entry.quote) drawText(document, entry.quote, { style: "secondary", align: "right" });
  drawRowHeading(document, entry, { x: ENTRY_X, y, width: ENTRY_WIDTH - TRAILING_WIDTH });
  if (entry.description) {
    drawText(document, entry.description, { style: "body", x: ENTRY_X, width: ENTRY_WIDTH });
    document.y += 3;
  }
  for (let start = 0; start < images.length; start += PHOTOS_PER_ROW) {
    drawPhotoRow(document, images.slice(start, start + PHOTOS_PER_ROW));
  }
  reserveHeight(document, CHECK_HEIGHT - 6);
  drawCheck(document, entry.check, ENTRY_X);
  drawDivider(document);
}

function drawPhotoRow(document, images) {
  reserveHeight(document, PHOTO_PITCH);
  const y = document.y + 2;
  images.forEach((image, index) => {
    const x = ENTRY_X + index * PHOTO_PITCH;
    document.save().roundedRect(x, y, PHOTO_SIZE, PHOTO_SIZE, 10);
    if (image) {
      const placement = { cover: [PHOTO_SIZE, PHOTO_SIZE], align: "center", valign: "center" };
      document.clip().image(image, x, y, placement);
    } else {
      const { container, text } = toneColors.error;
      document.fill(container);
      drawText(document, "Photo doesn't\nmatch", {
        style: "label",
        color: text,
        x,
        y: y + 32,
        width: PHOTO_SIZE,
        align: "center",
      });
    }
    document.restore();
  });
  document.y = y + PHOTO_PITCH - 2;
}
