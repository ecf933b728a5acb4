import testAccounts from "../../dev/testAccounts.json";
import {
  getButton,
  getField,
  getText,
  openTab,
  pickOption,
  signInToTabs,
  waitForToastToClose,
} from "../support/actions";
import { createOwner } from "../support/api";
import {
  addCameraPhoto,
  getEntryRow,
  listOwnEntries,
  openEntryForm,
  saveEntry,
  swipeLeft,
} from "../support/entries";
import { expect, test } from "../support/fixtures";
import { captureLocator, captureScreen, captureText } from "../support/screenshots";

test("timeline", async ({ page }) => {
  await signInToTabs(page, testAccounts.owner);
  await openTab(page, "Timeline");
  await page.getByTestId("timeline-entry").first().waitFor();
  await captureScreen(page, "timeline");

  await swipeLeft(getEntryRow(page, "New toilet flapper"));
  await captureLocator(getButton(page, "Delete"), "timeline-swipe");

  await getButton(page, "System").click();
  await captureScreen(page, "timeline-system-filter");
  await page.getByRole("radio", { name: "Roof" }).click();
  await captureScreen(page, "timeline-filtered");

  await getButton(page, "Search entries").click();
  await getField(page, "Search entries").fill("swimming pool");
  await expect(getText(page, "No entries match")).toBeVisible();
  await captureScreen(page, "timeline-no-match");
});

test("empty timeline", async ({ page, owner }) => {
  await owner.api.delete(`/homes/${owner.home.id}`);
  await owner.api.post("/homes", {
    id: crypto.randomUUID(),
    address: "77 Unlisted Lane, Portland, OR 97214",
  });
  await openTab(page, "Timeline");
  await expect(getText(page, "Your record starts here")).toBeVisible();
  await captureScreen(page, "timeline-empty");
});

test("entry form and detail", async ({ page, context, owner, api }) => {
  await openEntryForm(page);
  await captureScreen(page, "entry-form-empty");
  await getField(page, "Cost").fill("1.2.3");
  await getButton(page, "Save entry").click();
  await expect(getText(page, "Enter an amount")).toBeVisible();
  await captureScreen(page, "entry-form-errors");

  await page.evaluate(() => (globalThis.devServices.camera.isPermissionGranted = false));
  await getButton(page, "Camera").click();
  await captureScreen(page, "entry-form-camera-denied");
  await getButton(page, "Close").click({ position: { x: 20, y: 20 } });
  await page.evaluate(() => (globalThis.devServices.camera.isPermissionGranted = true));

  await context.setOffline(true);
  await addCameraPhoto(page);
  await addCameraPhoto(page);
  await pickOption(page, "Type", "Receipt");
  await pickOption(page, "System", "Roof");
  await getField(page, "Cost").fill("211");
  await getField(page, "Store or company (optional)").fill("Sample Hardware");
  await getField(page, "What was it for?").fill("Gutter guards for the north side");
  await captureScreen(page, "entry-form-offline");

  await saveEntry(page, "Gutter guards for the north side");
  await captureScreen(page, "timeline-offline");
  await waitForToastToClose(page, "Entry saved");
  await getEntryRow(page, "Gutter guards").click();
  await captureScreen(page, "entry-detail-pending");

  await context.setOffline(false);
  await expect.poll(() => listOwnEntries(owner)).toHaveLength(1);
  await api.post("/dev/anchor");
  await page.reload();
  await expect(getText(page, "Verified on")).toBeVisible();
  await captureScreen(page, "entry-detail-verified");

  await getButton(page, "Open photo 1").click();
  await expect(page.getByLabel("Loading")).toHaveCount(0);
  await captureScreen(page, "photo-viewer");

  await page.route("**/photos/*", (route) => route.abort());
  await page.goto("/timeline");
  await getEntryRow(page, "Gutter guards").click();
  await getButton(page, "Open photo 2").click();
  await captureText(page, "This photo didn't load", "photo-viewer-error");
});

test("editing an entry", async ({ page, sampleOwner: _sampleOwner }) => {
  await openTab(page, "Timeline");
  await getEntryRow(page, "New toilet flapper").click();
  await getButton(page, "Edit").click();
  await captureLocator(getButton(page, "Save changes"), "entry-form-edit");

  await getField(page, "Cost").fill("14");
  await getButton(page, "Back").click();
  await captureText(page, "Discard your changes?", "entry-form-discard");
});

test("an entry that a pro wrote", async ({ page, sampleOwner: _sampleOwner }) => {
  await openTab(page, "Timeline");
  await getButton(page, "Pro jobs").click();
  await page.getByTestId("timeline-entry").getByRole("button").first().click();
  await captureText(page, "Recorded by a pro", "entry-detail-pro-job");
});

test("read-only entries", async ({ page }) => {
  await signInToTabs(page, await createOwner());
  await openTab(page, "Timeline");
  await getEntryRow(page, "Public record").click();
  await getButton(page, "Add a note").click();
  await getField(page, "Your note").fill("The county missed the half bath that we added in 2019.");
  await captureScreen(page, "entry-detail-note");
  await getButton(page, "Save note").click();
  await expect(page.getByRole("heading", { name: "Notes" })).toBeVisible();
  await waitForToastToClose(page, "Note saved");
  await captureScreen(page, "entry-detail-public-record");
});
