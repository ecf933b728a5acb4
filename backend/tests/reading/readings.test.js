import { jest } from "@jest/globals";
import { OcrError } from "../../adapters/ocr/OcrError.js";
import { getBody } from "../support/apiClient.js";
import { createJpeg, createOwner } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";

const HOURLY_LIMIT = 120;

const readText = jest.fn();
const server = useTestServer(() => ({ ocr: { readText, close() {} } }));
let owner;
let photo;

beforeEach(async () => {
  owner = await createOwner(server);
  photo = await createJpeg();
  readText.mockReset().mockResolvedValue("");
});

function postReading(client, subject) {
  return client.post(`/readings/${subject}`).attach("file", photo, "photo.jpg");
}

test("returns a receipt's fields", async () => {
  readText.mockResolvedValue("Corner Hardware\n03/04/2024\nValve 15.00\nTOTAL 16.05");

  expect(await getBody(postReading(owner, "receipt"))).toEqual({
    totalCents: 1605,
    otherAmountsCents: [1500],
    date: "2024-03-04",
    vendor: "Corner Hardware",
  });
});

test("returns a label's fields", async () => {
  readText.mockResolvedValue("Rheem\nModel XG40T06\nSerial Q141512345\nMfg date 04/2015");

  expect(await getBody(postReading(owner, "label"))).toEqual({
    brand: "Rheem",
    model: "XG40T06",
    serialNumber: "Q141512345",
    manufactureYear: 2015,
    manufactureMonth: 4,
  });
});

test("returns null fields for a photo without text", async () => {
  expect(await getBody(postReading(owner, "receipt"))).toMatchObject({
    totalCents: null,
    date: null,
  });
});

test("does not store the photo", async () => {
  await getBody(postReading(owner, "receipt"));

  expect(await server.database.query("SELECT id FROM photos")).toEqual([]);
});

test.each([
  ["invalidPhoto", 400, "reading_invalid_photo"],
  ["busy", 503, "reading_busy"],
  ["timeout", 503, "reading_timeout"],
])("answers the OCR failure %s with %i", async (reason, status, code) => {
  readText.mockRejectedValue(new OcrError(reason, "test failure"));

  expect(await postReading(owner, "receipt")).toMatchObject({ status, body: { code } });
});

test("returns 400 for an SVG image without decoding it", async () => {
  photo = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');

  expect((await postReading(owner, "receipt")).body.code).toBe("photo_not_jpeg");
  expect(readText).not.toHaveBeenCalled();
});

test("returns 401 without a token", async () => {
  expect((await postReading(server.guest, "receipt")).status).toBe(401);
});

test("returns 429 past the hourly limit, which receipts and labels share", async () => {
  for (let count = 0; count < HOURLY_LIMIT; count += 1) {
    await getBody(postReading(owner, "receipt"));
  }

  expect((await postReading(owner, "label")).status).toBe(429);
});
