import { getButton, getField } from "../support/actions";
import { test } from "../support/fixtures";
import { captureLargeText, capturePaths, enableLargeText } from "../support/largeText";

enableLargeText();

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
