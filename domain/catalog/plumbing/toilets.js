export const toiletIssues = [
  {
    code: "toilet_flapper_worn",
    name: "Worn toilet flapper",
    summary: "Toilet keeps running or only half flushes",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "low",
    part: "Toilet flapper, 2- or 3-inch",
    priceLowCents: 12500,
    priceHighCents: 45000,
    diyCostCents: 800,
    durationMinutes: 20,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Food coloring", "Sponge"],
    safetyNote: "Set the tank lid flat on a towel. It breaks easily and the edges are razor sharp.",
    steps: [
      {
        title: "Test with dye",
        detail:
          "Put a few drops in the tank. Color in the bowl after 15 minutes means the flapper leaks.",
      },
      {
        title: "Empty the tank",
        detail: "Turn the valve behind the toilet clockwise, then flush and hold the handle down.",
      },
      {
        title: "Take off the old flapper",
        detail: "Unclip the chain and pull the ears off the pegs. Match its size at the store.",
      },
      {
        title: "Clean the seat and fit the new one",
        detail: "Wipe the rim smooth, then snap the flapper onto the pegs.",
      },
      {
        title: "Set the chain",
        detail:
          "Leave half an inch of slack. Too much gives a half flush; too little holds it open.",
      },
      {
        title: "Refill and retest",
        detail:
          "If dye still reaches the bowl, the seat is pitted and the flush valve needs replacing.",
      },
    ],
  },
  {
    code: "toilet_fill_valve_faulty",
    name: "Faulty toilet fill valve",
    summary: "Toilet tank fills slowly, sprays or whines",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "low",
    part: "Universal fill valve",
    priceLowCents: 12000,
    priceHighCents: 27500,
    diyCostCents: 1500,
    durationMinutes: 40,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Adjustable pliers", "Bucket", "Sponge"],
    safetyNote: "Tighten plastic nuts by hand only. A wrench can crack the nut or the tank.",
    steps: [
      {
        title: "Try the float first",
        detail:
          "If water spills into the overflow tube, lower the float until it stops an inch below.",
      },
      {
        title: "Drain the tank",
        detail: "Close the valve behind the toilet, flush, and sponge out what is left.",
      },
      {
        title: "Remove the old valve",
        detail: "With a bucket underneath, undo the supply hose, then the locknut under the tank.",
      },
      {
        title: "Fit the new valve",
        detail:
          "Set its critical level mark an inch above the overflow tube and tighten the locknut.",
      },
      {
        title: "Clip on the refill hose",
        detail: "Keep its end above the overflow tube. Pushed inside, it siphons the tank.",
      },
      {
        title: "Turn on and check",
        detail: "Flush twice, set the water to the line, and feel both nuts with a dry tissue.",
      },
    ],
  },
  {
    code: "toilet_clogged",
    name: "Clogged toilet",
    summary: "Toilet is clogged",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "medium",
    part: null,
    priceLowCents: 11000,
    priceHighCents: 30000,
    diyCostCents: 1500,
    durationMinutes: 20,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flange plunger", "Toilet auger", "Rubber gloves"],
    safetyNote: "Don't use drain cleaner. It can splash back and burn you when you plunge.",
    steps: [
      {
        title: "Stop the water",
        detail:
          "Don't flush again. If the bowl is rising, press the flapper shut and close the valve.",
      },
      {
        title: "Get the level right",
        detail: "Bail or add water until the bowl is half full and covers the plunger's cup.",
      },
      {
        title: "Plunge",
        detail:
          "Push gently once to let the air out, then pump hard 15 to 20 times without breaking the seal.",
      },
      {
        title: "Use the auger",
        detail:
          "Rest its sleeve in the outlet, crank the cable in, and draw out whatever it catches.",
      },
      {
        title: "Test with a bucket",
        detail:
          "Pour in two gallons before you flush. If the tub gurgles, the main line is blocked.",
      },
    ],
  },
  {
    code: "toilet_base_leak",
    name: "Leaking toilet seal",
    summary: "Toilet wobbles or leaks at the base",
    systemKind: "plumbing",
    specialist: "plumber",
    urgency: "medium",
    part: "Wax ring and closet bolts",
    priceLowCents: 15000,
    priceHighCents: 37500,
    diyCostCents: 1500,
    durationMinutes: 120,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Adjustable wrench", "Putty knife", "Sponge", "Plastic shims"],
    safetyNote:
      "A toilet weighs 60 to 120 pounds. Lift with a helper, and call a pro if the floor is soft.",
    steps: [
      {
        title: "Empty the toilet",
        detail: "Close the valve, flush, sponge out the tank and bowl, and undo the supply hose.",
      },
      {
        title: "Lift it off",
        detail: "Cut the caulk, remove both nuts, and lift straight up. Plug the drain with a rag.",
      },
      {
        title: "Check the flange",
        detail:
          "Scrape off the wax. Add a repair ring if it is cracked, or a spacer if it is below the floor.",
      },
      {
        title: "Set the toilet",
        detail:
          "Pull the rag, fit new bolts and ring, lower the bowl straight down, and sit on it.",
      },
      {
        title: "Shim and tighten",
        detail: "Shim until it can't rock. Alternate between the nuts and stop at snug.",
      },
      {
        title: "Test, then caulk",
        detail: "Flush five times. Caulk the base, leaving a gap at the back so a leak will show.",
      },
    ],
  },
];
