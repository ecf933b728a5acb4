import sharp from "sharp";
import { createOcr } from "../../adapters/ocr/createOcr.js";
import {
  chooseConditions,
  photographDocument,
} from "../../evaluation/receipts/photographDocument.js";
import { createRandom } from "../../evaluation/receipts/random.js";
import { renderDocument } from "../../evaluation/receipts/renderDocument.js";
import { createJpeg } from "../support/factories.js";

const GENEROUS_TIMEOUT = { timeoutMs: 55_000 };
const ROWS = [
  { center: "Corner Hardware Store" },
  { left: "Furnace filter, two pack", right: "31.50" },
  { left: "Total", right: "34.17" },
];
const TOTAL_LINE = /^Total +34\.17$/m;

let ocr;

beforeAll(() => {
  ocr = createOcr({ maxPendingCount: 2 });
});

afterAll(() => ocr.close());

function createPhoto(conditions, rows = ROWS) {
  const document = renderDocument(rows, { fontName: "sans", width: 760 });
  return photographDocument(document, { ...chooseConditions(createRandom("test")), ...conditions });
}

test.each([
  ["tilted and half in shadow", { tiltDegrees: 20, shadowOpacity: 0.5 }],
  ["sideways", { tiltDegrees: 92 }],
  ["upside down", { tiltDegrees: 178 }],
  ["light on dark", { inkColor: "#eee", paperColor: "#222" }],
])("keeps a label and its price on one line when the text is %s", async (_name, conditions) => {
  const text = await ocr.readText(await createPhoto(conditions), GENEROUS_TIMEOUT);

  expect(text).toMatch(TOTAL_LINE);
});

test("reads small text beside a barcode", async () => {
  const rows = [...ROWS, { isBarcode: true }, { isBarcode: true }];
  const photo = await createPhoto({ tiltDegrees: 9, inkColor: "#111" }, rows);

  expect(await ocr.readText(photo, GENEROUS_TIMEOUT)).toMatch(TOTAL_LINE);
});

test("applies the photo's EXIF orientation", async () => {
  const mirroredPhoto = await sharp(await createPhoto())
    .flop()
    .withMetadata({ orientation: 2 })
    .toBuffer();

  expect(await ocr.readText(mirroredPhoto, GENEROUS_TIMEOUT)).toMatch(TOTAL_LINE);
});

test("returns no text for a photo without any", async () => {
  expect(await ocr.readText(await createJpeg(), GENEROUS_TIMEOUT)).toBe("");
});

test("rejects bytes that are not an image", async () => {
  await expect(ocr.readText(Buffer.from("not a photo"))).rejects.toMatchObject({
    reason: "invalidPhoto",
  });
});

test("rejects a call beyond maxPendingCount and finishes the others", async () => {
  const photo = await createJpeg();

  const results = await Promise.allSettled(
    [1, 2, 3].map(() => ocr.readText(photo, GENEROUS_TIMEOUT)),
  );

  expect(results).toMatchObject([{ value: "" }, { value: "" }, { reason: { reason: "busy" } }]);
});

test("rejects at the timeout and still reads the next photo", async () => {
  const photo = await createPhoto();

  await expect(ocr.readText(photo, { timeoutMs: 100 })).rejects.toMatchObject({
    reason: "timeout",
  });

  expect(await ocr.readText(photo, GENEROUS_TIMEOUT)).toMatch(TOTAL_LINE);
});
