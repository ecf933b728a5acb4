import { getButton, pickOption } from "./actions";

const RECEIPT_ROWS = [
  { center: "Corner Hardware", isBold: true, scale: 1.3 },
  { center: "03/04/2024 10:15 AM" },
  {},
  { left: "Gutter guards", right: "180.00" },
  { left: "Roof screws", right: "15.00" },
  { isRule: true },
  { left: "Subtotal", right: "195.00" },
  { left: "Tax", right: "16.00" },
  { left: "Total", right: "$211.00", isBold: true },
];

const LABEL_ROWS = [
  { left: "Whirlpool", isBold: true, scale: 1.6 },
  { left: "MODEL WDT745SAH" },
  { left: "SERIAL F82345537" },
  { left: "MFG DATE 05/2018", right: "120 V 60 Hz" },
];

async function chooseFile(page, buttonName, file) {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(file);
}

/** Adds a generated photo of `rows`, with tilt and shadow, to the form's photo field. */
export async function addTextPhoto(page, rows) {
  const { chooseConditions, photographDocument } =
    await import("../../backend/evaluation/receipts/photographDocument.js");
  const { createRandom } = await import("../../backend/evaluation/receipts/random.js");
  const { renderDocument } = await import("../../backend/evaluation/receipts/renderDocument.js");
  const document = renderDocument(rows, { fontName: "sans", width: 760 });
  const buffer = await photographDocument(document, chooseConditions(createRandom("e2e")));
  await chooseFile(page, "Library", { name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

export function addReceiptPhoto(page) {
  return addTextPhoto(page, RECEIPT_ROWS);
}

export function addLabelPhoto(page) {
  return addTextPhoto(page, LABEL_ROWS);
}

/** @param {string | Buffer} content */
export function chooseCsv(page, content) {
  const file = { name: "house-repairs.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
  return chooseFile(page, /^(Choose a CSV file|Choose another file|Import another file)$/, file);
}

/** Opens the entry form for a receipt without starting the camera. */
export async function openReceiptForm(page) {
  await getButton(page, "Log fix").click();
  await pickOption(page, "Type", "Receipt");
}
