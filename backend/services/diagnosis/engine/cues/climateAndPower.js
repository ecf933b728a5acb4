export const climateAndPowerCues = {
  ac_capacitor_failed: {
    subjects: ["outdoorUnit", "airConditioner"],
    signs: `hum, buzz, not spin, not turn, not start, stick, push, capacitor, fan, blades,
      not kick, not run`,
  },
  ac_refrigerant_leak: {
    subjects: ["airConditioner", "refrigerant", "hvac"],
    signs: `ice, frost, frozen, freeze, freon, refrigerant, not cool, not cold, warm air,
      blows warm, barely cool, all day, keep up, recharge, copper`,
  },
  ac_condensate_clog: {
    subjects: ["airConditioner", "condensate", "hvac"],
    signs: "water, drip, leak, puddle, pan, condensate, wet, overflow, drain line",
  },
  hvac_filter_clogged: {
    subjects: ["hvac", "filter", "airVent", "furnace"],
    signs: `filter, weak, airflow, short cycle, few minutes, on off, limit, overheat, cycles,
      before reaching, all vents, every vent`,
  },
  blower_motor_failed: {
    subjects: ["blower", "hvac", "airVent", "furnace"],
    signs: `blower, not air, zero air, not blow, nothing blows, nothing comes, fan not, squeal,
      grind, motor, hum`,
  },
  furnace_ignition_failure: {
    subjects: ["furnace", "pilot"],
    signs: `not light, not ignite, not fire, not heat, not flame, igniter, ignitor, pilot, click,
      glow, cold air, lockout, code, not start, not kick, inducer`,
  },
  furnace_flame_sensor_dirty: {
    subjects: ["furnace", "flame"],
    signs: `seconds, goes out, then out, shuts off, not stay lit, sensor, three times, 3 times,
      right away, briefly, lights up, fires up, ignites, dies, cuts out`,
  },
  furnace_dust_odor: {
    subjects: ["furnace", "airVent"],
    signs: `dust, dusty, first time, 1st time, season, this fall, went away, goes away, faded,
      first cold`,
  },
  thermostat_faulty: {
    subjects: ["thermostat", "display"],
    signs: `thermostat, blank, display, screen, batteries, wrong, ignores, reads,
      set temperature, not respond, past, overshoot`,
  },
  duct_airflow_uneven: {
    subjects: ["airVent", "hvac", "room"],
    signs: `one room, one bedroom, colder, hotter, warmer, than rest, uneven, upstairs hot,
      too hot, too cold, degrees, duct, damper, other rooms, difference`,
  },
  gas_leak: {
    subjects: ["gas", "cooktop", "furnace", "waterHeater", "dryer", "yard"],
    signs: `smell gas, gas smell, gas line, gas pipe, gas meter, hiss, egg, sulfur, skunk,
      propane, dug, dig, soap, whiff, odd smell, weird smell, funny smell, strange smell`,
  },
  carbon_monoxide_exposure: {
    subjects: ["carbonMonoxide", "alarm", "furnace"],
    signs: `headache, dizzy, nausea, nauseous, sick, sleepy, tired, lightheaded, woozy, ppm,
      going off, went off, four beeps, 4 beeps, fumes, exchanger, fresh air, four`,
  },
  flue_venting_failure: {
    subjects: ["flue", "furnace", "waterHeater", "chimney"],
    signs: `flue, exhaust pipe, vent pipe, stack, disconnected, rust, holes, backdraft, draft hood,
      came loose, came apart, melted, blocked, hood, air blows out, funnel`,
  },
  gas_burner_sooting: {
    subjects: ["flame", "cooktop", "furnace", "oven", "pilot"],
    signs: "yellow, orange, soot, sooty, black, not blue, instead blue",
  },
  alarm_chirping: {
    subjects: ["alarm"],
    signs: `chirp, beep, peep, battery, every minute, not reason, false, end life, replace,
      expired, not smoke`,
  },
  outlet_overheating: {
    subjects: ["outlet", "wallSwitch"],
    signs: `hot, warm, scorch, burn, burnt, melt, black, brown, char, spark, sizzle, crackle,
      smoke, fish, arc, flash`,
  },
  wiring_damaged: {
    subjects: ["wire"],
    signs: `bare, exposed, chew, fray, nick, melt, burnt, copper, drill, cut, insulation,
      burning smell, plastic, fish, fishy, live, spark`,
  },
  panel_arcing: {
    subjects: ["panel", "breaker"],
    signs: `buzz, hum, sizzle, crackle, hot, scorch, burnt, burning, melt, spark, smell, arc,
      box`,
  },
  neutral_connection_loose: {
    subjects: ["light", "power"],
    signs: `brighter, brighten, bright, surge, whole house, all over, throughout, all lights,
      every room, voltage, volts, neutral, up down, half house`,
  },
  electric_shock_fault: {
    subjects: [
      "faucet",
      "shower",
      "washer",
      "refrigerator",
      "dishwasher",
      "cooktop",
      "pipe",
      "sink",
    ],
    signs: "shock, zap, tingle, jolt, bite, barefoot, touch, current, prickle",
  },
  water_in_electrical: {
    subjects: ["light", "outlet", "panel", "wallSwitch"],
    signs: "water, drip, wet, leak, rain, flood, full water, pouring",
  },
  appliance_arcing: {
    subjects: ["microwave", "oven", "dryer", "washer", "dishwasher", "cooktop", "refrigerator"],
    signs: `spark, smoke, arc, melt, burning smell, burnt, flash, fire, char, crackle, plug,
      cord`,
  },
  outlet_dead: {
    subjects: ["outlet"],
    signs: `dead, not work, not power, nothing, died, quit, lost power, not tripped, loose,
      fall out, half`,
  },
  gfci_tripped: {
    subjects: ["gfci", "outlet"],
    signs: `gfci, gfi, reset, button, bathroom, outside, outdoor, porch, patio, garage, kitchen,
      exterior`,
  },
  breaker_tripping: {
    subjects: ["breaker", "panel"],
    signs: "trip, flip, pop, blow, throw, kick, overload, same time, together, not stay on",
  },
  outlet_ungrounded: {
    subjects: ["outlet", "ground"],
    signs: `two prong, 2 prong, three prong, 3 prong, ground, ungrounded, two holes, two slots,
      adapter`,
  },
  light_switch_faulty: {
    subjects: ["wallSwitch"],
    signs: `dimmer, dim, toggle, three way, 3 way, loose, wiggle, led, mushy, not click,
      several times, not work`,
  },
  light_fixture_faulty: {
    subjects: ["light"],
    signs: `flicker, blink, bulb, burn out, burning out, not work, ballast, fluorescent, fixture,
      one light, strobe, dead`,
  },
  ceiling_fan_faulty: {
    subjects: ["ceilingFan", "fan"],
    signs: "ceiling fan, wobble, pull chain, remote, speed, blades, click, shake",
  },
  bathroom_fan_faulty: {
    subjects: ["exhaustFan", "fan", "bathroom"],
    signs: "exhaust, bathroom fan, bath fan, vent fan, extractor, steam, suction",
  },
};
