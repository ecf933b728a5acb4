import { act, fireEvent, screen } from "@testing-library/react-native";

import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";

function addEntries({ server, home }) {
  const roof = server.addSystem(home, { label: "Roof" });
  server.addEntry(home, { date: "2020-05-02", description: "Gutter guards", systemId: roof.id });
  server.addEntry(home, { date: "2021-02-10", description: "Paint", type: "receipt" });
}

function renderTimeline(arrange = addEntries) {
  return renderOwnerApp({ arrange, route: ["Tabs", { screen: "Timeline" }] });
}

function listTitles() {
  return screen.queryAllByText(/^(Gutter guards|Paint)$/).map((title) => title.props.children);
}

test("lists entries newest first", async () => {
  await renderTimeline();

  await screen.findByText("May 2020");

  expect(listTitles()).toEqual(["Paint", "Gutter guards"]);
});

test("filters by type", async () => {
  await renderTimeline();

  await pressButton("Receipts");

  expect(listTitles()).toEqual(["Paint"]);
});

test("filters by system", async () => {
  await renderTimeline();
  await pressButton("System");

  await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Roof" })));

  expect(listTitles()).toEqual(["Gutter guards"]);
});

test("offers the whole record when a search finds nothing", async () => {
  await renderTimeline();
  await pressButton("Search entries");
  await fillField("Search entries", "pool");

  await pressButton("Show all entries");

  expect(listTitles()).toHaveLength(2);
});

test("lets a screen reader delete an entry without swiping", async () => {
  await renderTimeline();
  const row = await screen.findByRole("button", { name: /Paint/ });

  await act(async () =>
    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } }),
  );

  await screen.findByText("Entry deleted");
  expect(listTitles()).toEqual(["Gutter guards"]);
});

test("invites a first receipt when the record is empty", async () => {
  await renderTimeline(() => {});

  expect(await screen.findByText("Your record starts here")).toBeOnTheScreen();
});
