import { hash } from "node:crypto";
import { tokenize } from "@homestamp/domain/text/tokenize";
import { extractFeatures, isSingleWordFeature } from "../engine/extractFeatures.js";
import { parseText } from "../engine/parseText.js";
import { addFillerTexts } from "./addFillerTexts.js";
import { trainLinearModel } from "./trainLinearModel.js";

// More than one text and its copy with filler.
const MIN_EXAMPLE_COUNT = 3;

/** @param {Map<string, string[]>} textsByLabel */
export function extractExamples(textsByLabel) {
  return new Map(
    [...addFillerTexts(textsByLabel)].map(([label, texts]) => [
      label,
      texts.map((text) => extractFeatures(parseText(tokenize(text)))),
    ]),
  );
}

/** Changes with any edit to the texts, the vocabularies or the features that affects training. */
export function hashExamples(examplesByLabel) {
  const json = JSON.stringify(examplesByLabel, (_key, value) =>
    value instanceof Map ? [...value] : value,
  );
  return hash("sha256", json);
}

/** Keeps every word, and the other features that are frequent enough to generalize. */
function selectFeatures(examplesByLabel) {
  const exampleCounts = new Map();
  for (const features of [...examplesByLabel.values()].flat()) {
    for (const feature of features.keys()) {
      exampleCounts.set(feature, (exampleCounts.get(feature) ?? 0) + 1);
    }
  }
  return [...exampleCounts.keys()]
    .filter(
      (feature) => isSingleWordFeature(feature) || exampleCounts.get(feature) >= MIN_EXAMPLE_COUNT,
    )
    .sort();
}

/**
 * @param {Map<string, string[]>} textsByLabel
 * @returns {import("../engine/linearModel.js").LinearModel & {examplesHash: string}}
 */
export function trainTextModel(textsByLabel) {
  const examplesByLabel = extractExamples(textsByLabel);
  return {
    examplesHash: hashExamples(examplesByLabel),
    ...trainLinearModel(examplesByLabel, selectFeatures(examplesByLabel)),
  };
}
