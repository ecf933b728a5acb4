import {
  draftSaved,
  selectDraft,
  submitDraft,
} from "../../../src/store/onboarding/onboardingSlice";
import { selectHomes, selectRecordStatus } from "../../../src/store/record/recordSelectors";
import { createEntry } from "../../../src/store/record/recordWrites";
import { uploadPhoto } from "../../../src/store/record/uploadPhoto";
import {
  selectIsSessionExpired,
  selectSessionStatus,
  selectUser,
  sessionEnded,
} from "../../../src/store/session/sessionSlice";
import { signOut } from "../../../src/store/session/sessionThunks";
import { selectUnsyncedCount } from "../../../src/store/syncQueue/syncSelectors";
import { createFakeServer } from "../../support/fakeServer";
import {
  buildEntry,
  createDevice,
  createOwnerSetup,
  failRoute,
  listDescriptions,
  listServerDescriptions,
} from "./support/syncHarness";

async function createSetupWithExpiredSession() {
  const setup = await createOwnerSetup();
  setup.server.revokeToken(setup.session.token);
  await setup.device.dispatch(createEntry(buildEntry()));
  await setup.device.waitUntil(selectIsSessionExpired);
  return setup;
}

test("resumes the queue after a 401 once the same user signs in again", async () => {
  const { device, server, session } = await createSetupWithExpiredSession();
  await device.restart();

  await device.signIn(server.addSession(session.user));
  await device.waitUntil((state) => selectUnsyncedCount(state) === 0);

  expect(listServerDescriptions(server)).toEqual(["New flapper", "Original"]);
});

test("shows another account neither the record nor the queue", async () => {
  const { device, server } = await createSetupWithExpiredSession();

  await device.signIn(server.addUser({ email: "lee@example.com" }));
  await device.sync();

  expect(listDescriptions(device)).toEqual([]);
  expect(device.select(selectUnsyncedCount)).toBe(0);
});

test("repeats the refused request once the same user signs in again", async () => {
  const { device, server, session } = await createOwnerSetup();
  server.revokeToken(session.token);
  const upload = device.dispatch(uploadPhoto(device.capturePhoto()));
  await device.waitUntil(selectIsSessionExpired);

  await device.signIn(server.addSession(session.user));

  expect(await upload).toEqual(server.database.list("photos")[0]);
});

test("does not repeat the refused request for another user", async () => {
  const { device, server, session } = await createOwnerSetup();
  server.revokeToken(session.token);
  const upload = device.dispatch(uploadPhoto(device.capturePhoto()));
  await device.waitUntil(selectIsSessionExpired);

  await Promise.allSettled([upload, device.signIn(server.addUser({ email: "lee@example.com" }))]);

  await expect(upload).rejects.toMatchObject({ status: 401 });
  expect(server.listRequests("POST /photos")).toHaveLength(1);
});

describe("a draft whose upload met an expired session", () => {
  const DRAFT = { address: "9 Pine Road, Bend, OR 97701" };

  async function createSetupWithUnsentDraft() {
    const setup = await createOwnerSetup();
    setup.server.revokeToken(setup.session.token);
    setup.device.dispatch(draftSaved(DRAFT));
    setup.device.dispatch(submitDraft());
    await setup.device.waitUntil(selectIsSessionExpired);
    await setup.device.restart();
    return setup;
  }

  test("uploads when the same user signs in", async () => {
    const { device, server, session } = await createSetupWithUnsentDraft();

    await device.signIn(server.addSession(session.user));
    await device.sync();

    expect(device.select(selectHomes)).toContainEqual(expect.objectContaining(DRAFT));
  });

  test("is not shown to or uploaded for another user", async () => {
    const { device, server } = await createSetupWithUnsentDraft();

    await device.signIn(server.addUser({ email: "lee@example.com" }));
    await device.sync();

    expect(device.select(selectDraft)).toBeNull();
    expect(device.select(selectHomes)).toEqual([]);
  });

  test("is erased from storage when the session ends", async () => {
    const { device } = await createSetupWithUnsentDraft();

    device.dispatch(sessionEnded());
    await device.restart();

    expect([...device.services.storage.values.values()].join()).not.toContain(DRAFT.address);
  });
});

test("asks for a sign-in when the secure store has lost the token", async () => {
  const { device } = await createOwnerSetup();
  await device.services.tokenStorage.deleteToken();

  await device.restart();

  expect(device.select(selectIsSessionExpired)).toBe(true);
});

test("erases the record, queue, photos and token on sign-out", async () => {
  const { device } = await createOwnerSetup();
  const { storage, photoFiles, tokenStorage } = device.services;
  device.setOnline(false);
  await device.dispatch(createEntry(buildEntry({ photos: [device.capturePhoto()] })));

  await device.dispatch(signOut());

  expect([...storage.values.keys()].filter((key) => key.includes("/accounts/"))).toEqual([]);
  expect(photoFiles.documents.size).toBe(0);
  expect(await tokenStorage.getToken()).toBeNull();
});

test("revokes the token on sign-out", async () => {
  const { device, server, session } = await createOwnerSetup();

  await device.dispatch(signOut());

  expect(server.listRequests("POST /auth/logout")).toMatchObject([{ user: session.user }]);
});

test("never writes the token to general storage", async () => {
  const { device, session } = await createOwnerSetup();

  expect([...device.services.storage.values.values()].join()).not.toContain(session.token);
});

test("starts signed out when only the token survives a reinstall", async () => {
  const { device } = await createOwnerSetup();
  device.services.storage.values.clear();

  await device.restart();

  expect(device.select(selectSessionStatus)).toBe("signedOut");
});

test("refreshes the user on return to the foreground", async () => {
  const { device, server, session } = await createOwnerSetup();
  server.on("GET /me", () => ({ ...session.user, plan: "plus" }));

  device.services.appState.emit(true);
  await device.sync();

  expect(device.select(selectUser).plan).toBe("plus");
});

test("reports a failed first download, not an empty account", async () => {
  const server = createFakeServer();
  failRoute(server, "GET /homes", 503);
  const device = createDevice(server);

  await device.signIn(server.addUser());
  await device.sync();

  expect(device.select(selectRecordStatus)).toBe("failed");
});
