import fc from "fast-check";
import { escapeFormula, unescapeFormula } from "../../services/formulaEscaping.js";
import { createCostParser } from "../../services/import/costCells.js";
import { isDateCell, readDateCell } from "../../services/import/dateCells.js";

const PROPERTY_OPTIONS = { seed: 7 };

function parseCost(cell, otherCells = []) {
  return createCostParser("cost", [cell, ...otherCells])(cell);
}

describe("date cells", () => {
  test.each([
    "2019-03-01",
    "2019/3/1",
    "20190301",
    "3/1/19",
    "03-01-2019",
    "3/1/2019 12:00:00 AM",
    "2019-03-01T23:30:00-08:00",
    "2019-03-01T00:00:00.000Z",
    "March 1st, 2019",
    "Friday, March 1, 2019",
    "March 1, 2019 2:00 PM (EST)",
    "3/1/2019 2 pm",
    "Fri Mar 01 2019 00:00:00 GMT-0800 (Pacific Standard Time)",
    "1-MAR-19",
    "1 Mar. 2019",
  ])("reads %s as 2019-03-01", (cell) => {
    expect(readDateCell(cell).month_first).toBe("2019-03-01");
  });

  test("reads any date in the date styles of US English", () => {
    const dates = fc.date({
      min: new Date("1950-01-01"),
      max: new Date("2049-12-31"),
      noInvalidDate: true,
    });
    const dateStyles = fc.constantFrom("short", "medium", "long", "full");
    const property = fc.property(dates, dateStyles, (date, dateStyle) => {
      const cell = date.toLocaleString("en-US", { dateStyle, timeStyle: "long", timeZone: "UTC" });
      expect(readDateCell(cell).month_first).toBe(date.toISOString().slice(0, 10));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("reads a two-digit year from 50 as the 20th century", () => {
    expect(readDateCell("5/20/64").month_first).toBe("1964-05-20");
  });

  test.each(["2019", "Mar-19", "3/2019", "43525", "2019-02-30", "spring 1 2019"])(
    "does not take %s for a date",
    (cell) => {
      expect(isDateCell(cell)).toBe(false);
    },
  );
});

describe("cost cells", () => {
  test.each([
    ["84,50", 8450],
    ["$1,284.50", 128450],
    ["1.284,50", 128450],
    ["1,250", 125000],
    ["61.199999999999996", 6120],
    ["61.2000", 6120],
    [" $ -   ", 0],
    ["", null],
    ["n/a", null],
  ])("reads %j as %j cents", (cell, cents) => {
    expect(parseCost(cell)).toEqual({ value: cents });
  });

  test.each([
    ["1.234", "ambiguous_cost"],
    ["-20.00", "negative_cost"],
    ["($20.00)", "negative_cost"],
    ["€20", "invalid_cost"],
    ["12.3456", "invalid_cost"],
    ["99999999", "cost_too_large"],
  ])("refuses %j as %s", (cell, problem) => {
    expect(parseCost(cell)).toEqual({ problem });
  });

  test("refuses 1,250 in a column that has decimal commas", () => {
    expect(parseCost("1,250", ["61,20"])).toEqual({ problem: "ambiguous_cost" });
  });

  test("refuses an amount under a header that names another currency", () => {
    expect(createCostParser("Cost (EUR)", ["20"])("20")).toEqual({ problem: "invalid_cost" });
  });

  test("reads any amount in the number format of five locales", () => {
    const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "es-MX");
    const property = fc.property(fc.nat(1_000_000_000), locales, (cents, locale) => {
      const cell = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseCost(cell)).toEqual({ value: cents });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("formula escaping", () => {
  const texts = fc.string({ unit: fc.constantFrom("'", "=", "+", "-", "@", " ", "\t", "a") });

  test("never leaves a formula character at the start", () => {
    const property = fc.property(texts, (text) => {
      expect(escapeFormula(text)).not.toMatch(/^\s*[=+\-@]/);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("is reversed by unescapeFormula", () => {
    const property = fc.property(texts, (text) => {
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
