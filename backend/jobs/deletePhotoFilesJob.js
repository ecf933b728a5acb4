import { findPhoto } from "../database/queries/photoQueries.js";
import { getPhotoKey, getThumbnailKey } from "../services/photos/storageKeys.js";

/** Data: `{id, homeId}` of a photo whose row was deleted. */
export const deletePhotoFilesJob = {
  name: "delete-photo-files",
  async run({ database, photoStorage }, photo) {
    const wasUploadedAgain = (await findPhoto(database, photo.id)) !== null;
    if (wasUploadedAgain) return;
    await photoStorage.delete(getPhotoKey(photo));
    await photoStorage.delete(getThumbnailKey(photo));
  },
};
