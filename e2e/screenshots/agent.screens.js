import { randomUUID } from "node:crypto";
import { getButton, getText, signInToTabs } from "../support/actions";
import { openAgentWithPlus, sendMessage } from "../support/agent";
import { createOwner } from "../support/api";
import { expect, test } from "../support/fixtures";
import { captureSkeleton, holdRequests } from "../support/queryStates";
import { captureText } from "../support/screenshots";

const LAST_YEAR = new Date().getFullYear() - 1;
const ENTRIES = [
  ["02-03", "repair", "Furnace igniter", 21400],
  ["10-08", "inspection", "Furnace tune-up", 17900],
  ["12-12", "receipt", "Furnace filters", 4500],
  [
    "03-11",
    "repair",
    "Replaced the kitchen faucet and both of the shutoff valves under the sink",
    32500,
  ],
  ["05-09", "repair", "Gutter cleaning", 15000],
  ["08-19", "repair", "Stained the deck", 64000],
];

async function addEntries({ api, home }) {
  for (const [day, type, description, costCents] of ENTRIES) {
    const entry = { date: `${LAST_YEAR}-${day}`, type, description, costCents };
    await api.post("/entries", { id: randomUUID(), homeId: home.id, ...entry });
  }
}

test("a chat", async ({ page, owner }) => {
  await addEntries(owner);
  await openAgentWithPlus(page, owner);
  await captureText(page, "Try asking", "agent-empty");

  await sendMessage(page, "What did I spend on the furnace last year?");
  await sendMessage(page, "I cleaned the gutters yesterday, $120");
  await captureText(page, "Shall I add it?", "agent-draft");

  await getButton(page, "Add entry").click();
  await sendMessage(page, "Show me everything from last year");
  await captureText(page, "2 more", "agent-list");

  await owner.api.post("/dev/plan", { plan: "free" });
  await page.reload();
  await captureText(page, "New questions need Plus.", "agent-plus-ended");
});

test("sending, failed and offline", async ({ page, context, owner }) => {
  await openAgentWithPlus(page, owner);
  await sendMessage(page, "How can I raise my score?");
  await expect(getText(page, /Your Home Score is/)).toBeVisible();

  const heldRoute = new Promise((resolve) => page.route("**/agent/messages", resolve));
  await sendMessage(page, "How old is my roof?");
  await captureText(page, "Checking your record", "agent-sending");

  await (await heldRoute).abort();
  await captureText(page, "Not sent", "agent-failed");

  await context.setOffline(true);
  await captureText(page, "needs a connection", "agent-offline");
});

test("loading and error", async ({ page }) => {
  await signInToTabs(page, await createOwner());
  const failRequests = await holdRequests(page, "/agent/messages");
  await getButton(page, /Home Agent/).click();
  await captureSkeleton(page, "agent-loading");

  failRequests();
  await captureText(page, "Retry", "agent-error");
});

test("a free account", async ({ page }) => {
  await signInToTabs(page, await createOwner());
  await getButton(page, /Home Agent/).click();
  await captureText(page, "Get Plus to ask", "agent-free");

  await sendMessage(page, "I smell gas near the stove");
  await captureText(page, "how to make it safe", "agent-hazard");
});
