import { getDaysBetween } from "./dates.js";

const ENDING_SOON_DAYS = 60;

/**
 * @returns {"active" | "ending" | "ended" | null} Null when no warranty is recorded. A warranty
 *   still covers its last day.
 */
export function getWarrantyStatus({ warrantyEndsOn }, today) {
  if (!warrantyEndsOn) return null;
  if (warrantyEndsOn < today) return "ended";
  return getDaysBetween(today, warrantyEndsOn) <= ENDING_SOON_DAYS ? "ending" : "active";
}

/** @returns {{system, remainingDays}[]} Warranties that end within 60 days, earliest first. */
export function getEndingWarranties(systems, today) {
  return systems
    .filter((system) => !system.isArchived && getWarrantyStatus(system, today) === "ending")
    .map((system) => ({ system, remainingDays: getDaysBetween(today, system.warrantyEndsOn) }))
    .sort((first, second) => first.remainingDays - second.remainingDays);
}
