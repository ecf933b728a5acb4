export const gutterIssues = [
  {
    code: "gutter_clogged",
    name: "Clogged gutters",
    summary: "Gutters overflow",
    systemKind: "roof",
    specialist: "gutter contractor",
    urgency: "medium",
    part: null,
    priceLowCents: 12500,
    priceHighCents: 30000,
    diyCostCents: 0,
    durationMinutes: 120,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Extension ladder", "Gloves", "Gutter scoop", "Garden hose"],
    safetyNote:
      "Set the ladder on firm ground, at least 10 feet from power lines. Hire out anything above one story.",
    steps: [
      {
        title: "Scoop out the debris",
        detail:
          "Start at the downspout. Keep one hand on the ladder, and move it instead of leaning.",
      },
      { title: "Flush toward the outlet", detail: "Run the hose from the far end." },
      {
        title: "Clear the downspout",
        detail: "Feed the running hose up from the bottom, or take off the elbow.",
      },
      {
        title: "Look for standing water",
        detail: "A puddle marks a low spot that needs rehanging.",
      },
      {
        title: "Lead the water away",
        detail: "The downspout should end at least five feet from the house.",
      },
    ],
  },
  {
    code: "gutter_damaged",
    name: "Leaking or sagging gutter",
    summary: "Gutter leaks, sags or is pulling off",
    systemKind: "roof",
    specialist: "gutter contractor",
    urgency: "medium",
    part: "Hidden hangers and gutter sealant",
    priceLowCents: 17500,
    priceHighCents: 65000,
    diyCostCents: 3000,
    durationMinutes: 120,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Extension ladder", "Drill", "Level", "Caulk gun"],
    safetyNote:
      "Don't rest the ladder on a loose gutter. Have a helper hold it, well away from power lines.",
    steps: [
      {
        title: "Empty it and probe the board behind",
        detail: "Soft fascia won't hold screws and must be replaced first.",
      },
      {
        title: "Reset the slope",
        detail: "It should fall a quarter inch every 10 feet toward the downspout.",
      },
      {
        title: "Screw in new hangers",
        detail: "Fit one every two feet, into rafter ends where you can.",
      },
      {
        title: "Seal the seams from inside",
        detail: "Scrape off old sealant, dry the joint, and spread the new an inch each side.",
      },
      {
        title: "Test with a hose",
        detail: "Do it the next day. If water runs behind the gutter, add a drip edge.",
      },
    ],
  },
];
