import { randomUUID } from "node:crypto";
import {
  getButton,
  getField,
  getText,
  openTab,
  pickDate,
  signIn,
  signInToTabs,
} from "../support/actions";
import { createAccount, createOwner, takeSampleHome } from "../support/api";
import { test } from "../support/fixtures";
import {
  addRepair,
  createShareLink,
  getHeading,
  NEXT_YEAR_DATE,
  offerHome,
  sellHome,
  verifyCode,
} from "../support/passport";
import { captureFrom, captureLocator } from "../support/screenshots";

const FULL_DISCLOSURE = { includesDescriptions: true, includesCosts: true, includesPhotos: true };

test("passport tab", async ({ page, api, sampleOwner }) => {
  await api.post("/dev/anchor");
  const link = await createShareLink(sampleOwner, {
    label: "For my insurer",
    includesDescriptions: true,
    includesPhotos: true,
  });
  await openTab(page, "Passport");
  await getButton(page, "Revoke").waitFor();
  await captureLocator(getText(page, /entries match/), "passport");

  await getButton(page, "PDF report and more").click();
  await captureLocator(getText(page, "Copy the link"), "passport-link-sheet");
  await getButton(page, "Close").click({ position: { x: 10, y: 10 } });
  await getButton(page, "Revoke").click();
  await captureLocator(getButton(page, "Revoke link"), "passport-revoke");
  await sampleOwner.api.delete(`/share-links/${link.id}`);
});

test("passport states", async ({ page, context, owner }) => {
  await owner.api.delete(`/share-links/${(await createShareLink(owner, { label: "Lender" })).id}`);
  await openTab(page, "Passport");
  await getButton(page, "Create a link").waitFor();
  await captureLocator(getText(page, /first anchor/), "passport-empty");

  await getButton(page, "Create a link").click();
  await captureLocator(getText(page, "What it shows"), "share-link-form");
  await page.getByRole("radio", { name: "Other" }).click();
  await getField(page, "Days, from 1 to 90").fill("120");
  await getButton(page, "Create link").click();
  await captureLocator(getText(page, "Enter 90 or less."), "share-link-form-invalid");

  await page.route(/\/share-links|\/homes\/.*\/passport/, (route) => route.abort());
  await page.goto("/passport");
  await captureLocator(getText(page, "Couldn't load your links."), "passport-error");
  await context.setOffline(true);
  await captureLocator(getText(page, "Share links need a connection."), "passport-offline");
});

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

test("transfer as the seller", async ({ page }) => {
  await signInToTabs(page, await createOwner());
  await openTab(page, "Passport");
  await getButton(page, /^Selling\?/).click();
  await captureLocator(getField(page, "Buyer's e-mail"), "transfer-form");

  await getField(page, "Buyer's e-mail").fill("jordan.sample@example.com");
  await pickDate(page, "Closing date", NEXT_YEAR_DATE);
  await getButton(page, "Invite the buyer").click();
  await captureLocator(getButton(page, "Send invitation"), "transfer-confirm");
  await getButton(page, "Send invitation").click();
  await captureLocator(getText(page, "Invitation sent"), "transfer-pending");
});

test("transfer as the buyer", async ({ page }) => {
  const seller = await createOwner();
  const buyer = await createAccount({ isVerified: true });
  const transfer = await offerHome(seller, buyer.email, NEXT_YEAR_DATE);
  await signIn(page, buyer);
  await captureLocator(getButton(page, /^Coming to you/i), "transfer-card");

  await getButton(page, /^Coming to you/i).click();
  await captureLocator(getButton(page, "Accept the record"), "transfer-offer");
  await getButton(page, "Accept the record").click();
  await captureLocator(getText(page, "You accepted"), "transfer-accepted");

  await seller.api.post(`/transfers/${transfer.id}/cancel`);
  await page.reload();
  await captureLocator(getText(page, "This transfer isn't open"), "transfer-cancelled");
});

test("completed transfer", async ({ page, owner }) => {
  await sellHome(owner);
  await page.reload();
  await captureLocator(getText(page, /now belongs to/), "transfer-completed");
});

test("completed transfer between two owners", async ({ page, secondPhone, owner }) => {
  const { address } = await takeSampleHome();
  const soldHome = await owner.api.post("/homes", { id: randomUUID(), address });
  const buyer = await sellHome({ ...owner, home: soldHome });
  await page.goto("/activity");
  await getButton(page, /The record has been handed over/).click();
  await captureLocator(getHeading(page, "Handed over"), "transfer-handed-over");

  await signInToTabs(secondPhone, buyer);
  await secondPhone.goto("/activity");
  await getButton(secondPhone, /The record is yours/).click();
  await captureLocator(getHeading(secondPhone, "Welcome home"), "transfer-received");
});
