import { normalizeName } from "./normalizeName.js";

export const DEFAULT_TYPE = "repair";

// Only the server creates pro jobs and public records, so an import turns them into the owner's own.
const NAMES_BY_TYPE = {
  repair: ["", "repair", "fix", "maintenance", "service", "replacement", "pro job"],
  receipt: ["receipt", "purchase", "material", "supplies", "part"],
  appliance: ["appliance"],
  inspection: ["inspection"],
  note: ["note", "public record"],
};

/** Returns the entry type that `cell` names, or undefined. */
export function findEntryType(cell) {
  const name = normalizeName(cell);
  const isNamed = (type) =>
    NAMES_BY_TYPE[type].some((known) => [known, `${known}s`].includes(name));
  return Object.keys(NAMES_BY_TYPE).find(isNamed);
}
