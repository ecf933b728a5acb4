/**
 * Things that owners call by several names. An entry about a topic is also about its `parent`.
 * `parts` are words that suggest the topic in an entry that has no system and names no topic.
 * A key that is also a system's kind or subtype covers the entries of such systems.
 */
export const TOPICS = {
  roof: {
    label: "the roof",
    names: "roof, roofing, reroof",
    parts: "shingle, flashing, skylight, ridge cap, ridge vent",
  },
  hvac: {
    label: "heating and cooling",
    names: "hvac, heating and cooling, heating and air, climate control",
    parts: "thermostat, duct, ductwork, air handler, blower motor, air filter, merv, humidifier",
  },
  heating: { label: "heating", parent: "hvac", names: "heating, heat", parts: "radiator" },
  furnace: {
    label: "the furnace",
    parent: "heating",
    names: "furnace",
    parts: "igniter, ignitor, flame sensor, heat exchanger, inducer",
  },
  boiler: { label: "the boiler", parent: "heating", names: "boiler" },
  heat_pump: {
    label: "the heat pump",
    parent: "heating",
    names: "heat pump, heatpump, mini split, minisplit",
  },
  central_air: {
    label: "air conditioning",
    parent: "hvac",
    names:
      "ac, air conditioner, air conditioning, airconditioner, aircon, air con, central air, cooling",
    parts: "refrigerant, freon, condenser, evaporator",
  },
  water_heater: {
    label: "the water heater",
    names: `water heater, waterheater, hot water heater, hot water tank, water tank, hot water,
      heat pump water heater`,
    parts: "anode, tankless",
  },
  electrical: {
    label: "electrical work",
    names: "electrical, electrics",
    parts: `outlet, breaker, wiring, rewire, gfci, light switch, dimmer, light fixture, ceiling fan,
      service panel, subpanel, ev charger, surge protector`,
  },
  plumbing: {
    label: "plumbing",
    names: "plumbing",
    parts: `pipe, repipe, faucet, toilet, sink, drain, sewer, septic, sump pump, shower valve,
      showerhead, shower head, spigot, hose bib, water line, flapper, p trap, shutoff valve, rooter`,
  },
  appliance: { label: "appliances", names: "appliance" },
  refrigerator: { label: "the refrigerator", parent: "appliance", names: "refrigerator, fridge" },
  dishwasher: { label: "the dishwasher", parent: "appliance", names: "dishwasher, dish washer" },
  range: { label: "the range", parent: "appliance", names: "range, stove, oven, cooktop" },
  washer: { label: "the washer", parent: "appliance", names: "washer, washing machine" },
  dryer: { label: "the dryer", parent: "appliance", names: "dryer, drier" },
  microwave: { label: "the microwave", parent: "appliance", names: "microwave, microwave oven" },
  freezer: { label: "the freezer", parent: "appliance", names: "freezer" },
  disposal: { label: "the disposal", parent: "appliance", names: "garbage disposal, disposal" },
  plumber: { label: "plumbers", parent: "plumbing", names: "plumber", isTrade: true },
  electrician: { label: "electricians", parent: "electrical", names: "electrician", isTrade: true },
  roofer: { label: "roofers", parent: "roof", names: "roofer", isTrade: true },
  gutters: { label: "the gutters", names: "gutter, eavestrough", parts: "downspout" },
  snow: {
    label: "snow removal",
    names: "snow, snow removal, plow, plow snow, snow plow, snowplow, clear snow, snow clear",
  },
  chimney: { label: "the chimney", names: "chimney" },
  pests: {
    label: "pest control",
    names: `pest, pest control, pest treatment, pest service, pest spray, bug, bug spray, insect,
      exterminator, extermination`,
    parts: "termite, ant, mice, mouse, rodent, rat, wasp, roach",
  },
  yard: {
    label: "the yard",
    names: "yard, yardwork, yard care, landscaping, landscape, landscaper, garden, gardener",
    parts: "lawn, mow, mulch, tree, hedge, shrub, sprinkler, sod",
  },
};

/** Kinds of work. An entry of one of `entryTypes` counts whatever its words. */
export const ACTIONS = {
  replace: {
    label: "replacing",
    names:
      "replace, replacement, change, swap, swap out, install, installation, added, new, put in, redo, redid, redone",
    entryTypes: ["appliance"],
  },
  repair: {
    label: "repairing",
    names: "repair, fix, patch, mend",
    entryTypes: ["repair", "pro_job"],
  },
  inspect: {
    label: "inspecting",
    names: "inspect, inspection, check, checkup, look at",
    entryTypes: ["inspection"],
  },
  service: {
    label: "servicing",
    names: "service, maintain",
    entryTypes: ["repair", "inspection", "appliance", "pro_job"],
  },
  clean: {
    label: "cleaning",
    names: "clean, clean out, clear, wash, sweep, swept",
    entryTypes: [],
  },
};

/** Interchangeable words, and phrases whose words must not be read as a topic. */
export const SYNONYMS = {
  alarm: "alarm, detector",
  bathroom: "bathroom, bath",
  clog: "clog, unclog, snake, blockage",
  drywall: "drywall, sheetrock",
  faucet: "faucet, tap",
  faucet_washer: "faucet washer, rubber washer, tap washer",
  heat_tape: "heat tape, heat cable",
  heating_element: "heating element",
  house: "house, home",
  lawn: "lawn, lawn care, grass",
  leak: "leak, leaky",
  outlet: "outlet, receptacle, socket",
  paint: "paint, painter, repaint",
  pressure_washer: "pressure washer, power washer",
  range_hood: "range hood",
  remodel: "remodel, renovate, renovation, reno",
  remove: "remove, removal",
  seal: "seal, reseal, sealcoat",
  shutoff: "shutoff, shut off, cutoff",
  treat: "treat, treatment",
  tune_up: "tune up, tuneup, tune",
};

/** A regular expression's source for the verbs that are also a material that a store sells. */
export const MATERIAL_VERB = "paint|stain|caulk|seal|mulch|grout|carpet|seed";

/** Subtypes whose topic has another key. */
export const TOPICS_BY_SUBTYPE = {
  gas_furnace: "furnace",
  electric_furnace: "furnace",
  oil_furnace: "furnace",
  room_heater: "heating",
  room_air_conditioner: "central_air",
};
