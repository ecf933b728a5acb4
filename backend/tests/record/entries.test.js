import { getBody } from "../support/apiClient.js";
import {
  buildEntry,
  createEntry,
  createOwner,
  createPhoto,
  createSystem,
} from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

function listEntries(query = "") {
  return getBody(owner.get(`/entries?homeId=${owner.home.id}${query}`));
}

describe("POST /entries", () => {
  test("stores the given fields", async () => {
    const system = await createSystem(owner);
    const photo = await createPhoto(owner);
    const fields = { costCents: 4500, vendor: "Ace", systemId: system.id, photoIds: [photo.id] };

    await createEntry(owner, fields);

    expect((await listEntries()).items).toMatchObject([{ ...fields, version: 1 }]);
  });

  test("stores one entry when the request is sent twice at once", async () => {
    const body = buildEntry(owner);

    const responses = await Promise.all([
      owner.post("/entries", body),
      owner.post("/entries", body),
    ]);

    expect(responses[1].body).toEqual(responses[0].body);
    expect((await listEntries()).items).toHaveLength(1);
  });

  test("ignores a source, hash and quoted cost from the client", async () => {
    const entry = await createEntry(owner, { source: "pro", hash: "0", quotedCents: 1 });

    expect(entry).toMatchObject({ source: "owner", quotedCents: null });
    expect(entry.hash).toMatch(/^[0-9a-f]{64}$/);
  });

  test("returns a calendar date unchanged", async () => {
    expect((await createEntry(owner, { date: "1964-05-20" })).date).toBe("1964-05-20");
  });

  test("accepts today's date from a device in a time zone ahead of the home", async () => {
    const entry = await createEntry(owner, { date: "2027-01-11", capturedOn: "2027-01-11" });

    expect(entry.date).toBe("2027-01-11");
  });

  test.each([
    ["date", "2027-01-11"],
    ["date", "2026-02-30"],
    ["date", "1899-12-31"],
    ["capturedOn", "2027-01-12"],
    ["type", "pro_job"],
    ["costCents", -1],
    ["costCents", 12.5],
    ["description", "a\0b"],
    ["description", "\ud83d"],
  ])("returns 400 naming %s when it is %j", async (fieldName, value) => {
    const response = await owner.post("/entries", buildEntry(owner, { [fieldName]: value }));

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });

  test.each([
    ["systemId", async (other) => (await createSystem(other)).id],
    ["photoIds", async (other) => [(await createPhoto(other)).id]],
    ["parentEntryId", async (other) => (await createEntry(other)).id],
    ["id", async (other) => (await createEntry(other)).id],
  ])("returns 404 when %s belongs to another home", async (fieldName, createValue) => {
    const value = await createValue(await createOwner(server));

    const response = await owner.post(
      "/entries",
      buildEntry(owner, { type: "note", [fieldName]: value }),
    );

    expect(response.status).toBe(404);
  });

  test("returns 400 when an annotation is not a note", async () => {
    const parent = await createEntry(owner);

    const response = await owner.post("/entries", buildEntry(owner, { parentEntryId: parent.id }));

    expect(response.body.fieldErrors).toHaveProperty("type");
  });

  test("returns 409 when the home has 10,000 entries", async () => {
    await server.database.query("UPDATE homes SET entry_count = 9999 WHERE id = $1", [
      owner.home.id,
    ]);
    await createEntry(owner);

    const response = await owner.post("/entries", buildEntry(owner));

    expect(response.body.code).toBe("entry_limit_reached");
  });

  test("returns 413 for a body over 256 KB", async () => {
    const response = await owner.post(
      "/entries",
      buildEntry(owner, { description: "a".repeat(300_000) }),
    );

    expect([response.status, response.body.code]).toEqual([413, "body_too_large"]);
  });
});

describe("GET /entries", () => {
  test("pages through entries newest first without gaps or repeats", async () => {
    const dates = ["2026-01-01", "2026-03-01", "2026-02-01", "2026-02-01", "2026-02-01"];
    for (const date of dates) await createEntry(owner, { date });

    const firstPage = await listEntries("&limit=3");
    const secondPage = await listEntries(`&limit=3&cursor=${firstPage.nextCursor}`);

    const entries = [...firstPage.items, ...secondPage.items];
    expect(entries.map(({ date }) => date)).toEqual(dates.toSorted().reverse());
    expect(new Set(entries.map(({ id }) => id)).size).toBe(5);
    expect(secondPage.nextCursor).toBeNull();
  });

  test("filters by type", async () => {
    await createEntry(owner, { type: "repair" });
    const receipt = await createEntry(owner, { type: "receipt" });

    expect((await listEntries("&type=receipt")).items).toEqual([receipt]);
  });

  test("filters by system", async () => {
    const { id: systemId } = await createSystem(owner);
    await createEntry(owner);
    const linkedEntry = await createEntry(owner, { systemId });

    expect((await listEntries(`&systemId=${systemId}`)).items).toEqual([linkedEntry]);
  });
});
