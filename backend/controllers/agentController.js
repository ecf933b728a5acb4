import { deleteHomeChat, listExchanges } from "../database/queries/agentQueries.js";
import { createMessage } from "../services/agent/createMessage.js";
import { presentExchange } from "../services/agent/presentMessages.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";
import { readPage } from "./readPage.js";

const EXCHANGES_PER_PAGE = 25;

export function createAgentController(dependencies) {
  const { database } = dependencies;

  return {
    async listMessages({ user, query }, response) {
      const home = await getOwnedHome(database, user, query.homeId);
      const { items, nextCursor } = await readPage(EXCHANGES_PER_PAGE, (limit) =>
        listExchanges(database, home, { afterExchangeId: query.cursor, limit }),
      );
      response.json({ items: items.flatMap(presentExchange), nextCursor });
    },

    async createMessage({ user, body }, response) {
      response.json(await createMessage(dependencies, user, body));
    },

    async deleteMessages({ user, query }, response) {
      const home = await getOwnedHome(database, user, query.homeId);
      await deleteHomeChat(database, home.id);
      response.sendStatus(204);
    },
  };
}
