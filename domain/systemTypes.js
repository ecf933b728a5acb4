export const SYSTEM_KINDS = ["roof", "hvac", "water_heater", "electrical", "plumbing", "appliance"];

function defineType(lifeYears, lowDollars, highDollars) {
  return { lifeYears, costLowCents: lowDollars * 100, costHighCents: highDollars * 100 };
}

// Expected life and US national replacement cost. docs/score.md says how reliable they are.
// `general` applies when the subtype is unknown.
const TYPES_BY_KIND = {
  roof: {
    general: defineType(25, 7000, 14500),
    subtypes: {
      three_tab_shingle: defineType(20, 7000, 11000),
      architectural_shingle: defineType(30, 11000, 24000),
      metal_roof: defineType(50, 11000, 24000),
      wood_shake: defineType(25, 14000, 28000),
      tile_or_slate: defineType(75, 24000, 60000),
      rubber_membrane: defineType(20, 7000, 14500),
    },
  },
  hvac: {
    general: defineType(18, 3800, 7900),
    subtypes: {
      gas_furnace: defineType(18, 2800, 6500),
      electric_furnace: defineType(15, 2000, 5500),
      oil_furnace: defineType(20, 4500, 9000),
      boiler: defineType(25, 4000, 10000),
      heat_pump: defineType(15, 4200, 12000),
      central_air: defineType(15, 3800, 7900),
      room_air_conditioner: defineType(10, 250, 800),
      room_heater: defineType(20, 800, 3500),
    },
  },
  water_heater: {
    general: defineType(11, 900, 2500),
    subtypes: {
      gas_tank: defineType(10, 1200, 2500),
      electric_tank: defineType(11, 900, 2000),
      tankless: defineType(20, 1200, 5500),
      heat_pump_tank: defineType(12, 1800, 6000),
    },
  },
  electrical: {
    general: defineType(50, 1250, 3000),
    subtypes: {
      service_panel: defineType(50, 1250, 3000),
      copper_wiring: defineType(100, 4000, 15000),
    },
  },
  plumbing: {
    general: defineType(50, 4000, 15000),
    subtypes: {
      copper_pipe: defineType(70, 4000, 15000),
      pex_pipe: defineType(40, 4000, 15000),
      galvanized_pipe: defineType(40, 4000, 15000),
      septic_system: defineType(25, 5000, 15000),
      sump_pump: defineType(8, 500, 1400),
    },
  },
  appliance: {
    general: defineType(12, 500, 1500),
    subtypes: {
      refrigerator: defineType(13, 800, 2700),
      dishwasher: defineType(9, 600, 1400),
      range: defineType(14, 650, 2000),
      washer: defineType(10, 600, 1500),
      dryer: defineType(13, 550, 1400),
      microwave: defineType(9, 150, 600),
      freezer: defineType(11, 300, 1000),
      disposal: defineType(12, 200, 600),
    },
  },
};

// A label is record data that the owner can rename. The server creates these systems too.
const HVAC_BY_HEATING_TYPE = {
  forced_air: { subtype: "gas_furnace", label: "Furnace" },
  heat_pump: { subtype: "heat_pump", label: "Heat pump" },
  hot_water: { subtype: "boiler", label: "Boiler" },
  steam: { subtype: "boiler", label: "Boiler" },
  electric: { subtype: "room_heater", label: "Electric heat" },
  wall_unit: { subtype: "room_heater", label: "Wall heater" },
};
const UNKNOWN_HVAC = { subtype: null, label: "Heating and cooling" };

function getSystemType(kind, subtype) {
  const { general, subtypes } = TYPES_BY_KIND[kind];
  return getSubtypes(kind).includes(subtype) ? subtypes[subtype] : general;
}

export function getSubtypes(kind) {
  return Object.keys(TYPES_BY_KIND[kind].subtypes);
}

export function getDefaultLifeYears(kind, subtype) {
  return getSystemType(kind, subtype).lifeYears;
}

export function getReplacementCost(kind, subtype) {
  const { costLowCents, costHighCents } = getSystemType(kind, subtype);
  return { costLowCents, costHighCents };
}

function createSystem({ kind, subtype = null, label, installYear = null }) {
  return {
    kind,
    subtype,
    label,
    installYear,
    expectedLifeYears: getDefaultLifeYears(kind, subtype),
  };
}

/** The five systems that every home starts with, without ids. */
export function createMajorSystems({ heating, roofYear, hvacYear }) {
  const hvac = HVAC_BY_HEATING_TYPE[heating] ?? UNKNOWN_HVAC;
  return [
    createSystem({ kind: "roof", label: "Roof", installYear: roofYear }),
    createSystem({ kind: "hvac", ...hvac, installYear: hvacYear }),
    createSystem({ kind: "water_heater", label: "Water heater" }),
    createSystem({ kind: "electrical", label: "Electrical" }),
    createSystem({ kind: "plumbing", label: "Plumbing" }),
  ];
}
