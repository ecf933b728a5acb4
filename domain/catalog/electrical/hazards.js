export const electricalHazardIssues = [
  {
    code: "outlet_overheating",
    name: "Overheating outlet or switch",
    summary: "Outlet or switch is hot, scorched or sparking",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "hazard",
    part: "Outlet or switch",
    priceLowCents: 10000,
    priceHighCents: 30000,
    diyCostCents: null,
    durationMinutes: 5,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: [],
    safetyNote:
      "A scorched outlet can start a fire inside the wall. If you see smoke, leave and call 911.",
    steps: [
      {
        title: "Switch off the breaker",
        detail: "Stand on a dry floor and use one hand. Use the main if you don't know which.",
      },
      {
        title: "Leave the outlet alone",
        detail: "Don't touch it, or anything plugged in, while it is hot or sparking.",
      },
      {
        title: "Watch the wall for an hour",
        detail: "If it gets warmer or the smell grows, leave and call 911.",
      },
      {
        title: "Label the breaker",
        detail: "Tape a note on it so nobody turns it back on before the electrician comes.",
      },
    ],
  },
  {
    code: "wiring_damaged",
    name: "Damaged wiring",
    summary: "Wiring is burnt, bare or smells hot",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "hazard",
    part: "Cable section and connectors",
    priceLowCents: 25000,
    priceHighCents: 150000,
    diyCostCents: null,
    durationMinutes: 5,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: [],
    safetyNote:
      "Damaged wire can shock you or start a fire out of sight. If you see smoke, leave and call 911.",
    steps: [
      {
        title: "Don't touch the wire",
        detail: "Leave any nail or drill bit where it is, and keep children and pets away.",
      },
      {
        title: "Switch off the breaker",
        detail: "Use the main if you aren't sure which circuit it is.",
      },
      {
        title: "Check for heat and smoke",
        detail: "A burning smell that lasts with the power off needs the fire department.",
      },
      {
        title: "Keep it off until it is repaired",
        detail: "Tape is not a repair. Label the breaker and call an electrician today.",
      },
    ],
  },
  {
    code: "panel_arcing",
    name: "Arcing breaker panel",
    summary: "Breaker box buzzes, smells or is scorched",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "hazard",
    part: "Breaker or service panel",
    priceLowCents: 20000,
    priceHighCents: 300000,
    diyCostCents: null,
    durationMinutes: 5,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: "electric_utility",
    tools: [],
    safetyNote:
      "A buzzing or scorched panel can flash or catch fire. If you see smoke or sparks, leave and call 911.",
    steps: [
      {
        title: "Stay back from the panel",
        detail: "Don't open it or touch a breaker while it is hot, wet or crackling.",
      },
      {
        title: "Cut the load",
        detail: "Turn off the AC, dryer, oven and heaters at their own controls.",
      },
      {
        title: "Have the power cut at the meter",
        detail:
          "The electric company does this at any hour. Parts of a panel stay live with the main off.",
      },
      {
        title: "Get an electrician today",
        detail: "Leave the power off until the panel has been opened and inspected.",
      },
    ],
  },
  {
    code: "neutral_connection_loose",
    name: "Loose neutral connection",
    summary: "Lights dim and brighten all over the house",
    systemKind: "electrical",
    specialist: "electric utility",
    urgency: "hazard",
    part: "Service neutral connection",
    priceLowCents: 20000,
    priceHighCents: 120000,
    diyCostCents: null,
    durationMinutes: 10,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: "electric_utility",
    tools: [],
    safetyNote:
      "A loose neutral can send 240 volts to ordinary outlets and start a fire. Call the electric company now.",
    steps: [
      { title: "Switch off the main breaker", detail: "Only if the panel is dry, cool and quiet." },
      {
        title: "Call the electric company",
        detail: "Say you suspect a lost neutral. They check their side of the meter at no charge.",
      },
      {
        title: "Stay off metal pipes and cables",
        detail: "They may be carrying the house's current.",
      },
      {
        title: "Unplug electronics",
        detail: "Leave the power off. If the fault is on your side, call an electrician.",
      },
    ],
  },
  {
    code: "electric_shock_fault",
    name: "Electric shock fault",
    summary: "Getting shocks from a faucet or appliance",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "hazard",
    part: "Grounding or bonding conductor",
    priceLowCents: 17500,
    priceHighCents: 90000,
    diyCostCents: null,
    durationMinutes: 5,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: [],
    safetyNote:
      "Even a tingle means metal is live, and the next shock could kill. Call 911 if anyone is hurt.",
    steps: [
      {
        title: "Don't touch it again",
        detail:
          "Don't touch anyone who is still in contact with it. Keep everyone out of showers, tubs and pools.",
      },
      {
        title: "Switch off the power",
        detail:
          "With dry hands and shoes on, use the appliance's breaker, or the main if the shock came from plumbing.",
      },
      {
        title: "Get anyone who was shocked checked",
        detail: "Burns, chest pain, fainting or pregnancy need emergency care.",
      },
      {
        title: "Call an electrician today",
        detail:
          "If the shock came from plumbing, call the electric company too. The fault may be outside.",
      },
    ],
  },
  {
    code: "water_in_electrical",
    name: "Water in the wiring",
    summary: "Water is getting into a light, switch or breaker box",
    systemKind: "electrical",
    specialist: "electrician",
    urgency: "hazard",
    part: "Replacement fixture or device",
    priceLowCents: 17500,
    priceHighCents: 90000,
    diyCostCents: null,
    durationMinutes: 10,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: [],
    safetyNote:
      "Water can make the fixture, ceiling and floor live. Don't touch any of them with the power on.",
    steps: [
      { title: "Keep clear", detail: "Don't flip the switch or step in the puddle." },
      {
        title: "Switch off the breaker",
        detail:
          "If the panel or the floor by it is wet, have the electric company cut the power instead.",
      },
      {
        title: "Stop the water",
        detail: "Close the main valve, or stop using the bathroom above.",
      },
      {
        title: "Leave the circuit off",
        detail: "Wet parts corrode even after they dry. An electrician must check them first.",
      },
    ],
  },
  {
    code: "appliance_arcing",
    name: "Sparking appliance",
    summary: "Appliance sparks, smokes or melts its plug",
    systemKind: "appliance",
    specialist: "appliance technician",
    urgency: "hazard",
    part: "Cord, terminal block or element",
    priceLowCents: 15000,
    priceHighCents: 45000,
    diyCostCents: null,
    durationMinutes: 5,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: [],
    safetyNote:
      "A sparking appliance can catch fire. Never use water on it. If you see flames, leave and call 911.",
    steps: [
      { title: "Switch off its breaker", detail: "Don't pull a plug that is hot, melted or wet." },
      {
        title: "Keep its door shut",
        detail: "Opening an oven, microwave or dryer feeds air to a fire inside.",
      },
      {
        title: "Watch it for 30 minutes",
        detail: "Stay where you can get out. If the smoke continues, leave and call 911.",
      },
      {
        title: "Don't try it again",
        detail: "Have the appliance and its outlet inspected, and check the model for a recall.",
      },
    ],
  },
];
