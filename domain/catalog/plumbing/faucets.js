export const faucetIssues = [
  {
    code: "faucet_dripping",
    name: "Dripping faucet",
    summary: "Faucet or outdoor spigot drips",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "low",
    part: "Cartridge, washer or O-ring",
    priceLowCents: 12500,
    priceHighCents: 35000,
    diyCostCents: 1800,
    durationMinutes: 45,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Hex keys", "Screwdriver", "Adjustable wrench", "Silicone grease"],
    safetyNote:
      "Close both the hot and cold valves, and open the faucet to prove the water is off.",
    steps: [
      {
        title: "Shut off and plug the drain",
        detail: "Use the valves under the sink, or the indoor valve for an outside spigot.",
      },
      {
        title: "Remove the handle",
        detail: "Look for a screw under the cap or a hex screw behind the lever.",
      },
      {
        title: "Pull the cartridge or stem",
        detail: "Undo the retaining nut and photograph which way the part faces.",
      },
      {
        title: "Replace the worn part",
        detail:
          "A drip from the spout is the cartridge or washer. One at the handle is the O-ring.",
      },
      {
        title: "Reassemble and flush",
        detail: "Grease the seals, take off the aerator, and open the valves slowly.",
      },
    ],
  },
  {
    code: "shower_cartridge_worn",
    name: "Worn shower cartridge",
    summary: "Shower drips or won't get the right temperature",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "medium",
    part: "Shower valve cartridge",
    priceLowCents: 17500,
    priceHighCents: 45000,
    diyCostCents: 4500,
    durationMinutes: 75,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Hex keys", "Screwdriver", "Needle-nose pliers", "Cartridge puller", "Silicone grease"],
    safetyNote:
      "Don't force a stuck cartridge. Twisting the valve can break a pipe inside the wall.",
    steps: [
      {
        title: "Shut off the water",
        detail:
          "Use the main valve, open the shower to drain it, and cover the drain with a towel.",
      },
      {
        title: "Take off the handle and plate",
        detail: "If the water was only lukewarm, try turning up the plastic limit stop first.",
      },
      {
        title: "Pull the cartridge",
        detail: "Remove the clip or nut, note which side is hot, and draw it straight out.",
      },
      {
        title: "Fit the same model",
        detail: "Wipe out the valve body, grease the O-rings, and seat the clip or nut fully.",
      },
      {
        title: "Test before closing up",
        detail: "Turn the water on and watch the valve for drips for five minutes.",
      },
      {
        title: "Set the scald limit",
        detail: "Adjust the stop so the hottest water is 120°F or less, then refit the trim.",
      },
    ],
  },
  {
    code: "fixture_low_flow",
    name: "Clogged aerator or showerhead",
    summary: "Weak flow at one faucet or shower",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "low",
    part: "Aerator or showerhead",
    priceLowCents: 9000,
    priceHighCents: 22500,
    diyCostCents: 800,
    durationMinutes: 30,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Adjustable pliers", "White vinegar", "Old toothbrush", "Thread tape"],
    safetyNote: "Never mix vinegar with bleach. Keep it off brass and nickel finishes.",
    steps: [
      {
        title: "Unscrew the tip",
        detail: "Wrap the aerator or showerhead in a rag so the pliers don't mark it.",
      },
      {
        title: "Run the water without it",
        detail: "Strong flow means the tip is clogged. Weak flow means the block is further back.",
      },
      {
        title: "Soak and scrub",
        detail:
          "Leave the screen in half vinegar, half water for 20 minutes and brush out the grit.",
      },
      {
        title: "If it is still weak, check the supply",
        detail: "Open the shutoff fully, straighten the hose, and rinse the cartridge.",
      },
      {
        title: "Refit it",
        detail:
          "Put the parts back in order. Give a shower arm three clockwise wraps of thread tape.",
      },
    ],
  },
  {
    code: "shower_caulk_failed",
    name: "Failed tub or shower caulk",
    summary: "Caulk or grout around the tub or shower has failed",
    systemKind: "plumbing",
    specialist: "handyman",
    urgency: "medium",
    part: "Mold-resistant silicone caulk",
    priceLowCents: 12500,
    priceHighCents: 40000,
    diyCostCents: 1500,
    durationMinutes: 120,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Utility knife", "Plastic scraper", "Caulk gun", "Painter's tape", "Rubbing alcohol"],
    safetyNote: "Open a window. Never use bleach together with rubbing alcohol or ammonia.",
    steps: [
      {
        title: "Press on the wall",
        detail:
          "If tiles move or the wall is soft, water is already behind it and caulk won't fix that.",
      },
      {
        title: "Strip the old caulk",
        detail: "Cut both edges and scrape off every trace. New silicone won't stick to old.",
      },
      {
        title: "Clean and dry",
        detail:
          "Wipe the joint with alcohol and leave it overnight. Patch missing grout between tiles.",
      },
      {
        title: "Fill the tub and tape the joint",
        detail: "The water's weight opens the gap to its widest.",
      },
      {
        title: "Run one steady bead",
        detail: "Smooth it with a finger and pull the tape at once. Keep it dry for 24 hours.",
      },
    ],
  },
];
