import { accountRoutes } from "./accountRoutes";
import { agentRoutes } from "./agentRoutes";
import { authRoutes } from "./authRoutes";
import { billingRoutes } from "./billingRoutes";
import { dashboardRoutes } from "./dashboardRoutes";
import { diagnosisRoutes } from "./diagnosisRoutes";
import { guideRoutes } from "./guideRoutes";
import { importExportRoutes } from "./importExportRoutes";
import { onboardingRoutes } from "./onboardingRoutes";
import { passportRoutes } from "./passportRoutes";
import { recordRoutes } from "./recordRoutes";
import { requestRoutes } from "./requestRoutes";
import { systemRoutes } from "./systemRoutes";
import { taskRoutes } from "./taskRoutes";

export const routeGroups = [
  accountRoutes,
  agentRoutes,
  authRoutes,
  billingRoutes,
  dashboardRoutes,
  diagnosisRoutes,
  guideRoutes,
  importExportRoutes,
  onboardingRoutes,
  passportRoutes,
  recordRoutes,
  requestRoutes,
  systemRoutes,
  taskRoutes,
];
