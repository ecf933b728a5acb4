import { acknowledgePurchaseJob } from "./acknowledgePurchaseJob.js";
import { anchorJob } from "./anchorJob.js";
import { anchorUpgradeJob } from "./anchorUpgradeJob.js";
import { auditPhotosJob } from "./auditPhotosJob.js";
import { deleteHomePhotosJob } from "./deleteHomePhotosJob.js";
import { pollGooglePurchasesJob } from "./pollGooglePurchasesJob.js";
import { sendCodeJob } from "./sendCodeJob.js";
import { sendMailJob } from "./sendMailJob.js";
import { storeDailyScoresJob } from "./storeDailyScoresJob.js";

export const jobs = [
  acknowledgePurchaseJob,
  anchorJob,
  anchorUpgradeJob,
  auditPhotosJob,
  deleteHomePhotosJob,
  pollGooglePurchasesJob,
  sendCodeJob,
  sendMailJob,
  storeDailyScoresJob,
];
