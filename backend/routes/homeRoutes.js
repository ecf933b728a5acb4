import { Router } from "express";
import { createHomeController } from "../controllers/homeController.js";

export function createHomeRoutes(dependencies) {
  const controller = createHomeController(dependencies);
  return Router()
    .get("/homes", controller.listHomes)
    .post("/homes", controller.createHome)
    .post("/homes/claims", controller.claimAddress)
    .get("/homes/:id", controller.getHome)
    .patch("/homes/:id", controller.updateHome)
    .delete("/homes/:id", controller.deleteHome)
    .get("/homes/:id/changes", controller.listChanges);
}
