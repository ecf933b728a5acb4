export const waterHeaterIssues = [
  {
    code: "water_heater_tank_leak",
    name: "Leaking water heater tank",
    summary: "Water heater tank is leaking",
    systemKind: "water_heater",
    specialist: "plumber",
    urgency: "high",
    part: "Replacement water heater",
    priceLowCents: 90000,
    priceHighCents: 350000,
    diyCostCents: null,
    durationMinutes: 30,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Garden hose", "Towels", "Flashlight"],
    safetyNote: "The water can scald. Turn off the gas or power before you drain the tank.",
    steps: [
      {
        title: "Turn off the heat",
        detail: "From a dry floor, switch off the breaker or turn the gas control to Off.",
      },
      {
        title: "Rule out a fitting",
        detail:
          "Dry the pipes and valves. Water from under the jacket means the tank has rusted through.",
      },
      { title: "Close the cold inlet", detail: "The valve is on the pipe going into the top." },
      {
        title: "Drain it",
        detail: "Run a hose from the bottom valve to a drain, and open a hot faucet to let air in.",
      },
      {
        title: "Photograph the label",
        detail:
          "A plumber needs the size and fuel, and the serial number shows if it is under warranty.",
      },
    ],
  },
  {
    code: "water_heater_pilot_out",
    name: "Water heater pilot out",
    summary: "Gas water heater won't stay lit",
    systemKind: "water_heater",
    specialist: "plumber",
    urgency: "medium",
    part: "Thermocouple",
    priceLowCents: 15000,
    priceHighCents: 25000,
    diyCostCents: 0,
    durationMinutes: 25,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight", "Vacuum with brush"],
    safetyNote:
      "If you smell gas, don't light anything. Leave and call the gas company from outside.",
    steps: [
      {
        title: "Turn the control to Off",
        detail:
          "Wait 10 minutes, then sniff near the floor. Don't relight it near gasoline, paint or solvent fumes, or after a flood.",
      },
      {
        title: "Clean the air intake",
        detail: "Vacuum the screen around the base. Lint starves the flame.",
      },
      {
        title: "Relight as the label says",
        detail: "Usually: turn to Pilot, hold the knob in, and click the igniter.",
      },
      {
        title: "Keep holding for a minute",
        detail: "Look for a steady blue flame, then let go and set the temperature.",
      },
      {
        title: "Stop after two tries",
        detail:
          "A flame that dies when you let go needs a plumber to test the thermocouple and venting.",
      },
    ],
  },
  {
    code: "water_heater_element_failed",
    name: "Failed water heater element",
    summary: "Electric water heater isn't heating",
    systemKind: "water_heater",
    specialist: "plumber",
    urgency: "medium",
    part: "Heating element",
    priceLowCents: 20000,
    priceHighCents: 30000,
    diyCostCents: null,
    durationMinutes: 20,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Screwdriver", "Non-contact voltage tester"],
    safetyNote:
      "The terminals behind the panels carry 240 volts. Switch off the breaker and test before you reach in.",
    steps: [
      {
        title: "Reset the breaker once",
        detail: "Push it fully off, then on. If it trips again, leave it off.",
      },
      {
        title: "Open the upper panel",
        detail:
          "Switch the breaker off first and confirm with the tester. Stop if anything is wet or burnt.",
      },
      {
        title: "Press the red reset button",
        detail: "Refit the insulation and cover, restore power, and wait an hour.",
      },
      {
        title: "Note what you get",
        detail:
          "No hot water points to the upper element. A little that runs out points to the lower.",
      },
      {
        title: "Call a plumber if it fails again",
        detail: "A reset that keeps tripping means a stuck thermostat or a shorted element.",
      },
    ],
  },
  {
    code: "water_heater_sediment",
    name: "Sediment in the water heater",
    summary: "Water heater rumbles or runs out fast",
    systemKind: "water_heater",
    specialist: "plumber",
    urgency: "low",
    part: null,
    priceLowCents: 10000,
    priceHighCents: 25000,
    diyCostCents: 0,
    durationMinutes: 60,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Garden hose", "Flat screwdriver", "Bucket", "Gloves"],
    safetyNote: "Let the tank cool first, and never turn the heat on until it is full again.",
    steps: [
      {
        title: "Turn off the heat",
        detail:
          "Switch off the breaker or set the gas control to Pilot, then use up the hot water.",
      },
      {
        title: "Drain the tank",
        detail:
          "Close the cold inlet, run a hose from the bottom valve to a drain, and open a hot faucet.",
      },
      {
        title: "Stir up the sediment",
        detail: "Open the cold inlet in 20-second bursts until the hose runs clear.",
      },
      {
        title: "Refill",
        detail: "Close the drain and open the inlet. Wait until the hot faucet runs with no air.",
      },
      {
        title: "Turn the heat back on",
        detail:
          "Set it to 120°F. If hot water still runs out early, have the dip tube or lower element checked.",
      },
    ],
  },
  {
    code: "water_heater_relief_valve_leak",
    name: "Dripping relief valve",
    summary: "Water heater's overflow pipe drips",
    systemKind: "water_heater",
    specialist: "plumber",
    urgency: "high",
    part: "Temperature and pressure relief valve",
    priceLowCents: 20000,
    priceHighCents: 30000,
    diyCostCents: null,
    durationMinutes: 20,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Bucket", "Hose-thread pressure gauge"],
    safetyNote: "Never cap or plug this pipe. It is what keeps the tank from bursting.",
    steps: [
      {
        title: "Check for steam before you go near",
        detail:
          "Steam means the tank is overheating. Stay back, cut its breaker or gas, leave its valves alone, and call now.",
      },
      {
        title: "Lower the temperature",
        detail:
          "For a drip, put a bucket under the pipe, set 120°F, and see whether it stops. A steady stream needs a plumber today.",
      },
      {
        title: "Measure the pressure",
        detail: "Leave the gauge on a spigot through a heating cycle. It should stay below 80 psi.",
      },
      {
        title: "Tap the expansion tank",
        detail: "A dull thud all over means it is waterlogged and no longer absorbs pressure.",
      },
      {
        title: "Have the cause fixed",
        detail: "Give a plumber the readings. A new valve will drip too if the pressure is high.",
      },
    ],
  },
  {
    code: "hot_water_odor",
    name: "Smelly hot water",
    summary: "Only the hot water smells bad",
    systemKind: "water_heater",
    specialist: "plumber",
    urgency: "low",
    part: "Aluminum-zinc or powered anode rod",
    priceLowCents: 20000,
    priceHighCents: 30000,
    diyCostCents: 4000,
    durationMinutes: 90,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: [
      "1 1/16-inch socket and breaker bar",
      "Garden hose",
      "Thread tape",
      "3% hydrogen peroxide",
    ],
    safetyNote:
      "If the smell is in the air when no water is running, treat it as a gas leak and leave.",
    steps: [
      {
        title: "Smell a glass of each",
        detail: "If the cold smells too, the cause is the well or supply and not the heater.",
      },
      {
        title: "Shut down the heater",
        detail:
          "Turn off the heat and cold inlet, let it cool, open a hot faucet to release the pressure, and drain five gallons.",
      },
      {
        title: "Unscrew the anode",
        detail: "It is the hex head on top. Have a helper steady the tank.",
      },
      {
        title: "Disinfect and fit the new rod",
        detail:
          "Pour in two pints of peroxide for a 40-gallon tank. Fit an aluminum-zinc rod, since magnesium brings the smell back.",
      },
      {
        title: "Refill and flush",
        detail: "Wait two hours, run every hot faucet until clear, and only then turn the heat on.",
      },
    ],
  },
];
