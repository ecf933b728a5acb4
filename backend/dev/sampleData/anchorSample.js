import { anchorNow } from "../ledger/anchorNow.js";

export const anchorSample = { name: "anchor", add: anchorNow };
