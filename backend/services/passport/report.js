import { Readable } from "node:stream";
import { photoErrors } from "../../errors/photoErrors.js";
import { renderReport } from "../../views/passport/report/renderReport.js";
import { readPhoto } from "../photos/readPhoto.js";

/**
 * Streams the PDF report.
 * @param {import("./loadPassport.js").LoadedPassport} loadedPassport
 */
export function createReportStream(dependencies, { passport, photosById }) {
  async function readImage(photoId) {
    try {
      return await readPhoto(dependencies, photosById.get(photoId), "thumbnail");
    } catch (error) {
      if (error.code === photoErrors.damaged.code) return null;
      throw error;
    }
  }

  const chunks = renderReport(passport, { now: dependencies.clock.now(), readImage });
  return Readable.from(chunks, { objectMode: false });
}
