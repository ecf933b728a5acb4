import { sendCodeJob } from "../../jobs/sendCodeJob.js";

// Each code allows 5 attempts, so these limits also bound a brute-force search: 100 a day.
const CODE_LIMITS = [
  { name: "codes-per-quarter-hour", count: 5, windowSeconds: 15 * 60 },
  { name: "codes-per-day", count: 20, windowSeconds: 24 * 60 * 60 },
];

export async function consumeCodeLimits({ rateLimiter }, email) {
  for (const limit of CODE_LIMITS) await rateLimiter.consume(limit, email);
}

export async function requestEmailCode(dependencies, email) {
  await consumeCodeLimits(dependencies, email);
  await dependencies.jobQueue.enqueue(sendCodeJob, { email });
}
