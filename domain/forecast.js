import { getYear } from "./dates.js";
import { getReplacementCost } from "./systemTypes.js";

const PLAN_YEAR_COUNT = 10;
const SET_ASIDE_STEP_CENTS = 500;

/**
 * When `system` reaches the end of its expected life, and what a new one costs.
 * @returns {{system, year, isOverdue, costLowCents, costHighCents} | null} Null without an install
 *   year. `year` is in the past when `isOverdue` is true.
 */
export function getSystemForecast(system, today) {
  if (!system.installYear) return null;
  const year = system.installYear + system.expectedLifeYears;
  const isOverdue = year < getYear(today);
  return { system, year, isOverdue, ...getReplacementCost(system.kind, system.subtype) };
}

/** Forecasts of the active systems that are due by the plan's last year, earliest first. */
export function getForecasts(systems, today) {
  return systems
    .filter((system) => !system.isArchived && system.installYear)
    .map((system) => getSystemForecast(system, today))
    .filter(({ year }) => year < getYear(today) + PLAN_YEAR_COUNT)
    .sort((first, second) => first.year - second.year);
}

// An overdue system is replaced in `firstYear`, and its successor wears out one life later.
function isReplacedInYear(forecast, year, firstYear) {
  const yearsSinceReplacement = year - Math.max(forecast.year, firstYear);
  return (
    yearsSinceReplacement >= 0 && yearsSinceReplacement % forecast.system.expectedLifeYears === 0
  );
}

function sumTypicalCosts(forecasts) {
  return forecasts.reduce(
    (sum, { costLowCents, costHighCents }) => sum + (costLowCents + costHighCents) / 2,
    0,
  );
}

/**
 * Replacements in the ten calendar years that start with the current one, each at the midpoint of
 * its cost range. `monthlySetAsideCents` spreads the total evenly and rounds up to $5.
 * @returns {{years: {year, forecasts, costCents}[], totalCents, monthlySetAsideCents}}
 */
export function createTenYearPlan(systems, today) {
  const firstYear = getYear(today);
  const allForecasts = getForecasts(systems, today);
  const years = Array.from({ length: PLAN_YEAR_COUNT }, (_, index) => {
    const year = firstYear + index;
    const forecasts = allForecasts.filter((forecast) =>
      isReplacedInYear(forecast, year, firstYear),
    );
    return { year, forecasts, costCents: sumTypicalCosts(forecasts) };
  });

  const totalCents = years.reduce((sum, { costCents }) => sum + costCents, 0);
  const monthlyCents = totalCents / (PLAN_YEAR_COUNT * 12);
  const monthlySetAsideCents =
    Math.ceil(monthlyCents / SET_ASIDE_STEP_CENTS) * SET_ASIDE_STEP_CENTS;
  return { years, totalCents, monthlySetAsideCents };
}
