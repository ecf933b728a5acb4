import { completeDueTransfers } from "../services/transfers/completeTransfer.js";

/** Hourly, because a closing date begins at a different hour in each time zone. */
export const completeTransfersJob = {
  name: "complete-transfers",
  schedule: "1 * * * *",
  runsAtStartup: true,
  options: { retryLimit: 3 },
  run: completeDueTransfers,
};
