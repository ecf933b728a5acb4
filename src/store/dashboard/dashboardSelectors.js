import { getScoreActions } from "@homestamp/domain/scoreActions";
import { getScoreTrend } from "@homestamp/domain/scoreTrend";
import { getSpendingByYear } from "@homestamp/domain/spending";
import { getTodaysWin } from "@homestamp/domain/todaysWin";
import { createSelector } from "@reduxjs/toolkit";

import { selectToday } from "../device/deviceSlice";
import { selectDailyScores, selectEntries, selectTasks } from "../record/recordSelectors";
import { selectEntrySummary, selectHomeScore, selectScoreInput } from "../record/scoreSelectors";

export const selectScoreActions = createSelector([selectScoreInput], getScoreActions);

export const selectTodaysWin = createSelector([selectScoreInput, selectTasks], (input, tasks) =>
  getTodaysWin({ ...input, tasks }),
);

export const selectScoreTrend = createSelector(
  [selectDailyScores, (state) => selectHomeScore(state).score, selectToday],
  getScoreTrend,
);

export const selectSpendingByYear = createSelector([selectEntries, selectToday], getSpendingByYear);

export function selectIsDayWon(state) {
  return selectEntrySummary(state).winDates.includes(selectToday(state));
}
