import { hash } from "node:crypto";
import { findPhoto, insertPhoto } from "../../database/queries/photoQueries.js";
import { requireHomeRow } from "../homes/homeAccess.js";
import { createThumbnail, normalizeJpeg } from "./normalizeJpeg.js";
import { getPhotoKey, getThumbnailKey } from "./storageKeys.js";

/** Turns a row of `photos` into the API's Photo. */
export function presentPhoto(photo) {
  const { id, homeId, width, height, takenAt } = photo;
  return { id, homeId, storageKey: getPhotoKey(photo), width, height, takenAt };
}

/**
 * Stores an upload for a home to which the caller has checked access.
 * @param {{id: string, homeId: string, upload: Buffer}} input
 */
export async function storePhoto({ database, clock, photoStorage }, { id, homeId, upload }) {
  const { bytes, width, height } = await normalizeJpeg(upload);
  const thumbnail = await createThumbnail(bytes);

  // The row commits only after both files are written, so no row points at a missing file.
  // Until then it also blocks a concurrent repeat from overwriting them.
  return database.withTransaction(async (transaction) => {
    const photo = await insertPhoto(transaction, {
      id,
      homeId,
      width,
      height,
      sha256: hash("sha256", bytes),
      thumbnailSha256: hash("sha256", thumbnail),
      createdAt: clock.now(),
    });
    if (!photo) return requireHomeRow(await findPhoto(transaction, id), { id: homeId });

    await photoStorage.write(getPhotoKey(photo), bytes);
    await photoStorage.write(getThumbnailKey(photo), thumbnail);
    return photo;
  });
}
