import testAccounts from "../../dev/testAccounts.json";
import {
  getButton,
  getField,
  getText,
  goBack,
  signInToTabs,
  waitForToastToClose,
} from "../support/actions";
import { listRows } from "../support/entries";
import { expect, test } from "../support/fixtures";
import { captureLocator } from "../support/screenshots";

test("tasks", async ({ page }) => {
  await signInToTabs(page, testAccounts.owner);
  await getButton(page, "See all").click();
  await captureLocator(getText(page, "Next 30 days"), "tasks");
  await getButton(page, /^Flush the water heater/).click();
  await captureLocator(getButton(page, "Skip"), "task");
  await getButton(page, "Reschedule").click();
  await captureLocator(getText(page, "A week later"), "task-reschedule");
  await getButton(page, "Close").click();
  await getButton(page, "Edit task").click();
  await captureLocator(getField(page, "Notes"), "task-form");
});

test("tasks added offline, and then removed on another phone", async ({ page, context, owner }) => {
  await getButton(page, "See all").click();
  await context.setOffline(true);
  await getButton(page, "Add all").click();
  await captureLocator(getText(page, /changes will sync later/), "tasks-offline");

  const taskCount = await getButton(page, /^Mark done/).count();
  await context.setOffline(false);
  await expect.poll(() => listRows(owner, "tasks")).toHaveLength(taskCount);
  await waitForToastToClose(page, "tasks added");
  await getButton(page, /^Flush the water heater/).click();
  await context.setOffline(true);
  for (const { id } of await listRows(owner, "tasks")) {
    await owner.api.patch(`/tasks/${id}`, { isArchived: true });
  }
  await context.setOffline(false);
  await captureLocator(getText(page, "This task is gone"), "task-missing");

  await goBack(page);
  await captureLocator(getText(page, "Nothing to do"), "tasks-empty");
  await getButton(page, "Add a task").click();
  await getButton(page, "Save task").click();
  await captureLocator(getText(page, "Please fill this in."), "task-form-error");
});
