import { isDeepStrictEqual } from "node:util";

/** Returns the named fields that `input` sets. A null counts as set: it clears the field. */
export function pickGivenFields(input, fieldNames) {
  const givenNames = fieldNames.filter((name) => input[name] !== undefined);
  return Object.fromEntries(givenNames.map((name) => [name, input[name]]));
}

export function hasChanges(row, changes) {
  return Object.entries(changes).some(([name, value]) => !isDeepStrictEqual(row[name], value));
}
