import { getSystemHealth } from "@homestamp/domain/health";

/** Turns a row of `systems` into the API's System. */
export function presentSystem(system, today) {
  return { ...system, health: getSystemHealth(system, today) };
}
