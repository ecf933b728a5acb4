export const garageDoorIssues = [
  {
    code: "garage_spring_broken",
    name: "Broken garage door spring",
    summary: "Garage door is suddenly too heavy to lift",
    systemKind: null,
    specialist: "garage door technician",
    urgency: "high",
    part: "Torsion or extension spring",
    priceLowCents: 20000,
    priceHighCents: 30000,
    diyCostCents: null,
    durationMinutes: 10,
    isDiySafe: false,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Flashlight"],
    safetyNote:
      "Springs and cables hold enough force to kill. Never loosen them or the bottom brackets.",
    steps: [
      { title: "Stop using the opener", detail: "It can burn out or bend the door. Unplug it." },
      {
        title: "Look from a distance",
        detail: "A gap in the coil above the door, or a slack cable, confirms it.",
      },
      {
        title: "Don't pull the red cord if the door is up",
        detail: "With no spring it will crash down.",
      },
      {
        title: "Keep everyone out from under it",
        detail: "Don't try to lift it to get the car out.",
      },
      {
        title: "Have both springs replaced",
        detail: "They wear at the same rate. Ask for the cables to be checked too.",
      },
    ],
  },
  {
    code: "garage_opener_faulty",
    name: "Faulty garage door opener",
    summary: "Garage door opener slips or does nothing",
    systemKind: null,
    specialist: "garage door technician",
    urgency: "medium",
    part: "Drive gear, belt or circuit board",
    priceLowCents: 12500,
    priceHighCents: 45000,
    diyCostCents: 3500,
    durationMinutes: 60,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Step ladder", "Nut driver", "Remote battery"],
    safetyNote:
      "Unplug the opener before you open it, and pull the red cord only when the door is down.",
    steps: [
      {
        title: "Check power and the lock button",
        detail: "Test the ceiling outlet, and turn off Lock on the wall control.",
      },
      {
        title: "If only the remote fails",
        detail:
          "Change its battery and pair it with the Learn button. An LED bulb can jam the signal.",
      },
      {
        title: "Lift the door by hand",
        detail:
          "With the door fully down, pull the red cord. If the door is heavy, stop: the spring is the problem.",
      },
      {
        title: "Reconnect the trolley",
        detail: "Pull the cord toward the door or motor, as its label shows, and run the opener.",
      },
      {
        title: "Look under the cover",
        detail:
          "White shavings mean a stripped gear. Fit the kit for your model and retest the auto-reverse.",
      },
    ],
  },
  {
    code: "garage_door_reversing",
    name: "Garage door reversing",
    summary: "Garage door goes back up instead of closing",
    systemKind: null,
    specialist: "garage door technician",
    urgency: "medium",
    part: "Safety sensors",
    priceLowCents: 8500,
    priceHighCents: 22500,
    diyCostCents: 0,
    durationMinutes: 20,
    isDiySafe: true,
    disturbsSurfaces: false,
    emergencyCall: null,
    tools: ["Soft cloth", "Screwdriver"],
    safetyNote: "Never bypass the sensors. They stop the door from closing on a child.",
    steps: [
      {
        title: "Clear the beam",
        detail: "Move anything near the bottom of the tracks and wipe both lenses.",
      },
      {
        title: "Aim the sensors",
        detail: "Loosen the wing nut and adjust until both lights stay on steadily.",
      },
      {
        title: "Check the wires and the sun",
        detail: "Look for a break at each staple, and shade a lens that gets direct light.",
      },
      {
        title: "Adjust the down limit",
        detail: "If it touches the floor and then reopens, reduce the travel a little.",
      },
      {
        title: "Test with a 2x4",
        detail:
          "Lay it flat under the door. If the door doesn't reverse on touching it, unplug the opener and call a pro.",
      },
    ],
  },
];
