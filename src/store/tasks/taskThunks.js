// The server only stores tasks, so each action is composed here from queued writes.

import { getDoneChanges, getNextServiceDue } from "@homestamp/domain/tasks";

import { selectTaskById, selectTasks } from "../record/recordSelectors";
import {
  createEntry,
  createTask,
  deleteEntry,
  updateSystem,
  updateTask,
} from "../record/recordWrites";
import { selectTaskSuggestions } from "./taskSelectors";

function updateNextServiceDue(systemIds) {
  return async (dispatch, getState) => {
    for (const systemId of new Set(systemIds.filter(Boolean))) {
      const nextServiceDue = getNextServiceDue(selectTasks(getState()), systemId);
      await dispatch(updateSystem(systemId, { nextServiceDue }));
    }
  };
}

export function addTask(values) {
  return async (dispatch) => {
    await dispatch(createTask(values));
    await dispatch(updateNextServiceDue([values.systemId]));
  };
}

/** Skips any of `suggestions` that the owner added in the meantime. */
export function addSuggestedTasks(suggestions) {
  return async (dispatch, getState) => {
    for (const suggestion of suggestions) {
      const isStillSuggested = selectTaskSuggestions(getState()).some(
        ({ templateCode, systemId }) =>
          templateCode === suggestion.templateCode && systemId === suggestion.systemId,
      );
      if (isStillSuggested) await dispatch(addTask(suggestion));
    }
  };
}

export function changeTask(taskId, changes) {
  return async (dispatch, getState) => {
    const previousSystemId = selectTaskById(getState(), taskId).systemId;
    await dispatch(updateTask(taskId, changes));
    await dispatch(updateNextServiceDue([previousSystemId, changes.systemId]));
  };
}

/** @param {{id, date, costCents?, photos?}} entry The entry that records the work. */
export function completeTask(task, entry) {
  return async (dispatch) => {
    const { title: description, systemId } = task;
    await dispatch(createEntry({ ...entry, type: "repair", description, systemId }));
    await dispatch(changeTask(task.id, getDoneChanges(task, entry.date)));
  };
}

/** Restores the schedule that `task` had before it was done, skipped or removed. */
export function revertTask({ id, dueOn, lastDoneOn = null }) {
  return changeTask(id, { dueOn, lastDoneOn, isArchived: false });
}

export function revertTaskCompletion(task, entryId) {
  return async (dispatch) => {
    await dispatch(deleteEntry(entryId));
    await dispatch(revertTask(task));
  };
}
