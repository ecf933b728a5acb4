// The server only stores tasks, so each action is composed here from queued writes.

import { getDoneChanges, getNextServiceDue } from "@homestamp/domain/tasks";

import {
  buildCreate,
  buildDelete,
  buildEntryCreate,
  buildUpdate,
  buildUpdateById,
} from "../record/recordChanges";
import { selectAllTasks, selectTaskById } from "../record/recordSelectors";
import { enqueueChanges } from "../syncQueue/syncQueueThunks";
import { selectTaskSuggestions } from "./taskSelectors";

/** @param {object[]} tasks All of the home's tasks as they will be after the write. */
function buildServiceDueUpdates(state, tasks, systemIds) {
  return [...new Set(systemIds.filter(Boolean))].flatMap((systemId) => {
    const nextServiceDue = getNextServiceDue(tasks, systemId);
    return buildUpdateById(state, "system", systemId, { nextServiceDue });
  });
}

function buildTaskCreates(state, newTasks) {
  const systemIds = newTasks.map((task) => task.systemId);
  return [
    ...newTasks.flatMap((task) => buildCreate(state, "task", task)),
    ...buildServiceDueUpdates(state, [...selectAllTasks(state), ...newTasks], systemIds),
  ];
}

function buildTaskUpdate(state, taskId, values) {
  const task = selectTaskById(state, taskId);
  const otherTasks = selectAllTasks(state).filter(({ id }) => id !== taskId);
  const tasks = [...otherTasks, { ...task, ...values }];
  return [
    ...buildUpdate("task", task, values),
    ...buildServiceDueUpdates(state, tasks, [task.systemId, values.systemId]),
  ];
}

function buildTaskRevert(state, { id, dueOn, lastDoneOn = null }) {
  return buildTaskUpdate(state, id, { dueOn, lastDoneOn, isArchived: false });
}

function isStillSuggested(state, { templateCode, systemId }) {
  return selectTaskSuggestions(state).some(
    (suggestion) => suggestion.templateCode === templateCode && suggestion.systemId === systemId,
  );
}

/** @param {object} task The fields of POST /tasks, with its `id`. */
export function addTask(task) {
  return enqueueChanges((state) => buildTaskCreates(state, [task]));
}

/** Skips any of `suggestions` that the owner added in the meantime. */
export function addSuggestedTasks(suggestions) {
  return enqueueChanges((state, createId) => {
    const newTasks = suggestions
      .filter((suggestion) => isStillSuggested(state, suggestion))
      .map((suggestion) => ({ ...suggestion, id: createId() }));
    return buildTaskCreates(state, newTasks);
  });
}

export function changeTask(taskId, values) {
  return enqueueChanges((state) => buildTaskUpdate(state, taskId, values));
}

/** @param {{id, date, costCents?, photos?}} entry The entry that records the work. */
export function completeTask(task, entry) {
  const { title: description, systemId } = task;
  return enqueueChanges((state) => [
    ...buildEntryCreate(state, { ...entry, type: "repair", description, systemId }),
    ...buildTaskUpdate(state, task.id, getDoneChanges(task, entry.date)),
  ]);
}

/** Restores the schedule that `task` had before it was done, skipped or removed. */
export function revertTask(task) {
  return enqueueChanges((state) => buildTaskRevert(state, task));
}

export function revertTaskCompletion(task, entryId) {
  return enqueueChanges((state) => [
    ...buildDelete(state, "entry", entryId),
    ...buildTaskRevert(state, task),
  ]);
}
