import { confirmPendingAnchors } from "../services/anchoring/publishAnchors.js";
import { anchorJob } from "./anchorJob.js";

export const anchorUpgradeJob = {
  name: "upgrade-anchors",
  schedule: "30 * * * *",
  async run(dependencies) {
    try {
      await confirmPendingAnchors(dependencies);
    } finally {
      // Catches up when no server ran at midnight, or when that job ran out of retries.
      await anchorJob.run(dependencies);
    }
  },
};
