import { MARKED_AMOUNT, NUMBER } from "../language/amounts.js";
import { foldText } from "../language/normalizeText.js";
import { findPeriods } from "../language/periods.js";
import { listVendors } from "../language/vendors.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { extractVendors } from "./extractFilters.js";
import { omitUndefined } from "./followUps.js";

const COMMAND_PATTERN =
  /^(?:(?:please|can you|could you) )*(?:(?:log|record|add(?! up)|save|draft|create|make)\b(?: (?:an?|this|new))*(?: (?:entry|note))?(?: (?:that|for|saying))?|note(?: that|:))[:,]? */i;
const QUESTION_PATTERN =
  /\?|^(and |so |ok |hey,? )?(hows?|whats?|whens?|whos?|which|wheres?|why|is|are|was|were|did(?! (the|an?) )|do|does|has|have|can|should|will|show|list|tell|find|give|total|amount|money|any|last time|compare|entries|everything|all)\b|\b(how much|how many|last \w+ed)\b/;
// "Did the gutters today" reports work, but "did the plumber come today" asks about it.
const DID_QUESTION_PATTERN =
  /^did (the|an?) \w+.* (come|get|go|cost|charge|ever|need|do|fix|replace|install|say|find|have|pass|happen|break|fail|run|leak|expire|end|increase)\b/;
const EMBEDDED_QUESTION_PATTERN =
  /\b(what|when|who|where|why|how)( \w+)? (did|do|does|was|were|is|are|have|has)\b|\b(did|have|has) (i|we|they|anyone|someone)\b/;
const TAG_QUESTION_PATTERN = /(\b(did|have)nt (i|we)|, right)\W*$/;
const NOT_DONE_PATTERN =
  /\b(think|believe|wonder|needs?|want|should|will|going to|plan(ning)? to|have to|never|not|\w+nt (?:been|yet)|havent|didnt|hasnt|quoted?|estimate)\b/;
const NON_REPORT_PATTERNS = [
  QUESTION_PATTERN,
  DID_QUESTION_PATTERN,
  EMBEDDED_QUESTION_PATTERN,
  TAG_QUESTION_PATTERN,
  NOT_DONE_PATTERN,
];
const WORK_PATTERN =
  /\b(replaced|fixed|repaired|installed|cleaned|cleared|changed|serviced|inspected|painted|repainted|flushed|sealed|resealed|caulked|recaulked|patched|unclogged|snaked|swapped|tested|tuned|trimmed|mowed|pumped|swept|washed|drained|stained|treated|sprayed|removed|added|upgraded|checked|tightened|winterized|rewired|recharged|refinished|insulated|vacuumed|hired|bought|purchased|ordered|picked up|put in|came out|came by|noticed|did)\b/;

const COST_LEAD = String.raw`(?:(?:and |which |that )?(?:it |they |he |she )?(?:for|costs?(?: me| us)?|costing|was|charged(?: me| us)?|came to|total(?: of| was)?|at)[: ]+(?:about |around )?)?`;
const MARKED_COST_PATTERN = new RegExp(
  `\\b${COST_LEAD}(${MARKED_AMOUNT})(?: total)?|(${MARKED_AMOUNT})(?: total)?`,
  "gi",
);
const UNMARKED_COST_PATTERN = new RegExp(
  `(?<=\\b(?:paid|spent) )(${NUMBER})|(?<=\\b(?:paid|gave) (?:[a-z'’.-]+ ){1,3})(${NUMBER})(?= (?:to|for) )|(?<=\\b(?:cost|charged) (?:me |us )?)(${NUMBER})|(?:,|-| for| cost(?: me| us)?| charged(?: me| us)?| was) (${NUMBER})(?=[.!]?\\s*$)| (\\d+\\.\\d\\d)(?=\\s*$)`,
  "i",
);
const NAME = String.raw`[A-Z][\w'’.-]*(?: (?:[A-Z][\w'’.-]*|&))*`;
const VENDOR_PATTERNS = [
  new RegExp(`\\b(?:by|from|at|[Pp]aid|[Hh]ired|[Hh]ad) (?!I\\b)(${NAME})`),
  /^(?!(?:I|We|The|My|Our|Just)\b)([A-Z][\w'’.-]*(?: (?:[A-Z][\w'’.-]*|&))+) (?:came|[a-z]+ed) (?:the|my|our|an?|out|by)\b/,
];

/** With several amounts or a unit price the total is unknown, so the owner enters it. */
function extractMarkedCost(text) {
  const matches = [...text.matchAll(MARKED_COST_PATTERN)];
  const isUnitPrice = /\b(each|apiece|per|an hour)\b/i.test(text);
  if (matches.length !== 1 || isUnitPrice) return { rest: text, hasAmount: matches.length > 0 };
  const [phrase, ledAmount, amount] = matches[0];
  return { cost: ledAmount ?? amount, rest: text.replace(phrase, " "), hasAmount: true };
}

function extractUnmarkedCost(text) {
  const [phrase, ...amounts] = UNMARKED_COST_PATTERN.exec(text) ?? [];
  return phrase ? { cost: amounts.find(Boolean), rest: text.replace(phrase, " ") } : { rest: text };
}

function extractDate(record, text) {
  // A bare number such as 2000 is a price or a model, and "the fall" of "for the fall" is a purpose.
  const periods = findPeriods(text, record).periods.filter(
    ({ phrase }) => !/^(for |\d{4}$)/i.test(phrase),
  );
  if (periods.length > 1)
    throw new UnclearInputError("That names more than one date. Which day was it?");
  const date = periods[0]?.phrase;
  if (!date) return { rest: text };
  // In "yesterday 120", the date separates the cost from the description, as a comma does.
  const isBeforeCost = /^ \d[\d,.]*\s*$/.test(text.slice(text.indexOf(date) + date.length));
  return { date, rest: text.replace(date, isBeforeCost ? "," : " ") };
}

/** "Paid dave to…" names Dave Miller when no other company's name starts with that word. */
function findVendorByFirstWord(record, text) {
  const [, word] = /\b(?:paid|hired) (\w+) (?:to|for)\b/.exec(foldText(text)) ?? [];
  const matches = [...listVendors(record.entries)].filter(([key]) => key.split(" ")[0] === word);
  return matches.length === 1 ? matches[0][1] : undefined;
}

function findVendor(record, text) {
  const [knownName] = extractVendors(record.entries, foldText(text)).names;
  const typedName = VENDOR_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return knownName ?? findVendorByFirstWord(record, text) ?? typedName?.replace(/\.$/, "");
}

function tidyDescription(text) {
  return text
    .replace(/\s+/g, " ")
    .replace(/ ?\(\s*\)| (?=[,.])/g, "")
    .replace(/([,.])[,.]+/g, "$1")
    .replace(/^[\s,.:;–-]+|(?:[\s,.:;!?–-]|\b(?:and|paid|spent|(?:and )?i paid)\b)+$/gi, "")
    .replace(
      /^(?:(?:i|we)(?:['’]ve)? )?(?:just |finally )?(?:(?:spent |paid )?(?:on|for) (?:an? |the )?)?/i,
      "",
    );
}

function readFields(record, text) {
  const marked = extractMarkedCost(text);
  const { date, rest } = extractDate(record, marked.rest);
  const unmarked = marked.hasAmount
    ? { rest }
    : extractUnmarkedCost(rest.replace(/[\s,]+$/, "").replace(/\s+/g, " "));
  return { cost: marked.cost ?? unmarked.cost, date, description: tidyDescription(unmarked.rest) };
}

/** "Actually it was $150" corrects the previous draft. */
function readCorrection(record, text, previousCall) {
  if (previousCall?.name !== "draft_entry" || text.includes("?")) return null;
  const { cost, date, description } = readFields(record, text);
  const isOnlyFields =
    /^(\W|actually|no|sorry|oops|it|that|was|make|the|cost|date|price|is|and|change|to)*$/i.test(
      description,
    );
  if (!isOnlyFields || !(cost || date)) return null;
  return { ...previousCall, input: { ...previousCall.input, ...omitUndefined({ cost, date }) } };
}

/** The draft_entry call for a report of finished work or a purchase; null for any other message. */
export function readStatement(record, message, previousCall) {
  const correction = readCorrection(record, message, previousCall);
  if (correction) return correction;

  const text = message.replace(COMMAND_PATTERN, "");
  const foldedText = foldText(text);
  const isCommand = text !== message && !/\b(reminder|task)\b/.test(foldedText);
  if (!isCommand && NON_REPORT_PATTERNS.some((pattern) => pattern.test(foldedText))) return null;

  const fields = readFields(record, text);
  const hasPrice = fields.cost && !/\b(over|under|above|below|than|between)\b/.test(foldedText);
  if (!isCommand && !hasPrice && !WORK_PATTERN.test(foldedText)) return null;
  const vendor = findVendor(record, fields.description);
  const isPurchase = /\bspent\b/.test(foldedText) && !WORK_PATTERN.test(foldedText);
  const isNote = /\bnote\b/i.test(message.slice(0, -text.length)) && !WORK_PATTERN.test(foldedText);
  const type = (isPurchase && "receipt") || (isNote && "note") || undefined;
  return { name: "draft_entry", input: omitUndefined({ ...fields, vendor, type }) };
}
