const PRESELECTED_ENTRY_COUNT = 5;
const WORK_TYPES = ["repair", "inspection", "appliance", "pro_job"];

// An issue whose code starts with a key concerns only the listed subtypes.
const SUBTYPES_BY_CODE_PREFIX = {
  ac_: ["central_air", "heat_pump", "room_air_conditioner"],
  furnace_: ["gas_furnace", "electric_furnace", "oil_furnace"],
  sump_pump_: ["sump_pump"],
  refrigerator_: ["refrigerator"],
  ice_maker_: ["refrigerator"],
  dishwasher_: ["dishwasher"],
  disposal_: ["disposal"],
  washer_: ["washer"],
  dryer_: ["dryer"],
  oven_: ["range"],
  cooktop_: ["range"],
  gas_burner_: ["range"],
  microwave_: ["microwave"],
};

const SPECIFIC_SUBTYPES = Object.values(SUBTYPES_BY_CODE_PREFIX).flat();

function listCandidates(issue, systems) {
  const prefix = Object.keys(SUBTYPES_BY_CODE_PREFIX).find((key) => issue.code.startsWith(key));
  const subtypes = SUBTYPES_BY_CODE_PREFIX[prefix];
  const ofSubtype = systems.filter(({ subtype }) => subtypes?.includes(subtype));
  // A home's only tagged appliance may be another one.
  if (ofSubtype.length > 0 || issue.systemKind === "appliance") return ofSubtype;
  if (subtypes) return systems.filter(({ subtype }) => !subtype);
  if (systems.length === 1) return systems;
  return systems.filter(({ subtype }) => !SPECIFIC_SUBTYPES.includes(subtype));
}

/** The system that `issue` is about, or undefined unless exactly one can be meant. */
export function findIssueSystem(issue, systems) {
  const ofKind = systems.filter(({ kind }) => kind === issue.systemKind);
  const candidates = listCandidates(issue, ofKind);
  return candidates.length === 1 ? candidates[0] : undefined;
}

/**
 * The latest work on a system, which a request shares unless the owner changes it.
 * @param {object[]} entries Newest first.
 */
export function listRelatedEntryIds(entries, systemId) {
  if (!systemId) return [];
  return entries
    .filter((entry) => entry.systemId === systemId && WORK_TYPES.includes(entry.type))
    .slice(0, PRESELECTED_ENTRY_COUNT)
    .map((entry) => entry.id);
}
