import { colors, toneColors } from "../theme.js";
import {
  CONTENT_WIDTH,
  MARGIN,
  drawBadge,
  drawIcon,
  drawText,
  measureTextHeight,
} from "./drawing.js";

const PADDING = 22;
const QR_CARD_WIDTH = 116;
const QR_SIZE = 96;

/** Draws the hero panel: address, facts, figures and, for a share link, `qrCode` (PNG). */
export function drawHero(document, view, qrCode) {
  const top = document.y;
  const width = CONTENT_WIDTH - 3 * PADDING - (qrCode ? QR_CARD_WIDTH : 0);
  const details = [view.locality, view.facts].filter(Boolean).join("\n");
  const textHeight =
    measureTextHeight(document, view.street, { style: "title", width }) +
    measureTextHeight(document, details, { style: "body", width });
  const height = Math.max(textHeight + 114, 172);

  const gradient = document.linearGradient(MARGIN, top, MARGIN + CONTENT_WIDTH, top + height);
  gradient.stop(0, colors.heroStart).stop(1, colors.heroEnd);
  document.roundedRect(MARGIN, top, CONTENT_WIDTH, height, 22).fill(gradient);

  const text = { x: MARGIN + PADDING, width, color: colors.onHero };
  drawText(document, "HOME PASSPORT", { ...text, style: "overline", y: top + PADDING });
  drawText(document, view.street, { ...text, style: "title" });
  drawText(document, details, { ...text, style: "body" });
  view.stats.forEach(({ value, label }, index) => {
    const stat = { ...text, x: text.x + index * 84, width: 80 };
    drawText(document, value, { ...stat, style: "heading", y: top + height - PADDING - 32 });
    drawText(document, label, { ...stat, style: "secondary" });
  });
  if (qrCode) drawQrCard(document, qrCode, view.link, top + PADDING);
  document.y = top + height + 10;
}

function drawQrCard(document, qrCode, link, y) {
  const x = MARGIN + CONTENT_WIDTH - PADDING - QR_CARD_WIDTH;
  document.roundedRect(x, y, QR_CARD_WIDTH, 128, 14).fill(colors.surface);
  document.image(qrCode, x + 10, y + 10, { width: QR_SIZE, link: link.url });
  drawText(document, link.displayCode, {
    style: "rowTitle",
    x,
    y: y + QR_SIZE + 12,
    width: QR_CARD_WIDTH,
    align: "center",
  });
}

export function drawVerdict(document, { verdict, isTestLedger }) {
  const top = document.y;
  const tone = toneColors[verdict.tone];
  const text = { x: MARGIN + 72, width: CONTENT_WIDTH - 72 - PADDING };
  const message = [verdict.message, verdict.note].filter(Boolean).join("\n");
  const height = measureTextHeight(document, message, { ...text, style: "body" }) + 54;

  document.roundedRect(MARGIN, top, CONTENT_WIDTH, height, 22).fill(tone.container);
  drawIcon(document, verdict.icon, {
    x: MARGIN + 20,
    y: top + height / 2 - 20,
    size: 40,
    color: tone.text,
  });
  drawText(document, verdict.title, { ...text, style: "heading", color: tone.text, y: top + 16 });
  drawText(document, message, { ...text, style: "body" });
  if (isTestLedger) {
    const position = { right: MARGIN + CONTENT_WIDTH - PADDING, y: top + 16 };
    drawBadge(document, { label: "Test ledger", tone: "warning" }, position);
  }
  document.y = top + height + 8;
}
