/** @typedef {import("./schema").components["schemas"]["System"]} System */
/** @typedef {import("./schema").components["schemas"]["SystemFields"]} SystemFields */

/** @param {import("axios").AxiosInstance} client */
export function createSystemService(client) {
  return {
    /** @type {(system: SystemFields & {id: string, homeId: string}) => Promise<System>} */
    create: async (system) => (await client.post("/systems", system)).data,

    /** @type {(id: string, changes: SystemFields) => Promise<System>} */
    update: async (id, changes) => (await client.patch(`/systems/${id}`, changes)).data,

    /** @type {(id: string) => Promise<System>} Resolves to the archived system. */
    delete: async (id) => (await client.delete(`/systems/${id}`)).data,
  };
}
