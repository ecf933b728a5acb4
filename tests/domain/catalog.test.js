import { EMERGENCIES, EMERGENCY_CALLS } from "@homestamp/domain/catalog/emergencies";
import { findIssue, ISSUES, needsLeadCaution } from "@homestamp/domain/catalog/issues";
import { searchGuides } from "@homestamp/domain/catalog/searchGuides";
import { getTradeForSpecialist, TRADE_CODES } from "@homestamp/domain/trades";

const SYSTEM_KINDS = ["roof", "hvac", "water_heater", "electrical", "plumbing", "appliance", null];
const HAZARD_ISSUES = ISSUES.filter((issue) => issue.urgency === "hazard");

function listViolations(isValid, issues = ISSUES) {
  return issues.filter((issue) => !isValid(issue)).map((issue) => issue.code);
}

function searchCodes(query) {
  return searchGuides(query).map((issue) => issue.code);
}

describe("ISSUES", () => {
  test.each(["code", "name"])("holds 116 issues that differ in %s", (field) => {
    expect(new Set(ISSUES.map((issue) => issue[field])).size).toBe(116);
  });

  test("holds 17 hazards", () => {
    expect(HAZARD_ISSUES).toHaveLength(17);
  });

  test.each([
    ["a name of at most 34 characters", (issue) => issue.name.length <= 34],
    ["a known urgency", (issue) => ["low", "medium", "high", "hazard"].includes(issue.urgency)],
    ["a known system kind", (issue) => SYSTEM_KINDS.includes(issue.systemKind)],
    [
      "an ascending price range",
      (issue) => issue.priceLowCents > 0 && issue.priceLowCents < issue.priceHighCents,
    ],
    [
      "a DIY cost only if it is safe to do",
      (issue) => issue.isDiySafe === Number.isInteger(issue.diyCostCents),
    ],
    ["a DIY cost below the pro price", (issue) => (issue.diyCostCents ?? 0) < issue.priceLowCents],
    ["a duration", (issue) => issue.durationMinutes > 0],
    [
      "tools unless it is a hazard",
      (issue) => issue.urgency === "hazard" || issue.tools.length > 0,
    ],
    ["a safety note", (issue) => issue.safetyNote.endsWith(".")],
    [
      "a known emergency call or none",
      (issue) => !issue.emergencyCall || issue.emergencyCall in EMERGENCY_CALLS,
    ],
    ["at least four steps", (issue) => issue.steps.length >= 4],
    [
      "a title and a detail in each step",
      (issue) => issue.steps.every((step) => step.title && step.detail),
    ],
  ])("gives every issue %s", (_description, isValid) => {
    expect(listViolations(isValid)).toEqual([]);
  });

  test("repeats no step between guides", () => {
    const steps = ISSUES.flatMap((issue) => issue.steps.map((step) => step.title + step.detail));

    expect(new Set(steps).size).toBe(steps.length);
  });

  test("marks no hazard as safe to do yourself", () => {
    expect(listViolations((issue) => !issue.isDiySafe, HAZARD_ISSUES)).toEqual([]);
  });

  test("has work for every trade", () => {
    expect(new Set(ISSUES.map((issue) => issue.trade))).toEqual(new Set(TRADE_CODES));
  });

  test("sends a gas leak to the gas company first and to a plumber for the repair", () => {
    expect(findIssue("gas_leak")).toMatchObject({
      emergencyCall: "gas_utility",
      trade: "plumbing",
    });
  });
});

describe("findIssue", () => {
  test.each(["unknown_code", "constructor"])("returns undefined for %s", (code) => {
    expect(findIssue(code)).toBeUndefined();
  });
});

describe("getTradeForSpecialist", () => {
  test("throws for a specialist that no trade covers", () => {
    expect(() => getTradeForSpecialist("astronaut")).toThrow('received "astronaut"');
  });
});

describe("needsLeadCaution", () => {
  test.each([
    ["paint_peeling", 1977, true],
    ["paint_peeling", 1978, false],
    ["paint_peeling", null, true],
    ["toilet_clogged", 1920, false],
  ])("for %s in a home built in %s is %s", (code, yearBuilt, expected) => {
    expect(needsLeadCaution(findIssue(code), yearBuilt)).toBe(expected);
  });
});

describe("searchGuides", () => {
  test("lists every guide for a blank query", () => {
    expect(searchGuides("  ")).toEqual(ISSUES);
  });

  test.each([
    ["running toilet", "toilet_flapper_worn"],
    ["How to fix a LEAKY sink", "sink_drain_leak"],
    ["dripping tap", "faucet_dripping"],
    ["dryer won’t start", "dryer_not_starting"],
    ["termi", "termite_infestation"],
    ["mouse", "rodent_infestation"],
  ])("ranks the guide for %j first", (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  test("reads A/C as AC", () => {
    expect(searchCodes("A/C")).toEqual(searchCodes("ac"));
  });

  test("narrows the results with each matching word", () => {
    expect(searchCodes("dishwasher drain")).toEqual(["dishwasher_not_draining"]);
  });

  test("finds nothing for a word that no guide has", () => {
    expect(searchCodes("zebra")).toEqual([]);
  });
});

describe("EMERGENCIES", () => {
  test.each(EMERGENCIES)("gives $code steps and a known call", ({ steps, emergencyCall }) => {
    expect(steps.length).toBeGreaterThanOrEqual(3);
    expect([...Object.keys(EMERGENCY_CALLS), null]).toContain(emergencyCall);
  });
});
