import { completeTransfersJob } from "../../jobs/completeTransfersJob.js";
import { createShareLink } from "../passport/passportFactories.js";
import { getBody } from "../support/apiClient.js";
import { createEntry, createPhoto, PASSWORD } from "../support/factories.js";
import { TODAY } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import { createSale, listHomeIds, listTransfers } from "./transferFactories.js";

const server = useTestServer();
const LATER_DATE = "2027-01-15";

const deleteAccount = (client) => client.post("/me/deletion", { password: PASSWORD });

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
    const link = await createShareLink(seller);

    await getBody(accept());

    expect((await server.guest.get(`/verify/${link.code}`)).status).toBe(410);
  });

  test("leaves an anchored record authentic", async () => {
    const { seller, buyer, accept } = await createSale(server);
    await createEntry(seller, { costCents: 100 });
    await getBody(server.guest.post("/dev/anchor"));

    await getBody(accept());

    const link = await createShareLink({ ...buyer, home: seller.home });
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
