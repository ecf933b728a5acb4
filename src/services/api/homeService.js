/** @typedef {import("./schema").components["schemas"]["Home"]} Home */
/** @typedef {import("./schema").components["schemas"]["ChangePage"]} ChangePage */
/** @typedef {import("./schema").operations} Operations */

/** @param {import("axios").AxiosInstance} client */
export function createHomeService(client) {
  return {
    /** @type {() => Promise<Home[]>} */
    list: async () => (await client.get("/homes")).data.items,

    /** @type {(home: Operations["createHome"]["requestBody"]["content"]["application/json"]) => Promise<Home>} */
    create: async (home) => (await client.post("/homes", home)).data,

    /** @type {(id: string, changes: Partial<Home>) => Promise<Home>} */
    update: async (id, changes) => (await client.patch(`/homes/${id}`, changes)).data,

    /** @type {(id: string, cursor: string | null) => Promise<ChangePage>} */
    listChanges: async (id, cursor) =>
      (await client.get(`/homes/${id}/changes`, { params: { cursor } })).data,
  };
}
