import { act, screen, waitFor } from "@testing-library/react-native";

import { createEntry, updateEntry } from "../../../src/store/record/recordWrites";
import { FakeApiError } from "../../support/fakeServer";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";

const NEW_ENTRY = { type: "repair", date: "2020-03-01", description: "Flapper", costCents: 1218 };
const EMPTY_TITLE = "Nothing is waiting to sync";

/** Makes `write` offline, lets `changeServer` run, then reconnects with the screen open. */
async function renderAfterOfflineWrite(createWrite, changeServer) {
  let entry;
  const app = await renderOwnerApp({
    route: ["SyncStatus"],
    arrange({ server, user, home }) {
      entry = server.addEntry(home, { description: "Gutters" });
      server.addHome(user, { address: "9 Pine Road, Bend, OR 97701" });
    },
  });
  await app.setOnline(false);
  await act(() => app.store.dispatch(createWrite(entry)));
  const result = changeServer({ ...app, entry });
  await app.setOnline(true);
  return { ...app, entry, result };
}

async function renderRejectedEntry() {
  const { result: endFault, ...app } = await renderAfterOfflineWrite(
    () => createEntry(NEW_ENTRY),
    ({ server }) =>
      server.on("POST /entries", () => {
        throw new FakeApiError(400, "future_date");
      }),
  );
  await screen.findByText(/The date is in the future/);
  endFault();
  return app;
}

function renderConflict() {
  return renderAfterOfflineWrite(
    (entry) => updateEntry(entry, { description: "Gutter guards" }),
    ({ server, entry }) =>
      server.database.update("entries", entry.id, { description: "Gutter cleaning" }),
  );
}

async function confirmDiscard() {
  await screen.findByText("Discard this change?");
  await pressButton("Discard change");
}

const listDescriptions = (server) =>
  server.database.list("entries").map((entry) => entry.description);

test("sends a rejected entry on Retry", async () => {
  const { server } = await renderRejectedEntry();

  await pressButton("Retry");

  await screen.findByText(EMPTY_TITLE);
  expect(listDescriptions(server)).toEqual(["Gutters", "Flapper"]);
});

test("sends a rejected entry after Edit", async () => {
  const { server } = await renderRejectedEntry();

  await pressButton("Edit");
  await fillField("What was it for?", "Toilet flapper");
  await pressButton("Save changes");

  await waitFor(() => expect(listDescriptions(server)).toEqual(["Gutters", "Toilet flapper"]));
});

test("drops a rejected entry after a confirmed Discard", async () => {
  const { server } = await renderRejectedEntry();

  await pressButton("Discard");
  await confirmDiscard();

  await screen.findByText(EMPTY_TITLE);
  expect(listDescriptions(server)).toEqual(["Gutters"]);
});

test("shows both texts of a conflict", async () => {
  await renderConflict();

  expect(await screen.findByText("Gutter cleaning")).toBeOnTheScreen();
  expect(screen.getAllByText("Gutter guards")).not.toEqual([]);
});

test("leaves the other device's text on Keep theirs", async () => {
  const { server } = await renderConflict();

  await pressButton("Keep theirs");
  await confirmDiscard();

  await screen.findByText(EMPTY_TITLE);
  expect(listDescriptions(server)).toEqual(["Gutter cleaning"]);
});

test("shares an unsynced entry of a transferred home as text", async () => {
  const { services } = await renderAfterOfflineWrite(
    () => createEntry(NEW_ENTRY),
    ({ server, home }) =>
      server.database.update("homes", home.id, { ownerId: server.addUser().user.id }),
  );

  await pressButton("Share");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    "New entry: Flapper\nType: Repair\nDate: Mar 1, 2020\nCost: $12.18",
  );
});
