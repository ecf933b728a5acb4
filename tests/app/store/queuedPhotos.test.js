import { selectEntryById } from "../../../src/store/record/recordSelectors";
import { createEntry, updateEntry } from "../../../src/store/record/recordWrites";
import { discardRow } from "../../../src/store/syncQueue/syncQueueThunks";
import { buildEntry, createOwnerSetup, failRoute, getFailedItem } from "./support/syncHarness";

async function createSetupWithOfflinePhoto() {
  const setup = await createOwnerSetup();
  const { device } = setup;
  device.setOnline(false);
  const photo = device.capturePhoto("receipt bytes");
  const entryId = await device.dispatch(createEntry(buildEntry({ photos: [photo] })));
  return { ...setup, photo, entryId, photoFiles: device.services.photoFiles };
}

async function reconnect(device) {
  device.setOnline(true);
  await device.sync();
}

test("uploads a photo before its entry", async () => {
  const { device, server } = await createSetupWithOfflinePhoto();

  await reconnect(device);

  expect(server.listRoutes().filter((route) => route.startsWith("POST"))).toEqual([
    "POST /photos",
    "POST /entries",
  ]);
});

test("uploads a photo after the cache is cleared and the app restarts", async () => {
  const { device, server, photoFiles } = await createSetupWithOfflinePhoto();
  photoFiles.cache.clear();
  await device.restart();

  await reconnect(device);

  expect(await server.listRequests("POST /photos")[0].body.file.text()).toBe("receipt bytes");
});

test("keeps the file until the entry is acknowledged", async () => {
  const { device, server, photoFiles } = await createSetupWithOfflinePhoto();
  const endFault = failRoute(server, "POST /entries", 503);
  await reconnect(device);
  expect(photoFiles.documents.size).toBe(1);

  endFault();
  await device.sync();
  await device.sync();

  expect(photoFiles.documents.size).toBe(0);
});

test("uploads a photo again when the server lost it before the entry arrived", async () => {
  const { device, server, photo, entryId } = await createSetupWithOfflinePhoto();
  const endFault = failRoute(server, "POST /entries", 503);
  await reconnect(device);
  server.database.remove("photos", photo.id);

  endFault();
  await device.sync();

  expect(server.database.find("entries", entryId).photoIds).toEqual([photo.id]);
});

test("sends an entry with a rejected photo once the photo is removed", async () => {
  const { device, server, entryId } = await createSetupWithOfflinePhoto();
  failRoute(server, "POST /photos", 400, "photo_not_jpeg");
  await reconnect(device);
  expect(getFailedItem(device).error.code).toBe("photo_not_jpeg");

  await device.dispatch(updateEntry(device.select(selectEntryById, entryId), { photos: [] }));
  await device.sync();

  expect(server.database.find("entries", entryId).photoIds).toEqual([]);
});

test("asks for attention when a queued photo's file is gone", async () => {
  const { device, photoFiles } = await createSetupWithOfflinePhoto();
  photoFiles.documents.clear();

  await reconnect(device);

  expect(getFailedItem(device).error.code).toBe("photo_file_missing");
});

test("deletes the files of a discarded entry", async () => {
  const { device, entryId, photoFiles } = await createSetupWithOfflinePhoto();

  await device.dispatch(discardRow(entryId));

  expect(photoFiles.documents.size).toBe(0);
});
