// A child process of e2e/restore.spec.js: the API on a database of its own. It sends its URL, then
// runs the commands "backUp" and "restore" and acknowledges each. It ends when its parent disconnects.

import { rm } from "node:fs/promises";
import { createServer } from "node:http";
import { createApp } from "../../app.js";
import { closeDependencies, createDependencies } from "../../createDependencies.js";
import {
  copyDatabase,
  createDatabaseIfMissing,
  dropDatabase,
} from "../../database/administration.js";
import { migrateDatabase } from "../../database/migrate.js";
import { createTestConfig } from "./createTestConfig.js";
import { createFakeJobQueue } from "./fakeJobQueue.js";
import { listenOnLoopback } from "./listenOnLoopback.js";
import { createTemporaryDatabaseUrl } from "./temporaryDatabase.js";

const config = await createTestConfig({ LOG_LEVEL: "error", RATE_LIMIT_MULTIPLIER: "1000" });
const { databaseUrl } = config;
const backupUrl = createTemporaryDatabaseUrl();

let dependencies;
let app;

function startApp() {
  dependencies = { ...createDependencies(config), jobQueue: createFakeJobQueue() };
  app = createApp(dependencies);
}

/** PostgreSQL copies or drops a database only while it has no connections. */
async function overwriteDatabase(sourceUrl, targetUrl) {
  await closeDependencies(dependencies);
  await dropDatabase(targetUrl);
  await copyDatabase(sourceUrl, targetUrl);
  startApp();
}

const COMMANDS = {
  backUp: () => overwriteDatabase(databaseUrl, backupUrl),
  restore: () => overwriteDatabase(backupUrl, databaseUrl),
};

await createDatabaseIfMissing(databaseUrl);
await migrateDatabase(databaseUrl);
startApp();
const listener = await listenOnLoopback(
  createServer((request, response) => app(request, response)),
);

process.on("message", async (command) => {
  await COMMANDS[command]();
  process.send(command);
});
process.on("disconnect", async () => {
  await listener.close();
  await closeDependencies(dependencies);
  await Promise.all([databaseUrl, backupUrl].map(dropDatabase));
  await rm(config.photos.directory, { recursive: true });
});
process.send(listener.url);
