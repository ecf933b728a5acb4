import fc from "fast-check";
import PDFDocument from "pdfkit";
import { toPrintableText } from "../../views/passport/report/fonts.js";
import { layOutText } from "../../views/passport/report/layOutText.js";

const LINE_WIDTH = 120;
const PROPERTY_OPTIONS = { seed: 7, numRuns: 50 };

const document = new PDFDocument();

function layOutLines(text) {
  return layOutText(document, text, { weight: "medium", size: 10, width: LINE_WIDTH });
}

const getLineText = ({ runs }) => runs.map(({ text }) => text).join("");

describe("toPrintableText", () => {
  test.each([
    "Zakład Ślusarski",
    "Nguyễn Văn Đức",
    "Сантехник",
    "Υδραυλικός",
    "王記水電行 东方装修",
    "エアコンの修理",
    "김철수 설비",
    "🔧 👍🏽 👨‍👩‍👧 🇺🇸",
  ])("keeps %s", (text) => {
    expect(toPrintableText(text)).toBe(text);
  });

  test("replaces a passage that no font covers with one marker", () => {
    expect(toPrintableText("By سباكة الأمل, $40")).toBe("By [unprintable text], $40");
  });

  test("keeps an emoji that has a variation selector", () => {
    expect(toPrintableText("\u2764\uFE0F")).toBe("\u2764");
  });

  test("replaces a tab with a space", () => {
    expect(toPrintableText("Valve\t$5")).toBe("Valve $5");
  });
});

describe("layOutText", () => {
  const texts = fc.string({
    unit: fc.oneof(fc.constantFrom("valve ", "W", "水", "설", "Ж", "🔧", " "), fc.string()),
    maxLength: 60,
  });

  test("breaks a line between words", () => {
    const lines = layOutLines("Replaced the chimney flashing");

    expect(lines.map(getLineText)).toEqual(["Replaced the chimney ", "flashing"]);
  });

  test("keeps an empty line", () => {
    expect(layOutLines("Roof\r\n\r\nGutters").map(getLineText)).toEqual(["Roof", "", "Gutters"]);
  });

  test("breaks a word that is wider than the line", () => {
    const lineWidths = layOutLines("W".repeat(100)).map(({ width }) => width);

    expect(Math.max(...lineWidths)).toBeLessThanOrEqual(LINE_WIDTH);
  });

  test("sets a Greek word in one font, although the main font has some of its letters", () => {
    expect(layOutLines("Παπαδόπουλος")[0].runs).toHaveLength(1);
  });

  test("loses no printable character", () => {
    const property = fc.property(texts, (text) => {
      expect(layOutLines(text).map(getLineText).join("")).toBe(text);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("finds a font for any text", () => {
    const property = fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(() => layOutLines(text)).not.toThrow();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
