import { hash } from "node:crypto";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../errors/ApiError.js";
import { commonErrors } from "../errors/commonErrors.js";

/** @typedef {{name: string, count: number, windowSeconds: number}} RateLimit */

/** Counts in PostgreSQL, so that all API processes share each limit. */
export function createRateLimiter({ database, multiplier }) {
  const limitersByName = new Map();

  function getLimiter({ name, count, windowSeconds }) {
    if (!limitersByName.has(name)) {
      const limiter = new RateLimiterPostgres({
        storeClient: database.pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: count * multiplier,
        duration: windowSeconds,
      });
      limitersByName.set(name, limiter);
    }
    return limitersByName.get(name);
  }

  // A key can be an e-mail or client address, which the table has no need to hold.
  const hashKey = (key) => hash("sha256", String(key));

  /**
   * Counts one use of `limit` by `key`, and throws 429 past it.
   * @param {RateLimit} limit
   */
  async function consume(limit, key) {
    try {
      await getLimiter(limit).consume(hashKey(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ApiError(commonErrors.rateLimited, {
        message: `${limit.name} allows ${limit.count * multiplier} requests in ${limit.windowSeconds} s`,
        details: { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) },
      });
    }
  }

  /** Takes back one use, for a limit that counts only failures. */
  function refund(limit, key) {
    return getLimiter(limit).reward(hashKey(key));
  }

  return { consume, refund };
}
