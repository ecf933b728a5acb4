import testAccounts from "../../dev/testAccounts.json";
import { getButton, openTab, signIn, signInToTabs } from "../support/actions";
import { openAgentWithPlus, sendMessage } from "../support/agent";
import { createAccount, createOwner } from "../support/api";
import { submitProblem } from "../support/diagnosis";
import { test } from "../support/fixtures";
import { captureLargeText, capturePaths, enableLargeText } from "../support/largeText";
import { createShareLink, NEXT_YEAR_DATE, offerHome } from "../support/passport";
import { acceptQuote, createOwnerWithPros, sendQuote, sendRequest } from "../support/pros";

enableLargeText();

test("diagnosis screens at 200% text", async ({ page, sampleOwner: _sampleOwner }) => {
  await openTab(page, "Diagnose");
  await captureLargeText(page, "What's wrong?", "diagnose");
  await getButton(page, /^Past diagnoses/).click();
  await getButton(page, /^Leaking sink/)
    .first()
    .click();
  await captureLargeText(page, "Fair price", "diagnosis");
  await getButton(page, "Get a pro").click();
  await captureLargeText(page, "Goes to", "request-form");
  await capturePaths(page, [
    ["/guides", "Always free", "guide-library"],
    ["/guides/outlet_overheating", "Stop and call a pro", "guide"],
    ["/emergency", "You smell gas", "emergency"],
  ]);
});

test("a question and a chat at 200% text", async ({ page, owner }) => {
  await openAgentWithPlus(page, owner);
  await sendMessage(page, "I cleaned the gutters yesterday, $120");
  await captureLargeText(page, "Shall I add it?", "agent-chat");
  await page.goto("/diagnose");
  await submitProblem(page, "Hairline crack in the drywall above the door");
  await captureLargeText(page, "Question 1", "diagnosis-question");
});

test("plan and request screens at 200% text", async ({ page, sampleOwner: _sampleOwner }) => {
  await capturePaths(page, [
    ["/agent", "Home Agent", "agent"],
    ["/plan", "Current plan", "plan"],
  ]);
  await getButton(page, "See Plus and prices").click();
  await captureLargeText(page, "Start Plus", "purchase");
  await capturePaths(page, [["/requests", "In progress", "requests"]]);
  await getButton(page, /quotes/).click();
  await captureLargeText(page, "Accept quote", "request");
});

test("passport screens at 200% text", async ({ page, sampleOwner }) => {
  const link = await createShareLink(sampleOwner, { label: "For my insurer", includesCosts: true });
  await capturePaths(page, [
    [`/verify/${link.code}`, "The record", "verify"],
    ["/passport", "Revoke", "passport"],
  ]);
  await getButton(page, "New link").click();
  await captureLargeText(page, "What it shows", "share-link-form");
  await sampleOwner.api.delete(`/share-links/${link.id}`);
});

test("a transfer offer at 200% text", async ({ page }) => {
  const buyer = await createAccount({ isVerified: true });
  await offerHome(await createOwner(), buyer.email, NEXT_YEAR_DATE);
  await signIn(page, buyer);
  await getButton(page, /^Coming to you/i).click();
  await captureLargeText(page, "What you get", "transfer-offer");
});

test("a pro's request at 200% text", async ({ page }) => {
  await signInToTabs(page, testAccounts.pro);
  await captureLargeText(page, "Fair price", "pro-inbox");
  await getButton(page, /^View/).first().click();
  await captureLargeText(page, "From the homeowner", "pro-request");
  await getButton(page, /^(Write a|Revise) quote/).click();
  await captureLargeText(page, "Earliest date", "pro-quote-form");
});

test("a pro's job at 200% text", async ({ page }) => {
  const { owner, pros } = await createOwnerWithPros("89501", 1);
  await acceptQuote(owner, await sendQuote(pros[0], await sendRequest(owner), 128_450));
  await signInToTabs(page, pros[0]);
  await capturePaths(page, [
    ["/activity", "was accepted", "activity"],
    ["/jobs", "418 Alder", "pro-jobs"],
  ]);
  await getButton(page, /Leaking sink/).click();
  await captureLargeText(page, "From the homeowner", "pro-job");
});
