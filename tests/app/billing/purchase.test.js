import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createStoreBilling } from "../../../src/services/billing/storeBilling";
import { FakeApiError, FakeNetworkError } from "../../support/fakeServer";
import { pressButton, renderOwnerApp } from "../../support/renderApp";
import { addBillingRoutes } from "./fakeBillingRoutes";

function renderPurchaseSheet({ reason = "diagnoses", outcome = "success", arrange } = {}) {
  return renderOwnerApp({
    user: { freeDiagnosesUsed: 5 },
    route: ["Purchase", { reason }],
    arrange(context) {
      addBillingRoutes(context.server, context.user);
      context.services.storeBilling.setOutcome(outcome);
      arrange?.(context);
    },
  });
}

function failVerification(server, error) {
  return server.on("POST /billing/verify", () => Promise.reject(error));
}

describe("the purchase sheet", () => {
  test("shows the store's prices", async () => {
    await renderPurchaseSheet();

    expect(await screen.findByText("$6.99 a month")).toBeOnTheScreen();
    expect(screen.getByText("$1.99")).toBeOnTheScreen();
  });

  test("discloses the automatic renewal at the store's price", async () => {
    await renderPurchaseSheet();

    expect(await screen.findByText(/^Renews automatically at \$6\.99 a month/)).toBeOnTheScreen();
  });

  test("offers only Plus for the Home Agent", async () => {
    await renderPurchaseSheet({ reason: "agent" });

    expect(await screen.findAllByRole("radio")).toHaveLength(1);
  });

  test("sells nothing in a build without the native module", async () => {
    await renderPurchaseSheet({
      arrange: ({ services }) => Object.assign(services, { storeBilling: createStoreBilling() }),
    });

    expect(await screen.findByText(/^Purchases aren't available/)).toBeOnTheScreen();
  });

  test("takes no payment while offline", async () => {
    const { setOnline } = await renderPurchaseSheet();

    await setOnline(false);

    expect(await screen.findByRole("button", { name: "Start Plus" })).toBeDisabled();
  });

  test("links to the free guides", async () => {
    await renderPurchaseSheet();

    await pressButton("Browse free guides");

    expect(await screen.findByLabelText("Search guides")).toBeOnTheScreen();
  });
});

describe("a purchase", () => {
  test("names the account to the store", async () => {
    const { services, user } = await renderPurchaseSheet();
    const purchaseProduct = jest.spyOn(services.storeBilling, "purchaseProduct");

    await pressButton("Start Plus");

    expect(purchaseProduct).toHaveBeenCalledWith("homestamp.plus.monthly", user.billingAccountId);
  });

  test("of one diagnosis shows on the Diagnose tab", async () => {
    const { navigate } = await renderPurchaseSheet();

    fireEvent.press(await screen.findByRole("radio", { name: /One diagnosis/ }));
    await pressButton("Buy one diagnosis");
    await screen.findByText("One diagnosis added.");
    await navigate("Tabs", { screen: "Diagnose" });

    expect(await screen.findByText("1 paid left")).toBeOnTheScreen();
  });

  test("is finished once the server has granted it", async () => {
    const { services } = await renderPurchaseSheet();

    await pressButton("Start Plus");
    await screen.findByText("Welcome to Plus.");

    expect(await services.storeBilling.getUnfinishedPurchases()).toEqual([]);
  });

  test("that is cancelled leaves the sheet open and sends nothing", async () => {
    const { server } = await renderPurchaseSheet({ outcome: "cancelled" });

    await pressButton("Start Plus");

    await waitFor(() => expect(screen.getByRole("button", { name: "Start Plus" })).toBeEnabled());
    expect(server.listRequests("POST /billing/verify")).toEqual([]);
  });

  test("that fails at the store says so", async () => {
    await renderPurchaseSheet({ outcome: "error" });

    await pressButton("Start Plus");

    expect(await screen.findByText(/^The store couldn't finish/)).toBeOnTheScreen();
  });

  test("that another account owns says so", async () => {
    const { server } = await renderPurchaseSheet();
    failVerification(server, new FakeApiError(409, "receipt_claimed"));

    await pressButton("Start Plus");

    expect(await screen.findByText(/belongs to another Homestamp account/)).toBeOnTheScreen();
  });

  test("that the server has no store settings for stays pending", async () => {
    const { server } = await renderPurchaseSheet();
    failVerification(server, new FakeApiError(409, "store_not_configured"));

    await pressButton("Start Plus");

    expect(await screen.findByText("Purchase pending.")).toBeOnTheScreen();
  });

  test("that is pending starts Plus when the store approves it", async () => {
    const { services, navigate } = await renderPurchaseSheet({ outcome: "pending" });
    await pressButton("Start Plus");
    await screen.findByText("Purchase pending.");
    await navigate("Plan");

    await act(() => services.storeBilling.approvePendingPurchases());

    expect(await screen.findByText(/^Renews on/)).toBeOnTheScreen();
  });
});

describe("a purchase that could not reach the server", () => {
  let app;
  let restoreServer;

  beforeEach(async () => {
    app = await renderPurchaseSheet();
    restoreServer = failVerification(app.server, new FakeNetworkError());
    await pressButton("Start Plus");
    await screen.findByText("Purchase pending.");
  });

  test("is retried with no action from the user", async () => {
    await app.navigate("Plan");

    restoreServer();

    expect(await screen.findByText(/^Renews on/)).toBeOnTheScreen();
  });

  test("is delivered after a restart", async () => {
    const restartedApp = app.restart();
    restoreServer();
    await (await restartedApp).navigate("Plan");

    expect(await screen.findByText(/^Renews on/)).toBeOnTheScreen();
  });
});
