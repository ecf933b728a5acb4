import { randomUUID } from "node:crypto";
import { getLocalDate } from "@homestamp/domain/dates";
import testAccounts from "../../dev/testAccounts.json";
import {
  getButton,
  getField,
  getText,
  openTab,
  pickOption,
  signInToTabs,
} from "../support/actions";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

async function captureAfter(page, locator, name) {
  await expect(locator).toBeVisible();
  await captureScreen(page, name);
}

async function captureEnd(page, locator, name) {
  await locator.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

const goBack = (page) => getButton(page, "Back").click();

test("dashboard with years of history", async ({ page, context, sampleOwner }) => {
  await captureAfter(page, getText(page, "Coming up"), "dashboard");
  await captureEnd(page, getText(page, "Coming up"), "dashboard-end");

  await getButton(page, /Switch or add a home/).click();
  await captureAfter(page, getText(page, "Your homes"), "dashboard-switcher");
  await getButton(page, /^Home details/).click();
  await expect(getField(page, "Year built")).toHaveValue(String(sampleOwner.home.yearBuilt));
  await captureScreen(page, "home-details");
  await goBack(page);

  await getButton(page, /^Home Score/).click();
  await captureAfter(page, getText(page, "Home profile"), "score");
  await goBack(page);

  await getButton(page, /^Spending/).click();
  await captureAfter(page, getText(page, "By system"), "spending");
  await page.getByRole("radio").nth(2).click();
  await captureAfter(page, getText(page, /^Spent in/), "spending-year");
  await goBack(page);

  await page.reload();
  await expect(getText(page, "Coming up")).toBeVisible();
  await context.setOffline(true);
  await captureAfter(page, getText(page, "You're offline."), "dashboard-offline");
});

test("dashboard of a new home", async ({ page, owner }) => {
  await captureAfter(page, getText(page, "Start your care plan"), "dashboard-new");
  await getButton(page, /^Home Score/).click();
  await captureAfter(page, getText(page, "Home profile"), "score-new");
  await goBack(page);
  await getButton(page, /^Spending/).click();
  await captureAfter(page, getText(page, "No costs yet"), "spending-empty");
  await goBack(page);
  await getButton(page, "See all").click();
  await captureAfter(page, getText(page, "Picked for your home"), "tasks-starter");
  await goBack(page);
  await openTab(page, "Systems");
  await captureAfter(page, getText(page, "Next 10 years"), "systems-new");
  await getButton(page, /^Water heater/).click();
  await captureAfter(page, getButton(page, "Add the year"), "system-new");

  const date = getLocalDate(new Date(), owner.home.timeZone);
  const receipt = { type: "receipt", date, description: "Light bulbs", costCents: 1299 };
  await owner.api.post("/entries", { ...receipt, id: randomUUID(), homeId: owner.home.id });
  await page.goto("/home");
  await captureAfter(page, getText(page, "Keep your streak going"), "dashboard-reminder-offer");
  await page.goto("/reminders");
  await captureAfter(page, getText(page, "Daily reminder"), "reminders-off");
  await page.getByRole("switch", { name: "Daily reminder" }).click();
  await captureAfter(page, getText(page, "Your next reminders"), "reminders");
});

test("systems", async ({ page }) => {
  await signInToTabs(page, testAccounts.owner);
  await openTab(page, "Systems");
  await captureAfter(page, getText(page, /^Set aside/), "systems");
  await getButton(page, /: about .* Furnace/).click();
  await captureAfter(page, getButton(page, /^Replace furnace/), "systems-year");

  await getButton(page, /^Furnace/).click();
  await captureAfter(page, getText(page, "Serial number"), "system");
  await captureEnd(page, getText(page, "History"), "system-end");
  await getButton(page, "Edit system").click();
  await captureAfter(page, getField(page, "Name"), "system-form");
  await goBack(page);
  await getButton(page, "I replaced it").click();
  await captureAfter(page, getText(page, "The new one"), "system-replaced");
  await goBack(page);
  await goBack(page);

  await getButton(page, "Add a system or appliance").click();
  await captureAfter(page, getButton(page, /^Tag an appliance/), "systems-add");
  await getButton(page, /^Tag an appliance/).click();
  await getButton(page, "Save appliance").click();
  await captureAfter(page, getText(page, "Please fill this in."), "tag-appliance-error");
  await pickOption(page, "Type", "Dryer");
  await captureScreen(page, "tag-appliance");
});

test("tasks", async ({ page }) => {
  await signInToTabs(page, testAccounts.owner);
  await getButton(page, "See all").click();
  await captureAfter(page, getText(page, "Next 30 days"), "tasks");
  await getButton(page, /^Flush the water heater/).click();
  await captureAfter(page, getButton(page, "Skip"), "task");
  await getButton(page, "Reschedule").click();
  await captureAfter(page, getText(page, "A week later"), "task-reschedule");
  await getButton(page, "Close").click();
  await getButton(page, "Edit task").click();
  await captureAfter(page, getField(page, "Notes"), "task-form");
});
