import { getBody } from "../support/apiClient.js";
import { createOwner, createUser } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import { createSale, postTransfer } from "../transfers/transferFactories.js";
import { createQuotedRequest, listActivityKinds } from "./requestFactories.js";

const server = useTestServer();

test("lists the newest activity first, with its details", async () => {
  const { owner, request } = await createQuotedRequest(server);

  const { items } = await getBody(owner.get("/activities"));

  expect(items[0]).toMatchObject({
    kind: "quote_received",
    requestId: request.id,
    details: { businessName: "Plumber 2", amountCents: 36_000 },
  });
});

test("leaves an activity after throughId unread", async () => {
  const { owner } = await createQuotedRequest(server);
  const [newest, oldest] = (await getBody(owner.get("/activities"))).items;

  const summary = await getBody(owner.post("/activities/read", { throughId: oldest.id }));

  expect(summary).toEqual({ unreadCount: 1, latestId: newest.id });
});

test("marks only the caller's activities", async () => {
  const { owner, pros } = await createQuotedRequest(server);
  const { latestId } = await getBody(owner.get("/activities/summary"));

  await getBody(owner.post("/activities/read", { throughId: latestId }));

  expect((await getBody(pros[0].get("/activities/summary"))).unreadCount).toBe(1);
});

test("lists a transfer's steps for both sides", async () => {
  const { seller, buyer, accept } = await createSale(server);

  await getBody(accept());

  expect(await listActivityKinds(seller)).toEqual(["transfer_completed_seller"]);
  expect(await listActivityKinds(buyer)).toEqual([
    "transfer_completed_buyer",
    "transfer_offered_buyer",
  ]);
});

test("shows no offer to an account that has not verified the buyer's address", async () => {
  const claimant = await createUser(server, { isEmailVerified: false });

  await getBody(postTransfer(await createOwner(server), { buyerEmail: claimant.user.email }));

  expect(await listActivityKinds(claimant)).toEqual([]);
});
