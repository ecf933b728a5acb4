import { addressSample } from "./addressSample.js";
import { anchorSample } from "./anchorSample.js";
import { diagnosisSample } from "./diagnosisSample.js";
import { ownerSample } from "./ownerSample.js";
import { proSample } from "./proSample.js";
import { requestSample } from "./requestSample.js";

/** In insertion order: a sample may use the rows of an earlier one. */
export const samples = [
  addressSample,
  ownerSample,
  proSample,
  requestSample,
  diagnosisSample,
  anchorSample,
];
