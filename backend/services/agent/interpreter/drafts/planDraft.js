import { normalizeQuestion } from "../../language/normalizeText.js";
import { REQUEST_VERB, WH_WORD } from "../../language/questionWords.js";
import { omitUndefined } from "../../omitUndefined.js";
import { UnclearInputError } from "../../UnclearInputError.js";
import { extractDraftFields } from "./extractDraftFields.js";
import { findDraftVendor } from "./findDraftVendor.js";

const COMMAND_PATTERN =
  /^(?:(?:please|can you|could you) )*(?:(?:log|record|add(?! up)|save|draft|create|make)(?! of)\b(?: (?:an?|this|new))*(?: (?:entry|note))?(?: (?:that|for|saying))?|note(?: that|:))[:,]? */i;
const CORRECTION_PATTERN =
  /^(\W|actually|no|sorry|oops|it|that|was|make|the|cost|date|price|is|and|change|to)*$/i;

// A message that matches one of these is not a report of finished work.
const NON_REPORT_PATTERNS = [
  /\?/,
  new RegExp(`^(and )?(${WH_WORD}|${REQUEST_VERB})\\b|\\b${WH_WORD}\\W*$`),
  /^(and )?(is|are|was|were|did(?! (the|an?) )|do|does|has|have|can|should|will)\b/,
  // The first word of a terse query.
  /^(and |the )?(total|amount|money|any|anything|last time|date|number|entries|everything|all|stuff|things|work|jobs|repairs)\b/,
  /\b(how much|how many|last \w+ed|cheapest|priciest|biggest|most expensive|average)\b/,
  // "Did the gutters today" reports work, but "did the plumber come today" asks about it.
  /^did (the|an?) \w+.* (come|get|go|cost|charge|ever|need|do|fix|replace|install|say|find|have|pass|happen|break|fail|run|leak|expire|end|increase)\b/,
  /\b(what|when|who|where|why|how)( \w+)? (did|do|does|was|were|is|are|have|has)\b/,
  /\b(did|have|has) (i|we|they|anyone|someone)\b/,
  // Work that is uncertain, planned or not done.
  /\b(think|believe|wonder|remember|needs?|wants?|proof|should|will|going to|plan(ning)? to|have to|quoted?|estimate)\b/,
  /\b(never|not|\w+nt (been|yet)|havent|didnt|hasnt)\b/,
];
const WORK_VERBS = `replaced fixed repaired installed cleaned cleared changed serviced inspected
  painted repainted flushed sealed resealed caulked recaulked patched unclogged snaked swapped
  tested tuned trimmed mowed plowed shoveled pumped swept washed drained stained treated sprayed
  removed added upgraded checked tightened winterized rewired recharged refinished insulated
  vacuumed hired bought purchased ordered noticed did`.split(/\s+/);
const WORK_PATTERN = new RegExp(
  `\\b(${WORK_VERBS.join("|")}|picked up|put in|came (out|by))\\b|^(i|we) (just )?\\w{3,}ed (the|my|our|an?)\\b`,
);
// Without a verb, "breakdown for 2026" has a year and "jobs over $500" a cost range.
const NON_PRICE_PATTERN = /\b(over|under|above|below|than|between)\b|\b(for|cost) (19|20)\d\d\W*$/;

const VAGUE_DATE_PATTERN =
  /\b(ago|the other day|(while|days|weeks|months) back|last (wk|mo)|yday)\b/;
// The text before the first verb of a search: "things we did", "spending since it was replaced".
const SUBORDINATE_PREFIX_PATTERN =
  /^(the )?(last|latest|first|(most )?recent|top)\b(?! floor| coat)|^(?!.*,)\w.* (since|after|before) /;
const RELATIVE_PREFIX_PATTERN =
  /\w(?<!\b(and|so|but|then|also|finally|oh|ok)) (i|we|they)(ve| have| had| got)? $/;
const OBJECTLESS_VERB_PATTERN = /^\w+( up| in)?(\W*$| (on|to|for|in|at|from|with|so far|since)\b)/;

/** True when the verb of `description` only qualifies a noun, so that no work is reported. */
function isNounPhrase(description) {
  const text = normalizeQuestion(description);
  const verbIndex = text.search(WORK_PATTERN);
  if (verbIndex === -1) return false;
  const prefix = text.slice(0, verbIndex);
  const isRelativeClause =
    RELATIVE_PREFIX_PATTERN.test(prefix) && OBJECTLESS_VERB_PATTERN.test(text.slice(verbIndex));
  return isRelativeClause || SUBORDINATE_PREFIX_PATTERN.test(prefix);
}

/** True for "Log…", "Add an entry…" or "Note: …". */
export function isDraftCommand(message) {
  return COMMAND_PATTERN.test(message) && !/\b(reminder|task)\b/i.test(message);
}

/** "Actually it was $150" corrects the previous draft. */
function planCorrection(record, text, previousCall) {
  if (previousCall?.name !== "draft_entry" || text.includes("?")) return null;
  const { cost, date, description } = extractDraftFields(record, text);
  if (!CORRECTION_PATTERN.test(description) || !(cost || date)) return null;
  return { ...previousCall, input: { ...previousCall.input, ...omitUndefined({ cost, date }) } };
}

/** The type that the wording decides; the tool infers any other from the description. */
function findType(command, normalizedText) {
  if (WORK_PATTERN.test(normalizedText)) return undefined;
  if (/\bspent\b/.test(normalizedText)) return "receipt";
  return /\bnote\b/i.test(command) ? "note" : undefined;
}

function planNewDraft(record, message) {
  const [command = ""] = COMMAND_PATTERN.exec(message) ?? [];
  const text = message.slice(command.length);
  const normalizedText = normalizeQuestion(text);
  const isCommand = isDraftCommand(message);
  if (!isCommand && NON_REPORT_PATTERNS.some((pattern) => pattern.test(normalizedText))) {
    return null;
  }

  const fields = extractDraftFields(record, text);
  const hasPrice = fields.cost && !NON_PRICE_PATTERN.test(normalizedText);
  // With no date or cost, "did the warranty cover it" is more likely a question than a report.
  const namesWork =
    WORK_PATTERN.test(normalizedText) &&
    (fields.date || !normalizedText.startsWith("did ")) &&
    !isNounPhrase(fields.description);
  if (!isCommand && !hasPrice && !namesWork) return null;
  if (!isCommand && !fields.date && VAGUE_DATE_PATTERN.test(normalizedText)) {
    throw new UnclearInputError("Which day was that? Send it again with the date.");
  }
  const vendor = findDraftVendor(record, fields.description);
  const type = findType(command, normalizedText);
  return { name: "draft_entry", input: omitUndefined({ ...fields, vendor, type }) };
}

/** The draft_entry call for a report of finished work or a purchase; null for any other message. */
export function planDraft(record, message, previousCall) {
  return planCorrection(record, message, previousCall) ?? planNewDraft(record, message);
}
