const UNLIKELY_FACTOR = 0.2;
const WORN_FACTOR = 1.5;

const GAS_FURNACE_ISSUE_CODES = ["furnace_ignition_failure", "furnace_flame_sensor_dirty"];

// A label can be incomplete, so it lowers an issue without excluding it, and never lowers a hazard.
const LABEL_RULES = [
  {
    kind: "water_heater",
    pattern: /electric|heat pump/i,
    unlikelyCodes: ["water_heater_pilot_out"],
  },
  { kind: "water_heater", pattern: /gas|propane/i, unlikelyCodes: ["water_heater_element_failed"] },
  {
    kind: "water_heater",
    pattern: /tankless/i,
    unlikelyCodes: ["water_heater_tank_leak", "hot_water_odor"],
  },
  { kind: "hvac", pattern: /electric|heat pump/i, unlikelyCodes: GAS_FURNACE_ISSUE_CODES },
];

const WEAR_ISSUE_CODES_BY_KIND = {
  roof: ["roof_worn_out", "roof_leak"],
  water_heater: ["water_heater_tank_leak", "water_heater_sediment"],
  hvac: ["blower_motor_failed", "ac_refrigerant_leak"],
  plumbing: ["hidden_pipe_leak", "shutoff_valve_faulty"],
};

function matchesEverySystem(systems, { kind, pattern }) {
  const systemsOfKind = systems.filter((system) => system.kind === kind);
  return systemsOfKind.length > 0 && systemsOfKind.every((system) => pattern.test(system.label));
}

/**
 * @param {{kind: string, label: string, health?: string | null}[]} systems
 * @returns {Map<string, number>} A likelihood factor for each issue code that the systems bear on.
 */
export function getSystemFactors(systems) {
  const wornCodes = systems
    .filter((system) => system.health === "replace_soon")
    .flatMap((system) => WEAR_ISSUE_CODES_BY_KIND[system.kind] ?? []);
  const unlikelyCodes = LABEL_RULES.filter((rule) => matchesEverySystem(systems, rule)).flatMap(
    (rule) => rule.unlikelyCodes,
  );
  return new Map([
    ...wornCodes.map((issueCode) => [issueCode, WORN_FACTOR]),
    ...unlikelyCodes.map((issueCode) => [issueCode, UNLIKELY_FACTOR]),
  ]);
}
