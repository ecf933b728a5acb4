import { createPhraseMatcher } from "@homestamp/domain/text/createPhraseMatcher";
import { tokenize } from "@homestamp/domain/text/tokenize";
import { listTopicIssueCodes } from "./questions.js";

// Only product words count. A label's warnings ("if you smell gas") are not symptoms.
const LABEL_WORDS_BY_TOPIC = {
  toilet: "fluidmaster, korky, gpf, toto",
  faucet: "moen, pfister, gpm",
  hot_water: "water heater, bradford white, ao smith, a o smith, rinnai",
  water_heater_leak: "water heater, bradford white, ao smith, a o smith, relief valve",
  water_supply: "well x trol, pumptrol, pressure switch",
  basement_water: "sump pump, zoeller",
  heating: "furnace, boiler, afue",
  cooling: "air conditioner, heat pump, condensing unit, seer, r410a, r 410a",
  airflow: "thermostat, ecobee, merv, filtrete",
  alarm: "smoke alarm, carbon monoxide alarm, kidde, first alert",
  outlet: "gfci, leviton",
  breaker: "load center, square d, cutler hammer, circuit breaker",
  refrigerator: "refrigerator, freezer, ice maker",
  dishwasher: "dishwasher, insinkerator, disposer",
  washer: "washer, washing machine, rinse spin",
  dryer: "dryer, timed dry, lint",
  cooking: "microwave, oven, broil, cooktop",
  garage: "garage door, liftmaster, chamberlain, genie",
};

const matchLabelWords = createPhraseMatcher(LABEL_WORDS_BY_TOPIC);

/**
 * @param {string} photoText OCR output.
 * @returns {string[]} The issues of the equipment that the text names.
 */
export function findPhotoIssueCodes(photoText) {
  const matches = matchLabelWords(tokenize(photoText));
  return listTopicIssueCodes(matches.flatMap((match) => match.concepts));
}
