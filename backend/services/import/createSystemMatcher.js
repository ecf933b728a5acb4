import { memoize } from "../../memoize.js";
import { normalizeName } from "./normalizeName.js";

const NAMES_BY_KIND = {
  roof: ["roof", "roofing"],
  hvac: ["hvac", "heating", "heating and cooling", "heating cooling"],
  water_heater: ["water heater", "hot water", "hot water heater"],
  electrical: ["electrical", "electric"],
  plumbing: ["plumbing"],
};

/**
 * Matches a name to a system by its label, or else by its kind. A name that fits two systems
 * matches neither.
 *
 * @returns {(name: string) => string | null} Gives the system's id.
 */
export function createSystemMatcher(systems) {
  const activeSystems = systems
    .filter((system) => !system.isArchived)
    .map(({ id, kind, label }) => ({ id, kind, name: normalizeName(label) }));

  return memoize((text) => {
    const name = normalizeName(text);
    if (name === "") return null;
    const labelMatches = activeSystems.filter((system) => system.name === name);
    const kindMatches = activeSystems.filter(({ kind }) => NAMES_BY_KIND[kind]?.includes(name));
    const matches = labelMatches.length > 0 ? labelMatches : kindMatches;
    return matches.length === 1 ? matches[0].id : null;
  });
}
