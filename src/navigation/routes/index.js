import { accountRoutes } from "./accountRoutes";
import { authRoutes } from "./authRoutes";
import { billingRoutes } from "./billingRoutes";
import { diagnosisRoutes } from "./diagnosisRoutes";
import { guideRoutes } from "./guideRoutes";
import { onboardingRoutes } from "./onboardingRoutes";
import { recordRoutes } from "./recordRoutes";

export const routeGroups = [
  accountRoutes,
  authRoutes,
  billingRoutes,
  diagnosisRoutes,
  guideRoutes,
  onboardingRoutes,
  recordRoutes,
];
