import { listOwnedHomes } from "../database/queries/homeQueries.js";
import { readChangePage } from "../services/homes/changeFeed.js";
import { claimAddress } from "../services/homes/claimAddress.js";
import { createHome } from "../services/homes/createHome.js";
import { eraseHome } from "../services/homes/eraseHome.js";
import { parseCursor } from "../services/homes/feedCursor.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";
import { presentHome } from "../services/homes/homeScore.js";
import { updateHome } from "../services/homes/updateHome.js";

export function createHomeController(dependencies) {
  const { database } = dependencies;

  return {
    async listHomes({ user }, response) {
      const homes = await listOwnedHomes(database, user.id);
      const items = await Promise.all(homes.map((home) => presentHome(dependencies, home)));
      response.json({ items, nextCursor: null });
    },

    async createHome({ user, body }, response) {
      const home = await createHome(dependencies, user, body);
      response.json(await presentHome(dependencies, home));
    },

    async getHome({ user, params }, response) {
      const home = await getOwnedHome(database, user, params.id);
      response.json(await presentHome(dependencies, home));
    },

    async updateHome({ user, params, body }, response) {
      const home = await updateHome(dependencies, user, params.id, body);
      response.json(await presentHome(dependencies, home));
    },

    async deleteHome({ user, params }, response) {
      await database.withTransaction((transaction) =>
        eraseHome(dependencies, transaction, { user, homeId: params.id }),
      );
      response.sendStatus(204);
    },

    async listChanges({ user, params, query }, response) {
      response.json(await readChangePage(dependencies, user, params.id, parseCursor(query.cursor)));
    },

    async claimAddress({ user, body }, response) {
      await claimAddress(dependencies, user, body.address);
      response.sendStatus(204);
    },
  };
}
