import { randomUUID } from "node:crypto";

import {
  selectCurrentHome,
  selectEntryById,
  selectSystems,
  selectTasks,
} from "../../../src/store/record/recordSelectors";
import {
  createEntry,
  deleteEntry,
  restoreEntry,
  updateEntry,
  updateHome,
} from "../../../src/store/record/recordWrites";
import { selectSyncStatus, selectUnsyncedCount } from "../../../src/store/syncQueue/syncSelectors";
import { saveSystem } from "../../../src/store/systems/systemThunks";
import { addTask, changeTask } from "../../../src/store/tasks/taskThunks";
import {
  addDryer,
  buildEntry,
  createOwnerSetup,
  createSyncedDevice,
  failRoute,
  listDescriptions,
  listServerDescriptions,
  loseResponses,
} from "./support/syncHarness";

test("shows an offline entry at once as pending", async () => {
  const { device } = await createOwnerSetup();
  device.setOnline(false);

  const entryId = await device.dispatch(createEntry(buildEntry()));

  expect(listDescriptions(device)).toContain("New flapper");
  expect(device.select(selectSyncStatus, entryId)).toBe("pending");
});

test("sends the queue by itself on reconnection", async () => {
  const { device, server } = await createOwnerSetup();
  device.setOnline(false);
  await device.dispatch(createEntry(buildEntry()));

  device.setOnline(true);
  await device.waitUntil((state) => selectUnsyncedCount(state) === 0);

  expect(listServerDescriptions(server)).toEqual(["New flapper", "Original"]);
});

test("sends writes in the order in which they were made, also after a restart", async () => {
  const { device, server } = await createOwnerSetup();
  device.setOnline(false);
  const descriptions = Array.from({ length: 12 }, (_, index) => `Entry ${index}`);
  for (const description of descriptions) {
    await device.dispatch(createEntry(buildEntry({ description })));
  }
  device.services.storage.getAllKeys = async () =>
    [...device.services.storage.values.keys()].sort();

  await device.restart();
  device.setOnline(true);
  await device.sync();

  expect(server.listRequests("POST /entries").map(({ body }) => body.description)).toEqual(
    descriptions,
  );
});

test("creates one entry when the response is lost and the app retries", async () => {
  const { device, server } = await createOwnerSetup();
  const endFault = loseResponses(server, "POST /entries");
  await device.dispatch(createEntry(buildEntry()));
  await device.sync();

  endFault();
  await device.sync();

  expect(listServerDescriptions(server)).toEqual(["New flapper", "Original"]);
  expect(listDescriptions(device)).toEqual(["New flapper", "Original"]);
});

test("creates one entry on a double tap", async () => {
  const { device, server } = await createOwnerSetup();
  const entry = buildEntry({ id: randomUUID() });

  await Promise.all([device.dispatch(createEntry(entry)), device.dispatch(createEntry(entry))]);
  await device.sync();

  expect(listServerDescriptions(server)).toEqual(["New flapper", "Original"]);
});

test.each([500, 503, 408, 429])("keeps an item pending after status %i", async (status) => {
  const { device, server } = await createOwnerSetup();
  failRoute(server, "POST /entries", status);

  const entryId = await device.dispatch(createEntry(buildEntry()));
  await device.sync();

  expect(device.select(selectSyncStatus, entryId)).toBe("pending");
});

test("sends consecutive offline edits of a new entry without a conflict", async () => {
  const { device, server } = await createOwnerSetup();
  device.setOnline(false);
  const entryId = await device.dispatch(createEntry(buildEntry()));
  for (const description of ["Second", "Third"]) {
    await device.dispatch(updateEntry(device.select(selectEntryById, entryId), { description }));
  }

  device.setOnline(true);
  await device.sync();

  expect(server.listRequests("PATCH /entries/:id").map(({ body }) => body.version)).toEqual([1, 2]);
  expect(server.database.find("entries", entryId).description).toBe("Third");
});

test("sends only the fields that changed", async () => {
  const { device, server, entry } = await createOwnerSetup();

  await device.dispatch(updateEntry(entry, { description: "Edited", costCents: 4500 }));
  await device.sync();

  expect(server.listRequests("PATCH /entries/:id")[0].body).toEqual({
    description: "Edited",
    capturedOn: expect.any(String),
    version: 1,
    mutationId: expect.any(String),
  });
});

test("restores an entry whose deletion is undone", async () => {
  const { device, server, entry } = await createOwnerSetup();
  await device.dispatch(deleteEntry(entry.id));
  await device.sync();

  await device.dispatch(restoreEntry(entry.id));
  await device.sync();

  expect(listServerDescriptions(server)).toEqual(["Original"]);
});

test("brings systems, tasks and home facts to a second phone", async () => {
  const { device, server, session } = await createOwnerSetup();
  const secondDevice = await createSyncedDevice(server, server.addSession(session.user));
  const systemId = await addDryer(device);
  await device.dispatch(saveSystem(systemId, { installYear: 2019 }));
  await device.dispatch(
    addTask({ id: randomUUID(), title: "Clean the vent", dueOn: "2027-05-01", systemId }),
  );
  const unusedTask = { id: randomUUID(), title: "Unused", dueOn: "2027-05-01" };
  await device.dispatch(addTask(unusedTask));
  await device.dispatch(changeTask(unusedTask.id, { isArchived: true }));
  await device.dispatch(updateHome({ beds: 4 }));

  await device.sync();
  await secondDevice.sync();

  expect(secondDevice.select(selectSystems)).toMatchObject([{ label: "Dryer", installYear: 2019 }]);
  expect(secondDevice.select(selectTasks)).toMatchObject([{ title: "Clean the vent", systemId }]);
  expect(secondDevice.select(selectCurrentHome).beds).toBe(4);
});

test("reads a change feed of several pages to its end", async () => {
  const { device, server, home } = await createOwnerSetup();
  for (let index = 0; index < 1200; index += 1) server.addEntry(home);

  await device.sync();

  expect(listDescriptions(device)).toHaveLength(1201);
});
