import { addDays, getDaysBetween } from "./dates.js";

const TREND_DAY_COUNT = 30;

/**
 * The stored scores of the last 30 days, ending with the live score.
 * @param {{date, score}[]} dailyScores Oldest first; days may be missing.
 * @returns {{points: {dayIndex, score}[], dayCount, change}} `dayIndex` counts from the first
 *   point and `dayCount` is that of the last, so a new home has a `dayCount` of 0.
 */
export function getScoreTrend(dailyScores, currentScore, today) {
  const windowStart = addDays(today, -TREND_DAY_COUNT);
  const pastScores = dailyScores.filter(({ date }) => date >= windowStart && date < today);
  const scores = [...pastScores, { date: today, score: currentScore }];
  const [first] = scores;
  return {
    points: scores.map(({ date, score }) => ({
      dayIndex: getDaysBetween(first.date, date),
      score,
    })),
    dayCount: getDaysBetween(first.date, today),
    change: currentScore - first.score,
  };
}
