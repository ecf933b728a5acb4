import { createSelector } from "@reduxjs/toolkit";

import { selectItems } from "../syncQueue/syncQueueSlice";
import { listRows } from "./homeRecord";
import { applyItems } from "./queuedRows";
import { selectHomeRecords } from "./recordSlice";

/** Selects a resource's rows in all homes, with queued writes, archived and deleted rows included. */
function createAccountRowsSelector(resource) {
  return createSelector([selectHomeRecords, selectItems], (homeRecords, items) =>
    applyItems(
      Object.values(homeRecords).flatMap(({ chunks }) => listRows(chunks[resource])),
      items.filter((item) => item.resource === resource && item.homeId in homeRecords),
    ),
  );
}

export const selectAccountEntries = createAccountRowsSelector("entry");
export const selectAccountSystems = createAccountRowsSelector("system");
export const selectAccountTasks = createAccountRowsSelector("task");
