import { storeMissingDailyScores } from "../services/homes/homeScore.js";

/** Hourly, because each time zone ends its day in a different hour. */
export const storeDailyScoresJob = {
  name: "store-daily-scores",
  schedule: "5 * * * *",
  runsAtStartup: true,
  options: { policy: "stately", retryLimit: 0, expireInHours: 6 },
  run: storeMissingDailyScores,
};
