import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { FakeApiError } from "../../support/fakeServer";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";

const ROUTE = "POST /readings/receipt";
const READING = {
  totalCents: 4280,
  otherAmountsCents: [4000],
  date: "2024-03-04",
  vendor: "Corner Hardware",
};
const EMPTY_READING = { totalCents: null, otherAmountsCents: [], date: null, vendor: null };
const VENDOR_LABEL = "Store or company (optional)";

function openForm(readReceipt, type = "receipt") {
  return renderOwnerApp({
    arrange: ({ server }) => server.on(ROUTE, readReceipt),
    route: ["EntryForm", { initialValues: { type } }],
  });
}

/** Opens the form, adds a photo and returns `finishReading`, which sends the server's reply. */
async function startSlowReading() {
  let sendReply;
  const app = await openForm(() => new Promise((resolve) => (sendReply = resolve)));
  await pressButton("Library");
  await waitFor(() => expect(sendReply).toBeDefined());
  return { ...app, finishReading: () => act(async () => sendReply(READING)) };
}

async function saveEntry(server) {
  await pressButton("Save entry");
  await waitFor(() => expect(server.listRequests("POST /entries")).toHaveLength(1));
  return server.listRequests("POST /entries")[0].body;
}

test("fills the cost, date and vendor", async () => {
  const { server } = await openForm(() => READING);

  await pressButton("Library");
  await screen.findByText("We read the total, date and store. Please check them.");

  expect(await saveEntry(server)).toMatchObject({
    costCents: 4280,
    date: "2024-03-04",
    vendor: "Corner Hardware",
  });
});

test("keeps a cost that was typed during the reading", async () => {
  const { server, finishReading } = await startSlowReading();
  await fillField("Cost", "12.50");

  await finishReading();
  await screen.findByText("We read the date and store. Please check them.");

  expect(await saveEntry(server)).toMatchObject({ costCents: 1250, vendor: "Corner Hardware" });
});

test("keeps a date that was picked during the reading", async () => {
  const { server, finishReading } = await startSlowReading();
  await pressButton("Date");
  await act(async () =>
    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(2020, 5, 1)),
  );
  if (Platform.OS === "ios") await pressButton("Done");

  await finishReading();
  await screen.findByText("We read the total and store. Please check them.");

  expect(await saveEntry(server)).toMatchObject({ date: "2020-06-01" });
});

test("saves without waiting for the reading", async () => {
  const { server } = await startSlowReading();

  expect(await saveEntry(server)).toMatchObject({ costCents: null });
});

test("ignores the reading of a photo that was removed", async () => {
  const { finishReading } = await startSlowReading();
  await pressButton("Remove photo 1");

  await finishReading();

  expect(screen.getByLabelText(VENDOR_LABEL)).toHaveDisplayValue("");
});

test("replaces what it filled, but not what was corrected, when the photo is retaken", async () => {
  const readReceipt = jest
    .fn(() => ({ ...READING, totalCents: 999, vendor: "Other" }))
    .mockReturnValueOnce(READING);
  const { server } = await openForm(readReceipt);
  await pressButton("Library");
  await screen.findByText(/^We read/);
  await fillField(VENDOR_LABEL, "Corner Store");

  await pressButton("Remove photo 1");
  await pressButton("Library");
  await screen.findByText("We read the total and date. Please check them.");

  expect(await saveEntry(server)).toMatchObject({ costCents: 999, vendor: "Corner Store" });
});

test("enters another amount from the receipt when it is pressed", async () => {
  await openForm(() => READING);
  await pressButton("Library");

  fireEvent.press(await screen.findByRole("radio", { name: "$40.00" }));

  await waitFor(() => expect(screen.getByLabelText("Cost")).toHaveDisplayValue("40.00"));
});

test("leaves the form empty when the photo is unreadable", async () => {
  await openForm(() => EMPTY_READING);

  await pressButton("Library");

  expect(await screen.findByText(/couldn't read this photo/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Cost")).toHaveDisplayValue("");
});

test("reads the next photo when the first is unreadable", async () => {
  await openForm(jest.fn(() => READING).mockReturnValueOnce(EMPTY_READING));
  await pressButton("Library");
  await screen.findByText(/couldn't read this photo/);

  await pressButton("Library");

  expect(await screen.findByText(/^We read the total/)).toBeOnTheScreen();
});

test("reads again on Retry after the server was busy", async () => {
  const readReceipt = jest
    .fn(() => READING)
    .mockRejectedValueOnce(new FakeApiError(503, "reading_busy"));
  await openForm(readReceipt);
  await pressButton("Library");

  fireEvent.press(await screen.findByText("Retry"));

  expect(await screen.findByText(/^We read the total/)).toBeOnTheScreen();
});

test("sends nothing offline", async () => {
  const { server, setOnline } = await openForm(() => READING);
  await setOnline(false);

  await pressButton("Library");
  await screen.findByRole("button", { name: "Remove photo 1" });

  expect(server.listRequests(ROUTE)).toEqual([]);
  expect(screen.queryByText(/Reading the receipt/)).toBeNull();
});

test("reads a repair's photo only on request", async () => {
  const { server } = await openForm(() => READING, "repair");
  await pressButton("Library");
  const offer = await screen.findByText("Read it");
  expect(server.listRequests(ROUTE)).toEqual([]);

  fireEvent.press(offer);

  expect(await screen.findByText(/^We read the total/)).toBeOnTheScreen();
});
