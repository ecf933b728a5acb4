export const heatingIssues = [
  {
    code: "furnace_ignition_failure",
    name: "Furnace won't ignite",
    summary: "Furnace or its pilot won't light",
    systemKind: "hvac",
    specialist: "hvac technician",
    urgency: "high",
    part: "Igniter or thermocouple",
    priceLowCents: 15000,
    priceHighCents: 35000,
    diyCostCents: null,
    durationMinutes: 20,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight"],
    safetyNote:
      "If you smell gas, don't try to light it. Leave and call the gas company from outside.",
    steps: [
      {
        title: "Check the basics",
        detail:
          "Set the thermostat to Heat and check the furnace switch. Don't open a gas valve that someone shut or tagged.",
      },
      {
        title: "Read the fault code",
        detail: "Count the light's flashes and look them up on the chart inside the door.",
      },
      {
        title: "Clear the outside pipes",
        detail: "Snow or leaves in the intake or exhaust stop it from lighting.",
      },
      {
        title: "Reset it once",
        detail: "Switch it off for a minute. Relight a standing pilot only as its label says.",
      },
      {
        title: "Watch it try, then call",
        detail:
          "Tell the technician whether anything glowed or clicked. Never heat the house with an oven.",
      },
    ],
  },
  {
    code: "furnace_flame_sensor_dirty",
    name: "Dirty flame sensor",
    summary: "Furnace lights, then goes right out",
    systemKind: "hvac",
    specialist: "hvac technician",
    urgency: "high",
    part: "Flame sensor",
    priceLowCents: 12000,
    priceHighCents: 25000,
    diyCostCents: 1500,
    durationMinutes: 25,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["1/4-inch nut driver", "Non-soap scouring pad", "Dry cloth"],
    safetyNote:
      "Turn off the power and gas and let it cool. Never bypass a sensor or safety switch.",
    steps: [
      {
        title: "Confirm the pattern",
        detail: "The burners light, then go out within about 10 seconds.",
      },
      {
        title: "Find the sensor",
        detail:
          "It is a thin bent rod with one wire, at the end of the burners opposite the igniter.",
      },
      {
        title: "Take it out and polish it",
        detail: "Undo its one screw and rub the rod until bright. Don't use sandpaper.",
      },
      {
        title: "Refit and test",
        detail: "Close the door, restore gas and power, and watch one full cycle.",
      },
      {
        title: "Replace it if the base is cracked",
        detail: "If a new sensor doesn't hold the flame either, call a technician.",
      },
    ],
  },
  {
    code: "furnace_dust_odor",
    name: "Dust burning off the furnace",
    summary: "Brief dusty smell the first time the heat runs",
    systemKind: "hvac",
    specialist: "hvac technician",
    urgency: "low",
    part: "Air filter",
    priceLowCents: 8000,
    priceHighCents: 20000,
    diyCostCents: 1500,
    durationMinutes: 30,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Vacuum with brush"],
    safetyNote:
      "Hot plastic, smoke or rotten eggs is not dust. Turn the heat off and call for help.",
    steps: [
      {
        title: "Test your alarms",
        detail: "Press the button on each smoke and carbon monoxide alarm.",
      },
      { title: "Change the filter", detail: "Do it with the system off." },
      {
        title: "Vacuum the vents",
        detail:
          "Lift the floor registers and remove anything that fell in. Do baseboard heaters too.",
      },
      { title: "Run the heat with windows open", detail: "The smell should fade within an hour." },
      {
        title: "Call if it lasts past a day",
        detail: "A lasting hot smell can be the blower motor or wiring.",
      },
    ],
  },
];
