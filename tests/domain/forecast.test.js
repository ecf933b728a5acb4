import { createTenYearPlan, getForecasts, getSystemForecast } from "@homestamp/domain/forecast";
import * as fc from "fast-check";
import { createSystem, PROPERTY_OPTIONS, TODAY } from "./support/recordFactories";

function getReplacementYears(system) {
  const { years } = createTenYearPlan([system], TODAY);
  return years.filter(({ costCents }) => costCents > 0).map(({ year }) => year);
}

test("a forecast is the install year plus the expected life, with the subtype's cost", () => {
  expect(getSystemForecast(createSystem({ installYear: 2017 }), TODAY)).toMatchObject({
    year: 2027,
    isOverdue: false,
    costLowCents: 120000,
    costHighCents: 250000,
  });
});

test("a forecast for an earlier year is overdue", () => {
  expect(getSystemForecast(createSystem({ installYear: 2016 }), TODAY).isOverdue).toBe(true);
});

test("getForecasts sorts by year and omits undated, archived and distant systems", () => {
  const systems = [
    createSystem({ installYear: 2024 }),
    createSystem({ installYear: null }),
    createSystem({ installYear: 2019, isArchived: true }),
    createSystem({ installYear: 2027 }),
    createSystem({ installYear: 2020 }),
  ];

  expect(getForecasts(systems, TODAY).map(({ year }) => year)).toEqual([2030, 2034]);
});

describe("createTenYearPlan", () => {
  test("plans an overdue system for the current year", () => {
    expect(getReplacementYears(createSystem({ installYear: 2000 }))).toEqual([2027]);
  });

  test("plans a short-lived system again after each life", () => {
    const system = createSystem({ installYear: 2020, expectedLifeYears: 8 });

    expect(getReplacementYears(system)).toEqual([2028, 2036]);
  });

  test("omits a replacement in the eleventh year", () => {
    expect(getReplacementYears(createSystem({ installYear: 2027 }))).toEqual([]);
  });

  test("spreads the midpoint cost over 120 months and rounds up to $5", () => {
    const plan = createTenYearPlan([createSystem()], TODAY);

    expect(plan).toMatchObject({ totalCents: 185000, monthlySetAsideCents: 2000 });
  });

  test("sets aside enough to cover the total", () => {
    const systemArbitrary = fc
      .record({
        installYear: fc.integer({ min: 1950, max: 2027 }),
        expectedLifeYears: fc.integer({ min: 1, max: 100 }),
      })
      .map(createSystem);
    fc.assert(
      fc.property(fc.array(systemArbitrary), (systems) => {
        const { totalCents, monthlySetAsideCents } = createTenYearPlan(systems, TODAY);

        expect(monthlySetAsideCents * 120).toBeGreaterThanOrEqual(totalCents);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
