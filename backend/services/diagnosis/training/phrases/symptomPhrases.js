import { airflowPhrases } from "./airflow.js";
import { circuitPhrases } from "./circuits.js";
import { concreteAndMoisturePhrases } from "./concreteAndMoisture.js";
import { cookingPhrases } from "./cooking.js";
import { coolingPhrases } from "./cooling.js";
import { dishwasherPhrases } from "./dishwashers.js";
import { doorPhrases } from "./doors.js";
import { drainPhrases } from "./drains.js";
import { dryerPhrases } from "./dryers.js";
import { electricalHazardPhrases } from "./electricalHazards.js";
import { faucetPhrases } from "./faucets.js";
import { fixturePhrases } from "./fixtures.js";
import { floorPhrases } from "./floors.js";
import { garageDoorPhrases } from "./garageDoors.js";
import { gasAndFumePhrases } from "./gasAndFumes.js";
import { gutterPhrases } from "./gutters.js";
import { heatingPhrases } from "./heating.js";
import { pestPhrases } from "./pests.js";
import { pipePhrases } from "./pipes.js";
import { pumpPhrases } from "./pumps.js";
import { refrigeratorPhrases } from "./refrigerators.js";
import { roofPhrases } from "./roof.js";
import { strayCurrentPhrases } from "./strayCurrent.js";
import { structuralHazardPhrases } from "./structuralHazards.js";
import { toiletPhrases } from "./toilets.js";
import { wallPhrases } from "./walls.js";
import { washerPhrases } from "./washers.js";
import { waterHeaterPhrases } from "./waterHeaters.js";
import { windowPhrases } from "./windows.js";

/** Model-written descriptions of each fault in homeowners' words, by issue code. */
export const SYMPTOM_PHRASES = {
  ...airflowPhrases,
  ...circuitPhrases,
  ...concreteAndMoisturePhrases,
  ...cookingPhrases,
  ...coolingPhrases,
  ...dishwasherPhrases,
  ...doorPhrases,
  ...drainPhrases,
  ...dryerPhrases,
  ...electricalHazardPhrases,
  ...faucetPhrases,
  ...fixturePhrases,
  ...floorPhrases,
  ...garageDoorPhrases,
  ...gasAndFumePhrases,
  ...gutterPhrases,
  ...heatingPhrases,
  ...pestPhrases,
  ...pipePhrases,
  ...pumpPhrases,
  ...refrigeratorPhrases,
  ...roofPhrases,
  ...strayCurrentPhrases,
  ...structuralHazardPhrases,
  ...toiletPhrases,
  ...wallPhrases,
  ...washerPhrases,
  ...waterHeaterPhrases,
  ...windowPhrases,
};
