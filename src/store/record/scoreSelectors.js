import { calculateHomeScore, summarizeEntries } from "@homestamp/domain/score";
import { calculateStreak } from "@homestamp/domain/streak";
import { createSelector } from "@reduxjs/toolkit";

import { selectToday } from "../device/deviceSlice";
import { selectCurrentHome, selectEntries, selectSystems } from "./recordSelectors";

export const selectEntrySummary = createSelector([selectEntries, selectToday], summarizeEntries);

export const selectStreak = createSelector([selectEntrySummary, selectToday], (summary, today) =>
  calculateStreak(summary.winDates, today),
);

export const selectScoreInput = createSelector(
  [selectCurrentHome, selectSystems, selectEntrySummary, selectToday],
  (home, systems, entrySummary, today) => ({ home: home ?? {}, systems, entrySummary, today }),
);

/** The live `{score, parts}` of the current home, queued writes included. */
export const selectHomeScore = createSelector([selectScoreInput], calculateHomeScore);
