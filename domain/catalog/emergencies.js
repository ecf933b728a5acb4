/** Keyed by `emergencyCall`. A utility's number differs by area, so its `phoneNumber` is null. */
export const EMERGENCY_CALLS = {
  911: {
    title: "Call 911",
    detail: "Get everyone outside first, then call from there.",
    phoneNumber: "911",
  },
  gas_utility: {
    title: "Call your gas company",
    detail:
      "Call from outside. The 24-hour number is on your bill. If you can't find it, call 911.",
    phoneNumber: null,
  },
  electric_utility: {
    title: "Call your electric company",
    detail: "The 24-hour number is on your bill. If you see smoke or a fallen line, call 911.",
    phoneNumber: null,
  },
};

/** The content of the emergency page, most urgent first. */
export const EMERGENCIES = [
  {
    code: "gas",
    title: "You smell gas",
    signs: "Rotten eggs or sulfur, or hissing near a gas pipe",
    emergencyCall: "gas_utility",
    steps: [
      { title: "Get everyone out now", detail: "Take pets and leave the door open behind you." },
      {
        title: "Make no spark",
        detail: "Don't touch switches, phones, lighters or the garage door.",
      },
      {
        title: "Call from down the street",
        detail: "Stay out until the gas company says it is safe.",
      },
    ],
  },
  {
    code: "carbon_monoxide",
    title: "Carbon monoxide",
    signs: "The alarm sounds, or people feel dizzy, sick or sleepy indoors",
    emergencyCall: "911",
    steps: [
      { title: "Get into fresh air", detail: "Don't stop to open windows or look for the cause." },
      {
        title: "Count everyone and call 911",
        detail: "Say if anyone has a headache or is confused.",
      },
      { title: "Stay out", detail: "Wait for the fire department, even if the alarm stops." },
    ],
  },
  {
    code: "fire",
    title: "Fire or smoke",
    signs: "Flames, smoke, or a wall that is hot to the touch",
    emergencyCall: "911",
    steps: [
      {
        title: "Get out and close doors behind you",
        detail: "Stay low under smoke. Don't open a hot door.",
      },
      { title: "Call 911 from outside", detail: "Never go back in for anything." },
      {
        title: "Never put water on grease or wiring",
        detail: "For a small pan fire, slide a lid on and turn off the burner.",
      },
    ],
  },
  {
    code: "electrical",
    title: "Sparks or a shock",
    signs: "Sparking, scorching, a hot plastic smell, or a tingle from metal",
    emergencyCall: "911",
    steps: [
      {
        title: "Don't touch it",
        detail: "Don't touch a person who is still in contact with it either.",
      },
      {
        title: "Switch off the main breaker",
        detail: "Only if the panel is dry, cool and quiet, and you are on a dry floor.",
      },
      {
        title: "Call 911 for smoke or an injury",
        detail: "Otherwise leave the power off and call an electrician.",
      },
    ],
  },
  {
    code: "power_line",
    title: "A fallen power line",
    signs: "A wire on the ground, a fence, a car or the roof",
    emergencyCall: "911",
    steps: [
      { title: "Stay 35 feet away", detail: "Treat every wire, and anything it touches, as live." },
      {
        title: "Shuffle if you are close",
        detail: "Move away with both feet together on the ground.",
      },
      { title: "Call 911, then the electric company", detail: "Keep other people and pets back." },
    ],
  },
  {
    code: "structure",
    title: "Something is giving way",
    signs: "A sagging ceiling, a moving wall, or a tree on the house",
    emergencyCall: "911",
    steps: [
      { title: "Clear the area", detail: "Leave the rooms above and below it too." },
      { title: "Don't prop it up or poke it", detail: "It can come down all at once." },
      { title: "Leave if it moves or cracks loudly", detail: "Call 911 from outside." },
    ],
  },
  {
    code: "flood",
    title: "A burst pipe or flooding",
    signs: "Water pouring from a pipe, ceiling or appliance",
    emergencyCall: null,
    steps: [
      {
        title: "Stay out of water near outlets or cords",
        detail: "If the breaker box is in the wet area, have the electric company cut the power.",
      },
      {
        title: "Close the main water valve",
        detail: "It is where the pipe enters the house, or at the meter. Turn it clockwise.",
      },
      {
        title: "Turn off the water heater",
        detail: "Then open the lowest faucet to drain the pipes.",
      },
      {
        title: "Take photos and call a plumber",
        detail: "Your insurer will want to see it before the cleanup.",
      },
    ],
  },
];
