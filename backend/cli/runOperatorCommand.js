import { createJobQueue } from "../adapters/jobQueue.js";
import { createLogger } from "../adapters/logger.js";
import { readDatabaseUrl } from "../config.js";
import { createDatabase } from "../database/connection.js";
import { jobs } from "../jobs/index.js";
import { exitWithStartupError } from "../lifecycle.js";

async function runWithDependencies(run) {
  const databaseUrl = readDatabaseUrl();
  const logger = createLogger("warn");
  const database = createDatabase(databaseUrl, { logger });
  const jobQueue = createJobQueue({ databaseUrl, logger });
  await jobQueue.start(jobs);
  await run({ database, jobQueue, logger, clock: { now: () => new Date() } });
  await jobQueue.stop();
  await database.close();
}

/** Runs a command that needs only DATABASE_URL. A running server sends the mail that it queues. */
export function runOperatorCommand(run) {
  return runWithDependencies(run).catch(exitWithStartupError);
}
