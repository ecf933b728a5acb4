import { getBody } from "../support/apiClient.js";
import { createEntry, createOwner, createPhoto } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import {
  createOwnerWithPros,
  createQuotedRequest,
  createScheduledJob,
  getRequest,
  postCompletion,
  postQuote,
  sendRequest,
} from "./requestFactories.js";

const server = useTestServer();

async function createPrivateFields(owner) {
  const photo = await createPhoto(owner);
  return { photoIds: [photo.id], contactPhone: "503 555 0199", notes: "Side gate" };
}

function getFirstPhoto(client, request) {
  return client.get(`/requests/${request.id}/photos/${request.snapshot.photoIds[0]}`);
}

/** Every reply and mail that a pro can get, as one text. */
async function readProView(pro, request) {
  const paths = [`/requests/${request.id}`, "/pro/requests", "/pro/requests?group=past"];
  const replies = await Promise.all(
    [...paths, "/activities"].map((path) => getBody(pro.get(path))),
  );
  return JSON.stringify([replies, await server.readMail(pro.user.email)]);
}

describe("a fourth pro", () => {
  let pros;
  let request;

  beforeAll(async () => {
    const neighborhood = await createOwnerWithPros(server, 4);
    pros = neighborhood.pros;
    request = await sendRequest(neighborhood.owner, await createPrivateFields(neighborhood.owner));
  });

  test("gets 404 on the request", async () => {
    await pros[3].get(`/requests/${request.id}`).expect(404);
  });

  test("gets 404 on a photo that a recipient can read", async () => {
    await getFirstPhoto(pros[2], request).expect(200);
    await getFirstPhoto(pros[3], request).expect(404);
  });

  test("gets 404 on a quote", async () => {
    await postQuote(pros[3], request).expect(404);
  });

  test("has an empty inbox", async () => {
    expect((await getBody(pros[3].get("/pro/requests"))).items).toEqual([]);
  });
});

test("another owner gets 404 on the request", async () => {
  const { request } = await createQuotedRequest(server);

  await (await createOwner(server)).get(`/requests/${request.id}`).expect(404);
});

test.each([
  ["before acceptance", false],
  ["after another pro completed the job", true],
])("a pro sees no address, contact or other quote %s", async (_description, isDecided) => {
  const create = isDecided ? createScheduledJob : createQuotedRequest;
  const { owner, request, pros, hiredPro, losingPro } = await create(server, createPrivateFields);
  if (isDecided) await getBody(postCompletion(hiredPro, request));

  const view = await readProView(losingPro ?? pros[1], request);

  expect(view).toContain("Portland 97214");
  for (const secret of ["Test St", owner.user.email, "555-0199", ":18500", "Plumber 1"]) {
    expect(view).not.toContain(secret);
  }
});

test("a losing pro loses the photos", async () => {
  const { losingPro, request } = await createScheduledJob(server, createPrivateFields);

  await getFirstPhoto(losingPro, request).expect(404);
});

test("the accepted pro gets the address and contact details", async () => {
  const { owner, hiredPro, request } = await createScheduledJob(server, createPrivateFields);

  expect((await getRequest(hiredPro, request)).contact).toEqual({
    address: owner.home.address,
    email: owner.user.email,
    phone: "(503) 555-0199",
  });
});

test("the accepted pro loses the address when the job is cancelled", async () => {
  const { owner, hiredPro, request } = await createScheduledJob(server);
  await getBody(owner.post(`/requests/${request.id}/cancel`));

  expect((await getRequest(hiredPro, request)).contact).toBeNull();
});

describe("history", () => {
  async function sendHistory(sharing) {
    const { owner, pros } = await createOwnerWithPros(server, 1);
    const photo = await createPhoto(owner);
    const entry = await createEntry(owner, { costCents: 4500, photoIds: [photo.id] });
    const request = await sendRequest(owner, { entryIds: [entry.id], ...sharing });
    return {
      owner,
      entry,
      readEntry: async () => (await getRequest(pros[0], request)).snapshot.history[0],
      getPhoto: () => pros[0].get(`/requests/${request.id}/photos/${photo.id}`),
    };
  }

  test("has no costs or photos by default", async () => {
    const { readEntry, getPhoto } = await sendHistory({});

    expect(await readEntry()).toMatchObject({ costCents: null, photoIds: [] });
    await getPhoto().expect(404);
  });

  test("has costs and photos when the owner adds them", async () => {
    const { readEntry, getPhoto } = await sendHistory({ sharesCosts: true, sharesPhotos: true });

    expect((await readEntry()).costCents).toBe(4500);
    await getPhoto().expect(200);
  });

  test("does not follow a later edit", async () => {
    const { owner, entry, readEntry } = await sendHistory({});

    await getBody(owner.patch(`/entries/${entry.id}`, { version: 1, description: "Private" }));

    expect((await readEntry()).description).toBe(entry.description);
  });
});
