/** Together these offer the sign of every hazard issue, each exactly once. */
export const safetyQuestions = {
  gas_safety: {
    text: "A safety check: do you notice any of these?",
    labels: {
      gas_leak: "A gas or rotten egg smell in the air, or hissing",
      carbon_monoxide_exposure: "Headache or dizziness, or a carbon monoxide alarm",
      flue_venting_failure: "A loose, rusted or blocked exhaust pipe",
      gas_burner_sooting: "Yellow flames or soot",
    },
  },
  electrical_safety: {
    text: "A safety check: is any of this happening?",
    labels: {
      outlet_overheating: "A hot, scorched or sparking outlet or switch",
      wiring_damaged: "Bare or burnt wires, or a hot plastic smell",
      panel_arcing: "A breaker box that buzzes or smells",
      appliance_arcing: "An appliance that sparks or smokes",
      electric_shock_fault: "A shock or tingle",
      water_in_electrical: "Water in a light, outlet or breaker box",
      neutral_connection_loose: "Lights dimming and brightening all over",
    },
  },
  structure_safety: {
    text: "A safety check: do you see any of these?",
    labels: {
      ceiling_sagging: "A sagging or bulging ceiling",
      framing_damaged: "A sagging floor, or a cracked or rotten beam",
      foundation_settlement: "Wide or growing cracks",
      foundation_wall_bowing: "A leaning or bulging basement wall",
      deck_structure_failing: "A rotten or swaying deck or porch",
      chimney_leaning: "A leaning chimney",
    },
  },
};
