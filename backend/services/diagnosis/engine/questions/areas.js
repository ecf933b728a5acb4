/** The options of "Where is the problem?". Each topic is the id of a symptom question. */
export const AREAS = {
  plumbing: {
    label: "Sink, toilet, shower or pipes",
    text: "Which part of the plumbing?",
    topics: {
      toilet: "A toilet",
      faucet: "A faucet, tub or shower",
      drain: "A drain or disposal",
      pipe: "A pipe, hose or valve",
      water_supply: "Little or no water",
    },
  },
  water_heater: {
    label: "Water heater",
    text: "Is it the water or the heater itself?",
    topics: {
      hot_water: "The water is cold, smelly or runs out",
      water_heater_leak: "The heater leaks or looks damaged",
    },
  },
  climate: {
    label: "Heating or cooling",
    text: "Which part is giving trouble?",
    topics: {
      heating: "The heat",
      cooling: "The air conditioning",
      airflow: "The vents or thermostat",
    },
  },
  electrical: {
    label: "Lights, outlets or fans",
    text: "Which part of the electrical system?",
    topics: {
      outlet: "An outlet",
      lighting: "A light, switch or fan",
      breaker: "The breakers or wiring",
    },
  },
  appliance: {
    label: "An appliance",
    text: "Which appliance?",
    topics: {
      refrigerator: "Refrigerator or freezer",
      dishwasher: "Dishwasher or disposal",
      cooking: "Stove, oven or microwave",
      washer: "Washer",
      dryer: "Dryer",
    },
  },
  interior: {
    label: "Wall, ceiling or floor",
    text: "Which is it?",
    topics: { wall: "A wall", ceiling: "A ceiling", floor: "A floor", damp: "Mold or damp" },
  },
  opening: {
    label: "Door, window or garage",
    text: "A door or a window?",
    topics: { door: "A door", window: "A window", garage: "The garage door" },
  },
  outside: {
    label: "Roof or outside",
    text: "Where outside?",
    topics: { roof: "The roof or chimney", exterior: "Gutters, siding, deck or yard" },
  },
  basement: {
    label: "Basement or foundation",
    text: "What do you see down there?",
    topics: { basement_water: "Water", foundation: "Cracks, leaning or rot", damp: "Mold or damp" },
  },
  other: {
    label: "A smell, an alarm or pests",
    text: "Which of these?",
    topics: { odor: "A smell", alarm: "An alarm", pest: "Insects or animals" },
  },
};
