import { Router } from "express";
import { contentSecurityPolicy } from "helmet";
import { createPassportController } from "../controllers/passportController.js";
import { createPassportPageController } from "../controllers/passportPageController.js";
import { limitRate } from "../middleware/limitRate.js";
import { requireShareLink } from "../middleware/requireShareLink.js";

// Each of these requests hashes a whole record.
const VERIFICATION_LIMIT = { name: "passport-verifications", count: 240, windowSeconds: 60 };
const DOWNLOAD_LIMIT = { name: "passport-downloads", count: 60, windowSeconds: 10 * 60 };

// The pages have no script.
const pagePolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    styleSrc: "'self'",
    fontSrc: "'self'",
    imgSrc: ["'self'", "data:"],
    formAction: "'self'",
    baseUri: "'none'",
    frameAncestors: "'none'",
  },
});

export function createPassportRoutes(dependencies) {
  const api = createPassportController(dependencies);
  const pages = createPassportPageController(dependencies);
  const requireLink = requireShareLink(dependencies);
  const limitVerifications = limitRate(dependencies, VERIFICATION_LIMIT);
  const limitDownloads = limitRate(dependencies, DOWNLOAD_LIMIT);

  return Router()
    .get("/homes/:id/passport", limitVerifications, api.getPassportStatus)
    .get("/verify/:code", requireLink, limitVerifications, api.verifyPassport)
    .get("/verify/:code/report.pdf", requireLink, limitDownloads, api.downloadPassportReport)
    .get("/verify/:code/bundle.zip", requireLink, limitDownloads, api.downloadProofBundle)
    .get("/verify/:code/photos/:id", requireLink, api.getSharedPhoto)
    .get("/passport", pagePolicy, pages.getCodePage)
    .get("/passport/assets/:fileName", pages.getPageAsset)
    .get(
      "/passport/:code",
      pagePolicy,
      requireLink,
      limitVerifications,
      pages.getPassportPage,
      pages.sendProblemPage,
    );
}
