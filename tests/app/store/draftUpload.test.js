import {
  draftSaved,
  selectDraft,
  selectDraftError,
  submitDraft,
} from "../../../src/store/onboarding/onboardingSlice";
import {
  selectCurrentHome,
  selectHomes,
  selectSystems,
} from "../../../src/store/record/recordSelectors";
import { createFakeServer } from "../../support/fakeServer";
import { createDevice, createOwnerSetup, loseResponses } from "./support/syncHarness";

const DRAFT = { address: "9 Pine Road, Bend, OR 97701", yearBuilt: 1990, roofYear: 2011 };

async function createGuestWithDraft() {
  const server = createFakeServer();
  const device = createDevice(server);
  await device.restart();
  device.dispatch(draftSaved(DRAFT));
  device.dispatch(submitDraft());
  return { server, device };
}

test("uploads a draft that survived a restart, with its five systems", async () => {
  const { server, device } = await createGuestWithDraft();
  await device.restart();

  await device.signIn(server.addUser());
  await device.sync();

  expect(device.select(selectCurrentHome)).toMatchObject({
    address: DRAFT.address,
    yearBuilt: 1990,
  });
  expect(device.select(selectSystems)).toHaveLength(5);
  expect(device.select(selectDraft)).toBeNull();
});

test("repeats the same home id after a lost response", async () => {
  const { server, device } = await createGuestWithDraft();
  const endFault = loseResponses(server, "POST /homes");
  await device.signIn(server.addUser());
  await device.sync();

  endFault();
  await device.sync();

  expect(new Set(server.listRequests("POST /homes").map(({ body }) => body.id)).size).toBe(1);
});

test("keeps the draft when another account holds the address", async () => {
  const { server, device } = await createGuestWithDraft();
  server.addHome(server.addUser().user, { address: DRAFT.address });

  await device.signIn(server.addUser());
  await device.sync();

  expect(device.select(selectDraftError).code).toBe("address_claimed");
  expect(device.select(selectDraft)).toEqual(DRAFT);
});

test("keeps the server's record when the account already has the address", async () => {
  const { server, device } = await createGuestWithDraft();
  const session = server.addUser();
  const home = server.addHome(session.user, { address: DRAFT.address, yearBuilt: 1988 });

  await device.signIn(session);
  await device.sync();

  expect(device.select(selectHomes)).toMatchObject([{ id: home.id, yearBuilt: 1988 }]);
});

test("does not upload a draft that is still being edited", async () => {
  const { server, device } = await createOwnerSetup();

  device.dispatch(draftSaved(DRAFT));
  await device.sync();

  expect(server.listRequests("POST /homes")).toEqual([]);
});

test("makes a second home the current one", async () => {
  const { device } = await createOwnerSetup();
  device.dispatch(draftSaved(DRAFT));

  device.dispatch(submitDraft());
  await device.waitUntil((state) => selectDraft(state) === null);

  expect(device.select(selectCurrentHome).address).toBe(DRAFT.address);
});
