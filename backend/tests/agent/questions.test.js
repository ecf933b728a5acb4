import { readFileSync } from "node:fs";
import fc from "fast-check";
import { FRESH_RECORD } from "../../evaluation/agent/freshRecord.js";
import { gradeCase } from "../../evaluation/agent/gradeCase.js";
import { SAMPLE_RECORD } from "../../evaluation/agent/sampleRecord.js";
import { findIntent, INTENTS } from "../../services/agent/interpreter/intents/index.js";
import { askInOrder, askQuestion, buildRecord } from "./agentFactories.js";

const TUNED_CASES = JSON.parse(
  readFileSync(new URL("../../evaluation/agent/tunedQuestions.json", import.meta.url), "utf8"),
);

test.each(TUNED_CASES)("answers: $question", (testCase) => {
  const record = testCase.home === "fresh" ? FRESH_RECORD : SAMPLE_RECORD;

  expect(gradeCase(testCase, record)).toMatchObject({ outcome: "right" });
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
  "What did I spend a day?",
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

test("answers 'did I spend more than' with the whole total", () => {
  expect(askQuestion("Did I spend more than $1000 on the roof?").text).toContain("$1,475.00");
});

test("adds no apology for a question that only repeats another", () => {
  expect(askQuestion("I can't remember if we cleaned the gutters. Did we?").text).not.toContain(
    "didn't understand",
  );
});

test("does not read the heat pump as the AC when the home has an air conditioner", () => {
  const airConditioner = { id: "ac", kind: "hvac", label: "Central air", expectedLifeYears: 15 };
  const record = { ...FRESH_RECORD, systems: [...FRESH_RECORD.systems, airConditioner] };

  expect(askQuestion("How much have we spent on the AC?", record).text).not.toContain("$");
});

test("counts a painter's receipt as painting", () => {
  const record = buildRecord([
    { type: "receipt", description: "Deck paint", vendor: "Ace Painting" },
  ]);

  expect(askQuestion("When was the deck painted?", record).text).toContain("Jun 1, 2026");
});

test("grades a reply that asks back as a decline", () => {
  const testCase = { question: "Fixed the fence on Monday and Friday", expected: ["fence"] };

  expect(gradeCase(testCase).outcome).toBe("declined");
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

test("declines a subject with a word that has no Latin stem", () => {
  expect(askInOrder(["What's", "Ⰰ Āͻ𝐀 2025? What's"]).text).toMatch(/^I (found no|couldn't)/);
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
