import { screen } from "@testing-library/react-native";
import { pressButton, renderOwnerApp } from "../../support/renderApp";
import { createPage } from "./requestFixtures";

const CREATED_AT = "2026-01-01T00:00:00Z";
const TRANSFER = {
  id: "00000000-0000-4000-8000-0000000000d1",
  homeId: "00000000-0000-4000-8000-0000000000e1",
  address: "418 Alder Street, Portland, OR 97214",
  entryCount: 48,
  closingDate: "2099-01-01",
  status: "accepted",
};

function renderActivity(activity, transfers = []) {
  return renderOwnerApp({
    arrange({ server }) {
      server.on("GET /activities", () =>
        createPage([{ id: 7, createdAt: CREATED_AT, ...activity }]),
      );
      server.on("GET /transfers", () => createPage(transfers));
    },
    route: ["Activity"],
  });
}

test("marks the listed activities as read", async () => {
  const details = { title: "Leaking sink trap", businessName: "Tabor Pipe", amountCents: 18_500 };

  const { server } = await renderActivity({ kind: "quote_received", details });

  expect(await screen.findByText("Tabor Pipe quoted $185")).toBeOnTheScreen();
  expect(server.listRequests("POST /activities/read")[0].body).toEqual({ throughId: 7 });
});

test("the purchase of a home that was sold since opens its sale", async () => {
  const purchase = { ...TRANSFER, side: "buyer", status: "completed" };
  const sale = { ...purchase, id: "sale", side: "seller", buyerEmail: "jordan@example.com" };
  const details = { address: purchase.address };
  const activity = { kind: "transfer_completed_buyer", transferId: purchase.id, details };
  await renderActivity(activity, [sale, purchase]);

  await pressButton(/The record is yours/);

  expect(await screen.findByText(/now belongs to jordan@example\.com/)).toBeOnTheScreen();
});

test.each([
  ["seller", "transfer_accepted_seller", /^Your buyer accepted/, "The buyer accepted"],
  ["buyer", "transfer_rescheduled_buyer", /^The closing date changed/, "You accepted"],
])("a %s's row opens the transfer", async (side, kind, rowTitle, expectedText) => {
  const { id: transferId, homeId, address, closingDate } = TRANSFER;
  const details = { homeId, address, closingDate };
  await renderActivity({ kind, transferId, details, isRead: true }, [{ ...TRANSFER, side }]);

  await pressButton(rowTitle);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
