import { createAction, createSlice } from "@reduxjs/toolkit";

import { sessionEnded } from "../session/sessionSlice";

const UNSETTLED_STATUSES = ["pending", "undelivered"];

// Not persisted: the store keeps unfinished purchases, and the saga reads them at each start.
const initialState = { unsettledPurchases: [] };

const billingSlice = createSlice({
  name: "billing",
  initialState,
  reducers: {
    unfinishedPurchasesSent(state, { payload: results }) {
      state.unsettledPurchases = results.filter(isUnsettled);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectUnsettledPurchases: (state) => state.unsettledPurchases,
  },
});

/** @param {import("../../services/billing/billingService").PurchaseResult} result */
export function isUnsettled(result) {
  return UNSETTLED_STATUSES.includes(result.status);
}

export const deliveryRequested = createAction("billing/deliveryRequested");

export const billingReducer = billingSlice.reducer;
export const { unfinishedPurchasesSent } = billingSlice.actions;
export const { selectUnsettledPurchases } = billingSlice.selectors;
