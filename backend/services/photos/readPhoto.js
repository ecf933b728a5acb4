import { hash } from "node:crypto";
import { updatePhotoDamage } from "../../database/queries/photoQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { photoErrors } from "../../errors/photoErrors.js";
import { createThumbnail } from "./normalizeJpeg.js";
import { getPhotoKey, getThumbnailKey } from "./storageKeys.js";

async function readMatchingBytes(photoStorage, key, expectedDigest) {
  const bytes = await photoStorage.read(key);
  return bytes && hash("sha256", bytes) === expectedDigest ? bytes : null;
}

/**
 * Resolves to the stored JPEG, or to null when it is missing or differs from its digest.
 * Keeps `is_damaged` up to date either way.
 * @param {object} photo A row of `photos`.
 */
export async function readIntactPhoto({ database, photoStorage }, photo) {
  const bytes = await readMatchingBytes(photoStorage, getPhotoKey(photo), photo.sha256);
  const isDamaged = bytes === null;
  if (isDamaged !== photo.isDamaged) await updatePhotoDamage(database, photo.id, isDamaged);
  return bytes;
}

/**
 * Resolves to a JPEG to serve, or throws 404 for a damaged photo.
 * @param {"full" | "thumbnail"} size
 */
export async function readPhoto(dependencies, photo, size) {
  if (size === "thumbnail" && !photo.isDamaged) {
    const key = getThumbnailKey(photo);
    const thumbnail = await readMatchingBytes(
      dependencies.photoStorage,
      key,
      photo.thumbnailSha256,
    );
    if (thumbnail) return thumbnail;
  }
  const bytes = await readIntactPhoto(dependencies, photo);
  if (!bytes) throw new ApiError(photoErrors.damaged);
  return size === "thumbnail" ? createThumbnail(bytes) : bytes;
}
