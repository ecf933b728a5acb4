import { findEntryPhoto } from "../database/queries/passportQueries.js";
import { ApiError } from "../errors/ApiError.js";
import { photoErrors } from "../errors/photoErrors.js";
import { generateBundleFiles } from "../services/bundle/bundleFiles.js";
import { createZipStream } from "../services/createZipStream.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";
import {
  loadOwnerPassport,
  loadSharedPassport,
  openPassport,
} from "../services/passport/loadPassport.js";
import { createReportStream } from "../services/passport/report.js";
import { readPhoto } from "../services/photos/readPhoto.js";
import { sendDownload } from "./sendDownload.js";

export function createPassportController(dependencies) {
  const { database } = dependencies;

  return {
    async getPassportStatus({ user, params }, response) {
      const home = await getOwnedHome(database, user, params.id);
      const { verdict } = await loadOwnerPassport(dependencies, home.id);
      response.json(verdict);
    },

    async verifyPassport({ shareLink }, response) {
      response.json(await openPassport(dependencies, shareLink));
    },

    async downloadPassportReport({ shareLink }, response) {
      const loadedPassport = await loadSharedPassport(dependencies, shareLink);
      await sendDownload(
        response,
        "home-passport.pdf",
        createReportStream(dependencies, loadedPassport),
      );
    },

    async downloadProofBundle({ shareLink }, response) {
      const loadedPassport = await loadSharedPassport(dependencies, shareLink);
      const bundle = createZipStream(generateBundleFiles(dependencies, loadedPassport));
      await sendDownload(response, "home-passport-proof.zip", bundle);
    },

    async getSharedPhoto({ shareLink, params, query }, response) {
      const photo =
        shareLink.includesPhotos && (await findEntryPhoto(database, shareLink.homeId, params.id));
      if (!photo) throw new ApiError(photoErrors.notFound);
      response.type("jpeg").send(await readPhoto(dependencies, photo, query.size));
    },
  };
}
