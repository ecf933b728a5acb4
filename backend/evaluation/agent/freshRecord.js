// A second fictional home, used to measure accuracy. No entry is filed under a system.

import { createEntries, SAMPLE_RECORD } from "./sampleRecord.js";

const SYSTEMS = [
  { id: "roof", kind: "roof", label: "Roof", installYear: 2013, expectedLifeYears: 25 },
  {
    id: "hvac",
    kind: "hvac",
    label: "Heat pump",
    installYear: 2018,
    expectedLifeYears: 15,
    warrantyEndsOn: "2028-05-01",
  },
  {
    id: "water_heater",
    kind: "water_heater",
    label: "Water heater",
    installYear: 2017,
    expectedLifeYears: 10,
  },
  { id: "electrical", kind: "electrical", label: "Electrical", expectedLifeYears: 50 },
  { id: "plumbing", kind: "plumbing", label: "Plumbing", expectedLifeYears: 50 },
];

// Newest first: date, type, description, cents, vendor, system.
const ENTRIES = [
  ["2027-01-08", "repair", "Snow removal", 7500, "Northside Lawn & Snow", null],
  ["2026-12-02", "repair", "Oven heating element replaced", 19000, "FixIt Appliance", null],
  ["2026-10-17", "receipt", "Heat pump tune-up", 14900, "Blue Sky Mechanical", null],
  ["2026-09-09", "repair", "Driveway sealed", 48000, "Patel Paving", null],
  ["2026-08-21", "repair", "Sump pump replaced", 72000, "Garcia & Sons", null],
  ["2026-07-04", "receipt", "Exterior paint and rollers", 16342, "Sherwin-Williams", null],
  ["2026-06-12", "repair", "Lawn aeration and seeding", 26000, "Northside Lawn & Snow", null],
  ["2026-04-30", "inspection", "Radon test", 15000, "SafeAir Labs", null],
  ["2026-03-03", "repair", "Bathroom faucet leak fixed", 17500, "Garcia & Sons", null],
  ["2026-01-19", "appliance", "Whirlpool dryer", 64900, "Lowe's", null],
  ["2025-10-11", "repair", "Heat pump tune-up", 13900, "Blue Sky Mechanical", null],
  ["2025-08-26", "repair", "Replaced five upstairs windows", 410000, "ClearView Windows", null],
  ["2025-05-14", "repair", "Roof flashing repaired", 39000, "Apex Roofing", null],
  ["2025-02-07", "repair", "Breaker replaced", 13000, "Watts Up Electric", null],
  ["2024-11-23", "repair", "Attic insulation added", 185000, "EcoFoam", null],
  ["2024-06-01", "note", "Spare key is with the neighbor", null, null, null],
];

const TASKS = [
  { id: "sump", title: "Test the sump pump", dueOn: "2026-12-20" },
  { id: "filter", title: "Change the heat pump filter", dueOn: "2027-02-01" },
];

/** @type {import("../../services/agent/loadRecord.js").AgentRecord} */
export const FRESH_RECORD = {
  ...SAMPLE_RECORD,
  systems: SYSTEMS,
  tasks: TASKS,
  entries: createEntries(ENTRIES),
};
