export const pipeIssues = [
  {
    code: "house_low_water_pressure",
    name: "Low water pressure",
    summary: "Low water pressure all over the house",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "medium",
    part: "Pressure-reducing valve",
    priceLowCents: 27500,
    priceHighCents: 70000,
    diyCostCents: 1500,
    durationMinutes: 30,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Hose-thread pressure gauge", "Adjustable wrench"],
    safetyNote:
      "Never set the pressure above 80 psi. It bursts hoses and strains the water heater.",
    steps: [
      {
        title: "Ask a neighbor",
        detail: "If theirs is low too, it is the water utility's problem.",
      },
      {
        title: "Open the main valves fully",
        detail: "Check the one at the house, then bypass any softener or whole-house filter.",
      },
      {
        title: "Measure it",
        detail: "Screw the gauge onto an outside spigot. Normal is 45 to 70 psi.",
      },
      {
        title: "Rule out a leak",
        detail: "With everything off, the water meter should not move for 15 minutes.",
      },
      {
        title: "Adjust the reducing valve",
        detail:
          "Loosen the locknut and turn the bolt clockwise a little at a time, up to 60 psi. No change means it needs replacing.",
      },
    ],
  },
  {
    code: "supply_hose_leak",
    name: "Leaking supply hose",
    summary: "Hose to a toilet, sink or washer is leaking",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "high",
    part: "Braided stainless supply hose",
    priceLowCents: 10000,
    priceHighCents: 25000,
    diyCostCents: 1200,
    durationMinutes: 20,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Adjustable wrench", "Pliers", "Bucket", "Towel"],
    safetyNote: "A weeping hose can burst and flood a room in minutes. Shut its valve now.",
    steps: [
      {
        title: "Close the valve",
        detail: "Turn it clockwise, then open the faucet or flush to release the pressure.",
      },
      {
        title: "Remove the hose",
        detail: "Hold the valve with pliers while you undo the nut, so the pipe doesn't twist.",
      },
      {
        title: "Match it",
        detail: "Take it to the store for the same ends and a length that makes a gentle curve.",
      },
      {
        title: "Connect the new hose",
        detail: "Hand tight plus a quarter turn. The rubber washer seals, so use no tape.",
      },
      {
        title: "Open the valve slowly",
        detail: "Wipe both ends with a tissue now and again in an hour.",
      },
    ],
  },
  {
    code: "shutoff_valve_faulty",
    name: "Faulty shutoff valve",
    summary: "Water shutoff drips or won't close",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "medium",
    part: "Quarter-turn shutoff valve",
    priceLowCents: 15000,
    priceHighCents: 55000,
    diyCostCents: 1500,
    durationMinutes: 45,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Two adjustable wrenches", "Bucket", "Towel"],
    safetyNote:
      "Don't force a seized valve. Leave the main valve and any soldered valve to a plumber.",
    steps: [
      {
        title: "Snug the packing nut",
        detail: "For a drip at the stem, tighten the nut behind the handle an eighth of a turn.",
      },
      {
        title: "Shut off the main",
        detail:
          "If it still drips or won't close, turn off the water heater, close the main, and open the lowest faucet.",
      },
      {
        title: "Remove the old valve",
        detail: "Hold its body with one wrench and undo the rear nut with the other.",
      },
      {
        title: "Fit the new one",
        detail:
          "Match the pipe and fitting type. Tighten a compression nut half a turn past hand tight.",
      },
      {
        title: "Test",
        detail:
          "Close the new valve, open the main slowly, and check both joints. Restart the heater once hot faucets run with no air.",
      },
    ],
  },
  {
    code: "hidden_pipe_leak",
    name: "Hidden pipe leak",
    summary: "Pipe leaking in a wall, ceiling or floor",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "high",
    part: "Pipe section and couplings",
    priceLowCents: 30000,
    priceHighCents: 200000,
    diyCostCents: null,
    durationMinutes: 20,
    isDiySafe: false,
    disturbsSurfaces: true,
    emergencyCall: null,
    tools: ["Flashlight", "Bucket", "Towels"],
    safetyNote:
      "Switch off the breaker to a wet area if you can reach it dry. Stay out from under a bulging ceiling.",
    steps: [
      {
        title: "Read the water meter",
        detail:
          "Skip this if water is pouring. With everything off, a moving dial means a supply pipe and a still one a drain.",
      },
      {
        title: "Shut off the main",
        detail: "Then open the lowest faucet to drain the pipes, and turn off the water heater.",
      },
      {
        title: "Contain it",
        detail:
          "Move belongings and catch drips. A repair clamp will hold a pinhole that you can reach.",
      },
      {
        title: "Photograph the damage",
        detail: "Do it before anything is opened. Insurers often cover a sudden leak.",
      },
      {
        title: "Get a plumber today",
        detail: "Start fans within a day of the leak so mold doesn't take hold.",
      },
    ],
  },
  {
    code: "pipe_frozen",
    name: "Frozen pipe",
    summary: "Frozen pipe",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "high",
    part: "Pipe insulation or heat cable",
    priceLowCents: 15000,
    priceHighCents: 50000,
    diyCostCents: 2000,
    durationMinutes: 60,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Hair dryer", "Towels", "Flashlight"],
    safetyNote:
      "Never thaw a pipe with a flame, and don't use a hair dryer while standing in water.",
    steps: [
      {
        title: "Find the main shutoff first",
        detail: "A split pipe only starts to leak when the ice melts.",
      },
      { title: "Open the faucet", detail: "Melting water needs somewhere to go." },
      {
        title: "Inspect the cold stretch",
        detail:
          "Check outside walls and the crawl space. If it bulges or is split, shut off and call a plumber.",
      },
      {
        title: "Warm it from the faucet end",
        detail: "Keep the hair dryer moving toward the ice until full flow returns.",
      },
      {
        title: "Stop it happening again",
        detail:
          "Insulate the pipe, seal nearby drafts, and let the faucet drip on the coldest nights.",
      },
    ],
  },
  {
    code: "water_hammer",
    name: "Water hammer",
    summary: "Pipes bang when the water shuts off",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "low",
    part: "Screw-on water hammer arrestor",
    priceLowCents: 12500,
    priceHighCents: 35000,
    diyCostCents: 2500,
    durationMinutes: 30,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Adjustable pliers", "Pressure gauge", "Cushioned pipe clamps"],
    safetyNote: "Let hot water hoses cool and release the pressure before you undo them.",
    steps: [
      {
        title: "Find what sets it off",
        detail: "It is usually a washer, dishwasher or toilet valve snapping shut.",
      },
      {
        title: "Check the pressure",
        detail:
          "Above 80 psi at an outside spigot, the reducing valve needs adjusting or replacing.",
      },
      {
        title: "Fit arrestors",
        detail: "Close that fixture's valves and screw one between each valve and its hose.",
      },
      {
        title: "Secure loose pipes",
        detail: "Add cushioned clamps every six feet wherever you can see a pipe jump.",
      },
    ],
  },
];
