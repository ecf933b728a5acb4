import { describeHazard } from "./hazards/advice.js";
import { findConcepts } from "./hazards/findConcepts.js";
import { HAZARD_RULES } from "./hazards/rules.js";
import { tokenize } from "./text/tokenize.js";

// In tokens: about one long sentence, so unrelated remarks in a long text do not combine.
const DEFAULT_DISTANCE = 18;

const PARSED_RULES = Object.entries(HAZARD_RULES).map(([hazardCode, rules]) => ({
  hazardCode,
  rules: rules.map(({ all, within = DEFAULT_DISTANCE, unless = "" }) => ({
    terms: all.map((term) => term.split(" ")),
    distance: within,
    exceptions: unless.split(" "),
  })),
}));

function findIndexes(indexesByConcept, concepts) {
  return concepts.flatMap((concept) => indexesByConcept.get(concept) ?? []);
}

function hasIndexWithin(indexes, anchorIndex, distance) {
  return indexes.some((index) => Math.abs(index - anchorIndex) <= distance);
}

function matchesRule(indexesByConcept, { terms, distance, exceptions }) {
  if (!terms.every((term) => term.some((concept) => indexesByConcept.has(concept)))) {
    return false;
  }
  const [anchorIndexes, ...requiredIndexLists] = terms.map((term) =>
    findIndexes(indexesByConcept, term),
  );
  const exceptionIndexes = findIndexes(indexesByConcept, exceptions);
  return anchorIndexes.some(
    (anchorIndex) =>
      requiredIndexLists.every((indexes) => hasIndexWithin(indexes, anchorIndex, distance)) &&
      !hasIndexWithin(exceptionIndexes, anchorIndex, DEFAULT_DISTANCE),
  );
}

/**
 * Finds the dangers that an owner's description reports. The app calls it on each keystroke.
 * @param {string} text
 * @returns {import("./hazards/advice.js").Hazard[]} Most urgent first.
 */
export function detectHazards(text) {
  const indexesByConcept = findConcepts(tokenize(text));
  return PARSED_RULES.filter(({ rules }) =>
    rules.some((rule) => matchesRule(indexesByConcept, rule)),
  ).map(({ hazardCode }) => describeHazard(hazardCode));
}
