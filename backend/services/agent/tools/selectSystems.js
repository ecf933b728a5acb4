import { findSystems, parseSubject } from "../language/subjects.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { createSystemLink } from "./links.js";
import { addRelatedEntry } from "./selectEntries.js";
import { formatList } from "./wording.js";

const SINGLE_UNIT_KINDS = ["roof", "hvac", "water_heater"];

/** Points to an entry that may hold the answer, such as "Installed new dishwasher". */
export function addInstallEntry(record, subject, result) {
  return addRelatedEntry(record, { subject: `new ${subject}` }, result);
}

/** A new home starts with one blank system of each kind, which one that the owner adds supersedes. */
export function omitBlankDuplicates(systems) {
  const isBlank = (system) => !system.installYear && !system.warrantyEndsOn && !system.brand;
  const filledKinds = new Set(systems.filter((system) => !isBlank(system)).map(({ kind }) => kind));
  const isSuperseded = ({ kind }) => SINGLE_UNIT_KINDS.includes(kind) && filledKinds.has(kind);
  return systems.filter((system) => !isBlank(system) || !isSuperseded(system));
}

/** In "the roof and the deck", an answer about the roof alone would hide the missing deck. */
function assertEveryPartIsSystem(record, { alternatives }) {
  const unmatched = alternatives.find(
    (alternative) => findSystems(record.systems, { alternatives: [alternative] }).length === 0,
  );
  if (unmatched) {
    throw new UnclearInputError(
      `I found no system or appliance for ${unmatched.label}. Ask again without it.`,
    );
  }
}

/** The active systems that `subject` names, or all of them. With none, `emptyResult` says so. */
export function selectSystems(record, subject) {
  if (!subject) {
    const systems = omitBlankDuplicates(record.systems.filter((system) => !system.isArchived));
    return { systems, emptyResult: systems.length === 0 && { text: "You have no systems yet." } };
  }
  const parsedSubject = parseSubject(subject);
  const systems = omitBlankDuplicates(findSystems(record.systems, parsedSubject));
  if (systems.length > 0) {
    assertEveryPartIsSystem(record, parsedSubject);
    return { systems };
  }
  const text = `I found no system or appliance for ${parsedSubject.label} in your record.`;
  const result = addInstallEntry(record, subject, { text });
  return {
    systems,
    emptyResult: result.links ? result : addRelatedEntry(record, { subject }, result),
  };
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
