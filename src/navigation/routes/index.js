import { recordRoutes } from "./recordRoutes";

export const routeGroups = [recordRoutes];
