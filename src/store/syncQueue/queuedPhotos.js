/**
 * Copies the new photos, which are those with a `uri`, out of the cache into the document directory.
 * @returns {Promise<import("./queueItems").QueueItem["photos"]>}
 */
export function savePhotoFiles({ photoFiles }, photos) {
  const newPhotos = photos.filter((photo) => photo.uri);
  return Promise.all(
    newPhotos.map(async ({ id, uri }) => ({
      id,
      path: await photoFiles.save(uri, id),
      isUploaded: false,
    })),
  );
}

/** Deletes the photo files of `items`, except those that `remainingItems` still use. */
export function removePhotoFiles({ photoFiles }, items, remainingItems = []) {
  const listPaths = (item) => item.photos.map((photo) => photo.path);
  const usedPaths = new Set(remainingItems.flatMap(listPaths));
  const unusedPaths = items.flatMap(listPaths).filter((path) => !usedPaths.has(path));
  return Promise.all(unusedPaths.map((path) => photoFiles.remove(path)));
}
