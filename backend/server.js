import { once } from "node:events";
import { createApp } from "./app.js";
import { readConfig } from "./config.js";
import { createDependencies } from "./createDependencies.js";
import { assertDatabaseReachable } from "./database/administration.js";
import { migrateDatabase } from "./database/migrate.js";
import { jobs } from "./jobs/index.js";
import { exitWithStartupError, shutDownOnSignal } from "./lifecycle.js";

async function runServer() {
  const config = readConfig();
  const dependencies = createDependencies(config);
  await assertDatabaseReachable(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  await dependencies.jobQueue.start(jobs);
  await dependencies.jobQueue.startWorkers(jobs, dependencies);

  const httpServer = createApp(dependencies).listen(config.port);
  await once(httpServer, "listening");
  dependencies.logger.info({ port: httpServer.address().port }, "listening");
  await shutDownOnSignal(httpServer, dependencies);
}

await runServer().catch(exitWithStartupError);
