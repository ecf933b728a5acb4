import { getButton } from "../support/actions";
import {
  LEAK_TEXT,
  openDiagnoseTab,
  setPurchaseOutcome,
  submitProblem,
} from "../support/diagnosis";
import { test } from "../support/fixtures";
import { captureSkeleton, holdRequests } from "../support/queryStates";
import { captureScreen, captureText } from "../support/screenshots";

test("purchase sheet", async ({ page, context, owner }) => {
  await openDiagnoseTab(page, owner, { freeDiagnosesUsed: 5 });
  await submitProblem(page, LEAK_TEXT);
  await getButton(page, "Start Plus").waitFor();
  await captureScreen(page, "purchase");

  await setPurchaseOutcome(page, "error");
  await getButton(page, "Start Plus").click();
  await captureText(page, "The store couldn't finish", "purchase-error");

  await getButton(page, "Not now").click();
  await submitProblem(page, "The outlet is scorched and warm");
  await context.setOffline(true);
  await captureText(page, "Buying needs a connection", "purchase-hazard-offline");
});

test("purchase sheet without products", async ({ page, owner: _owner }) => {
  await page.goto("/plan");
  await page.evaluate(() => {
    globalThis.devServices.storeBilling.getProducts = () =>
      new Promise((resolve) => (globalThis.resolveProducts = resolve));
  });
  await getButton(page, "See Plus and prices").click();
  await captureSkeleton(page, "purchase-loading");

  await page.evaluate(() => globalThis.resolveProducts([]));
  await captureText(page, "Purchases aren't available", "purchase-unavailable");
});

test("plan while failing and offline", async ({ page, context, owner: _owner }) => {
  const failRequests = await holdRequests(page, "/me");
  failRequests();
  await page.goto("/plan");
  await captureText(page, "Couldn't refresh your plan", "plan-error");

  await context.setOffline(true);
  await captureText(page, "You're offline.", "plan-offline");
});

test("plan", async ({ page, owner }) => {
  await owner.api.post("/dev/plan", { plan: "free", freeDiagnosesUsed: 5, diagnosisCredits: 2 });
  await page.goto("/plan");
  await captureText(page, "5 of 5 free", "plan-free");

  await setPurchaseOutcome(page, "pending");
  await getButton(page, "See Plus and prices").click();
  await getButton(page, "Start Plus").click();
  await captureText(page, /waiting for the store/, "plan-pending");

  await page.evaluate(() => globalThis.devServices.storeBilling.approvePendingPurchases());
  await captureText(page, "Renews on", "plan-plus");
});
