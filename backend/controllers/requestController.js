import { listOwnerRequests, listProRequests } from "../database/queries/requestQueries.js";
import { getUploadedFile } from "../middleware/uploadedFile.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";
import { assertWorkingPro } from "../services/pros/proProfile.js";
import { cancelRequest, declineRequest } from "../services/requests/cancelRequest.js";
import { completeJob, storeInvoicePhoto } from "../services/requests/completeJob.js";
import { createRequest } from "../services/requests/createRequest.js";
import { presentRequest } from "../services/requests/presentRequest.js";
import { readRequestPhoto } from "../services/requests/readRequestPhoto.js";
import { getVisibleRequest } from "../services/requests/requestAccess.js";

const PAGE_SIZE = 20;

function presentPage(requests, user) {
  const items = requests.slice(0, PAGE_SIZE).map((request) => presentRequest(request, user));
  return { items, nextCursor: requests.length > PAGE_SIZE ? items.at(-1).id : null };
}

export function createRequestController(dependencies) {
  const { database } = dependencies;

  return {
    async listOwnerRequests({ user, query }, response) {
      const home = await getOwnedHome(database, user, query.homeId);
      const page = { afterRequestId: query.cursor, limit: PAGE_SIZE + 1 };
      response.json(presentPage(await listOwnerRequests(database, home, page), user));
    },

    async listProRequests({ user, query }, response) {
      await assertWorkingPro(database, user);
      const page = { group: query.group, afterRequestId: query.cursor, limit: PAGE_SIZE + 1 };
      response.json(presentPage(await listProRequests(database, user.id, page), user));
    },

    async createRequest({ user, body }, response) {
      response.json(presentRequest(await createRequest(dependencies, user, body), user));
    },

    async getRequest({ user, params }, response) {
      response.json(presentRequest(await getVisibleRequest(database, user, params.id), user));
    },

    async cancelRequest({ user, params }, response) {
      response.json(presentRequest(await cancelRequest(dependencies, user, params.id), user));
    },

    async declineRequest({ user, params }, response) {
      response.json(presentRequest(await declineRequest(dependencies, user, params.id), user));
    },

    async uploadInvoice(request, response) {
      const upload = getUploadedFile(request);
      const id = await storeInvoicePhoto(dependencies, request.user, request.params.id, upload);
      response.json({ id });
    },

    async completeJob({ user, params, body }, response) {
      response.json(presentRequest(await completeJob(dependencies, user, params.id, body), user));
    },

    async getPhoto({ user, params, query }, response) {
      const photo = { requestId: params.id, photoId: params.photoId, size: query.size };
      const bytes = await readRequestPhoto(dependencies, user, photo);
      // A pro's access ends when the request closes, so each use is checked again.
      response.set("Cache-Control", "private, no-cache").type("jpeg").send(bytes);
    },
  };
}
