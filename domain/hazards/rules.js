import { COMBUSTION_RULES } from "./rules/combustion.js";
import { ELECTRICAL_RULES } from "./rules/electrical.js";
import { GAS_AND_FIRE_RULES } from "./rules/gasAndFire.js";
import { STRUCTURE_RULES } from "./rules/structure.js";

/**
 * A rule matches when each term of `all` occurs within `within` tokens of the first term, and no
 * concept of `unless` occurs nearby. A term lists alternative concepts, separated by spaces.
 * @typedef {{all: string[], within?: number, unless?: string}} HazardRule
 */

/** @type {Record<string, HazardRule[]>} By hazard code, most urgent first. */
export const HAZARD_RULES = {
  ...GAS_AND_FIRE_RULES,
  ...ELECTRICAL_RULES,
  ...COMBUSTION_RULES,
  ...STRUCTURE_RULES,
};
