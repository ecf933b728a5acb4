import {
  buildCreate,
  buildDelete,
  buildEntryCreate,
  buildUpdateById,
} from "../record/recordChanges";
import { selectSystemById, selectTasks } from "../record/recordSelectors";
import { enqueueChanges } from "../syncQueue/syncQueueThunks";

function buildSystemSave(state, systemId, values) {
  return selectSystemById(state, systemId)
    ? buildUpdateById(state, "system", systemId, values)
    : buildCreate(state, "system", { ...values, id: systemId });
}

/** Creates the system, or updates it when `systemId` exists. */
export function saveSystem(systemId, values) {
  return enqueueChanges((state) => buildSystemSave(state, systemId, values));
}

/** Saves a new or existing system together with the entry that records its tagging. */
export function tagSystem(systemId, values, entry) {
  return enqueueChanges((state) => [
    ...buildSystemSave(state, systemId, values),
    ...buildEntryCreate(state, { ...entry, systemId }),
  ]);
}

/** Sends `entry` first, because it holds the old unit's details that `values` overwrite. */
export function replaceSystem(systemId, values, entry) {
  return enqueueChanges((state) => [
    ...buildEntryCreate(state, { ...entry, systemId }),
    ...buildUpdateById(state, "system", systemId, values),
  ]);
}

/** Archives a system and its tasks. Its entries stay. */
export function removeSystem(systemId) {
  return enqueueChanges((state) => [
    ...selectTasks(state)
      .filter((task) => task.systemId === systemId)
      .flatMap((task) => buildDelete(state, "task", task.id)),
    ...buildDelete(state, "system", systemId),
  ]);
}
