export const buildingQuestions = {
  wall: {
    text: "What do you see on the wall?",
    labels: {
      foundation_settlement: "Wide or growing cracks",
      drywall_crack: "Thin cracks or nail pops",
      drywall_hole: "A hole or dent",
      paint_peeling: "Peeling paint",
      hidden_pipe_leak: "A wet patch",
      mold_surface: "A patch of mold",
    },
  },
  ceiling: {
    text: "What do you see on the ceiling?",
    labels: {
      ceiling_sagging: "It sags or bulges",
      water_in_electrical: "Water in or around a light",
      ceiling_water_stain: "A dry stain",
      roof_leak: "Drips when it rains",
      hidden_pipe_leak: "Drips in dry weather",
      drywall_crack: "Thin cracks",
      paint_peeling: "Peeling paint",
    },
  },
  floor: {
    text: "What is wrong with the floor?",
    labels: {
      framing_damaged: "It sags, bounces or feels soft",
      foundation_settlement: "It has started to slope",
      floor_squeaking: "It squeaks but feels solid",
      wood_floor_buckling: "Boards are warped or lifting",
      tile_grout_cracked: "Tile or grout is cracked",
    },
  },
  damp: {
    text: "Which is closest?",
    labels: {
      mold_surface: "A small patch of mold",
      mold_extensive: "Mold bigger than a door, or a strong musty smell",
      indoor_condensation: "Windows or pipes sweat",
      basement_seepage: "The basement gets wet after rain",
    },
  },
  door: {
    text: "What is wrong with the door?",
    labels: {
      door_misaligned: "It sticks or won't click shut",
      door_latch_broken: "The knob or lock is broken",
      sliding_door_sticking: "It is hard to slide",
      weatherstrip_worn: "It lets in a draft",
      exterior_wood_rot: "The frame is rotting",
    },
  },
  window: {
    text: "What is wrong with the window?",
    labels: {
      window_glass_broken: "The glass is broken",
      window_seal_failed: "Fog between the panes",
      indoor_condensation: "Moisture that wipes off",
      window_sash_faulty: "It won't open, close or stay up",
      weatherstrip_worn: "It lets in a draft",
    },
  },
  garage: {
    text: "What does the garage door do?",
    labels: {
      garage_spring_broken: "It is suddenly very heavy or crooked",
      garage_opener_faulty: "The opener slips or does nothing",
      garage_door_reversing: "It goes back up instead of closing",
      weatherstrip_worn: "It leaves a gap at the bottom",
    },
  },
  roof: {
    text: "What do you notice about the roof?",
    labels: {
      chimney_leaning: "The chimney leans or is pulling away",
      roof_leak: "It leaks when it rains",
      ice_dam: "Ice builds up on the edge",
      roof_shingles_missing: "Some shingles are missing",
      roof_worn_out: "It is curling or bald all over",
    },
  },
  exterior: {
    text: "What do you see outside?",
    labels: {
      deck_structure_failing: "A rotten or swaying deck or porch",
      gutter_clogged: "Gutters that overflow",
      gutter_damaged: "A gutter that sags or leaks",
      exterior_wood_rot: "Rotting trim or siding",
      yard_drainage_poor: "Water pooling by the house",
      concrete_crack_minor: "A cracked patio or driveway",
    },
  },
  foundation: {
    text: "What do you see in the foundation or framing?",
    labels: {
      foundation_wall_bowing: "A wall that leans or bulges",
      foundation_settlement: "Wide, stepped or growing cracks",
      framing_damaged: "A cracked or rotten beam or joist",
      concrete_crack_minor: "A thin crack that isn't changing",
    },
  },
  basement_water: {
    text: "Where is the water coming from?",
    labels: {
      basement_seepage: "The walls or floor, after rain",
      sump_pump_failure: "The sump pit",
      sewer_line_clogged: "A floor drain",
      hidden_pipe_leak: "A pipe",
      yard_drainage_poor: "It pools outside against the house",
    },
  },
  pest: {
    text: "What signs have you seen?",
    labels: {
      termite_infestation: "Mud tubes, shed wings or hollow wood",
      wood_boring_insects: "Big ants, or holes with sawdust",
      rodent_infestation: "Small droppings or gnawed food",
      attic_wildlife: "Something bigger in the attic or walls",
      stinging_insect_nest: "Wasps or bees",
    },
  },
};
