export const plumbingCues = {
  toilet_flapper_worn: {
    subjects: ["toilet", "flapper"],
    signs: `running, runs, jiggle, wiggle, lever, flapper, flap, chain, hold handle, hold lever,
      half flush, weak flush, partial, phantom, ghost, itself, own, refills, into bowl, dye,
      every few, every hour, half hour, minutes, periodically, tank empties, tank drains,
      loses water, twice, handle, rubber`,
  },
  toilet_fill_valve_faulty: {
    subjects: ["toilet", "fillValve"],
    signs: `fill, refill, not fill, not refill, slow fill, float, whine, whistle, squeal, scream,
      horn, foghorn, moan, hiss, noise, spray, squirt, overflow tube, overfill, too high, tower,
      tall, between flushes, after flush, trickle`,
  },
  toilet_clogged: {
    subjects: ["toilet"],
    signs: `clog, plunge, plunger, rises, rim, overflow, not go down, not flush, backs up,
      stopped up, blocked, swirl, toy, wipes, paper, flushed down, auger, fills up, poop,
      dropped`,
  },
  toilet_base_leak: {
    subjects: ["toilet"],
    signs: `base, bottom, floor, rock, wobble, loose, tilt, moves, wax, flange, bolts,
      underneath, around toilet, sit`,
  },
  faucet_dripping: {
    subjects: ["faucet", "sink"],
    signs: `drip, dribble, not shut off, not turn off, leak handle, spout, stem, spigot,
      hose bib, outside faucet, outdoor faucet, garden, closed, leaky, leak`,
  },
  shower_cartridge_worn: {
    subjects: ["shower"],
    signs: `drip, dribble, lukewarm, scalding, temperature, not hot, only cold, only hot, handle,
      knob, spout, cartridge, mixer, mixing, diverter, not shut off, not turn off, keeps running,
      sinks fine`,
  },
  fixture_low_flow: {
    subjects: ["faucet", "shower", "sink"],
    signs: `weak, pressure, trickle, flow, barely, aerator, stream, sputter, mineral, lime,
      calcium, only one, others fine, rest fine, hardly`,
  },
  shower_caulk_failed: {
    subjects: ["shower", "caulk"],
    signs: `caulk, silicone, grout, sealant, gap, seam, joint, meets, corner, peel, crumble,
      crack, edge, bead`,
  },
  drain_clogged: {
    subjects: ["sink", "shower", "drain"],
    signs: `clog, slow, slowly, not drain, standing, ankle, feet, fills up, backs up, hair,
      grease, drano, snake, plunge, not go down, sits, pools, standpipe, stopped up, blocked,
      takes forever`,
  },
  sewer_line_clogged: {
    subjects: ["sewer", "drain", "toilet", "shower"],
    signs: `comes up, coming up, backs up, backing up, backup, gurgle, bubble, sewage,
      floor drain, all drains, every drain, both toilets, cleanout, roots, main line, septic,
      multiple, burp`,
  },
  sewer_odor: {
    subjects: ["drain", "sewer", "sink", "shower", "toilet"],
    signs: `smell, stink, odor, stench, reek, sewer smell, sewer gas, sewage smell, unused,
      never use, rarely, fart, poop, egg`,
  },
  sink_drain_leak: {
    subjects: ["sink", "trap", "underSink"],
    signs: `leak, drip, trap, under sink, bucket, joint, nut, cabinet, curved, bend, strainer,
      wet, tailpiece`,
  },
  hidden_pipe_leak: {
    subjects: ["pipe", "waterBill", "wall", "ceiling", "floor"],
    signs: `bill, meter, pinhole, burst, hear water, running water, hiss, wet spot, warm spot,
      slab, inside wall, behind wall, in wall, leak, spray, drip, soaked, not rain,
      upstairs bathroom`,
  },
  supply_hose_leak: {
    subjects: ["hose"],
    signs: "leak, drip, spray, burst, bulge, braided, supply line, connection, weep",
  },
  shutoff_valve_faulty: {
    subjects: ["valve"],
    signs: `shutoff, shut off valve, not close, not shut, not turn, stuck, seized, stem, drip,
      leak, spins, still flows, still comes`,
  },
  pipe_frozen: {
    subjects: ["pipe", "faucet"],
    signs: `frozen, froze, freeze, freezing, below zero, cold snap, thaw, not water,
      nothing comes, minus, degrees out, degrees outside`,
  },
  water_hammer: {
    subjects: ["pipe", "faucet", "washer", "toilet"],
    signs: `bang, knock, thud, hammer, clunk, thump, shut off, shuts, turn off, stops filling,
      closes, in wall`,
  },
  house_low_water_pressure: {
    subjects: ["faucet", "pipe", "shower"],
    signs: `pressure, weak, psi, regulator, whole house, every faucet, every tap, all faucets,
      everywhere, same time`,
  },
  sump_pump_failure: {
    subjects: ["sump"],
    signs: "sump, pit, float, pump, not kick, nonstop",
  },
  well_pump_faulty: {
    subjects: ["well", "pump"],
    signs: `well pump, well, pressure tank, pressure switch, prime, gauge, not water, cycles,
      bladder`,
  },
  water_heater_tank_leak: {
    subjects: ["waterHeater", "tank"],
    signs: "leak, puddle, bottom, under, base, pan, rusty, pooling, flood, floor",
  },
  water_heater_pilot_out: {
    subjects: ["waterHeater", "hotWater", "tank"],
    signs: `pilot, relight, not stay lit, not light, flame, thermocouple, goes out,
      not hot water, gas`,
  },
  water_heater_element_failed: {
    subjects: ["waterHeater", "hotWater"],
    signs: `electric, element, reset, not hot water, lukewarm, cold, not heat, barely warm,
      runs out`,
  },
  water_heater_sediment: {
    subjects: ["waterHeater", "hotWater", "tank", "shower"],
    signs: `rumble, pop, crackle, knock, gurgle, kettle, popcorn, noise, sediment, runs out,
      run out, used last, minutes, min, goes cold, turns cold, grit, flakes, rocks`,
  },
  water_heater_relief_valve_leak: {
    subjects: ["waterHeater", "reliefValve", "tank"],
    signs: `relief, overflow, discharge, pressure valve, side, pipe, tube, drip, bucket, spit,
      lever, expansion`,
  },
  hot_water_odor: {
    subjects: ["hotWater", "waterHeater"],
    signs: "smell, stink, odor, egg, eggy, sulfur, only hot, cold fine, anode",
  },
};
