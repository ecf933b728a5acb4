import { createAnchorRoutes } from "./anchorRoutes.js";
import { createMailRoutes } from "./mailRoutes.js";

export const devRouteFactories = [createAnchorRoutes, createMailRoutes];
