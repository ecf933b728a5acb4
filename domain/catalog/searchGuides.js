import { findTrade } from "../trades.js";
import { ISSUES } from "./issues.js";

const STOP_WORDS = new Set(["a", "an", "and", "fix", "how", "i", "in", "is", "my", "the", "to"]);

// The words of a query that the catalog spells differently.
const SYNONYMS = new Map([
  ["fridge", "refrigerator"],
  ["tap", "faucet"],
  ["plug", "outlet"],
  ["socket", "outlet"],
  ["receptacle", "outlet"],
  ["mouse", "mice"],
  ["detector", "alarm"],
  ["air", "ac"],
  ["conditioner", "ac"],
  ["washing", "washer"],
  ["machine", "washer"],
  ["sheetrock", "drywall"],
]);

function splitWords(text) {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, "")
      .replace(/\ba\/c\b/g, "ac")
      .match(/[a-z0-9]+/g) ?? []
  );
}

function removeSuffix(word) {
  return word.length > 4 ? word.replace(/(ing|ed|s|y)$/, "") : word;
}

const SEARCH_INDEX = ISSUES.map((issue) => ({
  issue,
  fields: [
    { weight: 3, words: splitWords(issue.name) },
    { weight: 2, words: splitWords(`${issue.summary} ${issue.code}`) },
    { weight: 1, words: splitWords(`${issue.part ?? ""} ${findTrade(issue.trade).name}`) },
  ],
}));

function scoreWord(fields, queryWord) {
  const prefix = removeSuffix(queryWord);
  const synonym = SYNONYMS.get(queryWord);
  const matchingField = fields.find(({ words }) =>
    words.some((word) => word.startsWith(prefix) || word === synonym),
  );
  return matchingField?.weight ?? 0;
}

/**
 * Matches by prefix, so results appear while a word is being typed.
 * @returns {import("./issues.js").Issue[]} The guides that match the most query words, best first;
 *   every guide for a blank query.
 */
export function searchGuides(query) {
  const queryWords = splitWords(query).filter((word) => !STOP_WORDS.has(word));
  if (queryWords.length === 0) {
    return ISSUES;
  }
  const results = SEARCH_INDEX.map(({ issue, fields }) => {
    const weights = queryWords.map((word) => scoreWord(fields, word)).filter(Boolean);
    return {
      issue,
      matchCount: weights.length,
      score: weights.reduce((sum, weight) => sum + weight, 0),
    };
  });
  const requiredMatchCount = Math.max(1, ...results.map((result) => result.matchCount));
  return results
    .filter((result) => result.matchCount === requiredMatchCount)
    .sort((first, second) => second.score - first.score)
    .map((result) => result.issue);
}
