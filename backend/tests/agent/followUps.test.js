import { askInOrder } from "./agentFactories.js";

test.each([
  ["What did I spend on the roof in 2025?", "and how much on the furnace?", "$159.00"],
  ["What did I spend in 2025?", "and in June?", "$380.00 in June 2025"],
  ["What did I spend on the roof in 2025?", "what about everything else", "$2,808.00"],
  ["What did I spend in 2026?", "no I meant 2025", "$4,058.00"],
  ["How old is the furnace?", "water heater?", "11 years old"],
  ["Did I spend more in 2025 or 2026?", "and on the roof?", "$1,025.00 more"],
  ["Did I spend more on the roof or the furnace?", "and in 2026?", "$213.00 more"],
  ["What did I spend on roof repairs?", "and the furnace?", "$214.00"],
  ["What did I spend on roof repairs?", "and inspections?", "$225.00"],
  ["What's overdue?", "and in March?", "Flush the water heater"],
])("replaces one filter: %s %s", (question, followUp, expectedText) => {
  expect(askInOrder([question, followUp]).text).toContain(expectedText);
});

test.each([
  ["What did I spend on the roof?", "just the repairs", "$1,250.00"],
  ["What did I spend on the furnace?", "what about just Home Depot", "$45.00"],
  ["What did I spend in 2026?", "how much of that was plumbing", "$325.00"],
  ["What did I spend in 2025?", "without the roof?", "$2,808.00"],
])("adds a filter: %s %s", (question, followUp, expectedText) => {
  expect(askInOrder([question, followUp]).text).toContain(expectedText);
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
  ["Who fixed the roof?", "how much was it", "$1,250.00"],
  ["When was the roof inspected?", "how many times", "1 entry"],
  ["When was the roof inspected?", "how much does it cost to replace", "typically costs"],
  ["What did I spend on plumbing?", "when was the last one", "Fixed running toilet"],
  ["What was my biggest expense?", "what else did they do", "Roof inspection"],
  ["What's overdue?", "when did I last do it", "Dec 2, 2026"],
  ["How old is the dishwasher?", "what did it cost", "$899.00"],
  ["When will the roof need replacing?", "how much will that cost", "$7,000"],
  ["What did we do in 2025?", "how much did all that cost", "$4,058.00"],
  ["What did I spend in 2026?", "what was the biggest expense that year", "$640.00"],
])("refers to the previous answer: %s %s", (question, followUp, expectedText) => {
  expect(askInOrder([question, followUp]).text).toContain(expectedText);
});

test.each([
  ["When was the roof inspected?", "and how much did I spend in 2025", "$4,058.00"],
  ["What did I spend on the roof?", "and how much have I spent in total", "$6,809.49"],
  ["What did I spend on the roof?", "and what's due", "Test smoke alarms"],
])("inherits nothing: %s %s", (question, followUp, expectedText) => {
  expect(askInOrder([question, followUp]).text).toContain(expectedText);
});

test.each([
  ["What was my biggest expense?", "how old is it"],
  ["Which year cost the most?", "what did I spend it on"],
  ["How do I fix a running toilet?", "how much did I spend on it"],
  ["Fixed the gate today, $40", "how much have I spent on it"],
])("asks what a pronoun refers to: %s %s", (question, followUp) => {
  expect(askInOrder([question, followUp]).text).toMatch(/^I couldn't tell what that refers to/);
});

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
