import { Router } from "express";
import { createProController } from "../controllers/proController.js";

export function createProRoutes(dependencies) {
  const controller = createProController(dependencies);
  return Router()
    .get("/pro/profile", controller.getProfile)
    .put("/pro/profile", controller.saveProfile)
    .post("/pro-matches", controller.listMatches);
}
