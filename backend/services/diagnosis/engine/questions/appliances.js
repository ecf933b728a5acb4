export const applianceQuestions = {
  refrigerator: {
    text: "What is the refrigerator doing?",
    labels: {
      refrigerator_not_cooling: "The fridge and freezer are both warm",
      refrigerator_defrost_failure: "The freezer frosts up and the fridge is warm",
      refrigerator_water_leak: "Water or ice collects at the bottom",
      ice_maker_faulty: "It makes no ice",
    },
  },
  dishwasher: {
    text: "What is the dishwasher or disposal doing?",
    labels: {
      dishwasher_not_draining: "Water stays in the dishwasher",
      dishwasher_not_cleaning: "Dishes stay dirty, or it smells",
      dishwasher_leak: "The dishwasher leaks",
      disposal_jammed: "The disposal hums or is stuck",
      disposal_leak: "The disposal leaks",
    },
  },
  washer: {
    text: "What is the washer doing?",
    labels: {
      washer_not_draining: "It stays full of water",
      washer_not_spinning: "It drains but won't spin",
      washer_vibration: "It shakes and bangs",
      supply_hose_leak: "A hose leaks",
      drain_clogged: "The drain behind it overflows",
    },
  },
  dryer: {
    text: "What is the dryer doing?",
    labels: {
      appliance_arcing: "It sparks, smokes or smells burnt",
      dryer_no_heat: "It tumbles but stays cold",
      dryer_vent_clogged: "It gets hot but dries slowly",
      dryer_not_starting: "It won't start",
      dryer_noisy: "It squeaks or thumps",
    },
  },
  cooking: {
    text: "What is wrong with the stove, oven or microwave?",
    labels: {
      appliance_arcing: "It sparks, smokes or smells burnt",
      gas_burner_sooting: "The flames are yellow or sooty",
      oven_not_heating: "The oven won't heat",
      cooktop_burner_faulty: "One burner won't work",
      microwave_not_working: "The microwave is dead or won't heat",
    },
  },
};
