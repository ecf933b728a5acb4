import { createEmail, createOwner } from "../tests/support/factories.js";
import { waitUntil } from "../tests/support/waitUntil.js";
import { startDeployment, waitUntilHealthy } from "./support/deployment.js";
import { startPostgresCluster } from "./support/postgresCluster.js";
import { deliverEntry, listStoredEntryIds, readAnchoredPassport } from "./support/records.js";

let cluster;
let deployment;
let api;

beforeAll(async () => {
  cluster = await startPostgresCluster();
  deployment = await startDeployment({ variables: { DATABASE_URL: cluster.databaseUrl } });
  [api] = deployment.apis;
});

afterAll(async () => {
  await deployment.stop();
  await cluster.remove();
});

async function runWhileDatabaseIsDown(run) {
  await cluster.crash();
  try {
    return await run();
  } finally {
    await cluster.start();
    await waitUntilHealthy(api.guest);
  }
}

test("a valid token gets 500 and not 401 while PostgreSQL is down", async () => {
  const owner = await createOwner(api);

  expect((await runWhileDatabaseIsDown(() => owner.get("/me"))).status).toBe(500);
});

test("the health check fails while PostgreSQL is down", async () => {
  expect((await runWhileDatabaseIsDown(() => api.guest.get("/health"))).status).toBe(500);
});

test("writes that span a PostgreSQL crash are stored once and verify", async () => {
  const owner = await createOwner(api);
  const deliveries = Array.from({ length: 100 }, () => deliverEntry(owner));

  await Promise.any(deliveries);
  await cluster.crash();
  await cluster.start();

  const entryIds = (await Promise.all(deliveries)).map(({ id }) => id);
  expect(await listStoredEntryIds(api.database, owner)).toEqual(entryIds.sort());
  expect((await readAnchoredPassport(deployment, owner)).status).toBe("authentic");
});

test("jobs run again after PostgreSQL restarts", async () => {
  const email = createEmail();
  await cluster.crash();
  await cluster.start();

  await waitUntil(
    "the request succeeds",
    async () => (await api.guest.post("/auth/code/request", { email })).ok,
  );

  const mail = await waitUntil("the mail arrives", () =>
    deployment.inbox.messages.find(({ to }) => to === email),
  );
  expect(mail.subject).toMatch(/code/);
});
