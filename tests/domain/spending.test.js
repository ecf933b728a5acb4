import { getSpendingBySystem, getSpendingByYear, sumSpending } from "@homestamp/domain/spending";
import * as fc from "fast-check";
import { createEntry, dateArbitrary, PROPERTY_OPTIONS, TODAY } from "./support/recordFactories";

test("getSpendingByYear fills the years without costs up to the current year", () => {
  const entries = [
    createEntry({ date: "2025-01-01", costCents: 1000 }),
    createEntry({ date: "2025-12-31", costCents: 250 }),
  ];

  expect(getSpendingByYear(entries, TODAY)).toEqual([
    { year: 2025, costCents: 1250, entryCount: 2 },
    { year: 2026, costCents: 0, entryCount: 0 },
    { year: 2027, costCents: 0, entryCount: 0 },
  ]);
});

test("getSpendingByYear ignores deleted entries and entries without a cost", () => {
  const entries = [createEntry(), createEntry({ costCents: 1, deletedAt: "2027-01-10T12:00:00Z" })];

  expect(getSpendingByYear(entries, TODAY)).toEqual([]);
});

test("getSpendingBySystem ranks one year's systems, including entries without a system", () => {
  const entries = [
    createEntry({ systemId: "roof", costCents: 100 }),
    createEntry({ systemId: null, costCents: 300 }),
    createEntry({ systemId: "roof", costCents: 900, date: "2026-12-31" }),
  ];

  expect(getSpendingBySystem(entries, 2027)).toEqual([
    { systemId: null, costCents: 300, entryCount: 1 },
    { systemId: "roof", costCents: 100, entryCount: 1 },
  ]);
});

test("the totals by year and by system are equal", () => {
  const entryArbitrary = fc.record({
    date: dateArbitrary,
    costCents: fc.option(fc.nat(10_000_000)),
    systemId: fc.constantFrom(null, "roof", "furnace"),
  });
  fc.assert(
    fc.property(fc.array(entryArbitrary), (entries) => {
      const totalByYear = sumSpending(getSpendingByYear(entries, TODAY));

      expect(sumSpending(getSpendingBySystem(entries, null))).toBe(totalByYear);
    }),
    PROPERTY_OPTIONS,
  );
});
