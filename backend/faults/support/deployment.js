import { fork } from "node:child_process";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import path from "node:path";
import { closeDependencies, createDependencies } from "../../createDependencies.js";
import { createDatabaseIfMissing, dropDatabase } from "../../database/administration.js";
import { startFakeCalendar } from "../../dev/ledger/fakeCalendarServer.js";
import { startMailInbox } from "../../dev/mailInbox.js";
import { createApiClient } from "../../tests/support/apiClient.js";
import { createTestConfig } from "../../tests/support/createTestConfig.js";
import { findFreePorts } from "../../tests/support/findFreePorts.js";
import { waitUntil } from "../../tests/support/waitUntil.js";

// The allocator setting of `npm start`.
const PRODUCTION_ENVIRONMENT = { ...process.env, MALLOC_ARENA_MAX: "2" };

export function waitUntilHealthy(client) {
  return waitUntil("the API is healthy", async () => (await client.get("/health")).ok);
}

/** One API process on a fixed port. It also serves as the `server` of the test factories. */
function createApi(config, database) {
  const url = `http://127.0.0.1:${config.port}`;
  const guest = createApiClient(url);
  let child;

  return {
    url,
    guest,
    database,
    async start() {
      child = fork(path.join(import.meta.dirname, "apiProcess.js"), [JSON.stringify(config)], {
        env: PRODUCTION_ENVIRONMENT,
        execArgv: ["--expose-gc"],
        stdio: ["ignore", "ignore", "inherit", "ipc"],
      });
      await waitUntilHealthy(guest);
    },
    async kill() {
      if (child.kill("SIGKILL")) await once(child, "exit");
    },
    async readMemoryUsage() {
      child.send("memory");
      return (await once(child, "message"))[0];
    },
  };
}

async function createConfig({ inbox, calendar }, variables) {
  const config = await createTestConfig({
    SMTP_URL: inbox.smtpUrl,
    RATE_LIMIT_MULTIPLIER: "1000",
    LOG_LEVEL: "silent",
    ...variables,
  });
  return { ...config, ledger: calendar.ledgerSettings };
}

/**
 * Starts API processes, all at once, on one new database with a mail inbox and a test ledger.
 * @param {object} [options]
 * @param {number} [options.processCount]
 * @param {Record<string, string>} [options.variables] Environment variables of the server.
 * @param {(config: object) => object | Promise<object>} [options.adjustConfig] Runs before the start.
 */
export async function startDeployment({
  processCount = 1,
  variables,
  adjustConfig = (config) => config,
} = {}) {
  const [inbox, calendar] = await Promise.all([startMailInbox(), startFakeCalendar()]);
  const baseConfig = await createConfig({ inbox, calendar }, variables);
  await createDatabaseIfMissing(baseConfig.databaseUrl);
  const config = await adjustConfig(baseConfig);

  // The test's own adapters, which reach the stand-ins directly.
  const dependencies = createDependencies(baseConfig);
  const ports = await findFreePorts(processCount);
  const apis = ports.map((port) => createApi({ ...config, port }, dependencies.database));
  await Promise.all(apis.map((api) => api.start()));

  return {
    apis,
    inbox,
    dependencies,
    async stop() {
      await Promise.all([...apis.map((api) => api.kill()), inbox.close(), calendar.close()]);
      await closeDependencies(dependencies);
      await dropDatabase(config.databaseUrl);
      await rm(config.photos.directory, { recursive: true });
    },
  };
}
