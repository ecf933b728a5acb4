import { saveAccount } from "../persistence/accountDocuments";
import { pickFields } from "../record/fieldChanges";
import { getRow } from "../record/homeRecord";
import { selectHomeRecord } from "../record/recordSlice";
import { removePhotoFiles, savePhotoFiles } from "./queuedPhotos";
import { createItem } from "./queueItems";
import {
  conflictOverridden,
  itemsQueued,
  itemsReverted,
  itemsStored,
  rowDiscarded,
  rowRetried,
  selectItems,
} from "./syncQueueSlice";

async function createItemWithPhotos(services, { photos = [], ...change }) {
  const photoFiles = await savePhotoFiles(services, photos);
  return createItem(services.createId(), { ...change, photos: photoFiles });
}

/**
 * Queues the changes of one user action and resolves once they are stored. They are stored in one
 * write, and none is sent before it succeeds. If it fails, all of them are undone.
 * @param {(state: object, createId: () => string) => object[]} buildChanges Returns arguments of
 *   `createItem`, in sending order.
 */
export function enqueueChanges(buildChanges) {
  return async (dispatch, getState, { documents, services }) => {
    const { userId } = getState().record;
    const changes = buildChanges(getState(), services.createId);
    const items = await Promise.all(
      changes.map((change) => createItemWithPhotos(services, change)),
    );
    const itemIds = items.map((item) => item.id);
    if (!userId || userId !== getState().record.userId) {
      throw new Error(`The session ended before items ${itemIds.join(", ")} were queued`);
    }

    const previousItems = selectItems(getState());
    dispatch(itemsQueued(items));
    const queuedItems = new Set(selectItems(getState()));
    const replacedItems = previousItems.filter((previous) => !queuedItems.has(previous));
    try {
      await saveAccount(documents, getState());
    } catch (error) {
      dispatch(itemsReverted({ itemIds, replacedItems }));
      await removePhotoFiles(services, items, selectItems(getState()));
      throw error;
    }
    dispatch(itemsStored(itemIds));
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
