import { hashEvent } from "../../services/chain/hashes.js";
import {
  buildEntry,
  createEntry,
  createOwner,
  createSystem,
  createTask,
} from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, { systems: [] });
});

function listEvents() {
  return server.database.query(
    `SELECT home_events.*, leaf_index, head_hash FROM home_events JOIN home_chains USING (home_id)
     WHERE home_id = $1 ORDER BY sequence`,
    [owner.home.id],
  );
}

async function listEventKinds() {
  return (await listEvents()).map(({ kind }) => kind);
}

test("each change to an entry appends one event", async () => {
  const { id } = await createEntry(owner);
  await owner.patch(`/entries/${id}`, { version: 1, costCents: 100 });
  await owner.delete(`/entries/${id}`);
  await owner.post(`/entries/${id}/restore`);

  expect(await listEventKinds()).toEqual([
    "home_created",
    "entry_created",
    "entry_updated",
    "entry_deleted",
    "entry_restored",
  ]);
});

test("a system appends an event only when a hashed field changes", async () => {
  const { id } = await createSystem(owner);

  await owner.patch(`/systems/${id}`, { serialNumber: "A1" });
  await owner.patch(`/systems/${id}`, { installYear: 2020 });

  expect(await listEventKinds()).toEqual(["home_created", "system_created", "system_updated"]);
});

test("a task appends no event", async () => {
  await createTask(owner);

  expect(await listEventKinds()).toEqual(["home_created"]);
});

test("a refused write appends no event", async () => {
  await owner.post("/entries", buildEntry(owner, { date: "2030-01-01" })).expect(400);

  expect(await listEventKinds()).toEqual(["home_created"]);
});

test("concurrent writes form one unbroken chain", async () => {
  await Promise.all(Array.from({ length: 20 }, () => createEntry(owner)));

  const events = await listEvents();
  const hashes = events.map((event) =>
    hashEvent({ ...event, recordedAt: event.recordedAt.toISOString() }),
  );
  expect(events).toHaveLength(21);
  expect([...events.map(({ previousHash }) => previousHash), events[0].headHash]).toEqual([
    null,
    ...hashes,
  ]);
});

test("a write past 100,000 changes returns 409", async () => {
  await server.database.query("UPDATE homes SET change_sequence = 99999 WHERE id = $1", [
    owner.home.id,
  ]);
  await createEntry(owner);

  expect((await owner.post("/entries", buildEntry(owner))).body.code).toBe("change_limit_reached");
});
