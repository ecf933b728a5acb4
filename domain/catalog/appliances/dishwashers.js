export const dishwasherIssues = [
  {
    code: "dishwasher_not_draining",
    name: "Dishwasher not draining",
    summary: "Dishwasher won't drain",
    systemKind: "appliance",
    specialist: "appliance technician",
    urgency: "medium",
    part: "Drain pump or hose",
    priceLowCents: 15000,
    priceHighCents: 40000,
    diyCostCents: 0,
    durationMinutes: 45,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Cup and sponge", "Pliers", "Bucket", "Cut-resistant gloves"],
    safetyNote: "Switch off its breaker first. Broken glass often hides in the sump.",
    steps: [
      {
        title: "Run the disposal",
        detail:
          "The dishwasher drains through it. If the disposal is new, unplug it, knock out its inlet plug, and fish that out with tongs.",
      },
      {
        title: "Bail it out and clean the filter",
        detail: "Twist the filter out of the floor of the tub.",
      },
      {
        title: "Check the pump",
        detail: "Lift its small cover and pick out glass, seeds or labels.",
      },
      {
        title: "Clear the hose and air gap",
        detail: "Flush the hose under the sink and loop it up as high as the counter.",
      },
      {
        title: "Run a drain cycle",
        detail: "A hum or silence with a clear hose means the pump needs replacing.",
      },
    ],
  },
  {
    code: "dishwasher_not_cleaning",
    name: "Dishwasher not cleaning",
    summary: "Dishes come out dirty or the dishwasher smells",
    systemKind: "appliance",
    specialist: "appliance technician",
    urgency: "low",
    part: "Filter or spray arm",
    priceLowCents: 15000,
    priceHighCents: 40000,
    diyCostCents: 500,
    durationMinutes: 30,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Old toothbrush", "Toothpick", "Dishwasher cleaner"],
    safetyNote: "Let the heating element cool, and never mix cleaners.",
    steps: [
      { title: "Scrub the filter", detail: "Twist it out and wash it in warm soapy water." },
      {
        title: "Clear the spray arms",
        detail: "Pick each hole clean. Replace an arm that has split.",
      },
      { title: "Wipe the door edges", detail: "Slime under the bottom lip causes most smells." },
      { title: "Run a cleaner", detail: "Use the hottest cycle with the racks empty." },
      {
        title: "Start each load hot",
        detail:
          "Run the sink until it is hot, and check that nothing blocks the arms or soap door.",
      },
    ],
  },
  {
    code: "dishwasher_leak",
    name: "Leaking dishwasher",
    summary: "Dishwasher leaks",
    systemKind: "appliance",
    specialist: "appliance technician",
    urgency: "high",
    part: "Door gasket or pump seal",
    priceLowCents: 15000,
    priceHighCents: 40000,
    diyCostCents: 3000,
    durationMinutes: 45,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Screwdriver", "Flashlight", "Level", "Paper towels"],
    safetyNote:
      "Switch off its breaker before you remove the kick plate. The wiring is right above the floor.",
    steps: [
      {
        title: "Look for suds",
        detail: "Hand dish soap foams over the door. Bail it out and run a rinse.",
      },
      {
        title: "Inspect the gasket",
        detail: "Wipe it clean. If it is torn or flat, press in a new one from the top center.",
      },
      {
        title: "Check the arms and the level",
        detail: "A split spray arm or a forward tilt sends water under the door.",
      },
      {
        title: "Look underneath",
        detail:
          "With the breaker off, lay paper towels behind the kick plate. Run a short cycle and watch without reaching in.",
      },
      {
        title: "Tighten or call",
        detail:
          "With the breaker off again, snug a wet hose fitting. For a wet pump, close the supply valve and call a technician.",
      },
    ],
  },
  {
    code: "disposal_jammed",
    name: "Jammed garbage disposal",
    summary: "Garbage disposal is stuck or just hums",
    systemKind: "appliance",
    specialist: "plumber",
    urgency: "low",
    part: null,
    priceLowCents: 9000,
    priceHighCents: 22500,
    diyCostCents: 0,
    durationMinutes: 15,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["1/4-inch hex key", "Tongs", "Flashlight"],
    safetyNote: "Unplug it first, and never put your hand inside.",
    steps: [
      { title: "Pull out what you can see", detail: "Use tongs for bones, pits or glass." },
      {
        title: "Turn it from below",
        detail: "Put the hex key in the center hole and work it both ways until it spins freely.",
      },
      {
        title: "Press the red reset button",
        detail: "It is on the bottom. Wait 10 minutes if it won't stay in.",
      },
      {
        title: "Test with cold water running",
        detail:
          "Take out the hex key and tongs, then plug it in. If it turns freely but only hums, the motor has failed.",
      },
    ],
  },
  {
    code: "disposal_leak",
    name: "Leaking garbage disposal",
    summary: "Garbage disposal leaks",
    systemKind: "appliance",
    specialist: "plumber",
    urgency: "medium",
    part: "Replacement disposal",
    priceLowCents: 20000,
    priceHighCents: 55000,
    diyCostCents: 11000,
    durationMinutes: 90,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Screwdriver", "Pliers", "Plumber's putty", "Bucket"],
    safetyNote:
      "Unplug it with dry hands, or switch off its breaker. It is heavy, so support it from below.",
    steps: [
      {
        title: "Find the leak",
        detail: "Dry it, fill the sink with colored water, and watch as it drains.",
      },
      {
        title: "At the side, tighten",
        detail: "Snug the dishwasher hose clamp, or replace the drain pipe's gasket.",
      },
      {
        title: "At the top, reseal",
        detail: "Twist the unit off, bed the sink flange in new putty, and tighten it evenly.",
      },
      {
        title: "From the bottom, replace it",
        detail: "The inner seal can't be repaired. The same brand fits the old mount.",
      },
      {
        title: "Reconnect and test",
        detail: "Knock out the inlet plug if a dishwasher drains into it, then empty a full sink.",
      },
    ],
  },
];
