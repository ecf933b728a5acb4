import { listOwnerRequests, listProRequests } from "../database/queries/requestQueries.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";
import { assertWorkingPro } from "../services/pros/proProfile.js";
import { cancelRequest, declineRequest } from "../services/requests/cancelRequest.js";
import { completeJob, storeInvoicePhoto } from "../services/requests/completeJob.js";
import { createRequest } from "../services/requests/createRequest.js";
import { presentRequest } from "../services/requests/presentRequest.js";
import { readRequestPhoto } from "../services/requests/readRequestPhoto.js";
import { getVisibleRequest } from "../services/requests/requestAccess.js";
import { getUploadedFile } from "./getUploadedFile.js";
import { readPage } from "./readPage.js";

const PAGE_SIZE = 20;

async function readRequestPage(user, listRequests) {
  const { items, nextCursor } = await readPage(PAGE_SIZE, listRequests);
  return { items: items.map((request) => presentRequest(request, user)), nextCursor };
}

export function createRequestController(dependencies) {
  const { database } = dependencies;

  return {
    async listOwnerRequests({ user, query }, response) {
      const home = await getOwnedHome(database, user, query.homeId);
      const page = await readRequestPage(user, (limit) =>
        listOwnerRequests(database, home, { afterRequestId: query.cursor, limit }),
      );
      response.json(page);
    },

    async listProRequests({ user, query }, response) {
      await assertWorkingPro(database, user);
      const filter = { group: query.group, afterRequestId: query.cursor };
      const page = await readRequestPage(user, (limit) =>
        listProRequests(database, user.id, { ...filter, limit }),
      );
      response.json(page);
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
