import { Router } from "express";
import { createTaskController } from "../controllers/taskController.js";

export function createTaskRoutes(dependencies) {
  const controller = createTaskController(dependencies);
  return Router()
    .get("/tasks", controller.listTasks)
    .post("/tasks", controller.createTask)
    .patch("/tasks/:id", controller.updateTask)
    .delete("/tasks/:id", controller.archiveTask);
}
