import { MARKED_AMOUNT, NUMBER } from "../language/amounts.js";
import { removeFiller } from "../language/fillerWords.js";
import { normalizeQuestion } from "../language/normalizeText.js";
import { findReplacedTopic } from "../language/replacements.js";
import { convertSpokenNumbers } from "../language/spokenNumbers.js";
import { removeActionWords } from "../language/subjects.js";
import { listRequiredTerms, listStems } from "../language/terms.js";
import { findGuides } from "../tools/guideTool.js";
import { hasEntryAbout } from "../tools/selectEntries.js";
import { selectSystems } from "../tools/selectSystems.js";
import { UnclearInputError } from "../UnclearInputError.js";

const AMOUNT = `(?:${MARKED_AMOUNT}|\\b(?!(?:19|20)(?!00)\\d\\d\\b)(?=\\d[\\d,.k])${NUMBER})`;
const VERDICT =
  "fair|reasonable|normal|too (?:much|high|expensive)|a lot|(?:good|bad|decent) (?:price|deal)|rip ?-?off|ripped off|overpriced|overpay(?:ing)?";
// "It was a fair price" is part of a report, so the verdict must be asked for.
const PRICE_CHECK_PATTERN = new RegExp(
  `(?:^(?:is|was|does|did|am|are)|\\b(?:is|was|does) (?:that|this|it))\\b.*\\b(?:${VERDICT})\\b|\\b(?:${VERDICT})\\b.*\\?`,
);
const AMOUNT_PATTERN = new RegExp(AMOUNT);
const OTHER_QUESTION_PATTERN = /\b(how (much|many|old)|when|who|spen[dt])\b/;
// The speaker of "Apex quoted me 12k" is not part of the job.
const IGNORED_PATTERN = new RegExp(
  `^.*\\b(?:quoted|wants|charged)(?: me| us)? (?=${AMOUNT})|${AMOUNT}|\\b(?:${VERDICT})\\b`,
  "g",
);
const PRICE_WORDS = "price quote quoted estimate bid pay paid cost charge sound sounds seems grand";

export const PRICE_CHECK_NOTE = "I can't judge a price without the details, but this may help.";

/**
 * For "Is 12k fair for a new roof?", the call that gives a price to compare with: the typical cost
 * of a new system, the owner's entries for that job, or a guide's estimate. Else undefined.
 * @throws {UnclearInputError} for a price check with nothing to compare
 */
export function planPriceCheck(record, message) {
  const text = normalizeQuestion(convertSpokenNumbers(message));
  const isPriceCheck = AMOUNT_PATTERN.test(text) && PRICE_CHECK_PATTERN.test(text);
  if (!isPriceCheck || OTHER_QUESTION_PATTERN.test(text)) return undefined;
  const subject = removeFiller(text.replace(IGNORED_PATTERN, " "), PRICE_WORDS).join(" ");
  const object = removeActionWords(subject);
  if (findReplacedTopic(listRequiredTerms(listStems(subject)))) {
    const { systems } = selectSystems(record, object);
    if (systems.length > 0) return { name: "forecast_replacements", input: { subject: object } };
  }
  if (object && hasEntryAbout(record, subject)) {
    return { name: "search_entries", input: { subject } };
  }
  if (object && findGuides(subject).length === 1) {
    return { name: "find_guide", input: { query: subject } };
  }
  throw new UnclearInputError("I can't judge that price, because I have none to compare it with.");
}
