export const floorIssues = [
  {
    code: "floor_squeaking",
    name: "Squeaky floor",
    summary: "Floor squeaks",
    systemKind: null,
    specialist: "flooring contractor",
    urgency: "low",
    part: "Subfloor screws or shims",
    priceLowCents: 15000,
    priceHighCents: 70000,
    diyCostCents: 2000,
    durationMinutes: 60,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Drill", "Stud finder", "Wood glue"],
    safetyNote:
      "Check for pipes, wires and floor heating before you drive a screw. A floor that sags needs a pro.",
    steps: [
      {
        title: "Mark each squeak",
        detail: "Have a helper walk on it while you listen, from below if you can.",
      },
      {
        title: "From below, fill the gap",
        detail: "Slide a glued shim between joist and subfloor without forcing it.",
      },
      {
        title: "From above, screw it down",
        detail: "Drive snap-off screws into the joist. They work through carpet too.",
      },
      {
        title: "Quiet boards that rub",
        detail: "Sweep powdered graphite into the seams and wipe off the rest.",
      },
      {
        title: "On stairs, work from behind",
        detail: "Glue and screw a wood block where tread meets riser.",
      },
    ],
  },
  {
    code: "wood_floor_buckling",
    name: "Buckled wood floor",
    summary: "Wood floor is warped or lifting",
    systemKind: null,
    specialist: "flooring contractor",
    urgency: "medium",
    part: "Replacement floorboards",
    priceLowCents: 45000,
    priceHighCents: 200000,
    diyCostCents: null,
    durationMinutes: 40,
    isDiySafe: false,
    disturbsSurfaces: true,
    emergencyCall: null,
    tools: ["Moisture meter", "Dehumidifier", "Pry bar"],
    safetyNote: "Raised boards trip people. Mark them or block off the area.",
    steps: [
      {
        title: "Find the moisture",
        detail: "Check nearby appliances, outside doors and the crawl space.",
      },
      {
        title: "Dry it slowly",
        detail: "Run a dehumidifier and fans, and keep the humidity between 35 and 50%.",
      },
      {
        title: "Look behind the baseboard",
        detail: "The floor needs about 3/8 inch of room at every wall.",
      },
      {
        title: "Wait before sanding",
        detail: "Cupped hardwood often flattens in a few weeks. Sanded early, it dries into humps.",
      },
      {
        title: "Have ruined boards replaced",
        detail: "Swollen laminate and boards that have lifted off won't recover.",
      },
    ],
  },
  {
    code: "tile_grout_cracked",
    name: "Cracked tile or grout",
    summary: "Floor tile or grout is cracked or loose",
    systemKind: null,
    specialist: "tile setter",
    urgency: "low",
    part: "Grout and replacement tile",
    priceLowCents: 17500,
    priceHighCents: 70000,
    diyCostCents: 3000,
    durationMinutes: 120,
    isDiySafe: true,
    disturbsSurfaces: true,
    emergencyCall: null,
    tools: ["Grout saw", "Hammer and chisel", "Notched trowel", "Grout float", "Safety glasses"],
    safetyNote:
      "Tile shards are sharp. Old 9-inch vinyl tile and black adhesive may hold asbestos, so test first.",
    steps: [
      {
        title: "Tap the tiles around it",
        detail: "Hollow ones are loose too. If many are, the floor underneath is moving.",
      },
      { title: "Rake out the grout", detail: "Go all the way around a damaged tile." },
      {
        title: "Remove the tile",
        detail: "Break it from the center outward and scrape the bed flat.",
      },
      {
        title: "Set the new one",
        detail: "Comb on thinset, press it level with its neighbors, and wait 24 hours.",
      },
      {
        title: "Grout and wipe",
        detail: "Sponge it after 20 minutes. Use caulk, not grout, along walls and tubs.",
      },
    ],
  },
];
