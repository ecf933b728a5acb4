import testAccounts from "../../dev/testAccounts.json";
import { getButton, getField, getText, openTab, signInToTabs } from "../support/actions";
import { test } from "../support/fixtures";
import { createShareLink } from "../support/passport";
import { captureFullHeight } from "../support/screenshots";

test.use({ deviceScaleFactor: 1 });

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    globalThis.HOMESTAMP_FONT_SCALE = 2;
  }),
);

async function captureLargeText(page, text, name) {
  await getText(page, text).first().waitFor();
  await captureFullHeight(page, `large-text-${name}`);
}

async function capturePaths(page, screens) {
  for (const [path, text, name] of screens) {
    await page.goto(path);
    await captureLargeText(page, text, name);
  }
}

test("guest screens at 200% text", async ({ page }) => {
  await capturePaths(page, [
    ["/sign-in", "Welcome back", "sign-in"],
    ["/", "Proof you cared", "address"],
  ]);
  await getField(page, "Home address").fill("418 Alder");
  await captureLargeText(page, "418 Alder Street", "address-suggestions");
  await getButton(page, /^418 Alder Street/).click();
  await captureLargeText(page, "From public records", "prefill");
  await getButton(page, "Continue").click();
  await captureLargeText(page, "Keep your Home Score", "sign-up");
});

test("dashboard screens at 200% text", async ({ page, sampleOwner: _sampleOwner }) => {
  await captureLargeText(page, "Coming up", "dashboard");
  await getButton(page, /Switch or add a home/).click();
  await captureLargeText(page, "Your homes", "dashboard-switcher");
  await getButton(page, /^Home details/).click();
  await captureLargeText(page, "About the home", "home-details");
  await capturePaths(page, [
    ["/score", "Home profile", "score"],
    ["/spending", "By system", "spending"],
    ["/tasks", "Next 30 days", "tasks"],
  ]);
  await getButton(page, /^Flush the water heater/).click();
  await captureLargeText(page, "Reschedule", "task");
  await getButton(page, "Edit task").click();
  await captureLargeText(page, "Repeat this task", "task-form");
});

test("record screens at 200% text", async ({ page, sampleOwner: _sampleOwner }) => {
  await getButton(page, "Log fix").click();
  await captureLargeText(page, "Add entry", "entry-form");
  await capturePaths(page, [["/timeline", "New toilet flapper", "timeline"]]);
  await getButton(page, /New toilet flapper/).click();
  await captureLargeText(page, "Add a note", "entry");
  await capturePaths(page, [["/systems", "Set aside", "systems"]]);
  await getButton(page, /^Furnace/).click();
  await captureLargeText(page, "Serial number", "system");
  await getButton(page, "Edit system").click();
  await captureLargeText(page, "Label and warranty", "system-form");
});

test("account screens at 200% text", async ({ page, sampleOwner: _sampleOwner }) => {
  await capturePaths(page, [
    ["/account", "Sign out", "account"],
    ["/account/appearance", "Match my phone", "appearance"],
    ["/account/delete", "This can't be undone", "delete-account"],
    ["/reminders", "Daily reminder", "reminders"],
    ["/import", "Bring in years", "import"],
    ["/export", "What's inside", "export"],
    ["/sync", "Nothing is waiting", "sync"],
  ]);
});

test("help screens at 200% text", async ({ page, sampleOwner: _sampleOwner }) => {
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
    ["/guides/outlet_overheating", "Stop and call a pro", "guide"],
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
    ["/passport", "Revoke", "passport"],
    [`/verify/${link.code}`, "The record", "verify"],
  ]);
  await sampleOwner.api.delete(`/share-links/${link.id}`);
});

test("pro screens at 200% text", async ({ page }) => {
  await signInToTabs(page, testAccounts.pro);
  await captureLargeText(page, "Fair price", "pro-inbox");
  await getButton(page, /^View/).first().click();
  await captureLargeText(page, "From the homeowner", "pro-request");
});
