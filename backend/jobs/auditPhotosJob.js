import { listPhotosToAudit } from "../database/queries/passportQueries.js";
import { readIntactPhoto } from "../services/photos/readPhoto.js";

const BATCH_SIZE = 1000;

/** Data: `{afterId?}`. Checks one batch of stored photos against their digests and queues the next. */
export const auditPhotosJob = {
  name: "audit-photos",
  schedule: "0 8 * * *",
  async run(dependencies, { afterId = null } = {}) {
    const { database, jobQueue, logger } = dependencies;
    const photos = await listPhotosToAudit(database, { afterId, limit: BATCH_SIZE });
    for (const photo of photos) {
      const bytes = await readIntactPhoto(dependencies, photo);
      if (!bytes) {
        logger.warn({ photoId: photo.id }, "stored photo is missing or differs from its digest");
      }
    }
    if (photos.length === BATCH_SIZE) {
      await jobQueue.enqueue(auditPhotosJob, { afterId: photos.at(-1).id });
    }
  },
};
