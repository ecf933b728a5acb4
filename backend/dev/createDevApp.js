import cors from "cors";
import express from "express";
import { createApp } from "../app.js";
import { createErrorHandler } from "../middleware/handleError.js";
import { devRouteFactories } from "./routes/index.js";

/** The production app behind the /dev routes, open to the browser preview's origin. */
export function createDevApp(dependencies, options) {
  const app = express();
  app.use(cors({ exposedHeaders: ["Retry-After", "Content-Disposition"], maxAge: 600 }));
  app.use("/dev", express.json());
  for (const createRoutes of devRouteFactories) app.use(createRoutes(dependencies));
  app.use(createErrorHandler(dependencies));
  app.use(createApp(dependencies, options));
  return app;
}
