import { randomUUID } from "node:crypto";
import { getButton, getField } from "./actions";
import { createAccount } from "./api";

export const NEXT_YEAR_DATE = `${new Date().getFullYear() + 1}-03-12`;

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

/** Transfers the seller's home today, and returns the new buyer. */
export async function sellHome(seller) {
  const buyer = await createAccount({ isVerified: true });
  const transfer = await offerHome(seller, buyer.email, getToday());
  await buyer.api.post(`/transfers/${transfer.id}/accept`);
  return buyer;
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
