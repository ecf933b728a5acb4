import { writeFile } from "node:fs/promises";
import { TRAINING_TEXTS } from "../services/diagnosis/training/trainingTexts.js";
import { trainTextModel } from "../services/diagnosis/training/trainTextModel.js";

const MODEL_URL = new URL("../services/diagnosis/engine/textModel.json", import.meta.url);

const model = trainTextModel(TRAINING_TEXTS);

// One feature a line, so that a search for a word shows its weights.
await writeFile(MODEL_URL, `${JSON.stringify(model).replaceAll("},", "},\n")}\n`);
console.log(`Wrote the weights of ${Object.keys(model.weights).length} features`);
