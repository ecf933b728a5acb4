import { listTasks } from "../database/queries/taskQueries.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";
import { createTask, updateTask } from "../services/tasks/saveTask.js";

export function createTaskController(dependencies) {
  const { database } = dependencies;

  return {
    async listTasks({ user, query }, response) {
      const home = await getOwnedHome(database, user, query.homeId);
      const tasks = await listTasks(database, home.id);
      response.json({ items: tasks.filter((task) => !task.isArchived), nextCursor: null });
    },

    async createTask({ user, body }, response) {
      response.json(await createTask(dependencies, user, body));
    },

    async updateTask({ user, params, body }, response) {
      response.json(await updateTask(dependencies, user, params.id, body));
    },

    async archiveTask({ user, params }, response) {
      response.json(await updateTask(dependencies, user, params.id, { isArchived: true }));
    },
  };
}
