import { selectSystemById, selectTasks } from "../record/recordSelectors";
import {
  archiveSystem,
  archiveTask,
  createEntry,
  createSystem,
  updateSystem,
} from "../record/recordWrites";

/** Creates the system, or updates it when `systemId` exists. */
export function saveSystem(systemId, values) {
  return (dispatch, getState) => {
    const isNew = !selectSystemById(getState(), systemId);
    return dispatch(
      isNew ? createSystem({ id: systemId, ...values }) : updateSystem(systemId, values),
    );
  };
}

/** Saves a new or existing system together with the entry that records its tagging. */
export function tagSystem(systemId, values, entry) {
  return async (dispatch) => {
    await dispatch(saveSystem(systemId, values));
    await dispatch(createEntry({ ...entry, systemId }));
  };
}

/** Stores `entry` first, because it holds the old unit's details that `changes` overwrite. */
export function replaceSystem(systemId, changes, entry) {
  return async (dispatch) => {
    await dispatch(createEntry({ ...entry, systemId }));
    await dispatch(updateSystem(systemId, changes));
  };
}

/** Archives a system and its tasks. Its entries stay. */
export function removeSystem(systemId) {
  return async (dispatch, getState) => {
    const tasks = selectTasks(getState()).filter((task) => task.systemId === systemId);
    for (const task of tasks) await dispatch(archiveTask(task.id));
    await dispatch(archiveSystem(systemId));
  };
}
