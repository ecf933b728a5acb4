import { pingDatabase } from "../database/queries/healthQueries.js";

export function createHealthController({ database }) {
  return {
    async getHealth(request, response) {
      await pingDatabase(database);
      response.json({ status: "ok" });
    },
  };
}
