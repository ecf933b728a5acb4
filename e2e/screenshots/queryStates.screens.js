import { randomUUID } from "node:crypto";
import testAccounts from "../../dev/testAccounts.json";
import { getField, openTab, signIn, signInToTabs } from "../support/actions";
import { createOwner } from "../support/api";
import { test } from "../support/fixtures";
import { captureQueryStates, captureSkeleton, holdRequests } from "../support/queryStates";
import { captureText } from "../support/screenshots";

// No request reaches the server, so any id and code will do.
const ID = randomUUID();
const CODE = "AAAABBBB";

const SCREENS_BY_ROLE = {
  owner: [
    { name: "diagnosis", path: `/diagnoses/${ID}`, apiPath: `/diagnoses/${ID}` },
    { name: "diagnosis-history", path: "/diagnoses", apiPath: "/diagnoses" },
    { name: "request", path: `/requests/${ID}`, apiPath: `/requests/${ID}` },
    { name: "verify", path: `/verify/${CODE}`, apiPath: `/verify/${CODE}` },
    { name: "transfer", path: "/passport", buttonName: /^Selling\?/, apiPath: "/transfers" },
    { name: "transfer-offer", path: `/transfers/${ID}`, apiPath: "/transfers" },
  ],
  pro: [
    { name: "pro-jobs", path: "/jobs", apiPath: "/pro/requests" },
    { name: "pro-request", path: `/requests/${ID}`, apiPath: `/requests/${ID}` },
    { name: "pro-profile", path: "/account/business", apiPath: "/pro/profile" },
  ],
};

for (const [role, screens] of Object.entries(SCREENS_BY_ROLE)) {
  for (const screen of screens) {
    test(`${screen.name} while loading, failing and offline`, async ({ page }) => {
      await signInToTabs(page, testAccounts[role]);
      await captureQueryStates(page, screen);
    });
  }
}

test("passport while loading", async ({ page, owner }) => {
  await holdRequests(page, `/homes/${owner.home.id}/passport`);
  await holdRequests(page, "/share-links");
  await openTab(page, "Passport");
  await captureSkeleton(page, "passport-loading");
});

test("address lookup while loading and failing", async ({ page }) => {
  const failRequests = await holdRequests(page, "/lookup");
  await page.goto("/");
  await getField(page, "Home address").fill("418 Alder Street, Portland");
  await getField(page, "Home address").press("Enter");
  await captureSkeleton(page, "address-loading");
  failRequests();
  await captureText(page, "Retry", "address-error");
});

test("first download of a record while loading and failing", async ({ page }) => {
  const failRequests = await holdRequests(page, "/homes");
  await signIn(page, await createOwner());
  await captureSkeleton(page, "home-setup-loading");
  failRequests();
  await captureText(page, "Retry", "home-setup-error");
});

test("links to rows that do not exist", async ({ page, owner: _owner }) => {
  await page.goto(`/entries/${ID}`);
  await captureText(page, "This entry is gone", "entry-missing");
  await page.goto(`/systems/${ID}`);
  await captureText(page, "This system is gone", "system-missing");
});
