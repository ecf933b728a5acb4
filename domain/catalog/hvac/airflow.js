export const airflowIssues = [
  {
    code: "hvac_filter_clogged",
    name: "Clogged air filter",
    summary: "Weak airflow, or the system keeps shutting off early",
    systemKind: "hvac",
    specialist: "hvac technician",
    urgency: "medium",
    part: "Air filter, MERV 8 to 11",
    priceLowCents: 8000,
    priceHighCents: 20000,
    diyCostCents: 1500,
    durationMinutes: 10,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Vacuum", "Marker"],
    safetyNote: "Turn the system off first, and never run it without a filter.",
    steps: [
      {
        title: "Find the filter",
        detail: "It is in a slot beside the furnace or behind the big return grille.",
      },
      {
        title: "Hold it up to a light",
        detail: "If little shines through, replace it. The size is printed on the edge.",
      },
      {
        title: "Slide in the new one",
        detail: "Point the arrow toward the furnace and write the date on the frame.",
      },
      {
        title: "Clear the vents",
        detail: "Open every register, move furniture off them, and vacuum the return.",
      },
      {
        title: "Run a full cycle",
        detail: "If it still cuts out early, have a technician check the coil and limit switch.",
      },
    ],
  },
  {
    code: "blower_motor_failed",
    name: "Failed blower motor",
    summary: "No air comes out of the vents",
    systemKind: "hvac",
    specialist: "hvac technician",
    urgency: "high",
    part: "Blower motor",
    priceLowCents: 40000,
    priceHighCents: 100000,
    diyCostCents: null,
    durationMinutes: 15,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight"],
    safetyNote:
      "Don't run heat or cooling without the blower. The furnace overheats and the coil freezes.",
    steps: [
      {
        title: "Set the fan to On",
        detail: "If air comes out, the motor is fine and the fault is in the controls.",
      },
      {
        title: "Check the power",
        detail: "Look at the breaker and the wall switch beside the unit.",
      },
      {
        title: "Seat the blower door",
        detail: "A safety switch stops everything when that panel is loose.",
      },
      {
        title: "Listen at the cabinet",
        detail: "A hum points to the capacitor, and a squeal or grinding to the bearings.",
      },
      {
        title: "Switch it off and call",
        detail:
          "Count the flashes of the light behind the sight glass first. They give the fault code.",
      },
    ],
  },
  {
    code: "thermostat_faulty",
    name: "Faulty thermostat",
    summary: "Thermostat is blank, wrong or ignored",
    systemKind: "hvac",
    specialist: "hvac technician",
    urgency: "medium",
    part: "Batteries or a new thermostat",
    priceLowCents: 6000,
    priceHighCents: 25000,
    diyCostCents: 3000,
    durationMinutes: 30,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Small screwdriver", "Fresh batteries", "Thermometer"],
    safetyNote:
      "Cut the system's power before touching wires. Thick wires with wire nuts are 120 or 240 volts: call a pro.",
    steps: [
      { title: "Change the batteries", detail: "Pull the face straight off its wall plate." },
      {
        title: "Check what powers it",
        detail:
          "A tripped breaker, a furnace switch or a full condensate pan all blank the screen.",
      },
      {
        title: "Check the settings",
        detail: "Choose the right mode, cancel the schedule, and set it 5 degrees past the room.",
      },
      {
        title: "Tighten the wires",
        detail: "With the power off, tug each one. Plug a drafty hole behind the plate.",
      },
      {
        title: "Replace it if nothing changes",
        detail: "Photograph the wires and move each to the same letter on the new one.",
      },
    ],
  },
  {
    code: "duct_airflow_uneven",
    name: "Unbalanced ducts",
    summary: "Some rooms are always too hot or too cold",
    systemKind: "hvac",
    specialist: "hvac technician",
    urgency: "low",
    part: "Duct mastic and foil tape",
    priceLowCents: 25000,
    priceHighCents: 120000,
    diyCostCents: 2500,
    durationMinutes: 120,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight", "Brush", "Marker"],
    safetyNote:
      "In the attic, step only on joists. Don't disturb old white duct wrap, which may be asbestos.",
    steps: [
      {
        title: "Compare the vents",
        detail: "With the fan on, hold a tissue at each one to find the weak runs.",
      },
      {
        title: "Follow the weak duct",
        detail: "Look for a crushed, kinked or disconnected section.",
      },
      {
        title: "Seal the joints",
        detail: "Brush mastic over every seam that leaks. Cloth duct tape dries out and falls off.",
      },
      {
        title: "Adjust the dampers",
        detail: "Half close the levers on the strongest runs, mark them, and wait a day.",
      },
      {
        title: "Give the air a way back",
        detail: "A room with a shut door needs an inch under it or a return grille.",
      },
    ],
  },
];
