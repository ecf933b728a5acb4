/** @typedef {import("./schema").components["schemas"]["User"]} User */

/** @param {import("axios").AxiosInstance} client */
export function createSessionService(client) {
  return {
    /** @type {() => Promise<User>} */
    getUser: async () => (await client.get("/me")).data,

    revokeToken: () => client.post("/auth/logout"),
  };
}
