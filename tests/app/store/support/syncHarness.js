import { randomUUID } from "node:crypto";

import { selectEntries } from "../../../../src/store/record/recordSelectors";
import { selectUnsyncedRows } from "../../../../src/store/syncQueue/syncSelectors";
import { saveSystem } from "../../../../src/store/systems/systemThunks";
import { createFakeServer, FakeApiError, FakeNetworkError } from "../../../support/fakeServer";
import { createHeadlessDevice } from "../../../support/headlessDevice";

const devices = [];

afterEach(() => devices.splice(0).forEach((device) => device.close()));

export function createDevice(server) {
  const device = createHeadlessDevice({ httpAdapter: server.httpAdapter });
  devices.push(device);
  return device;
}

export async function createSyncedDevice(server, session) {
  const device = createDevice(server);
  await device.signIn(session);
  await device.sync();
  return device;
}

/** An owner's phone that is in sync with a home holding one entry. */
export async function createOwnerSetup() {
  const server = createFakeServer();
  const session = server.addUser();
  const home = server.addHome(session.user);
  const entry = server.addEntry(home, { description: "Original", costCents: 4500 });
  return { server, session, home, entry, device: await createSyncedDevice(server, session) };
}

export function buildEntry(values) {
  return { type: "repair", date: "2020-03-01", description: "New flapper", ...values };
}

/** Resolves to the id of the new system. */
export async function addDryer(device) {
  const systemId = randomUUID();
  await device.dispatch(saveSystem(systemId, { kind: "appliance", label: "Dryer" }));
  return systemId;
}

export function listDescriptions(device) {
  return device
    .select(selectEntries)
    .map((entry) => entry.description)
    .sort();
}

export function listServerDescriptions(server) {
  const liveEntries = server.database.list("entries").filter((entry) => !entry.deletedAt);
  return liveEntries.map((entry) => entry.description).sort();
}

export function getFailedItem(device) {
  return device.select(selectUnsyncedRows).find((row) => row.failedItem).failedItem;
}

/** Each of these two returns a function that ends the fault. */
export function failRoute(server, route, status, code = "failed") {
  return server.on(route, () => {
    throw new FakeApiError(status, code);
  });
}

export function loseResponses(server, route) {
  return server.on(route, (request, handleRequest) => {
    handleRequest(request);
    throw new FakeNetworkError();
  });
}
