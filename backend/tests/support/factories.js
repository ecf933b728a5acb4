import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { createApiClient, getBody } from "./apiClient.js";
import { TODAY } from "./fakeClock.js";

export const PASSWORD = "correct horse battery";
let nextHouseNumber = 1;

export function createEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** An address in Portland with no public record, different on each call. */
export function createAddress() {
  return `${nextHouseNumber++} Test Street, Portland, OR 97214`;
}

/** Signs up. Resolves to an API client that also has `user` and `token`. */
export async function createUser(
  server,
  { email = createEmail(), role, isEmailVerified = true } = {},
) {
  const session = await getBody(
    server.guest.post("/auth/signup", { email, password: PASSWORD, role }),
  );
  await server.database.query("UPDATE users SET is_email_verified = $2 WHERE id = $1", [
    session.user.id,
    isEmailVerified,
  ]);
  const user = { ...session.user, isEmailVerified };
  return { ...createApiClient(server.url, session.token), token: session.token, user };
}

export function createHome(client, fields) {
  return getBody(client.post("/homes", { id: randomUUID(), address: createAddress(), ...fields }));
}

/** A signed-in user with one home. Resolves to an API client with `user`, `token` and `home`. */
export async function createOwner(server, homeFields) {
  const client = await createUser(server);
  return { ...client, home: await createHome(client, homeFields) };
}

/** A body for POST /entries. */
export function buildEntry(owner, fields) {
  const defaults = { type: "repair", date: TODAY, description: "Replaced the toilet flapper" };
  return { id: randomUUID(), homeId: owner.home.id, ...defaults, ...fields };
}

export function createEntry(owner, fields) {
  return getBody(owner.post("/entries", buildEntry(owner, fields)));
}

export function createSystem(owner, fields) {
  const defaults = { kind: "appliance", subtype: "dishwasher", label: "Dishwasher" };
  const system = { id: randomUUID(), homeId: owner.home.id, ...defaults, ...fields };
  return getBody(owner.post("/systems", system));
}

export function createTask(owner, fields) {
  const task = { id: randomUUID(), homeId: owner.home.id, title: "Clear gutters", dueOn: TODAY };
  return getBody(owner.post("/tasks", { ...task, ...fields }));
}

export function createJpeg({ width = 64, height = 48, color = "teal", orientation } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return (orientation ? image.withMetadata({ orientation }) : image).jpeg().toBuffer();
}

/** Resolves to the response of POST /photos, whatever its status. */
export function postPhoto(owner, bytes, { id = randomUUID(), homeId = owner.home.id } = {}) {
  return owner.post("/photos").field({ id, homeId }).attach("file", bytes, "photo.jpg");
}

export async function createPhoto(owner, jpegOptions) {
  return getBody(postPhoto(owner, await createJpeg(jpegOptions)));
}

/** Resolves to the code in the newest mail to `email`. */
export async function readMailedCode(server, email) {
  const [mail] = await server.readMail(email);
  return mail.text.match(/\b\d{6}\b/)[0];
}
