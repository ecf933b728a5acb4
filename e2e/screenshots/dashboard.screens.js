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
import { captureFrom, captureLocator, captureScreen } from "../support/screenshots";

const goBack = (page) => getButton(page, "Back").click();

test("dashboard with years of history", async ({ page, context, sampleOwner }) => {
  await captureLocator(getText(page, "Coming up"), "dashboard");
  await captureFrom(getText(page, "Coming up"), "dashboard-end");

  await getButton(page, /Switch or add a home/).click();
  await captureLocator(getText(page, "Your homes"), "dashboard-switcher");
  await getButton(page, /^Home details/).click();
  await expect(getField(page, "Year built")).toHaveValue(String(sampleOwner.home.yearBuilt));
  await captureScreen(page, "home-details");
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

test("systems", async ({ page }) => {
  await signInToTabs(page, testAccounts.owner);
  await openTab(page, "Systems");
  await captureLocator(getText(page, /^Set aside/), "systems");
  await getButton(page, /: about .* Furnace/).click();
  await captureLocator(getButton(page, /^Replace furnace/), "systems-year");

  await getButton(page, /^Furnace/).click();
  await captureLocator(getText(page, "Serial number"), "system");
  await captureFrom(getText(page, "History"), "system-end");
  await getButton(page, "Edit system").click();
  await captureLocator(getField(page, "Name"), "system-form");
  await goBack(page);
  await getButton(page, "I replaced it").click();
  await captureLocator(getText(page, "The new one"), "system-replaced");
  await goBack(page);
  await goBack(page);

  await getButton(page, "Add a system or appliance").click();
  await captureLocator(getButton(page, /^Tag an appliance/), "systems-add");
  await getButton(page, /^Tag an appliance/).click();
  await getButton(page, "Save appliance").click();
  await captureLocator(getText(page, "Please fill this in."), "tag-appliance-error");
  await pickOption(page, "Type", "Dryer");
  await captureScreen(page, "tag-appliance");
});

test("no systems", async ({ page, owner }) => {
  const { items: systems } = await owner.api.get(`/systems?homeId=${owner.home.id}`);
  await Promise.all(systems.map(({ id }) => owner.api.delete(`/systems/${id}`)));
  await page.goto("/systems");
  await captureLocator(getText(page, "No systems yet"), "systems-empty");
});

test("tasks", async ({ page }) => {
  await signInToTabs(page, testAccounts.owner);
  await getButton(page, "See all").click();
  await captureLocator(getText(page, "Next 30 days"), "tasks");
  await getButton(page, /^Flush the water heater/).click();
  await captureLocator(getButton(page, "Skip"), "task");
  await getButton(page, "Reschedule").click();
  await captureLocator(getText(page, "A week later"), "task-reschedule");
  await getButton(page, "Close").click();
  await getButton(page, "Edit task").click();
  await captureLocator(getField(page, "Notes"), "task-form");
});
