/**
 * A rule matches when each term of `all` occurs within `within` tokens of the first term, and no
 * concept of `unless` occurs nearby. A term lists alternative concepts, separated by spaces.
 * @typedef {{all: string[], within?: number, unless?: string}} HazardRule
 */

/** @type {Record<string, HazardRule[]>} By hazard code, most urgent first. */
export const HAZARD_RULES = {
  gas_leak: [
    { all: ["gas gasLine", "smell sulfur hiss unlit"] },
    { all: ["gas gasLine", "leak"], within: 6 },
    { all: ["gasLine", "struck broken rust detached"], within: 8 },
    { all: ["gasAppliance", "smell hiss unlit"], unless: "dust otherOdor tapWater burning" },
    { all: ["sulfur"], unless: "plumbing tapWater" },
    { all: ["sulfur", "burner gasAppliance meter"], within: 8, unless: "tapWater" },
    { all: ["hiss", "meter"], unless: "tapWater" },
    { all: ["hiss", "smell", "burner"] },
    { all: ["unlit", "burner"], within: 6 },
    { all: ["explosion", "burner gasAppliance"] },
  ],
  carbon_monoxide_exposure: [
    { all: ["carbonMonoxide", "sounding illness leak"] },
    { all: ["carbonMonoxide", "beeping"], unless: "lowBattery" },
    { all: ["carbonMonoxide"], unless: "alarm smokeAlarm lowBattery" },
    { all: ["illness"], unless: "otherOdor plumbing" },
    { all: ["illness", "burner gasAppliance"] },
    { all: ["exhaustFumes"], unless: "otherOdor plumbing" },
    { all: ["heatExchanger", "broken rust"] },
    { all: ["engine", "foundation building"], within: 5, unless: "panel outlet" },
  ],
  fire: [
    { all: ["fire"] },
    { all: ["smoke"], unless: "otherOdor appliance outlet panel wire lowBattery" },
    { all: ["smokeAlarm", "sounding"], unless: "lowBattery falseAlarm" },
  ],
  downed_power_line: [{ all: ["powerLine", "down tree spark exposed"] }],
  panel_arcing: [
    { all: ["panel", "spark crackle scorch smoke hotPlastic fishy smell"] },
    { all: ["panel", "buzz hot warm"], within: 6 },
  ],
  electric_shock_fault: [
    { all: ["shock"], unless: "static" },
    { all: ["shock", "plumbing appliance tapWater"], within: 8 },
  ],
  water_in_electrical: [
    { all: ["light outlet panel exhaustFan", "wet", "entering"], within: 6 },
    { all: ["outlet panel wire light", "wet"], within: 3 },
    { all: ["flood", "outlet panel wire"] },
  ],
  outlet_overheating: [
    { all: ["outlet dimmer", "spark crackle scorch smoke hotPlastic fishy"] },
    { all: ["outlet", "hot warm buzz smell"], within: 6, unless: "dimmer appliance" },
    { all: ["outlet dimmer", "hot"], within: 4 },
  ],
  appliance_arcing: [
    { all: ["spark", "appliance"], unless: "igniter" },
    { all: ["appliance gasAppliance", "smoke hotPlastic"] },
    { all: ["appliance", "burning", "smell"], unless: "dust" },
    { all: ["wire", "scorch", "appliance"] },
  ],
  wiring_damaged: [
    { all: ["wire", "exposed struck"], within: 7, unless: "lowVoltage" },
    { all: ["wire", "scorch spark crackle smoke"] },
    { all: ["wire", "hot"], within: 3, unless: "lowVoltage" },
    { all: ["light", "spark crackle smoke hotPlastic"] },
    { all: ["light", "scorch"], within: 5, unless: "flame burner" },
    { all: ["wall", "crackle hot"], within: 4 },
    { all: ["spark"], unless: "igniter appliance outlet panel gasAppliance" },
    { all: ["hotPlastic"], unless: "appliance outlet panel" },
    { all: ["burning", "smell"], within: 5, unless: "dust appliance outlet panel" },
    { all: ["fishy", "smell"], within: 5, unless: "plumbing tapWater appliance outlet panel" },
  ],
  neutral_connection_loose: [
    { all: ["neutral"] },
    { all: ["light", "brighten"], unless: "dimmer" },
    { all: ["flicker", "wholeHouse"] },
  ],
  flue_venting_failure: [
    { all: ["backdraft"] },
    { all: ["flue", "detached rust broken blocked leak"], unless: "appliance exhaustFan plumbing" },
    { all: ["flue", "detached rust broken blocked leak scorch", "burner gasAppliance"] },
    { all: ["ventPipe", "detached rust broken blocked", "burner gasAppliance"], within: 10 },
  ],
  gas_burner_sooting: [
    { all: ["yellow", "flame gasAppliance"], within: 8 },
    { all: ["soot", "flame burner gasAppliance cookware"] },
  ],
  ceiling_sagging: [
    { all: ["ceiling", "sag"], within: 10 },
    { all: ["ceiling", "falling separating"], within: 6, unless: "surface tapWater light" },
  ],
  chimney_leaning: [
    { all: ["chimney", "lean separating sinking unstable sag"] },
    { all: ["chimney", "crack", "wide building"], unless: "wet" },
    { all: ["chimney", "falling", "foundation"] },
  ],
  deck_structure_failing: [
    { all: ["deck", "rot sag lean separating unstable sinking"] },
    { all: ["deck", "framing", "broken rust detached"] },
  ],
  foundation_wall_bowing: [
    { all: ["foundation", "sag lean"], within: 8, unless: "surface ceiling framing floor chimney" },
    { all: ["wall", "lean sag"], within: 5, unless: "surface ceiling floor chimney" },
    { all: ["horizontal", "crack", "foundation"] },
  ],
  foundation_settlement: [
    { all: ["sinkhole"] },
    { all: ["sinking", "building"], within: 6, unless: "pavement hairline deck" },
    {
      all: ["crack", "wide", "wall foundation ceiling"],
      within: 10,
      unless: "hairline pavement surface",
    },
    { all: ["crack", "stepped", "wall foundation door"], unless: "hairline" },
    { all: ["crack", "sticking", "door", "wall foundation ceiling"] },
    { all: ["floor", "slope sinking"], within: 5, unless: "plumbing pavement" },
    {
      all: ["wall", "separating", "floor ceiling building"],
      within: 8,
      unless: "surface chimney deck",
    },
  ],
  framing_damaged: [
    { all: ["framing", "rot sag lean"], within: 12, unless: "deck" },
    { all: ["framing", "broken removed rust sinking"], within: 6, unless: "deck" },
    { all: ["floor roof", "sag"], within: 7, unless: "surface ceiling" },
    { all: ["floor", "rot unstable"], within: 5, unless: "surface appliance plumbing" },
    { all: ["tree", "falling struck", "roof building"] },
  ],
};
