import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";
import { readConfig, readDatabaseUrl } from "../config.js";
import { createDependencies } from "../createDependencies.js";
import { createDatabaseIfMissing } from "../database/administration.js";
import { migrateDatabase } from "../database/migrate.js";
import { OperatorError } from "../errors/OperatorError.js";
import { jobs } from "../jobs/index.js";
import { exitWithStartupError, logUnhandledRejections, shutDownOnSignal } from "../lifecycle.js";
import { addSampleData } from "./addSampleData.js";
import { createDevApp } from "./createDevApp.js";
import { createFakeStore } from "./fakeStore.js";
import { startFakeCalendar } from "./ledger/fakeCalendarServer.js";
import { startMailInbox } from "./mailInbox.js";

function readDevConfig(mailInbox, port) {
  return readConfig({
    DATABASE_URL: readDatabaseUrl(),
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_URL: mailInbox.smtpUrl,
    MAIL_FROM: "Homestamp <hello@homestamp.example>",
    LOG_LEVEL: "warn",
  });
}

/** Checks that `port` is free and turns 0 into a real port, which share links have to name. */
async function resolvePort(port) {
  const probe = createServer().listen(port);
  await once(probe, "listening").catch((error) => {
    throw new OperatorError(`Cannot listen on port ${port} (${error.code}). Set PORT to another.`);
  });
  const resolvedPort = probe.address().port;
  await once(probe.close(), "close");
  return resolvedPort;
}

async function createDevDependencies(config, mailInbox) {
  await mkdir(config.photos.directory, { recursive: true });
  const blockFile = path.join(config.photos.directory, "test-ledger-blocks");
  const calendar = await startFakeCalendar({ blockFile });
  const dependencies = createDependencies({ ...config, ledger: calendar.ledgerSettings });
  const stores = { ...dependencies.stores, fake: createFakeStore(dependencies.clock) };
  return { ...dependencies, stores, mailInbox, calendar };
}

async function runDevServer() {
  const databaseUrl = readDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const mailInbox = await startMailInbox();
  const port = await resolvePort(readDevConfig(mailInbox, 0).port);
  const dependencies = await createDevDependencies(readDevConfig(mailInbox, port), mailInbox);
  logUnhandledRejections(dependencies);
  await dependencies.jobQueue.start(jobs);
  await addSampleData(dependencies);
  await dependencies.jobQueue.startWorkers(jobs, dependencies);

  const httpServer = createDevApp(dependencies).listen(port);
  await once(httpServer, "listening");
  console.log(`API: http://localhost:${port}`);
  console.log(`Mail inbox: http://localhost:${port}/dev/inbox`);
  console.log(`Test ledger: ${dependencies.calendar.url}`);

  await shutDownOnSignal(httpServer, dependencies);
  await Promise.all([mailInbox.close(), dependencies.calendar.close()]);
}

await runDevServer().catch(exitWithStartupError);
