import { NUMBER_WORDS } from "../language/counts.js";
import { MONTH } from "../language/spanRules.js";

const DATE_PATTERN = new RegExp(
  `\\b(${MONTH})\\.?(?: (\\d{1,2})(?:st|nd|rd|th)?\\b)?(?:,? (\\d{4})\\b)?(?<=\\d|st|nd|rd|th)`,
  "g",
);
const NUMBER_PATTERN = /(\$ ?)?(\d+(?:,\d{3})*(?:\.\d+)?)( ?k\b| dollars)?/g;
const NUMBER_WORD_PATTERN = new RegExp(
  `\\b(${NUMBER_WORDS.join("|")}|(?:thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million)\\b`,
  "g",
);

/** Dates, amounts and other numbers, each in one spelling, so that "$1,200" equals "$1200.00". */
function listFigures(text) {
  const figures = [];
  const textWithoutDates = text.toLowerCase().replace(DATE_PATTERN, (_, month, day, year) => {
    figures.push([month.slice(0, 3), day, year].filter(Boolean).join(" "));
    return " ";
  });
  for (const [, sign, digits, suffix] of textWithoutDates.matchAll(NUMBER_PATTERN)) {
    const value = Number(digits.replaceAll(",", "")) * (suffix?.trim() === "k" ? 1000 : 1);
    figures.push(sign || suffix ? `$${value}` : String(value));
  }
  // "One" is usually a pronoun.
  for (const [word] of textWithoutDates.matchAll(NUMBER_WORD_PATTERN)) {
    if (word !== "one") {
      figures.push(NUMBER_WORDS.includes(word) ? `${NUMBER_WORDS.indexOf(word)}` : word);
    }
  }
  return figures;
}

/** A full date also supports its shorter forms. */
function expandFigure(figure) {
  const [month, day, year] = figure.split(" ");
  if (year) return [figure, `${month} ${day}`, `${month} ${year}`, year];
  return day?.length === 4 ? [figure, day] : [figure];
}

/** The dates, amounts and numbers of `text` that `sourceText` does not have. */
export function findUnsupportedFigures(text, sourceText) {
  const supportedFigures = new Set(listFigures(sourceText).flatMap(expandFigure));
  return listFigures(text).filter((figure) => !supportedFigures.has(figure));
}
