import {
  formatCents,
  formatDecimalDollars,
  formatWholeDollars,
  parseCents,
} from "@homestamp/domain/money";
import * as fc from "fast-check";
import { PROPERTY_OPTIONS } from "./support/recordFactories";

describe("parseCents", () => {
  test.each([
    ["84,50", 8450],
    ["$1,284.50", 128450],
    ["19.99", 1999],
    ["1,284", 128400],
    ["1.284,50", 128450],
    ["1 284,5", 128450],
    [" $ 45 ", 4500],
    ["45 USD", 4500],
    ["45.", 4500],
    [".5", 50],
    ["0", 0],
  ])("reads %p as %i", (text, expectedCents) => {
    expect(parseCents(text)).toBe(expectedCents);
  });

  test.each(["1.2.3", "", "$", ".", "-5", "1.284", "0,500", "12,34,56", "1e3", "9".repeat(20)])(
    "returns null for %p",
    (text) => {
      expect(parseCents(text)).toBeNull();
    },
  );

  test.each([formatCents, formatDecimalDollars])("inverts %p", (formatAmount) => {
    fc.assert(
      fc.property(fc.nat(), (cents) => {
        expect(parseCents(formatAmount(cents))).toBe(cents);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [formatCents, "$1,284.50"],
  [formatWholeDollars, "$1,285"],
  [formatDecimalDollars, "1284.50"],
])("%p formats 128450 cents as %s", (formatAmount, expectedText) => {
  expect(formatAmount(128450)).toBe(expectedText);
});
