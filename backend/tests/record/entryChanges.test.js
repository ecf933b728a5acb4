import { randomUUID } from "node:crypto";
import { getBody } from "../support/apiClient.js";
import { createEntry, createOwner, createPhoto, createSystem } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

function listEntries() {
  return getBody(owner.get(`/entries?homeId=${owner.home.id}`));
}

describe("PATCH /entries/:id", () => {
  let entry;
  const patchEntry = (body) => owner.patch(`/entries/${entry.id}`, body);

  beforeEach(async () => {
    entry = await createEntry(owner, { costCents: 4500 });
  });

  test("changes only the given fields", async () => {
    const edited = await getBody(patchEntry({ version: 1, description: "New flapper" }));

    expect(edited).toMatchObject({ description: "New flapper", costCents: 4500, version: 2 });
  });

  test("gives the edited entry a new hash", async () => {
    expect((await getBody(patchEntry({ version: 1, costCents: null }))).hash).not.toBe(entry.hash);
  });

  test("writes nothing when no field changes", async () => {
    expect(await getBody(patchEntry({ version: 1, costCents: 4500 }))).toEqual(entry);
  });

  test("returns 409 with the stored entry for a stale version", async () => {
    await patchEntry({ version: 1, description: "From the first phone" });

    const response = await patchEntry({ version: 1, description: "From the second phone" });

    expect(response.status).toBe(409);
    expect(response.body.details.entry.description).toBe("From the first phone");
  });

  test("succeeds when a request with a mutationId is retried", async () => {
    const body = { version: 1, mutationId: randomUUID(), description: "Retried" };
    const edited = await getBody(patchEntry(body));

    expect(await getBody(patchEntry(body))).toEqual(edited);
  });

  test("returns 400 for a future date", async () => {
    expect((await patchEntry({ version: 1, date: "2027-02-01" })).body.code).toBe("future_date");
  });

  test.each([
    ["systemId", async (other) => (await createSystem(other)).id],
    ["photoIds", async (other) => [(await createPhoto(other)).id]],
  ])("returns 404 when %s belongs to another home", async (fieldName, createValue) => {
    const value = await createValue(await createOwner(server));

    expect((await patchEntry({ version: 1, [fieldName]: value })).status).toBe(404);
  });

  test("returns 409 for a deleted entry", async () => {
    await owner.delete(`/entries/${entry.id}`);

    expect((await patchEntry({ version: 2, description: "Late" })).body.code).toBe("entry_deleted");
  });
});

describe("deleting an entry", () => {
  test("removes it from the list", async () => {
    const entry = await createEntry(owner);

    await owner.delete(`/entries/${entry.id}`);

    expect((await listEntries()).items).toEqual([]);
  });

  test("writes nothing when repeated", async () => {
    const entry = await createEntry(owner);
    const deleted = await getBody(owner.delete(`/entries/${entry.id}`));

    expect(await getBody(owner.delete(`/entries/${entry.id}`))).toEqual(deleted);
  });

  test("is undone by a restore, with the same hash", async () => {
    const entry = await createEntry(owner);
    await owner.delete(`/entries/${entry.id}`);

    await owner.post(`/entries/${entry.id}/restore`);

    expect((await listEntries()).items).toMatchObject([{ id: entry.id, hash: entry.hash }]);
  });

  test("is not undone when the home has 10,000 other entries", async () => {
    const entry = await createEntry(owner);
    await owner.delete(`/entries/${entry.id}`);
    await server.database.query("UPDATE homes SET entry_count = 10000 WHERE id = $1", [
      owner.home.id,
    ]);

    const response = await owner.post(`/entries/${entry.id}/restore`);

    expect(response.body.code).toBe("entry_limit_reached");
  });
});
