import { splitWords } from "../../language/normalizeText.js";
import { removeActionWords } from "../../language/subjects.js";
import { omitUndefined } from "../../omitUndefined.js";
import { hasEntryAbout } from "../../tools/selectEntries.js";

function listActionWords(subject) {
  const objectWords = splitWords(removeActionWords(subject));
  return splitWords(subject).filter((word) => !objectWords.includes(word));
}

/**
 * After "roof inspections", "and the furnace?" keeps the kind of work, and "and repairs?" keeps
 * the roof. Otherwise a new subject, type or vendor replaces all three.
 */
function replaceTopic(record, { name, input: previous }, { subject, type, vendor }) {
  const previousActions = listActionWords(previous.subject ?? "");
  const topic = { subject, type, vendor };
  if (vendor || previousActions.length === 0) return topic;
  if (removeActionWords(subject ?? "") === "") {
    const object = removeActionWords(previous.subject);
    return { ...topic, subject: `${object} ${subject ?? ""}`.trim() || undefined };
  }
  if (listActionWords(subject).length > 0) return topic;
  const sameWork = [subject, ...previousActions].join(" ");
  const isAboutWork = name === "find_last_service" || hasEntryAbout(record, sameWork);
  return isAboutWork ? { ...topic, subject: sameWork } : topic;
}

/** "And in 2025?" repeats `previousCall` with the given filters replaced. */
export function continueCall(record, previousCall, filters) {
  const hasTopic = filters.subject || filters.type || filters.vendor;
  const input = {
    ...previousCall.input,
    ...omitUndefined(filters),
    ...(hasTopic && replaceTopic(record, previousCall, filters)),
    // A comparison ends when the filter that its sides differ in is replaced.
    ...(hasTopic && { otherSubject: undefined }),
    ...(filters.period && { otherPeriod: undefined, status: undefined }),
  };
  const isTotal =
    previousCall.name === "compare_spending" && !input.otherPeriod && !input.otherSubject;
  return { name: isTotal ? "total_spending" : previousCall.name, input: omitUndefined(input) };
}

/** "Just the repairs" repeats `previousCall` with the given filters added. */
export function narrowCall(previousCall, filters) {
  const previous = previousCall.input;
  const isList = / (and|or) /.test(previous.subject ?? "");
  const replacesSubject = (isList && filters.subject) || previous.subject === filters.excluding;
  const subjects = replacesSubject ? [filters.subject] : [previous.subject, filters.subject];
  const input = {
    ...previous,
    ...omitUndefined(filters),
    subject: subjects.filter(Boolean).join(" ") || undefined,
    excluding: [previous.excluding, filters.excluding].filter(Boolean).join(" and ") || undefined,
  };
  return { name: previousCall.name, input: omitUndefined(input) };
}
