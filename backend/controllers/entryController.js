import { findEntry, listEntries } from "../database/queries/entryQueries.js";
import { deleteEntry, restoreEntry, updateEntry } from "../services/entries/changeEntry.js";
import { createEntry } from "../services/entries/createEntry.js";
import { getOwnedHome, requireRow } from "../services/homes/homeAccess.js";
import { readPage } from "./readPage.js";

export function createEntryController(dependencies) {
  const { database } = dependencies;

  return {
    async listEntries({ user, query }, response) {
      const { homeId, type, systemId, cursor } = query;
      await getOwnedHome(database, user, homeId);
      const filter = { type, systemId, afterEntryId: cursor };
      response.json(
        await readPage(query.limit, (limit) => listEntries(database, homeId, { ...filter, limit })),
      );
    },

    async getEntry({ user, params }, response) {
      const entry = requireRow(await findEntry(database, params.id));
      await getOwnedHome(database, user, entry.homeId);
      response.json(entry);
    },

    async createEntry({ user, body }, response) {
      response.json(await createEntry(dependencies, user, body));
    },

    async updateEntry({ user, params, body }, response) {
      response.json(await updateEntry(dependencies, user, params.id, body));
    },

    async deleteEntry({ user, params }, response) {
      response.json(await deleteEntry(dependencies, user, params.id));
    },

    async restoreEntry({ user, params }, response) {
      response.json(await restoreEntry(dependencies, user, params.id));
    },
  };
}
