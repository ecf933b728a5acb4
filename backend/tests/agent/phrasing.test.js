import { askQuestion, buildRecord } from "./agentFactories.js";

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
  ["How many times did I pay more than $500?", "4 entries"],
  ["Who did the most expensive repair?", "storm-damaged shingles"],
  ["Who did the first furnace tune-up?", "Oct 10, 2025"],
  ["How much was the furnace tune-up?", "I found 2 entries"],
  ["What did I buy last year?", "I found 1 entry"],
  ["When did I last have a problem with the roof?", "Apr 14, 2025"],
  ["How old is the furnace filter?", "Dec 12, 2026"],
  ["What's the most I've spent in a month?", "first:\n• April 2025"],
  ["Is my spending going up?", "by year"],
  ["How much since the start of 2026?", "$2,476.49"],
  ["What's the difference between 2025 and 2026?", "$1,625.00"],
  ["Are we spending more than last year?", "$2,389.51 more in 2026"],
  ["Anything that cost more than a grand?", "storm-damaged shingles"],
  ["Do you have the receipt for the filters?", "Furnace filters"],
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
  "How much is the dishwasher warranty?",
  "What's the age and warranty of the dishwasher?",
  "How old are the roof and the deck?",
  "What was overdue last month?",
  "How long did the last water heater last?",
  "How many visits have there been?",
  "How much can I spend this year?",
  "How much am I going to spend on the furnace?",
  "How much is the furnace worth?",
  "Who am I?",
])("gives no figure for: %s", (question) => {
  expect(askQuestion(question).text).not.toMatch(/\d/);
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
