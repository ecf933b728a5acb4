import { listSnapshotPhotoIds } from "@homestamp/domain/proRequests";
import { findPhoto } from "../../database/queries/photoQueries.js";
import { requireRow } from "../homes/homeAccess.js";
import { readPhoto } from "../photos/readPhoto.js";
import { presentRequest } from "./presentRequest.js";
import { getVisibleRequest } from "./requestAccess.js";

/** Serves only a photo that the caller's own view of the request names. */
export async function readRequestPhoto(dependencies, user, { requestId, photoId, size }) {
  const { database } = dependencies;
  const { snapshot, job } = presentRequest(
    await getVisibleRequest(database, user, requestId),
    user,
  );
  const isShown = [...listSnapshotPhotoIds(snapshot), job?.invoicePhotoId].includes(photoId);
  const photo = requireRow(isShown ? await findPhoto(database, photoId) : null);
  return readPhoto(dependencies, photo, size);
}
