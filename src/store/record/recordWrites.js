// Each thunk resolves once its change is in the stored sync queue, and rejects if storing fails.

import { getLocalDate } from "@homestamp/domain/dates";

import { enqueueChange } from "../syncQueue/syncQueueThunks";
import { getFieldChanges } from "./fieldChanges";
import {
  selectCurrentHome,
  selectCurrentHomeId,
  selectEntryById,
  selectSystemById,
  selectTaskById,
} from "./recordSelectors";

const ROW_SELECTORS = {
  home: selectCurrentHome,
  system: selectSystemById,
  task: selectTaskById,
  entry: selectEntryById,
};

/** Resolves to the row's id. A repeated `id`, as from a double tap, creates no second row. */
function createRow(resource, { id, homeId, ...values }, photos) {
  return async (dispatch, getState, { services }) => {
    const row = {
      ...values,
      id: id ?? services.createId(),
      homeId: homeId ?? selectCurrentHomeId(getState()),
    };
    if (!ROW_SELECTORS[resource](getState(), row.id)) {
      await dispatch(enqueueChange({ resource, operation: "create", row, values, photos }));
    }
    return row.id;
  };
}

function updateRow(resource, row, newValues, photos) {
  return async (dispatch) => {
    const changes = getFieldChanges(row, newValues);
    if (Object.keys(changes.values).length === 0) return;
    await dispatch(enqueueChange({ resource, operation: "update", row, ...changes, photos }));
  };
}

function updateRowById(resource, id, newValues) {
  return (dispatch, getState) =>
    dispatch(updateRow(resource, ROW_SELECTORS[resource](getState(), id), newValues));
}

function enqueueOperation(resource, operation, id) {
  return (dispatch, getState) =>
    dispatch(enqueueChange({ resource, operation, row: ROW_SELECTORS[resource](getState(), id) }));
}

/** @param {object} values The fields of POST /entries, with `photos` in place of `photoIds`. */
export function createEntry({ photos = [], ...values }) {
  const photoIds = photos.map((photo) => photo.id);
  return createRow("entry", { ...values, photoIds, capturedOn: getLocalDate(new Date()) }, photos);
}

/** @param {object} entry The entry as the user saw it, which is the base for conflict detection. */
export function updateEntry(entry, { photos, ...values }) {
  const photoIds = photos?.map((photo) => photo.id);
  return updateRow("entry", entry, { ...values, photoIds }, photos);
}

export const deleteEntry = (entryId) => enqueueOperation("entry", "delete", entryId);
export const restoreEntry = (entryId) => enqueueOperation("entry", "restore", entryId);

export const createSystem = (values) => createRow("system", values);
export const updateSystem = (systemId, changes) => updateRowById("system", systemId, changes);
export const archiveSystem = (systemId) => enqueueOperation("system", "delete", systemId);

export const createTask = (values) => createRow("task", values);
export const updateTask = (taskId, changes) => updateRowById("task", taskId, changes);
export const archiveTask = (taskId) => enqueueOperation("task", "delete", taskId);

/** Changes the facts of the current home. */
export const updateHome = (changes) => updateRowById("home", null, changes);
