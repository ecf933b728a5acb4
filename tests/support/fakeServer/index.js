import { randomUUID } from "node:crypto";

import { AxiosError } from "axios";

import { createFakeDatabase } from "./fakeDatabase";
import { createRecordRoutes, FakeApiError } from "./recordRoutes";

export { FakeApiError };

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

const USER_DEFAULTS = {
  email: "dana@example.com",
  isEmailVerified: true,
  hasPassword: true,
  role: "owner",
  plan: "free",
  planRenewsAt: null,
  freeDiagnosesUsed: 0,
  diagnosisCredits: 0,
  createdAt: "2026-01-01T00:00:00.000Z",
};

/** Thrown by a route handler when no response reaches the app. */
export class FakeNetworkError extends Error {}

function parseBody(data) {
  if (data instanceof FormData) return Object.fromEntries(data.entries());
  return typeof data === "string" ? JSON.parse(data) : data;
}

function toAxiosError(error, config) {
  if (error instanceof FakeNetworkError) {
    return new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  }
  const { status = 500, code, message, fieldErrors, details, headers = {} } = error;
  const response = { status, headers, data: { code, message, fieldErrors, details } };
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/**
 * An in-memory API behind an axios adapter. It implements the record's operations; a test adds
 * others with `on`. A route is written "METHOD /path", with ":id" for the first UUID.
 */
export function createFakeServer() {
  const database = createFakeDatabase();
  const routes = createRecordRoutes(database);
  const usersByToken = new Map();
  const requests = [];

  function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url.replace(UUID_PATTERN, ":id")}`;
    const token = config.headers.Authorization?.replace("Bearer ", "");
    const request = {
      route,
      id: UUID_PATTERN.exec(config.url)?.[0],
      params: config.params,
      body: parseBody(config.data),
      user: usersByToken.get(token),
    };
    requests.push(request);
    const isPublic = config.url.startsWith("/auth/");
    if (token && !request.user && !isPublic) throw new FakeApiError(401, "unauthorized");
    if (!routes[route]) throw new FakeApiError(404, "not_found");
    return routes[route](request);
  }

  async function httpAdapter(config) {
    try {
      const data = JSON.stringify((await handleRequest(config)) ?? null);
      return { status: 200, headers: {}, config, data };
    } catch (error) {
      throw toAxiosError(error, config);
    }
  }

  /** Sets a route's `handler(request, previousHandler)`. Returns a function that undoes it. */
  function on(route, handler) {
    const previousHandler = routes[route];
    routes[route] = (request) => handler(request, previousHandler);
    return () => {
      routes[route] = previousHandler;
    };
  }

  /** Returns a new `{token, user}` for `user`. */
  function addSession(user) {
    const token = randomUUID();
    usersByToken.set(token, user);
    return { token, user };
  }

  return {
    httpAdapter,
    database,
    on,
    addSession,
    listRequests: (route) => requests.filter((request) => request.route === route),
    listRoutes: () => requests.map((request) => request.route),
    revokeToken: (token) => usersByToken.delete(token),
    /** Returns `{token, user}`. */
    addUser: (values) =>
      addSession({ ...USER_DEFAULTS, id: randomUUID(), billingAccountId: randomUUID(), ...values }),
    addHome: (user, values) => database.insert("homes", { ownerId: user.id, ...values }),
    addSystem: (home, values) => database.insert("systems", { homeId: home.id, ...values }),
    addTask: (home, values) => database.insert("tasks", { homeId: home.id, ...values }),
    addEntry: (home, values) => database.insert("entries", { homeId: home.id, ...values }),
    /** Adds a confirmed anchor that covers every write so far. */
    addAnchor: (home, values) =>
      database.insert("anchors", {
        homeId: home.id,
        eventCount: database.getPosition().changeSequence + 1,
        isTestLedger: false,
        ...values,
      }),
  };
}
