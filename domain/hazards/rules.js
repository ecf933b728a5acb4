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
    { all: ["gasLine", "struck broken rust detached oddSmell"] },
    { all: ["gasLine"], unless: "burner gasAppliance flame appliance" },
    { all: ["fitting", "soapTest", "leak"], within: 10, unless: "plumbing" },
    { all: ["digging", "hiss"] },
    { all: ["struck", "gasAppliance"], within: 6 },
    {
      all: ["gasAppliance", "smell hiss unlit"],
      unless: "dust otherOdor tapWater hotWater burning",
    },
    { all: ["sulfur"], unless: "plumbing tapWater hotWater" },
    { all: ["sulfur", "burner gasAppliance meter"], within: 8, unless: "tapWater hotWater" },
    { all: ["hiss", "meter"], unless: "tapWater hotWater" },
    { all: ["hiss", "smell"], unless: "plumbing tapWater hotWater" },
    { all: ["hiss", "burner"], within: 10, unless: "wet tapWater hotWater" },
    { all: ["smell", "meter digging"], unless: "plumbing otherOdor" },
    { all: ["oddSmell", "burner"], unless: "dust otherOdor plumbing tapWater hotWater" },
    { all: ["unlit", "burner"], within: 6 },
    { all: ["explosion", "burner gasAppliance"], unless: "outlet wire" },
  ],
  carbon_monoxide_exposure: [
    { all: ["carbonMonoxide", "sounding illness leak"] },
    {
      all: ["alarm", "sounding"],
      within: 6,
      unless: "lowBattery falseAlarm smokeAlarm plumbing door",
    },
    { all: ["carbonMonoxide"], unless: "lowBattery" },
    { all: ["illness"], unless: "otherOdor plumbing" },
    { all: ["illness", "burner gasAppliance"] },
    { all: ["exhaustFumes"], unless: "otherOdor plumbing" },
    { all: ["alarm", "sounding beeping", "burner gasAppliance"], unless: "lowBattery falseAlarm" },
    { all: ["heatExchanger", "broken rust"] },
    { all: ["engine", "foundation building"], within: 5, unless: "panel outlet" },
  ],
  fire: [
    { all: ["fire"] },
    { all: ["openFlame"], unless: "burner gasAppliance gas igniter yellow tapWater hotWater" },
    { all: ["smoke"], unless: "otherOdor appliance outlet panel wire lowBattery" },
    { all: ["smokeAlarm", "sounding"], unless: "lowBattery falseAlarm" },
  ],
  downed_power_line: [{ all: ["powerLine", "down tree spark exposed"] }],
  panel_arcing: [
    { all: ["panel", "spark crackle scorch smoke hotPlastic fishy smell"] },
    { all: ["panel", "buzz hot warm"], within: 6 },
    { all: ["meter", "buzz scorch spark"], within: 6, unless: "tapWater" },
  ],
  electric_shock_fault: [
    { all: ["shock"], unless: "static" },
    { all: ["touching", "buzz", "plumbing appliance"], within: 12, unless: "hot" },
    { all: ["shock", "plumbing appliance tapWater hotWater"], within: 8 },
  ],
  water_in_electrical: [
    { all: ["light outlet panel exhaustFan", "wet", "entering"], within: 8 },
    { all: ["light", "wet"], within: 3 },
    { all: ["outlet panel", "wet"], within: 6, unless: "appliance burner" },
    { all: ["wire", "wet"], within: 5, unless: "lowVoltage" },
    { all: ["flood", "outlet panel wire"] },
  ],
  outlet_overheating: [
    { all: ["outlet dimmer", "spark crackle scorch smoke hotPlastic fishy"] },
    { all: ["outlet", "hot warm buzz smell"], within: 6, unless: "dimmer appliance" },
    { all: ["outlet dimmer", "hot"], within: 5 },
    { all: ["outlet wire", "hot"], within: 10, unless: "plumbing lowVoltage burner" },
  ],
  appliance_arcing: [
    { all: ["spark explosion", "appliance"], unless: "igniter" },
    { all: ["appliance gasAppliance", "smoke hotPlastic"] },
    { all: ["appliance", "burning", "smell"], unless: "dust" },
    { all: ["wire outlet", "scorch", "appliance"] },
  ],
  wiring_damaged: [
    { all: ["wire", "exposed struck"], within: 9, unless: "lowVoltage" },
    { all: ["wire", "scorch spark crackle smoke"] },
    { all: ["wire", "hot"], within: 3, unless: "lowVoltage" },
    { all: ["light", "spark crackle smoke hotPlastic"] },
    { all: ["light", "scorch"], within: 5, unless: "flame burner" },
    { all: ["wall", "crackle hot"], within: 4 },
    { all: ["spark"], unless: "igniter appliance outlet panel gasAppliance" },
    { all: ["hotPlastic"], unless: "appliance outlet panel" },
    { all: ["burning", "smell"], within: 5, unless: "vehicle dust appliance outlet panel" },
    {
      all: ["fishy", "smell"],
      within: 5,
      unless: "plumbing tapWater hotWater appliance outlet panel",
    },
  ],
  neutral_connection_loose: [
    { all: ["neutral"] },
    { all: ["light", "brighten"], unless: "dimmer" },
    { all: ["brighten", "wholeHouse"], unless: "tapWater" },
    { all: ["flicker", "wholeHouse"], unless: "dimmer" },
  ],
  flue_venting_failure: [
    { all: ["backdraft"] },
    { all: ["flue", "detached rust broken blocked leak"], unless: "appliance exhaustFan plumbing" },
    { all: ["flue", "detached rust broken blocked leak scorch", "burner gasAppliance"] },
    { all: ["ventPipe", "detached rust broken blocked", "burner gasAppliance"], within: 10 },
  ],
  gas_burner_sooting: [
    { all: ["yellow", "flame gasAppliance"], within: 12 },
    { all: ["yellow", "burning", "burner"], within: 5 },
    { all: ["soot", "flame burner gasAppliance cookware"] },
  ],
  ceiling_sagging: [
    { all: ["ceiling", "sag"] },
    {
      all: ["ceiling", "falling separating"],
      within: 6,
      unless: "surface tapWater hotWater light",
    },
  ],
  chimney_leaning: [
    { all: ["chimney", "lean separating sinking unstable sag rot"], unless: "framing" },
    { all: ["chimney", "crack wide", "wide building wall"], within: 10, unless: "wet surface" },
    { all: ["chimney", "falling detached", "foundation"] },
  ],
  deck_structure_failing: [
    { all: ["deck", "rot sag lean separating unstable sinking falling"] },
    { all: ["deck", "framing", "broken rust detached"] },
    { all: ["deck", "growing crack", "building wall"], unless: "pavement hairline" },
  ],
  foundation_wall_bowing: [
    { all: ["foundation", "sag lean"], within: 8, unless: "surface ceiling framing floor chimney" },
    { all: ["wall", "lean sag"], within: 5, unless: "surface ceiling floor chimney plumbing" },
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
    { all: ["crack", "growing", "wall foundation ceiling building"], unless: "pavement" },
    { all: ["crack", "growing"], within: 8, unless: "pavement surface hairline" },
    { all: ["foundation", "separating"], within: 6, unless: "surface chimney deck" },
    { all: ["crack", "stepped", "wall foundation door building"], unless: "hairline" },
    { all: ["crack", "sticking", "door"], unless: "surface hairline" },
    { all: ["building", "separating"], within: 5, unless: "surface chimney deck door" },
    { all: ["floor", "slope sinking"], within: 5, unless: "plumbing pavement" },
    {
      all: ["wall", "separating", "floor ceiling building"],
      within: 8,
      unless: "surface chimney deck",
    },
  ],
  framing_damaged: [
    { all: ["framing", "rot sag lean"], within: 12, unless: "deck" },
    { all: ["framing", "broken removed rust sinking"], within: 12, unless: "deck" },
    { all: ["framing", "separating"], within: 5, unless: "deck ceiling" },
    { all: ["floor roof", "sag"], within: 7, unless: "surface ceiling" },
    { all: ["floor", "rot unstable"], within: 5, unless: "surface appliance plumbing" },
    { all: ["tree", "falling struck", "roof building"] },
  ],
};
