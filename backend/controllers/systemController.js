import { getLocalDate } from "@homestamp/domain/dates";
import { listSystems } from "../database/queries/systemQueries.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";
import { createSystem } from "../services/systems/createSystem.js";
import { presentSystem } from "../services/systems/presentSystem.js";
import { updateSystem } from "../services/systems/updateSystem.js";

export function createSystemController(dependencies) {
  const { database, clock } = dependencies;

  return {
    async listSystems({ user, query }, response) {
      const home = await getOwnedHome(database, user, query.homeId);
      const today = getLocalDate(clock.now(), home.timeZone);
      const systems = await listSystems(database, home.id);
      const items = systems
        .filter((system) => !system.isArchived)
        .map((system) => presentSystem(system, today));
      response.json({ items, nextCursor: null });
    },

    async createSystem({ user, body }, response) {
      response.json(await createSystem(dependencies, user, body));
    },

    async updateSystem({ user, params, body }, response) {
      response.json(await updateSystem(dependencies, user, params.id, body));
    },

    async archiveSystem({ user, params }, response) {
      response.json(await updateSystem(dependencies, user, params.id, { isArchived: true }));
    },
  };
}
