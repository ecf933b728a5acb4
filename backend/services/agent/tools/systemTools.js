import { getSystemAge, getSystemHealth } from "@homestamp/domain/health";
import { getWarrantyStatus } from "@homestamp/domain/warranties";
import { formatCount, formatDate } from "../../../views/passport/format.js";
import { describePeriod, isInPeriod, parsePeriod } from "../language/periods.js";
import { addInstallEntry, describeEachSystem, selectSystems } from "./selectSystems.js";
import { joinWords } from "./wording.js";

const SUBJECT = { subject: { type: "string" } };
const HEALTH_LABELS = { good: "good", watch: "watch", replace_soon: "replace soon" };

function describeAge(system, today) {
  if (!system.installYear) return "no install year is recorded, so I can't tell its age or health.";
  const ageYears = getSystemAge(system, today);
  const age = ageYears === 0 ? "under a year" : formatCount(ageYears, "year", "years");
  const health = HEALTH_LABELS[getSystemHealth(system, today)];
  return `${age} old, installed in ${system.installYear}. Its health is “${health}”, for an expected life of ${system.expectedLifeYears} years.`;
}

export const getSystemAgeTool = {
  name: "get_system_age",
  description: "Age, install year and health of a system or appliance, or of all.",
  parameters: SUBJECT,
  run(record, { subject }) {
    const { systems, emptyResult } = selectSystems(record, subject);
    if (emptyResult) return emptyResult;
    const getSortYear = ({ installYear }) => installYear ?? Number.MAX_SAFE_INTEGER;
    const oldestFirst = systems.toSorted(
      (first, second) => getSortYear(first) - getSortYear(second),
    );
    const result = describeEachSystem(
      `Your record has ${systems.length} systems, from oldest to newest:`,
      oldestFirst,
      (system) => describeAge(system, record.today),
    );
    return subject && !oldestFirst[0].installYear
      ? addInstallEntry(record, subject, result)
      : result;
  },
};

function describeLabel({ brand, model, serialNumber }) {
  const fields = Object.entries({ brand, model, "serial number": serialNumber });
  return `${fields.map(([name, value]) => `${name} ${value ?? "not recorded"}`).join(", ")}.`;
}

export const getSystemLabelTool = {
  name: "get_system_label",
  description: "Brand, model and serial number.",
  parameters: SUBJECT,
  run(record, { subject }) {
    const { systems, emptyResult } = selectSystems(record, subject);
    return emptyResult || describeEachSystem("Your record has:", systems, describeLabel);
  },
};

function describeWarranty(system, today) {
  const status = getWarrantyStatus(system, today);
  if (!status) return "no warranty is recorded.";
  const date = formatDate(system.warrantyEndsOn);
  return status === "ended" ? `the warranty ended on ${date}.` : `under warranty until ${date}.`;
}

export const listWarrantiesTool = {
  name: "list_warranties",
  description: "Warranty end dates.",
  parameters: { ...SUBJECT, period: { type: "string" } },
  run(record, { subject, period: phrase }) {
    const { systems, emptyResult } = selectSystems(record, subject);
    if (emptyResult) return emptyResult;
    const describeSystem = (system) => describeWarranty(system, record.today);
    if (subject && systems.length === 1) return describeEachSystem("", systems, describeSystem);

    const period = phrase ? parsePeriod(phrase, { today: record.today, isFuture: true }) : {};
    const scope = phrase && `ending ${describePeriod(period)}`;
    const covered = systems
      .filter(({ warrantyEndsOn }) => warrantyEndsOn && isInPeriod(warrantyEndsOn, period))
      .sort((first, second) => first.warrantyEndsOn.localeCompare(second.warrantyEndsOn));
    if (covered.length === 0) {
      return { text: `${joinWords("I found no warranty", scope)} in your record.` };
    }
    return describeEachSystem(`${joinWords("Your warranties", scope)}:`, covered, describeSystem);
  },
};
