export const refrigeratorIssues = [
  {
    code: "refrigerator_not_cooling",
    name: "Refrigerator not cooling",
    summary: "Fridge and freezer aren't cold",
    systemKind: "appliance",
    specialist: "appliance technician",
    urgency: "high",
    part: "Start relay or condenser fan",
    priceLowCents: 20000,
    priceHighCents: 60000,
    diyCostCents: 3000,
    durationMinutes: 45,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Coil brush", "Vacuum", "Nut driver", "Thermometer"],
    safetyNote:
      "Unplug it before you remove a panel. Throw out perishables that were above 40°F for over two hours.",
    steps: [
      {
        title: "Check the settings",
        detail: "Set 37°F and 0°F, and make sure it isn't in demo mode.",
      },
      {
        title: "Clean the coils",
        detail: "Unplug it and vacuum behind the bottom grille and the rear panel.",
      },
      {
        title: "Spin the fan by the compressor",
        detail: "Clear anything in the blades, and replace the motor if it is stiff.",
      },
      {
        title: "Shake the start relay",
        detail:
          "With the fridge unplugged, pull it off the compressor without touching the terminals. A rattle means a new one.",
      },
      {
        title: "Give it a day",
        detail: "If the compressor runs and it stays warm, the sealed system needs a technician.",
      },
    ],
  },
  {
    code: "refrigerator_defrost_failure",
    name: "Refrigerator defrost failure",
    summary: "Freezer frosts up while the fridge gets warm",
    systemKind: "appliance",
    specialist: "appliance technician",
    urgency: "high",
    part: "Defrost heater or thermostat",
    priceLowCents: 20000,
    priceHighCents: 60000,
    diyCostCents: 4000,
    durationMinutes: 90,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Nut driver", "Multimeter", "Towels", "Cooler"],
    safetyNote:
      "Unplug it first, and never chip the ice. A punctured coil leaks refrigerant, which may be flammable.",
    steps: [
      {
        title: "Check the door seal",
        detail: "A dollar bill shut in the freezer door should drag when you pull it.",
      },
      {
        title: "Thaw it fully",
        detail: "Move the food to a cooler, unplug it, and leave the doors open for 24 hours.",
      },
      {
        title: "See if the frost returns",
        detail: "Ice on the back wall again within two weeks means a defrost part has failed.",
      },
      {
        title: "Test the heater",
        detail:
          "Unplug the fridge and remove the freezer's back panel. No continuity means a new heater.",
      },
      {
        title: "Replace the thermostat with it",
        detail: "It clips to the coil. If both are good, the timer or board is at fault.",
      },
    ],
  },
  {
    code: "refrigerator_water_leak",
    name: "Blocked refrigerator drain",
    summary: "Water or ice collects in or under the fridge",
    systemKind: "appliance",
    specialist: "appliance technician",
    urgency: "medium",
    part: "Defrost drain tube",
    priceLowCents: 12500,
    priceHighCents: 30000,
    diyCostCents: 0,
    durationMinutes: 60,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Turkey baster", "Nut driver", "Towels"],
    safetyNote: "Unplug the refrigerator before you mop behind it.",
    steps: [
      {
        title: "Check the water line",
        detail: "If the tube at the back or the filter is wet, close its valve and reseat it.",
      },
      {
        title: "Find the drain",
        detail:
          "It is a small hole at the bottom of the back wall, often behind the freezer's panel.",
      },
      {
        title: "Melt the plug",
        detail: "Squirt in hot water until it runs down into the pan underneath.",
      },
      {
        title: "Clean the outlet",
        detail: "Behind the fridge, pull off the rubber tip of the drain tube and rinse it.",
      },
      {
        title: "Level the fridge",
        detail: "Raise the front a quarter inch so water runs to the drain.",
      },
    ],
  },
  {
    code: "ice_maker_faulty",
    name: "Faulty ice maker",
    summary: "Ice maker stopped working",
    systemKind: "appliance",
    specialist: "appliance technician",
    urgency: "low",
    part: "Ice maker module or inlet valve",
    priceLowCents: 15000,
    priceHighCents: 40000,
    diyCostCents: 6000,
    durationMinutes: 45,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Nut driver", "Turkey baster", "Thermometer"],
    safetyNote: "Unplug the refrigerator before you put fingers near the ejector.",
    steps: [
      {
        title: "Check that it is on and cold",
        detail: "Lower the arm, clear jammed cubes, and set the freezer to 0°F.",
      },
      {
        title: "Check the water",
        detail: "Open the valve behind the fridge, and change a filter older than six months.",
      },
      { title: "Thaw the fill tube", detail: "Squirt warm water into the spout above the mold." },
      {
        title: "Run a test cycle",
        detail: "Hold the test button. The rake should turn, then water should fill the mold.",
      },
      {
        title: "Replace the part that failed",
        detail: "No movement is the module. A buzz with no water is the inlet valve.",
      },
    ],
  },
];
