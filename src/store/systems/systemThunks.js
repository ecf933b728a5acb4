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

/** Saves a system together with the entry that records its tagging or replacement. */
export function saveSystemWithEntry(systemId, values, entry) {
  return async (dispatch) => {
    await dispatch(saveSystem(systemId, values));
    await dispatch(createEntry({ ...entry, systemId }));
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
