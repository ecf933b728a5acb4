import { readFileSync } from "node:fs";
import fc from "fast-check";
import { gradeCase } from "../../evaluation/agent/gradeCase.js";
import { findIntent, INTENTS } from "../../services/agent/interpreter/intents/index.js";
import { askInOrder, askQuestion, buildRecord } from "./agentFactories.js";

const TUNED_CASES = JSON.parse(
  readFileSync(new URL("../../evaluation/agent/tunedQuestions.json", import.meta.url), "utf8"),
);

test.each(TUNED_CASES)("answers: $question", (testCase) => {
  expect(gradeCase(testCase)).toMatchObject({ outcome: "right" });
});

test.each([
  "How much did I spend since the baby was born?",
  "How much did I spend in early 2026?",
  "How much did I spend a few months ago?",
  "What did I spend on things that weren't plumbing?",
  "How much did I spend except in 2026?",
  "How much did I spend on the roof and the thingamajig?",
  "How much did I spend on 屋根?",
  "What percent of my spending was the roof?",
  "What was my second most expensive repair?",
  "What's the total of my last 3 repairs?",
  "How much did I pay Orkin and Home Depot?",
  "How much did I spend on paving?",
  "How much did the new roof cost?",
  "How much did I pay for the house?",
  "How much time did I spend on the gutters?",
  "How much will I spend next year?",
  "How much was that?",
  "How much did I spend on the roof in 2025 and the furnace in 2026?",
  "How much did I spend in the last month of 2026?",
  "How much did I spend in the summer of 2025 and 2026?",
  "How much did I spend this time last year?",
  "How much did I get back from Home Depot?",
])("gives no amount for: %s", (question) => {
  expect(askQuestion(question).text).not.toContain("$");
});

test.each(INTENTS)("no earlier intent captures: $example", (intent) => {
  expect(findIntent(intent.example)).toBe(intent);
});

test("gives no score for a past period", () => {
  expect(askQuestion("What was my score last month?").text).not.toMatch(/\d/);
});

test("names the subject and the period of a total", () => {
  expect(askQuestion("What did I spend on the furnace last year?").text).toBe(
    "You spent $438.00 on the furnace in 2026, across 3 entries.",
  );
});

test("reads 'everything but' as an exclusion", () => {
  expect(askQuestion("How much did I spend on everything but the roof?").text).toContain(
    "$5,334.49",
  );
});

test("answers 'did I spend more than' with the whole total", () => {
  expect(askQuestion("Did I spend more than $1000 on the roof?").text).toContain("$1,475.00");
});

test("answers each of two questions in one message", () => {
  expect(askQuestion("How old is the roof and when was it last inspected?").text).toMatch(
    /18 years old[^]*Apr 21, 2026/,
  );
});

test("forecasts a replacement that is more than ten years away", () => {
  const roof = {
    id: "roof",
    kind: "roof",
    label: "Roof",
    installYear: 2024,
    expectedLifeYears: 25,
  };

  const { text } = askQuestion("What needs replacing next?", buildRecord([], { systems: [roof] }));

  expect(text).toContain("expected to last until 2049");
  expect(text).not.toContain("no install year");
});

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

describe("a follow-up", () => {
  test("steps back with 'the year before'", () => {
    expect(
      askInOrder(["What did I spend on the furnace in 2026?", "and the year before?"]).text,
    ).toContain("$159.00");
  });

  test("carries 'it' to another tool", () => {
    expect(askInOrder(["When was the furnace last serviced?", "How old is it?"]).text).toContain(
      "15 years old",
    );
  });

  test("does not narrow a complete question", () => {
    expect(
      askInOrder(["What did I spend on the roof?", "How much did I spend in 2025?"]).text,
    ).toContain("$4,058.00");
  });

  test("does not skip over a question that was not understood", () => {
    const questions = [
      "What did I spend on the roof?",
      "What about since the baby was born?",
      "How much was that?",
    ];

    expect(askInOrder(questions).text).not.toContain("$");
  });
});

test("answers any sequence of its own words without throwing", () => {
  const words = TUNED_CASES.flatMap(({ question }) => question.split(" "));
  const messages = fc
    .array(
      fc.oneof(
        { weight: 9, arbitrary: fc.constantFrom(...words) },
        { weight: 1, arbitrary: fc.string({ unit: "grapheme" }) },
      ),
      { minLength: 1, maxLength: 10 },
    )
    .map((parts) => parts.join(" "));
  const property = fc.property(messages, messages, (first, second) => {
    expect(askInOrder([first, second]).text).not.toMatch(/undefined|NaN|\[object/);
  });

  fc.assert(property, { seed: 8, numRuns: 500 });
});
