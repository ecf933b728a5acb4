import PgBoss from "pg-boss";
import { withSchemaLock } from "../database/administration.js";

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {string} [schedule] A cron expression in UTC.
 * @property {boolean} [runsAtStartup] Also runs when a process starts, to catch up after downtime.
 * @property {object} [options] pg-boss queue options that replace the defaults.
 * @property {(dependencies: object, data: object) => Promise<void>} run Must be safe to repeat.
 */

// With backoff from 5 s, 15 retries span about three days.
const DEFAULT_OPTIONS = { retryLimit: 15, retryDelay: 5, retryBackoff: true };
const BATCH_SIZE = 20;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export function createJobQueue({ databaseUrl, logger }) {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 3, deleteAfterDays: 1 });
  boss.on("error", (error) => logger.error({ err: error }, "job queue failed"));
  const workerIdsByName = new Map();

  async function runBatch(job, dependencies, batch) {
    for (const { id, data } of batch) {
      try {
        await job.run(dependencies, data ?? {});
      } catch (error) {
        // Throwing would make pg-boss retry the whole batch.
        logger.error({ err: error, job: job.name }, "job failed");
        await boss.fail(job.name, id);
      }
    }
  }

  /** @param {Job[]} jobs */
  function start(jobs) {
    // Each queue is a table, and two processes that create them at once deadlock.
    return withSchemaLock(databaseUrl, async () => {
      await boss.start();
      for (const { name, options } of jobs) {
        await boss.createQueue(name, { ...DEFAULT_OPTIONS, ...options });
      }
    });
  }

  /** @param {Job[]} jobs */
  async function startWorkers(jobs, dependencies) {
    for (const job of jobs) {
      const batchSize = job.schedule ? 1 : BATCH_SIZE;
      const handleBatch = (batch) => runBatch(job, dependencies, batch);
      workerIdsByName.set(job.name, await boss.work(job.name, { batchSize }, handleBatch));
      if (job.schedule) await boss.schedule(job.name, job.schedule);
      if (job.runsAtStartup) await enqueue(job);
    }
  }

  /**
   * @param {Job} job
   * @param {{transaction?: object}} [options] With a transaction, the job exists only if it commits.
   */
  async function enqueue(job, data = {}, { transaction } = {}) {
    const db = transaction && {
      executeSql: (sql, values) => transaction.client.query(sql, values),
    };
    await boss.send(job.name, data, db ? { db } : {});
    if (workerIdsByName.has(job.name)) boss.notifyWorker(workerIdsByName.get(job.name));
  }

  return { start, startWorkers, enqueue, stop: () => boss.stop({ timeout: SHUTDOWN_TIMEOUT_MS }) };
}
