import { getButton, getField, getText, pickOption } from "./support/actions";
import { listRows } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { addLabelPhoto, addReceiptPhoto, openReceiptForm } from "./support/uploads";

test("a receipt's photo fills the entry", async ({ page, owner }) => {
  await openReceiptForm(page);

  await addReceiptPhoto(page);
  await expect(getText(page, "We read the total, date and store")).toBeVisible();
  await getButton(page, "Save entry").click();

  await expect
    .poll(() => listRows(owner, "entries"))
    .toContainEqual(
      expect.objectContaining({ costCents: 21100, date: "2024-03-04", vendor: "Corner Hardware" }),
    );
});

test("a label's photo fills the appliance", async ({ page, owner }) => {
  await getButton(page, "Tag appliance").click();
  await pickOption(page, "Type", "Dishwasher");

  await addLabelPhoto(page);
  await expect(getField(page, "Brand")).toHaveValue("Whirlpool");
  await getButton(page, "Save appliance").click();

  await expect
    .poll(() => listRows(owner, "systems"))
    .toContainEqual(
      expect.objectContaining({ model: "WDT745SAH", serialNumber: "F82345537", installYear: 2018 }),
    );
});
