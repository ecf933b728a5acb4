import { findPhoto } from "../database/queries/photoQueries.js";
import { getOwnedHome, requireRow } from "../services/homes/homeAccess.js";
import { readPhoto } from "../services/photos/readPhoto.js";
import { presentPhoto, storePhoto } from "../services/photos/storePhoto.js";
import { getUploadedFile } from "./getUploadedFile.js";

export function createPhotoController(dependencies) {
  const { database } = dependencies;

  return {
    async uploadPhoto(request, response) {
      const { id, homeId } = request.body;
      await getOwnedHome(database, request.user, homeId);
      const photo = await storePhoto(dependencies, {
        id,
        homeId,
        upload: getUploadedFile(request),
      });
      response.json(presentPhoto(photo));
    },

    async getPhoto({ user, params, query }, response) {
      const photo = requireRow(await findPhoto(database, params.id));
      await getOwnedHome(database, user, photo.homeId);
      const bytes = await readPhoto(dependencies, photo, query.size);
      // Vary keeps a cached photo from being shown to another account on the same device.
      response.set("Cache-Control", "private, max-age=31536000, immutable").vary("Authorization");
      response.type("jpeg").send(bytes);
    },
  };
}
