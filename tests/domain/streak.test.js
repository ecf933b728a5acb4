import { addDays, getLocalDate } from "@homestamp/domain/dates";
import { calculateStreak, qualifiesForStreak } from "@homestamp/domain/streak";
import * as fc from "fast-check";
import {
  createEntry,
  dateArbitrary,
  listDatesEndingOn,
  PROPERTY_OPTIONS,
  TODAY,
} from "./support/recordFactories";

describe("qualifiesForStreak", () => {
  test.each([{ photoIds: ["photo-1"] }, { costCents: 1 }, { type: "appliance" }])(
    "accepts an entry with %j",
    (fields) => {
      expect(qualifiesForStreak(createEntry(fields))).toBe(true);
    },
  );

  test.each([
    { photoIds: [] },
    { costCents: 0 },
    { type: "pro_job", costCents: 18900 },
    { type: "public_record", costCents: 100 },
  ])("rejects an entry with %j", (fields) => {
    expect(qualifiesForStreak(createEntry(fields))).toBe(false);
  });
});

describe("calculateStreak", () => {
  test("is 0 without a win", () => {
    expect(calculateStreak([], TODAY)).toEqual({ streakDays: 0, lastWinDate: null });
  });

  test("holds while the last win is yesterday", () => {
    expect(calculateStreak(listDatesEndingOn("2027-01-09", 3), TODAY).streakDays).toBe(3);
  });

  test("resets after a missed day and keeps the last win date", () => {
    const streak = calculateStreak(listDatesEndingOn("2027-01-08", 3), TODAY);

    expect(streak).toEqual({ streakDays: 0, lastWinDate: "2027-01-08" });
  });

  test("counts only the days after the last gap", () => {
    expect(calculateStreak(["2027-01-06", "2027-01-07", TODAY], TODAY).streakDays).toBe(1);
  });

  test("counts two local days across the end of daylight saving time", () => {
    const winDates = ["2026-10-31T00:10:00-04:00", "2026-11-01T23:50:00-05:00"].map((instant) =>
      getLocalDate(new Date(instant), "America/New_York"),
    );

    expect(calculateStreak(winDates, "2026-11-01").streakDays).toBe(2);
  });

  test("counts offline wins from Tuesday and Wednesday when read on Thursday", () => {
    const winDates = [...listDatesEndingOn("2027-01-04", 3), "2027-01-05", "2027-01-06"];

    expect(calculateStreak(winDates, "2027-01-07").streakDays).toBe(5);
  });

  test("counts a win from a phone that is one day ahead", () => {
    expect(calculateStreak([TODAY, "2027-01-11"], TODAY).streakDays).toBe(2);
  });

  test("ignores a win more than one day ahead", () => {
    const streak = calculateStreak(["2027-01-09", TODAY, "2027-01-12"], TODAY);

    expect(streak).toEqual({ streakDays: 2, lastWinDate: TODAY });
  });

  test("does not depend on order or duplicates", () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: 1, max: 60 }), (today, dayCount) => {
        const dates = listDatesEndingOn(today, dayCount);
        const winDates = [...dates, addDays(today, -dayCount - 1), ...dates];

        expect(calculateStreak(winDates, today).streakDays).toBe(dayCount);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
