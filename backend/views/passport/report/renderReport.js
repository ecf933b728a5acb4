import { setImmediate } from "node:timers/promises";
import PDFDocument from "pdfkit";
import QRCode from "qrcode";
import { describePassport } from "../describePassport.js";
import { formatLongDate, joinDetails } from "../format.js";
import { fontFiles, toneColors } from "../theme.js";
import { drawEntry, drawSystem, measureEntryHeight } from "./drawRows.js";
import { drawHero, drawVerdict } from "./drawSummary.js";
import { MARGIN, drawIcon, drawSectionHeading, drawText, reserveHeight } from "./drawing.js";
import { UNPRINTABLE_MARKER, toPrintableText } from "./fonts.js";

const HEADER_Y = 30;
const CONTENT_TOP = 64;
const MAX_HEADER_STREET_LENGTH = 40;

const UNPRINTABLE_EXPLANATION = {
  title: "Text that isn't printed",
  text: `${UNPRINTABLE_MARKER} stands for characters that this PDF has no font for, such as Arabic, Hebrew or Thai. The record is complete: read them on the passport's web page, in its proof bundle or in the owner's export.`,
};

/**
 * Yields the PDF report in chunks. It draws the next entry only when the consumer asks for more,
 * so memory use does not grow with the number of photos.
 * @param {object} passport the API's Passport, with a null `link` for the owner's own copy
 * @param {{now: Date, readImage: (photoId: string) => Promise<Buffer | null>}} options
 */
export async function* renderReport(passport, { now, readImage }) {
  const view = describePassport(passport);
  const document = createDocument(view, now);
  const qrCode = view.link && (await QRCode.toBuffer(view.link.url, { margin: 0, scale: 10 }));

  drawHero(document, view, qrCode);
  drawVerdict(document, view);
  drawText(document, describeReportDate(view.link, now), { style: "secondary" });
  drawSectionHeading(document, "Home and systems");
  drawSystem(document, { title: "Address and home details", check: view.homeCheck });
  view.systems.forEach((system) => drawSystem(document, system));

  drawSectionHeading(document, "The record");
  const note = view.entryGroups.length === 0 ? "No entries yet." : view.withheldNote;
  if (note) drawText(document, note, { style: "secondary" });
  for (const { title, entries } of view.entryGroups) {
    drawGroupTitle(document, title, entries[0]);
    for (const entry of entries) {
      drawEntry(document, entry, await Promise.all(entry.photos.map(({ id }) => readImage(id))));
      if (document.readableLength > 0) yield document.read();
      await setImmediate();
    }
  }

  drawExplanations(document, view);
  document.end();
  yield* document;
}

function createDocument(view, now) {
  const document = new PDFDocument({
    size: "LETTER",
    margins: { top: CONTENT_TOP, bottom: MARGIN, left: MARGIN, right: MARGIN },
    font: fontFiles.medium,
    lang: "en-US",
    info: { Title: `Home Passport: ${view.street}`, Creator: "Homestamp", CreationDate: now },
    autoFirstPage: false,
  });
  const isStreetLong = view.street.length > MAX_HEADER_STREET_LENGTH;
  const street = isStreetLong ? `${view.street.slice(0, MAX_HEADER_STREET_LENGTH)}…` : view.street;
  let pageNumber = 0;
  document.on("pageAdded", () => {
    pageNumber += 1;
    drawPageHeader(
      document,
      joinDetails([view.isTestLedger && "Test ledger", street, `Page ${pageNumber}`]),
    );
  });
  return document.addPage();
}

function drawPageHeader(document, text) {
  const color = toneColors.neutral.text;
  drawIcon(document, "logo", { x: MARGIN, y: HEADER_Y - 2, size: 18, color });
  drawText(document, "Homestamp", { style: "rowTitle", color, x: MARGIN + 22, y: HEADER_Y });
  drawText(document, text, { style: "secondary", y: HEADER_Y + 1, align: "right" });
  document.y = CONTENT_TOP;
}

function describeReportDate(link, now) {
  const checkDate = `Checked on ${formatLongDate(now)}.`;
  if (!link) return checkDate;
  return `${checkDate} A PDF can be edited, so confirm it by scanning the code or opening ${link.url}. ${link.expiry}.`;
}

function drawGroupTitle(document, title, firstEntry) {
  reserveHeight(document, measureEntryHeight(document, firstEntry) + 30);
  drawText(document, title.toUpperCase(), {
    style: "overline",
    color: toneColors.neutral.text,
    y: document.y + 4,
  });
  document.y += 6;
}

function hasUnprintableText({ street, locality, systems, entryGroups }) {
  const rows = [...systems, ...entryGroups.flatMap(({ entries }) => entries)];
  const rowTexts = rows.flatMap(({ title, detail, description }) => [title, detail, description]);
  return [street, locality, ...rowTexts].some(
    (text) => text && toPrintableText(text).includes(UNPRINTABLE_MARKER),
  );
}

function drawExplanations(document, view) {
  drawSectionHeading(document, "About this report");
  const sections = [
    ...view.explanations,
    view.block && { title: "Proof details", text: view.block },
    hasUnprintableText(view) && UNPRINTABLE_EXPLANATION,
  ].filter(Boolean);
  for (const { title, text } of sections) {
    reserveHeight(document, 44);
    drawText(document, title, { style: "rowTitle" });
    drawText(document, text, { style: "secondary" });
    document.y += 8;
  }
}
