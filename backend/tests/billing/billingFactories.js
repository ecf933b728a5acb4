import { randomUUID } from "node:crypto";
import { getBody } from "../support/apiClient.js";
import { DAY_MS } from "../support/fakeClock.js";

export function buildFakeReceipt(
  server,
  productId,
  { state = "purchased", id = randomUUID() } = {},
) {
  const purchaseToken = `${state}:${server.clock.now().getTime()}:${id}`;
  return { store: "fake", productId, purchaseToken };
}

export function getTimeInDays(server, dayCount) {
  return new Date(server.clock.now().getTime() + dayCount * DAY_MS);
}

export function getUser(client) {
  return getBody(client.get("/me"));
}

export function setPlan(client, fields) {
  return getBody(client.post("/dev/plan", { plan: "free", ...fields }));
}
