import { Router } from "express";
import { createEntryController } from "../controllers/entryController.js";

export function createEntryRoutes(dependencies) {
  const controller = createEntryController(dependencies);
  return Router()
    .get("/entries", controller.listEntries)
    .post("/entries", controller.createEntry)
    .get("/entries/:id", controller.getEntry)
    .patch("/entries/:id", controller.updateEntry)
    .delete("/entries/:id", controller.deleteEntry)
    .post("/entries/:id/restore", controller.restoreEntry);
}
