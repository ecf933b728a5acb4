export const pestIssues = [
  {
    code: "termite_infestation",
    name: "Termites",
    summary: "Signs of termites",
    systemKind: null,
    specialist: "pest control",
    urgency: "high",
    part: "Termiticide or bait stations",
    priceLowCents: 22100,
    priceHighCents: 96100,
    diyCostCents: null,
    durationMinutes: 30,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight", "Screwdriver", "Zip bag"],
    safetyNote:
      "If a joist or beam is hollow, keep off the floor above it and call a structural engineer.",
    steps: [
      {
        title: "Save a few insects or wings",
        detail: "Termites have a thick waist and four wings of equal length.",
      },
      {
        title: "Look for mud tubes",
        detail:
          "Check the foundation, sills and crawl space, and leave the tubes for the inspector.",
      },
      {
        title: "Don't spray",
        detail: "It kills a few and drives the rest elsewhere in the house.",
      },
      {
        title: "Move wood off the soil",
        detail: "Clear firewood and mulch from the walls, and fix any leaks.",
      },
      { title: "Get two inspections", detail: "Compare the treatment and the yearly warranty." },
    ],
  },
  {
    code: "wood_boring_insects",
    name: "Carpenter ants, bees or beetles",
    summary: "Big ants, or insects leaving sawdust",
    systemKind: null,
    specialist: "pest control",
    urgency: "medium",
    part: "Ant bait or insecticidal dust",
    priceLowCents: 17500,
    priceHighCents: 55000,
    diyCostCents: 2500,
    durationMinutes: 60,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight", "Screwdriver", "Gloves", "Dust mask"],
    safetyNote: "Follow the pesticide's label, and keep it away from children, pets and food.",
    steps: [
      {
        title: "Sweep up and watch",
        detail: "Fresh sawdust in a few days shows which holes are active.",
      },
      {
        title: "For big ants, set bait",
        detail: "Put it beside their trail at dusk. Don't spray, or they won't carry it home.",
      },
      {
        title: "For bees, dust the round holes",
        detail: "Do it in the evening, and plug them with dowel in the fall.",
      },
      { title: "For pinholes, brush on borate", detail: "It soaks only into bare wood." },
      {
        title: "Replace damp or soft wood",
        detail: "Call a pro if it is part of the frame, or if they are still there after a month.",
      },
    ],
  },
  {
    code: "rodent_infestation",
    name: "Mice or rats",
    summary: "Mice or rats",
    systemKind: null,
    specialist: "pest control",
    urgency: "medium",
    part: "Snap traps, copper mesh and sealant",
    priceLowCents: 20000,
    priceHighCents: 200000,
    diyCostCents: 3000,
    durationMinutes: 120,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Gloves", "N95 mask", "Disinfectant", "Flashlight", "Caulk gun"],
    safetyNote:
      "Never sweep or vacuum dry droppings. Soak them with disinfectant for five minutes, then wipe.",
    steps: [
      { title: "Take away the food", detail: "Put dry goods and pet food in hard containers." },
      {
        title: "Set a dozen traps",
        detail:
          "Bait with peanut butter and set them against the wall, out of reach of children and pets.",
      },
      {
        title: "Seal every gap over 1/4 inch",
        detail: "Pack it with copper mesh and caulk. Check pipes, vents and the garage door.",
      },
      { title: "Skip the poison", detail: "It harms pets, and the mice die inside the walls." },
      {
        title: "Check the traps daily",
        detail: "Stop after a week with no catch. Have any chewed wiring repaired.",
      },
    ],
  },
  {
    code: "attic_wildlife",
    name: "Animal in the attic",
    summary: "Animal in the attic or walls",
    systemKind: null,
    specialist: "wildlife control",
    urgency: "medium",
    part: "One-way door and vent screens",
    priceLowCents: 35000,
    priceHighCents: 50000,
    diyCostCents: null,
    durationMinutes: 30,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Binoculars", "Flashlight"],
    safetyNote:
      "Don't corner or touch it. After a bite, or a bat in a bedroom, call a doctor the same day.",
    steps: [
      {
        title: "Note when you hear it",
        detail: "Daytime is usually squirrels or birds. Heavy steps at night are raccoons.",
      },
      {
        title: "Find the way in from the ground",
        detail: "Watch the eaves, vents and chimney at dusk.",
      },
      {
        title: "Don't seal the hole yet",
        detail:
          "A trapped animal or its young will die inside. Never light a fire to drive one out of a chimney.",
      },
      {
        title: "Hire a licensed wildlife operator",
        detail: "Bats and most birds are protected. The operator can also remove a dead animal.",
      },
      {
        title: "Screen the openings afterward",
        detail: "Use steel mesh, and have the wiring checked for chewing.",
      },
    ],
  },
  {
    code: "stinging_insect_nest",
    name: "Wasp or bee nest",
    summary: "Wasp or bee nest",
    systemKind: null,
    specialist: "pest control",
    urgency: "medium",
    part: null,
    priceLowCents: 10000,
    priceHighCents: 130000,
    diyCostCents: null,
    durationMinutes: 15,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Binoculars"],
    safetyNote:
      "After a sting, call 911 for trouble breathing, dizziness or a swollen face or throat.",
    steps: [
      { title: "Keep 20 feet away", detail: "Close nearby windows, and don't mow near it." },
      { title: "Watch where they go in", detail: "Photograph the nest or the hole with zoom." },
      { title: "Don't plug the hole", detail: "Insects in a wall will chew their way indoors." },
      {
        title: "Call a beekeeper for honeybees",
        detail: "They are fuzzy and golden brown. Their comb has to come out too.",
      },
      {
        title: "Have wasps treated, then seal",
        detail: "Caulk the gap after a week with no activity.",
      },
    ],
  },
];
