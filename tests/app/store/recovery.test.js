import { selectHomes } from "../../../src/store/record/recordSelectors";
import { createEntry, deleteEntry, updateEntry } from "../../../src/store/record/recordWrites";
import { selectUnsyncedRows } from "../../../src/store/syncQueue/syncSelectors";
import {
  addDryer,
  buildEntry,
  createOwnerSetup,
  listDescriptions,
  listServerDescriptions,
} from "./support/syncHarness";

/** Runs `write` and syncs, then restores the server to its state before `write` and syncs again. */
async function loseOnServer({ device, server }, write) {
  const restoreBackup = server.database.backUp();
  const result = await write();
  await device.sync();
  await device.sync();
  restoreBackup();
  await device.sync();
  return result;
}

describe("a server restored from a backup", () => {
  test("gets back a lost entry with its system and its streak day", async () => {
    const setup = await createOwnerSetup();
    const { device, server } = setup;

    const lostEntry = await loseOnServer(setup, async () => {
      const systemId = await addDryer(device);
      const entryId = await device.dispatch(createEntry(buildEntry({ systemId, costCents: 100 })));
      await device.sync();
      return server.database.find("entries", entryId);
    });

    const { id, systemId, winDate } = lostEntry;
    expect(server.database.find("entries", id)).toMatchObject({ systemId, winDate });
  });

  test("gets back a lost edit", async () => {
    const setup = await createOwnerSetup();

    await loseOnServer(setup, () =>
      setup.device.dispatch(updateEntry(setup.entry, { description: "Edited" })),
    );

    expect(listServerDescriptions(setup.server)).toEqual(["Edited"]);
  });

  test("gets back a lost deletion", async () => {
    const setup = await createOwnerSetup();

    await loseOnServer(setup, () => setup.device.dispatch(deleteEntry(setup.entry.id)));

    expect(listServerDescriptions(setup.server)).toEqual([]);
  });

  test("gets back a lost home with its entries", async () => {
    const setup = await createOwnerSetup();
    const { server, session } = setup;

    const cabin = await loseOnServer(setup, () => {
      const home = server.addHome(session.user, { address: "9 Pine Road, Bend, OR 97701" });
      server.addEntry(home, { description: "Cabin roof" });
      return home;
    });

    expect(server.database.find("homes", cabin.id).address).toBe(cabin.address);
    expect(listServerDescriptions(server)).toContain("Cabin roof");
  });

  test("does not make the phone delete a pro's entry", async () => {
    const setup = await createOwnerSetup();
    const proJob = { type: "pro_job", source: "pro", description: "Tune-up" };

    await loseOnServer(setup, () => setup.server.addEntry(setup.home, proJob));

    expect(listDescriptions(setup.device)).toContain("Tune-up");
  });
});

describe("a home transferred to a buyer", () => {
  async function createSetupAfterTransfer() {
    const setup = await createOwnerSetup();
    const { device, server, home } = setup;
    device.setOnline(false);
    await device.dispatch(createEntry(buildEntry()));
    server.database.update("homes", home.id, { ownerId: server.addUser().user.id });
    device.setOnline(true);
    await device.sync();
    return setup;
  }

  test("is cleared from the seller's phone and its storage", async () => {
    const { device } = await createSetupAfterTransfer();

    expect(device.select(selectHomes)).toEqual([]);
    expect([...device.services.storage.values.values()].join()).not.toContain("Original");
  });

  test("leaves its unsynced entry on the seller's phone", async () => {
    const { device } = await createSetupAfterTransfer();

    await device.restart();

    expect(device.select(selectUnsyncedRows)).toMatchObject([
      {
        localRow: { description: "New flapper" },
        failedItem: { error: { code: "home_unavailable" } },
      },
    ]);
  });
});
