import { normalizeName } from "./normalizeName.js";

const NAMES_BY_KIND = {
  roof: ["roof", "roofing"],
  hvac: ["hvac", "heating", "heating and cooling", "heating cooling"],
  water_heater: ["water heater", "hot water", "hot water heater"],
  electrical: ["electrical", "electric"],
  plumbing: ["plumbing"],
};

/**
 * Matches a name to a system by its label, or by its kind when the home has only one of that kind.
 *
 * @returns {(name: string) => string | null} Gives the system's id.
 */
export function createSystemMatcher(systems) {
  const activeSystems = systems.filter((system) => !system.isArchived);
  const kindPairs = Object.entries(NAMES_BY_KIND).flatMap(([kind, names]) => {
    const systemsOfKind = activeSystems.filter((system) => system.kind === kind);
    return systemsOfKind.length === 1 ? names.map((name) => [name, systemsOfKind[0].id]) : [];
  });
  const labelPairs = activeSystems.map((system) => [normalizeName(system.label), system.id]);
  const idByName = new Map([...kindPairs, ...labelPairs].filter(([name]) => name !== ""));
  return (name) => idByName.get(normalizeName(name)) ?? null;
}
