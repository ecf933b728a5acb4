import { Router } from "express";
import { createReadingController } from "../controllers/readingController.js";
import { limitRate } from "../middleware/limitRate.js";

const READING_LIMIT = { name: "photo-readings", count: 120, windowSeconds: 60 * 60 };

export function createReadingRoutes(dependencies) {
  const controller = createReadingController(dependencies);
  return Router()
    .use("/readings", limitRate(dependencies, READING_LIMIT))
    .post("/readings/receipt", controller.readReceipt)
    .post("/readings/label", controller.readLabel);
}
