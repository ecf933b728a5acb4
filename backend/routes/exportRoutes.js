import { Router } from "express";
import { createExportController } from "../controllers/exportController.js";
import { limitRate } from "../middleware/limitRate.js";

// Enough to export each of an account's homes twice.
const EXPORT_LIMIT = { name: "exports", count: 40, windowSeconds: 60 * 60 };

export function createExportRoutes(dependencies) {
  const controller = createExportController(dependencies);
  return Router().get(
    "/homes/:id/export",
    limitRate(dependencies, EXPORT_LIMIT),
    controller.exportHome,
  );
}
