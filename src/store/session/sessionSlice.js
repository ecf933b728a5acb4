import { createAction, createSlice } from "@reduxjs/toolkit";

import { deviceStateRestored } from "../persistence/persistenceActions";

const SIGNED_OUT = { status: "signedOut", token: null, user: null, expiredEmail: null };

const sessionSlice = createSlice({
  name: "session",
  initialState: { ...SIGNED_OUT, status: "restoring" },
  reducers: {
    sessionStarted: (_state, { payload: { token, user } }) => ({
      status: "signedIn",
      token,
      user,
      expiredEmail: null,
    }),
    sessionEnded: (state, { payload: { isExpired } }) => ({
      ...SIGNED_OUT,
      expiredEmail: isExpired ? state.user.email : null,
    }),
    userUpdated(state, { payload: user }) {
      if (state.user?.id === user.id) state.user = user;
    },
  },
  extraReducers: (builder) => {
    // The iOS keychain outlives an uninstall, so a token can exist without its user.
    builder.addCase(deviceStateRestored, (_state, { payload: { token, user } }) =>
      token && user ? { status: "signedIn", token, user, expiredEmail: null } : SIGNED_OUT,
    );
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectIsSessionExpired: (state) => state.expiredEmail !== null,
    selectExpiredEmail: (state) => state.expiredEmail,
  },
});

export const tokenRejected = createAction("session/tokenRejected");
export const userRefreshRequested = createAction("session/userRefreshRequested");

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectToken,
  selectUser,
  selectIsSessionExpired,
  selectExpiredEmail,
} = sessionSlice.selectors;
