// Each thunk resolves once its change is in the stored sync queue, and rejects if storing fails.

import { enqueueChanges } from "../syncQueue/syncQueueThunks";
import { buildDelete, buildEntryCreate, buildUpdate, buildUpdateById } from "./recordChanges";
import { selectEntryById } from "./recordSelectors";

/** Resolves to the entry's id, which is generated unless `values` has one. */
export function createEntry(values) {
  return async (dispatch, _getState, { services }) => {
    const id = values.id ?? services.createId();
    await dispatch(enqueueChanges((state) => buildEntryCreate(state, { ...values, id })));
    return id;
  };
}

/** @param {object} entry The entry as the user saw it, which is the base for conflict detection. */
export function updateEntry(entry, values) {
  const photoIds = values.photos?.map((photo) => photo.id);
  return enqueueChanges(() => buildUpdate("entry", entry, { ...values, photoIds }));
}

export function deleteEntry(entryId) {
  return enqueueChanges((state) => buildDelete(state, "entry", entryId));
}

export function restoreEntry(entryId) {
  return enqueueChanges((state) => [
    { resource: "entry", operation: "restore", row: selectEntryById(state, entryId) },
  ]);
}

/** Changes the facts of the current home. */
export function updateHome(values) {
  return enqueueChanges((state) => buildUpdateById(state, "home", null, values));
}
