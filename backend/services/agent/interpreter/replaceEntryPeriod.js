import { removeFiller } from "../language/fillerWords.js";
import { foldText, normalizeQuestion } from "../language/normalizeText.js";
import { findPeriods } from "../language/periods.js";
import { removeVerbs } from "../language/subjects.js";
import { getEntryTitle } from "../tools/links.js";
import { hasEntryAbout, selectEntries } from "../tools/selectEntries.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { MOVE_IN_PATTERN } from "./rephraseQuestion.js";

const CLAUSE_PATTERN =
  /\b(?:right )?(since|after|before) ([a-z][\w -]*?)(?= (?:how|what|who)|[,.?!]|$)/;
// "How long since the roof was fixed?" asks for the entry itself, and "how do I…" for no entry.
const NON_PERIOD_PATTERN =
  /\b(how long|days?|weeks?|months?|years|while|its? been)\b.*\b(since|after|before)\b|\b(looks? after|how (to|do|can)|should|will)\b|\b(since|after|before) [\w ]*(?<!what |who |much )\b(is|are|keeps)\b/;
const ACQUISITION_PATTERN = /\b(?:bought|buying|purchased|(?:got|getting)(?!.*ed\b))\b/;

/**
 * Replaces "since the sump pump was replaced" with the date of that entry.
 * @returns {{text: string, note?: string}} `note` names the entry; without it, `text` is unchanged.
 * @throws {UnclearInputError} when the clause matches several entries, or only partly matches
 */
export function replaceEntryPeriod(record, text) {
  const foldedText = foldText(text);
  const [phrase, preposition, clause] = CLAUSE_PATTERN.exec(foldedText) ?? [];
  if (!phrase || NON_PERIOD_PATTERN.test(foldedText) || MOVE_IN_PATTERN.test(phrase)) {
    return { text };
  }
  if (findPeriods(phrase, record).periods.length > 0) return { text };

  const words = removeFiller(normalizeQuestion(clause).replace(ACQUISITION_PATTERN, "new"), "last");
  const subject = words.join(" ");
  const object = removeVerbs(subject);
  if (object === "" || !hasEntryAbout(record, object)) return { text };

  const [entry, ...earlierEntries] = selectEntries(record, { subject }).entries;
  if (!entry || (earlierEntries.length > 0 && !/\blast\b/.test(clause))) {
    const count = entry ? "more than one entry" : "no entry";
    throw new UnclearInputError(`I found ${count} for “${subject}”. Which date do you mean?`);
  }
  const direction = preposition === "before" ? "before" : "after";
  return {
    text: foldedText.replace(phrase, `${direction} ${entry.date}`),
    note: `That covers the days ${direction} “${getEntryTitle(entry)}”.`,
  };
}
