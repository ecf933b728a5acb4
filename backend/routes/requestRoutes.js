import { Router } from "express";
import { createRequestController } from "../controllers/requestController.js";
import { limitRate } from "../middleware/limitRate.js";

const DAY_SECONDS = 24 * 60 * 60;
// Each request mails up to three pros.
const REQUEST_LIMIT = { name: "pro-requests", count: 30, windowSeconds: DAY_SECONDS };
const INVOICE_LIMIT = { name: "invoice-uploads", count: 200, windowSeconds: DAY_SECONDS };

export function createRequestRoutes(dependencies) {
  const controller = createRequestController(dependencies);
  return Router()
    .get("/pro/requests", controller.listProRequests)
    .get("/requests", controller.listOwnerRequests)
    .post("/requests", limitRate(dependencies, REQUEST_LIMIT), controller.createRequest)
    .get("/requests/:id", controller.getRequest)
    .post("/requests/:id/cancel", controller.cancelRequest)
    .post("/requests/:id/decline", controller.declineRequest)
    .post("/requests/:id/invoice", limitRate(dependencies, INVOICE_LIMIT), controller.uploadInvoice)
    .post("/requests/:id/complete", controller.completeJob)
    .get("/requests/:id/photos/:photoId", controller.getPhoto);
}
