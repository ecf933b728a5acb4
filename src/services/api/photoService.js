/** @typedef {import("./schema").components["schemas"]["Photo"]} Photo */

// Enough for a 2048 px JPEG of about 1 MB at 100 kbit/s.
const UPLOAD_TIMEOUT_MS = 90_000;

/** @param {import("axios").AxiosInstance} client */
export function createPhotoService(client) {
  return {
    /** @type {(photo: {id: string, homeId: string, file: object}) => Promise<Photo>} */
    async upload({ id, homeId, file }) {
      const form = new FormData();
      form.append("id", id);
      form.append("homeId", homeId);
      form.append("file", file);
      return (await client.postForm("/photos", form, { timeout: UPLOAD_TIMEOUT_MS })).data;
    },
  };
}
