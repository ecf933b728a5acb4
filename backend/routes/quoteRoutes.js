import { Router } from "express";
import { createQuoteController } from "../controllers/quoteController.js";
import { limitRate } from "../middleware/limitRate.js";

// Each quote and each revision mails the owner.
const QUOTE_LIMIT = { name: "quotes", count: 60, windowSeconds: 60 * 60 };

export function createQuoteRoutes(dependencies) {
  const controller = createQuoteController(dependencies);
  const limitQuotes = limitRate(dependencies, QUOTE_LIMIT);
  return Router()
    .get("/quotes", controller.listQuotes)
    .post("/quotes", limitQuotes, controller.createQuote)
    .patch("/quotes/:id", limitQuotes, controller.reviseQuote)
    .post("/quotes/:id/accept", controller.acceptQuote);
}
