import {
  eraseDisputedHome,
  findDisputedHome,
  reassignDisputedHome,
} from "../../services/transfers/settleDispute.js";
import { createHome, createOwner, createUser } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import { createSale, listHomeIds } from "./transferFactories.js";

const server = useTestServer();

async function reassign(holder, claimant) {
  const dispute = await findDisputedHome(server.database, holder.home.address);
  await reassignDisputedHome(server.dependencies, dispute, claimant.user.email);
}

test("a reassignment moves the record to the claimant", async () => {
  const [holder, claimant] = [await createOwner(server), await createUser(server)];

  await reassign(holder, claimant);

  expect([await listHomeIds(holder), await listHomeIds(claimant)]).toEqual([[], [holder.home.id]]);
});

test("a reassignment cancels the holder's offer to a third account", async () => {
  const { seller, accept } = await createSale(server);

  await reassign(seller, await createUser(server));

  expect((await accept()).body.code).toBe("transfer_closed");
});

test("a reassignment refuses an unverified claimant", async () => {
  const claimant = await createUser(server, { isEmailVerified: false });

  await expect(reassign(await createOwner(server), claimant)).rejects.toThrow("verified address");
});

test("an erasure frees the address", async () => {
  const { home } = await createOwner(server);

  await eraseDisputedHome(
    server.dependencies,
    await findDisputedHome(server.database, home.address),
  );

  expect((await createHome(await createUser(server), { address: home.address })).id).not.toBe(
    home.id,
  );
});
