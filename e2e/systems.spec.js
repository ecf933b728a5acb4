import { getLocalDate, getYear } from "@homestamp/domain/dates";
import { getButton, getField, getText, openTab, pickDate, pickOption } from "./support/actions";
import { listRows } from "./support/entries";
import { expect, test } from "./support/fixtures";

test("an appliance tagged offline syncs as a system and an entry", async ({
  page,
  context,
  owner,
}) => {
  await getButton(page, "Tag appliance").click();
  await context.setOffline(true);
  await pickOption(page, "Type", "Dishwasher");
  await getField(page, "Brand").fill("Bosch");
  await getField(page, "Serial number").fill("FD061200");
  await pickDate(page, "Warranty ends", "2099-03-01");
  await getButton(page, "Save appliance").click();
  await expect(getText(page, "1-day streak")).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(() => listRows(owner, "entries"))
    .toContainEqual(expect.objectContaining({ description: "Tagged dishwasher" }));
  expect(await listRows(owner, "systems")).toContainEqual(
    expect.objectContaining({
      subtype: "dishwasher",
      brand: "Bosch",
      serialNumber: "FD061200",
      warrantyEndsOn: "2099-03-01",
    }),
  );
});

test("a replacement restarts a system's age and records the cost", async ({ page, owner }) => {
  await openTab(page, "Systems");
  await getButton(page, /^Water heater/).click();
  await getButton(page, "I replaced it").click();

  await getField(page, "Cost").fill("1,850");
  await getButton(page, "Save replacement").click();

  await expect(getButton(page, /^Replaced water heater/)).toContainText("$1,850.00");
  const installYear = getYear(getLocalDate(new Date(), owner.home.timeZone));
  await expect
    .poll(() => listRows(owner, "systems"))
    .toContainEqual(expect.objectContaining({ kind: "water_heater", installYear, health: "good" }));
});
