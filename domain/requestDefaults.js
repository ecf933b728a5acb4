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

/**
 * The system that `issue` is about. Undefined when several could be meant, and for an appliance
 * of another type than the issue's.
 */
export function findIssueSystem(issue, systems) {
  const prefix = Object.keys(SUBTYPES_BY_CODE_PREFIX).find((key) => issue.code.startsWith(key));
  const subtypes = SUBTYPES_BY_CODE_PREFIX[prefix] ?? [];
  const ofKind = systems.filter(({ kind }) => kind === issue.systemKind);
  const ofSubtype = ofKind.filter(({ subtype }) => subtypes.includes(subtype));
  const candidates = ofSubtype.length > 0 || issue.systemKind === "appliance" ? ofSubtype : ofKind;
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
