import {
  addDays,
  addMonths,
  getDaysBetween,
  getLocalDate,
  isCalendarDate,
} from "@homestamp/domain/dates";
import * as fc from "fast-check";
import { dateArbitrary, PROPERTY_OPTIONS } from "./support/recordFactories";

describe("isCalendarDate", () => {
  test.each(["2019-03-01", "2024-02-29", "1900-01-01"])("accepts %s", (text) => {
    expect(isCalendarDate(text)).toBe(true);
  });

  test.each(["2027-02-30", "2023-02-29", "2020-13-40", "2020-1-5", "2020-01-05T00:00", "", null])(
    "rejects %p",
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});

describe("addMonths", () => {
  test.each([
    ["2026-08-31", 6, "2027-02-28"],
    ["2027-08-31", 6, "2028-02-29"],
    ["2028-02-29", -12, "2027-02-28"],
    ["2026-01-15", -1, "2025-12-15"],
    ["2026-01-31", 2, "2026-03-31"],
  ])("%s plus %i months is %s", (date, monthCount, expectedDate) => {
    expect(addMonths(date, monthCount)).toBe(expectedDate);
  });
});

test("getDaysBetween inverts addDays", () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
      expect(getDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    PROPERTY_OPTIONS,
  );
});

describe("getLocalDate", () => {
  test.each([
    ["America/Los_Angeles", "2019-02-28"],
    ["Europe/Berlin", "2019-03-01"],
    ["Pacific/Auckland", "2019-03-01"],
  ])("reads one instant in %s as %s", (timeZone, expectedDate) => {
    expect(getLocalDate(new Date("2019-03-01T02:00:00Z"), timeZone)).toBe(expectedDate);
  });

  test.each([0, 23])("uses the device's time zone by default, at hour %i", (hour) => {
    expect(getLocalDate(new Date(2019, 2, 1, hour, 30))).toBe("2019-03-01");
  });
});
