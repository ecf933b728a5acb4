import { revokeHomeShareLinks } from "../../database/queries/shareLinkQueries.js";
import { getBody } from "../support/apiClient.js";
import { createOwner } from "../support/factories.js";
import { DAY_MS } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import { createSale } from "../transfers/transferFactories.js";
import { buildShareLink, createShareLink, getPassport } from "./passportFactories.js";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function listLinks(client) {
  const { items } = await getBody(client.get(`/share-links?homeId=${owner.home.id}`));
  return items;
}

describe("POST /share-links", () => {
  test("returns a code with no look-alike characters and the URL of its page", async () => {
    const { code, url } = await createShareLink(owner);

    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(url).toBe(`https://homestamp.example/passport/${code}`);
  });

  test("discloses no descriptions, costs or photos by default", async () => {
    expect(await createShareLink(owner)).toMatchObject({
      includesDescriptions: false,
      includesCosts: false,
      includesPhotos: false,
    });
  });

  test("returns the stored link for a repeated id", async () => {
    const link = await createShareLink(owner);

    expect(await createShareLink(owner, { id: link.id })).toEqual(link);
  });

  test("returns 404 for the id of another user's link", async () => {
    const { id } = await createShareLink(await createOwner(server));

    expect((await owner.post("/share-links", buildShareLink(owner, { id }))).status).toBe(404);
  });

  test("returns 404 for another user's home", async () => {
    const otherOwner = await createOwner(server);

    expect((await otherOwner.post("/share-links", buildShareLink(owner))).status).toBe(404);
  });

  test.each([0, 91, 1.5])(
    "returns a field error when expiresInDays is %s",
    async (expiresInDays) => {
      const response = await owner.post("/share-links", buildShareLink(owner, { expiresInDays }));

      expect(response.status).toBe(400);
      expect(response.body.fieldErrors).toHaveProperty("expiresInDays");
    },
  );

  test("returns 409 at 50 active links", async () => {
    for (let count = 0; count < 50; count += 1) await createShareLink(owner);

    const response = await owner.post("/share-links", buildShareLink(owner));

    expect(response.body.code).toBe("share_link_limit_reached");
  });
});

describe("GET /share-links", () => {
  test("lists active links before newer revoked ones", async () => {
    const activeLink = await createShareLink(owner);
    server.clock.advance(DAY_MS);
    const revokedLink = await createShareLink(owner);
    await owner.delete(`/share-links/${revokedLink.id}`).expect(200);

    expect(await listLinks(owner)).toMatchObject([
      { id: activeLink.id, isActive: true },
      { id: revokedLink.id, isActive: false },
    ]);
  });

  test("counts opens in the app and on the web, but not downloads", async () => {
    const link = await createShareLink(owner);

    await getPassport(server, link);
    await server.guest.get(`/passport/${link.code}`).expect(200);
    await server.guest.get(`/verify/${link.code}/bundle.zip`).expect(200);

    expect(await listLinks(owner)).toMatchObject([{ openCount: 2 }]);
  });

  test("does not show a previous owner's links to the next owner", async () => {
    await createShareLink(owner, { label: "For my divorce lawyer" });
    const buyer = await createOwner(server);

    await server.database.query("UPDATE homes SET owner_id = $2 WHERE id = $1", [
      owner.home.id,
      buyer.user.id,
    ]);

    expect(await listLinks(buyer)).toEqual([]);
  });
});

test("DELETE /share-links/:id returns 404 for another user's link", async () => {
  const link = await createShareLink(owner);
  const otherOwner = await createOwner(server);

  expect((await otherOwner.delete(`/share-links/${link.id}`)).status).toBe(404);
});

test("DELETE /share-links/:id returns 404 to the link's creator after a transfer", async () => {
  const { seller, accept } = await createSale(server);
  const link = await createShareLink(seller);
  await getBody(accept());

  expect((await seller.delete(`/share-links/${link.id}`)).status).toBe(404);
});

test("revokeHomeShareLinks revokes the links of that home only", async () => {
  const link = await createShareLink(owner);
  const otherLink = await createShareLink(await createOwner(server));

  await revokeHomeShareLinks(server.database, owner.home.id);

  expect((await server.guest.get(`/verify/${link.code}`)).status).toBe(410);
  expect((await server.guest.get(`/verify/${otherLink.code}`)).status).toBe(200);
});
