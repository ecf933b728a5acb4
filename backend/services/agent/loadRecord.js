import { getLocalDate } from "@homestamp/domain/dates";
import { listDiagnosisFacts, listEntryFacts } from "../../database/queries/agentQueries.js";
import { listSystems } from "../../database/queries/systemQueries.js";
import { listTasks } from "../../database/queries/taskQueries.js";

/**
 * All that the tools can read: one home's rows, and no database handle.
 * @typedef {object} AgentRecord
 * @property {object} home
 * @property {string} today At the home.
 * @property {object[]} entries Not deleted, newest first.
 * @property {object[]} systems Archived ones included, since entries still refer to them.
 * @property {object[]} tasks Archived ones included.
 * @property {object[]} diagnoses Newest first.
 */

/** @returns {Promise<AgentRecord>} */
export async function loadRecord({ database, clock }, home) {
  const [entries, systems, tasks, diagnoses] = await Promise.all([
    listEntryFacts(database, home.id),
    listSystems(database, home.id),
    listTasks(database, home.id),
    listDiagnosisFacts(database, home.id),
  ]);
  const today = getLocalDate(clock.now(), home.timeZone);
  return { home, today, entries, systems, tasks, diagnoses };
}
