import { getDefaultLifeYears } from "@homestamp/domain/systemTypes";

import { getDefaultLabel, isDefaultLabel } from "../../../utils/systemDisplay";

/** The form values of `UnitFields`, which describe one physical unit. */
export function getUnitValues(system) {
  return {
    brand: system?.brand ?? "",
    model: system?.model ?? "",
    serialNumber: system?.serialNumber ?? "",
    warrantyEndsOn: system?.warrantyEndsOn ?? null,
  };
}

/** Converts the values of `UnitFields` to system fields, in which empty text is null. */
export function toUnitChanges({ brand, model, serialNumber, warrantyEndsOn }) {
  return {
    brand: brand.trim() || null,
    model: model.trim() || null,
    serialNumber: serialNumber.trim() || null,
    warrantyEndsOn,
  };
}

/** The defaults that follow from a new kind or subtype. A label that the owner wrote stays. */
export function getTypeDefaults({ kind, subtype, label }) {
  return {
    label: label.trim() === "" || isDefaultLabel(label) ? getDefaultLabel(kind, subtype) : label,
    expectedLifeYears: getDefaultLifeYears(kind, subtype),
  };
}

/** The changes to `system` when a form picks `subtype` and has no label or life field. */
export function getSubtypeChanges(system, subtype) {
  if (subtype === (system.subtype ?? null)) return {};
  return { subtype, ...getTypeDefaults({ ...system, subtype }) };
}
