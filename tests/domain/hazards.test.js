import { ISSUES } from "@homestamp/domain/catalog/issues";
import { detectHazards } from "@homestamp/domain/hazards";
import { describeHazard } from "@homestamp/domain/hazards/advice";
import { QUALIFIERS } from "@homestamp/domain/hazards/qualifiers";
import { HAZARD_RULES } from "@homestamp/domain/hazards/rules";
import { SIGNS } from "@homestamp/domain/hazards/signs";
import { SUBJECTS } from "@homestamp/domain/hazards/subjects";
import * as fc from "fast-check";
import { PROPERTY_OPTIONS } from "./support/recordFactories";

const TEXTS_BY_ISSUE_CODE = {
  gas_leak: "The kitchen smells like rotten eggs",
  carbon_monoxide_exposure: "We all get headaches when the furnace runs",
  flue_venting_failure: "The flue came loose from the water heater",
  gas_burner_sooting: "The stove's flames are yellow",
  outlet_overheating: "The socket is hot and has turned brown",
  wiring_damaged: "Mice chewed through a cable",
  panel_arcing: "The fuse box is buzzing",
  neutral_connection_loose: "Lights flicker all over the house",
  electric_shock_fault: "I get a tingle from the faucet",
  water_in_electrical: "Water is dripping from the ceiling light",
  appliance_arcing: "Sparks inside the microwave",
  foundation_wall_bowing: "The basement wall is leaning in",
  foundation_settlement: "A crack in the wall keeps getting wider",
  framing_damaged: "A joist is cracked",
  ceiling_sagging: "The ceiling is drooping",
  deck_structure_failing: "The deck sways",
  chimney_leaning: "The chimney is pulling away from the house",
};

function detectIssueCodes(text) {
  return detectHazards(text).map((hazard) => hazard.issueCode);
}

describe("detectHazards", () => {
  const hazardCodes = ISSUES.filter(({ urgency }) => urgency === "hazard").map(({ code }) => code);

  test.each(hazardCodes)("finds %s in lay wording", (code) => {
    expect(detectIssueCodes(TEXTS_BY_ISSUE_CODE[code])).toContain(code);
  });

  test.each([
    ["The garage is on fire", "fire"],
    ["Flames in the wall", "fire"],
    ["A power line is down in the yard", "electrical"],
  ])("tells the owner to call 911 for %j, which has no guide", (text, kind) => {
    expect(detectHazards(text)[0]).toMatchObject({ kind, issueCode: null, emergencyCall: "911" });
  });

  test.each([
    "no gas smell",
    "Pilot is out. I don’t smell any gas",
    "It doesn't smell like gas",
    "The outlet is dead but not hot",
    "Dead outlet, no scorch marks, sparks or smell",
    "A stain on the ceiling without sagging",
  ])("ignores the denied sign in %j", (text) => {
    expect(detectHazards(text)).toEqual([]);
  });

  test.each([
    "no heat smell gas",
    "No hot water, and I smell gas",
    "The furnace won't light and it smells like gas",
    "Not sure, but I think I smell gas",
    "I've never smelled gas in here before today",
    "No smell, but the gas line is hissing",
    "I hit the gas pipe. No smell so far",
    "no smoke smells like gas",
    "Don't see smoke, smell gas or something",
  ])("does not let the negation in %j hide a gas leak", (text) => {
    expect(detectIssueCodes(text)).toContain("gas_leak");
  });

  test.each([
    "Only the hot water smells like rotten eggs",
    "The smoke alarm chirps every minute",
    "The CO detector chirps and says low battery",
    "Dusty burning smell the first time the heat came on",
    "A hairline crack in the wall",
    "The gutter is sagging",
    "The washer needs new shock absorbers",
    "My gas dryer won't start",
    "",
  ])("finds no hazard in %j", (text) => {
    expect(detectHazards(text)).toEqual([]);
  });

  test.each([
    "We just moved in and the basement is damp",
    "Any tips for painting a wall?",
    "The power is out in part of the house",
    "I saw a wire behind the desk",
    "We stained the deck last fall",
    "The blinds block the light",
    "Where should the carbon monoxide alarm go?",
  ])("does not read an everyday word in %j as a sign", (text) => {
    expect(detectHazards(text)).toEqual([]);
  });

  test.each([
    ["The grass next to the meter is dying", "gas_leak"],
    ["Dirt is shooting up by the curb", "gas_leak"],
    ["The cat is listless when the furnace runs", "carbon_monoxide_exposure"],
    ["We lit the charcoal grill inside", "carbon_monoxide_exposure"],
    ["The faucet stings my hand", "electric_shock_fault"],
  ])("finds the indirect sign in %j", (text, expectedCode) => {
    expect(detectIssueCodes(text)).toContain(expectedCode);
  });

  test.each([
    ["I smell propain", "gas_leak"],
    ["The receptical crackels", "outlet_overheating"],
    ["The chimnee is leaning", "chimney_leaning"],
  ])("reads through the misspelling in %j", (text, expectedCode) => {
    expect(detectIssueCodes(text)).toContain(expectedCode);
  });

  test.each([
    ["The door frame zaps me and it's not static", "electric_shock_fault"],
    ["Sulfur smell in the bathroom, and it's not the drain", "gas_leak"],
    ["The switch is warm and it's not a dimmer", "outlet_overheating"],
    ["CO alarm still beeps with a new battery", "carbon_monoxide_exposure"],
  ])("alerts when %j rules out the harmless explanation", (text, expectedCode) => {
    expect(detectIssueCodes(text)).toContain(expectedCode);
  });

  test("does not read 'without warning' as a negation", () => {
    expect(detectIssueCodes("Without warning sparks flew from the outlet")).toContain(
      "outlet_overheating",
    );
  });

  test.each([
    [147, ["neutral_connection_loose"]],
    [121, []],
  ])("for a reading of %d volts finds %j", (voltage, expectedCodes) => {
    expect(detectIssueCodes(`I measured ${voltage} volts`)).toEqual(expectedCodes);
  });

  test("reads a drawn-out sound as the word", () => {
    expect(detectIssueCodes("The shovel went in and it went pssssst")).toContain("gas_leak");
  });

  test("lists gas before a structural hazard", () => {
    const hazards = detectHazards("The ceiling is sagging and I smell gas");

    expect(hazards.map((hazard) => hazard.kind)).toEqual(["gas", "structure"]);
  });

  test("does not combine words that are far apart", () => {
    const text = `The ceiling needs paint. ${"We moved in last year. ".repeat(5)}The shelf sags.`;

    expect(detectHazards(text)).toEqual([]);
  });

  test("finds a reported gas smell whatever text surrounds it", () => {
    const property = fc.property(fc.string({ unit: "grapheme" }), fc.lorem(), (before, after) => {
      expect(detectIssueCodes(`${before}. I SMELL GAS. ${after}`)).toContain("gas_leak");
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("HAZARD_RULES", () => {
  test("uses exactly the concepts of the vocabulary", () => {
    const terms = Object.values(HAZARD_RULES)
      .flat()
      .flatMap((rule) => rule.all.concat(rule.unless ?? []));
    const definedConcepts = [SUBJECTS, SIGNS, QUALIFIERS]
      .flatMap(Object.keys)
      .filter((concept) => concept !== "harmless");

    expect(new Set(terms.flatMap((term) => term.split(" ")))).toEqual(new Set(definedConcepts));
  });

  test.each(Object.keys(HAZARD_RULES))("has advice for %s", (hazardCode) => {
    expect(describeHazard(hazardCode)).toMatchObject({
      kind: expect.any(String),
      title: expect.any(String),
      advice: expect.any(String),
    });
  });
});
