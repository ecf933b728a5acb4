import { randomUUID } from "node:crypto";
import { createAccount, waitForCode } from "./api";

const BUSINESS_NAMES = ["Riverside Plumbing", "Northwest Drain", "Tabor Pipe Works"];
const DAY_MS = 24 * 60 * 60 * 1000;

async function createPro(zip, businessName) {
  const pro = await createAccount({ role: "pro" });
  const profile = { businessName, phone: "208 555 0142", trades: ["plumbing"], base: zip };
  await pro.api.put("/pro/profile", profile);
  await pro.api.post("/me/email/verification", { code: await waitForCode(pro.email) });
  return pro;
}

/**
 * An owner and `proCount` plumbers in one ZIP. Each test passes a ZIP that is more than 25 km from
 * those of the other tests and from the sample pros in Portland.
 */
export async function createOwnerWithPros(zip, proCount = 3) {
  const account = await createAccount();
  const pros = [];
  for (const businessName of BUSINESS_NAMES.slice(0, proCount)) {
    pros.push(await createPro(zip, businessName));
  }
  const home = await account.api.post("/homes", {
    id: randomUUID(),
    address: `418 Alder Street, ${zip}`,
  });
  return { owner: { ...account, home }, pros };
}

export function sendRequest(owner, fields) {
  const request = { id: randomUUID(), homeId: owner.home.id, issueCode: "sink_drain_leak" };
  return owner.api.post("/requests", { ...request, window: "Weekday mornings", ...fields });
}

export function sendQuote(pro, request, amountCents, message = "") {
  const earliestDate = new Date(Date.now() + 2 * DAY_MS).toISOString().slice(0, 10);
  const quote = { id: randomUUID(), requestId: request.id, amountCents, earliestDate, message };
  return pro.api.post("/quotes", quote);
}

export function acceptQuote(owner, { id, version }) {
  return owner.api.post(`/quotes/${id}/accept`, { version });
}
