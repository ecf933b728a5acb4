import { createAnchorRoutes } from "./anchorRoutes.js";
import { createMailRoutes } from "./mailRoutes.js";
import { createPlanRoutes } from "./planRoutes.js";

export const devRouteFactories = [createAnchorRoutes, createMailRoutes, createPlanRoutes];
