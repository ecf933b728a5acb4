import {
  filterEntries,
  groupByMonth,
  NO_SYSTEM,
} from "../../../src/screens/owner/timeline/timelineRows";

const SYSTEMS = [{ id: "roof", label: "Roof" }];

function buildEntry(id, values) {
  const defaults = {
    type: "repair",
    description: "",
    vendor: null,
    systemId: null,
    costCents: null,
  };
  return { id, ...defaults, ...values };
}

const ENTRIES = [
  buildEntry("guards", {
    date: "2027-01-02",
    description: "Gutter guards",
    systemId: "roof",
    costCents: 128450,
  }),
  buildEntry("paint", { date: "2027-01-01", type: "receipt", vendor: "Lowe's", costCents: 50 }),
  buildEntry("door", { date: "2026-01-31", description: "Café door" }),
];

test.each([
  [{ type: "receipt" }, ["paint"]],
  [{ systemId: "roof" }, ["guards"]],
  [{ systemId: NO_SYSTEM }, ["paint", "door"]],
  [{ year: 2026 }, ["door"]],
  [{ year: "2027", type: "repair" }, ["guards"]],
  [{ query: "  GUARDS roof " }, ["guards"]],
  [{ query: "cafe" }, ["door"]],
  [{ query: "lowe’s" }, ["paint"]],
  [{ query: "$1,284.50" }, ["guards"]],
  [{ query: "gutters" }, ["guards"]],
  [{ query: "roof repairs" }, ["guards"]],
  [{ query: "jan 2026" }, ["door"]],
  [{ query: "gutter door" }, []],
  [{ query: ".*" }, []],
])("filter %j selects %j", (filters, expectedIds) => {
  expect(filterEntries(ENTRIES, filters, SYSTEMS).map((entry) => entry.id)).toEqual(expectedIds);
});

test("groups entries under a heading with the month's total", () => {
  expect(groupByMonth(ENTRIES)).toMatchObject([
    { month: "2027-01", totalCents: 128500 },
    { key: "guards", isFirst: true, isLast: false },
    { key: "paint", isFirst: false, isLast: true },
    { month: "2026-01", totalCents: 0 },
    { key: "door", isFirst: true, isLast: true },
  ]);
});
