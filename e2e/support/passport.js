import { randomUUID } from "node:crypto";
import { getButton, getField } from "./actions";

/** Today where the test homes and the browser are. */
export function getToday() {
  return new Intl.DateTimeFormat("en-CA", { timeZone: "America/Los_Angeles" }).format(new Date());
}

export function addRepair({ api, home }, fields) {
  const defaults = {
    type: "repair",
    date: "2025-06-14",
    description: "Replaced the chimney flashing",
    costCents: 48_500,
  };
  return api.post("/entries", { id: randomUUID(), homeId: home.id, ...defaults, ...fields });
}

export function createShareLink({ api, home }, fields) {
  return api.post("/share-links", {
    id: randomUUID(),
    homeId: home.id,
    expiresInDays: 30,
    ...fields,
  });
}

export function offerHome({ api, home }, buyerEmail, closingDate) {
  return api.post("/transfers", { id: randomUUID(), homeId: home.id, buyerEmail, closingDate });
}

/** Enters `code` as a verifier with no account does, from the first screen. */
export async function verifyCode(page, code) {
  await page.goto("/");
  await getButton(page, "Verify a passport").click();
  await getField(page, "Passport code").fill(code);
  await getButton(page, "Verify").click();
}

export function getHeading(page, name) {
  return page.getByRole("heading", { name, exact: true });
}
