import { SYSTEM_KINDS } from "@homestamp/domain/systemTypes";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { selectIsOnline } from "../device/deviceSlice";
import { selectHasRefreshed, selectItems, selectSyncError } from "../syncQueue/syncQueueSlice";
import { createHomeRecord, listRows } from "./homeRecord";
import { applyItems } from "./queuedRows";
import { selectHomeRecord, selectHomeRecords, selectIsAccountRestored } from "./recordSlice";

const EMPTY_HOME_RECORD = createHomeRecord();

// Keeps the previous array when its elements are unchanged, so dependent selectors do not rerun.
const STABLE_ARRAY = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } };

function compareText(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function compareByCreation(first, second) {
  return compareText(first.createdAt, second.createdAt) || compareText(first.id, second.id);
}

function compareByKind(first, second) {
  const kindOrder = SYSTEM_KINDS.indexOf(first.kind) - SYSTEM_KINDS.indexOf(second.kind);
  return kindOrder || compareByCreation(first, second);
}

function compareNewestFirst(first, second) {
  return compareText(second.date, first.date) || compareByCreation(second, first);
}

function sortByDate(rowsByDate) {
  return Object.values(rowsByDate).sort((first, second) => compareText(first.date, second.date));
}

export const selectHomes = createSelector(
  [selectHomeRecords, selectItems],
  (homeRecords, items) => {
    const homes = Object.values(homeRecords).map(({ details }) => details.home);
    const homeItems = items.filter((item) => item.resource === "home");
    return applyItems(homes, homeItems).sort(compareByCreation);
  },
  STABLE_ARRAY,
);

/** The home chosen in the switcher, else the oldest. Null when the account has no home. */
export function selectCurrentHome(state) {
  const homes = selectHomes(state);
  return homes.find((home) => home.id === state.settings.currentHomeId) ?? homes[0] ?? null;
}

export function selectCurrentHomeId(state) {
  return selectCurrentHome(state)?.id ?? null;
}

function selectCurrentRecord(state) {
  return selectHomeRecord(state, selectCurrentHomeId(state)) ?? EMPTY_HOME_RECORD;
}

function createItemsSelector(resource) {
  return createSelector(
    [selectItems, selectCurrentHomeId],
    (items, homeId) => items.filter((item) => item.resource === resource && item.homeId === homeId),
    STABLE_ARRAY,
  );
}

function omitArchived(rows) {
  return rows.filter((row) => !row.isArchived);
}

export const selectAllSystems = createSelector(
  [(state) => selectCurrentRecord(state).chunks.system, createItemsSelector("system")],
  (chunks, items) => applyItems(listRows(chunks), items).sort(compareByKind),
);

export const selectSystems = createSelector([selectAllSystems], omitArchived);

export function selectSystemById(state, systemId) {
  return selectAllSystems(state).find((system) => system.id === systemId);
}

export const selectAllTasks = createSelector(
  [(state) => selectCurrentRecord(state).chunks.task, createItemsSelector("task")],
  (chunks, items) => applyItems(listRows(chunks), items).sort(compareByCreation),
);

export const selectTasks = createSelector([selectAllTasks], omitArchived);

export function selectTaskById(state, taskId) {
  return selectAllTasks(state).find((task) => task.id === taskId);
}

const selectConfirmedEntries = createSelector(
  [(state) => selectCurrentRecord(state).chunks.entry],
  (chunks) => listRows(chunks).sort(compareNewestFirst),
);

const selectAllEntries = createSelector(
  [selectConfirmedEntries, createItemsSelector("entry")],
  (entries, items) => applyItems(entries, items).sort(compareNewestFirst),
);

/** The current home's entries that are not deleted, newest first. */
export const selectEntries = createSelector([selectAllEntries], (entries) =>
  entries.filter((entry) => !entry.deletedAt),
);

/** Also finds a deleted entry. */
export function selectEntryById(state, entryId) {
  return selectAllEntries(state).find((entry) => entry.id === entryId);
}

export const selectDailyScores = createSelector(
  [(state) => selectCurrentRecord(state).details.dailyScores],
  sortByDate,
);

/** The confirmed anchors that cover the current home, oldest first. */
export const selectAnchors = createSelector(
  [(state) => selectCurrentRecord(state).details.anchors],
  sortByDate,
);

/** "ready" means that the homes are known, from storage or the server; there may be none. */
export function selectRecordStatus(state) {
  if (selectHomes(state).length > 0 || selectHasRefreshed(state)) return "ready";
  const isWaitingForNetwork = selectIsAccountRestored(state) && !selectIsOnline(state);
  return isWaitingForNetwork || selectSyncError(state) ? "failed" : "loading";
}
