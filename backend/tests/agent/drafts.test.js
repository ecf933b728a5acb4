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
  "The inspector wants proof the flashing got fixed",
  "Have I cleaned the gutters",
  "Cleaned the gutters tomorrow",
  "Cleaned the gutters on Feb 30",
  "Cleaned the gutters for $1.2.3",
  "Cleaned the gutters for $99,000,000",
])("drafts nothing for: %s", (text) => {
  expect(askQuestion(text).draft).toBeNull();
});

test.each([
  "remind me who painted the deck",
  "roughly what did the deck cost",
  "did the tune-up go up in price",
  "did the plumber come yesterday",
  "whens the last time the filter was changed",
  "we cleaned the gutters in May, right",
  "I think the roof was repaired in 2025",
  "cheapest thing we did in 2026",
  "breakdown for 2026",
  "roof repair cost 2025",
  "faucet replaced when",
  "whn was the deck painted",
  "did the warranty cover the igniter",
  "the deck was 640 dollars wasn't it",
  "I can't remember if we ever treated for termites",
])("drafts nothing for a question: %s", (question) => {
  expect(askQuestion(question).draft).toBeNull();
});

test.each([
  ["paid riverside 250 to fix the sink", { costCents: 25000, vendor: "Riverside Plumbing LLC" }],
  ["cleaned the gutters yesterday 120", { costCents: 12000, description: "Cleaned the gutters" }],
  ["fixed the fence for two hundred bucks", { costCents: 20000, description: "Fixed the fence" }],
  ["Riverside fixed the sink today, $75", { vendor: "Riverside Plumbing LLC" }],
  ["Fixed the sink, $120. Can you add that?", { description: "Fixed the sink" }],
  ["Replaced the flapper, which cost $9", { costCents: 900, description: "Replaced the flapper" }],
  ["Note: see if the valve leaks", { description: "See if the valve leaks" }],
  ["Fixed the sink. We paid $40.", { description: "Fixed the sink" }],
  ["note: the bedroom color is Sea Salt", { type: "note" }],
])("drafts: %s", (text, expectedDraft) => {
  expect(askQuestion(text).draft).toMatchObject(expectedDraft);
});
