import { createAnchorRoutes } from "./anchorRoutes.js";

export const devRouteFactories = [createAnchorRoutes];
