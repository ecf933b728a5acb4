import { getYear } from "@homestamp/domain/dates";
import { createTenYearPlan, getSystemForecast } from "@homestamp/domain/forecast";
import { getSystemAge, getSystemHealth } from "@homestamp/domain/health";
import { formatWholeDollars } from "@homestamp/domain/money";
import { getReplacementCost } from "@homestamp/domain/systemTypes";
import { getWarrantyStatus } from "@homestamp/domain/warranties";
import { formatCount, formatDate } from "../../../views/passport/format.js";
import { describePeriod, isInPeriod, parsePeriod } from "../language/periods.js";
import { createSystemLink } from "./links.js";
import { addInstallEntry, describeEachSystem, selectSystems } from "./selectSystems.js";
import { formatList, formatPriceRange, joinWords } from "./wording.js";

const SUBJECT = { subject: { type: "string" } };
const PERIOD = { period: { type: "string" } };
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
      `Your record has ${systems.length}, from oldest to newest:`,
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

function describeForecast(system, today) {
  const { costLowCents, costHighCents } = getReplacementCost(system.kind, system.subtype);
  const cost = `A new one typically costs ${formatPriceRange(costLowCents, costHighCents)}.`;
  const forecast = getSystemForecast(system, today);
  if (!forecast) return `no install year is recorded, so I can't forecast a date. ${cost}`;
  const { year, isOverdue } = forecast;
  if (isOverdue) return `passed its expected life in ${year}. ${cost}`;
  const remaining = formatCount(year - getYear(today), "year", "years");
  const distance = year === getYear(today) ? "this year" : `${remaining} from now`;
  return `expected to last until ${year}, ${distance}. ${cost}`;
}

function describeSetAside(systems, today) {
  const { totalCents, monthlySetAsideCents } = createTenYearPlan(systems, today);
  if (totalCents === 0) return "";
  return `\nSetting aside ${formatWholeDollars(monthlySetAsideCents)} a month covers the typical cost of the next 10 years.`;
}

export const forecastReplacementsTool = {
  name: "forecast_replacements",
  description: "When systems will need replacing, the typical cost, and what to save.",
  parameters: { ...SUBJECT, ...PERIOD },
  run(record, { subject, period: phrase }) {
    const { today } = record;
    const { systems, emptyResult } = selectSystems(record, subject);
    if (emptyResult) return emptyResult;
    const describeSystem = (system) => describeForecast(system, today);
    if (subject) return describeEachSystem("Expected replacements:", systems, describeSystem);

    const { to } = phrase ? parsePeriod(phrase, { today, isFuture: true }) : {};
    const forecasts = systems
      .filter((system) => system.installYear)
      .map((system) => getSystemForecast(system, today))
      .sort((first, second) => first.year - second.year);
    const dueSystems = forecasts
      .filter(({ year }) => !to || year <= getYear(to))
      .map(({ system }) => system);
    const scope = to && `by the end of ${getYear(to)}`;
    const list =
      dueSystems.length === 0
        ? `${joinWords("No replacement is forecast", scope)}.`
        : formatList(
            `${joinWords("Expected replacements", scope)}, soonest first:`,
            dueSystems,
            (system) => `${system.label}: ${describeSystem(system)}`,
          );
    const undatedCount = systems.length - forecasts.length;
    const undatedNote = `\n${formatCount(undatedCount, "system has", "systems have")} no install year, so no forecast.`;
    return {
      text:
        list +
        (phrase ? "" : describeSetAside(systems, today)) +
        (undatedCount > 0 ? undatedNote : ""),
      links: dueSystems.map(createSystemLink),
    };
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
  parameters: { ...SUBJECT, ...PERIOD },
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
    if (covered.length === 0)
      return { text: `${joinWords("I found no warranty", scope)} in your record.` };
    return describeEachSystem(`${joinWords("Your warranties", scope)}:`, covered, describeSystem);
  },
};
