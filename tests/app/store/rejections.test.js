import { selectEntryById } from "../../../src/store/record/recordSelectors";
import { createEntry, updateEntry } from "../../../src/store/record/recordWrites";
import { discardRow, retryRow } from "../../../src/store/syncQueue/syncQueueThunks";
import { selectSyncStatus, selectUnsyncedCount } from "../../../src/store/syncQueue/syncSelectors";
import { saveSystem } from "../../../src/store/systems/systemThunks";
import { FakeApiError } from "../../support/fakeServer";
import {
  addDryer,
  buildEntry,
  createOwnerSetup,
  failRoute,
  getFailedItem,
  listDescriptions,
  listServerDescriptions,
} from "./support/syncHarness";

const FUTURE_DATE = "2999-01-01";

async function createSetupWithRejectedEntry() {
  const setup = await createOwnerSetup();
  const endFault = setup.server.on("POST /entries", (request, handleRequest) => {
    if (request.body.date === FUTURE_DATE) throw new FakeApiError(400, "future_date");
    return handleRequest(request);
  });
  const entryId = await setup.device.dispatch(createEntry(buildEntry({ date: FUTURE_DATE })));
  await setup.device.sync();
  return { ...setup, entryId, endFault };
}

async function createSetupWithRejectedSystem() {
  const setup = await createOwnerSetup();
  const endFault = failRoute(setup.server, "POST /systems", 400);
  const systemId = await addDryer(setup.device);
  const entryId = await setup.device.dispatch(createEntry(buildEntry({ systemId })));
  await setup.device.sync();
  return { ...setup, systemId, entryId, endFault };
}

test("keeps a rejected entry and its reason across a restart", async () => {
  const { device } = await createSetupWithRejectedEntry();
  await device.sync();

  await device.restart();

  expect(listDescriptions(device)).toContain("New flapper");
  expect(getFailedItem(device).error.code).toBe("future_date");
});

test("sends later items past a rejected one", async () => {
  const { device, server } = await createSetupWithRejectedEntry();

  await device.dispatch(createEntry(buildEntry({ description: "Later" })));
  await device.sync();

  expect(listServerDescriptions(server)).toEqual(["Later", "Original"]);
});

test("sends a rejected entry once the user corrects it", async () => {
  const { device, server, entryId } = await createSetupWithRejectedEntry();

  await device.dispatch(
    updateEntry(device.select(selectEntryById, entryId), { date: "2020-01-01" }),
  );
  await device.sync();

  expect(server.database.find("entries", entryId)).toMatchObject({
    date: "2020-01-01",
    description: "New flapper",
  });
  expect(device.select(selectUnsyncedCount)).toBe(0);
});

test("sends a rejected entry again on Retry", async () => {
  const { device, server, entryId, endFault } = await createSetupWithRejectedEntry();
  endFault();

  await device.dispatch(retryRow(entryId));
  await device.sync();

  expect(listServerDescriptions(server)).toContain("New flapper");
});

test("shows the server's values again after a rejected edit is discarded", async () => {
  const { device, server, entry } = await createOwnerSetup();
  failRoute(server, "PATCH /entries/:id", 400);
  await device.dispatch(updateEntry(entry, { description: "Edited" }));
  await device.sync();

  await device.dispatch(discardRow(entry.id));

  expect(listDescriptions(device)).toEqual(["Original"]);
});

test("marks an entry of a rejected system as needing attention without sending it", async () => {
  const { device, server, entryId } = await createSetupWithRejectedSystem();

  expect(device.select(selectSyncStatus, entryId)).toBe("needsAttention");
  expect(server.listRequests("POST /entries")).toEqual([]);
});

test("sends the entry after its rejected system is corrected", async () => {
  const { device, server, entryId, systemId, endFault } = await createSetupWithRejectedSystem();
  endFault();

  await device.dispatch(saveSystem(systemId, { label: "Gas dryer" }));
  await device.sync();

  expect(server.database.find("entries", entryId).systemId).toBe(systemId);
});

test("keeps the entry, without its system, when the rejected system is discarded", async () => {
  const { device, server, entryId, systemId } = await createSetupWithRejectedSystem();

  await device.dispatch(discardRow(systemId));
  await device.sync();

  expect(server.database.find("entries", entryId).systemId).toBeNull();
});

test("sends a newer system before the corrected entry that links to it", async () => {
  const { device, server, entryId } = await createSetupWithRejectedEntry();
  device.setOnline(false);
  const systemId = await addDryer(device);
  const corrections = { date: "2020-01-01", systemId };
  await device.dispatch(updateEntry(device.select(selectEntryById, entryId), corrections));

  device.setOnline(true);
  await device.sync();

  expect(server.database.find("entries", entryId).systemId).toBe(systemId);
});
