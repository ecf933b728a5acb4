import { createAccountRoutes } from "./accountRoutes.js";
import { createActivityRoutes } from "./activityRoutes.js";
import { createAddressRoutes } from "./addressRoutes.js";
import { createAgentRoutes } from "./agentRoutes.js";
import { createAnchorRoutes } from "./anchorRoutes.js";
import { createAuthRoutes } from "./authRoutes.js";
import { createBillingRoutes } from "./billingRoutes.js";
import { createDiagnosisRoutes } from "./diagnosisRoutes.js";
import { createEntryRoutes } from "./entryRoutes.js";
import { createExportRoutes } from "./exportRoutes.js";
import { createHealthRoutes } from "./healthRoutes.js";
import { createHomeRoutes } from "./homeRoutes.js";
import { createImportRoutes } from "./importRoutes.js";
import { createPassportRoutes } from "./passportRoutes.js";
import { createPhotoRoutes } from "./photoRoutes.js";
import { createProRoutes } from "./proRoutes.js";
import { createQuoteRoutes } from "./quoteRoutes.js";
import { createReadingRoutes } from "./readingRoutes.js";
import { createRequestRoutes } from "./requestRoutes.js";
import { createShareLinkRoutes } from "./shareLinkRoutes.js";
import { createSystemRoutes } from "./systemRoutes.js";
import { createTaskRoutes } from "./taskRoutes.js";
import { createTransferRoutes } from "./transferRoutes.js";

export const routeFactories = [
  createAccountRoutes,
  createActivityRoutes,
  createAddressRoutes,
  createAgentRoutes,
  createAnchorRoutes,
  createAuthRoutes,
  createBillingRoutes,
  createDiagnosisRoutes,
  createEntryRoutes,
  createExportRoutes,
  createHealthRoutes,
  createHomeRoutes,
  createImportRoutes,
  createPassportRoutes,
  createPhotoRoutes,
  createProRoutes,
  createQuoteRoutes,
  createReadingRoutes,
  createRequestRoutes,
  createShareLinkRoutes,
  createSystemRoutes,
  createTaskRoutes,
  createTransferRoutes,
];
