import { Router } from "express";
import { createAuthController } from "../controllers/authController.js";
import { limitRate } from "../middleware/limitRate.js";

const CLIENT_LIMIT = { name: "auth-requests", count: 300, windowSeconds: 15 * 60 };

export function createAuthRoutes(dependencies) {
  const controller = createAuthController(dependencies);
  return Router()
    .use("/auth", limitRate(dependencies, CLIENT_LIMIT))
    .post("/auth/signup", controller.signUp)
    .post("/auth/login", controller.logIn)
    .post("/auth/code/request", controller.requestCode)
    .post("/auth/code/verify", controller.logInWithCode)
    .post("/auth/password/reset", controller.resetPassword)
    .post("/auth/logout", controller.logOut);
}
