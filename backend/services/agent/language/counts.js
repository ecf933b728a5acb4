export const NUMBER_WORDS = `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty`.split(/\s+/);

const COUNTS_BY_WORD = new Map([
  ...NUMBER_WORDS.map((word, count) => [word, count]),
  ["thirty", 30],
  ["sixty", 60],
  ["ninety", 90],
  ["a", 1],
  ["couple", 2],
  ["couple of", 2],
]);

/** A regular expression's source for a small count, in digits or as a word. */
export const COUNT = `\\d{1,3}|${[...COUNTS_BY_WORD.keys()].reverse().join("|")}`;

/** @param {string} text A match of COUNT. */
export function parseCount(text) {
  return COUNTS_BY_WORD.get(text) ?? Number(text);
}
