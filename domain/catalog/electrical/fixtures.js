export const fixtureIssues = [
  {
    code: "light_switch_faulty",
    name: "Faulty light switch",
    summary: "Light switch or dimmer doesn't work right",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "low",
    part: "Switch or LED-rated dimmer",
    priceLowCents: 10000,
    priceHighCents: 20000,
    diyCostCents: 1500,
    durationMinutes: 30,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Non-contact voltage tester", "Screwdriver"],
    safetyNote:
      "If the switch is hot, scorched or crackles, leave its breaker off and call an electrician.",
    steps: [
      {
        title: "Check the bulbs",
        detail:
          "LEDs flicker unless both bulb and dimmer are rated for it. Try the dimmer's trim dial.",
      },
      { title: "Cut the power and test", detail: "Check every wire in the box." },
      {
        title: "Photograph the wiring",
        detail: "On a three-way switch, tag the wire on the dark screw.",
      },
      {
        title: "Move the wires to the new switch",
        detail: "Hook each clockwise around its screw, with the bare wire on green.",
      },
      { title: "Close up and try it", detail: "Fit the cover before you turn the breaker on." },
    ],
  },
  {
    code: "light_fixture_faulty",
    name: "Faulty light fixture",
    summary: "One light flickers, won't work or eats bulbs",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "medium",
    part: "Socket, ballast or fixture",
    priceLowCents: 15000,
    priceHighCents: 40000,
    diyCostCents: 2500,
    durationMinutes: 40,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Step ladder", "Non-contact voltage tester", "Screwdriver"],
    safetyNote:
      "Use the breaker, not only the wall switch. Stop if the wires are brittle or burnt.",
    steps: [
      {
        title: "Try a bulb that you know works",
        detail: "Stay under the fixture's wattage. A closed globe needs an enclosed-rated bulb.",
      },
      {
        title: "Cut the power and test",
        detail:
          "Switch off the breaker, check the socket and every wire with the tester, and let the fixture cool.",
      },
      {
        title: "Lift the socket's center tab",
        detail: "Pry it up an eighth of an inch so it presses on the bulb.",
      },
      {
        title: "Check the connections",
        detail: "Lower the fixture and tug each wire at its connector.",
      },
      {
        title: "Replace a bad socket or ballast",
        detail:
          "A new LED fixture often costs less. Join black to black, white to white, and the grounds.",
      },
    ],
  },
  {
    code: "ceiling_fan_faulty",
    name: "Faulty ceiling fan",
    summary: "Ceiling fan wobbles or doesn't respond",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "low",
    part: "Pull switch, receiver or balancing kit",
    priceLowCents: 10000,
    priceHighCents: 30000,
    diyCostCents: 1200,
    durationMinutes: 40,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Step ladder", "Screwdriver", "Non-contact voltage tester"],
    safetyNote: "If the mount moves at the ceiling, stop using the fan. It needs a fan-rated box.",
    steps: [
      {
        title: "Check the controls",
        detail:
          "Change the remote's battery, set the chain to high, and push the reverse switch fully over.",
      },
      {
        title: "Cut the power and tighten",
        detail: "Dust the blades and snug every screw on the blades, arms and rod.",
      },
      {
        title: "Balance a wobble",
        detail: "Move the kit's clip from blade to blade, then stick a weight where it helps most.",
      },
      {
        title: "Replace a dead part",
        detail:
          "With the breaker off and the wires tested, swap the chain switch or receiver. A fan that only crawls needs a capacitor.",
      },
    ],
  },
  {
    code: "bathroom_fan_faulty",
    name: "Faulty bathroom fan",
    summary: "Bathroom fan is dead or noisy",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "low",
    part: "Fan motor",
    priceLowCents: 15000,
    priceHighCents: 45000,
    diyCostCents: 3000,
    durationMinutes: 40,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Step ladder", "Screwdriver", "Vacuum", "Safety glasses"],
    safetyNote: "Switch off the breaker first. A dusty, stalled fan motor can overheat.",
    steps: [
      { title: "Check the power", detail: "The fan may share a tripped GFCI with the outlets." },
      { title: "Take off the grille", detail: "Pull it down and squeeze the two wire springs." },
      {
        title: "Unplug and clean the motor",
        detail: "Vacuum the wheel and housing, and make sure the flap swings freely.",
      },
      {
        title: "Spin it by hand",
        detail: "If it drags or rattles, unscrew the plate and fit a motor with the same number.",
      },
      { title: "Test with a tissue", detail: "The running fan should hold it against the grille." },
    ],
  },
];
