import { Router } from "express";
import { anchorNow } from "../ledger/anchorNow.js";

export function createAnchorRoutes(dependencies) {
  return Router().post("/dev/anchor", async (request, response) => {
    const anchor = await anchorNow(dependencies);
    response.json({ ...anchor, headerSourceUrl: dependencies.config.ledger.headerSourceUrl });
  });
}
