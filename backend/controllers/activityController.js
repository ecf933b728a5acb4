import {
  listActivities,
  markActivitiesRead,
  summarizeActivities,
} from "../database/queries/activityQueries.js";
import { readPage } from "./readPage.js";

const PAGE_SIZE = 30;

export function createActivityController({ database }) {
  return {
    async listActivities({ user, query }, response) {
      const page = await readPage(PAGE_SIZE, (limit) =>
        listActivities(database, user.id, { beforeId: query.cursor, limit }),
      );
      response.json(page);
    },

    async getSummary({ user }, response) {
      response.json(await summarizeActivities(database, user.id));
    },

    async markRead({ user, body }, response) {
      await markActivitiesRead(database, user.id, body.throughId);
      response.json(await summarizeActivities(database, user.id));
    },
  };
}
