import { addMonths, getLocalDate } from "@homestamp/domain/dates";
import { getButton, getField, getText } from "./support/actions";
import { listRows } from "./support/entries";
import { expect, test } from "./support/fixtures";

test("a starter task done offline syncs its entry and its system's next service", async ({
  page,
  context,
  owner,
}) => {
  await getButton(page, /^Start your care plan/).click();
  await context.setOffline(true);
  await getButton(page, "Add all").click();
  await getButton(page, /^Flush the water heater/).click();
  await getField(page, "Cost").fill("120");
  await getButton(page, "Mark done").click();
  await expect(getText(page, /^Done\. Next due/)).toBeVisible();

  await context.setOffline(false);

  const nextServiceDue = addMonths(getLocalDate(new Date(), owner.home.timeZone), 12);
  await expect
    .poll(() => listRows(owner, "systems"))
    .toContainEqual(expect.objectContaining({ kind: "water_heater", nextServiceDue }));
  await expect
    .poll(() => listRows(owner, "entries"))
    .toContainEqual(
      expect.objectContaining({ description: "Flush the water heater", costCents: 12000 }),
    );
});

test("the owner's own recurring task is listed and synced", async ({ page, owner }) => {
  await getButton(page, "See all").click();
  await getButton(page, "Add task").click();

  await getField(page, "What needs doing?").fill("Oil the gate");
  await page.getByRole("switch", { name: "Repeat this task" }).click();
  await getField(page, "Every").fill("6");
  await getButton(page, "Save task").click();

  await expect(getButton(page, /^Oil the gate/)).toContainText("Due in 7 days · Every 6 months");
  await expect
    .poll(() => owner.api.get(`/tasks?homeId=${owner.home.id}`))
    .toMatchObject({ items: [{ title: "Oil the gate", intervalCount: 6, intervalUnit: "month" }] });
});
