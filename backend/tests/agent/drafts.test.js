import { askInOrder, askQuestion } from "./agentFactories.js";

const GUTTERS_REPORT = "I cleaned the gutters yesterday, $120";

test("drafts the description, date, cost and system of a report", () => {
  expect(askQuestion(GUTTERS_REPORT).draft).toMatchObject({
    type: "repair",
    description: "Cleaned the gutters",
    date: "2027-01-09",
    costCents: 12000,
    systemId: "roof",
  });
});

test.each([
  ["Fixed the sink for $1,284.50", 128450],
  ["Fixed the sink, 84,50", 8450],
  ["Fixed the sink for 45 bucks", 4500],
  ["Fixed the sink, $1.2k", 120000],
  ["Paid 2000 to fix the sink", 200000],
  ["Replaced 3 outlets", null],
  ["Bought 2 filters, $15 each", null],
  ["Fixed the sink, $40 parts and $100 labor", null],
])("reads the cost of: %s", (text, costCents) => {
  expect(askQuestion(text).draft.costCents).toBe(costCents);
});

test.each([
  ["Fixed the sink 3 days ago", "2027-01-07"],
  ["Fixed the sink last Friday", "2027-01-08"],
  ["Fixed the sink on 12/28", "2026-12-28"],
  ["Replaced the garage door spring", "2027-01-10"],
  ["Replaced a 3/4 inch valve", "2027-01-10"],
])("reads the date of: %s", (text, date) => {
  expect(askQuestion(text).draft.date).toBe(date);
});

test("says which day it used when only a month was given", () => {
  expect(askQuestion("Painted the fence last month").text).toContain("I used Dec 1, 2026");
});

test("takes a new vendor's name from the sentence", () => {
  expect(askQuestion("Paid Ace Plumbing $200 to fix the sewer line").draft.vendor).toBe(
    "Ace Plumbing",
  );
});

test("applies a correction to the previous draft", () => {
  expect(askInOrder([GUTTERS_REPORT, "actually it was $150"]).draft).toMatchObject({
    description: "Cleaned the gutters",
    date: "2027-01-09",
    costCents: 15000,
  });
});

test.each([
  "I need the gutters cleaned",
  "I haven't cleaned the gutters",
  "Got a quote of $9,000 for the roof",
  "Have I cleaned the gutters",
  "Cleaned the gutters tomorrow",
  "Cleaned the gutters on Feb 30",
  "Cleaned the gutters for $1.2.3",
  "Cleaned the gutters for $99,000,000",
])("drafts nothing for: %s", (text) => {
  expect(askQuestion(text).draft).toBeNull();
});
