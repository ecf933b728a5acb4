import { Router } from "express";
import { createHealthController } from "../controllers/healthController.js";

export function createHealthRoutes(dependencies) {
  const controller = createHealthController(dependencies);
  return Router().get("/health", controller.getHealth);
}
