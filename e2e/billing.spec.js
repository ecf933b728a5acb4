import { getButton, getText } from "./support/actions";
import {
  LEAK_ISSUE,
  LEAK_TEXT,
  openDiagnoseTab,
  setPurchaseOutcome,
  submitProblem,
} from "./support/diagnosis";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, owner }) => {
  await openDiagnoseTab(page, owner, { freeDiagnosesUsed: 5 });
  await submitProblem(page, LEAK_TEXT);
});

test("one bought diagnosis pays for the problem that was already typed", async ({
  page,
  owner,
}) => {
  await page.getByRole("radio", { name: /^One diagnosis/ }).click();
  await getButton(page, "Buy one diagnosis").click();
  await expect(getText(page, "1 paid left")).toBeVisible();

  await getButton(page, "Diagnose").click();

  await expect(page.getByRole("heading", { name: LEAK_ISSUE })).toBeVisible();
  expect((await owner.api.get("/me")).diagnosisCredits).toBe(0);
});

test("a purchase that missed the server is delivered after a restart", async ({ page, owner }) => {
  await page.route("**/billing/verify", (route) => route.abort());
  await getButton(page, "Start Plus").click();
  await expect(getText(page, /^Your purchase is safe/)).toBeVisible();

  await page.goto("about:blank");
  await page.unroute("**/billing/verify");
  await page.goto("/plan");

  await expect(getText(page, /^Renews on/)).toBeVisible();
  expect((await owner.api.get("/me")).plan).toBe("plus");
});

test("a pending purchase starts Plus once the store approves it", async ({ page }) => {
  await setPurchaseOutcome(page, "pending");
  await getButton(page, "Start Plus").click();
  await expect(getText(page, /waiting for the store's approval/)).toBeVisible();
  await expect(getText(page, "0 free left")).toBeVisible();

  await page.evaluate(() => globalThis.devServices.storeBilling.approvePendingPurchases());

  await expect(getText(page, /^Plus$/)).toBeVisible();
});
