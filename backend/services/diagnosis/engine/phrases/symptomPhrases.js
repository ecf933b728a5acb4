import { circuitsAndLightsPhrases } from "./circuitsAndLights.js";
import { doorsAndWindowsPhrases } from "./doorsAndWindows.js";
import { drainsAndPipesPhrases } from "./drainsAndPipes.js";
import { electricalDangersPhrases } from "./electricalDangers.js";
import { gasAndFumesPhrases } from "./gasAndFumes.js";
import { heatingAndCoolingPhrases } from "./heatingAndCooling.js";
import { kitchenAppliancesPhrases } from "./kitchenAppliances.js";
import { laundryPhrases } from "./laundry.js";
import { moistureAndPestsPhrases } from "./moistureAndPests.js";
import { roofAndExteriorPhrases } from "./roofAndExterior.js";
import { structurePhrases } from "./structure.js";
import { toiletsAndFaucetsPhrases } from "./toiletsAndFaucets.js";
import { wallsAndFloorsPhrases } from "./wallsAndFloors.js";
import { waterHeatersPhrases } from "./waterHeaters.js";

/** Model-written descriptions of each fault in homeowners' words, by issue code. */
export const SYMPTOM_PHRASES = {
  ...circuitsAndLightsPhrases,
  ...doorsAndWindowsPhrases,
  ...drainsAndPipesPhrases,
  ...electricalDangersPhrases,
  ...gasAndFumesPhrases,
  ...heatingAndCoolingPhrases,
  ...kitchenAppliancesPhrases,
  ...laundryPhrases,
  ...moistureAndPestsPhrases,
  ...roofAndExteriorPhrases,
  ...structurePhrases,
  ...toiletsAndFaucetsPhrases,
  ...wallsAndFloorsPhrases,
  ...waterHeatersPhrases,
};
