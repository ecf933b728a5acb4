import { addDays, getYear } from "./dates.js";
import { TASK_TEMPLATES } from "./taskTemplates.js";

const DAYS_BETWEEN_FIRST_DUE_DATES = 7;

function getNextSeasonalDate(months, today) {
  const years = [getYear(today), getYear(today) + 1];
  const dates = years.flatMap((year) =>
    months.map((month) => `${year}-${String(month).padStart(2, "0")}-15`),
  );
  return dates.find((date) => date > today);
}

function getMatchingSystemIds(template, systems) {
  if (!template.kind) return [null];
  return systems
    .filter((system) => !system.isArchived && system.kind === template.kind)
    .filter((system) => !template.subtypes || template.subtypes.includes(system.subtype ?? null))
    .map((system) => system.id);
}

/**
 * The template tasks that fit `systems` and that the home has never had, earliest first. A seasonal
 * task is due in its next season. The others start a week apart, so they never arrive together.
 * @returns {{templateCode, systemId, intervalCount, intervalUnit, dueOn}[]}
 */
export function suggestTasks({ systems, tasks, today }) {
  const matches = TASK_TEMPLATES.flatMap((template) =>
    getMatchingSystemIds(template, systems).map((systemId) => ({ template, systemId })),
  );
  const yearRoundMatches = matches.filter(({ template }) => !template.months);

  function getFirstDueDate(match) {
    if (match.template.months) return getNextSeasonalDate(match.template.months, today);
    return addDays(today, (yearRoundMatches.indexOf(match) + 1) * DAYS_BETWEEN_FIRST_DUE_DATES);
  }

  function hasTask({ template, systemId }) {
    return tasks.some(
      (task) => task.templateCode === template.code && (!systemId || task.systemId === systemId),
    );
  }

  return matches
    .filter((match) => !hasTask(match))
    .map((match) => ({
      templateCode: match.template.code,
      systemId: match.systemId,
      intervalCount: match.template.intervalCount,
      intervalUnit: match.template.intervalUnit,
      dueOn: getFirstDueDate(match),
    }))
    .sort((first, second) => first.dueOn.localeCompare(second.dueOn));
}
