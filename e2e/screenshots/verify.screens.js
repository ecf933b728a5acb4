import { getButton, getField, getText } from "../support/actions";
import { createOwner } from "../support/api";
import { test } from "../support/fixtures";
import { addRepair, createShareLink, getHeading, verifyCode } from "../support/passport";
import { captureFrom, captureLocator } from "../support/screenshots";

const FULL_DISCLOSURE = { includesDescriptions: true, includesCosts: true, includesPhotos: true };

test("verify an authentic record", async ({ secondPhone: page, api, sampleOwner }) => {
  await api.post("/dev/anchor");
  const link = await createShareLink(sampleOwner, FULL_DISCLOSURE);
  await page.goto("/verify");
  await captureLocator(getField(page, "Passport code"), "verify-form");
  await verifyCode(page, link.code);
  await captureLocator(getHeading(page, "Authentic"), "verify-authentic");
  await captureFrom(getHeading(page, "The record"), "verify-entries");
  await captureFrom(getHeading(page, "Systems"), "verify-systems");
  await captureFrom(getHeading(page, "Keep a copy"), "verify-downloads");

  await page.route(`${process.env.E2E_API_URL}/verify/${link.code}`, async (route) => {
    const passport = await (await route.fetch()).json();
    passport.entries[0].description = "Changed on its way to the phone";
    await route.fulfill({ json: passport });
  });
  await page.reload();
  await captureLocator(getText(page, /1 entry doesn't match/), "verify-mismatch");
  await sampleOwner.api.delete(`/share-links/${link.id}`);
});

test("verify other states", async ({ page, api }) => {
  const owner = await createOwner();
  const [editedEntry, removedEntry] = [await addRepair(owner), await addRepair(owner)];
  const link = await createShareLink(owner);
  await api.post("/dev/anchor");
  await addRepair(owner, { date: "2025-09-01" });
  await page.goto(`/verify/${link.code}`);
  await captureLocator(getText(page, /newer entry/), "verify-newer");

  await owner.api.patch(`/entries/${editedEntry.id}`, { version: 1, costCents: 100 });
  await owner.api.delete(`/entries/${removedEntry.id}`);
  await page.reload();
  await captureLocator(getText(page, /was edited/), "verify-edited");
  await captureFrom(getHeading(page, "The record"), "verify-edited-entries");

  await verifyCode(page, "AAAA BBBB");
  await captureLocator(getText(page, /couldn't find/), "verify-unknown");
  await owner.api.delete(`/share-links/${link.id}`);
  await verifyCode(page, link.code);
  await captureLocator(getHeading(page, "This link has expired"), "verify-expired");
});

test("the server's pages", async ({ secondPhone: page, api, sampleOwner }) => {
  await api.post("/dev/anchor");
  const link = await createShareLink(sampleOwner, FULL_DISCLOSURE);
  await page.goto(link.url);
  await captureLocator(getHeading(page, "Authentic"), "passport-page");
  await captureFrom(getHeading(page, "Home and systems"), "passport-page-systems");
  await captureFrom(getHeading(page, "The record"), "passport-page-entries");
  await captureFrom(getText(page, "Passport code"), "passport-page-proof");

  await sampleOwner.api.delete(`/share-links/${link.id}`);
  await page.reload();
  await captureLocator(getHeading(page, "This link has expired"), "passport-page-expired");
  await getField(page, "Passport code").fill("AAAA BBBB");
  await getButton(page, "Verify").click();
  await captureLocator(getText(page, /couldn't find/), "passport-page-unknown");
  await page.goto(`${process.env.E2E_API_URL}/passport`);
  await captureLocator(getField(page, "Passport code"), "passport-page-form");

  await page.goto((await createShareLink(await createOwner())).url);
  await captureLocator(getText(page, /first anchor/), "passport-page-unanchored");
});
