import { convertSpokenNumbers } from "../../services/agent/language/spokenNumbers.js";

test.each([
  ["in twenty twenty six", "in 2026"],
  ["in nineteen ninety-four", "in 1994"],
  ["in two thousand and twenty five", "in 2025"],
  ["for '25", "for 2025"],
  ["a hundred and twenty dollars", "120 dollars"],
  ["twelve hundred bucks", "1200 bucks"],
  ["two fifty bucks", "250 bucks"],
  ["forty five dollars and five cents", "$45.05"],
  ["about 1.5 grand", "about $1500"],
])("converts %s to %s", (text, expectedText) => {
  expect(convertSpokenNumbers(text)).toBe(expectedText);
});

test.each(["the one before that", "three days ago", "the grand total", "a 12'10 beam"])(
  "does not change: %s",
  (text) => {
    expect(convertSpokenNumbers(text)).toBe(text);
  },
);
