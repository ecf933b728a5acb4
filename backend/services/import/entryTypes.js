import { normalizeName } from "./normalizeName.js";

// Only the server creates pro jobs and public records, so an import turns them into the owner's own.
const NAMES_BY_TYPE = {
  repair: ["repair", "fix", "maintenance", "service", "replacement", "pro job"],
  receipt: ["receipt", "purchase", "material", "supplies", "part"],
  appliance: ["appliance"],
  inspection: ["inspection"],
  note: ["note", "public record"],
};

const TYPE_BY_NAME = new Map(
  Object.entries(NAMES_BY_TYPE).flatMap(([type, names]) => names.map((name) => [name, type])),
);

/** Returns the entry type that `cell` names in the singular or plural, or undefined. */
export function findEntryType(cell) {
  const name = normalizeName(cell);
  return TYPE_BY_NAME.get(name) ?? TYPE_BY_NAME.get(name.replace(/s$/, ""));
}
