import { addDays } from "@homestamp/domain/dates";
import * as fc from "fast-check";

export const TODAY = "2027-01-10";
export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

export const dateArbitrary = fc
  .integer({ min: 0, max: 73_000 })
  .map((dayCount) => addDays("1900-01-01", dayCount));

export function createSystem(overrides) {
  return {
    id: "system-1",
    kind: "water_heater",
    subtype: "gas_tank",
    installYear: 2025,
    expectedLifeYears: 10,
    warrantyEndsOn: null,
    isArchived: false,
    ...overrides,
  };
}

export function createEntry(overrides) {
  return { type: "receipt", date: TODAY, costCents: null, systemId: null, ...overrides };
}

export function createTask(overrides) {
  return {
    id: "task-1",
    systemId: null,
    templateCode: null,
    intervalCount: 1,
    intervalUnit: "month",
    dueOn: TODAY,
    isArchived: false,
    ...overrides,
  };
}

/** The argument of `calculateHomeScore` for a home with nothing recorded. */
export function createScoreInput({ entrySummary, ...overrides } = {}) {
  return {
    home: {},
    systems: [],
    today: TODAY,
    entrySummary: {
      recentEntryCount: 0,
      servicedSystemIds: [],
      winDates: [],
      hasPublicRecord: false,
      ...entrySummary,
    },
    ...overrides,
  };
}

export function listDatesEndingOn(lastDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, -index));
}
