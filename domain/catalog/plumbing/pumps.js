export const pumpIssues = [
  {
    code: "sump_pump_failure",
    name: "Sump pump failure",
    summary: "Sump pump isn't working right",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "high",
    part: "Float switch or sump pump",
    priceLowCents: 25000,
    priceHighCents: 110000,
    diyCostCents: 4500,
    durationMinutes: 60,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Bucket", "Flashlight", "Screwdriver", "Gloves"],
    safetyNote:
      "Unplug the pump before you reach into the pit. Never walk into a flooded basement with the power on.",
    steps: [
      {
        title: "Check the power",
        detail: "From a dry spot, reset the outlet's GFCI button and the breaker.",
      },
      {
        title: "Free the float",
        detail:
          "Unplug the pump and make sure the float can rise and fall without touching the wall.",
      },
      {
        title: "Clear the intake",
        detail:
          "Lift the pump by its handle and clean grit from the screen and the small air hole.",
      },
      {
        title: "Test with five gallons",
        detail:
          "If it runs only when plugged in without the float's piggyback plug, replace the switch.",
      },
      {
        title: "Check the discharge",
        detail:
          "Water that rushes back means a bad check valve. Clear ice or debris from the outside end.",
      },
    ],
  },
  {
    code: "well_pump_faulty",
    name: "Well pump fault",
    summary: "Well pump won't start or won't stop",
    systemKind: "plumbing",
    specialist: "well contractor",
    urgency: "high",
    part: "Pressure switch",
    priceLowCents: 17500,
    priceHighCents: 90000,
    diyCostCents: null,
    durationMinutes: 20,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight", "Tire pressure gauge"],
    safetyNote: "The pressure switch carries 240 volts. Leave its cover on.",
    steps: [
      {
        title: "Reset the breaker once",
        detail:
          "It is a double one. A second trip means a short in the pump or its cable, so leave it off.",
      },
      {
        title: "Read the tank gauge",
        detail: "It should rise and fall slowly between about 40 and 60 psi.",
      },
      {
        title: "Switch off a pump that won't stop",
        detail: "Running dry burns it out. Look for a running toilet or a wet patch in the yard.",
      },
      {
        title: "Check the tank",
        detail:
          "With the power off and the water drained, its air valve should read 2 psi under the cut-in pressure.",
      },
      {
        title: "Give the readings to a well service",
        detail: "Water at the air valve means a failed tank. No pressure means the switch or pump.",
      },
    ],
  },
];
