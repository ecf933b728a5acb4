import { randomUUID } from "node:crypto";
import { appendFile, stat } from "node:fs/promises";
import path from "node:path";
import { expect } from "@playwright/test";

export const PASSWORD = "correct horse battery";

/** A JSON client of the test server. A reply that is not 2xx throws. */
export function createApiClient(token) {
  async function sendRequest(method, requestPath, body) {
    const isForm = body instanceof FormData;
    const response = await fetch(process.env.E2E_API_URL + requestPath, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && !isForm && { "Content-Type": "application/json" }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${requestPath} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  return {
    get: (requestPath) => sendRequest("GET", requestPath),
    post: (requestPath, body) => sendRequest("POST", requestPath, body),
    put: (requestPath, body) => sendRequest("PUT", requestPath, body),
    patch: (requestPath, body) => sendRequest("PATCH", requestPath, body),
    delete: (requestPath) => sendRequest("DELETE", requestPath),
  };
}

/** Returns a number that is unique in this run. A file holds it, since a worker can restart. */
async function takeSequenceNumber(name) {
  const counterFile = path.join(process.env.E2E_RUN_DIRECTORY, `${name}-counter`);
  await appendFile(counterFile, ".");
  return (await stat(counterFile)).size;
}

export async function takeEmail() {
  return `dana${await takeSequenceNumber("email")}@example.com`;
}

/** Returns an unclaimed sample home: its public facts, `street` and full `address`. */
export async function takeSampleHome() {
  const { listFictionalHomes } = await import("../../backend/dev/fictionalHomes.js");
  const { OWNER_HOME } = await import("../../backend/dev/sampleData/owner/ownerSystems.js");
  const availableHomes = listFictionalHomes().filter(
    ({ address, city }) => city === "Portland" && !OWNER_HOME.address.startsWith(address),
  );
  const home = availableHomes.at(-(await takeSequenceNumber("home")));
  const { address: street, city, state, zip } = home;
  return { ...home, street, address: `${street}, ${city}, ${state} ${zip}` };
}

/** Waits until `email` has at least `count` messages, and returns the newest. */
export async function waitForMail(email, { count = 1 } = {}) {
  async function listMessages() {
    const { items } = await createApiClient().get(`/dev/mail?to=${encodeURIComponent(email)}`);
    return items;
  }
  await expect.poll(async () => (await listMessages()).length).toBeGreaterThanOrEqual(count);
  return (await listMessages())[0];
}

export async function waitForCode(email, options) {
  const { text } = await waitForMail(email, options);
  return /\b\d{6}\b/.exec(text)[0];
}

/** Returns `{email, password, token, user, api}` for existing credentials. */
export async function openAccount({ email, password }) {
  const { token, user } = await createApiClient().post("/auth/login", { email, password });
  return { email, password, token, user, api: createApiClient(token) };
}

/** Signs up through the API, which leaves one message in the account's inbox. */
export async function createAccount({ role = "owner", isVerified = false } = {}) {
  const credentials = { email: await takeEmail(), password: PASSWORD };
  const session = await createApiClient().post("/auth/signup", { ...credentials, role });
  const api = createApiClient(session.token);
  const user = isVerified
    ? await api.post("/me/email/verification", { code: await waitForCode(credentials.email) })
    : session.user;
  return { ...credentials, token: session.token, user, api };
}

/** An account with a `home` in Portland, Oregon. */
export async function createOwner(options) {
  const account = await createAccount(options);
  const { address } = await takeSampleHome();
  const home = await account.api.post("/homes", { id: randomUUID(), address });
  return { ...account, home };
}
