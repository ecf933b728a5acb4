import { randomUUID } from "node:crypto";
import { getLocalDate } from "@homestamp/domain/dates";
import { getButton, getField, getText, goBack, openTab, signInToTabs } from "../support/actions";
import { createAccount } from "../support/api";
import { expect, test } from "../support/fixtures";
import { captureFrom, captureLocator, captureScreen } from "../support/screenshots";

test("dashboard with years of history", async ({ page, context, sampleOwner }) => {
  await captureLocator(getText(page, "Coming up"), "dashboard");
  await captureFrom(getText(page, "Coming up"), "dashboard-end");

  await getButton(page, /Switch or add a home/).click();
  await captureLocator(getText(page, "Your homes"), "dashboard-switcher");
  await getButton(page, /^Home details/).click();
  await expect(getField(page, "Year built")).toHaveValue(String(sampleOwner.home.yearBuilt));
  await captureScreen(page, "home-details");
  await getButton(page, "Delete this home").click();
  await captureLocator(getButton(page, "Delete home"), "home-delete");
  await getButton(page, "Cancel").click();
  await goBack(page);

  await getButton(page, /^Home Score/).click();
  await captureLocator(getText(page, "Home profile"), "score");
  await goBack(page);

  await getButton(page, /^Spending/).click();
  await captureLocator(getText(page, "By system"), "spending");
  await page.getByRole("radio").nth(2).click();
  await captureLocator(getText(page, /^Spent in/), "spending-year");
  await goBack(page);

  await page.reload();
  await expect(getText(page, "Coming up")).toBeVisible();
  await context.setOffline(true);
  await captureLocator(getText(page, "You're offline."), "dashboard-offline");
});

test("dashboard of a new home", async ({ page, owner }) => {
  await captureLocator(getText(page, "Start your care plan"), "dashboard-new");
  await getButton(page, /^Home Score/).click();
  await captureLocator(getText(page, "Home profile"), "score-new");
  await goBack(page);
  await getButton(page, /^Spending/).click();
  await captureLocator(getText(page, "No costs yet"), "spending-empty");
  await goBack(page);
  await getButton(page, "See all").click();
  await captureLocator(getText(page, "Picked for your home"), "tasks-starter");
  await goBack(page);
  await openTab(page, "Systems");
  await captureLocator(getText(page, "Next 10 years"), "systems-new");
  await getButton(page, /^Water heater/).click();
  await captureLocator(getButton(page, "Add the year"), "system-new");

  const date = getLocalDate(new Date(), owner.home.timeZone);
  const receipt = { type: "receipt", date, description: "Light bulbs", costCents: 1299 };
  await owner.api.post("/entries", { ...receipt, id: randomUUID(), homeId: owner.home.id });
  await page.goto("/home");
  await captureLocator(getText(page, "Keep your streak going"), "dashboard-reminder-offer");
  await page.goto("/reminders");
  await captureLocator(getText(page, "Daily reminder"), "reminders-off");
  await page.getByRole("switch", { name: "Daily reminder" }).click();
  await captureLocator(getText(page, "Your next reminders"), "reminders");
});

test("dashboard of a long address while the server is unreachable", async ({ page }) => {
  const account = await createAccount();
  const address = "12045 NE Martin Luther King Blvd Apt 14B, Portland, OR 97211";
  await account.api.post("/homes", { id: randomUUID(), address });
  await signInToTabs(page, account);
  await page.route("**/homes", (route) => route.abort());
  await page.reload();
  await captureLocator(getText(page, "may be out of date"), "dashboard-error");

  await getButton(page, "Details").click();
  await captureLocator(getText(page, "Couldn't reach Homestamp"), "sync-error");
});
