export const roofIssues = [
  {
    code: "roof_shingles_missing",
    name: "Missing shingles",
    summary: "Shingles blew off or are damaged",
    systemKind: "roof",
    specialist: "roofer",
    urgency: "high",
    part: "Matching shingles",
    priceLowCents: 15000,
    priceHighCents: 100000,
    diyCostCents: null,
    durationMinutes: 20,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Binoculars", "Flashlight"],
    safetyNote: "Stay off the roof. Loose shingles slide underfoot.",
    steps: [
      { title: "Look from the ground", detail: "Photograph each bare, lifted or creased patch." },
      {
        title: "Check the attic below",
        detail: "Look for daylight or wet wood, and put a bucket under any drip.",
      },
      {
        title: "Keep a fallen shingle",
        detail: "The roofer can match it. Pick up loose nails too.",
      },
      {
        title: "Get it covered before the next rain",
        detail: "Ask a roofer for a tarp if the repair has to wait.",
      },
      {
        title: "Note the storm's date",
        detail:
          "Insurance often covers wind and hail. Don't sign with anyone who comes door to door.",
      },
    ],
  },
  {
    code: "roof_leak",
    name: "Roof leak",
    summary: "Roof leaks when it rains",
    systemKind: "roof",
    specialist: "roofer",
    urgency: "high",
    part: "Flashing or vent boot",
    priceLowCents: 40000,
    priceHighCents: 190000,
    diyCostCents: null,
    durationMinutes: 30,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight", "Bucket", "Chalk"],
    safetyNote:
      "Never go on a wet roof. In the attic, step only on joists and keep clear of wet wiring.",
    steps: [
      {
        title: "Catch the water",
        detail: "Set the bucket on a board across the joists, not on the ceiling itself.",
      },
      {
        title: "Trace it uphill",
        detail:
          "Follow the wet trail to its highest point, usually a vent pipe, chimney or valley.",
      },
      {
        title: "Mark and photograph it",
        detail: "Chalk the spot while it is wet, so the roofer can find it on a dry day.",
      },
      {
        title: "Let the area dry",
        detail:
          "Move wet insulation aside, unless it is gray pebbly vermiculite, which may hold asbestos.",
      },
      {
        title: "Ask for new flashing",
        detail: "Tar smeared over the old joint seldom lasts a year.",
      },
    ],
  },
  {
    code: "roof_worn_out",
    name: "Worn-out roof",
    summary: "Roof is old, curling or bald",
    systemKind: "roof",
    specialist: "roofer",
    urgency: "medium",
    part: "New roof covering",
    priceLowCents: 700000,
    priceHighCents: 1450000,
    diyCostCents: null,
    durationMinutes: 40,
    isDiySafe: false,
    disturbsSurfaces: true,
    emergencyCall: null,
    tools: ["Binoculars", "Flashlight"],
    safetyNote: "Old shingles shed grit and are slippery. Inspect from the ground.",
    steps: [
      {
        title: "Work out its age",
        detail: "Three-tab shingles last about 20 years, and architectural ones 25 to 30.",
      },
      {
        title: "Look at every slope",
        detail: "Curling, cracks and bald patches on most of them mean patching won't pay.",
      },
      { title: "Check the attic", detail: "Dark or sagging boards will need replacing too." },
      {
        title: "Get three itemized quotes",
        detail:
          "Each should list tear-off, underlayment, flashing, vents and a price per sheet of decking.",
      },
      { title: "Keep the permit and warranty", detail: "Buyers and insurers ask for both." },
    ],
  },
  {
    code: "ice_dam",
    name: "Ice dam",
    summary: "Ice on the roof edge is causing leaks",
    systemKind: "roof",
    specialist: "roofer",
    urgency: "high",
    part: null,
    priceLowCents: 40000,
    priceHighCents: 180000,
    diyCostCents: null,
    durationMinutes: 45,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Roof rake", "Buckets"],
    safetyNote:
      "Don't climb an icy ladder or chop at the ice. Keep people out from under the icicles.",
    steps: [
      {
        title: "Rake the snow from the ground",
        detail: "Clear the lowest four feet, standing to one side and away from power lines.",
      },
      {
        title: "Catch the water indoors",
        detail: "Move furniture and keep the wet area ventilated.",
      },
      {
        title: "Cool the underside",
        detail: "Aim a fan at the leak from inside the attic to refreeze it.",
      },
      {
        title: "Have the dam steamed off",
        detail: "Pressure washers, picks and rock salt ruin shingles.",
      },
      {
        title: "Fix the cause in spring",
        detail: "Seal warm-air leaks into the attic, add insulation, and clear the soffit vents.",
      },
    ],
  },
];
