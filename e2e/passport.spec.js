import { readFile } from "node:fs/promises";
import { getButton, getField, getText, openTab, signInToTabs } from "./support/actions";
import { createOwner } from "./support/api";
import { expect, test } from "./support/fixtures";
import { addRepair, createShareLink, getHeading, verifyCode } from "./support/passport";

test("acceptance 9: an anchored entry is authentic until the owner edits it", async ({
  page,
  secondPhone,
  api,
}) => {
  const owner = await createOwner();
  const entry = await addRepair(owner);
  await api.post("/dev/anchor");
  await signInToTabs(page, owner);
  await openTab(page, "Passport");
  await getButton(page, "Create a link").click();
  await page.getByRole("switch", { name: "Descriptions" }).click();
  await getButton(page, "Create link").click();
  const code = await getText(page, /^[A-Z\d]{4} [A-Z\d]{4}$/).textContent();

  await verifyCode(secondPhone, code.toLowerCase());
  await expect(getHeading(secondPhone, "Authentic")).toBeVisible();
  await expect(getText(secondPhone, entry.description)).toBeVisible();

  await page.goto(`/entries/${entry.id}`);
  await getButton(page, "Edit").click();
  await getField(page, "What was it for?").fill("Replaced the whole roof");
  await getButton(page, "Save changes").click();
  await expect.poll(async () => (await owner.api.get(`/entries/${entry.id}`)).version).toBe(2);

  await verifyCode(secondPhone, code);
  await expect(getHeading(secondPhone, "Altered or not yet anchored")).toBeVisible();
  await getText(secondPhone, /^Changed or new/).click();
  await expect(getText(secondPhone, "Replaced the whole roof")).toBeVisible();
  await expect(getText(secondPhone, /· Edited after the last anchor/)).toBeVisible();
});

test("acceptance 10: a revoked link says that it has expired and shows no data", async ({
  page,
  secondPhone,
  owner,
}) => {
  const link = await createShareLink(owner);
  const [street] = owner.home.address.split(",");
  await openTab(page, "Passport");

  await getButton(page, "Revoke").click();
  await getButton(page, "Revoke link").click();
  await expect(getText(page, "Link revoked")).toBeVisible();

  for (const url of [`/verify/${link.code}`, link.url]) {
    await secondPhone.goto(url);
    await expect(getHeading(secondPhone, "This link has expired")).toBeVisible();
    await expect(secondPhone.getByText(street)).toHaveCount(0);
  }
});

test("the phone's own hashes agree with the server's for a link that discloses everything", async ({
  secondPhone,
  sampleOwner,
  api,
}) => {
  await api.post("/dev/anchor");
  const link = await createShareLink(sampleOwner, {
    includesDescriptions: true,
    includesCosts: true,
    includesPhotos: true,
  });

  await secondPhone.goto(`/verify/${link.code}`);

  await expect(getHeading(secondPhone, "Authentic")).toBeVisible();
  await sampleOwner.api.delete(`/share-links/${link.id}`);
});

test("a new passport is verified after its first anchor", async ({ page, owner, api }) => {
  await addRepair(owner);
  await openTab(page, "Passport");
  await expect(getText(page, /waiting for its first anchor/)).toBeVisible();

  await api.post("/dev/anchor");
  await openTab(page, "Home");
  await openTab(page, "Passport");

  await expect(getText(page, /All 2 entries match/)).toBeVisible();
});

test("the owner downloads a link's PDF report", async ({ page, owner }) => {
  await createShareLink(owner);
  await openTab(page, "Passport");
  await getButton(page, "PDF report and more").click();

  const downloadEvent = page.waitForEvent("download");
  await getButton(page, /^PDF report\s*Ready/).click();

  expect(await readFile(await (await downloadEvent).path(), "latin1")).toMatch(/^%PDF/);
});
