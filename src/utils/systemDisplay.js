import { HEATING_TYPES } from "@homestamp/domain/homeFacts";
import { createMajorSystems } from "@homestamp/domain/systemTypes";

import { i18n } from "../locales/i18n";

const ICONS_BY_KIND = {
  roof: "home-roof",
  hvac: "hvac",
  water_heater: "water-boiler",
  electrical: "lightning-bolt",
  plumbing: "pipe-valve",
  appliance: "power-plug-outline",
};

const ICONS_BY_SUBTYPE = {
  boiler: "radiator",
  room_heater: "radiator",
  heat_pump: "heat-pump-outline",
  central_air: "snowflake",
  room_air_conditioner: "air-conditioner",
  sump_pump: "pump",
  refrigerator: "fridge-outline",
  freezer: "fridge-industrial-outline",
  dishwasher: "dishwasher",
  range: "stove",
  washer: "washing-machine",
  dryer: "tumble-dryer",
  microwave: "microwave",
};

const TONES_BY_HEALTH = { good: "success", watch: "warning", replace_soon: "error" };

const DEFAULT_LABELS = new Set([
  ...Object.values(i18n.t("systems.kinds", { returnObjects: true })),
  ...Object.values(i18n.t("systems.subtypes", { returnObjects: true })),
  ...HEATING_TYPES.flatMap((heating) => createMajorSystems({ heating })).map(({ label }) => label),
]);

export function getSystemIcon({ kind, subtype }) {
  return ICONS_BY_SUBTYPE[subtype] ?? ICONS_BY_KIND[kind];
}

export function getHealthTone(health) {
  return TONES_BY_HEALTH[health] ?? "primary";
}

export function getDefaultLabel(kind, subtype) {
  return i18n.t(subtype ? `systems.subtypes.${subtype}` : `systems.kinds.${kind}`);
}

export function isDefaultLabel(label) {
  return DEFAULT_LABELS.has(label);
}

/** For use inside a sentence. The owner's own label keeps its case, since it may be a brand. */
export function formatLabelInSentence(label) {
  if (!isDefaultLabel(label)) return label;
  return label.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}
