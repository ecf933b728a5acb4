import {
  getButton,
  getField,
  getText,
  openTab,
  pickDate,
  signIn,
  signInToTabs,
} from "../support/actions";
import { createAccount, createOwner } from "../support/api";
import { test } from "../support/fixtures";
import { addRepair, createShareLink, getHeading, offerHome, verifyCode } from "../support/passport";
import { captureScreen } from "../support/screenshots";

const CLOSING_DATE = `${new Date().getFullYear() + 1}-03-12`;
const FULL_DISCLOSURE = { includesDescriptions: true, includesCosts: true, includesPhotos: true };

async function captureWhen(locator, name) {
  await locator.first().waitFor();
  await captureScreen(locator.page(), name);
}

async function scrollAndCapture(locator, name) {
  await locator.first().evaluate((element) => element.scrollIntoView({ block: "start" }));
  await captureScreen(locator.page(), name);
}

test("passport tab", async ({ page, api, sampleOwner }) => {
  await api.post("/dev/anchor");
  const link = await createShareLink(sampleOwner, {
    label: "For my insurer",
    includesDescriptions: true,
    includesPhotos: true,
  });
  await openTab(page, "Passport");
  await getButton(page, "Revoke").waitFor();
  await captureWhen(getText(page, /entries match/), "passport");

  await getButton(page, "PDF report and more").click();
  await captureWhen(getText(page, "Copy the link"), "passport-link-sheet");
  await sampleOwner.api.delete(`/share-links/${link.id}`);
});

test("passport states", async ({ page, context, owner }) => {
  await owner.api.delete(`/share-links/${(await createShareLink(owner, { label: "Lender" })).id}`);
  await openTab(page, "Passport");
  await getButton(page, "Create a link").waitFor();
  await captureWhen(getText(page, /first anchor/), "passport-empty");

  await getButton(page, "Create a link").click();
  await page.getByRole("radio", { name: "Other" }).click();
  await getField(page, "Days, from 1 to 90").fill("120");
  await getButton(page, "Create link").click();
  await captureWhen(getText(page, "Enter 90 or less."), "share-link-form");

  await page.route(/\/share-links|\/homes\/.*\/passport/, (route) => route.abort());
  await page.goto("/passport");
  await captureWhen(getText(page, "Couldn't load your links."), "passport-error");
  await context.setOffline(true);
  await captureWhen(getText(page, "Share links need a connection."), "passport-offline");
});

test("verify an authentic record", async ({ secondPhone: page, api, sampleOwner }) => {
  await api.post("/dev/anchor");
  const link = await createShareLink(sampleOwner, FULL_DISCLOSURE);
  await page.goto("/verify");
  await captureWhen(getField(page, "Passport code"), "verify-form");
  await verifyCode(page, link.code);
  await captureWhen(getHeading(page, "Authentic"), "verify-authentic");
  await scrollAndCapture(getHeading(page, "The record"), "verify-entries");
  await scrollAndCapture(getHeading(page, "Systems"), "verify-systems");
  await scrollAndCapture(getHeading(page, "Keep a copy"), "verify-downloads");

  await page.route(`${process.env.E2E_API_URL}/verify/${link.code}`, async (route) => {
    const passport = await (await route.fetch()).json();
    passport.entries[0].description = "Changed on its way to the phone";
    await route.fulfill({ json: passport });
  });
  await page.reload();
  await captureWhen(getText(page, /1 entry doesn't match/), "verify-mismatch");

  await page.goto(link.url);
  await captureWhen(getHeading(page, "Authentic"), "passport-page");
  await sampleOwner.api.delete(`/share-links/${link.id}`);
});

test("verify other states", async ({ page, context, api }) => {
  const owner = await createOwner();
  const [editedEntry, removedEntry] = [await addRepair(owner), await addRepair(owner)];
  const link = await createShareLink(owner);
  await api.post("/dev/anchor");
  await addRepair(owner, { date: "2025-09-01" });
  await page.goto(`/verify/${link.code}`);
  await captureWhen(getText(page, /newer entry/), "verify-newer");

  await owner.api.patch(`/entries/${editedEntry.id}`, { version: 1, costCents: 100 });
  await owner.api.delete(`/entries/${removedEntry.id}`);
  await page.reload();
  await captureWhen(getText(page, /was edited/), "verify-edited");
  await scrollAndCapture(getHeading(page, "The record"), "verify-edited-entries");

  await verifyCode(page, "AAAA BBBB");
  await captureWhen(getText(page, /couldn't find/), "verify-unknown");
  await owner.api.delete(`/share-links/${link.id}`);
  await verifyCode(page, link.code);
  await captureWhen(getHeading(page, "This link has expired"), "verify-expired");

  await getButton(page, "Enter another code").click();
  await context.setOffline(true);
  await getField(page, "Passport code").fill("CCCC DDDD");
  await getButton(page, "Verify").click();
  await captureWhen(getButton(page, "Retry"), "verify-offline");
});

test("transfer as the seller", async ({ page }) => {
  await signInToTabs(page, await createOwner());
  await openTab(page, "Passport");
  await getButton(page, /^Selling\?/).click();
  await captureWhen(getField(page, "Buyer's e-mail"), "transfer-form");

  await getField(page, "Buyer's e-mail").fill("jordan.sample@example.com");
  await pickDate(page, "Closing date", CLOSING_DATE);
  await getButton(page, "Invite the buyer").click();
  await captureWhen(getButton(page, "Send invitation"), "transfer-confirm");
  await getButton(page, "Send invitation").click();
  await captureWhen(getText(page, "Invitation sent"), "transfer-pending");
});

test("transfer as the buyer", async ({ page }) => {
  const seller = await createOwner();
  const buyer = await createAccount({ isVerified: true });
  const transfer = await offerHome(seller, buyer.email, CLOSING_DATE);
  await signIn(page, buyer);
  await captureWhen(getButton(page, /^Coming to you/i), "transfer-card");

  await getButton(page, /^Coming to you/i).click();
  await captureWhen(getButton(page, "Accept the record"), "transfer-offer");
  await getButton(page, "Accept the record").click();
  await captureWhen(getText(page, "You accepted"), "transfer-accepted");

  await seller.api.post(`/transfers/${transfer.id}/cancel`);
  await page.reload();
  await captureWhen(getText(page, "This transfer isn't open"), "transfer-cancelled");
});
