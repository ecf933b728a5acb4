import { getButton, getText, signInToTabs } from "../support/actions";
import { createOwner } from "../support/api";
import { test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";
import { addLabelPhoto, addReceiptPhoto, addTextPhoto, openReceiptForm } from "../support/uploads";

test.beforeEach(async ({ page }) => {
  await signInToTabs(page, await createOwner());
});

test("receipt reading", async ({ page }) => {
  await openReceiptForm(page);
  await addTextPhoto(page, []);
  await getText(page, "couldn't read this photo").waitFor();
  await captureScreen(page, "receipt-unreadable");

  await getButton(page, "Remove photo 1").click();
  await addReceiptPhoto(page);
  await getText(page, "We read the total").waitFor();
  await captureScreen(page, "receipt-read");
});

test("label reading", async ({ page }) => {
  await getButton(page, "Tag appliance").click();
  await addLabelPhoto(page);
  await getText(page, "We read the brand").waitFor();
  await captureScreen(page, "label-read");
});
