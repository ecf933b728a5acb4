import { pollGooglePurchases } from "../services/billing/pollGooglePurchases.js";

export const pollGooglePurchasesJob = {
  name: "poll-google-purchases",
  schedule: "*/15 * * * *",
  options: { policy: "stately", retryLimit: 0, expireInHours: 6 },
  run: pollGooglePurchases,
};
