import { Router } from "express";
import { createShareLinkController } from "../controllers/shareLinkController.js";

export function createShareLinkRoutes(dependencies) {
  const controller = createShareLinkController(dependencies);
  return Router()
    .get("/share-links", controller.listShareLinks)
    .post("/share-links", controller.createShareLink)
    .delete("/share-links/:id", controller.revokeShareLink);
}
