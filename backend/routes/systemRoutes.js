import { Router } from "express";
import { createSystemController } from "../controllers/systemController.js";

export function createSystemRoutes(dependencies) {
  const controller = createSystemController(dependencies);
  return Router()
    .get("/systems", controller.listSystems)
    .post("/systems", controller.createSystem)
    .patch("/systems/:id", controller.updateSystem)
    .delete("/systems/:id", controller.archiveSystem);
}
