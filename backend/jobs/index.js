import { anchorJob } from "./anchorJob.js";
import { anchorUpgradeJob } from "./anchorUpgradeJob.js";

export const jobs = [anchorJob, anchorUpgradeJob];
