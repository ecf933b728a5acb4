import { Router } from "express";
import { createAccountController } from "../controllers/accountController.js";
import { limitRate } from "../middleware/limitRate.js";

const EMAIL_CHANGE_LIMIT = { name: "email-changes", count: 10, windowSeconds: 60 * 60 };

export function createAccountRoutes(dependencies) {
  const controller = createAccountController(dependencies);
  return Router()
    .get("/me", controller.getMe)
    .put("/me/email", limitRate(dependencies, EMAIL_CHANGE_LIMIT), controller.changeEmail)
    .post("/me/email/verification", controller.verifyEmail)
    .put("/me/password", controller.changePassword)
    .post("/me/deletion", controller.deleteAccount);
}
