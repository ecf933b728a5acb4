import { deleteExpiredRows, deleteUnattachedPhotos } from "../database/queries/cleanUpQueries.js";
import { deletePhotoFilesJob } from "./deletePhotoFilesJob.js";

// A phone can upload a photo and go offline before it sends the entry. Even past this period it
// loses nothing: it keeps the file until the entry is acknowledged, and uploads it again.
const UNATTACHED_PHOTO_GRACE_MS = 180 * 24 * 60 * 60 * 1000;
const PHOTOS_PER_RUN = 5000;

/** Deletes expired codes, tokens and rate limits, and photos that were never attached. */
export const cleanUpJob = {
  name: "clean-up",
  schedule: "30 * * * *",
  options: { retryLimit: 0 },
  async run({ database, clock, jobQueue }) {
    const now = clock.now();
    await deleteExpiredRows(database, now);

    const createdBefore = new Date(now.getTime() - UNATTACHED_PHOTO_GRACE_MS);
    await database.withTransaction(async (transaction) => {
      const photos = await deleteUnattachedPhotos(transaction, {
        createdBefore,
        limit: PHOTOS_PER_RUN,
      });
      for (const photo of photos) {
        await jobQueue.enqueue(deletePhotoFilesJob, photo, { transaction });
      }
    });
  },
};
