import { getButton, openTab } from "./support/actions";
import { getEntryRow, postEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, owner }) => {
  for (let index = 1; index <= 100; index += 1) {
    await postEntry(owner, { description: `Repair ${index}.` });
  }
  await openTab(page, "Timeline");
  await expect(getEntryRow(page, "Repair 100.")).toBeVisible();
});

async function scrollToEntry(page, description) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getEntryRow(page, description)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test("reaches the oldest entry with at most 30 rows mounted", async ({ page }) => {
  await scrollToEntry(page, "Repair 1.");

  expect(await page.getByTestId("timeline-entry").count()).toBeLessThanOrEqual(30);
});

test("keeps the scroll position after a visit to an entry", async ({ page }) => {
  await scrollToEntry(page, "Repair 1.");

  await getEntryRow(page, "Repair 2.").click();
  await getButton(page, "Back").click();

  await expect(getEntryRow(page, "Repair 2.")).toBeInViewport();
});
