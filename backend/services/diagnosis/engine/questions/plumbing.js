export const plumbingQuestions = {
  toilet: {
    text: "What is the toilet doing?",
    labels: {
      toilet_flapper_worn: "Keeps running, or only half flushes",
      toilet_fill_valve_faulty: "Fills slowly, sprays or whines",
      toilet_clogged: "The bowl won't empty",
      sewer_line_clogged: "Other drains gurgle or back up too",
      toilet_base_leak: "Rocks, or leaks at the floor",
      supply_hose_leak: "Its hose drips",
      shutoff_valve_faulty: "Its wall valve drips or won't close",
    },
  },
  faucet: {
    text: "What is wrong at the faucet or shower?",
    labels: {
      faucet_dripping: "A faucet or outside spigot drips",
      shower_cartridge_worn: "The shower drips or is the wrong temperature",
      fixture_low_flow: "The flow is weak at just this one",
      house_low_water_pressure: "The flow is weak everywhere",
      shower_caulk_failed: "The caulk or grout is cracked",
    },
  },
  drain: {
    text: "What is the drain doing?",
    labels: {
      drain_clogged: "One drain is slow or blocked",
      sewer_line_clogged: "Several back up at once",
      sewer_odor: "It smells",
      sink_drain_leak: "It drips under the sink",
      disposal_jammed: "The disposal hums or is stuck",
      disposal_leak: "The disposal leaks",
    },
  },
  pipe: {
    text: "What do you notice about the pipes?",
    labels: {
      hidden_pipe_leak: "A leak in a pipe, wall or floor",
      supply_hose_leak: "A flexible hose leaks",
      shutoff_valve_faulty: "A valve drips or won't close",
      sink_drain_leak: "A drip only when the sink drains",
      water_hammer: "Banging when the water stops",
      indoor_condensation: "Cold pipes sweat",
    },
  },
  water_supply: {
    text: "What is happening with the water?",
    labels: {
      house_low_water_pressure: "It is weak all over the house",
      fixture_low_flow: "It is weak at one faucet",
      pipe_frozen: "It stopped in freezing weather",
      well_pump_faulty: "The well pump won't start or stop",
    },
  },
  hot_water: {
    text: "What is wrong with the hot water?",
    labels: {
      water_heater_pilot_out: "There is none, and the heater is gas",
      water_heater_element_failed: "There is little or none, and it is electric",
      water_heater_sediment: "The tank rumbles or runs out fast",
      hot_water_odor: "It smells",
      shower_cartridge_worn: "Only the shower is affected",
    },
  },
  water_heater_leak: {
    text: "What do you see at the water heater?",
    labels: {
      flue_venting_failure: "A loose or rusted exhaust pipe",
      water_heater_tank_leak: "Water from under the tank",
      water_heater_relief_valve_leak: "Drips from the pipe down its side",
      supply_hose_leak: "Drips from a hose on top",
    },
  },
};
