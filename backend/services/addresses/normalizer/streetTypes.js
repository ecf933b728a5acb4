/**
 * Street types by display name. The first spelling is the canonical one; the
 * others are what people type or assessors publish.
 */
const SPELLINGS_BY_NAME = {
  Alley: ["ALY"],
  Avenue: ["AVE", "AV", "AVEN", "AVN"],
  Bend: ["BND"],
  Boulevard: ["BLVD", "BL", "BLV", "BOUL"],
  Circle: ["CIR", "CR", "CIRC", "CRCL"],
  Court: ["CT", "CRT"],
  Cove: ["CV"],
  Crescent: ["CRES"],
  Crossing: ["XING"],
  Drive: ["DR", "DRV"],
  Expressway: ["EXPY"],
  Freeway: ["FWY"],
  Gardens: ["GDNS"],
  Highway: ["HWY"],
  Landing: ["LNDG"],
  Lane: ["LN", "LA"],
  Loop: ["LOOP"],
  Park: ["PARK", "PK"],
  Parkway: ["PKWY", "PKY", "PKW"],
  Pass: ["PASS"],
  Path: ["PATH"],
  Pike: ["PIKE"],
  Place: ["PL"],
  Plaza: ["PLZ"],
  Road: ["RD"],
  Route: ["RTE", "RT"],
  Row: ["ROW"],
  Run: ["RUN"],
  Square: ["SQ"],
  Street: ["ST", "STR"],
  Terrace: ["TER", "TERR"],
  Trace: ["TRCE"],
  Trail: ["TRL"],
  Turnpike: ["TPKE"],
  Walk: ["WALK"],
  Way: ["WAY", "WY", "WA"],
};

const STREET_TYPES = new Map(
  Object.entries(SPELLINGS_BY_NAME).flatMap(([name, spellings]) =>
    [name.toUpperCase(), ...spellings].map((spelling) => [spelling, { code: spellings[0], name }]),
  ),
);

/** @returns {{code: string, name: string} | undefined} */
export function findStreetType(word) {
  return STREET_TYPES.get(word);
}

export function isStreetTypePrefix(prefix) {
  return [...STREET_TYPES.keys()].some((spelling) => spelling.startsWith(prefix));
}
