import { listShareLinks } from "../database/queries/shareLinkQueries.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";
import {
  createShareLink,
  presentShareLink,
  revokeShareLink,
} from "../services/passport/shareLinks.js";

const LIST_LIMIT = 100;

export function createShareLinkController(dependencies) {
  const { database, clock } = dependencies;
  const presentLink = (link) => presentShareLink(dependencies, link);

  return {
    async listShareLinks({ user, query }, response) {
      const home = await getOwnedHome(database, user, query.homeId);
      const links = await listShareLinks(database, {
        homeId: home.id,
        creatorId: user.id,
        now: clock.now(),
        limit: LIST_LIMIT,
      });
      response.json({ items: links.map(presentLink), nextCursor: null });
    },

    async createShareLink({ user, body }, response) {
      response.json(presentLink(await createShareLink(dependencies, user, body)));
    },

    async revokeShareLink({ user, params }, response) {
      response.json(presentLink(await revokeShareLink(dependencies, user, params.id)));
    },
  };
}
