import { SAMPLE_RECORD } from "../../evaluation/agent/sampleRecord.js";
import { askQuestion, buildRecord } from "./agentFactories.js";

describe("a subject", () => {
  const askTotal = (subject, entries) =>
    askQuestion(`How much did I spend on ${subject}?`, buildRecord(entries)).text;

  test("matches the vendor of an entry that names nothing", () => {
    const entries = [{ description: "Service call", vendor: "Ace Plumbing", costCents: 9000 }];

    expect(askTotal("plumbing", entries)).toContain("$90.00");
  });

  test("does not count a plumber's water heater job as plumbing", () => {
    const entries = [{ description: "New water heater", vendor: "Ace Plumbing", costCents: 9000 }];

    expect(askTotal("plumbing", entries)).toMatch(/^I found no entries/);
  });

  test("does not read 'dishwasher' or 'pressure washer' as the washer", () => {
    const entries = ["Dishwasher pump", "Rented a pressure washer"].map((description) => ({
      description,
      costCents: 9000,
    }));

    expect(askTotal("the washer", entries)).toMatch(/^I found no entries/);
  });

  test("leaves a cooling job out of the furnace when both share one system", () => {
    const systems = [{ id: "hvac", kind: "hvac", subtype: null, label: "Heating and cooling" }];
    const entries = [
      { description: "Annual service", systemId: "hvac", costCents: 10000 },
      { description: "AC recharge", systemId: "hvac", costCents: 5000 },
    ];

    const { text } = askQuestion(
      "How much did I spend on the furnace?",
      buildRecord(entries, { systems }),
    );

    expect(text).toContain("$100.00");
  });

  test("reads a vendor's name before any date in it", () => {
    const record = buildRecord([
      { description: "Mulch", vendor: "Spring 2000 Gardens", costCents: 4000 },
    ]);

    expect(askQuestion("What did I pay Spring 2000 Gardens?", record).text).toContain("$40.00");
  });

  test("does not take a replaced part for a replaced furnace", () => {
    expect(askQuestion("When was the furnace replaced?").text).toContain("installed in 2012");
  });
});

test("counts a contractor's plumbing job, but no store purchase, as a plumber's", () => {
  const record = buildRecord([
    { description: "Fixed burst pipe", vendor: "Joe Smith", costCents: 30000 },
    { description: "Replaced faucet", vendor: "Home Depot", costCents: 9000 },
  ]);

  expect(askQuestion("How much have I paid plumbers?", record).text).toContain("$300.00");
});

test("omits a blank system when the owner added one of its kind", () => {
  const blankRoof = { id: "blank", kind: "roof", label: "Roof", expectedLifeYears: 25 };
  const record = { ...SAMPLE_RECORD, systems: [blankRoof, ...SAMPLE_RECORD.systems] };

  expect(askQuestion("How old is the roof?", record).text).toMatch(/^Roof: 18 years old/);
});

test("counts a contractor's receipt for a tune-up as a service", () => {
  const record = buildRecord([{ type: "receipt", description: "AC tune-up", vendor: "Joe Smith" }]);

  expect(askQuestion("When was the AC last serviced?", record).text).toContain("Jun 1, 2026");
});

test.each(["Oven heating element replaced", "Fridge not cooling", "Heat tape on the pipes"])(
  "does not count as HVAC: %s",
  (description) => {
    const record = buildRecord([{ description, costCents: 19000 }]);

    expect(askQuestion("What did I spend on HVAC?", record).text).not.toContain("$");
  },
);

describe("a word that no entry has", () => {
  const record = buildRecord([
    { description: "Attic insulation", costCents: 1000 },
    { description: "Basement waterproofing", costCents: 2000 },
    { description: "Radon test", costCents: 3000 },
    { description: "Sliding door and planting bed", costCents: 4000 },
  ]);

  test.each([
    ["insulaton", "$10.00"],
    ["insulating", "$10.00"],
    ["water proofing", "$20.00"],
    ["the radon tset", "$30.00"],
  ])("takes the record's spelling: %s", (subject, expectedText) => {
    expect(askQuestion(`What did I spend on ${subject}?`, record).text).toContain(expectedText);
  });

  test.each(["siding", "painting", "pointing"])(
    "is not a typo of a similar word: %s",
    (subject) => {
      expect(askQuestion(`What did I spend on ${subject}?`, record).text).not.toContain("$");
    },
  );
});
