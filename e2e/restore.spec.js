// Runs the app's real store, without a browser, against a real server that is restored from backup.

import { randomUUID } from "node:crypto";
import { EDITABLE_FIELD_NAMES } from "@homestamp/domain/editableFields";
import { expect, test } from "@playwright/test";
import axios from "axios";
import { getAuthorizationHeaders } from "../src/services/api/client";
import { pickFields } from "../src/store/record/fieldChanges";
import {
  selectAllSystems,
  selectAllTasks,
  selectCurrentHome,
  selectEntries,
  selectEntryById,
} from "../src/store/record/recordSelectors";
import {
  createEntry,
  deleteEntry,
  updateEntry,
  updateHome,
} from "../src/store/record/recordWrites";
import { selectUnsyncedRows } from "../src/store/syncQueue/syncSelectors";
import { removeSystem, saveSystem } from "../src/store/systems/systemThunks";
import { addTask, changeTask } from "../src/store/tasks/taskThunks";
import { createHeadlessDevice } from "../tests/support/headlessDevice";
import { PASSWORD, takeEmail } from "./support/api";
import { createJpeg } from "./support/entries";
import { startRestorableServer } from "./support/restorableServer";

const ENTRY = { type: "repair", date: "2020-03-01", description: "New flapper", costCents: 1200 };
const TASK = { title: "Clean the vent", dueOn: "2020-05-01" };

const devices = [];
let server;
let homeCount = 0;

test.beforeAll(async () => {
  server = await startRestorableServer();
});
test.afterEach(() => devices.splice(0).forEach((device) => device.close()));
test.afterAll(() => server.close());

async function createSyncedDevice({ token, user }) {
  const device = createHeadlessDevice({ apiUrl: server.url, httpAdapter: "http" });
  devices.push(device);
  await device.signIn({ token, user });
  await device.sync();
  return device;
}

async function signUp() {
  const credentials = { email: await takeEmail(), password: PASSWORD };
  return (await axios.post(`${server.url}/auth/signup`, credentials)).data;
}

async function addHome({ token }) {
  homeCount += 1;
  const home = { id: randomUUID(), address: `${homeCount} Test Street, Portland, OR 97214` };
  await axios.post(`${server.url}/homes`, home, { headers: getAuthorizationHeaders(token) });
}

async function createOwnerWithDevice() {
  const owner = await signUp();
  await addHome(owner);
  return { owner, device: await createSyncedDevice(owner) };
}

function readRecord(device) {
  const summarizeRows = (resource, rows) =>
    rows
      .map((row) => pickFields(row, ["id", "winDate", ...EDITABLE_FIELD_NAMES[resource]]))
      .sort((first, second) => first.id.localeCompare(second.id));
  return {
    home: summarizeRows("home", [device.select(selectCurrentHome)]),
    systems: summarizeRows("system", device.select(selectAllSystems)),
    tasks: summarizeRows("task", device.select(selectAllTasks)),
    entries: summarizeRows("entry", device.select(selectEntries)),
  };
}

/** The record as a newly signed-in phone downloads it. */
async function readServerRecord(owner) {
  return readRecord(await createSyncedDevice(owner));
}

async function addRows(device) {
  const [systemId, taskId] = [randomUUID(), randomUUID()];
  await device.dispatch(saveSystem(systemId, { kind: "appliance", label: "Dryer" }));
  await device.dispatch(addTask({ ...TASK, id: taskId, systemId }));
  const entryId = await device.dispatch(createEntry({ ...ENTRY, systemId }));
  await device.dispatch(createEntry({ ...ENTRY, type: "note", parentEntryId: entryId }));
  await device.sync();
  return { systemId, taskId, entryId };
}

function editDescription(device, entryId, description) {
  return device.dispatch(updateEntry(device.select(selectEntryById, entryId), { description }));
}

const LOST_WRITES = {
  "new rows": addRows,
  edits: async (device, { systemId, entryId }) => {
    await device.dispatch(updateHome({ beds: 5 }));
    await device.dispatch(saveSystem(systemId, { brand: "Acme" }));
    await editDescription(device, entryId, "Edited");
  },
  "a task edit, which the hash chain omits": (device, { taskId }) =>
    device.dispatch(changeTask(taskId, { title: "Clean the duct" })),
  "a deletion": (device, { entryId }) => device.dispatch(deleteEntry(entryId)),
  "rows that were created and then removed": async (device) => {
    const { systemId, entryId } = await addRows(device);
    await device.dispatch(removeSystem(systemId));
    await device.dispatch(deleteEntry(entryId));
  },
};

for (const [name, write] of Object.entries(LOST_WRITES)) {
  test(`a restored server gets back ${name}`, async () => {
    const { owner, device } = await createOwnerWithDevice();
    const rowIds = await addRows(device);
    await server.backUp();
    await write(device, rowIds);
    await device.sync();
    const expectedRecord = readRecord(device);

    await server.restore();
    await device.sync();

    expect(device.select(selectUnsyncedRows)).toEqual([]);
    expect(await readServerRecord(owner)).toEqual(expectedRecord);
  });
}

test("a restored server gets back a lost home under its id", async () => {
  const owner = await signUp();
  await server.backUp();
  await addHome(owner);
  const device = await createSyncedDevice(owner);
  await addRows(device);
  const expectedRecord = readRecord(device);

  await server.restore();
  await device.sync();

  expect(await readServerRecord(owner)).toEqual(expectedRecord);
});

test("an edit of a lost entry arrives from a phone that has not refreshed", async () => {
  const { owner, device } = await createOwnerWithDevice();
  await server.backUp();
  const { entryId } = await addRows(device);
  await server.restore();

  await editDescription(device, entryId, "Edited");
  await device.waitUntilIdle();

  expect(device.select(selectUnsyncedRows)).toEqual([]);
  expect((await readServerRecord(owner)).entries).toContainEqual(
    expect.objectContaining({ id: entryId, description: "Edited" }),
  );
});

test("a new write does not hide a lost task edit", async () => {
  const { owner, device } = await createOwnerWithDevice();
  const { taskId } = await addRows(device);
  await server.backUp();
  await device.dispatch(changeTask(taskId, { title: "Clean the duct" }));
  await device.sync();
  await server.restore();

  await device.dispatch(createEntry(ENTRY));
  await device.waitUntilIdle();
  await device.sync();

  expect((await readServerRecord(owner)).tasks).toMatchObject([{ title: "Clean the duct" }]);
});

test("a lost edit is a conflict after another phone sent back the older entry", async () => {
  const { owner, device } = await createOwnerWithDevice();
  await server.backUp();
  const { entryId } = await addRows(device);
  const staleDevice = await createSyncedDevice(owner);
  await editDescription(device, entryId, "Edited");
  await device.sync();
  await server.restore();

  await staleDevice.sync();
  await device.sync();

  expect(device.select(selectUnsyncedRows)).toMatchObject([
    { localRow: { description: "Edited" }, failedItem: { error: { code: "edit_conflict" } } },
  ]);
});

test("an entry whose photo was lost stays on the phone and needs attention", async () => {
  const { device } = await createOwnerWithDevice();
  await server.backUp();
  await device.dispatch(
    createEntry({ ...ENTRY, photos: [device.capturePhoto(await createJpeg())] }),
  );
  await device.sync();

  await server.restore();
  await device.sync();

  expect(device.select(selectUnsyncedRows)).toMatchObject([
    { localRow: ENTRY, failedItem: { error: { code: "photo_not_found" } } },
  ]);
});
