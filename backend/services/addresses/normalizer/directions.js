const NAMES_BY_CODE = {
  N: "NORTH",
  S: "SOUTH",
  E: "EAST",
  W: "WEST",
  NE: "NORTHEAST",
  NW: "NORTHWEST",
  SE: "SOUTHEAST",
  SW: "SOUTHWEST",
};

const CODES_BY_SPELLING = new Map(
  Object.entries(NAMES_BY_CODE).flatMap(([code, name]) => [
    [code, code],
    [name, code],
  ]),
);

/** @returns {string | undefined} "N" for "N" or "NORTH", and so on. */
export function findDirectionCode(word) {
  return CODES_BY_SPELLING.get(word.replace("-", ""));
}

/** @returns {string | undefined} "NORTH" for "N" or "NORTH", and so on. */
export function findDirectionName(word) {
  return NAMES_BY_CODE[findDirectionCode(word)];
}

/** @returns {string | undefined} "NW" for "N", "W" or "NORTH", "WEST". */
export function findQuadrantCode(firstWord = "", secondWord = "") {
  const codes = [firstWord, secondWord].map(findDirectionCode);
  return codes.every(Boolean) ? findDirectionCode(codes.join("")) : undefined;
}

/** The code of the first direction that starts with `prefix`: "N" for "NOR". */
export function findDirectionByPrefix(prefix) {
  return [...CODES_BY_SPELLING].find(([spelling]) => spelling.startsWith(prefix))?.[1];
}
