import { PRODUCT_IDS } from "@homestamp/domain/plan";
import { screen } from "@testing-library/react-native";

import { FakeApiError } from "../../support/fakeServer";
import { pressButton, renderOwnerApp } from "../../support/renderApp";
import { addBillingRoutes } from "./fakeBillingRoutes";

const PERIOD_END = new Date(2027, 1, 9, 12).toISOString();

function renderPlan(user) {
  return renderOwnerApp({
    user,
    route: ["Plan"],
    arrange: (app) => addBillingRoutes(app.server, app.user),
  });
}

test("shows the free diagnoses used and the credits", async () => {
  await renderPlan({ freeDiagnosesUsed: 3, diagnosisCredits: 2 });

  expect(await screen.findByText("3 of 5 free diagnoses used")).toBeOnTheScreen();
  expect(screen.getByText("2 paid diagnoses ready to use")).toBeOnTheScreen();
});

test.each([
  [PERIOD_END, "Renews on February 9, 2027"],
  [null, "Active until February 9, 2027"],
])("shows Plus with planRenewsAt %s as %s", async (planRenewsAt, expectedText) => {
  await renderPlan({ plan: "plus", plusExpiresAt: PERIOD_END, planRenewsAt });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("keeps the stored plan and offers Retry when the refresh fails", async () => {
  await renderOwnerApp({
    user: { freeDiagnosesUsed: 3 },
    route: ["Plan"],
    arrange: ({ server }) =>
      server.on("GET /me", () => Promise.reject(new FakeApiError(500, "internal_error"))),
  });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.getByText("3 of 5 free diagnoses used")).toBeOnTheScreen();
});

test("opens the store's page for Plus", async () => {
  const { services } = await renderPlan();
  const openSettings = jest
    .spyOn(services.storeBilling, "openSubscriptionSettings")
    .mockResolvedValue();

  await pressButton(/Manage subscription/);

  expect(openSettings).toHaveBeenCalledWith(PRODUCT_IDS.plus);
});

test("restores a subscription that the store holds", async () => {
  const { services } = await renderPlan();
  const { purchase } = await services.storeBilling.purchaseProduct(PRODUCT_IDS.plus);
  await services.storeBilling.finishPurchase(purchase.id);

  await pressButton(/Restore purchases/);

  expect(await screen.findByText(/^Renews on/)).toBeOnTheScreen();
});

test("says when there is nothing to restore", async () => {
  await renderPlan();

  await pressButton(/Restore purchases/);

  expect(await screen.findByText(/^No active subscription was found/)).toBeOnTheScreen();
});
