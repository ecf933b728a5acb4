import { createSlice } from "@reduxjs/toolkit";

import { draftUploaded } from "../onboarding/onboardingSlice";
import { deviceStateRestored } from "../persistence/persistenceActions";

const settingsSlice = createSlice({
  name: "settings",
  initialState: {
    appearance: "system",
    reminders: { isEnabled: false, hour: 18, minute: 0, wasOffered: false },
    currentHomeId: null,
  },
  reducers: {
    appearanceChanged(state, { payload: appearance }) {
      state.appearance = appearance;
    },
    remindersChanged(state, { payload: changes }) {
      Object.assign(state.reminders, changes);
    },
    currentHomeChanged(state, { payload: homeId }) {
      state.currentHomeId = homeId;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(deviceStateRestored, (state, { payload }) => ({ ...state, ...payload.settings }))
      .addCase(draftUploaded, (state, { payload: homeId }) => {
        state.currentHomeId = homeId;
      });
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectReminders: (state) => state.reminders,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { appearanceChanged, remindersChanged, currentHomeChanged } = settingsSlice.actions;
export const { selectAppearance, selectReminders } = settingsSlice.selectors;
