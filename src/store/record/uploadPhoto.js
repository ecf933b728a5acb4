import { selectCurrentHomeId } from "./recordSelectors";

/**
 * Uploads a photo to the current home now, outside the sync queue. A repeat is harmless.
 * @param {{id: string, uri: string}} photo A resized JPEG, as PhotoField holds it.
 */
export function uploadPhoto(photo) {
  return async (_dispatch, getState, { api, services }) => {
    const homeId = selectCurrentHomeId(getState());
    const file = await services.photoFiles.getUploadPart(photo.uri);
    return api.photos.upload({ id: photo.id, homeId, file });
  };
}
