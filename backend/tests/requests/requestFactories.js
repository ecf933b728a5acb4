import { randomUUID } from "node:crypto";
import { getBody } from "../support/apiClient.js";
import { createOwner, createUser } from "../support/factories.js";
import { TODAY } from "../support/fakeClock.js";

export const KM_PER_DEGREE = (6371 * Math.PI) / 180;
const LATITUDE = 40;
let nextLongitude = -170;

export const PROFILE = {
  businessName: "Riverside Plumbing",
  phone: "503-555-0142",
  trades: ["plumbing"],
  base: "97214",
};

/** An owner whose home is a degree of longitude, about 85 km, from those of all other tests. */
export async function createRemoteOwner(server) {
  const owner = await createOwner(server);
  const location = { lat: LATITUDE, lng: nextLongitude++ };
  await server.database.query("UPDATE homes SET lat = $2, lng = $3 WHERE id = $1", [
    owner.home.id,
    location.lat,
    location.lng,
  ]);
  return { ...owner, location };
}

/** A plumber based `northKm` north and `eastKm` east of the owner's home. */
export async function createPro(server, owner, options = {}) {
  const { northKm = 1, eastKm = 0, isEmailVerified, ...fields } = options;
  const pro = await createUser(server, { role: "pro", isEmailVerified });
  await getBody(pro.put("/pro/profile", { ...PROFILE, ...fields }));
  const { lat, lng } = owner.location;
  await server.database.query("UPDATE pros SET lat = $2, lng = $3 WHERE id = $1", [
    pro.user.id,
    lat + northKm / KM_PER_DEGREE,
    lng + eastKm / (KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  ]);
  return { ...pro, id: pro.user.id };
}

/** An owner and `proCount` plumbers, nearest first. */
export async function createOwnerWithPros(server, proCount = 2) {
  const owner = await createRemoteOwner(server);
  const pros = [];
  for (let number = 1; number <= proCount; number += 1) {
    const fields = { northKm: number, businessName: `Plumber ${number}` };
    pros.push(await createPro(server, owner, fields));
  }
  return { owner, pros };
}

export function postRequest(owner, fields) {
  const defaults = { id: randomUUID(), homeId: owner.home.id, issueCode: "sink_drain_leak" };
  return owner.post("/requests", { ...defaults, ...fields });
}

export function sendRequest(owner, fields) {
  return getBody(postRequest(owner, fields));
}

export function getRequest(client, request) {
  return getBody(client.get(`/requests/${request.id}`));
}

export function postQuote(pro, request, fields) {
  const defaults = { id: randomUUID(), amountCents: 18_500, earliestDate: TODAY };
  return pro.post("/quotes", { ...defaults, requestId: request.id, ...fields });
}

export function sendQuote(pro, request, fields) {
  return getBody(postQuote(pro, request, fields));
}

export function postAcceptance(owner, { id, version }) {
  return owner.post(`/quotes/${id}/accept`, { version });
}

export function postCompletion(pro, request, fields) {
  const defaults = { finalCostCents: 18_500, workDone: "Replaced the trap" };
  return pro.post(`/requests/${request.id}/complete`, { ...defaults, ...fields });
}

/**
 * A request on which two pros have quoted $185 and $360.
 * @param {(owner: object) => object | Promise<object>} [createFields] Fields of the request.
 */
export async function createQuotedRequest(server, createFields = () => ({})) {
  const { owner, pros } = await createOwnerWithPros(server);
  const request = await sendRequest(owner, await createFields(owner));
  const quotes = [
    await sendQuote(pros[0], request),
    await sendQuote(pros[1], request, { amountCents: 36_000 }),
  ];
  return { owner, pros, request, quotes };
}

/** The same, after the owner accepted the quote of `hiredPro`. */
export async function createScheduledJob(server, createFields) {
  const { owner, pros, request, quotes } = await createQuotedRequest(server, createFields);
  await getBody(postAcceptance(owner, quotes[0]));
  return { owner, hiredPro: pros[0], losingPro: pros[1], request, quotes };
}

export async function listActivityKinds(client) {
  return (await getBody(client.get("/activities"))).items.map(({ kind }) => kind);
}

export async function listJobEntries(owner, homeId = owner.home.id) {
  return (await getBody(owner.get(`/entries?homeId=${homeId}&type=pro_job`))).items;
}

export function expectError(response, status, code) {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
}
