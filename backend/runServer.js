import { once } from "node:events";
import { createApp } from "./app.js";
import { createDependencies } from "./createDependencies.js";
import { migrateDatabase } from "./database/migrate.js";
import { jobs } from "./jobs/index.js";
import { logUnhandledRejections, shutDownOnSignal } from "./lifecycle.js";

// Longer than a proxy's usual 60 s, so that the proxy never reuses a connection as it is closed.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Migrates, runs the jobs and serves the API until the process gets SIGINT or SIGTERM. */
export async function runServer(config) {
  const dependencies = createDependencies(config);
  logUnhandledRejections(dependencies);
  await migrateDatabase(config.databaseUrl);
  await dependencies.jobQueue.start(jobs);
  await dependencies.jobQueue.startWorkers(jobs, dependencies);

  const httpServer = createApp(dependencies).listen(config.port);
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(httpServer, "listening");
  dependencies.logger.info({ port: httpServer.address().port }, "listening");
  await shutDownOnSignal(httpServer, dependencies);
}
