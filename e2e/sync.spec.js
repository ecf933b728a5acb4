import { getButton, getText, openTab, signInToTabs } from "./support/actions";
import {
  addCameraPhoto,
  editDescription,
  getEntryRow,
  listOwnEntries,
  openEntryForm,
  postEntry,
  saveEntry,
  waitUntilSynced,
} from "./support/entries";
import { expect, test } from "./support/fixtures";

/** The timeline asks for changes each time that it gains focus. */
async function reopenTimeline(page) {
  await openTab(page, "Home");
  await openTab(page, "Timeline");
}

test("acceptance 11: an offline repair is saved as pending, and reconnecting clears the badge", async ({
  page,
  context,
  owner,
}) => {
  await context.setOffline(true);

  await openEntryForm(page);
  await saveEntry(page, "New toilet flapper");

  await expect(getEntryRow(page, "New toilet flapper")).toContainText("Pending");
  expect(await listOwnEntries(owner)).toEqual([]);

  await context.setOffline(false);

  await waitUntilSynced(page, "New toilet flapper");
  expect(await listOwnEntries(owner)).toMatchObject([
    { type: "repair", description: "New toilet flapper" },
  ]);
});

test("sends a queued entry and its photo after a restart with no server", async ({
  page,
  owner,
}) => {
  const apiPattern = `${process.env.E2E_API_URL}/**`;
  await page.route(apiPattern, (route) => route.abort());
  await openEntryForm(page);
  await addCameraPhoto(page);
  await saveEntry(page, "Sump pump");

  await page.goto("/timeline");
  await expect(getEntryRow(page, "Sump pump")).toContainText("Pending");
  await page.unroute(apiPattern);
  await reopenTimeline(page);

  await waitUntilSynced(page, "Sump pump");
  expect(await listOwnEntries(owner)).toMatchObject([{ photoIds: [expect.any(String)] }]);
});

test("a second phone catches up with a new, an edited and a deleted entry", async ({
  page,
  secondPhone,
  owner,
}) => {
  await postEntry(owner, { description: "Gutters" });
  await postEntry(owner, { description: "Duplicate" });
  await signInToTabs(secondPhone, owner);
  await openTab(secondPhone, "Timeline");
  await expect(getEntryRow(secondPhone, "Duplicate")).toBeVisible();

  await openTab(page, "Timeline");
  await editDescription(page, "Gutters", "Gutter guards");
  await getEntryRow(page, "Duplicate").click();
  await getButton(page, "Delete entry").click();
  await openEntryForm(page);
  await saveEntry(page, "Sump pump");
  await waitUntilSynced(page, "Sump pump");
  await reopenTimeline(secondPhone);

  await expect(getEntryRow(secondPhone, "Sump pump")).toBeVisible();
  await expect(getEntryRow(secondPhone, "Gutter guards")).toBeVisible();
  await expect(getEntryRow(secondPhone, "Duplicate")).toHaveCount(0);
});

test("shows both texts of a conflict and sends the one that the owner keeps", async ({
  page,
  context,
  owner,
}) => {
  const entry = await postEntry(owner, { description: "Gutters" });
  await openTab(page, "Timeline");
  await expect(getEntryRow(page, "Gutters")).toBeVisible();
  await context.setOffline(true);
  await editDescription(page, "Gutters", "Gutter guards");
  await owner.api.patch(`/entries/${entry.id}`, { version: 1, description: "Gutter cleaning" });

  await context.setOffline(false);
  await getButton(page, "Review").click();
  await expect(getText(page, "Gutter cleaning")).toBeVisible();
  await getButton(page, "Keep mine").click();

  await expect(getText(page, "Nothing is waiting to sync")).toBeVisible();
  expect(await listOwnEntries(owner)).toMatchObject([{ description: "Gutter guards" }]);
});

test("does not recreate a home that another phone erased", async ({ page, owner }) => {
  await owner.api.delete(`/homes/${owner.home.id}`);

  await openTab(page, "Timeline");

  await expect(page.getByRole("tablist")).toHaveCount(0);
  expect((await owner.api.get("/homes")).items).toEqual([]);
});
