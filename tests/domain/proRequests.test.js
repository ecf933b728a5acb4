import { findIssue } from "@homestamp/domain/catalog/issues";
import { normalizePhoneNumber } from "@homestamp/domain/phoneNumber";
import { compareToFairRange, createSnapshot } from "@homestamp/domain/proRequests";
import { findIssueSystem, listRelatedEntryIds } from "@homestamp/domain/requestDefaults";

describe("compareToFairRange", () => {
  test.each([
    [14_999, "below"],
    [15_000, "fair"],
    [32_000, "fair"],
    [32_001, "above"],
  ])("rates %d cents as %s for $150 to $320", (amountCents, expected) => {
    const range = { priceLowCents: 15_000, priceHighCents: 32_000 };

    expect(compareToFairRange(amountCents, range)).toBe(expected);
  });

  test("gives no rating without a range", () => {
    expect(compareToFairRange(100, { priceLowCents: null, priceHighCents: null })).toBeNull();
  });
});

describe("createSnapshot", () => {
  const home = { address: "418 Alder St, Apt 2, Portland, OR 97214", zip: "97214", state: "OR" };
  const job = { home, description: "", photoIds: [], entries: [] };

  test("names the city and ZIP, and no street", () => {
    expect(createSnapshot(job, {}).locality).toBe("Portland 97214");
  });

  test("raises the urgency of a described hazard", () => {
    expect(createSnapshot({ ...job, description: "I smell gas" }, {}).urgency).toBe("hazard");
  });

  test("leaves out a system's serial number", () => {
    const system = { label: "Furnace", installYear: 2012, brand: "Carrier", serialNumber: "4012A" };

    expect(JSON.stringify(createSnapshot({ ...job, system }, {}))).not.toContain("4012A");
  });
});

describe("findIssueSystem", () => {
  const furnace = { kind: "hvac", subtype: "gas_furnace" };
  const airConditioner = { kind: "hvac", subtype: "central_air" };
  const dishwasher = { kind: "appliance", subtype: "dishwasher" };
  const sumpPump = { kind: "plumbing", subtype: "sump_pump" };
  const plumbing = { kind: "plumbing", subtype: null };

  test.each([
    ["sink_drain_leak", plumbing],
    ["ac_capacitor_failed", airConditioner],
    ["dishwasher_leak", dishwasher],
    ["thermostat_faulty", undefined],
    ["washer_vibration", undefined],
    ["drywall_hole", undefined],
  ])("links %s to %j", (issueCode, expectedSystem) => {
    const systems = [furnace, airConditioner, dishwasher, plumbing, sumpPump];

    expect(findIssueSystem(findIssue(issueCode), systems)).toBe(expectedSystem);
  });

  test("does not link a cooling fault to a home's only furnace", () => {
    expect(findIssueSystem(findIssue("ac_capacitor_failed"), [furnace])).toBeUndefined();
  });
});

describe("listRelatedEntryIds", () => {
  test("takes the five newest repairs of the system", () => {
    const entries = [1, 2, 3, 4, 5, 6].map((id) => ({ id, type: "repair", systemId: "roof" }));

    expect(listRelatedEntryIds(entries, "roof")).toEqual([1, 2, 3, 4, 5]);
  });

  test("leaves out private notes", () => {
    expect(listRelatedEntryIds([{ id: 1, type: "note", systemId: "roof" }], "roof")).toEqual([]);
  });

  test("takes nothing for a job with no system", () => {
    expect(listRelatedEntryIds([{ id: 1, type: "repair", systemId: null }], null)).toEqual([]);
  });
});

describe("normalizePhoneNumber", () => {
  test.each([
    "5035550142",
    "+1 (503) 555-0142",
    "503.555.0142",
    "\u202a503\u2011555\u20110142\u202c",
  ])("reads %j", (text) => {
    expect(normalizePhoneNumber(text)).toBe("(503) 555-0142");
  });

  test.each(["", "555-0142", "+44 20 7946 0958", "503 555 0142 x12"])("refuses %j", (text) => {
    expect(normalizePhoneNumber(text)).toBeNull();
  });
});
