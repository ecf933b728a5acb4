import { calculateDraftScore, calculateHomeScore, summarizeEntries } from "@homestamp/domain/score";
import * as fc from "fast-check";
import {
  createEntry,
  createScoreInput,
  createSystem,
  listDatesEndingOn,
  PROPERTY_OPTIONS,
  TODAY,
} from "./support/recordFactories";

const FULL_HOME = { yearBuilt: 1964, sqft: 1840, beds: 3, baths: 2.5 };

function getParts(overrides) {
  return calculateHomeScore(createScoreInput(overrides)).parts;
}

describe("summarizeEntries", () => {
  test("counts an entry until its first anniversary", () => {
    const entries = [createEntry({ date: "2026-01-10" }), createEntry({ date: "2026-01-11" })];

    expect(summarizeEntries(entries, TODAY).recentEntryCount).toBe(1);
  });

  test("counts only recent repairs, inspections, appliance tags and pro jobs as service", () => {
    const types = ["repair", "inspection", "appliance", "pro_job", "receipt", "note"];
    const entries = types.map((type) => createEntry({ type, systemId: type }));
    const oldRepair = createEntry({ type: "repair", systemId: "old", date: "2025-06-01" });

    const { servicedSystemIds } = summarizeEntries([...entries, oldRepair], TODAY);

    expect(servicedSystemIds).toEqual(["repair", "inspection", "appliance", "pro_job"]);
  });

  test("takes wins from the capture date, not the entry's date", () => {
    const entries = [createEntry({ date: "2015-05-05", winDate: TODAY }), createEntry()];

    expect(summarizeEntries(entries, TODAY).winDates).toEqual([TODAY]);
  });

  test("counts a deleted entry nowhere", () => {
    const deletedAt = "2027-01-10T12:00:00Z";
    const entry = createEntry({ type: "repair", systemId: "system-1", winDate: TODAY, deletedAt });

    expect(summarizeEntries([entry], TODAY)).toEqual(createScoreInput().entrySummary);
  });
});

describe("calculateHomeScore", () => {
  test("is 0 for a home with nothing recorded", () => {
    expect(calculateHomeScore(createScoreInput()).score).toBe(0);
  });

  test("is at least 15 with a public record", () => {
    const input = createScoreInput({ entrySummary: { hasPublicRecord: true } });

    expect(calculateHomeScore(input).score).toBe(15);
  });

  test("is 100 when every part is past its target", () => {
    const input = createScoreInput({
      home: FULL_HOME,
      systems: [createSystem({ kind: "roof" }), createSystem({ kind: "hvac" })],
      entrySummary: { recentEntryCount: 40, winDates: listDatesEndingOn(TODAY, 45) },
    });

    expect(calculateHomeScore(input).score).toBe(100);
  });

  test("gives a sixth of 20 points for each profile fact, including 0 bedrooms", () => {
    const home = { yearBuilt: 1964, sqft: null, beds: 0 };

    expect(getParts({ home, systems: [createSystem({ kind: "roof" })] }).profile.points).toBe(10);
  });

  test("gives a twelfth of 30 points for each recent entry", () => {
    expect(getParts({ entrySummary: { recentEntryCount: 6 } }).entries.points).toBe(15);
  });

  test("gives a thirtieth of 20 points for each streak day", () => {
    const winDates = listDatesEndingOn(TODAY, 15);

    expect(getParts({ entrySummary: { winDates } }).streak.points).toBe(10);
  });

  test.each([
    ["good", 2025, false, 30],
    ["watch", 2019, false, 30],
    ["replace_soon", 2010, false, 0],
    ["replace_soon", 2010, true, 30],
    ["undated", null, false, 0],
    ["undated", null, true, 30],
  ])("a %s system (%p, serviced: %p) earns %i points", (_, installYear, isServiced, expected) => {
    const parts = getParts({
      systems: [createSystem({ installYear })],
      entrySummary: { servicedSystemIds: isServiced ? ["system-1"] : [] },
    });

    expect(parts.systems.points).toBe(expected);
  });

  test("ignores archived systems", () => {
    const archivedRoof = createSystem({ kind: "roof", installYear: 1980, isArchived: true });

    const parts = getParts({ systems: [createSystem(), archivedRoof] });

    expect([parts.profile.points, parts.systems.points]).toEqual([0, 30]);
  });

  test("equals the formula in integer arithmetic, rounded half up", () => {
    const countsArbitrary = fc.tuple(fc.nat(4), fc.nat(12), fc.nat(30));
    fc.assert(
      fc.property(countsArbitrary, ([factCount, recentEntryCount, streakDays]) => {
        const input = createScoreInput({
          home: Object.fromEntries(Object.entries(FULL_HOME).slice(0, factCount)),
          entrySummary: { recentEntryCount, winDates: listDatesEndingOn(TODAY, streakDays) },
        });
        const sixthsOfPoint = 20 * factCount + 15 * recentEntryCount + 4 * streakDays;

        expect(calculateHomeScore(input).score).toBe(Math.floor((sixthsOfPoint + 3) / 6));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("calculateDraftScore", () => {
  const draft = { ...FULL_HOME, heating: "forced_air", roofYear: 2011, hvacYear: null };

  test("counts the public record as an entry", () => {
    expect(calculateDraftScore({ ...draft, hasPublicRecord: true }, TODAY).score).toBe(25);
  });

  test("counts only the facts of a manually entered home", () => {
    expect(calculateDraftScore({ ...draft, hasPublicRecord: false }, TODAY).score).toBe(23);
  });
});
