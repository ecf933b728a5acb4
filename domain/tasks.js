import { addDays, addMonths } from "./dates.js";

export const INTERVAL_UNITS = ["day", "week", "month", "year"];

const DUE_SOON_DAYS = 30;

function addIntervals(date, { intervalCount, intervalUnit }, repetitionCount) {
  const unitCount = intervalCount * repetitionCount;
  if (intervalUnit === "day") return addDays(date, unitCount);
  if (intervalUnit === "week") return addDays(date, unitCount * 7);
  if (intervalUnit === "month") return addMonths(date, unitCount);
  return addMonths(date, unitCount * 12);
}

export function isRecurringTask(task) {
  return Boolean(task.intervalUnit);
}

/** The fields that change when `task` is done. The next interval starts on `doneOn`. */
export function getDoneChanges(task, doneOn) {
  if (!isRecurringTask(task)) return { lastDoneOn: doneOn, isArchived: true };
  return { lastDoneOn: doneOn, dueOn: addIntervals(doneOn, task, 1) };
}

/**
 * The fields that change when `task` is skipped. It moves to the first later occurrence that is
 * after `today`, counted from the due date, so that a seasonal task keeps its season.
 */
export function getSkipChanges(task, today) {
  if (!isRecurringTask(task)) return { isArchived: true };
  let repetitionCount = 1;
  while (addIntervals(task.dueOn, task, repetitionCount) <= today) repetitionCount += 1;
  return { dueOn: addIntervals(task.dueOn, task, repetitionCount) };
}

/** The tasks that are not archived, earliest due date first. */
export function getActiveTasks(tasks) {
  return tasks
    .filter((task) => !task.isArchived)
    .sort((first, second) => first.dueOn.localeCompare(second.dueOn));
}

/** Splits the active tasks into overdue, due within 30 days, and later. */
export function groupTasks(tasks, today) {
  const activeTasks = getActiveTasks(tasks);
  const lastSoonDate = addDays(today, DUE_SOON_DAYS);
  return {
    overdue: activeTasks.filter(({ dueOn }) => dueOn < today),
    soon: activeTasks.filter(({ dueOn }) => dueOn >= today && dueOn <= lastSoonDate),
    later: activeTasks.filter(({ dueOn }) => dueOn > lastSoonDate),
  };
}

/** A system's `nextServiceDue`: the earliest due date of its active tasks, or null. */
export function getNextServiceDue(tasks, systemId) {
  return getActiveTasks(tasks).find((task) => task.systemId === systemId)?.dueOn ?? null;
}
