import { SAMPLE_RECORD } from "../../evaluation/agent/sampleRecord.js";
import { askInOrder, askQuestion, buildRecord } from "./agentFactories.js";

const DISHWASHER_RECORD = buildRecord([
  { description: "Replaced dishwasher pump", costCents: 20000 },
  { description: "Bosch dishwasher", type: "appliance", date: "2025-02-20", costCents: 89900 },
]);

test.each([
  ["Hi! Quick question, do you know when the roof was inspected?", "Apr 21, 2026"],
  ["my realtor asked who painted the deck", "Four Seasons Painting"],
  ["whats the name of our electrician", "Bright Spark Electric"],
  ["what did we shell out in twenty twenty five", "$4,058.00"],
  ["My son says we spent 9 grand in 2025. Is he right?", "$4,058.00"],
  ["Add up my Orkin invoices", "$950.00"],
  ["How much did I spend in the last quarter of 2025?", "$579.00"],
  ["How much did I spend in the first 3 months of 2026?", "$539.00"],
  ["What was my cheapest year?", "lowest first:\n• 2027"],
  ["How much do Clear Flow Gutters charge?", "$165.00 per entry"],
  ["When did we get the fridge?", "installed in 2019"],
  ["How long have I had the furnace?", "15 years old"],
  ["How much is a new water heater?", "typically costs"],
  ["What did I spend on roof maintenance and repairs?", "$1,475.00"],
  ["When was the furnace last worked on?", "Oct 8, 2026"],
  ["Who have I used the most?", ":\n• Comfort Heating & Air (4 entries)"],
  ["Has anyone looked at the roof?", "Apr 21, 2026"],
  ["Sorry to bother you but what did the termite treatment cost?", "$950.00"],
  ["What did I spend on everything but the roof?", "$5,334.49"],
  ["What did we lay out in 2025, all told?", "$4,058.00"],
  ["Was 2025 pricier than 2026?", "$1,625.00 more in 2025"],
  ["Any roof repairs on file?", "storm-damaged shingles"],
  ["What year is the roof from?", "installed in 2009"],
  ["How many tasks do I have?", "4 tasks"],
  ["How many outlets were added?", "Added two outlets"],
  ["What was wrong with the toilet?", "Worn toilet flapper"],
  ["What was wrong with the furnace?", "A related entry"],
  ["The disposal just hums, what do I do?", "Jammed garbage disposal"],
])("answers: %s", (question, expectedText) => {
  expect(askQuestion(question).text).toContain(expectedText);
});

test.each([
  "How much was my electric bill?",
  "How much was the water bill?",
  "How much did the home inspection cost?",
  "How much did I spend on house cleaning?",
  "How much did I pay the cleaner?",
  "How much did I pay for the furnace?",
  "How long have I lived here?",
  "When did I buy the house?",
  "How much do people usually spend on gutters?",
  "How much did I spend on the roof and repairs?",
])("gives no figure for: %s", (question) => {
  expect(askQuestion(question).text).not.toMatch(/\d/);
});

test.each([
  "remind me who painted the deck",
  "roughly what did the deck cost",
  "did the tune-up go up in price",
  "did the plumber come yesterday",
  "whens the last time the filter was changed",
  "we cleaned the gutters in May, right",
  "I think the roof was repaired in 2025",
])("drafts no entry for: %s", (question) => {
  expect(askQuestion(question).draft).toBeNull();
});

test.each([
  ["paid riverside 250 to fix the sink", { costCents: 25000, vendor: "Riverside Plumbing LLC" }],
  ["cleaned the gutters yesterday 120", { costCents: 12000, description: "Cleaned the gutters" }],
  ["fixed the fence for two hundred bucks", { costCents: 20000, description: "Fixed the fence" }],
  ["note: the bedroom color is Sea Salt", { type: "note" }],
])("drafts: %s", (text, expectedDraft) => {
  expect(askQuestion(text).draft).toMatchObject(expectedDraft);
});

test.each([
  ["Who replaced the faucet?", "How much have I paid them?", "$870.00"],
  ["Who cleaned the gutters?", "What else did they do?", "with Clear Flow Gutters"],
  ["What did I spend in 2026?", "How much have I paid them?", "Which company"],
  ["Who painted the deck?", "when", "Aug 19, 2026"],
  ["When were the gutters cleaned?", "and the time before that?", "May 9, 2026"],
  ["When was the roof last inspected?", "and the furnace?", "Oct 8, 2026"],
  ["What did I spend in 2026?", "Which was the most expensive?", "$640.00"],
  ["What did I spend in 2024?", "On what?", "Garage door spring"],
])("after %s, answers: %s", (firstQuestion, followUp, expectedText) => {
  expect(askInOrder([firstQuestion, followUp]).text).toContain(expectedText);
});

test("says that the move-in date is unknown", () => {
  expect(askQuestion("What have we spent since we moved in?").text).toMatch(
    /\$6,809\.49[^]*don't know when you moved in/,
  );
});

test("excludes repairs from the price of an appliance", () => {
  expect(askQuestion("What did the dishwasher cost?", DISHWASHER_RECORD).text).toContain("$899.00");
});

test("includes repairs in the total for an appliance", () => {
  const { text } = askQuestion("What has the dishwasher cost me so far?", DISHWASHER_RECORD);

  expect(text).toContain("$1,099.00");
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
