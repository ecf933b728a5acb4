export const drainIssues = [
  {
    code: "drain_clogged",
    name: "Clogged drain",
    summary: "Sink, tub or laundry drain is slow or blocked",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "medium",
    part: null,
    priceLowCents: 12500,
    priceHighCents: 32500,
    diyCostCents: 1200,
    durationMinutes: 40,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Plastic hair snake", "Cup plunger", "Hand auger", "Bucket", "Gloves"],
    safetyNote:
      "If drain cleaner has been poured in, don't plunge or open the pipe. It causes severe burns.",
    steps: [
      {
        title: "Pull the stopper",
        detail: "Fish out hair with the plastic snake. Most bathroom clogs are in the first foot.",
      },
      {
        title: "Plunge",
        detail: "Block the overflow or the other basin with a wet rag and pump 15 times.",
      },
      {
        title: "Empty the trap",
        detail: "Put a bucket under the U-bend, undo both nuts, and rinse it out.",
      },
      {
        title: "Snake the line",
        detail:
          "Feed the auger into the wall pipe, tub overflow or standpipe and crank through the clog.",
      },
      {
        title: "Flush with hot tap water",
        detail: "Refit the trap, run it for five minutes, and check the nuts for drips.",
      },
    ],
  },
  {
    code: "sewer_line_clogged",
    name: "Blocked main sewer line",
    summary: "Several drains back up at once",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "high",
    part: null,
    priceLowCents: 15000,
    priceHighCents: 60000,
    diyCostCents: null,
    durationMinutes: 15,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight", "Rubber gloves and boots"],
    safetyNote:
      "Sewage carries disease. Keep children and pets away, and stay out of water near outlets.",
    steps: [
      {
        title: "Stop using water",
        detail: "No flushing, showers, laundry or dishwasher. It all comes up at the lowest drain.",
      },
      {
        title: "Find the cleanout",
        detail:
          "Look for a capped 4-inch pipe near the foundation. Leave it shut, since sewage can gush out.",
      },
      {
        title: "Ask the sewer utility",
        detail: "A blocked street main is theirs to clear. On septic, call a pumping service.",
      },
      {
        title: "Have the line cleared and filmed",
        detail: "The camera shows whether roots or a broken pipe will bring it back.",
      },
      {
        title: "Photograph, then disinfect",
        detail:
          "Throw out soaked carpet. Wash hard floors, then use a cup of bleach in five gallons.",
      },
    ],
  },
  {
    code: "sewer_odor",
    name: "Sewer smell from a drain",
    summary: "Sewer smell from a drain",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "medium",
    part: "Drain trap",
    priceLowCents: 10000,
    priceHighCents: 40000,
    diyCostCents: 500,
    durationMinutes: 20,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Bucket", "Flashlight", "Bottle brush"],
    safetyNote:
      "A gas leak also smells of rotten eggs. If it isn't clearly the drain, leave and call the gas company.",
    steps: [
      {
        title: "Refill every trap",
        detail: "Pour a quart of water into each unused sink, shower and floor drain.",
      },
      {
        title: "Slow the evaporation",
        detail: "Add two tablespoons of mineral oil to the drains you rarely use.",
      },
      {
        title: "Scrub out the slime",
        detail: "Brush the stopper, the pipe just below it and the sink's overflow hole.",
      },
      {
        title: "Look for an opening",
        detail:
          "Check for a missing cleanout cap, a rocking toilet or a stuck air valve under the sink.",
      },
      {
        title: "Listen for gurgling",
        detail: "If drains gurgle and the smell returns, have a plumber clear the roof vent.",
      },
    ],
  },
  {
    code: "sink_drain_leak",
    name: "Leaking sink trap",
    summary: "Drain pipe leaks under the sink",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "medium",
    part: "P-trap kit with washers",
    priceLowCents: 12500,
    priceHighCents: 32500,
    diyCostCents: 1200,
    durationMinutes: 30,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Bucket", "Adjustable pliers", "Paper towels"],
    safetyNote: "Unplug anything under the sink before you touch the water.",
    steps: [
      {
        title: "Find the highest wet spot",
        detail: "Dry the pipes, drain a full sink, and wipe each joint with a paper towel.",
      },
      {
        title: "Snug the nut",
        detail: "Turn a dripping slip nut a quarter turn. That is often all it needs.",
      },
      {
        title: "Take the trap off",
        detail: "Undo both nuts over a bucket. Replace it if it is cracked or corroded.",
      },
      {
        title: "Fit new washers",
        detail:
          "The tapered side points into the joint. Line the pipes up straight and use no tape.",
      },
      {
        title: "Reseal the strainer if it drips",
        detail: "Undo its locknut and bed it in fresh plumber's putty.",
      },
      { title: "Test with a full sink", detail: "Leave a dry paper towel underneath overnight." },
    ],
  },
];
