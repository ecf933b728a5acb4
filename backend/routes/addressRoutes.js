import { Router } from "express";
import { createAddressController } from "../controllers/addressController.js";
import { limitRate } from "../middleware/limitRate.js";

// Suggestions follow keystrokes; a lookup follows a press.
const SUGGESTION_LIMIT = { name: "address-suggestions", count: 600, windowSeconds: 60 };
const LOOKUP_LIMIT = { name: "address-lookups", count: 300, windowSeconds: 60 };

export function createAddressRoutes(dependencies) {
  const controller = createAddressController(dependencies);
  return Router()
    .get("/addresses", limitRate(dependencies, SUGGESTION_LIMIT), controller.listSuggestions)
    .get("/lookup", limitRate(dependencies, LOOKUP_LIMIT), controller.lookUpAddress);
}
