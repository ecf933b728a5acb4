import { addDays } from "@homestamp/domain/dates";
import { splitWords } from "../language/normalizeText.js";
import { removeVerbs } from "../language/subjects.js";
import { UnclearInputError } from "../UnclearInputError.js";

const SUBJECT_SEPARATOR = / (?:or|than|vs|versus|and) /;
const SEPARATE_FIGURES_PATTERN = /\b(or|than|vs|versus|compared?|separately|each|respectively)\b/;

function planComparison({ name, input }, periods) {
  const [period, otherPeriod] = periods.map(({ phrase }) => phrase);
  const subjects = input.subject?.split(SUBJECT_SEPARATOR) ?? [];
  if (periods.length === 0 && (input.otherPeriod || input.otherSubject)) return { name, input };
  if (periods.length === 2) return { name, input: { ...input, period, otherPeriod } };
  if (periods.length < 2 && (subjects.length === 2 || input.otherSubject)) {
    const [subject, otherSubject = input.otherSubject] = subjects;
    return { name, input: { ...input, period: period ?? input.period, subject, otherSubject } };
  }
  // "Is that more than 2025?" has its first period from the previous question.
  if (periods.length === 1 && input.period) {
    return { name, input: { ...input, otherPeriod: period } };
  }
  throw new UnclearInputError(
    "I can compare two periods or two subjects, as in “Did I spend more in 2025 or 2026?”",
  );
}

/** "In 2025 and 2026" is one period when nothing lies between the two. */
function mergeAdjacentPeriods(periods) {
  const sorted = periods.toSorted((first, second) => first.from?.localeCompare(second.from));
  const isContinuous = sorted.every(
    ({ from, to }, index) =>
      from && to && (index === 0 || addDays(sorted[index - 1].to, 1) === from),
  );
  return isContinuous ? [{ phrase: `from ${sorted[0].from} to ${sorted.at(-1).to}` }] : periods;
}

/** In "roof and gutters cleaned", the verb belongs to each part. */
function splitSubject(subject) {
  const parts = subject.split(SUBJECT_SEPARATOR);
  if (parts.some((part) => removeVerbs(part) === "")) return [subject];
  const verbs = splitWords(subject).filter((word) => removeVerbs(word) === "");
  return parts.map((part) => (removeVerbs(part) === part ? [part, ...verbs].join(" ") : part));
}

/**
 * One call for each period or subject that needs a figure of its own. The latest entry about "the
 * roof and the gutters" would answer for only one of them.
 */
export function expandCall(call, { periods, rest }) {
  const { name, input } = call;
  if (name === "compare_spending") return [planComparison(call, periods)];
  const createCall = (fields) => ({ name, input: { ...input, ...fields } });
  const isFigure = name.endsWith("_spending") || name === "count_entries";
  const needsSeparateFigures = isFigure && SEPARATE_FIGURES_PATTERN.test(rest);

  if (periods.length > 1) {
    const ownPeriods = needsSeparateFigures ? periods : mergeAdjacentPeriods(periods);
    return ownPeriods.map(({ phrase }) => createCall({ period: phrase }));
  }
  if (input.subject && (needsSeparateFigures || name === "find_last_service")) {
    return splitSubject(input.subject).map((subject) => createCall({ subject }));
  }
  return [call];
}
