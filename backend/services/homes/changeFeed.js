import { addDays, getLocalDate } from "@homestamp/domain/dates";
import { findFeedState, listConfirmedAnchors } from "../../database/queries/changeFeedQueries.js";
import { listChangedEntries } from "../../database/queries/entryQueries.js";
import { findHome } from "../../database/queries/homeQueries.js";
import { listDailyScores } from "../../database/queries/scoreQueries.js";
import { listSystems } from "../../database/queries/systemQueries.js";
import { listTasks } from "../../database/queries/taskQueries.js";
import { presentSystem } from "../systems/presentSystem.js";
import { formatCursor, INITIAL_CURSOR } from "./feedCursor.js";
import { assertHomeAccess } from "./homeAccess.js";

const ENTRY_PAGE_SIZE = 1000;
const TREND_DAYS = 30;

async function readChangedRows({ database, clock }, state, cursor) {
  const homeId = state.id;
  const getToday = () => getLocalDate(clock.now(), state.timeZone);
  const range = { afterChangeSequence: cursor.changeSequence, limit: ENTRY_PAGE_SIZE };
  const rows = { home: null, systems: [], entries: [], tasks: [], anchors: [], dailyScores: [] };

  if (state.hasNewFacts) rows.home = await findHome(database, homeId);
  if (state.hasNewTasks) rows.tasks = await listTasks(database, homeId, range);
  if (state.hasNewSystems) {
    const systems = await listSystems(database, homeId, range);
    rows.systems = systems.map((system) => presentSystem(system, getToday()));
  }
  if (state.changeSequence > cursor.changeSequence) {
    rows.entries = await listChangedEntries(database, homeId, range);
  }
  if (state.hasNewAnchors) {
    const afterEventCount = cursor.anchoredEventCount;
    rows.anchors = await listConfirmedAnchors(database, homeId, { afterEventCount });
  }
  if (state.hasNewScores) {
    const trendStart = addDays(getToday(), -TREND_DAYS - 1);
    const afterDate = cursor.scoreDate > trendStart ? cursor.scoreDate : trendStart;
    rows.dailyScores = await listDailyScores(database, homeId, { afterDate });
  }
  return rows;
}

/** Returns the rows of a home that changed after `cursor`, with the next cursor. */
export async function readChangePage(dependencies, user, homeId, cursor) {
  const state = await findFeedState(dependencies.database, homeId, cursor);
  assertHomeAccess(state, user);

  const isInHistory =
    cursor.changeSequence <= state.changeSequence && cursor.headHash === state.headHashAtCursor;
  if (!isInHistory && cursor !== INITIAL_CURSOR) {
    return { ...(await readChangePage(dependencies, user, homeId, INITIAL_CURSOR)), isReset: true };
  }

  const rows = await readChangedRows(dependencies, state, cursor);
  const hasMore = rows.entries.length === ENTRY_PAGE_SIZE;
  // The cursor never passes `state`: a row written since then is sent again rather than missed.
  const lastSequence = hasMore ? rows.entries.at(-1).changeSequence : Infinity;
  const nextCursor = formatCursor({
    changeSequence: Math.min(lastSequence, state.changeSequence),
    eventCount: state.eventCount,
    headHash: state.headHash,
    anchoredEventCount: rows.anchors.at(-1)?.eventCount ?? cursor.anchoredEventCount,
    scoreDate: rows.dailyScores.at(-1)?.date ?? cursor.scoreDate,
  });
  return { ...rows, cursor: nextCursor, hasMore, isReset: false };
}
