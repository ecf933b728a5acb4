import { randomUUID } from "node:crypto";
import DateTimePicker from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { FakeApiError, createFakeServer } from "../../support/fakeServer";
import { fillField, pressButton, renderApp, renderOwnerApp } from "../../support/renderApp";

const FUTURE_DATE = new Date(2099, 2, 12);
const PAST_DATE = new Date(2020, 0, 15);

/** Adds the transfer operations to `server`, with at most one transfer of `home`. */
function addTransferRoutes(server, home, values) {
  const defaults = {
    id: randomUUID(),
    homeId: home.id,
    address: home.address,
    entryCount: 48,
    side: "seller",
    sellerEmail: "dana@example.com",
    buyerEmail: "jordan@example.com",
    closingDate: "2099-01-01",
    status: "pending",
  };
  let transfer = values && { ...defaults, ...values };
  const update = (changes) => (transfer = { ...defaults, ...transfer, ...changes });

  server.on("GET /transfers", () => ({ items: transfer ? [transfer] : [] }));
  server.on("POST /transfers", ({ body }) => update(body));
  server.on("PATCH /transfers/:id", ({ body }) => update(body));
  server.on("POST /transfers/:id/cancel", () => update({ status: "cancelled" }));
  server.on("POST /transfers/:id/accept", ({ user }) => {
    if (transfer.closingDate === defaults.closingDate) return update({ status: "accepted" });
    server.database.update("homes", home.id, { ownerId: user.id });
    return update({ status: "completed" });
  });
}

async function pickClosingDate(date) {
  await pressButton(/Closing date/);
  await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
  if (Platform.OS === "ios") await pressButton("Done");
}

describe("the seller", () => {
  async function openTransfer(transferValues) {
    const app = await renderOwnerApp({
      arrange: ({ server, home }) => addTransferRoutes(server, home, transferValues),
    });
    await app.navigate("Transfer", { homeId: app.home.id });
    return app;
  }

  async function submitForm(email, date) {
    await fillField("Buyer's e-mail", email);
    await pickClosingDate(date);
    await pressButton("Invite the buyer");
  }

  test("confirms the typed address before anything is sent", async () => {
    const { server } = await openTransfer();

    await submitForm(" Jordan@Example.com", FUTURE_DATE);

    expect(await screen.findByText(/^jordan@example\.com\s.*on March 12, 2099/s)).toBeOnTheScreen();
    expect(server.listRequests("POST /transfers")).toEqual([]);
  });

  test("is warned when the closing date has arrived", async () => {
    await openTransfer();

    await submitForm("jordan@example.com", PAST_DATE);

    expect(await screen.findByText(/as soon as they accept/)).toBeOnTheScreen();
  });

  test("sees the status after sending the invitation", async () => {
    await openTransfer();

    await submitForm("jordan@example.com", FUTURE_DATE);
    await pressButton("Send invitation");

    expect(await screen.findByText("Once it's accepted, from Mar 12, 2099")).toBeOnTheScreen();
  });

  test("sees an error beside an address that is their own", async () => {
    const { server } = await openTransfer();
    server.on("POST /transfers", () => {
      throw new FakeApiError(400, "transfer_to_self");
    });

    await submitForm("dana@example.com", FUTURE_DATE);
    await pressButton("Send invitation");

    expect(await screen.findByText(/That's your own address/)).toBeOnTheScreen();
  });

  test("changes the closing date", async () => {
    await openTransfer({ status: "accepted" });

    await pickClosingDate(FUTURE_DATE);
    await pressButton("Save the new date");

    expect(await screen.findByText("On Mar 12, 2099")).toBeOnTheScreen();
  });

  test("is asked before a new date moves the record at once", async () => {
    const { server } = await openTransfer({ status: "accepted" });

    await pickClosingDate(PAST_DATE);
    await pressButton("Save the new date");

    expect(await screen.findByText("Hand over the record now?")).toBeOnTheScreen();
    expect(server.listRequests("PATCH /transfers/:id")).toEqual([]);
  });

  test("cancels a transfer", async () => {
    await openTransfer({});

    await pressButton("Cancel transfer");
    await pressButton("Yes, cancel");

    expect(
      await screen.findByText("The transfer to jordan@example.com was cancelled."),
    ).toBeOnTheScreen();
  });

  test("loses the home from the phone when the transfer turns out to be completed", async () => {
    const { server, home, navigate } = await renderOwnerApp();
    server.database.update("homes", home.id, { ownerId: randomUUID() });
    addTransferRoutes(server, home, { status: "completed" });

    await navigate("Transfer", { homeId: home.id });

    expect(await screen.findByLabelText("Home address")).toBeOnTheScreen();
    expect(await screen.findByText(/now belongs to jordan@example.com/)).toBeOnTheScreen();
  });
});

describe("a buyer with no home", () => {
  async function openOffer(transferValues) {
    const server = createFakeServer();
    const home = server.addHome(server.addUser().user);
    addTransferRoutes(server, home, { side: "buyer", ...transferValues });
    await renderApp({ server, session: server.addUser({ email: "jordan@example.com" }) });
    await pressButton(/Review and accept/);
  }

  test("gets the home on accepting once the closing date has arrived", async () => {
    await openOffer({ closingDate: "2020-01-15" });

    await pressButton("Accept the record");

    expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
  });

  test("sees when the record will move after accepting early", async () => {
    await openOffer();

    await pressButton("Accept the record");

    expect(await screen.findByText("On Jan 1, 2099")).toBeOnTheScreen();
  });

  test("declines the offer", async () => {
    await openOffer();

    await pressButton("Decline");
    await pressButton("Decline record");

    expect(await screen.findByText("This transfer isn't open")).toBeOnTheScreen();
  });

  test("is told to verify the e-mail address in order to see an offer", async () => {
    const server = createFakeServer();

    await renderApp({ server, session: server.addUser({ isEmailVerified: false }) });

    expect(
      await screen.findByText("Verify your e-mail to see a record sent to you"),
    ).toBeOnTheScreen();
  });
});
