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

  function createLimitError({ name, count, windowSeconds }, { msBeforeNext }) {
    return new ApiError(commonErrors.rateLimited, {
      message: `${name} allows ${count * multiplier} requests in ${windowSeconds} s`,
      details: { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) },
    });
  }

  /** Throws 429 when `key` has used up `limit`, without counting a use. */
  async function assertAvailable(limit, key) {
    const state = await getLimiter(limit).get(hashKey(key));
    if (state?.remainingPoints === 0) throw createLimitError(limit, state);
  }

  /**
   * Counts one use of `limit` by `key`, and throws 429 past it.
   * @param {RateLimit} limit
   */
  async function consume(limit, key) {
    try {
      await getLimiter(limit).consume(hashKey(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw createLimitError(limit, error);
    }
  }

  /** Takes back one use, for a limit that counts only failures. */
  function refund(limit, key) {
    return getLimiter(limit).reward(hashKey(key));
  }

  return { assertAvailable, consume, refund };
}
