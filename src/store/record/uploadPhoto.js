import { selectCurrentHomeId } from "./recordSelectors";

/**
 * Uploads a photo to the current home now, outside the sync queue. A repeat is harmless.
 * @param {{id: string, uri: string}} photo A resized JPEG, as PhotoField holds it.
 */
export function uploadPhoto(photo) {
  return async (_dispatch, getState, { api, services: { createId, photoFiles } }) => {
    const homeId = selectCurrentHomeId(getState());
    // The copy gets its own name because the sync queue may hold a file for the same photo.
    const path = await photoFiles.save(photo.uri, createId());
    try {
      const file = await photoFiles.getUploadPart(path);
      return await api.photos.upload({ id: photo.id, homeId, file });
    } finally {
      await photoFiles.remove(path);
    }
  };
}
