import {
  getButton,
  getField,
  getText,
  openTab,
  pickDate,
  signIn,
  signInToTabs,
} from "./support/actions";
import { createAccount, createOwner, waitForCode } from "./support/api";
import { expect, test } from "./support/fixtures";
import { addRepair, getToday, NEXT_YEAR_DATE, offerHome } from "./support/passport";

test("acceptance 12: after the buyer accepts, the buyer has the timeline and the seller no longer has the home", async ({
  page,
  secondPhone,
  api,
}) => {
  const seller = await createOwner();
  const buyer = await createAccount({ isVerified: true });
  const entry = await addRepair(seller);
  await api.post("/dev/anchor");
  await signInToTabs(page, seller);
  await openTab(page, "Passport");
  await getButton(page, /^Selling\?/).click();
  await getField(page, "Buyer's e-mail").fill(buyer.email);
  await pickDate(page, "Closing date", getToday());
  await getButton(page, "Invite the buyer").click();
  await getButton(page, "Send invitation").click();
  await expect(getText(page, "Invitation sent")).toBeVisible();

  await signIn(secondPhone, buyer);
  await getButton(secondPhone, /^Coming to you/i).click();
  await getButton(secondPhone, "Accept the record").click();

  await openTab(secondPhone, "Timeline");
  await expect(getText(secondPhone, entry.description)).toBeVisible();
  await openTab(secondPhone, "Passport");
  await expect(getText(secondPhone, /All 2 entries match/)).toBeVisible();
  await page.goto("/");
  await expect(getText(page, `now belongs to ${buyer.email}`)).toBeVisible();
  await expect(page.getByRole("tablist")).toHaveCount(0);
});

test("a buyer sees the offer after verifying the e-mail address", async ({ page }) => {
  const buyer = await createAccount();
  const code = await waitForCode(buyer.email);
  await offerHome(await createOwner(), buyer.email, NEXT_YEAR_DATE);
  await signIn(page, buyer);

  await getButton(page, /^Buying a home\?/).click();
  await page.getByRole("textbox").fill(code);
  await getButton(page, /^Verify/).click();

  await expect(getButton(page, /^Coming to you/i)).toBeVisible();
});

test("the seller hands over an accepted transfer by changing its date to today", async ({
  page,
  owner,
}) => {
  const buyer = await createAccount({ isVerified: true });
  const transfer = await offerHome(owner, buyer.email, NEXT_YEAR_DATE);
  await buyer.api.post(`/transfers/${transfer.id}/accept`);
  await openTab(page, "Passport");
  await getButton(page, /^Handing over/i).click();

  await pickDate(page, "Closing date", getToday());
  await getButton(page, "Save the new date").click();
  await getButton(page, "Hand it over").click();

  await expect(getField(page, "Home address")).toBeVisible();
  await expect(getText(page, `now belongs to ${buyer.email}`)).toBeVisible();
});
