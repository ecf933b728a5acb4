export const buildingCues = {
  roof_shingles_missing: {
    subjects: ["shingle", "roof"],
    signs: `missing, blew, blown, wind, storm, hail, lawn, yard, flap, torn, came off, ripped,
      few`,
  },
  roof_leak: {
    subjects: ["roof", "attic", "ceiling", "chimney"],
    signs: "rain, storm, leak, drip, flashing, skylight, downpour, boot",
  },
  roof_worn_out: {
    subjects: ["shingle", "roof"],
    signs: "old, years, curl, bald, granules, grit, brittle, worn, all over, moss, aging",
  },
  ice_dam: {
    subjects: ["roof", "gutter", "eave"],
    signs: "ice, icicle, snow, dam, melt, thaw",
  },
  gutter_clogged: {
    subjects: ["gutter"],
    signs: `overflow, leaves, pours over, spills, waterfall, clog, full, blocked, over edge,
      over side, debris`,
  },
  gutter_damaged: {
    subjects: ["gutter"],
    signs: `sag, pull, loose, hanging, seam, joint, bent, fell, hole, behind, drip, leak, down,
      detached, separated`,
  },
  exterior_wood_rot: {
    subjects: ["trim", "eave", "wood"],
    signs: "rot, rotten, soft, crumble, spongy, mushy, decay, punky",
  },
  yard_drainage_poor: {
    subjects: ["yard", "foundation", "outdoors"],
    signs: `pool, pond, puddle, standing, swamp, soggy, slope, runoff, toward, against, flood,
      french drain, collects, drainage`,
  },
  drywall_hole: {
    subjects: ["wall"],
    signs: "hole, dent, gouge, punch, kick, patch, anchor, ripped out, through wall, chunk",
  },
  drywall_crack: {
    subjects: ["wall", "ceiling"],
    signs: `crack, hairline, thin, skinny, nail pop, pops, seam, tape, bumps, fine line, surface`,
  },
  ceiling_water_stain: {
    subjects: ["ceiling"],
    signs: "stain, brown, yellow, ring, spot, mark, discolor, blotch, patch",
  },
  paint_peeling: {
    subjects: ["paint"],
    signs: "peel, flake, bubble, blister, chip, coming off, comes off, not stick",
  },
  floor_squeaking: {
    subjects: ["floor"],
    signs: "squeak, creak, groan, noisy, noise, pop, squeaky, creaky",
  },
  wood_floor_buckling: {
    subjects: ["woodFloor", "floor"],
    signs: `buckle, cupping, warp, hump, swell, swollen, lift, raised, ridge, wavy, bubble, peak,
      tent`,
  },
  tile_grout_cracked: {
    subjects: ["tile"],
    signs: "crack, loose, hollow, chip, crumble, grout, popped, broke",
  },
  door_misaligned: {
    subjects: ["door", "hinge"],
    signs: `stick, rub, drag, not close, not latch, not shut, not stay, not catch, line up,
      strike, hinge, sag, lift, slam, swell, swings, scrape`,
  },
  door_latch_broken: {
    subjects: ["lock", "handle"],
    signs: `key, knob spins, knob turns, deadbolt, locked, not unlock, not retract, broke,
      came off, stuck, not open, loose, jam`,
  },
  sliding_door_sticking: {
    subjects: ["slidingDoor", "track"],
    signs: "slide, sliding, slider, track, roller, drag, hard, patio door",
  },
  weatherstrip_worn: {
    subjects: ["door", "window", "weatherstrip", "garageDoor"],
    signs: `draft, drafty, cold air, breeze, daylight, gap, seal, strip, rubber, weatherstrip,
      sweep, under door, bugs, spiders, wind, foam, threshold`,
  },
  window_glass_broken: {
    subjects: ["window", "glass"],
    signs: "broke, broken, shatter, smash, crack, ball, rock, bust, shards",
  },
  window_seal_failed: {
    subjects: ["window", "glass", "betweenPanes"],
    signs: `between, fog, foggy, cloudy, cloud, haze, hazy, not wipe, trapped, double pane,
      milky`,
  },
  window_sash_faulty: {
    subjects: ["window"],
    signs: `not stay, not open, not close, stuck, falls, slams, prop, painted shut, crank, sash,
      slides down, drops, not hold`,
  },
  garage_spring_broken: {
    subjects: ["garageDoor", "spring"],
    signs: "spring, heavy, bang, cable, few inches, crooked, not lift, snapped, coil, slams",
  },
  garage_opener_faulty: {
    subjects: ["garageDoor", "opener"],
    signs: "opener, remote, motor, chain, belt, gear, hum, nothing, clicker, not move, keypad",
  },
  garage_door_reversing: {
    subjects: ["garageDoor", "sensor"],
    signs: `reverse, back up, not close, sensor, blink, flash, hold button, reopen, halfway, eye,
      beam`,
  },
  foundation_wall_bowing: {
    subjects: ["foundation", "basement"],
    signs: `bow, bulge, lean, inward, horizontal, pushed, caving, tilt, retaining,
      straight across`,
  },
  foundation_settlement: {
    subjects: ["foundation", "wall", "floor"],
    signs: `wider, widening, growing, bigger, stair step, diagonal, zigzag, sinking, sunk, settle,
      shift, slope, doors stick, finger, pencil, coin, dropped, footing, undermine, washed out`,
  },
  framing_damaged: {
    subjects: ["framing", "floor"],
    signs: `joist, beam, rafter, truss, sag, bounce, bouncy, rot, rotten, split, notch, cut,
      soft, spongy, dip, load bearing`,
  },
  ceiling_sagging: {
    subjects: ["ceiling"],
    signs: "sag, bulge, droop, bow, hanging, collapse, fell, falling, belly, coming down, lower",
  },
  deck_structure_failing: {
    subjects: ["deck"],
    signs: `rot, rotten, sway, wobble, pull, lean, sag, ledger, post, soft, loose, gap, wider,
      shaky`,
  },
  chimney_leaning: {
    subjects: ["chimney"],
    signs: "lean, tilt, gap, pull, separate, away, crooked, bricks, daylight",
  },
  concrete_crack_minor: {
    subjects: ["concrete", "foundation"],
    signs: "crack, hairline, thin, vertical, chip, spall, flake, driveway, patio",
  },
  basement_seepage: {
    subjects: ["basement", "foundation", "concrete"],
    signs: `seep, damp, wet, rain, storm, water, puddle, efflorescence, white powder, chalky,
      downstairs, floor meet, flood`,
  },
  indoor_condensation: {
    subjects: ["window", "glass", "pipe", "airVent"],
    signs: `sweat, condensation, humid, humidity, morning, droplets, fog up, wet inside,
      wet on inside, moisture, beads, frost, sill`,
  },
  mold_surface: {
    subjects: ["mold"],
    signs: "mold, mildew, spots, spotty, black, specks, dots, small, patch, coming back, fuzzy",
  },
  mold_extensive: {
    subjects: ["mold"],
    signs: `musty, whole, entire, everywhere, covered, all over, large, cough, throughout,
      behind`,
  },
  termite_infestation: {
    subjects: ["termite", "insect", "wood", "foundation"],
    signs: "termite, tubes, mud, wings, hollow, swarm, tunnels, white bugs, eaten, pellets",
  },
  wood_boring_insects: {
    subjects: ["borer", "insect", "wood"],
    signs: "sawdust, ants, carpenter, round hole, holes, beetle, powder, shavings, drill",
  },
  rodent_infestation: {
    subjects: ["rodent"],
    signs: `mouse, mice, rat, droppings, chew, gnaw, nibble, scratch, scurry, pantry, night,
      rice, something died`,
  },
  attic_wildlife: {
    subjects: ["wildlife", "attic", "ceiling", "chimney"],
    signs: `squirrel, raccoon, bat, bird, animal, critter, scratch, scurry, running around,
      thump, night, something died, dead animal, living, flap`,
  },
  stinging_insect_nest: {
    subjects: ["stinger", "insect"],
    signs: "wasp, bee, hornet, yellow jacket, nest, hive, sting, stung, flying, in out",
  },
};
