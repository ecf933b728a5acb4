import { getScoreTrend } from "@homestamp/domain/scoreTrend";
import { TODAY } from "./support/recordFactories";

test("a new home has only today's live score, not the stored one", () => {
  expect(getScoreTrend([{ date: TODAY, score: 25 }], 28, TODAY)).toEqual({
    points: [{ dayIndex: 0, score: 28 }],
    dayCount: 0,
    change: 0,
  });
});

test("the change is measured from the oldest score of the last 30 days", () => {
  const dailyScores = [
    { date: "2026-12-10", score: 10 },
    { date: "2026-12-11", score: 63 },
  ];

  expect(getScoreTrend(dailyScores, 72, TODAY)).toMatchObject({ dayCount: 30, change: 9 });
});

test("missing days leave gaps between the points", () => {
  const { points } = getScoreTrend([{ date: "2027-01-03", score: 40 }], 38, TODAY);

  expect(points.map(({ dayIndex }) => dayIndex)).toEqual([0, 7]);
});
