import { getBody } from "../support/apiClient.js";
import { createEmail, createHome, createOwner, createUser } from "../support/factories.js";
import { TODAY } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import { createSale, listTransfers, postTransfer } from "./transferFactories.js";

const server = useTestServer();

describe("an offer", () => {
  test("invites a buyer who has no account by mail", async () => {
    const seller = await createOwner(server);
    const buyerEmail = createEmail();

    await getBody(postTransfer(seller, { buyerEmail: buyerEmail.toUpperCase() }));

    expect((await server.readMail(buyerEmail))[0].text).toContain(seller.home.address);
  });

  test("names its home in the seller's activity list once accepted", async () => {
    const { seller, accept } = await createSale(server, { closingDate: "2027-06-01" });

    await getBody(accept());

    expect((await getBody(seller.get("/activities"))).items).toMatchObject([
      { kind: "transfer_accepted_seller", details: { homeId: seller.home.id } },
    ]);
  });

  test("shows to both sides", async () => {
    const { seller, buyer, transfer } = await createSale(server);

    expect(await listTransfers(seller)).toEqual([{ ...transfer, side: "seller" }]);
    expect(await listTransfers(buyer)).toEqual([{ ...transfer, side: "buyer" }]);
  });

  test("is hidden from an account that has not verified the buyer's address", async () => {
    const unverifiedUser = await createUser(server, { isEmailVerified: false });
    const { accept } = await createSale(server, { buyerEmail: unverifiedUser.user.email });

    expect(await listTransfers(unverifiedUser)).toEqual([]);
    expect((await accept(unverifiedUser)).body.code).toBe("email_not_verified");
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

  test("is refused for a closing date more than 24 months away", async () => {
    const fields = { buyerEmail: createEmail(), closingDate: "2029-01-11" };

    const response = await postTransfer(await createOwner(server), fields);

    expect(response.body.code).toBe("closing_date_too_late");
  });

  test("cannot be accepted after a cancellation", async () => {
    const { seller, accept, cancel } = await createSale(server);
    await getBody(cancel(seller));

    expect((await accept()).body.code).toBe("transfer_closed");
  });

  test("cannot be accepted by a pro account", async () => {
    const pro = await createUser(server, { role: "pro" });
    const { accept } = await createSale(server, { buyerEmail: pro.user.email });

    expect((await accept(pro)).body.code).toBe("owner_role_required");
  });

  test("cannot be accepted by a buyer who has 20 homes", async () => {
    const { buyer, accept } = await createSale(server);
    for (let count = 0; count < 20; count += 1) await createHome(buyer);

    expect((await accept()).body.code).toBe("home_limit_reached");
  });

  test("stays pending when the seller moves the closing date to today", async () => {
    const { seller, reschedule } = await createSale(server, { closingDate: "2027-01-15" });

    expect((await getBody(reschedule(seller, TODAY))).status).toBe("pending");
  });

  test("is only accepted while the closing date has begun in UTC but not at the home", async () => {
    const { accept } = await createSale(server, { closingDate: "2027-01-15" });
    server.clock.set("2027-01-14T23:59:00-08:00");

    expect((await getBody(accept())).status).toBe("accepted");
  });
});
