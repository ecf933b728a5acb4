import { randomUUID } from "node:crypto";
import { getBody } from "../support/apiClient.js";
import { createOwner, createUser } from "../support/factories.js";
import { TODAY } from "../support/fakeClock.js";

export function postTransfer(seller, fields) {
  const defaults = { id: randomUUID(), homeId: seller.home.id, closingDate: TODAY };
  return seller.post("/transfers", { ...defaults, ...fields });
}

/** A seller with a home, a buyer, and a pending transfer between them. */
export async function createSale(server, fields) {
  const seller = await createOwner(server);
  const buyer = await createUser(server);
  const transfer = await getBody(postTransfer(seller, { buyerEmail: buyer.user.email, ...fields }));
  return {
    seller,
    buyer,
    transfer,
    accept: (client = buyer) => client.post(`/transfers/${transfer.id}/accept`),
    cancel: (client) => client.post(`/transfers/${transfer.id}/cancel`),
    reschedule: (client, closingDate) => client.patch(`/transfers/${transfer.id}`, { closingDate }),
  };
}

export async function listHomeIds(client) {
  return (await getBody(client.get("/homes"))).items.map(({ id }) => id);
}

export async function listTransfers(client) {
  return (await getBody(client.get("/transfers"))).items;
}
