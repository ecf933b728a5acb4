// A fictional home for evaluation and tests. Half of its entries have no system, as imported ones do.

const TODAY = "2027-01-10";

const SYSTEMS = [
  { id: "roof", kind: "roof", label: "Roof", installYear: 2009, expectedLifeYears: 25 },
  {
    id: "furnace",
    kind: "hvac",
    subtype: "gas_furnace",
    label: "Furnace",
    installYear: 2012,
    expectedLifeYears: 18,
  },
  {
    id: "water_heater",
    kind: "water_heater",
    label: "Water heater",
    installYear: 2016,
    expectedLifeYears: 11,
    warrantyEndsOn: "2022-06-01",
  },
  { id: "electrical", kind: "electrical", label: "Electrical", expectedLifeYears: 50 },
  { id: "plumbing", kind: "plumbing", label: "Plumbing", expectedLifeYears: 50 },
  {
    id: "dishwasher",
    kind: "appliance",
    subtype: "dishwasher",
    label: "Dishwasher",
    installYear: 2025,
    expectedLifeYears: 9,
    brand: "Bosch",
    model: "SHX78",
    serialNumber: "FD0412",
    warrantyEndsOn: "2027-02-20",
  },
  {
    id: "fridge",
    kind: "appliance",
    subtype: "refrigerator",
    label: "Kitchen fridge",
    installYear: 2019,
    expectedLifeYears: 13,
    brand: "LG",
  },
];

// Newest first: date, type, description, cents, vendor, system.
const ENTRIES = [
  ["2027-01-06", "receipt", "Smoke detector batteries", 1899, "Home Depot", null],
  ["2027-01-03", "repair", "Fixed running toilet", 2450, null, null],
  ["2026-12-12", "receipt", "Furnace filters", 4500, "Home Depot", "furnace"],
  ["2026-11-14", "repair", "Cleaned the gutters", 18000, "Clear Flow Gutters", null],
  ["2026-10-08", "inspection", "Annual tune-up", 17900, "Comfort Heating & Air", "furnace"],
  ["2026-09-02", "note", "Noticed a hairline crack in the driveway", null, null, null],
  ["2026-08-19", "repair", "Painted the deck", 64000, "Four Seasons Painting", null],
  ["2026-07-07", "repair", "AC refrigerant recharge", 31000, "Comfort Heating & Air", null],
  ["2026-06-15", "repair", "Replaced anode rod", 16500, "Riverside Plumbing LLC", "water_heater"],
  ["2026-05-09", "repair", "Gutter cleaning", 15000, "Clear Flow Gutters", null],
  ["2026-04-21", "inspection", "Roof inspection", 22500, "Summit Roofing", "roof"],
  ["2026-03-11", "repair", "Replaced kitchen faucet", 32500, "Riverside Plumbing LLC", null],
  ["2026-02-03", "repair", "Replaced furnace igniter", 21400, "Comfort Heating & Air", null],
  [
    "2025-11-20",
    "repair",
    "Added two outlets in the garage",
    42000,
    "Bright Spark Electric",
    "electrical",
  ],
  ["2025-10-10", "inspection", "Furnace tune-up", 15900, "Comfort Heating & Air", "furnace"],
  ["2025-08-05", "repair", "Termite treatment", 95000, "Orkin", null],
  ["2025-06-28", "repair", "Cleared main sewer line", 38000, "Riverside Plumbing LLC", "plumbing"],
  ["2025-04-14", "repair", "Replaced storm-damaged shingles", 125000, "Summit Roofing", "roof"],
  ["2025-02-20", "appliance", "New Bosch dishwasher", 89900, "Lowe's", "dishwasher"],
  ["2024-09-17", "repair", "Garage door spring replaced", 27500, null, null],
  ["2024-05-04", "repair", "Flushed the water heater", null, null, null],
];

const TASKS = [
  {
    id: "alarms",
    title: "Test smoke alarms",
    dueOn: "2027-01-02",
    intervalCount: 1,
    intervalUnit: "month",
    lastDoneOn: "2026-12-02",
  },
  {
    id: "filter",
    title: "Change the furnace filter",
    systemId: "furnace",
    dueOn: "2027-01-25",
    intervalCount: 3,
    intervalUnit: "month",
    lastDoneOn: "2026-10-25",
  },
  {
    id: "flush",
    title: "Flush the water heater",
    systemId: "water_heater",
    dueOn: "2027-03-15",
    intervalCount: 1,
    intervalUnit: "year",
  },
  {
    id: "gutters",
    title: "Clear the gutters",
    dueOn: "2027-05-01",
    intervalCount: 6,
    intervalUnit: "month",
  },
];

export function createEntries(rows) {
  return rows.map(([date, type, description, costCents, vendor, systemId], index) => ({
    id: `entry-${index}`,
    date,
    type,
    description,
    costCents,
    vendor,
    systemId,
  }));
}

/** @type {import("../../services/agent/loadRecord.js").AgentRecord} */
export const SAMPLE_RECORD = {
  today: TODAY,
  home: {
    address: "12 Sample Street, Portland, OR 97214",
    state: "OR",
    timeZone: "America/Los_Angeles",
    yearBuilt: 1962,
    sqft: 1840,
    beds: 3,
    baths: 2,
    heating: "forced_air",
  },
  systems: SYSTEMS,
  tasks: TASKS,
  entries: createEntries(ENTRIES),
  diagnoses: [
    {
      id: "diagnosis",
      issueCode: "toilet_flapper_worn",
      text: "The toilet keeps running",
      createdAt: new Date("2027-01-02T18:00:00Z"),
    },
  ],
};
