export const climateAndPowerQuestions = {
  heating: {
    text: "What does the heating do?",
    labels: {
      gas_burner_sooting: "The flames are yellow or sooty",
      furnace_ignition_failure: "It never lights",
      furnace_flame_sensor_dirty: "It lights, then goes out in seconds",
      hvac_filter_clogged: "It runs a few minutes, then stops",
      blower_motor_failed: "It heats, but no air comes out",
      thermostat_faulty: "It ignores the thermostat",
      furnace_dust_odor: "It smelled dusty on its first run",
    },
  },
  cooling: {
    text: "What does the air conditioner do?",
    labels: {
      ac_capacitor_failed: "The outside unit hums but won't start",
      ac_refrigerant_leak: "It runs but barely cools, or ices up",
      ac_condensate_clog: "The indoor unit leaks water",
      blower_motor_failed: "No air comes out",
      thermostat_faulty: "It ignores the thermostat",
    },
  },
  airflow: {
    text: "How is the air from the vents?",
    labels: {
      blower_motor_failed: "There is none",
      hvac_filter_clogged: "Weak at every vent",
      duct_airflow_uneven: "Fine in some rooms, poor in others",
      thermostat_faulty: "Fine, but the thermostat is blank or wrong",
    },
  },
  odor: {
    text: "What is the smell like?",
    labels: {
      gas_leak: "Gas or rotten eggs in the air",
      wiring_damaged: "Hot plastic or fish",
      sewer_odor: "Sewage, from a drain",
      hot_water_odor: "Eggs, only in the hot water",
      furnace_dust_odor: "Dust, when the heat first runs",
      mold_extensive: "Musty",
      attic_wildlife: "Like something died",
    },
  },
  alarm: {
    text: "What is the alarm doing?",
    labels: {
      carbon_monoxide_exposure: "Sounding loudly, or someone feels ill",
      alarm_chirping: "One short chirp now and then",
    },
  },
  outlet: {
    text: "What is wrong with the outlet?",
    labels: {
      outlet_overheating: "It is hot, scorched or sparking",
      electric_shock_fault: "Something gave me a shock",
      outlet_dead: "It has no power",
      gfci_tripped: "Its reset button pops, or it is by a sink or outside",
      breaker_tripping: "Its breaker trips",
      outlet_ungrounded: "It has only two slots",
    },
  },
  lighting: {
    text: "What is wrong with the light or fan?",
    labels: {
      water_in_electrical: "Water is getting into it",
      neutral_connection_loose: "Lights dim and brighten all over the house",
      light_fixture_faulty: "One light flickers or won't work",
      light_switch_faulty: "The switch or dimmer acts up",
      ceiling_fan_faulty: "A ceiling fan wobbles or won't run",
      bathroom_fan_faulty: "A bathroom fan is dead or noisy",
    },
  },
  breaker: {
    text: "What do you notice about the breakers or wiring?",
    labels: {
      panel_arcing: "The box buzzes, smells or is scorched",
      wiring_damaged: "A wire is bare, chewed or burnt",
      neutral_connection_loose: "Lights dim and brighten all over the house",
      breaker_tripping: "A breaker keeps tripping",
      outlet_dead: "The power is out, but nothing tripped",
    },
  },
};
