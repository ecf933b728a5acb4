import { Router } from "express";
import { createPhotoController } from "../controllers/photoController.js";
import { limitRate } from "../middleware/limitRate.js";

const UPLOAD_LIMIT = { name: "photo-uploads", count: 1000, windowSeconds: 60 * 60 };

export function createPhotoRoutes(dependencies) {
  const controller = createPhotoController(dependencies);
  return Router()
    .post("/photos", limitRate(dependencies, UPLOAD_LIMIT), controller.uploadPhoto)
    .get("/photos/:id", controller.getPhoto);
}
