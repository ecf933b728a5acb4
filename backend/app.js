import { LIMITS } from "@homestamp/domain/limits";
import express from "express";
import helmet from "helmet";
import { createErrorHandler } from "./middleware/handleError.js";
import { createRequestLogger } from "./middleware/logRequests.js";
import { rejectUnstorableInput } from "./middleware/rejectUnstorableInput.js";
import { createContractValidator } from "./middleware/validateContract.js";
import { routeFactories } from "./routes/index.js";

function disableCaching(request, response, next) {
  response.set("Cache-Control", "no-store");
  next();
}

/**
 * @param {object} dependencies From `createDependencies`, or from a test.
 * @param {{validateResponses?: boolean}} [options] Tests also check responses against the contract.
 */
export function createApp(dependencies, { validateResponses = false } = {}) {
  const app = express();
  app.set("trust proxy", dependencies.config.trustedProxyCount);
  app.set("etag", false);

  app.use(createRequestLogger(dependencies), disableCaching);
  // A token or a share code guards each resource, and no cookie is used, so any origin may load it.
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  app.use(express.json({ limit: LIMITS.jsonBodyBytes }));
  app.use(createContractValidator(dependencies, { validateResponses }), rejectUnstorableInput);
  for (const createRoutes of routeFactories) app.use(createRoutes(dependencies));
  app.use(createErrorHandler(dependencies));
  return app;
}
