import { createOwner, createPhoto } from "../support/factories.js";
import { DAY_MS } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import {
  createAnchoredRecord,
  createShareLink,
  downloadBundleFiles,
  findById,
  getPassport,
} from "./passportFactories.js";

const server = useTestServer();

describe.each([
  "/verify/:code",
  "/verify/:code/report.pdf",
  "/verify/:code/bundle.zip",
  "/verify/:code/photos/:photoId",
  "/passport/:code",
])("GET %s", (pathTemplate) => {
  let record;
  const get = (code = record.link.code) =>
    server.guest.get(pathTemplate.replace(":code", code).replace(":photoId", record.photo.id));

  beforeEach(async () => {
    record = await createAnchoredRecord(server);
  });

  test("is neither cached nor indexed", async () => {
    const { headers } = await get().expect(200);

    expect(headers).toMatchObject({
      "cache-control": "no-store",
      "x-robots-tag": "noindex, nofollow",
    });
  });

  test("returns 404 for an unknown code", async () => {
    expect((await get("00000000")).status).toBe(404);
  });

  test("returns 410 and no data when the share link is revoked", async () => {
    await record.owner.delete(`/share-links/${record.link.id}`).expect(200);

    const { text } = await get().expect(410);

    expect(text).toContain("This link has expired");
    expect(text).not.toContain("Test Street");
  });

  test("returns 410 at the moment that the share link expires", async () => {
    server.clock.advance(30 * DAY_MS);

    expect((await get()).status).toBe(410);
  });
});

describe("a code", () => {
  test("is read without case or spaces", async () => {
    const { code } = await createShareLink(await createOwner(server));
    const typedCode = ` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();

    const passport = await getPassport(server, { code: encodeURIComponent(typedCode) });

    expect(passport.link.code).toBe(code);
  });

  test("is refused after 20 unknown codes, even when it is valid", async () => {
    const { code } = await createShareLink(await createOwner(server));
    for (let count = 0; count < 20; count += 1) {
      await server.guest.get("/verify/00000000").expect(404);
    }

    expect((await server.guest.get(`/verify/${code}`)).status).toBe(429);
  });

  test("that is valid does not count toward that limit", async () => {
    const { link, photo } = await createAnchoredRecord(server);
    const getPhoto = () => server.guest.get(`/verify/${link.code}/photos/${photo.id}`);

    const responses = await Promise.all(Array.from({ length: 40 }, getPhoto));

    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  });
});

describe("disclosure", () => {
  test.each([
    [{}, []],
    [{ includesDescriptions: true }, ["description", "vendor"]],
    [{ includesCosts: true }, ["costCents", "quotedCents"]],
    [{ includesPhotos: true }, ["photos"]],
  ])("a link with %j returns the optional fields %j", async (linkFields, expectedFields) => {
    const { link, entry } = await createAnchoredRecord(server, linkFields);

    const sharedEntry = findById((await getPassport(server, link)).entries, entry);

    const optionalFields = ["description", "vendor", "costCents", "quotedCents", "photos"];
    expect(optionalFields.filter((name) => name in sharedEntry)).toEqual(expectedFields);
  });

  test("no response has a secret, the owner's identity or the link's label", async () => {
    const { owner, link, entry } = await createAnchoredRecord(server, { label: "For my insurer" });
    const { secret } = await server.database.queryOne("SELECT secret FROM entries WHERE id = $1", [
      entry.id,
    ]);

    const bundleFiles = await downloadBundleFiles(server, link);
    const text = JSON.stringify(await getPassport(server, link)) + bundleFiles.get("record.json");

    const privateValues = [secret, owner.user.id, owner.user.email, link.label, entry.description];
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  });
});

describe("a photo returns 404", () => {
  const getStatus = async (link, photo) =>
    (await server.guest.get(`/verify/${link.code}/photos/${photo.id}`)).status;

  test("when the link withholds photos", async () => {
    const { link, photo } = await createAnchoredRecord(server, {});

    expect(await getStatus(link, photo)).toBe(404);
  });

  test("when it belongs to another home", async () => {
    const { link } = await createAnchoredRecord(server);
    const { photo } = await createAnchoredRecord(server);

    expect(await getStatus(link, photo)).toBe(404);
  });

  test("when it is in no entry", async () => {
    const { owner, link } = await createAnchoredRecord(server);

    expect(await getStatus(link, await createPhoto(owner))).toBe(404);
  });

  test("when its entry is deleted", async () => {
    const { owner, link, entry, photo } = await createAnchoredRecord(server);
    await owner.delete(`/entries/${entry.id}`).expect(200);

    expect(await getStatus(link, photo)).toBe(404);
  });
});
