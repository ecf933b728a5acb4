import { createSlice } from "@reduxjs/toolkit";

import { sessionEnded } from "../session/sessionSlice";
import { agentApi } from "./agentApi";

/** Questions that are on their way or that failed. They outlive the chat screen. */
const initialState = { outbox: [] };

const agentSlice = createSlice({
  name: "agent",
  initialState,
  reducers: {
    questionSent(state, { payload: question }) {
      state.outbox = state.outbox.filter(({ id }) => id !== question.id);
      state.outbox.push({ ...question, role: "user", status: "sending" });
    },
    questionFailed(state, { payload: { id, error } }) {
      const question = state.outbox.find((candidate) => candidate.id === id);
      if (question) Object.assign(question, { status: "failed", error });
    },
    questionAnswered(state, { payload: id }) {
      state.outbox = state.outbox.filter((question) => question.id !== id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(agentApi.endpoints.clearAgentChat.matchFulfilled, (state, { meta }) => {
        state.outbox = state.outbox.filter(({ homeId }) => homeId !== meta.arg.originalArgs);
      }),
  selectors: { selectOutbox: (state) => state.outbox },
});

export const agentReducer = agentSlice.reducer;
export const { questionSent, questionFailed, questionAnswered } = agentSlice.actions;
export const { selectOutbox } = agentSlice.selectors;
