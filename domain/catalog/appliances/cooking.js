export const cookingIssues = [
  {
    code: "oven_not_heating",
    name: "Oven not heating",
    summary: "Oven won't heat",
    systemKind: "appliance",
    specialist: "appliance technician",
    urgency: "medium",
    part: "Igniter or bake element",
    priceLowCents: 15000,
    priceHighCents: 50000,
    diyCostCents: 3500,
    durationMinutes: 45,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Nut driver", "Flashlight", "Oven thermometer"],
    safetyNote:
      "Switch off the breaker and close any gas valve before you work. If you smell gas, leave and call.",
    steps: [
      {
        title: "Reset it",
        detail: "Turn the breaker off for a minute and cancel any delayed start.",
      },
      {
        title: "Watch it on Bake",
        detail:
          "An electric element should heat evenly. If a gas burner hasn't lit in 90 seconds, turn it off and air the room.",
      },
      {
        title: "Remove the failed part",
        detail:
          "With the oven cold and the power and gas off, undo its two screws. Don't let the wires slip back into the wall.",
      },
      {
        title: "Fit the same part number",
        detail: "Hold an igniter by its bracket, since the tip is brittle.",
      },
      {
        title: "Check the temperature",
        detail: "Set 350°F and wait 20 minutes. A small error can be corrected in the settings.",
      },
    ],
  },
  {
    code: "cooktop_burner_faulty",
    name: "Faulty stove burner",
    summary: "One stove burner won't light or stay on",
    systemKind: "appliance",
    specialist: "appliance technician",
    urgency: "low",
    part: "Burner switch, element or igniter",
    priceLowCents: 12000,
    priceHighCents: 50000,
    diyCostCents: 2500,
    durationMinutes: 30,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Old toothbrush", "Straight pin", "Screwdriver"],
    safetyNote:
      "Let it cool and cut the power. If you smell gas with every knob off, leave and call the gas company.",
    steps: [
      {
        title: "On gas, clean the burner",
        detail: "Lift the cap, clear each port with the pin, and brush the white igniter.",
      },
      {
        title: "Dry it and seat the cap flat",
        detail: "Moisture or a crooked cap makes it click without lighting.",
      },
      {
        title: "On electric, swap two coils",
        detail: "If the fault moves with the coil, replace the coil.",
      },
      {
        title: "If the fault stays, replace the switch",
        detail: "With the breaker off, move the wires over one at a time.",
      },
      {
        title: "Leave glass and induction tops to a pro",
        detail: "They have to be lifted to reach the element.",
      },
    ],
  },
  {
    code: "microwave_not_working",
    name: "Microwave not working",
    summary: "Microwave is dead or won't heat",
    systemKind: "appliance",
    specialist: "appliance technician",
    urgency: "low",
    part: "Fuse or door switch",
    priceLowCents: 10000,
    priceHighCents: 30000,
    diyCostCents: null,
    durationMinutes: 10,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Mug of water"],
    safetyNote: "Never take the cover off. A microwave holds a lethal charge even when unplugged.",
    steps: [
      { title: "Test the outlet", detail: "Try a lamp in it, and reset the breaker or GFCI." },
      { title: "Unplug it for two minutes", detail: "Then turn off the child lock and demo mode." },
      { title: "Clean the door latches", detail: "It won't start unless both hooks click home." },
      {
        title: "Heat a mug of water for a minute",
        detail: "If it stays cold or the oven buzzes loudly, stop using it.",
      },
      {
        title: "Repair or replace",
        detail: "A built-in is worth a service call. A countertop model rarely is.",
      },
    ],
  },
];
