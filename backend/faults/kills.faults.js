import { createOwner } from "../tests/support/factories.js";
import { waitUntil } from "../tests/support/waitUntil.js";
import { startDeployment } from "./support/deployment.js";
import { deliverEntry, listStoredEntryIds, readAnchoredPassport } from "./support/records.js";

const OWNER_COUNT = 5;
const CLIENTS_PER_OWNER = 2;
const WRITES_PER_CLIENT = 200;
const KILL_COUNT = 20;
const WRITES_BETWEEN_KILLS = 85;

let deployment;
const owners = [];
const acknowledgedEntries = [];

async function runClient(owner) {
  for (let count = 0; count < WRITES_PER_CLIENT; count += 1) {
    acknowledgedEntries.push(await deliverEntry(owner));
  }
}

async function killRepeatedly(api) {
  for (let killNumber = 1; killNumber <= KILL_COUNT; killNumber += 1) {
    const isDue = () => acknowledgedEntries.length >= killNumber * WRITES_BETWEEN_KILLS;
    await waitUntil(`kill ${killNumber} is due`, isDue, { intervalMs: 5 });
    await api.kill();
    await api.start();
  }
}

beforeAll(async () => {
  deployment = await startDeployment();
  const [api] = deployment.apis;
  while (owners.length < OWNER_COUNT) owners.push(await createOwner(api));

  const clients = owners.flatMap((owner) =>
    Array.from({ length: CLIENTS_PER_OWNER }, () => runClient(owner)),
  );
  await Promise.all([...clients, killRepeatedly(api)]);
});

afterAll(() => deployment.stop());

describe("after 20 kills during 2,000 writes", () => {
  test("every acknowledged write exists exactly once", async () => {
    const { database } = deployment.dependencies;

    const storedIds = await Promise.all(owners.map((owner) => listStoredEntryIds(database, owner)));

    expect(acknowledgedEntries).toHaveLength(2000);
    expect(storedIds.flat().sort()).toEqual(acknowledgedEntries.map(({ id }) => id).sort());
  });

  test("every chain verifies", async () => {
    for (const owner of owners) {
      expect(await readAnchoredPassport(deployment, owner)).toMatchObject({
        status: "authentic",
        entryCount: 400,
      });
    }
  });
});
