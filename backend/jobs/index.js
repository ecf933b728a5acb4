import { acknowledgePurchaseJob } from "./acknowledgePurchaseJob.js";
import { anchorJob } from "./anchorJob.js";
import { anchorUpgradeJob } from "./anchorUpgradeJob.js";
import { auditPhotosJob } from "./auditPhotosJob.js";
import { cleanUpJob } from "./cleanUpJob.js";
import { completeTransfersJob } from "./completeTransfersJob.js";
import { deleteHomePhotosJob } from "./deleteHomePhotosJob.js";
import { deletePhotoFilesJob } from "./deletePhotoFilesJob.js";
import { pollGooglePurchasesJob } from "./pollGooglePurchasesJob.js";
import { sendCodeJob } from "./sendCodeJob.js";
import { sendMailJob } from "./sendMailJob.js";
import { storeDailyScoresJob } from "./storeDailyScoresJob.js";

export const jobs = [
  acknowledgePurchaseJob,
  anchorJob,
  anchorUpgradeJob,
  auditPhotosJob,
  cleanUpJob,
  completeTransfersJob,
  deleteHomePhotosJob,
  deletePhotoFilesJob,
  pollGooglePurchasesJob,
  sendCodeJob,
  sendMailJob,
  storeDailyScoresJob,
];
