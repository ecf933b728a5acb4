import { randomUUID } from "node:crypto";
import { completeTransfersJob } from "../../jobs/completeTransfersJob.js";
import { getBody } from "../support/apiClient.js";
import {
  createEmail,
  createEntry,
  createOwner,
  createPhoto,
  createUser,
  PASSWORD,
} from "../support/factories.js";
import { TODAY } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import { createSale, listHomeIds, postTransfer } from "./transferFactories.js";

const server = useTestServer();
const LATER_DATE = "2027-01-15";

const listTransfers = async (client) => (await getBody(client.get("/transfers"))).items;
const deleteAccount = (client) => client.post("/me/deletion", { password: PASSWORD });

describe("an offer", () => {
  test("invites a buyer who has no account by mail", async () => {
    const seller = await createOwner(server);
    const buyerEmail = createEmail();

    await getBody(postTransfer(seller, { buyerEmail: buyerEmail.toUpperCase() }));

    expect((await server.readMail(buyerEmail))[0].text).toContain(seller.home.address);
  });

  test("shows to both sides", async () => {
    const { seller, buyer, transfer } = await createSale(server);

    expect(await listTransfers(seller)).toEqual([{ ...transfer, side: "seller" }]);
    expect(await listTransfers(buyer)).toEqual([{ ...transfer, side: "buyer" }]);
  });

  test("is hidden from an account that has not verified the buyer's address", async () => {
    const impostor = await createUser(server, { isEmailVerified: false });
    const { accept } = await createSale(server, { buyerEmail: impostor.user.email });

    expect(await listTransfers(impostor)).toEqual([]);
    expect((await accept(impostor)).body.code).toBe("email_not_verified");
  });

  test("is refused while another is live", async () => {
    const { seller } = await createSale(server);

    expect((await postTransfer(seller, { buyerEmail: createEmail() })).body.code).toBe(
      "transfer_exists",
    );
  });

  test("is refused for the seller's own address", async () => {
    const seller = await createOwner(server);

    expect((await postTransfer(seller, { buyerEmail: seller.user.email })).body.code).toBe(
      "transfer_to_self",
    );
  });

  test("cannot be accepted by the seller", async () => {
    const { seller, accept } = await createSale(server);

    expect((await accept(seller)).status).toBe(403);
  });
});

describe("acceptance on the closing date", () => {
  test("gives the buyer the entries and their photos", async () => {
    const { seller, buyer, accept } = await createSale(server);
    const photo = await createPhoto(seller);
    const { id, hash } = await createEntry(seller, { photoIds: [photo.id] });

    await getBody(accept());

    expect((await getBody(buyer.get(`/entries?homeId=${seller.home.id}`))).items).toMatchObject([
      { id, hash },
    ]);
    expect((await buyer.get(`/photos/${photo.id}`)).status).toBe(200);
  });

  test("ends the seller's access", async () => {
    const { seller, accept } = await createSale(server);

    await getBody(accept());

    expect(await listHomeIds(seller)).toEqual([]);
    expect((await seller.get(`/entries?homeId=${seller.home.id}`)).status).toBe(404);
  });

  test("resets the streak", async () => {
    const { seller, buyer, accept } = await createSale(server);
    await createEntry(seller, { costCents: 100 });

    await getBody(accept());

    expect((await getBody(buyer.get(`/homes/${seller.home.id}`))).streakDays).toBe(0);
  });

  test("revokes the seller's share links", async () => {
    const { seller, accept } = await createSale(server);
    const link = await getBody(
      seller.post("/share-links", { id: randomUUID(), homeId: seller.home.id, expiresInDays: 30 }),
    );

    await getBody(accept());

    expect((await server.guest.get(`/verify/${link.code}`)).status).toBe(410);
  });

  test("leaves an anchored record authentic", async () => {
    const { seller, buyer, accept } = await createSale(server);
    await createEntry(seller, { costCents: 100 });
    await getBody(server.guest.post("/dev/anchor"));

    await getBody(accept());

    const link = await getBody(
      buyer.post("/share-links", { id: randomUUID(), homeId: seller.home.id, expiresInDays: 30 }),
    );
    expect((await getBody(server.guest.get(`/verify/${link.code}`))).status).toBe("authentic");
  });

  test("leaves Plus with the seller", async () => {
    const { seller, buyer, accept } = await createSale(server);
    await seller.post("/dev/plan", { plan: "plus" });

    await getBody(accept());

    expect((await getBody(seller.get("/me"))).plan).toBe("plus");
    expect((await getBody(buyer.get("/me"))).plan).toBe("free");
  });

  test("mails the buyer once when it is repeated", async () => {
    const { buyer, accept } = await createSale(server);

    await Promise.all([getBody(accept()), getBody(accept())]);

    const mail = await server.readMail(buyer.user.email);
    expect(mail.filter(({ subject }) => subject === "The record is yours")).toHaveLength(1);
  });

  test("cannot be cancelled afterwards", async () => {
    const { seller, accept, cancel } = await createSale(server);
    await getBody(accept());

    expect((await cancel(seller)).body.code).toBe("transfer_closed");
  });

  test("survives the deletion of the seller's account", async () => {
    const { seller, buyer, accept } = await createSale(server);
    await getBody(accept());

    await deleteAccount(seller).expect(204);

    expect(await listHomeIds(buyer)).toEqual([seller.home.id]);
  });
});

describe("acceptance before the closing date", () => {
  let sale;

  beforeEach(async () => {
    sale = await createSale(server, { closingDate: LATER_DATE });
    await getBody(sale.accept());
  });

  test.each([
    ["2027-01-15T07:59:00Z", "accepted"],
    ["2027-01-15T08:00:00Z", "completed"],
  ])("at %s the job leaves a Portland transfer %s", async (time, expectedStatus) => {
    server.clock.set(time);

    await completeTransfersJob.run(server.dependencies);

    expect((await listTransfers(sale.buyer))[0].status).toBe(expectedStatus);
  });

  test("gives the buyer no access yet", async () => {
    expect(await listHomeIds(sale.buyer)).toEqual([]);
  });

  test("completes when the seller moves the date to today", async () => {
    expect((await getBody(sale.reschedule(sale.seller, TODAY))).status).toBe("completed");
  });

  test("does not let the buyer move the date", async () => {
    expect((await sale.reschedule(sale.buyer, TODAY)).status).toBe(403);
  });

  test.each(["seller", "buyer"])("does not complete after the %s cancels", async (side) => {
    await getBody(sale.cancel(sale[side]));
    server.clock.set("2027-02-01T00:00:00Z");

    await completeTransfersJob.run(server.dependencies);

    expect(await listHomeIds(sale.seller)).toEqual([sale.seller.home.id]);
  });

  test("keeps the seller from deleting the account", async () => {
    expect((await deleteAccount(sale.seller)).body.code).toBe("transfer_accepted");
  });

  test("is cancelled when the buyer deletes the account", async () => {
    await deleteAccount(sale.buyer).expect(204);

    expect((await listTransfers(sale.seller))[0].status).toBe("cancelled");
  });
});

test("a cancelled offer cannot be accepted", async () => {
  const { seller, accept, cancel } = await createSale(server);
  await getBody(cancel(seller));

  expect((await accept()).body.code).toBe("transfer_closed");
});
