import { formatDate } from "../../../views/passport/format.js";
import { getTermReader } from "../language/termReader.js";
import { isInPeriod } from "../language/periods.js";
import { findReplacedTopic } from "../language/replacements.js";
import { findSystems, matchesSubject, removeActions } from "../language/subjects.js";
import { describeOneEntry } from "./entryTools.js";
import { createSystemLink, createTaskLink } from "./links.js";
import { describeNoEntries, FILTER_PARAMETERS, selectEntries } from "./selectEntries.js";
import { omitBlankDuplicates } from "./selectSystems.js";
import { joinWords } from "./wording.js";

/** A task can be ticked off without an entry. */
function findLastDoneTask(record, input, { subject, period }) {
  if (!subject || input.vendor || input.cost || input.type || input.excluding) return undefined;
  const readTerms = getTermReader(record.systems);
  return record.tasks
    .filter(({ lastDoneOn }) => lastDoneOn && isInPeriod(lastDoneOn, period))
    .filter((task) => matchesSubject(readTerms({ ...task, description: task.title }), subject))
    .sort((first, second) => second.lastDoneOn.localeCompare(first.lastDoneOn))[0];
}

/** A replacement from before the record began shows only in the system's install year. */
function describeInstallYear(record, input, { subject }) {
  const isOnlySubject = subject?.alternatives.length === 1 && Object.keys(input).length === 1;
  if (!isOnlySubject || !findReplacedTopic(subject.alternatives[0].terms)) return undefined;
  const [system, ...others] = omitBlankDuplicates(
    findSystems(record.systems, removeActions(subject)),
  );
  if (!system?.installYear || others.length > 0) return undefined;
  const text = `${system.label}: installed in ${system.installYear}. No entry records the job.`;
  return { text, links: [createSystemLink(system)] };
}

export const findLastServiceTool = {
  name: "find_last_service",
  description: "When something was last done, by whom and for how much.",
  parameters: FILTER_PARAMETERS,
  run(record, input) {
    const selection = selectEntries(record, input);
    const [entry] = selection.entries;
    const task = findLastDoneTask(record, input, selection);
    if (task && (!entry || task.lastDoneOn > entry.date)) {
      const text = `You marked “${task.title}” as done on ${formatDate(task.lastDoneOn)}.`;
      return { text, links: [createTaskLink(task)] };
    }
    if (!entry) {
      return describeInstallYear(record, input, selection) ?? describeNoEntries(record, selection);
    }
    return describeOneEntry(joinWords("Your latest entry", selection.describe("for")), entry);
  },
};
