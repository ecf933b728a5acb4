export const applianceCues = {
  refrigerator_not_cooling: {
    subjects: ["refrigerator"],
    signs: "warm, not cool, not cold, both, compressor, click, thaw, melt, spoil, not freeze",
  },
  refrigerator_defrost_failure: {
    subjects: ["refrigerator"],
    signs: `frost, ice up, iced, back wall, freezer fine, freezer cold, freezer works, defrost,
      coils, snow, buildup`,
  },
  refrigerator_water_leak: {
    subjects: ["refrigerator"],
    signs: "water, puddle, leak, pool, drip, drawer, crisper, sheet ice, bottom, floor",
  },
  ice_maker_faulty: {
    subjects: ["iceMaker", "refrigerator"],
    signs: "ice maker, icemaker, cubes, not ice, not make, dispenser, tray, bin",
  },
  dishwasher_not_draining: {
    subjects: ["dishwasher", "dishes"],
    signs: `not drain, standing, water bottom, water in bottom, water left, not empty, bail,
      pool, air gap, full water, sits`,
  },
  dishwasher_not_cleaning: {
    subjects: ["dishwasher", "dishes"],
    signs: `dirty, film, grit, residue, food, not clean, cloudy, smell, stink, spray arm, pod,
      soap, crud, greasy, spots`,
  },
  dishwasher_leak: {
    subjects: ["dishwasher", "dishes"],
    signs: "leak, floor, puddle, drip, suds, under, gasket, seal, wet",
  },
  oven_not_heating: {
    subjects: ["oven"],
    signs: `not heat, preheat, not hot, cold, temperature, bake, broil, element, igniter, raw,
      350, 375, 400, 425, 450, not light`,
  },
  cooktop_burner_faulty: {
    subjects: ["cooktop", "flame"],
    signs: "burner, click, tick, not light, match, lighter, coil, stuck high, one burner, knob",
  },
  microwave_not_working: {
    subjects: ["microwave"],
    signs: "not heat, dead, cold, turntable, not start, buttons, display",
  },
  disposal_jammed: {
    subjects: ["disposal"],
    signs: "hum, buzz, jam, stuck, not spin, not turn, reset, nothing, dead, grind, seized",
  },
  disposal_leak: {
    subjects: ["disposal"],
    signs: "leak, drip, water, crack, wet, soaked, bottom",
  },
  washer_not_draining: {
    subjects: ["washer", "laundry"],
    signs: `not drain, full water, not empty, standing, sitting water, sitting in water, pump,
      water left, not pump`,
  },
  washer_not_spinning: {
    subjects: ["washer", "laundry"],
    signs: `not spin, not agitate, not turn, agitator, soaking, sopping, drenched, dripping,
      wring, lid, belt, not move`,
  },
  washer_vibration: {
    subjects: ["washer", "laundry"],
    signs: `shake, bang, walk, vibrate, thump, balance, unbalanced, jump, violent, rock, loud,
      across`,
  },
  dryer_no_heat: {
    subjects: ["dryer", "laundry"],
    signs: "not heat, cold, not hot, not warm, cool, element",
  },
  dryer_not_starting: {
    subjects: ["dryer"],
    signs: `not start, dead, nothing, not turn, not run, click, button, not tumble, not spin,
      hum`,
  },
  dryer_noisy: {
    subjects: ["dryer", "laundry"],
    signs: "squeak, squeal, screech, thump, grind, scrape, noise, rattle, loud, rumble",
  },
  dryer_vent_clogged: {
    subjects: ["dryer", "laundry"],
    signs: `two cycles, three cycles, 2 cycles, 3 cycles, twice, forever, hours, longer,
      still damp, still wet, lint, vent, humid, flap, takes`,
  },
};
