import { applianceCues } from "./appliances.js";
import { buildingCues } from "./building.js";
import { climateAndPowerCues } from "./climateAndPower.js";
import { plumbingCues } from "./plumbing.js";

/**
 * By issue code: the vocabulary concepts that the fault is about, and its characteristic terms.
 * In `signs`, "not" stands for any negation, and stop words are ignored.
 * @type {Record<string, {subjects: string[], signs: string}>}
 */
export const ISSUE_CUES = {
  ...applianceCues,
  ...buildingCues,
  ...climateAndPowerCues,
  ...plumbingCues,
};
