import { randomUUID } from "node:crypto";

import { act, screen, waitFor } from "@testing-library/react-native";

import { updateEntry } from "../../../src/store/record/recordWrites";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";

const PRO_JOB = { type: "pro_job", source: "pro", quotedCents: 18000, costCents: 21500 };

/** @param [arrange] called with `{server, home}` after the entry is added */
async function renderEntryDetail(values, arrange) {
  let entry;
  const app = await renderOwnerApp({
    arrange({ server, home }) {
      entry = server.addEntry(home, values);
      arrange?.({ server, home });
    },
  });
  await app.navigate("EntryDetail", { entryId: entry.id });
  return { ...app, entry };
}

function addTwoAnchors({ server, home }) {
  server.addAnchor(home, { date: "2026-03-02" });
  server.addEntry(home);
  server.addAnchor(home, { date: "2026-03-09" });
}

test("names the first anchor that covers the entry", async () => {
  await renderEntryDetail({}, addTwoAnchors);

  expect(await screen.findByText("Verified on March 2, 2026")).toBeOnTheScreen();
});

test("does not count an anchor that ends just before the entry's event", async () => {
  await renderEntryDetail({}, ({ server, home }) => {
    const [{ eventSequence }] = server.database.list("entries");
    server.addAnchor(home, { date: "2026-03-02", eventCount: eventSequence });
  });

  expect(await screen.findByText(/It will be verified/)).toBeOnTheScreen();
});

test("stops showing an entry as verified once it is edited", async () => {
  const { store, entry, setOnline } = await renderEntryDetail({}, addTwoAnchors);
  await setOnline(false);

  await act(() => store.dispatch(updateEntry(entry, { description: "Edited" })));

  expect(screen.getByText(/Saved on this phone/)).toBeOnTheScreen();
  expect(screen.queryByText(/Verified on/)).toBeNull();
});

test("shows a pro job's quoted and final cost", async () => {
  await renderEntryDetail(PRO_JOB);

  expect(await screen.findByText("$180.00")).toBeOnTheScreen();
  expect(screen.getByText("$215.00")).toBeOnTheScreen();
});

test("offers neither Edit nor Delete on a pro job", async () => {
  await renderEntryDetail(PRO_JOB);

  expect(await screen.findByText("Recorded by a pro")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^(Edit|Delete entry)$/ })).toBeNull();
});

test("saves an annotation as a note whose parent is the entry", async () => {
  const { server, entry } = await renderEntryDetail(PRO_JOB);
  await pressButton("Add a note");
  await fillField("Your note", "Ask for Sam next time");

  await pressButton("Save note");

  await waitFor(() =>
    expect(server.database.list("entries")[1]).toMatchObject({
      type: "note",
      parentEntryId: entry.id,
      description: "Ask for Sam next time",
    }),
  );
});

test("asks before Cancel discards a typed note", async () => {
  await renderEntryDetail(PRO_JOB);
  await pressButton("Add a note");
  await fillField("Your note", "Ask for Sam next time");

  await pressButton("Cancel");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Ask for Sam next time");
});

test("restores a deleted entry on Undo", async () => {
  const { server, entry } = await renderEntryDetail();
  const getDeletedAt = () => server.database.find("entries", entry.id).deletedAt;
  await pressButton("Delete entry");
  await waitFor(() => expect(getDeletedAt()).not.toBeNull());

  await pressButton("Undo");

  await waitFor(() => expect(getDeletedAt()).toBeNull());
});

test("pages through the entry's photos in the viewer", async () => {
  await renderEntryDetail({ photoIds: [randomUUID(), randomUUID()] });
  await pressButton("Open photo 2");

  await pressButton("Previous photo");

  expect(screen.getByRole("heading", { name: "Photo 1 of 2" })).toBeOnTheScreen();
});

test("explains an entry that no longer exists", async () => {
  await renderOwnerApp({ route: ["EntryDetail", { entryId: randomUUID() }] });

  expect(await screen.findByText("This entry is gone")).toBeOnTheScreen();
});
