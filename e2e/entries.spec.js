import {
  getButton,
  getField,
  getText,
  openTab,
  pickDate,
  pickOption,
  signInToTabs,
} from "./support/actions";
import { createOwner } from "./support/api";
import {
  addCameraPhoto,
  createJpeg,
  getDateDaysAgo,
  getEntryRow,
  listOwnEntries,
  openEntryForm,
  postEntry,
  saveEntry,
  sharp,
  swipeLeft,
  waitUntilSynced,
} from "./support/entries";
import { expect, test } from "./support/fixtures";

const DAY_MS = 24 * 60 * 60 * 1000;

test("acceptance 7: a receipt with a photo extends the streak, and a skipped day resets it", async ({
  page,
}) => {
  const owner = await createOwner();
  for (const dayCount of [3, 2, 1]) {
    const date = getDateDaysAgo(dayCount);
    await postEntry(owner, { date, capturedOn: date, costCents: 500 });
  }
  await signInToTabs(page, owner);
  await expect(getText(page, "3-day streak")).toBeVisible();

  await openEntryForm(page);
  await pickOption(page, "Type", "Receipt");
  await addCameraPhoto(page);
  await saveEntry(page, "Furnace filter");
  await waitUntilSynced(page, "Furnace filter");
  await openTab(page, "Home");

  await expect(getText(page, /^4-day streak$/)).toBeVisible();
  expect((await owner.api.get(`/homes/${owner.home.id}`)).streakDays).toBe(4);

  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await page.goto("/");

  await expect(getText(page, "Start a streak")).toBeVisible();
});

test("keeps a saved photo after a reload", async ({ page }) => {
  await signInToTabs(page, await createOwner());
  await openEntryForm(page);
  await addCameraPhoto(page);
  await saveEntry(page, "Furnace filter");
  await waitUntilSynced(page, "Furnace filter");

  await page.goto("/timeline");
  await getEntryRow(page, "Furnace filter").click();
  await getButton(page, "Open photo 1").click();

  await expect(page.getByRole("img", { name: "Photo 1 of 1" })).toHaveJSProperty(
    "naturalWidth",
    900,
  );
});

test("uploads a 4032 x 3024 photo with EXIF orientation 6 as an upright 1536 x 2048 JPEG", async ({
  page,
  owner,
}) => {
  const buffer = await createJpeg({ width: 4032, height: 3024, orientation: 6 });
  await openEntryForm(page);
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Library").click();
  await (await fileChooser).setFiles({ name: "sideways.jpg", mimeType: "image/jpeg", buffer });
  await expect(getButton(page, "Remove photo 1")).toBeVisible();

  await saveEntry(page, "Sideways photo");
  await waitUntilSynced(page, "Sideways photo");

  const [entry] = await listOwnEntries(owner);
  const response = await page.request.get(
    `${process.env.E2E_API_URL}/photos/${entry.photoIds[0]}`,
    {
      headers: { Authorization: `Bearer ${owner.token}` },
    },
  );
  expect(await sharp(await response.body()).metadata()).toMatchObject({
    format: "jpeg",
    width: 1536,
    height: 2048,
  });
});

for (const timezoneId of ["America/Los_Angeles", "Europe/Berlin", "Pacific/Auckland"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("stores and shows the picked date 2019-03-01", async ({ page, owner }) => {
      await openEntryForm(page);
      await pickDate(page, "Date", "2019-03-01");

      await saveEntry(page, "Old repair");
      await waitUntilSynced(page, "Old repair");

      await expect(getEntryRow(page, "Old repair")).toContainText("Mar 1, 2019");
      expect(await listOwnEntries(owner)).toMatchObject([{ date: "2019-03-01" }]);
    });
  });
}

test("shows the anchor's date and its test ledger label on an anchored entry", async ({
  page,
  owner,
  api,
}) => {
  await postEntry(owner, { description: "Chimney sweep" });
  await api.post("/dev/anchor");

  await openTab(page, "Timeline");
  await getEntryRow(page, "Chimney sweep").click();

  await expect(getText(page, /^Verified on \w+ \d+, \d{4} · Test ledger$/)).toBeVisible();
});

test("adds a note to the public record, which cannot be edited", async ({ page, owner }) => {
  await openTab(page, "Timeline");
  await getEntryRow(page, "Public record").click();
  await expect(getButton(page, "Edit")).toHaveCount(0);

  await getButton(page, "Add a note").click();
  await getField(page, "Your note").fill("The porch was added later");
  await getButton(page, "Save note").click();

  await expect
    .poll(() => listOwnEntries(owner))
    .toMatchObject([{ type: "note", parentEntryId: expect.any(String) }]);
});

test("deletes an entry by swiping, and restores it with Undo", async ({ page, owner }) => {
  await postEntry(owner, { description: "Chimney sweep" });
  await openTab(page, "Timeline");
  await swipeLeft(getEntryRow(page, "Chimney sweep"));

  await getButton(page, "Delete").click();
  await expect(getEntryRow(page, "Chimney sweep")).toHaveCount(0);
  await getButton(page, "Undo").click();

  await waitUntilSynced(page, "Chimney sweep");
  expect(await listOwnEntries(owner)).toMatchObject([{ deletedAt: null, version: 3 }]);
});
