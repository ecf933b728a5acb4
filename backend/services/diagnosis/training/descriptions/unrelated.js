import { adviceDescriptions } from "./advice.js";
import { otherProblemDescriptions } from "./otherProblems.js";
import { projectDescriptions } from "./projects.js";

/** Model-written training texts that no catalog issue answers, by topic. */
export const UNRELATED_DESCRIPTIONS = {
  ...adviceDescriptions,
  ...otherProblemDescriptions,
  ...projectDescriptions,
};
