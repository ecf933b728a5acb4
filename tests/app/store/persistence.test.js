import { selectRecordStatus } from "../../../src/store/record/recordSelectors";
import { createEntry, updateEntry } from "../../../src/store/record/recordWrites";
import { appearanceChanged, selectAppearance } from "../../../src/store/settings/settingsSlice";
import { buildEntry, createOwnerSetup, listDescriptions } from "./support/syncHarness";

async function createSetupWithEntries(entryCount) {
  const setup = await createOwnerSetup();
  for (let index = 1; index < entryCount; index += 1) setup.server.addEntry(setup.home);
  await setup.device.sync();
  return setup;
}

test("starts offline with the stored record and queue", async () => {
  const { device } = await createOwnerSetup();
  device.setOnline(false);
  await device.dispatch(createEntry(buildEntry()));

  await device.restart();

  expect(device.select(selectRecordStatus)).toBe("ready");
  expect(listDescriptions(device)).toEqual(["New flapper", "Original"]);
});

test("rejects and undoes a write that cannot be stored", async () => {
  const { device } = await createOwnerSetup();
  device.setOnline(false);
  jest.spyOn(device.services.storage, "multiSet").mockRejectedValue(new Error("disk full"));

  await expect(device.dispatch(createEntry(buildEntry()))).rejects.toThrow("disk full");

  expect(listDescriptions(device)).toEqual(["Original"]);
});

test("rewrites under 2% of a 5,000-entry record for one edit", async () => {
  const { device, entry } = await createSetupWithEntries(5000);
  const { storage } = device.services;
  const multiSet = jest.spyOn(storage, "multiSet");

  await device.dispatch(updateEntry(entry, { description: "Edited" }));
  await device.sync();
  await device.sync();

  const writtenLength = multiSet.mock.calls.flat(3).join("").length;
  const storedLength = [...storage.values.values()].join("").length;
  expect(writtenLength / storedLength).toBeLessThan(0.02);
});

test("downloads the record again when a stored chunk is damaged", async () => {
  const { device } = await createOwnerSetup();
  const { values } = device.services.storage;
  values.set(
    [...values.keys()].find((key) => key.includes("/chunks/")),
    '{"trunc',
  );

  await device.restart();
  await device.sync();

  expect(listDescriptions(device)).toEqual(["Original"]);
});

test("keeps settings across a restart", async () => {
  const { device } = await createOwnerSetup();
  device.dispatch(appearanceChanged("dark"));

  await device.restart();

  expect(device.select(selectAppearance)).toBe("dark");
});
