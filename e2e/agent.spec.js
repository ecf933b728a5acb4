import { randomUUID } from "node:crypto";
import { getButton, getField, getText, openTab, signInToTabs } from "./support/actions";
import { openAgentWithPlus, sendMessage } from "./support/agent";
import { createOwner } from "./support/api";
import { expect, test } from "./support/fixtures";

const GUTTERS_REPORT = "I cleaned the gutters yesterday, $120";

async function listOwnEntries({ api, home }) {
  const { items } = await api.get(`/entries?homeId=${home.id}`);
  return items.filter((entry) => entry.source === "owner");
}

test("a sentence becomes an entry on the timeline once it is confirmed", async ({
  page,
  owner,
}) => {
  await openAgentWithPlus(page, owner);
  await sendMessage(page, GUTTERS_REPORT);
  await expect(getText(page, /Roof · \$120\.00/)).toBeVisible();
  expect(await listOwnEntries(owner)).toEqual([]);

  await getButton(page, "Add entry").click();
  await expect(getText(page, "Added to your timeline")).toBeVisible();
  await getButton(page, "Back").click();
  await openTab(page, "Timeline");

  await expect(getButton(page, /Cleaned the gutters/).first()).toBeVisible();
  await expect
    .poll(() => listOwnEntries(owner))
    .toMatchObject([{ description: "Cleaned the gutters", costCents: 12000 }]);
});

test("an answer opens the entry behind it", async ({ page, owner }) => {
  const entry = {
    type: "repair",
    date: "2025-02-03",
    description: "Furnace igniter",
    costCents: 21400,
  };
  await owner.api.post("/entries", { id: randomUUID(), homeId: owner.home.id, ...entry });
  await openAgentWithPlus(page, owner);

  await sendMessage(page, "What did I spend on the furnace in 2025?");
  await getButton(page, /Furnace igniter.*\$214\.00/).click();

  await expect(getButton(page, /^Edit/)).toBeVisible();
});

test("a free account buys Plus and keeps the question that it typed", async ({ page }) => {
  await signInToTabs(page, await createOwner());
  await getButton(page, /Home Agent/).click();
  await sendMessage(page, "How can I raise my score?");

  await getButton(page, "Start Plus").click();
  await expect(getText(page, "Try asking")).toBeVisible();
  await expect(getField(page, "Ask about your home")).toHaveValue("How can I raise my score?");
  await getButton(page, "Send").click();

  await expect(getText(page, /Your Home Score is \d+/)).toBeVisible();
});
