import { Router } from "express";
import { createTransferController } from "../controllers/transferController.js";
import { limitRate } from "../middleware/limitRate.js";

// Each of these requests mails an address that the caller chose.
const MAIL_LIMIT = { name: "transfer-mail", count: 40, windowSeconds: 24 * 60 * 60 };

export function createTransferRoutes(dependencies) {
  const controller = createTransferController(dependencies);
  const limitMail = limitRate(dependencies, MAIL_LIMIT);
  return Router()
    .get("/transfers", controller.listTransfers)
    .post("/transfers", limitMail, controller.createTransfer)
    .patch("/transfers/:id", limitMail, controller.changeClosingDate)
    .post("/transfers/:id/accept", controller.acceptTransfer)
    .post("/transfers/:id/cancel", controller.cancelTransfer);
}
