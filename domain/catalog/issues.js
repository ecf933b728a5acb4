import { getTradeForSpecialist } from "../trades.js";
import { cookingIssues } from "./appliances/cooking.js";
import { dishwasherIssues } from "./appliances/dishwashers.js";
import { dryerIssues } from "./appliances/dryers.js";
import { refrigeratorIssues } from "./appliances/refrigerators.js";
import { washerIssues } from "./appliances/washers.js";
import { circuitIssues } from "./electrical/circuits.js";
import { electricalHazardIssues } from "./electrical/hazards.js";
import { fixtureIssues } from "./electrical/fixtures.js";
import { doorIssues } from "./general/doors.js";
import { floorIssues } from "./general/floors.js";
import { wallIssues } from "./general/walls.js";
import { airflowIssues } from "./hvac/airflow.js";
import { coolingIssues } from "./hvac/cooling.js";
import { gasAndFumeIssues } from "./hvac/gasAndFumes.js";
import { heatingIssues } from "./hvac/heating.js";
import { pestIssues } from "./pests/pests.js";
import { drainIssues } from "./plumbing/drains.js";
import { faucetIssues } from "./plumbing/faucets.js";
import { pipeIssues } from "./plumbing/pipes.js";
import { pumpIssues } from "./plumbing/pumps.js";
import { toiletIssues } from "./plumbing/toilets.js";
import { waterHeaterIssues } from "./plumbing/waterHeaters.js";
import { gutterIssues } from "./roofing/gutters.js";
import { roofIssues } from "./roofing/roof.js";
import { concreteAndMoistureIssues } from "./structure/concreteAndMoisture.js";
import { structuralHazardIssues } from "./structure/hazards.js";
import { garageDoorIssues } from "./windowsAndGarage/garageDoors.js";
import { windowIssues } from "./windowsAndGarage/windows.js";

/**
 * @typedef {object} Issue
 * @property {string} code
 * @property {string} name Short enough for a heading.
 * @property {string} summary The symptom, in a homeowner's words.
 * @property {string | null} systemKind
 * @property {string} specialist
 * @property {string} trade Code of the hireable trade that covers `specialist`.
 * @property {"low" | "medium" | "high" | "hazard"} urgency
 * @property {string | null} part Null when the repair needs no part.
 * @property {number} priceLowCents US national price with a pro, parts and labor.
 * @property {number} priceHighCents
 * @property {number | null} diyCostCents Null when `isDiySafe` is false.
 * @property {number} durationMinutes Working time for `steps`.
 * @property {boolean} isDiySafe When false, `steps` only check, contain or make safe.
 * @property {boolean} disturbsSurfaces Whether the repair can release lead or asbestos.
 * @property {"911" | "gas_utility" | "electric_utility" | null} emergencyCall The call to make first.
 * @property {string[]} tools
 * @property {string} safetyNote
 * @property {{title: string, detail: string}[]} steps
 */

/** @type {Issue[]} */
export const ISSUES = [
  ...toiletIssues,
  ...faucetIssues,
  ...drainIssues,
  ...pipeIssues,
  ...pumpIssues,
  ...waterHeaterIssues,
  ...coolingIssues,
  ...airflowIssues,
  ...heatingIssues,
  ...gasAndFumeIssues,
  ...electricalHazardIssues,
  ...circuitIssues,
  ...fixtureIssues,
  ...roofIssues,
  ...gutterIssues,
  ...refrigeratorIssues,
  ...dishwasherIssues,
  ...washerIssues,
  ...dryerIssues,
  ...cookingIssues,
  ...wallIssues,
  ...floorIssues,
  ...doorIssues,
  ...windowIssues,
  ...garageDoorIssues,
  ...structuralHazardIssues,
  ...concreteAndMoistureIssues,
  ...pestIssues,
].map((issue) => ({ ...issue, trade: getTradeForSpecialist(issue.specialist).code }));

const ISSUES_BY_CODE = new Map(ISSUES.map((issue) => [issue.code, issue]));

// The US banned lead in residential paint in 1978.
const LEAD_PAINT_BAN_YEAR = 1978;

/** @returns {Issue | undefined} */
export function findIssue(code) {
  return ISSUES_BY_CODE.get(code);
}

/**
 * @param {Issue} issue
 * @param {number | null} [yearBuilt] An unknown year gets the caution, since the home may be older.
 */
export function needsLeadCaution(issue, yearBuilt) {
  return issue.disturbsSurfaces && (!yearBuilt || yearBuilt < LEAD_PAINT_BAN_YEAR);
}
