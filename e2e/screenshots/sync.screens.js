import { getButton, getText, waitForToastToClose } from "../support/actions";
import {
  addCameraPhoto,
  editDescription,
  getEntryRow,
  openEntryForm,
  postEntry,
  saveEntry,
} from "../support/entries";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("sync status", async ({ page, context, owner }) => {
  const entry = await postEntry(owner, { description: "Gutters" });
  await page.goto("/sync");
  await expect(getText(page, "Nothing is waiting to sync")).toBeVisible();
  await captureScreen(page, "sync-empty");

  await page.goto("/timeline");
  await expect(getEntryRow(page, "Gutters")).toBeVisible();
  await context.setOffline(true);
  await editDescription(page, "Gutters", "Gutter guards, north side");
  await openEntryForm(page);
  await saveEntry(page, "New toilet flapper");
  await owner.api.patch(`/entries/${entry.id}`, { version: 1, description: "Cleaned the gutters" });
  await page.route("**/entries", (route) =>
    route.fulfill({ status: 400, json: { code: "future_date" } }),
  );
  await context.setOffline(false);
  await expect(getText(page, "2 changes couldn't sync")).toBeVisible();
  await waitForToastToClose(page, "Entry saved");
  await captureScreen(page, "timeline-needs-attention");

  await getButton(page, "Review").click();
  await captureScreen(page, "sync-needs-attention");
});

test("unsynced changes of a home that left the account", async ({ page, context, owner }) => {
  await context.setOffline(true);
  await openEntryForm(page);
  await addCameraPhoto(page);
  await saveEntry(page, "Final lawn service");
  await waitForToastToClose(page, "Entry saved");
  await getButton(page, "Details").click();
  await captureScreen(page, "sync-offline");

  await owner.api.delete(`/homes/${owner.home.id}`);
  await context.setOffline(false);
  await expect(getText(page, /no longer in your account|couldn't sync/)).toBeVisible();
  await page.goto("/sync");
  await expect(getButton(page, "Share photo 1")).toBeVisible();
  await captureScreen(page, "sync-home-unavailable");
});
