import { getButton, getField, getText, openTab } from "../support/actions";
import { test } from "../support/fixtures";
import { createShareLink } from "../support/passport";
import { captureLocator } from "../support/screenshots";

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
