import { Router } from "express";
import { createBillingController } from "../controllers/billingController.js";
import { limitRate } from "../middleware/limitRate.js";

// Each Google receipt spends a call of the operator's API quota.
const RECEIPT_LIMIT = { name: "receipts", count: 120, windowSeconds: 60 * 60 };

export function createBillingRoutes(dependencies) {
  const controller = createBillingController(dependencies);
  return Router()
    .post("/billing/verify", limitRate(dependencies, RECEIPT_LIMIT), controller.verifyReceipt)
    .post("/billing/apple/notifications", controller.receiveAppleNotification);
}
