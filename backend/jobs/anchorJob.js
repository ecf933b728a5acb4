import { createDailyAnchor } from "../services/anchoring/createAnchor.js";
import { stampPendingAnchors } from "../services/anchoring/publishAnchors.js";

export const anchorJob = {
  name: "anchor-records",
  schedule: "0 0 * * *",
  runsAtStartup: true,
  options: { retryLimit: 5, retryDelay: 60, retryBackoff: true },
  async run(dependencies) {
    await createDailyAnchor(dependencies);
    await stampPendingAnchors(dependencies);
  },
};
