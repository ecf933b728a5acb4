import { listAncestry, listStems, matchNames, toTerm } from "./terms.js";

const SYSTEM_TOPICS = ["roof", "hvac", "water_heater", "appliance"];
// "Igniter on the furnace" names the furnace as a location, but "installation of a furnace" does not.
const LOCATION_PATTERN =
  /(?<!put|installation|replacement) (on|in|for|of|to|at|under|behind)( the| my| our| a)?$/;
const HEAD_FOLLOWERS = new Set(
  listStems(
    "with and by from after in for unit system replaced replacement installed installation",
  ),
);

/** The topic of a subject such as "new furnace", which asks about a whole unit; else undefined. */
export function findReplacedTopic(terms) {
  const otherTerms = terms.filter((term) => term !== toTerm("replace"));
  if (otherTerms.length !== 1 || otherTerms.length === terms.length) return undefined;
  const topic = otherTerms[0].slice(1);
  const isSystem =
    otherTerms[0] === toTerm(topic) && SYSTEM_TOPICS.includes(listAncestry(topic).at(-1));
  return isSystem ? topic : undefined;
}

/** True for "New furnace" and "Furnace replaced", but not for "Replaced furnace igniter". */
export function namesWholeUnit(description, topic) {
  return description.split(/[,.;:(\n]| - /).some((clause) => {
    const stems = listStems(clause);
    return matchNames(stems).some(({ concepts, startIndex, endIndex }) => {
      const nextStem = stems[endIndex];
      const isHead = !nextStem || HEAD_FOLLOWERS.has(nextStem) || /^\d/.test(nextStem);
      const isLocation = LOCATION_PATTERN.test(stems.slice(0, startIndex).join(" "));
      return concepts.flatMap(listAncestry).includes(topic) && isHead && !isLocation;
    });
  });
}
