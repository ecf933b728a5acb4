import { deleteHomeChat, listExchanges } from "../database/queries/agentQueries.js";
import { createMessage } from "../services/agent/createMessage.js";
import { presentExchange } from "../services/agent/presentMessages.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";

const EXCHANGES_PER_PAGE = 25;

export function createAgentController(dependencies) {
  const { database } = dependencies;

  return {
    async listMessages({ user, query }, response) {
      const home = await getOwnedHome(database, user, query.homeId);
      const filter = { afterExchangeId: query.cursor, limit: EXCHANGES_PER_PAGE + 1 };
      const rows = await listExchanges(database, home, filter);
      const items = rows.slice(0, EXCHANGES_PER_PAGE).flatMap(presentExchange);
      const nextCursor = rows.length > EXCHANGES_PER_PAGE ? items.at(-1).id : null;
      response.json({ items, nextCursor });
    },

    async createMessage({ user, body }, response) {
      response.json(await createMessage(dependencies, user, body));
    },

    async deleteMessages({ user, query }, response) {
      const home = await getOwnedHome(database, user, query.homeId);
      await deleteHomeChat(database, home.id);
      response.status(204).end();
    },
  };
}
