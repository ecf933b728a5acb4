import { parseLabel } from "../services/reading/parseLabel.js";
import { DEVELOPMENT_LAYOUTS } from "./labels/developmentLayouts.js";
import { generateLabel } from "./labels/generateLabel.js";
import { HELD_OUT_LAYOUTS } from "./labels/heldOutLayouts.js";
import { runPhotoEvaluation } from "./runPhotoEvaluation.js";

/** A field that is not read is null, so the "NotWrong" rates count it as good. */
function gradeReading(reading, expected) {
  return Object.fromEntries(
    Object.entries(expected).flatMap(([field, value]) => [
      [`${field}Accuracy`, reading[field] === value],
      [`${field}NotWrongRate`, [value, null].includes(reading[field])],
    ]),
  );
}

await runPhotoEvaluation({
  layoutSets: { "held-out": HELD_OUT_LAYOUTS, development: DEVELOPMENT_LAYOUTS },
  generatePhoto: generateLabel,
  parseText: parseLabel,
  gradeReading,
});
