import { billingRoutes } from "./billingRoutes";
import { diagnosisRoutes } from "./diagnosisRoutes";
import { guideRoutes } from "./guideRoutes";
import { recordRoutes } from "./recordRoutes";

export const routeGroups = [billingRoutes, diagnosisRoutes, guideRoutes, recordRoutes];
