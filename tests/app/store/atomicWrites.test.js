import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { selectItems } from "../../../src/store/syncQueue/syncQueueSlice";
import { removeSystem, replaceSystem, tagSystem } from "../../../src/store/systems/systemThunks";
import { completeTask } from "../../../src/store/tasks/taskThunks";
import { buildEntry, createOwnerSetup, listServerDescriptions } from "./support/syncHarness";

const buildNewEntry = (values) => buildEntry({ id: randomUUID(), ...values });

async function createSetupWithTask() {
  const setup = await createOwnerSetup();
  const { server, home, device } = setup;
  const system = server.addSystem(home, { nextServiceDue: "2020-02-01" });
  const schedule = { dueOn: "2020-02-01", intervalCount: 1, intervalUnit: "month" };
  const task = server.addTask(home, { systemId: system.id, ...schedule });
  await device.sync();
  return { ...setup, system, task };
}

function failNextStorageWrite({ services }) {
  jest.spyOn(services.storage, "multiSet").mockImplementationOnce(async () => {
    // Leaves the sync loop time to send, if it would.
    await setImmediate();
    throw new Error("disk full");
  });
}

describe.each([
  ["completeTask", 3, ({ task }) => completeTask(task, buildNewEntry())],
  ["tagSystem", 2, () => tagSystem(randomUUID(), { kind: "appliance" }, buildNewEntry())],
  ["replaceSystem", 2, ({ system }) => replaceSystem(system.id, { brand: "A" }, buildNewEntry())],
  ["removeSystem", 2, ({ system }) => removeSystem(system.id)],
])("%s", (_name, expectedItemCount, createThunk) => {
  test("stores all of its items in one write", async () => {
    const setup = await createSetupWithTask();
    setup.device.setOnline(false);
    const multiSet = jest.spyOn(setup.device.services.storage, "multiSet");

    await setup.device.dispatch(createThunk(setup));

    expect(multiSet.mock.calls.map(([pairs]) => pairs.length)).toEqual([expectedItemCount]);
  });

  test("queues nothing when storing fails", async () => {
    const setup = await createSetupWithTask();
    setup.device.setOnline(false);
    failNextStorageWrite(setup.device);

    await expect(setup.device.dispatch(createThunk(setup))).rejects.toThrow("disk full");

    expect(setup.device.select(selectItems)).toEqual([]);
  });
});

test("adds one entry when a task is marked done again after storing failed", async () => {
  const { device, server, task } = await createSetupWithTask();
  failNextStorageWrite(device);
  const failedAttempt = device.dispatch(completeTask(task, buildNewEntry()));
  device.sync();
  await expect(failedAttempt).rejects.toThrow("disk full");

  await device.dispatch(completeTask(task, buildNewEntry()));
  await device.sync();

  expect(listServerDescriptions(server)).toEqual([task.title, "Original"]);
});

test("removes the photo files of a write that was not stored", async () => {
  const { device, task } = await createSetupWithTask();
  failNextStorageWrite(device);
  const entry = buildNewEntry({ photos: [device.capturePhoto()] });

  await expect(device.dispatch(completeTask(task, entry))).rejects.toThrow("disk full");

  expect(device.services.photoFiles.documents.size).toBe(0);
});
