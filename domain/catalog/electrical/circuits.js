export const circuitIssues = [
  {
    code: "outlet_dead",
    name: "Dead outlet",
    summary: "Outlet has no power",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "medium",
    part: "Outlet",
    priceLowCents: 10000,
    priceHighCents: 20000,
    diyCostCents: 400,
    durationMinutes: 30,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Plug-in outlet tester", "Non-contact voltage tester", "Screwdriver"],
    safetyNote:
      "Prove every wire is dead before touching it. Stop if you find scorching or silver-colored aluminum wire.",
    steps: [
      { title: "Try the wall switches", detail: "Half of an outlet is often wired to one." },
      {
        title: "Reset breakers and GFCIs",
        detail:
          "Push the breaker fully off, then on. Press Reset on every outlet that has buttons.",
      },
      {
        title: "Cut the power and test",
        detail: "Check the tester on a live outlet first, then on every wire in the box.",
      },
      {
        title: "Replace the outlet",
        detail:
          "Screw black to brass, white to silver and bare to green. If the old one has a red wire or a snapped side tab, call a pro.",
      },
      {
        title: "Confirm with the plug-in tester",
        detail: "If it is still dead, the break is upstream and needs an electrician.",
      },
    ],
  },
  {
    code: "gfci_tripped",
    name: "Tripped GFCI outlet",
    summary: "Bathroom, kitchen or outdoor outlets are out or won't reset",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "medium",
    part: "GFCI outlet",
    priceLowCents: 12000,
    priceHighCents: 27500,
    diyCostCents: 2000,
    durationMinutes: 20,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Plug-in outlet tester", "Non-contact voltage tester", "Screwdriver"],
    safetyNote:
      "A GFCI that keeps tripping may be preventing a shock. Never swap it for an ordinary outlet.",
    steps: [
      {
        title: "Unplug everything on the circuit",
        detail: "Include outdoor lights and anything in the garage.",
      },
      {
        title: "Find the GFCI and press Reset",
        detail:
          "It may be in another bathroom, the garage or the basement. Its breaker must be on.",
      },
      { title: "Plug things back one at a time", detail: "Stop using whichever one trips it." },
      {
        title: "Look for damp",
        detail: "Let a wet outdoor box dry with the breaker off, and replace its cover.",
      },
      {
        title: "Replace one that won't reset",
        detail:
          "With the power off and tested, move the wires by the Line and Load labels, not by position. Then press Test.",
      },
    ],
  },
  {
    code: "breaker_tripping",
    name: "Tripping breaker",
    summary: "Breaker keeps tripping",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "high",
    part: "Circuit breaker",
    priceLowCents: 12000,
    priceHighCents: 20000,
    diyCostCents: null,
    durationMinutes: 20,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight"],
    safetyNote:
      "Never fit a bigger breaker or hold one on. If it is hot or smells burnt, leave it off and call now.",
    steps: [
      {
        title: "Unplug everything that went dead",
        detail: "Switch off the lights on that circuit too.",
      },
      { title: "Reset it once", detail: "With a dry hand, push it fully off, then on." },
      {
        title: "If it trips at once, leave it off",
        detail: "That is a short in the wiring, and a job for an electrician.",
      },
      {
        title: "If it holds, add things back one by one",
        detail: "Stop using any appliance that trips it alone.",
      },
      {
        title: "Spread the load",
        detail: "A 15-amp circuit runs one heater, microwave or hair dryer at a time.",
      },
    ],
  },
  {
    code: "outlet_ungrounded",
    name: "Ungrounded outlets",
    summary: "Old two-prong outlets",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "low",
    part: "GFCI outlet",
    priceLowCents: 13000,
    priceHighCents: 32500,
    diyCostCents: 2000,
    durationMinutes: 40,
    isDiySafe: true,
    disturbsSurfaces: true,
    emergencyCall: null,
    tools: ["Plug-in outlet tester", "Non-contact voltage tester", "Screwdriver", "Wire stripper"],
    safetyNote:
      "Never cut off a ground pin or link ground to neutral. Stop if the insulation crumbles or the wire is aluminum.",
    steps: [
      {
        title: "Cut the power and test",
        detail: "Check every wire in the box, since old boxes can hold two circuits.",
      },
      {
        title: "Look for a ground wire",
        detail:
          "A bare or green one goes on a three-prong outlet's green screw. Trust it only if the plug-in tester confirms it.",
      },
      {
        title: "With no ground, fit a GFCI",
        detail: "Black goes to the brass Line screw and white to the silver. Leave green empty.",
      },
      {
        title: "Label it",
        detail:
          'Use the "No equipment ground" sticker from the box. Surge protectors won\'t work fully here.',
      },
      {
        title: "Test with its own button",
        detail: "A plug-in tester can't trip an ungrounded GFCI.",
      },
    ],
  },
  {
    code: "alarm_chirping",
    name: "Chirping alarm",
    summary: "Smoke or CO alarm chirps",
    systemKind: "electrical",
    specialist: "handyman",
    urgency: "medium",
    part: "Battery or new alarm",
    priceLowCents: 7000,
    priceHighCents: 20000,
    diyCostCents: 600,
    durationMinutes: 10,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Step ladder", "Vacuum with brush"],
    safetyNote:
      "One chirp a minute is a battery. Loud groups of three or four beeps are an alarm: get out and call 911.",
    steps: [
      {
        title: "Find the one that chirps",
        detail: "Its light usually flashes with the sound. Check plug-in alarms too.",
      },
      {
        title: "Read the date on the back",
        detail:
          'Replace a smoke alarm at 10 years, a carbon monoxide alarm at its marked date, and any that shows "End".',
      },
      {
        title: "Change the battery",
        detail: "Hardwired alarms have one too. Hold Test for 15 seconds while it is out.",
      },
      { title: "Vacuum the vents", detail: "Dust and insects cause false beeps." },
      { title: "Put it back and test it", detail: "Never leave an alarm down overnight." },
    ],
  },
];
