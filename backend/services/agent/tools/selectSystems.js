import { findSystems, parseSubject } from "../language/subjects.js";
import { createEntryLinks, createSystemLink } from "./links.js";
import { selectEntries } from "./selectEntries.js";
import { describeEntry, formatList } from "./wording.js";

/** Points to an entry that may hold the answer, such as "Installed new dishwasher". */
export function addInstallEntry(record, subject, result) {
  const [entry] = selectEntries(record, { subject: `new ${subject}` }).entries;
  if (!entry) return result;
  return {
    text: `${result.text} A related entry is ${describeEntry(entry)}.`,
    links: [...(result.links ?? []), ...createEntryLinks([entry])],
  };
}

/** The active systems that `subject` names, or all of them. With none, `emptyResult` says so. */
export function selectSystems(record, subject) {
  if (!subject) {
    const systems = record.systems.filter((system) => !system.isArchived);
    return { systems, emptyResult: systems.length === 0 && { text: "You have no systems yet." } };
  }
  const parsedSubject = parseSubject(subject);
  const systems = findSystems(record.systems, parsedSubject);
  if (systems.length > 0) return { systems };
  const text = `I found no system or appliance for ${parsedSubject.label} in your record.`;
  return { systems, emptyResult: addInstallEntry(record, subject, { text }) };
}

/** One sentence for a single system, or a list for several. */
export function describeEachSystem(heading, systems, describeSystem) {
  const describeLine = (system) => `${system.label}: ${describeSystem(system)}`;
  return {
    text:
      systems.length === 1 ? describeLine(systems[0]) : formatList(heading, systems, describeLine),
    links: systems.map(createSystemLink),
  };
}
