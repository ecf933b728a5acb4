import { createSelector } from "@reduxjs/toolkit";

import { getRow } from "../record/homeRecord";
import { applyItem } from "../record/queuedRows";
import { selectAnchors } from "../record/recordSelectors";
import { selectHomeRecords } from "../record/recordSlice";
import { findStoppedItems } from "./queueItems";
import { selectItems } from "./syncQueueSlice";

const selectSyncStatuses = createSelector([selectItems], (items) => {
  const statuses = new Map(items.map((item) => [item.subjectId, "pending"]));
  for (const item of findStoppedItems(items)) statuses.set(item.subjectId, "needsAttention");
  return statuses;
});

/** @returns {"pending" | "needsAttention" | null} Null when the server has all of the row. */
export function selectSyncStatus(state, rowId) {
  return selectSyncStatuses(state).get(rowId) ?? null;
}

/** Counts rows, not queue items: two edits of one entry are one unsynced change. */
export function selectUnsyncedCount(state) {
  return selectSyncStatuses(state).size;
}

export const selectAttentionCount = createSelector(
  [selectSyncStatuses],
  (statuses) => [...statuses.values()].filter((status) => status === "needsAttention").length,
);

/** One element for each row with queued writes, in queue order, across all homes. */
export const selectUnsyncedRows = createSelector(
  [selectItems, selectHomeRecords, selectSyncStatuses],
  (items, homeRecords, statuses) => {
    const itemsByRowId = new Map([...statuses.keys()].map((rowId) => [rowId, []]));
    for (const item of items) itemsByRowId.get(item.subjectId).push(item);

    return [...itemsByRowId].map(([id, rowItems]) => {
      const { resource, homeId } = rowItems[0];
      const serverRow = getRow(homeRecords[homeId], resource, id);
      return {
        id,
        resource,
        homeId,
        status: statuses.get(id),
        items: rowItems,
        failedItem: rowItems.find((item) => item.error),
        serverRow,
        localRow: rowItems.reduce(applyItem, serverRow),
      };
    });
  },
);

/** The relative path of a photo's file while it is queued, else undefined. */
export function selectQueuedPhotoPath(state, photoId) {
  const photos = selectItems(state).flatMap((item) => item.photos);
  return photos.find((photo) => photo.id === photoId)?.path;
}

/** The first anchor that covers the entry as it is now, or undefined. */
export function selectEntryAnchor(state, entry) {
  if (selectSyncStatus(state, entry.id)) return undefined;
  return selectAnchors(state).find((anchor) => anchor.eventCount > entry.eventSequence);
}
