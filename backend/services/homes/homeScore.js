import { getLocalDate } from "@homestamp/domain/dates";
import {
  calculateHomeScore,
  getScoreWindowStart,
  SERVICE_ENTRY_TYPES,
} from "@homestamp/domain/score";
import { calculateStreak } from "@homestamp/domain/streak";
import { findHome } from "../../database/queries/homeQueries.js";
import {
  insertDailyScore,
  listHomesMissingScore,
  readEntrySummary,
} from "../../database/queries/scoreQueries.js";
import { listSystems } from "../../database/queries/systemQueries.js";

const BATCH_SIZE = 1000;
const LOWEST_UUID = "00000000-0000-0000-0000-000000000000";

/** @returns {Promise<{score: number, streakDays: number, lastWinDate: string | null}>} */
export async function readHomeScore(database, home, today) {
  const systems = await listSystems(database, home.id);
  const entrySummary = await readEntrySummary(database, home.id, {
    windowStart: getScoreWindowStart(today),
    serviceTypes: SERVICE_ENTRY_TYPES,
  });
  const { score } = calculateHomeScore({ home, systems, entrySummary, today });
  return { score, ...calculateStreak(entrySummary.winDates, today) };
}

/** Turns a row of `homes` into the API's Home. The score decays, so it is computed on read. */
export async function presentHome({ database, clock }, home) {
  const today = getLocalDate(clock.now(), home.timeZone);
  return { ...home, ...(await readHomeScore(database, home, today)) };
}

export async function storeDailyScore(database, home, date) {
  const { score } = await readHomeScore(database, home, date);
  await insertDailyScore(database, { homeId: home.id, date, score });
}

/** Stores the closing score of the previous local day for every home that lacks it. */
export async function storeMissingDailyScores({ database, clock }) {
  const now = clock.now();
  let afterHomeId = LOWEST_UUID;
  while (afterHomeId) {
    const batch = await listHomesMissingScore(database, { now, afterHomeId, limit: BATCH_SIZE });
    for (const { homeId, date } of batch) {
      const home = await findHome(database, homeId);
      if (home) await storeDailyScore(database, home, date);
    }
    afterHomeId = batch.at(-1)?.homeId;
  }
}
