import { findPro } from "../database/queries/proQueries.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";
import { isAtHome, matchPros, presentNearbyPro } from "../services/pros/matchPros.js";
import { assertProRole, saveProProfile } from "../services/pros/proProfile.js";
import { getReplacedRequest } from "../services/requests/createRequest.js";

export function createProController(dependencies) {
  const { database } = dependencies;

  return {
    async getProfile({ user }, response) {
      assertProRole(user);
      response.json({ profile: await findPro(database, user.id) });
    },

    async saveProfile({ user, body }, response) {
      response.json({ profile: await saveProProfile(dependencies, user, body) });
    },

    async listMatches({ user, body }, response) {
      const { homeId, trade, position, replacesRequestId } = body;
      const home = await getOwnedHome(database, user, homeId);
      const replacedRequest = await getReplacedRequest(database, home, replacesRequestId);
      const pros = await matchPros(database, home, { trade, position, replacedRequest });
      response.json({
        items: pros.map(presentNearbyPro),
        nextCursor: null,
        isPositionUsed: isAtHome(home, position),
      });
    },
  };
}
