import { randomUUID } from "node:crypto";
import { setPlan } from "../billing/billingFactories.js";
import { createEntry, createHome } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import { createSale } from "../transfers/transferFactories.js";
import {
  createMessage,
  createPlusOwner,
  listMessages,
  postMessage,
  TOTAL_QUESTION,
} from "./agentFactories.js";

const server = useTestServer();

describe("between two homes of one owner", () => {
  let owner;
  let secondHomeOwner;

  beforeEach(async () => {
    owner = await createPlusOwner(server);
    secondHomeOwner = { ...owner, home: await createHome(owner) };
  });

  test("a total covers only the home that was asked about", async () => {
    await createEntry(owner, { costCents: 1000 });
    await createEntry(secondHomeOwner, { costCents: 77700 });

    expect((await createMessage(owner, TOTAL_QUESTION)).text).toContain("You spent $10.00");
  });

  test("each home has its own chat", async () => {
    await createMessage(owner, TOTAL_QUESTION);

    expect(await listMessages(secondHomeOwner)).toEqual([]);
  });

  test("clearing one chat keeps the other", async () => {
    await createMessage(owner, TOTAL_QUESTION);

    await owner.delete(`/agent/messages?homeId=${secondHomeOwner.home.id}`);

    expect(await listMessages(owner)).toHaveLength(2);
  });
});

describe("another user", () => {
  test("gets 404 for a question about the home", async () => {
    const [owner, otherOwner] = [await createPlusOwner(server), await createPlusOwner(server)];

    const response = await postMessage(otherOwner, TOTAL_QUESTION, { homeId: owner.home.id });

    expect(response.status).toBe(404);
  });

  test("gets 404 for repeating the id of the owner's message", async () => {
    const [owner, otherOwner] = [await createPlusOwner(server), await createPlusOwner(server)];
    const id = randomUUID();
    await createMessage(owner, TOTAL_QUESTION, { id });

    expect((await postMessage(otherOwner, TOTAL_QUESTION, { id })).status).toBe(404);
  });
});

describe("after a transfer", () => {
  let sale;

  beforeEach(async () => {
    sale = await createSale(server);
    await setPlan(sale.seller, { plan: "plus" });
    await createMessage(sale.seller, "What did I spend on the leak?");
    await sale.accept().expect(200);
  });

  test("the buyer's chat is empty", async () => {
    expect(await listMessages(sale.buyer, sale.seller.home.id)).toEqual([]);
  });

  test("the seller's chat is deleted", async () => {
    const rows = await server.database.query("SELECT id FROM agent_exchanges WHERE home_id = $1", [
      sale.seller.home.id,
    ]);

    expect(rows).toEqual([]);
  });
});
