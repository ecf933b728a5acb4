import { findSystems } from "../language/subjects.js";
import { findTopics, listStems, toTerm } from "../language/terms.js";
import { TOPICS } from "../language/vocabulary.js";

// Where work is filed when the home has no system for the topic itself.
const FALLBACK_TOPICS = { gutters: "roof", furnace: "hvac", heating: "hvac", central_air: "hvac" };

function findOnlySystem(systems, topic) {
  const matches = findSystems(systems, { alternatives: [{ terms: [toTerm(topic)] }] });
  return matches.length === 1 ? matches[0] : undefined;
}

/** The one system that a description is about, or undefined when none or several fit. */
export function guessSystem(systems, description) {
  const topics = findTopics(listStems(description));
  const topic = topics.find((key) => !TOPICS[key].isTrade) ?? TOPICS[topics[0]]?.parent;
  if (!topic || topic === "appliance") return undefined;
  return findOnlySystem(systems, topic) ?? findOnlySystem(systems, FALLBACK_TOPICS[topic]);
}
