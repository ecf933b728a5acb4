import testAccounts from "../../dev/testAccounts.json";
import {
  getButton,
  getField,
  getText,
  goBack,
  openTab,
  pickOption,
  signInToTabs,
} from "../support/actions";
import { listRows, postEntry } from "../support/entries";
import { test } from "../support/fixtures";
import { captureFrom, captureLocator, captureScreen } from "../support/screenshots";

test("systems", async ({ page }) => {
  await signInToTabs(page, testAccounts.owner);
  await openTab(page, "Systems");
  await captureLocator(getText(page, /^Set aside/), "systems");
  await getButton(page, /: about .* furnace/).click();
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
  await getButton(page, /^Add a system\s*Such/).click();
  await captureLocator(getButton(page, "Save system"), "system-form-empty");
  await goBack(page);

  await getButton(page, "Add a system or appliance").click();
  await getButton(page, /^Tag an appliance/).click();
  await getButton(page, "Save appliance").click();
  await captureLocator(getText(page, "Please fill this in."), "tag-appliance-error");
  await pickOption(page, "Type", "Dryer");
  await captureScreen(page, "tag-appliance");
});

test("no systems", async ({ page, owner }) => {
  const systems = await listRows(owner, "systems");
  await Promise.all(systems.map(({ id }) => owner.api.delete(`/systems/${id}`)));
  await page.goto("/systems");
  await captureLocator(getText(page, "No systems yet"), "systems-empty");
});

test("a removed system that has entries", async ({ page, owner }) => {
  const roof = (await listRows(owner, "systems")).find(({ kind }) => kind === "roof");
  await postEntry(owner, { systemId: roof.id, description: "Patched the flashing" });
  await owner.api.delete(`/systems/${roof.id}`);
  await page.goto(`/systems/${roof.id}`);
  await captureLocator(getText(page, "This system was removed"), "system-removed");
});

test("systems offline", async ({ page, context, owner: _owner }) => {
  await openTab(page, "Systems");
  await context.setOffline(true);
  await getButton(page, /^Water heater/).click();
  await getButton(page, "Add the year").click();
  await getField(page, "Year installed").fill("2019");
  await getButton(page, "Save system").click();
  await getButton(page, "I replaced it").waitFor();
  await goBack(page);
  await captureLocator(getText(page, "1 change will sync later"), "systems-offline");
});
