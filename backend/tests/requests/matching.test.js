import { getBody } from "../support/apiClient.js";
import { createUser } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import {
  createOwnerWithPros,
  createPro,
  createRemoteOwner,
  KM_PER_DEGREE,
  sendRequest,
} from "./requestFactories.js";

const server = useTestServer();

async function listMatchIds(owner, fields) {
  const search = { homeId: owner.home.id, trade: "plumbing", ...fields };
  return (await getBody(owner.post("/pro-matches", search))).items.map(({ id }) => id);
}

function moveNorth({ lat, lng }, distanceKm) {
  return { lat: lat + distanceKm / KM_PER_DEGREE, lng };
}

test.each([
  ["north", (distanceKm) => ({ northKm: distanceKm })],
  ["south", (distanceKm) => ({ northKm: -distanceKm })],
  ["east", (distanceKm) => ({ northKm: 0, eastKm: distanceKm })],
  ["west", (distanceKm) => ({ northKm: 0, eastKm: -distanceKm })],
  [
    "northeast",
    (distanceKm) => ({ northKm: distanceKm * Math.SQRT1_2, eastKm: distanceKm * Math.SQRT1_2 }),
  ],
])("matches a pro 24.9 km to the %s, and none at 25.1 km", async (_direction, getOffset) => {
  const owner = await createRemoteOwner(server);
  const innerPro = await createPro(server, owner, getOffset(24.9));
  await createPro(server, owner, getOffset(25.1));

  expect(await listMatchIds(owner)).toEqual([innerPro.id]);
});

test("takes the nearest three of four new pros", async () => {
  const { owner, pros } = await createOwnerWithPros(server, 4);

  expect(await listMatchIds(owner)).toEqual([pros[0].id, pros[1].id, pros[2].id]);
});

test("puts the least recently offered pro before nearer ones", async () => {
  const { owner, pros } = await createOwnerWithPros(server, 3);
  await sendRequest(owner, { proIds: [pros[1].id] });
  server.clock.advance(1000);
  await sendRequest(owner, { proIds: [pros[0].id] });

  expect(await listMatchIds(owner)).toEqual([pros[2].id, pros[1].id, pros[0].id]);
});

test.each([
  ["works in another trade", { trades: ["roofing"] }],
  ["is not accepting jobs", { isAcceptingJobs: false }],
  ["has not verified the e-mail address", { isEmailVerified: false }],
])("leaves out a pro who %s", async (_description, options) => {
  const owner = await createRemoteOwner(server);
  await createPro(server, owner, options);

  expect(await listMatchIds(owner)).toEqual([]);
});

test.each([
  [9.9, 1],
  [10.1, 0],
])("with the phone %d km from home, finds %d pro at 30 km", async (offsetKm, expectedCount) => {
  const owner = await createRemoteOwner(server);
  await createPro(server, owner, { northKm: 30 });

  const matchIds = await listMatchIds(owner, { position: moveNorth(owner.location, offsetKm) });

  expect(matchIds).toHaveLength(expectedCount);
});

test("leaves out a pro who declined the request being replaced", async () => {
  const { owner, pros } = await createOwnerWithPros(server);
  const request = await sendRequest(owner);
  await getBody(pros[0].post(`/requests/${request.id}/decline`));

  expect(await listMatchIds(owner, { replacesRequestId: request.id })).toEqual([pros[1].id]);
});

test("returns 404 for another user's home", async () => {
  const owner = await createRemoteOwner(server);
  const otherOwner = await createUser(server);

  await otherOwner.post("/pro-matches", { homeId: owner.home.id, trade: "plumbing" }).expect(404);
});
