import { randomUUID } from "node:crypto";
import { calculateDraftScore } from "@homestamp/domain/score";
import { addPublicRecord } from "../support/addPublicRecord.js";
import { getBody } from "../support/apiClient.js";
import { createAddress, createHome, createOwner, createUser } from "../support/factories.js";
import { TODAY } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();
const PUBLIC_FACTS = {
  yearBuilt: 1964,
  sqft: 1840,
  beds: 3,
  baths: 2.5,
  heating: "forced_air",
  roofYear: 2011,
};

function postHome(client, fields) {
  return client.post("/homes", { id: randomUUID(), address: createAddress(), ...fields });
}

async function createRecordedOwner(fields) {
  const address = createAddress();
  const location = {
    address: address.split(",")[0],
    cityName: "Portland",
    state: "OR",
    zip: "97214",
  };
  await addPublicRecord(server.database, { ...location, ...PUBLIC_FACTS });
  return createOwner(server, { address, ...fields });
}

async function listItems(owner, resource) {
  return (await getBody(owner.get(`/${resource}?homeId=${owner.home.id}`))).items;
}

describe("creating a home", () => {
  test("adds the five major systems", async () => {
    const systems = await listItems(await createOwner(server), "systems");

    expect(systems.map(({ kind }) => kind).sort()).toEqual([
      "electrical",
      "hvac",
      "plumbing",
      "roof",
      "water_heater",
    ]);
  });

  test("keeps the ids of the draft's systems", async () => {
    const system = { id: randomUUID(), kind: "roof", label: "Roof", installYear: 2011 };

    const owner = await createOwner(server, { systems: [system] });

    expect(await listItems(owner, "systems")).toMatchObject([system]);
  });

  test("gives the score that the draft showed", async () => {
    const { home } = await createRecordedOwner();

    expect(home.score).toBe(
      calculateDraftScore({ ...PUBLIC_FACTS, hasPublicRecord: true }, TODAY).score,
    );
  });

  test("keeps the source's values in the public record entry when the owner corrects one", async () => {
    const owner = await createRecordedOwner({ yearBuilt: 1970 });

    const [entry] = await listItems(owner, "entries");

    expect(owner.home.yearBuilt).toBe(1970);
    expect(entry).toMatchObject({
      type: "public_record",
      description: expect.stringContaining("Built 1964"),
    });
  });

  test("does not let the owner edit or delete the public record entry", async () => {
    const owner = await createRecordedOwner();
    const [{ id }] = await listItems(owner, "entries");

    const edit = await owner.patch(`/entries/${id}`, { version: 1, description: "Built 2020" });
    const deletion = await owner.delete(`/entries/${id}`);

    expect([edit.status, deletion.status]).toEqual([403, 403]);
  });

  test("adds no entry for an address with no public record", async () => {
    expect(await listItems(await createOwner(server), "entries")).toEqual([]);
  });

  test("returns the stored home when the owner uploads another draft of it", async () => {
    const owner = await createOwner(server, { yearBuilt: 1964 });

    const home = await createHome(owner, {
      address: owner.home.address.toUpperCase(),
      yearBuilt: 2000,
    });

    expect(home).toEqual(owner.home);
  });

  test("gives an address to one of two concurrent accounts", async () => {
    const clients = [await createUser(server), await createUser(server)];
    const address = createAddress();

    const responses = await Promise.all(clients.map((client) => postHome(client, { address })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("returns 404 for the id of an erased home", async () => {
    const owner = await createOwner(server);
    await owner.delete(`/homes/${owner.home.id}`).expect(204);

    expect((await postHome(owner, { id: owner.home.id })).status).toBe(404);
  });

  test("refuses a second home while the e-mail address is unverified", async () => {
    const client = await createUser(server, { isEmailVerified: false });
    await createHome(client);

    expect((await postHome(client)).body.code).toBe("email_not_verified");
  });

  test("refuses a 21st home", async () => {
    const client = await createUser(server);
    for (let count = 0; count < 20; count += 1) await createHome(client);

    expect((await postHome(client)).body.code).toBe("home_limit_reached");
  });

  test("refuses a pro account", async () => {
    expect((await postHome(await createUser(server, { role: "pro" }))).status).toBe(403);
  });

  test("refuses a future year built", async () => {
    const response = await postHome(await createUser(server), { yearBuilt: 2028 });

    expect(response.body.fieldErrors).toHaveProperty("yearBuilt");
  });
});

describe("PATCH /homes/:id", () => {
  test("changes the given facts and keeps the others", async () => {
    const owner = await createOwner(server, { yearBuilt: 1964, beds: 3 });

    const home = await getBody(owner.patch(`/homes/${owner.home.id}`, { beds: null, sqft: 900 }));

    expect(home).toMatchObject({ yearBuilt: 1964, beds: null, sqft: 900 });
  });

  test("ignores an owner and a score from the client", async () => {
    const owner = await createOwner(server);

    const home = await getBody(
      owner.patch(`/homes/${owner.home.id}`, { ownerId: randomUUID(), score: 100 }),
    );

    expect(home).toEqual(owner.home);
  });
});

describe("claiming a held address", () => {
  test("mails the holder the claimant's address", async () => {
    const holder = await createOwner(server);
    const claimant = await createUser(server);

    await claimant.post("/homes/claims", { address: holder.home.address }).expect(204);

    const [mail] = await server.readMail(holder.user.email);
    expect(mail.text).toContain(claimant.user.email);
  });

  test("needs a verified e-mail address", async () => {
    const holder = await createOwner(server);
    const claimant = await createUser(server, { isEmailVerified: false });

    expect((await claimant.post("/homes/claims", { address: holder.home.address })).status).toBe(
      403,
    );
  });
});
