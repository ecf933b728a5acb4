/** @typedef {import("./schema").components["schemas"]["Entry"]} Entry */
/** @typedef {import("./schema").operations} Operations */

/** @param {import("axios").AxiosInstance} client */
export function createEntryService(client) {
  return {
    /** @type {(entry: Operations["createEntry"]["requestBody"]["content"]["application/json"]) => Promise<Entry>} */
    create: async (entry) => (await client.post("/entries", entry)).data,

    /** @type {(id: string, changes: Operations["updateEntry"]["requestBody"]["content"]["application/json"]) => Promise<Entry>} */
    update: async (id, changes) => (await client.patch(`/entries/${id}`, changes)).data,

    /** @type {(id: string) => Promise<Entry>} */
    delete: async (id) => (await client.delete(`/entries/${id}`)).data,

    /** @type {(id: string) => Promise<Entry>} */
    restore: async (id) => (await client.post(`/entries/${id}/restore`)).data,
  };
}
