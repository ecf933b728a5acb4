import { screen } from "@testing-library/react-native";
import { getInitialURL } from "expo-linking";
import { FakeApiError, FakeNetworkError, createFakeServer } from "../../support/fakeServer";
import { fillField, pressButton, renderApp } from "../../support/renderApp";
import { CODE, buildPassport, buildSharedEntry } from "./passportFixtures";

jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digestStringAsync: async (_algorithm, text) => require("node:crypto").hash("sha256", text),
}));

const VERIFY_ROUTE = `GET /verify/${CODE}`;
const findHeading = (name) => screen.findByRole("heading", { name });

function createServer(handler) {
  const server = createFakeServer();
  server.on(VERIFY_ROUTE, handler);
  return server;
}

function openPassport(handler) {
  return renderApp({ server: createServer(handler), route: ["Verify", { code: CODE }] });
}

const failWith = (error) => () => Promise.reject(error);

test("verifies a code typed in lower case, with no account", async () => {
  await renderApp({ server: createServer(() => buildPassport()) });

  await pressButton("Verify a passport");
  await fillField("Passport code", "k7qm 4xpd");
  await pressButton("Verify");

  expect(await findHeading("Authentic")).toBeOnTheScreen();
  expect(screen.getByText("Matches anchor of January 10, 2026")).toBeOnTheScreen();
});

test.each([
  ["a guest", null],
  ["an owner", "owner"],
  ["a pro", "pro"],
])("opens a link from a cold start for %s", async (_userName, role) => {
  const server = createServer(() => buildPassport());
  getInitialURL.mockResolvedValueOnce(`homestamp://verify/${CODE}`);

  await renderApp({ server, session: role && server.addUser({ role }) });

  expect(await findHeading("Authentic")).toBeOnTheScreen();
});

test("overrules the server when an entry's fields do not give its hash", async () => {
  const forgedEntry = { ...buildSharedEntry(), costCents: 1 };

  await openPassport(() => buildPassport({ entries: [forgedEntry] }));

  expect(await findHeading("Altered or not yet anchored")).toBeOnTheScreen();
  expect(
    screen.getByText(/47 entries match .* 1 entry doesn't match what was recorded/),
  ).toBeOnTheScreen();
});

test("counts a newer entry beside the matching ones", async () => {
  await openPassport(() =>
    buildPassport({ status: "altered", reason: "newer_entries", counts: { newer: 1 } }),
  );

  const expectedText =
    "48 entries match the anchor of January 10, 2026. 1 newer entry isn't anchored yet.";
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("shows a removal beside an authentic verdict", async () => {
  const removedEntry = {
    id: "removed",
    status: "removed",
    reason: null,
    firstBlockTime: "2026-01-03T02:00:00.000Z",
  };

  await openPassport(() => buildPassport({ entries: [removedEntry], counts: { removed: 1 } }));

  expect(await screen.findByText("1 entry was removed after anchoring.")).toBeOnTheScreen();
  expect(screen.getByText("Removed after anchoring")).toBeOnTheScreen();
});

test("dates an entry by its block's date in UTC", async () => {
  await openPassport(() => buildPassport());

  expect(await screen.findByText("Authentic since Jan 3, 2026")).toBeOnTheScreen();
});

test("says that an authentic entry was edited after its first anchor", async () => {
  await openPassport(() => buildPassport({ entries: [buildSharedEntry({ isEdited: true })] }));

  expect(
    await screen.findByText("On record since Jan 3, 2026 · Edited since then"),
  ).toBeOnTheScreen();
});

test("labels a test anchor", async () => {
  await openPassport(() => buildPassport({ isTestLedger: true }));

  expect(await screen.findByText("Test ledger")).toBeOnTheScreen();
});

test("shows the entries past the first five on request", async () => {
  const entries = Array.from({ length: 7 }, (_, index) =>
    buildSharedEntry({ description: `Repair ${index}` }),
  );
  await openPassport(() => buildPassport({ entries }));

  await pressButton("Show 2 more");

  expect(screen.getByText("Repair 6")).toBeOnTheScreen();
});

test("does not send a code of the wrong length", async () => {
  const { server } = await renderApp({ route: ["Verify"] });

  await fillField("Passport code", "K7QM");
  await pressButton("Verify");

  expect(await screen.findByText("A code has 8 letters and numbers.")).toBeOnTheScreen();
  expect(server.listRoutes()).toEqual([]);
});

test("keeps an unknown code in its field with an error", async () => {
  await openPassport(failWith(new FakeApiError(404, "share_link_not_found")));

  expect(await screen.findByText(/couldn't find that passport/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Passport code")).toHaveDisplayValue("K7QM 4XPD");
});

test("shows no data when a link that it verified before is revoked", async () => {
  const { server } = await openPassport(() => buildPassport());
  await pressButton("Enter another code");
  server.on(VERIFY_ROUTE, failWith(new FakeApiError(410, "share_link_expired")));

  await fillField("Passport code", CODE);
  await pressButton("Verify");

  expect(await findHeading("This link has expired")).toBeOnTheScreen();
  expect(screen.queryByText("418 Alder Street")).toBeNull();
});

test("verifies on Retry after a network failure", async () => {
  const { server } = await openPassport(failWith(new FakeNetworkError()));
  await screen.findByRole("button", { name: "Retry" });
  server.on(VERIFY_ROUTE, () => buildPassport());

  await pressButton("Retry");

  expect(await findHeading("Authentic")).toBeOnTheScreen();
});
