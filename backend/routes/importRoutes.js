import { Router } from "express";
import { createImportController } from "../controllers/importController.js";
import { limitRate } from "../middleware/limitRate.js";

// Each correction of a column in the preview is a request.
const IMPORT_LIMIT = { name: "imports", count: 300, windowSeconds: 60 * 60 };

export function createImportRoutes(dependencies) {
  const controller = createImportController(dependencies);
  return Router().post(
    "/homes/:id/imports",
    limitRate(dependencies, IMPORT_LIMIT),
    controller.importEntries,
  );
}
