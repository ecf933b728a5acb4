import { serializeError } from "../../services/api/client";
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

/**
 * Returns a `queryFn` that uploads its argument's `photos` and then sends `buildRequest(data)`,
 * with their ids in `data.photoIds`. A photo with no `uri` is already on the server.
 */
export function createUploadingQueryFn(buildRequest) {
  return async ({ photos, ...fields }, { dispatch }, _options, sendRequest) => {
    try {
      const newPhotos = photos.filter((photo) => photo.uri);
      await Promise.all(newPhotos.map((photo) => dispatch(uploadPhoto(photo))));
    } catch (error) {
      return { error: serializeError(error) };
    }
    return sendRequest(buildRequest({ ...fields, photoIds: photos.map((photo) => photo.id) }));
  };
}
