// Runs the app's real store, without a browser, against the real server over a failing network.

import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import * as fc from "fast-check";
import { pickFields } from "../src/store/record/fieldChanges";
import {
  selectCurrentHome,
  selectEntries,
  selectEntryById,
  selectSystems,
} from "../src/store/record/recordSelectors";
import {
  createEntry,
  deleteEntry,
  restoreEntry,
  updateEntry,
  updateHome,
} from "../src/store/record/recordWrites";
import { overrideConflict } from "../src/store/syncQueue/syncQueueThunks";
import { selectUnsyncedRows } from "../src/store/syncQueue/syncSelectors";
import { saveSystem } from "../src/store/systems/systemThunks";
import { createHeadlessDevice } from "../tests/support/headlessDevice";
import { createOwner } from "./support/api";
import { createJpeg, listOwnEntries } from "./support/entries";
import { createUnreliableNetwork, FAULTS } from "./support/unreliableNetwork";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 8, endOnFailure: true };
const ENTRY_FIELDS = ["id", "description", "costCents", "systemId", "photoIds"];

function pickItem(items, number) {
  return items[number % items.length];
}

async function changeEntry({ device, entryIds, number }, createWrite) {
  const entry = entryIds.length > 0 && device.select(selectEntryById, pickItem(entryIds, number));
  if (entry && createWrite(entry)) await device.dispatch(createWrite(entry));
}

async function addEntry({ device, entryIds, number }, photos) {
  const systemId = pickItem(device.select(selectSystems), number).id;
  const values = { type: "repair", date: "2020-03-01", description: `New ${number}`, systemId };
  entryIds.push(await device.dispatch(createEntry({ ...values, photos })));
}

const STEPS = {
  addEntry: (step) => addEntry(step, []),
  addEntryWithPhoto: async (step) => addEntry(step, [step.device.capturePhoto(await createJpeg())]),
  editText: (step) =>
    changeEntry(
      step,
      (entry) => !entry.deletedAt && updateEntry(entry, { description: `Edit ${step.number}` }),
    ),
  editCost: (step) =>
    changeEntry(
      step,
      (entry) => !entry.deletedAt && updateEntry(entry, { costCents: step.number }),
    ),
  toggleDeletion: (step) =>
    changeEntry(step, (entry) => (entry.deletedAt ? restoreEntry : deleteEntry)(entry.id)),
  addSystem: ({ device, number }) =>
    device.dispatch(saveSystem(randomUUID(), { kind: "appliance", label: `Appliance ${number}` })),
  renameSystem: ({ device, number }) =>
    device.dispatch(
      saveSystem(pickItem(device.select(selectSystems), number).id, { label: `Name ${number}` }),
    ),
  editHome: ({ device, number }) => device.dispatch(updateHome({ sqft: number + 1 })),
  restart: ({ device }) => device.restart(),
  sync: ({ device }) => device.sync(),
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS)),
    number: fc.nat(9999),
    deviceIndex: fc.nat(1),
  }),
  { minLength: 40, maxLength: 60 },
);
const faultsArbitrary = fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }), {
  minLength: 60,
  maxLength: 120,
});

function summarizeRecord({ home, systems, entries }) {
  const sortById = (rows) => rows.sort((first, second) => first.id.localeCompare(second.id));
  return {
    sqft: home.sqft,
    systems: sortById(systems.map((system) => pickFields(system, ["id", "label"]))),
    entries: sortById(entries.map((entry) => pickFields(entry, ENTRY_FIELDS))),
  };
}

function readDeviceRecord(device) {
  return summarizeRecord({
    home: device.select(selectCurrentHome),
    systems: device.select(selectSystems),
    entries: device.select(selectEntries).filter((entry) => entry.source === "owner"),
  });
}

async function readServerRecord(owner) {
  return summarizeRecord({
    home: await owner.api.get(`/homes/${owner.home.id}`),
    systems: (await owner.api.get(`/systems?homeId=${owner.home.id}`)).items,
    entries: await listOwnEntries(owner),
  });
}

/** Signs a new owner in on two phones, and runs `check` once the faults have started. */
async function withTwoDevices(faults, check) {
  const owner = await createOwner();
  const network = createUnreliableNetwork();
  const options = { apiUrl: process.env.E2E_API_URL, httpAdapter: network.httpAdapter };
  const devices = [createHeadlessDevice(options), createHeadlessDevice(options)];
  try {
    for (const device of devices) {
      await device.signIn(owner);
      await device.sync();
    }
    network.faults.push(...faults);
    await check({ owner, devices, endFaults: () => network.faults.splice(0) });
  } finally {
    devices.forEach((device) => device.close());
  }
}

/** Syncs until nothing is queued, keeping this phone's side of each conflict. */
async function drainQueue(device) {
  do {
    const failedItem = device.select(selectUnsyncedRows).find((row) => row.failedItem)?.failedItem;
    if (failedItem) {
      expect(["edit_conflict", "deleted_elsewhere"]).toContain(failedItem.error.code);
      await device.dispatch(overrideConflict(failedItem));
    }
    await device.sync();
  } while (device.select(selectUnsyncedRows).length > 0);
}

test("one phone's random writes all reach the server through faults and restarts", async () => {
  const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, (steps, faults) =>
    withTwoDevices(faults, async ({ owner, devices: [device], endFaults }) => {
      const entryIds = [];
      for (const { name, number } of steps) {
        const recordBefore = readDeviceRecord(device);
        await STEPS[name]({ device, entryIds, number });
        if (name === "sync" || name === "restart") {
          expect(readDeviceRecord(device)).toEqual(recordBefore);
        }
      }
      const expectedRecord = readDeviceRecord(device);

      endFaults();
      await device.sync();
      await device.sync();

      expect(device.select(selectUnsyncedRows)).toEqual([]);
      expect(await readServerRecord(owner)).toEqual(expectedRecord);
      expect(readDeviceRecord(device)).toEqual(expectedRecord);
    }),
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("two phones that write to the same rows end equal to the server", async () => {
  const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, (steps, faults) =>
    withTwoDevices(faults, async ({ owner, devices, endFaults }) => {
      const entryIds = [];
      for (const { name, number, deviceIndex } of steps) {
        await STEPS[name]({ device: devices[deviceIndex], entryIds, number });
      }

      endFaults();
      for (const device of [...devices, ...devices]) await drainQueue(device);

      const serverRecord = await readServerRecord(owner);
      expect(devices.map(readDeviceRecord)).toEqual([serverRecord, serverRecord]);
    }),
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
