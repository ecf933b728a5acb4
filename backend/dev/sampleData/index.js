import { anchorSample } from "./anchorSample.js";

/** In insertion order: a sample may use the rows of an earlier one. */
export const samples = [anchorSample];
