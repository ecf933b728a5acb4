import { askInOrder, askQuestion } from "./agentFactories.js";

test.each([
  ["How old is the roof and when was it last inspected?", "18 years old", "Apr 21, 2026"],
  ["how old is the roof. how old is the furnace.", "18 years old", "15 years old"],
  ["how old is the dishwasher and is it under warranty", "2 years old", "Feb 20, 2027"],
  ["what's overdue and what's coming up", "smoke alarms", "furnace filter"],
  ["how much in 2025? 2026?", "$4,058.00", "$2,433.00"],
  ["when were the roof and the furnace last inspected", "Apr 21, 2026", "Oct 8, 2026"],
  ["roof and furnace costs separately", "$1,475.00", "$597.00"],
  ["average monthly spend in 2025 vs 2026", "$338.17", "$202.75"],
  ["did I have more repairs in 2025 or 2026", "4 entries", "7 entries"],
])("answers both questions of: %s", (message, firstText, secondText) => {
  expect(askQuestion(message).text.split("\n\n")).toEqual([
    expect.stringContaining(firstText),
    expect.stringContaining(secondText),
  ]);
});

test.each([
  ["Can you help me? What did I spend in 2025?", "$4,058.00"],
  ["I smell gas. How much have I spent in total?", "$6,809.49"],
  ["We're refinancing. What did we spend in 2025?", "$4,058.00"],
  ["How old is the roof? The insurance company wants to know.", "18 years old"],
  ["I was wondering whether we ever painted the deck", "Aug 19, 2026"],
])("ignores a remark that narrows nothing: %s", (message, expectedText) => {
  expect(askQuestion(message).text).toContain(expectedText);
});

test.each([
  ["On average, what does a repair cost?", "$406.42"],
  ["What did I spend in 2025? Leave out the roof.", "$2,808.00"],
  ["Without the roof, show repairs in 2025", "3 entries"],
  ["The deck is peeling. Who painted it?", "Four Seasons Painting"],
  ["The roof was fixed in 2025, how much was it?", "$1,250.00"],
])("applies a remark that narrows the question: %s", (message, expectedText) => {
  expect(askQuestion(message).text).toContain(expectedText);
});

test.each([
  ["I thought the deck was $700", "$640.00"],
  ["we spent 4000 in 2025 correct", "$4,058.00"],
  ["My wife says we never inspected the roof, is she right?", "Apr 21, 2026"],
])("checks a claim: %s", (message, expectedText) => {
  expect(askQuestion(message).text).toContain(expectedText);
});

test("does not take the previous subject for a remark's unknown one", () => {
  const messages = ["When was the roof repaired?", "The hot tub is cold. When was it last fixed?"];

  expect(askInOrder(messages).text).toMatch(/^I found no entries for “hot tub fixed”/);
});

test("declines a remark of more than 30 words", () => {
  const remark = Array.from({ length: 31 }, (_, index) => `word${index}`).join(" ");

  expect(askQuestion(`I ${remark}. Who did it?`).text).toMatch(/^That's a lot at once/);
});
