import { createSlice, isAnyOf, original } from "@reduxjs/toolkit";

import { isResumeAction } from "../device/deviceSlice";
import { accountRestored } from "../persistence/persistenceActions";
import { homeDownloaded, homeRemoved, itemAcknowledged } from "../record/recordSlice";
import { sessionEnded } from "../session/sessionSlice";
import {
  addItem,
  findNextItem,
  HOME_UNAVAILABLE,
  prependItems,
  REFERENCE_FIELDS,
} from "./queueItems";

const initialState = {
  items: [],
  // Items whose first write to storage is running. They may yet be undone.
  unstoredItemIds: [],
  // "due", "running" or "done": the download of every home's changes.
  refreshStatus: "due",
  hasRefreshed: false,
  // Why the latest sync attempt failed; null after a success.
  error: null,
};

function findItem(state, itemId) {
  return state.items.find((item) => item.id === itemId);
}

function removeUnstoredIds(state, itemIds) {
  state.unstoredItemIds = state.unstoredItemIds.filter((id) => !itemIds.includes(id));
}

function unlinkRow(items, rowId) {
  for (const item of items) {
    for (const field of REFERENCE_FIELDS) {
      if (item.values[field] === rowId) item.values[field] = null;
    }
  }
}

const syncQueueSlice = createSlice({
  name: "syncQueue",
  initialState,
  reducers: {
    itemsQueued(state, { payload: items }) {
      state.items = items.reduce(addItem, original(state.items));
      state.unstoredItemIds.push(...items.map((item) => item.id));
    },
    itemsStored(state, { payload: itemIds }) {
      removeUnstoredIds(state, itemIds);
    },
    /** Undoes an `itemsQueued` that could not be stored. */
    itemsReverted(state, { payload: { itemIds, replacedItems } }) {
      removeUnstoredIds(state, itemIds);
      const otherItems = state.items.filter((item) => !itemIds.includes(item.id));
      state.items = [...otherItems, ...replacedItems].sort(
        (first, second) => first.sequence - second.sequence,
      );
    },
    photoUploaded(state, { payload: { itemId, photoId } }) {
      const photo = findItem(state, itemId)?.photos.find(({ id }) => id === photoId);
      if (photo) photo.isUploaded = true;
    },
    photoUploadsReset(state, { payload: itemId }) {
      for (const photo of findItem(state, itemId)?.photos ?? []) photo.isUploaded = false;
    },
    itemRejected(state, { payload: { itemId, error } }) {
      const item = findItem(state, itemId);
      if (item) item.error = error;
    },
    rowRetried(state, { payload: rowId }) {
      for (const item of state.items) {
        if (item.subjectId === rowId) item.error = null;
      }
    },
    /** Makes the server's values the base of a conflicting update, so that it overwrites them. */
    conflictOverridden(state, { payload: { itemId, baseValues, restoreItems } }) {
      Object.assign(findItem(state, itemId), { baseValues, error: null });
      state.items = prependItems(state.items, restoreItems);
    },
    rowDiscarded(state, { payload: rowId }) {
      const wasNeverCreated = state.items.some(
        (item) => item.subjectId === rowId && item.operation === "create",
      );
      state.items = state.items.filter((item) => item.subjectId !== rowId);
      if (wasNeverCreated) unlinkRow(state.items, rowId);
    },
    refreshRequested(state) {
      state.refreshStatus = "due";
    },
    refreshStarted(state) {
      state.refreshStatus = "running";
    },
    refreshFinished(state) {
      state.hasRefreshed = true;
      // A request that arrived during the refresh stays due.
      if (state.refreshStatus === "running") state.refreshStatus = "done";
    },
    syncSucceeded(state) {
      state.error = null;
    },
    syncFailed(state, { payload: error }) {
      state.error = error;
      state.refreshStatus = "due";
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(accountRestored, (state, { payload }) => {
        state.items = payload.items;
      })
      .addCase(itemAcknowledged, (state, { payload }) => {
        state.items = original(state.items).filter((item) => item.id !== payload.item.id);
      })
      .addCase(homeDownloaded, (state, { payload }) => {
        state.items = prependItems(original(state.items), payload.recoveryItems);
      })
      .addCase(homeRemoved, (state, { payload: homeId }) => {
        for (const item of state.items) {
          if (item.homeId === homeId) item.error = { code: HOME_UNAVAILABLE };
        }
      })
      .addCase(sessionEnded, () => initialState)
      .addMatcher(isResumeAction, (state) => {
        state.refreshStatus = "due";
      });
  },
  selectors: {
    selectItems: (state) => state.items,
    selectNextItem(state) {
      const item = findNextItem(state.items);
      return state.unstoredItemIds.includes(item?.id) ? undefined : item;
    },
    selectRefreshStatus: (state) => state.refreshStatus,
    selectHasRefreshed: (state) => state.hasRefreshed,
    selectSyncError: (state) => state.error,
  },
});

export const syncQueueReducer = syncQueueSlice.reducer;
export const {
  itemsQueued,
  itemsStored,
  itemsReverted,
  photoUploaded,
  photoUploadsReset,
  itemRejected,
  rowRetried,
  conflictOverridden,
  rowDiscarded,
  refreshRequested,
  refreshStarted,
  refreshFinished,
  syncSucceeded,
  syncFailed,
} = syncQueueSlice.actions;
export const {
  selectItems,
  selectNextItem,
  selectRefreshStatus,
  selectHasRefreshed,
  selectSyncError,
} = syncQueueSlice.selectors;

/** Matches the actions after which another item may be ready to send. */
export const isQueueEdit = isAnyOf(
  itemsStored,
  itemsReverted,
  rowRetried,
  conflictOverridden,
  rowDiscarded,
);
