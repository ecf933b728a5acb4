const MARCH = 3;
const APRIL = 4;
const MAY = 5;
const JUNE = 6;
const SEPTEMBER = 9;
const OCTOBER = 10;
const NOVEMBER = 11;

const FURNACES = ["gas_furnace", "electric_furnace", "oil_furnace"];

function everyMonths(intervalCount) {
  return { intervalCount, intervalUnit: "month" };
}

function everyYears(intervalCount) {
  return { intervalCount, intervalUnit: "year" };
}

/**
 * The starter plan. A template with a `kind` applies to each system of that kind, narrowed by
 * `subtypes`, where null is an unknown subtype. One without applies to the home. `months` makes it
 * seasonal. Titles and notes are in the app's locale files, under the template's code.
 */
export const TASK_TEMPLATES = [
  { code: "test_alarms", ...everyMonths(1) },
  {
    code: "change_filter",
    kind: "hvac",
    subtypes: [...FURNACES, "heat_pump"],
    ...everyMonths(3),
  },
  {
    code: "service_heating",
    kind: "hvac",
    subtypes: [...FURNACES, "boiler", "heat_pump", null],
    months: [SEPTEMBER],
    ...everyYears(1),
  },
  {
    code: "service_cooling",
    kind: "hvac",
    subtypes: ["central_air", "heat_pump"],
    months: [MAY],
    ...everyYears(1),
  },
  { code: "clear_gutters", kind: "roof", months: [MAY, NOVEMBER], ...everyMonths(6) },
  { code: "check_roof", kind: "roof", months: [APRIL], ...everyYears(1) },
  { code: "flush_water_heater", kind: "water_heater", ...everyYears(1) },
  { code: "test_gfci", kind: "electrical", subtypes: ["service_panel", null], ...everyMonths(6) },
  { code: "test_main_shutoff", months: [JUNE], ...everyYears(1) },
  { code: "drain_outdoor_faucets", months: [OCTOBER], ...everyYears(1) },
  { code: "seal_drafts", months: [OCTOBER], ...everyYears(1) },
  {
    code: "test_sump_pump",
    kind: "plumbing",
    subtypes: ["sump_pump"],
    months: [MARCH],
    ...everyYears(1),
  },
  { code: "pump_septic_tank", kind: "plumbing", subtypes: ["septic_system"], ...everyYears(3) },
  { code: "vacuum_coils", kind: "appliance", subtypes: ["refrigerator"], ...everyMonths(6) },
  { code: "clean_dishwasher", kind: "appliance", subtypes: ["dishwasher"], ...everyMonths(3) },
  { code: "clean_dryer_duct", kind: "appliance", subtypes: ["dryer"], ...everyYears(1) },
  { code: "check_washer_hoses", kind: "appliance", subtypes: ["washer"], ...everyYears(1) },
];
