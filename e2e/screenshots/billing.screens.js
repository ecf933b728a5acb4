import { getButton, getText } from "../support/actions";
import {
  LEAK_TEXT,
  openDiagnoseTab,
  setPurchaseOutcome,
  submitProblem,
} from "../support/diagnosis";
import { test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("purchase sheet", async ({ page, context, owner }) => {
  await openDiagnoseTab(page, owner, { freeDiagnosesUsed: 5 });
  await submitProblem(page, LEAK_TEXT);
  await getButton(page, "Start Plus").waitFor();
  await captureScreen(page, "purchase");

  await setPurchaseOutcome(page, "error");
  await getButton(page, "Start Plus").click();
  await getText(page, "The store couldn't finish").waitFor();
  await captureScreen(page, "purchase-error");

  await getButton(page, "Not now").click();
  await submitProblem(page, "The outlet is scorched and warm");
  await context.setOffline(true);
  await getText(page, "Buying needs a connection").waitFor();
  await captureScreen(page, "purchase-hazard-offline");
});

test("plan", async ({ page, owner }) => {
  await owner.api.post("/dev/plan", { plan: "free", freeDiagnosesUsed: 3 });
  await page.goto("/plan");
  await getText(page, "3 of 5 free").waitFor();
  await captureScreen(page, "plan-free");

  await setPurchaseOutcome(page, "pending");
  await getButton(page, "See Plus and prices").click();
  await getButton(page, "Start Plus").click();
  await getText(page, /waiting for the store/).waitFor();
  await captureScreen(page, "plan-pending");

  await page.evaluate(() => globalThis.devServices.storeBilling.approvePendingPurchases());
  await getText(page, "Renews on").waitFor();
  await captureScreen(page, "plan-plus");
});
