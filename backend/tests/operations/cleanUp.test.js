import { cleanUpJob } from "../../jobs/cleanUpJob.js";
import { createEntry, createOwner, createPhoto } from "../support/factories.js";
import { DAY_MS } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();

async function cleanUpAfter(dayCount) {
  await server.runJobs();
  server.clock.advance(dayCount * DAY_MS);
  await cleanUpJob.run(server.dependencies);
  await server.runJobs();
}

async function isStored(photo) {
  return (await server.dependencies.photoStorage.read(photo.storageKey)) !== null;
}

test.each([
  [179, true],
  [181, false],
])("after %i days an unattached photo is stored: %s", async (dayCount, expectedIsStored) => {
  const photo = await createPhoto(await createOwner(server));

  await cleanUpAfter(dayCount);

  expect(await isStored(photo)).toBe(expectedIsStored);
});

test("keeps the photo of a deleted entry, which Undo can bring back", async () => {
  const owner = await createOwner(server);
  const photo = await createPhoto(owner);
  const entry = await createEntry(owner, { photoIds: [photo.id] });
  await owner.delete(`/entries/${entry.id}`);

  await cleanUpAfter(1000);

  expect(await isStored(photo)).toBe(true);
});

test("keeps a token that has not expired", async () => {
  const owner = await createOwner(server);

  await cleanUpAfter(179);

  expect((await owner.get("/me")).status).toBe(200);
});

test.each(["tokens", "email_codes"])("deletes the expired rows of %s", async (tableName) => {
  await createOwner(server);

  await cleanUpAfter(1000);

  expect(await server.database.query(`SELECT * FROM ${tableName}`)).toEqual([]);
});
