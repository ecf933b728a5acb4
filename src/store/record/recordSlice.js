import { createSlice } from "@reduxjs/toolkit";

import { accountRestored } from "../persistence/persistenceActions";
import { sessionEnded } from "../session/sessionSlice";
import { applyChanges, setRow } from "./homeRecord";

// Holds only what the server confirmed. The selectors apply the sync queue on top.
// `userId` is null until the account's stored copy has been read.
const initialState = { userId: null, homes: {} };

const recordSlice = createSlice({
  name: "record",
  initialState,
  reducers: {
    homeDownloaded(state, { payload: { homeId, homeRecord } }) {
      state.homes[homeId] = homeRecord;
    },
    changesReceived(state, { payload: { homeId, changes } }) {
      applyChanges(state.homes[homeId], changes);
    },
    itemAcknowledged(state, { payload: { item, row } }) {
      const homeRecord = state.homes[item.homeId];
      if (homeRecord) setRow(homeRecord, item.resource, row);
    },
    homeRemoved(state, { payload: homeId }) {
      delete state.homes[homeId];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(accountRestored, (_state, { payload: { userId, homes } }) => ({ userId, homes }))
      .addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectHomeRecords: (state) => state.homes,
    selectHomeRecord: (state, homeId) => state.homes[homeId],
    selectIsAccountRestored: (state) => state.userId !== null,
  },
});

export const recordReducer = recordSlice.reducer;
export const { homeDownloaded, changesReceived, itemAcknowledged, homeRemoved } =
  recordSlice.actions;
export const { selectHomeRecords, selectHomeRecord, selectIsAccountRestored } =
  recordSlice.selectors;
