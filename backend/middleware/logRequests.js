/** Logs the route template and never the URL, which can hold an address or a share code. */
export function createRequestLogger({ logger }) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("close", () => {
      logger.info(
        {
          method: request.method,
          route: request.openapi?.openApiRoute,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        "request completed",
      );
    });
    next();
  };
}
