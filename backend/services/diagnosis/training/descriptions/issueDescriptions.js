import { applianceDescriptions } from "./appliances.js";
import { electricalDescriptions } from "./electrical.js";
import { electricalHazardDescriptions } from "./electricalHazards.js";
import { exteriorDescriptions } from "./exterior.js";
import { gasHazardDescriptions } from "./gasHazards.js";
import { hvacDescriptions } from "./hvac.js";
import { interiorDescriptions } from "./interior.js";
import { plumbingDescriptions } from "./plumbing.js";
import { structuralHazardDescriptions } from "./structuralHazards.js";

/**
 * Model-written training texts by issue code. Unlike SYMPTOM_PHRASES, they are whole sentences and
 * questions, and many name neither the fault nor a term that the hazard rules know.
 */
export const ISSUE_DESCRIPTIONS = {
  ...applianceDescriptions,
  ...electricalDescriptions,
  ...electricalHazardDescriptions,
  ...exteriorDescriptions,
  ...gasHazardDescriptions,
  ...hvacDescriptions,
  ...interiorDescriptions,
  ...plumbingDescriptions,
  ...structuralHazardDescriptions,
};
