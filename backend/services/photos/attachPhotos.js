import { markPhotosAttached } from "../../database/queries/photoQueries.js";
import { createFieldError } from "../../errors/fieldError.js";
import { photoErrors } from "../../errors/photoErrors.js";

/**
 * Exempts photos from the clean-up of unused uploads, and returns them in the order of `photoIds`.
 * Throws 404 unless all of them belong to the home.
 */
export async function attachPhotos(database, homeId, photoIds) {
  if (photoIds.length === 0) return [];
  const photos = await markPhotosAttached(database, homeId, photoIds);
  return photoIds.map((photoId) => {
    const photo = photos.find(({ id }) => id === photoId);
    if (photo) return photo;
    const message = `photoIds contains ${photoId}, which is not a photo of this home`;
    throw createFieldError(photoErrors.notFound, "photoIds", message);
  });
}
