import { Router } from "express";
import { createActivityController } from "../controllers/activityController.js";

export function createActivityRoutes(dependencies) {
  const controller = createActivityController(dependencies);
  return Router()
    .get("/activities", controller.listActivities)
    .get("/activities/summary", controller.getSummary)
    .post("/activities/read", controller.markRead);
}
