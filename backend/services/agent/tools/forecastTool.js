import { getYear } from "@homestamp/domain/dates";
import { createTenYearPlan, getSystemForecast } from "@homestamp/domain/forecast";
import { formatWholeDollars } from "@homestamp/domain/money";
import { getReplacementCost } from "@homestamp/domain/systemTypes";
import { formatCount } from "../../../views/passport/format.js";
import { parsePeriod } from "../language/periods.js";
import { createSystemLink } from "./links.js";
import { describeEachSystem, selectSystems } from "./selectSystems.js";
import { formatList, formatPriceRange, joinWords } from "./wording.js";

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
  return `Setting aside ${formatWholeDollars(monthlySetAsideCents)} a month covers the typical cost of the next 10 years.`;
}

/** A period with an end also covers earlier years, since those replacements are due by then. */
function createYearFilter({ from, to }) {
  if (to) return { label: `by the end of ${getYear(to)}`, test: (year) => year <= getYear(to) };
  if (from) return { label: `from ${getYear(from)} on`, test: (year) => year >= getYear(from) };
  return { test: () => true };
}

function listForecasts(systems, periodPhrase, today) {
  const period = periodPhrase ? parsePeriod(periodPhrase, { today, isFuture: true }) : {};
  const { label, test } = createYearFilter(period);
  const datedSystems = systems.filter((system) => system.installYear);
  const dueSystems = datedSystems
    .map((system) => getSystemForecast(system, today))
    .filter(({ year }) => test(year))
    .sort((first, second) => first.year - second.year)
    .map(({ system }) => system);

  const list =
    dueSystems.length === 0
      ? `${joinWords("No replacement is forecast", label)}.`
      : formatList(
          `${joinWords("Expected replacements", label)}, soonest first:`,
          dueSystems,
          (system) => `${system.label}: ${describeForecast(system, today)}`,
        );
  const undatedCount = systems.length - datedSystems.length;
  const lines = [
    list,
    !periodPhrase && describeSetAside(systems, today),
    undatedCount > 0 &&
      `${formatCount(undatedCount, "system has", "systems have")} no install year, so no forecast.`,
  ];
  return { text: lines.filter(Boolean).join("\n"), links: dueSystems.map(createSystemLink) };
}

export const forecastReplacementsTool = {
  name: "forecast_replacements",
  description: "When systems will need replacing, the typical cost, and what to save.",
  parameters: { subject: { type: "string" }, period: { type: "string" } },
  run(record, { subject, period }) {
    const { systems, emptyResult } = selectSystems(record, subject);
    if (emptyResult) return emptyResult;
    if (!subject) return listForecasts(systems, period, record.today);
    return describeEachSystem("Expected replacements:", systems, (system) =>
      describeForecast(system, record.today),
    );
  },
};
