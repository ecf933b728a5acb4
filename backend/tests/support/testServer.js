import { rm } from "node:fs/promises";
import { closeDependencies, createDependencies } from "../../createDependencies.js";
import { copyDatabase, dropDatabase } from "../../database/administration.js";
import { createDevApp } from "../../dev/createDevApp.js";
import { createFakeStore } from "../../dev/fakeStore.js";
import { startFakeCalendar } from "../../dev/ledger/fakeCalendarServer.js";
import { createApiClient } from "./apiClient.js";
import { createTestConfig } from "./createTestConfig.js";
import { createFakeClock } from "./fakeClock.js";
import { createFakeJobQueue } from "./fakeJobQueue.js";
import { listenOnLoopback } from "./listenOnLoopback.js";

async function createTestDependencies({ clock, calendar, sentMail }) {
  const config = await createTestConfig({ LOG_LEVEL: "error" });
  await copyDatabase(process.env.TEMPLATE_DATABASE_URL, config.databaseUrl);
  return {
    ...createDependencies({ ...config, ledger: calendar.ledgerSettings }, clock),
    jobQueue: createFakeJobQueue(),
    mailer: { send: async (mail) => void sentMail.push(mail) },
    mailInbox: { messages: sentMail },
    stores: { fake: createFakeStore(clock) },
  };
}

/**
 * Starts the API for one test file, on a database of its own. Before each test the clock, the rate
 * limits, the pending jobs and the sent mail are reset; rows stay.
 * @param {(dependencies: object) => object | Promise<object>} [createOverrides] Returns the
 *   dependencies to replace.
 */
export function useTestServer(createOverrides = () => ({})) {
  const sentMail = [];
  let listener;

  const server = {
    clock: createFakeClock(),
    runJobs: () => server.dependencies.jobQueue.runPendingJobs(server.dependencies),
    /** Runs the pending jobs and resolves to the mail sent to `email`, newest first. */
    async readMail(email) {
      await server.runJobs();
      return sentMail.filter(({ to }) => to === email).reverse();
    },
  };

  beforeAll(async () => {
    server.calendar = await startFakeCalendar({ clock: server.clock });
    const defaults = await createTestDependencies({ ...server, sentMail });
    server.dependencies = { ...defaults, ...(await createOverrides(defaults)) };
    server.database = server.dependencies.database;
    listener = await listenOnLoopback(
      createDevApp(server.dependencies, { validateResponses: true }),
    );
    server.url = listener.url;
    server.guest = createApiClient(server.url);
  });

  beforeEach(async () => {
    server.clock.reset();
    server.dependencies.jobQueue.clear();
    sentMail.length = 0;
    await server.database.query("DELETE FROM rate_limits");
  });

  afterAll(async () => {
    const { config } = server.dependencies;
    await Promise.all([listener.close(), server.calendar.close()]);
    await closeDependencies(server.dependencies);
    await dropDatabase(config.databaseUrl);
    await rm(config.photos.directory, { recursive: true });
  });

  return server;
}
