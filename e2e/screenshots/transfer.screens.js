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
import { getHeading, NEXT_YEAR_DATE, offerHome, sellHome } from "../support/passport";
import { captureLocator } from "../support/screenshots";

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

test("completed transfer between two owners", async ({ page, secondPhone }) => {
  const owner = await createOwner({ isVerified: true });
  const { address } = await takeSampleHome();
  const soldHome = await owner.api.post("/homes", { id: randomUUID(), address });
  const buyer = await sellHome({ ...owner, home: soldHome });
  await signInToTabs(page, owner);
  await page.goto("/activity");
  await getButton(page, /The record has been handed over/).click();
  await captureLocator(getHeading(page, "Handed over"), "transfer-handed-over");

  await signInToTabs(secondPhone, buyer);
  await secondPhone.goto("/activity");
  await getButton(secondPhone, /The record is yours/).click();
  await captureLocator(getHeading(secondPhone, "Welcome home"), "transfer-received");
});
