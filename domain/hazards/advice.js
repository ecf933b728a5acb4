import { findIssue } from "../catalog/issues.js";

const KINDS_BY_ISSUE_CODE = {
  gas_leak: "gas",
  carbon_monoxide_exposure: "carbon_monoxide",
  flue_venting_failure: "carbon_monoxide",
  gas_burner_sooting: "carbon_monoxide",
  outlet_overheating: "electrical",
  wiring_damaged: "electrical",
  panel_arcing: "electrical",
  neutral_connection_loose: "electrical",
  electric_shock_fault: "electrical",
  water_in_electrical: "electrical",
  appliance_arcing: "electrical",
  foundation_wall_bowing: "structure",
  foundation_settlement: "structure",
  framing_damaged: "structure",
  ceiling_sagging: "structure",
  deck_structure_failing: "structure",
  chimney_leaning: "structure",
};

// Emergencies that are not a repair, and so have no catalog issue.
const HAZARDS_WITHOUT_ISSUE = {
  fire: {
    kind: "fire",
    issueCode: null,
    title: "Possible fire",
    advice: "Get everyone out, close the doors behind you and call 911 from outside.",
    emergencyCall: "911",
  },
  downed_power_line: {
    kind: "electrical",
    issueCode: null,
    title: "Damaged power line",
    advice: "Treat the line and anything it touches as live. Stay 35 feet away and call 911.",
    emergencyCall: "911",
  },
};

/**
 * @typedef {object} Hazard
 * @property {"gas" | "carbon_monoxide" | "fire" | "electrical" | "structure"} kind
 * @property {string | null} issueCode The guide that makes the area safe.
 * @property {string} title
 * @property {string} advice
 * @property {"911" | "gas_utility" | "electric_utility" | null} emergencyCall
 */

/**
 * @param {string} hazardCode A key of HAZARD_RULES; the code of every hazard issue is one.
 * @returns {Hazard}
 */
export function describeHazard(hazardCode) {
  const issue = findIssue(hazardCode);
  if (!issue) {
    return HAZARDS_WITHOUT_ISSUE[hazardCode];
  }
  return {
    kind: KINDS_BY_ISSUE_CODE[hazardCode],
    issueCode: hazardCode,
    title: issue.name,
    advice: issue.safetyNote,
    emergencyCall: issue.emergencyCall,
  };
}
