import { confirmPendingAnchors } from "../services/anchoring/publishAnchors.js";
import { anchorJob } from "./anchorJob.js";

export const anchorUpgradeJob = {
  name: "upgrade-anchors",
  schedule: "30 * * * *",
  // The next hourly run is the retry.
  options: { retryLimit: 0 },
  async run(dependencies) {
    await confirmPendingAnchors(dependencies);
    // Catches up when the midnight job was missed or ran out of retries.
    await anchorJob.run(dependencies);
  },
};
