export const gasAndFumeIssues = [
  {
    code: "gas_leak",
    name: "Possible gas leak",
    summary: "Possible gas leak",
    systemKind: null,
    specialist: "gas utility",
    urgency: "hazard",
    part: "Gas connector, valve or pipe fitting",
    priceLowCents: 15000,
    priceHighCents: 80000,
    diyCostCents: null,
    durationMinutes: 5,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: "gas_utility",
    tools: [],
    safetyNote:
      "Leaking gas can explode from one spark. Leave now and call the gas company or 911 from outside.",
    steps: [
      {
        title: "Get everyone out",
        detail: "Take pets and leave the door open. Don't look for the leak.",
      },
      {
        title: "Make no spark",
        detail: "Don't touch switches, phones, flames or the garage door, and don't start a car.",
      },
      {
        title: "Call from down the street",
        detail:
          "The gas company or propane supplier comes at any hour. Report a struck pipe even if you smell nothing.",
      },
      {
        title: "Stay out until it is cleared",
        detail: "Let them shut the gas off. A licensed plumber makes the repair afterward.",
      },
    ],
  },
  {
    code: "carbon_monoxide_exposure",
    name: "Possible carbon monoxide",
    summary: "Possible carbon monoxide in the home",
    systemKind: "hvac",
    specialist: "fire department",
    urgency: "hazard",
    part: "Heat exchanger or vent",
    priceLowCents: 20000,
    priceHighCents: 250000,
    diyCostCents: null,
    durationMinutes: 5,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: "911",
    tools: [],
    safetyNote:
      "Carbon monoxide has no smell and can kill in minutes. Get into fresh air and call 911.",
    steps: [
      {
        title: "Get everyone outside",
        detail: "Take pets. Don't stop to open windows or find the source.",
      },
      {
        title: "Call 911",
        detail: "Tell them about any headache, dizziness, nausea or confusion.",
      },
      {
        title: "Stay out, even if the alarm stops",
        detail: "The fire department will measure the level.",
      },
      {
        title: "Leave fuel-burning appliances off",
        detail: "Use none until a technician has found and fixed the source.",
      },
    ],
  },
  {
    code: "flue_venting_failure",
    name: "Failed exhaust flue",
    summary: "Furnace or water heater exhaust is loose, rusted or blocked",
    systemKind: "hvac",
    specialist: "hvac technician",
    urgency: "hazard",
    part: "Flue pipe",
    priceLowCents: 20000,
    priceHighCents: 120000,
    diyCostCents: null,
    durationMinutes: 10,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: [],
    safetyNote:
      "A bad flue lets carbon monoxide into the house. If an alarm sounds or anyone feels ill, leave and call 911.",
    steps: [
      {
        title: "Turn the appliance off",
        detail: "Use the furnace switch, or turn the water heater's control to Off.",
      },
      {
        title: "Air out the house",
        detail: "Open windows near the appliance and in the bedrooms.",
      },
      {
        title: "Test your carbon monoxide alarms",
        detail: "Don't sleep in the house without one that works.",
      },
      {
        title: "Don't tape or patch the pipe",
        detail: "Keep the appliance off until a technician repairs it and tests the draft.",
      },
    ],
  },
  {
    code: "gas_burner_sooting",
    name: "Sooty gas burner",
    summary: "Gas flames burn yellow or leave soot",
    systemKind: "appliance",
    specialist: "gas appliance technician",
    urgency: "hazard",
    part: "Burner or air shutter",
    priceLowCents: 12500,
    priceHighCents: 45000,
    diyCostCents: null,
    durationMinutes: 10,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: [],
    safetyNote:
      "Yellow flames and soot mean carbon monoxide. If anyone feels dizzy or sick, leave and call 911.",
    steps: [
      { title: "Turn the burner off", detail: "Don't use the appliance again, even briefly." },
      { title: "Open the windows", detail: "Let the room air out for at least 15 minutes." },
      { title: "Test your carbon monoxide alarms", detail: "Leave the house if one sounds." },
      {
        title: "Call a gas technician today",
        detail:
          "Keep the appliance off until it is tested, and leave the soot in place to show where it comes from.",
      },
    ],
  },
];
