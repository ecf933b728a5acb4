import { getButton, getField } from "./actions";

export async function openAgentWithPlus(page, owner) {
  await owner.api.post("/dev/plan", { plan: "plus" });
  await page.reload();
  await getButton(page, /Home Agent/).click();
}

export async function sendMessage(page, text) {
  await getField(page, "Ask about your home").fill(text);
  await getButton(page, "Send").click();
}
