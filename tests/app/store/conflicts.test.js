import { updateEntry } from "../../../src/store/record/recordWrites";
import { overrideConflict } from "../../../src/store/syncQueue/syncQueueThunks";
import {
  selectUnsyncedCount,
  selectUnsyncedRows,
} from "../../../src/store/syncQueue/syncSelectors";
import {
  createOwnerSetup,
  getFailedItem,
  listServerDescriptions,
  loseResponses,
} from "./support/syncHarness";

/** Another device applies `theirChanges`; this one, unaware, then edits the description. */
async function createSetupWithConcurrentEdit(theirChanges) {
  const setup = await createOwnerSetup();
  const { device, server, entry } = setup;
  server.database.update("entries", entry.id, theirChanges);
  await device.dispatch(updateEntry(entry, { description: "Mine" }));
  await device.sync();
  return setup;
}

test("keeps both texts when another device edited the same field", async () => {
  const { device } = await createSetupWithConcurrentEdit({ description: "Theirs" });

  expect(device.select(selectUnsyncedRows)).toMatchObject([
    {
      status: "needsAttention",
      failedItem: { error: { code: "edit_conflict" } },
      localRow: { description: "Mine" },
      serverRow: { description: "Theirs" },
    },
  ]);
});

test("detects the conflict when the other edit was downloaded while the form was open", async () => {
  const { device, server, entry } = await createOwnerSetup();
  server.database.update("entries", entry.id, { description: "Theirs" });
  await device.sync();

  await device.dispatch(updateEntry(entry, { description: "Mine" }));
  await device.sync();

  expect(listServerDescriptions(server)).toEqual(["Theirs"]);
  expect(getFailedItem(device).error.code).toBe("edit_conflict");
});

test("merges edits of different fields", async () => {
  const { server, entry } = await createSetupWithConcurrentEdit({ costCents: 9900 });

  expect(server.database.find("entries", entry.id)).toMatchObject({
    description: "Mine",
    costCents: 9900,
  });
});

test("overwrites the other edit when the user keeps their own", async () => {
  const { device, server } = await createSetupWithConcurrentEdit({ description: "Theirs" });

  await device.dispatch(overrideConflict(getFailedItem(device)));
  await device.sync();

  expect(listServerDescriptions(server)).toEqual(["Mine"]);
});

test("restores an entry deleted elsewhere when the user keeps their edit", async () => {
  const { device, server } = await createSetupWithConcurrentEdit({
    deletedAt: "2027-01-01T00:00:00.000Z",
  });
  expect(getFailedItem(device).error.code).toBe("deleted_elsewhere");

  await device.dispatch(overrideConflict(getFailedItem(device)));
  await device.sync();

  expect(listServerDescriptions(server)).toEqual(["Mine"]);
});

test("does not take its own edit for a conflict when the response was lost", async () => {
  const { device, server, entry } = await createOwnerSetup();
  const endFault = loseResponses(server, "PATCH /entries/:id");
  await device.dispatch(updateEntry(entry, { description: "Mine" }));
  await device.sync();

  endFault();
  await device.sync();

  expect(device.select(selectUnsyncedCount)).toBe(0);
  expect(server.database.find("entries", entry.id).version).toBe(2);
});
