import { addDays } from "@homestamp/domain/dates";
import { calculateHomeScore, summarizeEntries } from "@homestamp/domain/score";
import fc from "fast-check";
import { storeDailyScoresJob } from "../../jobs/storeDailyScoresJob.js";
import { getBody } from "../support/apiClient.js";
import { createEntry, createOwner, createSystem } from "../support/factories.js";
import { DAY_MS, TODAY } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();

const getHome = (owner) => getBody(owner.get(`/homes/${owner.home.id}`));
const readFeed = (owner) => getBody(owner.get(`/homes/${owner.home.id}/changes`));

async function createOwnerWithWins(dayOffsets) {
  const owner = await createOwner(server);
  for (const offset of dayOffsets) {
    await createEntry(owner, {
      date: "2026-01-01",
      costCents: 100,
      capturedOn: addDays(TODAY, offset),
    });
  }
  return owner;
}

describe("streak", () => {
  test("counts the days of capture, not the day of sync", async () => {
    expect((await getHome(await createOwnerWithWins([-5, -4, -3, -2, -1]))).streakDays).toBe(5);
  });

  test("counts today at the home for an entry with no capturedOn", async () => {
    const owner = await createOwner(server);

    await createEntry(owner, { date: "2026-01-01", costCents: 100 });

    expect((await getHome(owner)).lastWinDate).toBe(TODAY);
  });

  test("holds until the next day ends at the home, not in UTC", async () => {
    const owner = await createOwnerWithWins([0]);

    server.clock.set("2027-01-11T23:59:00-08:00");

    expect((await getHome(owner)).streakDays).toBe(1);
  });

  test("is 0 after a skipped day", async () => {
    const owner = await createOwnerWithWins([-1, 0]);

    server.clock.advance(2 * DAY_MS);

    expect((await getHome(owner)).streakDays).toBe(0);
  });

  test("does not count an edit that adds a cost", async () => {
    const owner = await createOwner(server);
    const entry = await createEntry(owner);

    await owner.patch(`/entries/${entry.id}`, { version: 1, costCents: 500 });

    expect((await getHome(owner)).streakDays).toBe(0);
  });
});

test.each([
  ["2026-01-11", 33],
  ["2026-01-10", 0],
])("a repair of the only system on %s gives a score of %i", async (date, expectedScore) => {
  const owner = await createOwner(server, { systems: [] });
  const system = await createSystem(owner);

  await createEntry(owner, { date, systemId: system.id });

  expect((await getHome(owner)).score).toBe(expectedScore);
});

test("the server's score equals the phone's for any entries", async () => {
  const entryArbitrary = fc.record({
    type: fc.constantFrom("repair", "receipt", "inspection", "note"),
    ageDays: fc.constantFrom(0, 30, 363, 364, 365, 366),
    systemIndex: fc.nat(5),
    isDeleted: fc.boolean(),
  });

  const property = fc.asyncProperty(fc.array(entryArbitrary), async (drafts) => {
    const owner = await createOwner(server);
    const { systems } = await readFeed(owner);
    for (const { type, ageDays, systemIndex, isDeleted } of drafts) {
      const fields = { type, date: addDays(TODAY, -ageDays), systemId: systems[systemIndex]?.id };
      const entry = await createEntry(owner, { ...fields, costCents: ageDays });
      if (isDeleted) await owner.delete(`/entries/${entry.id}`);
    }

    const entrySummary = summarizeEntries((await readFeed(owner)).entries, TODAY);
    const expected = calculateHomeScore({ home: owner.home, systems, entrySummary, today: TODAY });
    expect((await getHome(owner)).score).toBe(expected.score);
  });
  await fc.assert(property, { seed: 1, numRuns: 12 });
});

describe("daily scores", () => {
  test("start with the score at creation", async () => {
    const owner = await createOwner(server, { yearBuilt: 1964 });

    await storeDailyScoresJob.run(server.dependencies);

    expect((await readFeed(owner)).dailyScores).toEqual([{ date: TODAY, score: owner.home.score }]);
  });

  test("gain the closing score of a day once it has ended at the home", async () => {
    const owner = await createOwner(server);
    server.clock.advance(DAY_MS);
    await createEntry(owner, { costCents: 100 });
    const { score } = await getHome(owner);

    server.clock.set("2027-01-12T08:05:00Z");
    await storeDailyScoresJob.run(server.dependencies);

    expect((await readFeed(owner)).dailyScores.at(-1)).toEqual({ date: "2027-01-11", score });
  });
});
