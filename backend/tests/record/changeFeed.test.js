import { getBody } from "../support/apiClient.js";
import { createOwnerWithEntries } from "../support/createOwnerWithEntries.js";
import { createEntry, createOwner, createSystem, createTask } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();
const NO_CHANGES = {
  home: null,
  systems: [],
  entries: [],
  tasks: [],
  anchors: [],
  dailyScores: [],
};

function readFeed(owner, cursor) {
  return getBody(owner.get(`/homes/${owner.home.id}/changes`).query({ cursor }));
}

async function createSyncedOwner() {
  const owner = await createOwner(server);
  const entry = await createEntry(owner);
  return { owner, entry, cursor: (await readFeed(owner)).cursor };
}

test("returns the whole record without a cursor", async () => {
  const { owner, entry } = await createSyncedOwner();

  const page = await readFeed(owner);

  expect(page).toMatchObject({ home: { id: owner.home.id }, entries: [entry], isReset: false });
  expect(page.systems).toHaveLength(5);
});

test("returns no rows when nothing changed", async () => {
  const { owner, cursor } = await createSyncedOwner();

  expect(await readFeed(owner, cursor)).toMatchObject({ ...NO_CHANGES, cursor });
});

test.each([
  ["entries", createEntry],
  ["systems", createSystem],
  ["tasks", createTask],
])("returns only the new row of %s", async (resource, createRow) => {
  const { owner, cursor } = await createSyncedOwner();

  const row = await createRow(owner);

  expect(await readFeed(owner, cursor)).toMatchObject({ ...NO_CHANGES, [resource]: [row] });
});

test("returns changed home facts", async () => {
  const { owner, cursor } = await createSyncedOwner();

  await owner.patch(`/homes/${owner.home.id}`, { sqft: 1200 });

  expect((await readFeed(owner, cursor)).home.sqft).toBe(1200);
});

test("returns a deleted entry", async () => {
  const { owner, entry, cursor } = await createSyncedOwner();

  await owner.delete(`/entries/${entry.id}`);

  expect((await readFeed(owner, cursor)).entries).toMatchObject([
    { deletedAt: expect.any(String) },
  ]);
});

test("returns a new anchor that covers the entry", async () => {
  const { owner, entry, cursor } = await createSyncedOwner();

  await getBody(server.guest.post("/dev/anchor"));

  expect((await readFeed(owner, cursor)).anchors).toMatchObject([
    { eventCount: entry.eventSequence + 1 },
  ]);
});

test("delivers a large record in pages", async () => {
  const owner = await createOwnerWithEntries(server, 1001);

  const firstPage = await readFeed(owner);
  const secondPage = await readFeed(owner, firstPage.cursor);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.entries, ...secondPage.entries].map(({ id }) => id)).toEqual(
    owner.entries.map(({ id }) => id),
  );
});

test("resets a cursor that is ahead of the server", async () => {
  const { owner, entry, cursor } = await createSyncedOwner();

  const page = await readFeed(owner, cursor.replace(/^\d+/, "999"));

  expect(page).toMatchObject({ isReset: true, entries: [entry] });
});

test("resets a cursor from a history that the server does not have", async () => {
  const { owner, cursor } = await createSyncedOwner();
  await createEntry(owner);

  const page = await readFeed(owner, cursor.replace(/[0-9a-f]{64}/, "0".repeat(64)));

  expect(page.isReset).toBe(true);
});

test("returns 400 for a malformed cursor", async () => {
  const owner = await createOwner(server);

  expect((await owner.get(`/homes/${owner.home.id}/changes?cursor=12`)).status).toBe(400);
});
