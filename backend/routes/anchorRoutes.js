import { Router } from "express";
import { createAnchorController } from "../controllers/anchorController.js";

export function createAnchorRoutes(dependencies) {
  return Router().get("/anchors", createAnchorController(dependencies).listAnchors);
}
