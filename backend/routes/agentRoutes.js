import { Router } from "express";
import { createAgentController } from "../controllers/agentController.js";
import { limitRate } from "../middleware/limitRate.js";

const MESSAGE_LIMIT = { name: "agentMessages", count: 1000, windowSeconds: 60 * 60 };

export function createAgentRoutes(dependencies) {
  const controller = createAgentController(dependencies);
  return Router()
    .get("/agent/messages", controller.listMessages)
    .post("/agent/messages", limitRate(dependencies, MESSAGE_LIMIT), controller.createMessage)
    .delete("/agent/messages", controller.deleteMessages);
}
