import { createDiskPhotoStorage } from "./adapters/diskPhotoStorage.js";
import { createJobQueue } from "./adapters/jobQueue.js";
import { createLedger } from "./adapters/ledger/createLedger.js";
import { createLogger } from "./adapters/logger.js";
import { createMailer } from "./adapters/mailer.js";
import { createModelServer } from "./adapters/modelServer.js";
import { createOcr } from "./adapters/ocr/createOcr.js";
import { createRateLimiter } from "./adapters/rateLimiter.js";
import { createS3PhotoStorage } from "./adapters/s3PhotoStorage.js";
import { createStores } from "./adapters/stores/createStores.js";
import { createDatabase } from "./database/connection.js";

const SYSTEM_CLOCK = { now: () => new Date() };

/** Builds the adapters that routes, services and jobs receive. None connects until it is used. */
export function createDependencies(config, clock = SYSTEM_CLOCK) {
  const logger = createLogger(config.logLevel);
  const database = createDatabase(config.databaseUrl, {
    poolSize: config.databasePoolSize,
    logger,
  });
  return {
    config,
    clock,
    logger,
    database,
    jobQueue: createJobQueue({ databaseUrl: config.databaseUrl, logger }),
    rateLimiter: createRateLimiter({ database, multiplier: config.rateLimitMultiplier }),
    mailer: createMailer(config.mail),
    photoStorage: config.photos.s3
      ? createS3PhotoStorage(config.photos.s3)
      : createDiskPhotoStorage(config.photos),
    ledger: createLedger(config.ledger),
    modelServer: createModelServer(config.modelServer),
    stores: createStores(config.stores, clock),
    ocr: createOcr(),
  };
}

export async function closeDependencies({ jobQueue, ocr, database }) {
  await jobQueue.stop();
  await ocr.close();
  await database.close();
}
