import { getBody } from "../support/apiClient.js";
import { createEntry } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import { createSale } from "./transferFactories.js";

const server = useTestServer();

/** Completes a sale after the seller deleted an anchored entry that has an annotation. */
async function createSaleAfterDeletion() {
  const { seller, buyer, accept } = await createSale(server);
  const entry = await createEntry(seller, { description: "Paid with card 4242", costCents: 100 });
  const annotation = await createEntry(seller, { type: "note", parentEntryId: entry.id });
  await getBody(server.guest.post("/dev/anchor"));
  await getBody(seller.delete(`/entries/${entry.id}`));
  await getBody(accept());
  return { buyer, homeId: seller.home.id, entry, annotation };
}

test("the buyer's change feed has the annotation but not the deleted entry", async () => {
  const { buyer, homeId, annotation } = await createSaleAfterDeletion();

  const { entries } = await getBody(buyer.get(`/homes/${homeId}/changes`));

  expect(entries.map(({ id }) => id)).toEqual([annotation.id]);
});

test("the buyer cannot restore the deleted entry", async () => {
  const { buyer, entry } = await createSaleAfterDeletion();

  expect((await buyer.post(`/entries/${entry.id}/restore`)).status).toBe(404);
});

test("the passport is authentic at the next anchor and counts the removal", async () => {
  const { buyer, homeId } = await createSaleAfterDeletion();

  await getBody(server.guest.post("/dev/anchor"));

  expect(await getBody(buyer.get(`/homes/${homeId}/passport`))).toMatchObject({
    status: "authentic",
    counts: { removed: 1 },
  });
});
