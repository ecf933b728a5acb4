import { removeFiller } from "../language/fillerWords.js";
import { splitWords } from "../language/normalizeText.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { correctSubject } from "./correctSubject.js";

const PRO_JOB_PATTERN = /\bpro(fessional)? jobs?\b/;
const CONJUNCTION_PATTERN = /^(and|or|plus|than|vs|versus|then)$/;
// A comma inside a list: "roof, gutters and furnace".
const LIST_COMMA_PATTERN = /,(?=(?: \w+){1,3}(?:, \w+| and | or ))/g;

// A word of these kinds that no intent explained changes the meaning in a way that is not known.
const REFUSALS = [
  {
    words: splitWords(`not no non never nothing neither nor didnt dont doesnt havent hasnt hadnt
      wasnt werent isnt arent`),
    message:
      "I can't answer a question about what didn't happen. I can leave a subject out, as in “not counting the roof”.",
  },
  {
    words: splitWords(`since before after until ago during decade decades season seasons weekend
      weekends easter holiday holidays recent recently lately early earlier late later mid last past
      previous`),
    message:
      "I couldn't tell which dates you mean. Try a year, a month or a season, such as “in 2025” or “since last spring”.",
  },
  {
    words: splitWords(`more less most least fewer fewest percent percentage share median each per
      every twice second third will should if next between day days week weeks month months year years
      quarter half`),
    message:
      "I can't work that out from your record. I can give totals, averages, counts and comparisons.",
  },
];

const TYPES_BY_WORD = new Map([
  ["receipt", "receipt"],
  ["receipts", "receipt"],
  ["note", "note"],
  ["notes", "note"],
]);

function trimConjunctions(words) {
  const isContent = (word) => !CONJUNCTION_PATTERN.test(word);
  return words.slice(Math.max(0, words.findIndex(isContent)), words.findLastIndex(isContent) + 1);
}

/**
 * Reads the words that nothing else explained as the question's subject. An unknown word therefore
 * matches no entry, and never widens the answer.
 * @returns {{subject?: string, type?: string}}
 */
export function extractSubject(record, text, explainedWords) {
  const hasProJobs = PRO_JOB_PATTERN.test(text);
  const listText = text.replace(PRO_JOB_PATTERN, "").replace(LIST_COMMA_PATTERN, " and");
  const words = trimConjunctions(removeFiller(listText, explainedWords));
  const refusal = REFUSALS.find((rule) => words.some((word) => rule.words.includes(word)));
  if (refusal) throw new UnclearInputError(refusal.message);

  const subjectWords = words.filter((word) => !TYPES_BY_WORD.has(word));
  const subject = correctSubject(record, subjectWords).join(" ");
  if (/^repairs?$/.test(subject)) return { type: "repair" };
  const type = hasProJobs ? "pro_job" : words.map((word) => TYPES_BY_WORD.get(word)).find(Boolean);
  return { subject: subject || undefined, type };
}
