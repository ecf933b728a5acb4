import { anchorJob } from "./anchorJob.js";
import { anchorUpgradeJob } from "./anchorUpgradeJob.js";
import { deleteHomePhotosJob } from "./deleteHomePhotosJob.js";
import { sendCodeJob } from "./sendCodeJob.js";
import { sendMailJob } from "./sendMailJob.js";
import { storeDailyScoresJob } from "./storeDailyScoresJob.js";

export const jobs = [
  anchorJob,
  anchorUpgradeJob,
  deleteHomePhotosJob,
  sendCodeJob,
  sendMailJob,
  storeDailyScoresJob,
];
