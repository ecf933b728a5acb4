/** Middleware that counts each request against `limit`, per user or else per client address. */
export function limitRate({ rateLimiter }, limit) {
  return async (request, response, next) => {
    await rateLimiter.consume(limit, request.user?.id ?? request.ip);
    next();
  };
}
