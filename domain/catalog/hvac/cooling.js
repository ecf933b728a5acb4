export const coolingIssues = [
  {
    code: "ac_capacitor_failed",
    name: "Failed AC capacitor",
    summary: "Outdoor AC unit hums but won't start",
    systemKind: "hvac",
    specialist: "hvac technician",
    urgency: "medium",
    part: "Run capacitor",
    priceLowCents: 9000,
    priceHighCents: 40000,
    diyCostCents: null,
    durationMinutes: 10,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight"],
    safetyNote:
      "A capacitor can hold a dangerous charge with the power off. Leave the unit's panel on.",
    steps: [
      {
        title: "Turn cooling off",
        detail: "A motor that hums without turning overheats and can ruin the compressor.",
      },
      { title: "Reset the breaker once", detail: "If it trips again, leave it off." },
      {
        title: "Look through the grille",
        detail: "Check for a stick or nest against the fan. Don't reach in or push the blade.",
      },
      {
        title: "Photograph the label",
        detail: "With the model number, a technician can bring the right capacitor.",
      },
      {
        title: "Run the indoor fan meanwhile",
        detail: "Set the thermostat's fan to On and close the blinds on the sunny side.",
      },
    ],
  },
  {
    code: "ac_refrigerant_leak",
    name: "Low refrigerant",
    summary: "AC or heat pump runs but barely cools, or ices up",
    systemKind: "hvac",
    specialist: "hvac technician",
    urgency: "medium",
    part: "Leak repair and refrigerant",
    priceLowCents: 22500,
    priceHighCents: 160000,
    diyCostCents: null,
    durationMinutes: 30,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Thermometer", "Garden hose", "Towels"],
    safetyNote: "Refrigerant causes frostbite, and only a certified technician may handle it.",
    steps: [
      {
        title: "Thaw any ice",
        detail: "Turn cooling off and the fan on for three hours. Don't chip at it.",
      },
      { title: "Rule out poor airflow", detail: "Replace the filter and open every vent." },
      {
        title: "Rinse the outdoor coil",
        detail: "With its power off, hose the fins gently from top to bottom.",
      },
      {
        title: "Measure the drop",
        detail: "After 15 minutes, air from a vent should be 15 to 20°F cooler than at the return.",
      },
      {
        title: "Ask for a leak search",
        detail: "A smaller drop needs a technician. A top-up alone will leak out again.",
      },
    ],
  },
  {
    code: "ac_condensate_clog",
    name: "Clogged condensate drain",
    summary: "Water leaking from the indoor AC or furnace unit",
    systemKind: "hvac",
    specialist: "hvac technician",
    urgency: "medium",
    part: null,
    priceLowCents: 7500,
    priceHighCents: 25000,
    diyCostCents: 400,
    durationMinutes: 30,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Wet/dry vacuum", "White vinegar", "Towels"],
    safetyNote: "Switch off the unit's power before you work near standing water.",
    steps: [
      {
        title: "Empty the pan",
        detail: "Turn the system off and vacuum the water from under the indoor coil.",
      },
      {
        title: "Vacuum the line",
        detail:
          "Seal the hose to the far end of the white drain pipe with a rag and run it for two minutes.",
      },
      {
        title: "Flush it",
        detail:
          "Pour a cup of vinegar into the capped tee by the unit. Follow with water after 30 minutes.",
      },
      {
        title: "Test the pump, if there is one",
        detail: "Fill its tank. It should start and empty by itself.",
      },
      {
        title: "Restart and watch",
        detail: "Water should drip from the end of the line, and the pan should stay dry.",
      },
    ],
  },
];
