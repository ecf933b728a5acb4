import {
  listActivities,
  markActivitiesRead,
  summarizeActivities,
} from "../database/queries/activityQueries.js";

const PAGE_SIZE = 30;

export function createActivityController({ database }) {
  return {
    async listActivities({ user, query }, response) {
      const page = { beforeId: query.cursor, limit: PAGE_SIZE + 1 };
      const activities = await listActivities(database, user.id, page);
      const items = activities.slice(0, PAGE_SIZE);
      const nextCursor = activities.length > PAGE_SIZE ? String(items.at(-1).id) : null;
      response.json({ items, nextCursor });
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
