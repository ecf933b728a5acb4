import { getLocalDate } from "@homestamp/domain/dates";
import { createSlice } from "@reduxjs/toolkit";

const deviceSlice = createSlice({
  name: "device",
  initialState: () => ({ isOnline: true, isForeground: true, today: getLocalDate(new Date()) }),
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
    todayChanged(state, { payload: today }) {
      state.today = today;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectToday: (state) => state.today,
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { connectivityChanged, foregroundChanged, todayChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground, selectToday } = deviceSlice.selectors;

/** Matches a reconnection or a return to the foreground, after which server data may be stale. */
export function isResumeAction(action) {
  return (connectivityChanged.match(action) || foregroundChanged.match(action)) && action.payload;
}
