import { createAction, createSlice } from "@reduxjs/toolkit";

import { deviceStateRestored } from "../persistence/persistenceActions";

// An expired session keeps its user, so that open screens survive until that user signs in again.
const SIGNED_OUT = {
  status: "signedOut",
  token: null,
  user: null,
  isExpired: false,
  wasPasswordRevoked: false,
};

const sessionSlice = createSlice({
  name: "session",
  initialState: { ...SIGNED_OUT, status: "restoring" },
  reducers: {
    sessionStarted: (_state, { payload: { token, user, wasPasswordRevoked = false } }) => ({
      status: "signedIn",
      token,
      user,
      isExpired: false,
      wasPasswordRevoked,
    }),
    sessionExpired(state) {
      state.isExpired = true;
    },
    sessionEnded: () => SIGNED_OUT,
    userUpdated(state, { payload: user }) {
      if (state.user?.id === user.id) state.user = user;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deviceStateRestored, (_state, { payload }) => {
      const { token, user, isSessionExpired = false } = payload;
      // The iOS keychain outlives an uninstall, so a token can exist without its user.
      if (!user) return SIGNED_OUT;
      const isExpired = isSessionExpired || !token;
      return { ...SIGNED_OUT, status: "signedIn", token, user, isExpired };
    });
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectIsSessionExpired: (state) => state.isExpired,
    selectWasPasswordRevoked: (state) => state.wasPasswordRevoked,
  },
});

export const userRefreshRequested = createAction("session/userRefreshRequested");

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, sessionExpired, sessionEnded, userUpdated } = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectToken,
  selectUser,
  selectIsSessionExpired,
  selectWasPasswordRevoked,
} = sessionSlice.selectors;
