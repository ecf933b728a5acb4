/** @typedef {import("./schema").components["schemas"]["Task"]} Task */
/** @typedef {import("./schema").components["schemas"]["TaskFields"]} TaskFields */

/** @param {import("axios").AxiosInstance} client */
export function createTaskService(client) {
  return {
    /** @type {(task: TaskFields & {id: string, homeId: string}) => Promise<Task>} */
    create: async (task) => (await client.post("/tasks", task)).data,

    /** @type {(id: string, changes: TaskFields) => Promise<Task>} */
    update: async (id, changes) => (await client.patch(`/tasks/${id}`, changes)).data,

    /** @type {(id: string) => Promise<Task>} Resolves to the archived task. */
    delete: async (id) => (await client.delete(`/tasks/${id}`)).data,
  };
}
