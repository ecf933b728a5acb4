import { saveAccount } from "../persistence/accountDocuments";
import { pickFields } from "../record/fieldChanges";
import { getRow } from "../record/homeRecord";
import { selectHomeRecord } from "../record/recordSlice";
import { removePhotoFiles, savePhotoFiles } from "./queuedPhotos";
import { createItem } from "./queueItems";
import {
  conflictOverridden,
  itemQueued,
  itemReverted,
  rowDiscarded,
  rowRetried,
  selectItems,
} from "./syncQueueSlice";

/** Queues one write and resolves once it is stored. If storing fails, the write is undone. */
export function enqueueChange({ photos = [], ...change }) {
  return async (dispatch, getState, { documents, services }) => {
    const { userId } = getState().record;
    const photoFiles = await savePhotoFiles(services, photos);
    const item = createItem(services.createId(), { ...change, photos: photoFiles });
    if (!userId || userId !== getState().record.userId) {
      throw new Error(`The session ended before item ${item.id} was queued`);
    }

    const previousItems = selectItems(getState());
    dispatch(itemQueued(item));
    const queuedItems = new Set(selectItems(getState()));
    const replacedItems = previousItems.filter((previous) => !queuedItems.has(previous));
    try {
      await saveAccount(documents, getState());
    } catch (error) {
      dispatch(itemReverted({ itemId: item.id, replacedItems }));
      throw error;
    }
    await removePhotoFiles(services, replacedItems, [...queuedItems]);
  };
}

export function retryRow(rowId) {
  return (dispatch, getState, { documents }) => {
    dispatch(rowRetried(rowId));
    return saveAccount(documents, getState());
  };
}

/** Drops every queued write of one row. Rows that link to a discarded new row are unlinked. */
export function discardRow(rowId) {
  return async (dispatch, getState, { documents, services }) => {
    const discardedItems = selectItems(getState()).filter((item) => item.subjectId === rowId);
    dispatch(rowDiscarded(rowId));
    await saveAccount(documents, getState());
    await removePhotoFiles(services, discardedItems);
  };
}

/** Sends a conflicting entry update over another device's edit or deletion. */
export function overrideConflict(item) {
  return (dispatch, getState, { documents, services }) => {
    const row = getRow(selectHomeRecord(getState(), item.homeId), "entry", item.subjectId);
    const baseValues = pickFields(row, Object.keys(item.values));
    const restoreItems = row.deletedAt
      ? [createItem(services.createId(), { resource: "entry", operation: "restore", row })]
      : [];
    dispatch(conflictOverridden({ itemId: item.id, baseValues, restoreItems }));
    return saveAccount(documents, getState());
  };
}
