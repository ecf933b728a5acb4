import fc from "fast-check";
import { parseLabel } from "../../services/reading/parseLabel.js";

function parseLines(...lines) {
  return parseLabel(lines.join("\n"), "2027-01-10");
}

describe("model and serial number", () => {
  const expected = { model: "WDT730PAHZ0", serialNumber: "F82104537" };

  test.each([
    ["on separate lines", "Model No. WDT730PAHZ0\nSerial No.: F82104537"],
    ["abbreviated on one line", "MOD WDT730PAHZ0 SER F82104537 TYPE 576-0"],
    ["as M/N and S/N", "M/N:WDT730PAHZ0\nS/N F82104537"],
    ["with bilingual labels", "MODEL/MODÈLE WDT730PAHZ0\nSERIAL NO./NO. DE SÉRIE F82104537"],
    [
      "under their headings",
      "ITEM ID   MODEL NUMBER   SERIAL NUMBER\n9211459   WDT730PAHZ0   F82104537",
    ],
    ["under headings without column gaps", "SERIAL NUMBER MODEL NUMBER\nF82104537 WDT730PAHZ0"],
    ["before electrical ratings", "MODEL WDT730PAHZ0 120 V 60 Hz\nSERIAL F82104537 60Hz"],
    ["without spaces", "MODELWDT730PAHZ0\nSERIALNO.F82104537"],
    ["abbreviated without spaces", "M/NWDT730PAHZ0\nSERF82104537"],
    [
      "under headings whose last gap is lost",
      "MODEL NUMBER ~~ SERIAL NUMBER     ITEM ID\nWDT730PAHZ0 ~~ F82104537 9211459",
    ],
    ["as a code", "Model Code : WDT730PAHZ0\nSN: F82104537"],
    ["with OCR errors", "M0DEL ~~ WDT73OPAHZ0\nSER1AL# F82I04537."],
  ])("reads them %s", (_name, text) => {
    expect(parseLines(text)).toMatchObject(expected);
  });

  test("keeps a model number that is printed in groups", () => {
    expect(parseLines("MODEL GCV 40 300").model).toBe("GCV 40 300");
  });

  test("leaves out a number with an illegible character instead of cutting it off", () => {
    expect(parseLines("MODEL 12BHP284C9%45").model).toBeNull();
  });

  test.each(["SERIES120", "SERVICE1800"])("does not take %s for a serial number", (line) => {
    expect(parseLines(line).serialNumber).toBeNull();
  });

  test("reads any model and serial number after their labels", () => {
    const identifiers = fc.stringMatching(/^[B-HJ-NP-Z]{2,3}\d{4}[B-HJ-NP-Z\d]{0,8}$/);
    const property = fc.property(identifiers, identifiers, (model, serialNumber) => {
      const reading = parseLines(`Model No. ${model}   Serial No. ${serialNumber}`);
      expect(reading).toMatchObject({ model, serialNumber });
    });

    fc.assert(property, { seed: 7 });
  });

  test("does not take a sentence about the model for its number", () => {
    expect(parseLines("This model complies with UL 749", "120V 60HZ").model).toBeNull();
  });
});

describe("brand", () => {
  test.each([
    ["BRADFORD WHITE CORPORATION", "Bradford White"],
    ["A.0. Smith Water Products", "A. O. Smith"],
    ["RheemInc., Atlanta", "Rheem"],
    ["Whir1pool", "Whirlpool"],
    ["GE Appliances, a Haier company", "GE"],
  ])("reads %s as %s", (line, brand) => {
    expect(parseLines(line).brand).toBe(brand);
  });

  test("does not take a place for a brand", () => {
    expect(parseLines("Approved in the State of New York").brand).toBeNull();
  });
});

describe("manufacture date", () => {
  test.each([
    "Manufacture Date 02APR2015",
    "MFG DATE: 04/2015",
    "MFGDATE04/2015",
    "MFD 04/15",
    "Date of Manufacture APRIL 2015",
    "MANUFACTURED: 2015.04",
    "GAS TYPE   BUILD DATE\nNATURAL   04/09/2015",
    "GAS TYPE INPUT BUILD DATE\nNATURAL 40000 04/09/2015",
    "MFG. DATE / FECHA DE FAB.: 04/2015",
  ])("reads %j as April 2015", (text) => {
    expect(parseLines(text)).toMatchObject({ manufactureYear: 2015, manufactureMonth: 4 });
  });

  test.each(["Manufactured in 2015", "Year Built 2015"])("reads %j as a year", (line) => {
    expect(parseLines(line)).toMatchObject({
      manufactureYear: 2015,
      manufactureMonth: null,
    });
  });

  test.each([
    "ANSI Z21.10.1-2013",
    "For units manufactured after 04/16/2015",
    "MFG DATE 04/2031",
    "INSTALLATION DATE 04/2015",
  ])("finds none in %j", (line) => {
    expect(parseLines(line).manufactureYear).toBeNull();
  });
});

test("never returns an identifier longer than a system's field allows", () => {
  const fragments = fc.constantFrom(
    "MODEL",
    "S/N",
    "MFD",
    " ",
    "   ",
    "|",
    "\n",
    "A1",
    "2015",
    "/",
    "9".repeat(90),
  );
  const property = fc.property(fc.string({ unit: fragments, maxLength: 40 }), (text) => {
    const { model, serialNumber } = parseLines(text);
    expect(Math.max(model?.length ?? 0, serialNumber?.length ?? 0)).toBeLessThanOrEqual(200);
  });

  fc.assert(property, { seed: 7, numRuns: 500 });
});
