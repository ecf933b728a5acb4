import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";

const DESCRIPTION_LABEL = "What was it for?";

function renderNewEntryForm(params) {
  return renderOwnerApp({ route: ["EntryForm", params] });
}

async function waitForEntries(server, count) {
  await waitFor(() => expect(server.database.list("entries")).toHaveLength(count));
  return server.database.list("entries");
}

test.each([
  ["84,50", 8450],
  ["$1,284.50", 128450],
  ["19.99", 1999],
])("saves the cost %s as %i cents", async (text, costCents) => {
  const { server } = await renderNewEntryForm();
  await fillField(DESCRIPTION_LABEL, "New flapper");
  await fillField("Cost", text);

  await pressButton("Save entry");

  expect(await waitForEntries(server, 1)).toMatchObject([{ costCents }]);
});

test("shows a field error for the cost 1.2.3 and keeps the text", async () => {
  const { server } = await renderNewEntryForm();
  await fillField(DESCRIPTION_LABEL, "New flapper");
  await fillField("Cost", "1.2.3");

  await pressButton("Save entry");

  expect(await screen.findByText("Enter an amount such as 84.50.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("1.2.3")).toBeOnTheScreen();
  expect(server.database.list("entries")).toEqual([]);
});

test("asks for a description when nothing else identifies the entry", async () => {
  await renderNewEntryForm();
  await fillField(DESCRIPTION_LABEL, "  ");

  await pressButton("Save entry");

  expect(await screen.findByText("Say in a few words what this was.")).toBeOnTheScreen();
});

test("refuses a prefilled future date", async () => {
  await renderNewEntryForm({ initialValues: { date: "2999-01-01", description: "New roof" } });

  await pressButton("Save entry");

  expect(await screen.findByText(/The date is in the future/)).toBeOnTheScreen();
});

test("shows 45.00 for a 4500-cent entry and keeps it when only the description changes", async () => {
  let entry;
  const { server, navigate } = await renderOwnerApp({
    arrange: (setup) => (entry = setup.server.addEntry(setup.home, { costCents: 4500 })),
  });
  await navigate("EntryForm", { entryId: entry.id });
  expect(await screen.findByDisplayValue("45.00")).toBeOnTheScreen();

  await fillField(DESCRIPTION_LABEL, "New cartridge");
  await pressButton("Save changes");

  await waitFor(() =>
    expect(server.database.find("entries", entry.id)).toMatchObject({
      description: "New cartridge",
      costCents: 4500,
    }),
  );
});

test("saves one entry on a double tap", async () => {
  const { server } = await renderNewEntryForm();
  await fillField(DESCRIPTION_LABEL, "New flapper");
  const button = screen.getByRole("button", { name: "Save entry" });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText("Entry saved");
  expect(await waitForEntries(server, 1)).toHaveLength(1);
});

test("keeps the type and date, and nothing else, for the next entry", async () => {
  const initialValues = {
    type: "receipt",
    date: "2019-03-01",
    costCents: 500,
    description: "Caulk",
  };
  const { server } = await renderNewEntryForm({ initialValues });

  await pressButton("Save and add another");
  await waitFor(() => expect(screen.queryByDisplayValue("Caulk")).toBeNull());
  await fillField(DESCRIPTION_LABEL, "Paint");
  await pressButton("Save entry");

  expect(await waitForEntries(server, 2)).toMatchObject([
    initialValues,
    { type: "receipt", date: "2019-03-01", costCents: null, description: "Paint" },
  ]);
});

test("says that a cost would start the streak", async () => {
  await renderNewEntryForm();
  expect(await screen.findByText(/A photo or a cost counts/)).toBeOnTheScreen();

  await fillField("Cost", "5");

  expect(screen.getByText("Saving this starts your streak.")).toBeOnTheScreen();
});

test.each([
  ["notifyStreak", 500],
  ["notifySuccess", null],
])("plays the %s haptic for a first entry with cost %p", async (haptic, costCents) => {
  const { services } = await renderNewEntryForm({
    initialValues: { description: "Caulk", costCents },
  });

  await pressButton("Save entry");

  await waitFor(() => expect(services.haptics[haptic]).toHaveBeenCalledTimes(1));
});

test("keeps the form open when the phone cannot store the entry", async () => {
  const { setOnline } = await renderNewEntryForm();
  await setOnline(false);
  await fillField(DESCRIPTION_LABEL, "New flapper");
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("disk full"));

  await pressButton("Save entry");

  expect(await screen.findByText(/This phone couldn't store that/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("New flapper")).toBeOnTheScreen();
});

test("asks before leaving a form with typed text", async () => {
  await renderNewEntryForm();
  await fillField(DESCRIPTION_LABEL, "New flapper");

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
