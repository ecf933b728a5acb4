import { qualifiesForStreak } from "@homestamp/domain/streak";

const CHANGE_PAGE_SIZE = 500;

/** Thrown by a route handler to send an error response. */
export class FakeApiError extends Error {
  constructor(status, code, { fieldErrors = {}, details, headers = {} } = {}) {
    super(code);
    Object.assign(this, { status, code, fieldErrors, details, headers });
  }
}

/** The record operations of the OpenAPI file, by "METHOD /path". */
export function createRecordRoutes(database) {
  function getHome(user, homeId) {
    const home = database.find("homes", homeId);
    if (home?.ownerId !== user.id) throw new FakeApiError(404, "not_found");
    return home;
  }

  function getRow(table, { user, id }) {
    const row = database.find(table, id);
    getHome(user, row?.homeId);
    return row;
  }

  function checkReferences({ systemId, photoIds = [] }) {
    if (systemId && !database.find("systems", systemId)) {
      throw new FakeApiError(404, "system_not_found");
    }
    if (photoIds.some((photoId) => !database.find("photos", photoId))) {
      throw new FakeApiError(404, "photo_not_found");
    }
  }

  function createRow(table, user, values) {
    getHome(user, values.homeId);
    checkReferences(values);
    return database.find(table, values.id) ?? database.insert(table, values);
  }

  function updateRow(table, request, changes) {
    checkReferences(changes);
    return database.update(table, getRow(table, request).id, changes);
  }

  function createHome({ user, body: { systems = [], ...facts } }) {
    const existing = database.list("homes").find((home) => home.address === facts.address);
    if (existing && existing.ownerId !== user.id) throw new FakeApiError(409, "address_claimed");
    if (existing) return existing;
    const home = database.insert("homes", { ...facts, ownerId: user.id });
    for (const system of systems) database.insert("systems", { ...system, homeId: home.id });
    return home;
  }

  function updateEntry(request) {
    const entry = getRow("entries", request);
    const { version, capturedOn, ...changes } = request.body;
    if (changes.mutationId && changes.mutationId === entry.mutationId) return entry;
    if (entry.deletedAt) throw new FakeApiError(409, "entry_deleted");
    if (version !== entry.version) throw new FakeApiError(409, "version_conflict");
    return updateRow("entries", request, changes);
  }

  function listChanges({ user, id, params }) {
    const home = getHome(user, id);
    const { epoch, changeSequence } = database.getPosition();
    const [cursorEpoch, cursorSequence] = (params?.cursor ?? `${epoch}:0`).split(":").map(Number);
    const isReset = cursorEpoch !== epoch;
    const start = isReset ? 0 : cursorSequence;
    const end = Math.min(changeSequence, start + CHANGE_PAGE_SIZE);
    const isInPage = (row) => row.changeSequence > start && row.changeSequence <= end;
    const listPage = (table) =>
      database.list(table).filter((row) => row.homeId === id && isInPage(row));
    return {
      home: start === 0 || isInPage(home) ? home : null,
      systems: listPage("systems"),
      tasks: listPage("tasks"),
      entries: listPage("entries"),
      anchors: listPage("anchors"),
      dailyScores: [],
      cursor: `${epoch}:${end}`,
      hasMore: end < changeSequence,
      isReset,
    };
  }

  return {
    "GET /me": ({ user }) => {
      if (!user) throw new FakeApiError(401, "unauthorized");
      return user;
    },
    "POST /auth/logout": () => null,
    "GET /homes": ({ user }) => ({
      items: database.list("homes").filter((home) => home.ownerId === user.id),
      nextCursor: null,
    }),
    "POST /homes": createHome,
    "PATCH /homes/:id": ({ user, id, body }) =>
      database.update("homes", getHome(user, id).id, body),
    "GET /homes/:id/changes": listChanges,
    "POST /photos": ({ user, body }) =>
      createRow("photos", user, { id: body.id, homeId: body.homeId }),
    "POST /entries": ({ user, body: { capturedOn, ...values } }) =>
      createRow("entries", user, {
        ...values,
        winDate: qualifiesForStreak(values) ? capturedOn : null,
      }),
    "PATCH /entries/:id": updateEntry,
    "DELETE /entries/:id": (request) =>
      updateRow("entries", request, { deletedAt: new Date().toISOString() }),
    "POST /entries/:id/restore": (request) => updateRow("entries", request, { deletedAt: null }),
    "POST /systems": ({ user, body }) => createRow("systems", user, body),
    "PATCH /systems/:id": (request) => updateRow("systems", request, request.body),
    "DELETE /systems/:id": (request) => updateRow("systems", request, { isArchived: true }),
    "POST /tasks": ({ user, body }) => createRow("tasks", user, body),
    "PATCH /tasks/:id": (request) => updateRow("tasks", request, request.body),
    "DELETE /tasks/:id": (request) => updateRow("tasks", request, { isArchived: true }),
  };
}
